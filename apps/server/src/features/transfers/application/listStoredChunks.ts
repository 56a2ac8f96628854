import type { StoredDigests } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { blobStoreOf } from '../../blobs/application/blobStoreOf';
import { ownBlob } from './uploadAccess';

/** With their digests, by which a sender that resumes can tell whether its file is still the same. */
export async function listStoredChunks(parts: ServerParts, caller: Caller, uploadId: string): Promise<StoredDigests> {
    const blob = ownBlob(caller, (await parts.db.blobs.doc(uploadId).get()).data());
    const store = blobStoreOf(parts, blob);
    const indexes = await store.storedChunks(await store.begin(blob.id, blob.sizeBytes));
    return { sizeBytes: blob.sizeBytes, chunks: await store.digestsOf(blob.id, indexes) };
}
