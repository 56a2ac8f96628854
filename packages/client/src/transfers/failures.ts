import { DigestMismatch, isRefusal, Refusal } from '@stowgate/shared';

/** Whether another try might work. */
export function isPassing(error: unknown): boolean {
    return (
        error instanceof DigestMismatch ||
        isRefusal(error, 'unreachable', 'timeout', 'busy', 'throttled', 'store_unavailable', 'internal', 'bad_chunk')
    );
}

/** Runs a source's or a sink's work. Its own Refusals pass unchanged. */
export async function locally<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
        return await work();
    } catch (error) {
        throw isRefusal(error) ? error : causedBy(error, new Refusal('local_failure'));
    }
}

export function asRefusal(error: unknown): Refusal {
    if (isRefusal(error)) return error;
    return causedBy(error, new Refusal(error instanceof DigestMismatch ? 'bad_chunk' : 'internal'));
}

function causedBy(cause: unknown, refusal: Refusal): Refusal {
    return Object.assign(refusal, { cause });
}
