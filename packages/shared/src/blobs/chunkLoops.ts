import { chunkIndexes } from './chunks';
import { checkedChunk, type Chunk, type Hashing } from './digests';
import { withRetries, type RetryPolicy } from './retries';
import { throwIfStopped, withOwnStop } from './stopping';

export interface ChunkWindow {
    /** How many chunks are worked on, and so held in memory, at once. */
    ahead: number;
    signal?: AbortSignal;
    /** Runs a chunk's work once there is room for it, in the order asked, where several files share one budget. */
    inRoom?: (work: () => Promise<void>, signal: AbortSignal) => Promise<void>;
}

/** Starts the chunks in order. The first failure stops the rest, and is thrown once none is still at work. */
export function forEachChunk(
    indexes: number[],
    { ahead, signal, inRoom = (work) => work() }: ChunkWindow,
    work: (index: number, signal: AbortSignal) => Promise<void>,
): Promise<void> {
    return withOwnStop(signal, async (lanes) => {
        const waiting = [...indexes];
        const failures: unknown[] = [];
        async function lane(): Promise<void> {
            try {
                for (let next = waiting.shift(); next !== undefined; next = waiting.shift()) {
                    const index = next;
                    throwIfStopped(lanes.signal);
                    await inRoom(() => work(index, lanes.signal), lanes.signal);
                }
            } catch (error) {
                failures.push(error);
                lanes.abort();
            }
        }
        await Promise.all(Array.from({ length: ahead }, lane));
        if (failures.length > 0) throw failures[0];
    });
}

export interface ChunkFetch extends ChunkWindow, Hashing, RetryPolicy {
    sizeBytes: number;
    firstIndex?: number;
    /** One try, with the digest that the server stated. */
    fetchChunk: (index: number, signal: AbortSignal) => Promise<Chunk>;
    /** Called in order, one chunk at a time. */
    deliver: (chunk: Chunk, index: number) => Promise<void>;
}

/** Fetches chunks ahead, checks each against its digest, retries passing faults, and hands them over in order. */
export function fetchInOrder(plan: ChunkFetch): Promise<void> {
    let delivered = Promise.resolve();
    return forEachChunk(chunkIndexes(plan.sizeBytes).slice(plan.firstIndex), plan, (index, signal) => {
        const attempt = async (): Promise<Chunk> => checkedChunk(await plan.fetchChunk(index, signal), plan);
        const fetched = withRetries(attempt, { ...plan, signal });
        // A failure waits for its turn, so that the chunks before it are kept.
        fetched.catch(() => undefined);
        delivered = delivered.then(async () => {
            const chunk = await fetched;
            throwIfStopped(signal);
            await plan.deliver(chunk, index);
        });
        return delivered;
    });
}
