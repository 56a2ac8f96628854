import { Refusal, type UploadStart } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { touchBlobs } from '../../blobs/application/touchBlobs';
import { ownBlob } from './uploadAccess';

/** A call has already recorded the blob. This only confirms it, and shows that its sender is at work. */
export async function beginUpload(parts: ServerParts, caller: Caller, start: UploadStart): Promise<void> {
    const blob = ownBlob(caller, (await parts.db.blobs.doc(start.uploadId).get()).data());
    if (blob.sizeBytes !== start.sizeBytes) throw new Refusal('source_changed');
    await touchBlobs(parts, [blob]);
}
