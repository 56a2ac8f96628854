import type { ServerSettings } from '../../../parts';

/** An address of the `links` function, under whatever path the operator has put it. */
export function publicAddress({ clientConfig }: ServerSettings, path: string): URL {
    return new URL(`${clientConfig.linksUrl.replace(/\/$/, '')}/${path}`);
}

export function grantAddress(settings: ServerSettings, grantToken: string): URL {
    return publicAddress(settings, `grants/${grantToken}`);
}
