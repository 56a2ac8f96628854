import { onStop, stoppedError, throwIfStopped } from '@stowgate/shared';
import pLimit, { type LimitFunction } from 'p-limit';

/** A request that takes longer shows a line that one request can fill. */
const SLOW_REQUEST_MS = 60_000;

/** Runs work once a slot is free, in the order asked. Work that is stopped while it waits rejects at once. */
export type Slots = <Result>(work: () => Promise<Result>, signal?: AbortSignal) => Promise<Result>;

export function createSlots(count: number): Slots {
    return slotsOf(pLimit(count));
}

/** On a slow line requests go one at a time, so that each ends sooner and a cut loses less. */
export function createLineSlots(most: number): Slots {
    const limit = pLimit(most);
    const inSlot = slotsOf(limit);
    return (request, signal) =>
        inSlot(() => {
            const startedAt = Date.now();
            return request().finally(() => {
                const msAlone = (Date.now() - startedAt) / limit.activeCount;
                limit.concurrency = Math.max(Math.min(Math.floor(SLOW_REQUEST_MS / msAlone), most), 1);
            });
        }, signal);
}

function slotsOf(limit: LimitFunction): Slots {
    return (work, signal) =>
        new Promise((resolve, reject) => {
            const forget = onStop(signal, () => reject(stoppedError()));
            limit(() => {
                forget();
                throwIfStopped(signal);
                return work();
            }).then(resolve, reject);
        });
}
