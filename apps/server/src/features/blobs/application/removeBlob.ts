import type { BlobRecord } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { isGone, mayGainChunks } from '../domain/blobLife';

/**
 * Removes the bytes of a blob that is committed as dead, unless a link still needs them. Its record stays for as long
 * as a late chunk could land, so that a later sweep removes that too.
 */
export async function removeBlob({ db, blobStore, clock }: ServerParts, blob: BlobRecord): Promise<void> {
    const now = clock.now();
    if (!isGone(blob, now)) return;
    await blobStore.remove(blob.id);
    if (!mayGainChunks(blob, now)) await db.blobs.doc(blob.id).delete();
}
