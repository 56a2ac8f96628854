import type { IncomingMessage } from 'node:http';

import { canonicalAddress } from '@stowgate/shared';

/** Counted from the right, because everything to the left of our own proxies' entries is the caller's to choose. */
export function callerAddress(request: Pick<IncomingMessage, 'headers'>, proxyHops: number): string {
    const entries = String(request.headers['x-forwarded-for'] ?? '').split(',');
    return canonicalAddress(entries.at(-proxyHops)?.trim() ?? '') ?? 'unknown';
}
