import { RELAY_PULSE_MS, type BlobRecord } from '@stowgate/shared';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

/** How far `touchedAt` may lag, so that most chunks cost no write. */
const TOUCH_LAG_MS: Record<BlobRecord['purpose'], number> = {
    file: 10 * millisecondsInMinute,
    relay: RELAY_PULSE_MS / 2,
};
const LONGEST_REQUEST_MS = millisecondsInHour;

export function idleMs(blob: BlobRecord, now: Date): number {
    return now.getTime() - blob.touchedAt.getTime();
}

export function needsTouch(blob: BlobRecord, now: Date): boolean {
    return idleMs(blob, now) > TOUCH_LAG_MS[blob.purpose];
}

/** A chunk that was let in before the blob died may still be on its way to the store. */
export function mayGainChunks(blob: BlobRecord, now: Date): boolean {
    return idleMs(blob, now) <= TOUCH_LAG_MS[blob.purpose] + LONGEST_REQUEST_MS;
}

export function isGone(blob: BlobRecord, now: Date): boolean {
    return blob.state === 'dead' && (blob.keepUntil === null || blob.keepUntil <= now);
}
