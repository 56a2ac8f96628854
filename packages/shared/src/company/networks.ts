import ipaddr from 'ipaddr.js';

import type { NetworkSite } from './documents';

/** One spelling for each address, with IPv4 inside IPv6 unwrapped. Null for anything else. */
export function canonicalAddress(text: string): string | null {
    const isAddress = ipaddr.IPv4.isValidFourPartDecimal(text) || ipaddr.IPv6.isValid(text);
    return isAddress ? ipaddr.process(text).toString() : null;
}

export function siteOfAddress<Site extends Pick<NetworkSite, 'cidrs'>>(sites: Site[], ip: string): Site | undefined {
    if (!canonicalAddress(ip)) return undefined;
    const address = ipaddr.process(ip);
    return sites.find((site) =>
        site.cidrs.some((cidr) => {
            const range = ipaddr.parseCIDR(cidr);
            // `match` throws across address families.
            return range[0].kind() === address.kind() && address.match(range);
        }),
    );
}
