import type { ServerSettings } from '../../../parts';

/** An address of the `links` function, under whatever path the operator has put it. */
export function publicAddress({ clientConfig }: ServerSettings, path: string): URL {
    return new URL(`${clientConfig.linksUrl.replace(/\/$/, '')}/${path}`);
}
