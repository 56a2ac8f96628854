import { DigestMismatch } from './digests';
import { throwIfStopped, waitUnlessStopped } from './stopping';

const RETRY_DELAYS_MS = [200, 500, 1_000, 2_000, 4_000, 8_000];

export interface RetryPolicy {
    /** Whether another try might work. A wrong digest always counts as passing. */
    isPassing: (error: unknown) => boolean;
    /** The longest wait before each further try. */
    delaysMs?: number[];
    signal?: AbortSignal;
}

/** Not p-retry, whose waits can be cut short only by a signal that React Native lacks. */
export async function withRetries<Result>(attempt: () => Promise<Result>, policy: RetryPolicy): Promise<Result> {
    const { isPassing, delaysMs = RETRY_DELAYS_MS, signal } = policy;
    throwIfStopped(signal);
    for (const delayMs of delaysMs) {
        try {
            return await attempt();
        } catch (error) {
            if (!(error instanceof DigestMismatch || isPassing(error))) throw error;
        }
        await waitUnlessStopped((delayMs * (1 + Math.random())) / 2, signal);
    }
    return attempt();
}
