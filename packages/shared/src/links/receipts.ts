import { MINUTE_MS } from '../wording';
import type { LinkDownload } from './documents';

/** A running download records its progress at least this often. */
export const PROGRESS_EVERY_MS = 10_000;
const SILENCE_MEANS_STOPPED_MS = 3 * MINUTE_MS;

export interface Receipt {
    outcome: 'delivered' | 'running' | 'stopped';
    /** 100 only once delivered. */
    percent: number;
}

export function reachedBytes({ reached }: Pick<LinkDownload, 'reached'>): number {
    return reached.reduce((sum, { start, end }) => sum + end - start, 0);
}

/** What the sender is told of one download. */
export function receiptAt(download: LinkDownload, sizeBytes: number, now: Date): Receipt {
    if (download.deliveredAt) return { outcome: 'delivered', percent: 100 };
    const silentMs = download.activeAt ? now.getTime() - download.activeAt.getTime() : Infinity;
    return {
        outcome: silentMs < SILENCE_MEANS_STOPPED_MS ? 'running' : 'stopped',
        percent: Math.min(Math.floor((reachedBytes(download) * 100) / Math.max(sizeBytes, 1)), 99),
    };
}
