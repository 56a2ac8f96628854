import { reachedBytes, type ByteRange, type LinkDownload } from '@stowgate/shared';
import { FieldValue } from 'firebase-admin/firestore';

import { retryLostRaces } from '../../../infrastructure/contention';
import type { ServerParts } from '../../../parts';
import { withRange } from '../domain/byteRanges';
import { canAfford, type Grant } from '../domain/grant';
import { LinkRefusal } from '../domain/linkRefusal';

interface LedgerEntry {
    /** Taken from the grant's allowance before it is sent, or given back when negative. */
    spendBytes: number;
    progress?: { reached: ByteRange; running: boolean };
}

/** Records what a download has cost and how far it has got, rightly however many instances serve it. */
export function enterInLedger(
    { db, clock }: ServerParts,
    { download: { id }, link }: Omit<Grant, 'blob'>,
    { spendBytes, progress }: LedgerEntry,
): Promise<void> {
    return retryLostRaces(async () => {
        const stored = await db.linkDownloads.doc(id).get();
        const download = stored.data();
        if (!download || !canAfford(download, link, spendBytes)) throw new LinkRefusal('grant_spent');

        const batch = db.firestore.batch();
        const change: Partial<LinkDownload> = { spentBytes: download.spentBytes + spendBytes };
        if (progress && !download.deliveredAt) {
            change.reached = withRange(download.reached, progress.reached);
            change.activeAt = progress.running ? clock.now() : null;
            if (!progress.running && reachedBytes({ reached: change.reached }) === link.sizeBytes) {
                change.deliveredAt = clock.now();
                batch.update(db.shareLinks.doc(link.id), { deliveries: FieldValue.increment(1) });
            }
        }
        await batch.update(stored.ref, change, { lastUpdateTime: stored.updateTime }).commit();
    });
}
