import { checksumOf, chunkIndexes, Refusal, type BlobRecord } from '@stowgate/shared';

import { sha256 } from '../../../infrastructure/blobStores/sha256';
import { derivedId } from '../../../infrastructure/derivedId';
import type { ServerParts } from '../../../parts';
import { blobStoreOf } from './blobStoreOf';

/**
 * Checks that every chunk is stored and that together they have `checksum`. Stored chunks never change, so this stays
 * true whatever arrives later. The caller then commits the blob as whole.
 */
export async function finishBlob(parts: ServerParts, blob: BlobRecord, checksum: string): Promise<void> {
    const store = blobStoreOf(parts, blob);
    const storageRef = await store.complete(await store.begin(blob.id, blob.sizeBytes));
    const digests = (await store.digestsOf(storageRef, chunkIndexes(blob.sizeBytes))).map(({ digest }) => digest);
    if ((await checksumOf(digests, sha256)) !== checksum) {
        throw new Refusal('source_changed', 'What was sent does not match the checksum of the file');
    }
}

/**
 * The server's word that it has durably stored a whole blob with `checksum`, so that a small file need not be read back
 * from the store a moment later. No client can make one, since none can read the blob's sealed key.
 */
export function receiptFor(blob: BlobRecord, checksum: string): string {
    return derivedId('stored', blob.id, blob.key.data, checksum);
}
