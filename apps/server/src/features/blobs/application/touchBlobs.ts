import type { BlobRecord } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { needsTouch } from '../domain/blobLife';

/** Notes that these blobs are being worked on, so that they are not taken for abandoned. */
export async function touchBlobs({ db, clock }: ServerParts, blobs: BlobRecord[]): Promise<void> {
    const touchedAt = clock.now();
    const stale = blobs.filter((blob) => blob.state === 'open' && needsTouch(blob, touchedAt));
    if (stale.length === 0) return;
    const batch = db.firestore.batch();
    for (const blob of stale) batch.update(db.blobs.doc(blob.id), { touchedAt });
    await batch.commit();
}
