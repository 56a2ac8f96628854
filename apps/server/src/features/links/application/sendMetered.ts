import { CHUNK_BYTES, PROGRESS_EVERY_MS, type ByteRange } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import type { Grant } from '../domain/grant';
import { enterInLedger } from './downloadLedger';

const SLICE_BYTES = 256 * 1024;
const MAX_STEPS_PER_FILE = 100;

export interface Shipment {
    range: ByteRange;
    pieces: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
    /** Whether the recipient reports what arrives. If not, what the network has taken is the best evidence there is. */
    receipted: boolean;
}

/**
 * Hands a range to `write`, paying for it from the grant a step ahead and taking back what a broken connection
 * left unsent. An instance that dies therefore costs the recipient one step, and not the rest of the file.
 */
export async function sendMetered(
    parts: ServerParts,
    grant: Grant,
    { range, pieces, receipted }: Shipment,
    write: (slice: Uint8Array, isLast: boolean) => Promise<void>,
): Promise<void> {
    const stepBytes = Math.max(CHUNK_BYTES, Math.ceil(grant.link.sizeBytes / MAX_STEPS_PER_FILE));
    let paidTo = range.start;
    let offeredTo = range.start;
    let sentTo = range.start;
    let paidAtMs = 0;

    async function payTo(end: number, running: boolean): Promise<void> {
        const progress = receipted ? undefined : { reached: { start: range.start, end: sentTo }, running };
        if (progress || end !== paidTo) await enterInLedger(parts, grant, { spendBytes: end - paidTo, progress });
        paidTo = end;
        paidAtMs = parts.clock.now().getTime();
    }

    try {
        for await (const piece of pieces) {
            for (let offset = 0; offset < piece.length; offset += SLICE_BYTES) {
                const slice = piece.subarray(offset, offset + SLICE_BYTES);
                const isDue = parts.clock.now().getTime() - paidAtMs >= PROGRESS_EVERY_MS;
                if (isDue || sentTo + slice.length > paidTo) await payTo(Math.min(sentTo + stepBytes, range.end), true);
                offeredTo += slice.length;
                await write(slice, offeredTo === range.end);
                sentTo = offeredTo;
            }
        }
    } finally {
        await payTo(offeredTo, false);
    }
}
