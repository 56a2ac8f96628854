import ipaddr from 'ipaddr.js';

export function isPublicAddress(ip: string): boolean {
    return ipaddr.isValid(ip) && ipaddr.process(ip).range() === 'unicast';
}

/** What one subscriber holds: a single IPv4 address, or a whole /64 of IPv6. */
export function subscriberOf(ip: string): string {
    return ipaddr.IPv6.isValid(ip) ? ipaddr.IPv6.parse(ip).parts.slice(0, 4).join(':') : ip;
}
