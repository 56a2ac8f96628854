import {
    checksumOf,
    CHUNK_BYTES,
    MAX_BATCH_ITEMS,
    Refusal,
    type ChunkHead,
    type ParcelPart,
    type RefusedItem,
    type StoredChunk,
} from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { sha256 } from '../../../infrastructure/blobStores/sha256';
import { readAll } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import { blobStoreOf } from '../../blobs/application/blobStoreOf';
import { receiptFor } from '../../blobs/application/finishBlob';
import { touchBlobs } from '../../blobs/application/touchBlobs';
import { openFolder } from '../../files/application/access';
import { eachItem } from './eachItem';
import { ownBlob } from './uploadAccess';

export async function storeChunks(
    parts: ServerParts,
    caller: Caller,
    chunks: ParcelPart<ChunkHead>[],
): Promise<(StoredChunk | RefusedItem)[]> {
    if (chunks.length > MAX_BATCH_ITEMS) {
        throw new Refusal('over_limit', `Send at most ${MAX_BATCH_ITEMS} files in one request`);
    }
    const { db } = parts;
    const records = await readAll(
        db,
        chunks.map(({ head }) => db.blobs.doc(head.uploadId)),
    );
    await touchBlobs(
        parts,
        records.flatMap((blob) => (blob?.ownerUserId === caller.user.id ? blob : [])),
    );
    return eachItem(caller, chunks, async ({ head, bytes }, position) => {
        const blob = ownBlob(caller, records[position]);
        if (blob.state !== 'open') throw new Refusal('conflict', 'This upload is already complete');
        // Completion checks this too, but a large file should not be sent to its end first.
        if (blob.upload && blob.sizeBytes > CHUNK_BYTES) {
            await openFolder(parts, caller.user, blob.upload.folderId, 'upload');
        }
        const store = blobStoreOf(parts, blob);
        await store.putChunk(await store.begin(blob.id, blob.sizeBytes), head.index, bytes, head.digest);
        if (blob.sizeBytes > CHUNK_BYTES) return {};
        return { receipt: receiptFor(blob, await checksumOf([head.digest], sha256)) };
    });
}
