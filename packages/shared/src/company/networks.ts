import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import type { NetworkSite } from './documents';

const MAX_RANGES_A_SITE = 500;
const IPV4_MAPPED_PREFIX_BITS = 96;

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

/** The range in CIDR notation, starting at its first address. A bare address is a range of one. */
function canonicalRange(text: string): string | null {
    const [, written = '', prefix] = /^([^/%]+)(?:\/(\d{1,3}))?$/.exec(text) ?? [];
    const address = canonicalAddress(written);
    if (!address) return null;
    const isIpv6 = address.includes(':');
    const [family, width] = isIpv6 ? [ipaddr.IPv6, 128] : [ipaddr.IPv4, 32];
    const unwrappedBits = !isIpv6 && written.includes(':') ? IPV4_MAPPED_PREFIX_BITS : 0;
    const bits = prefix === undefined ? width : Number(prefix) - unwrappedBits;
    if (bits < 0 || bits > width) return null;
    return `${family.networkAddressFromCIDR(`${address}/${bits}`).toString()}/${bits}`;
}

/** Addresses and ranges as people paste them, with commas, semicolons, spaces or line breaks between. */
export const pastedRangesSchema = z.string().transform((text, context) => {
    const refuse = (message: string): never => {
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
    };
    const entries = text.split(/[\s,;]+/).filter(Boolean);
    if (entries.length === 0) return refuse('Enter at least one address or range');
    if (entries.length > MAX_RANGES_A_SITE) return refuse(`A site can have at most ${MAX_RANGES_A_SITE} ranges`);
    const ranges = new Set<string>();
    for (const entry of entries) {
        const range = canonicalRange(entry);
        if (!range) return refuse(`"${entry.slice(0, 60)}" is not an address or a range such as 203.0.113.0/24`);
        ranges.add(range);
    }
    return [...ranges];
});
