import type { IncomingMessage } from 'node:http';

import { MINUTE_MS } from '@stowgate/shared';
import { ipKeyGenerator, MemoryStore, type Options } from 'express-rate-limit';

import type { ServerSettings } from '../parts';
import { callerAddress } from './address';

/**
 * Counted in each instance's memory, so that a flood costs no database reads. It is not middleware, because a callable
 * has to refuse within its own protocol.
 */
export function limitEachAddress(
    { proxyHops }: ServerSettings,
    perMinute: number,
    refusal: () => Error,
): (request: IncomingMessage) => Promise<void> {
    const counts = new MemoryStore();
    counts.init({ windowMs: MINUTE_MS } as Options);
    return async (request) => {
        const { totalHits } = await counts.increment(ipKeyGenerator(callerAddress(request, proxyHops)));
        if (totalHits > perMinute) throw refusal();
    };
}
