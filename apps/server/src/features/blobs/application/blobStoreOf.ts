import type { BlobRecord } from '@stowgate/shared';

import {
    createEncryptingBlobStore,
    type EncryptingBlobStore,
} from '../../../infrastructure/blobStores/encryptingBlobStore';
import { sealerIn } from '../../../infrastructure/blobStores/sealer';
import type { ServerParts } from '../../../parts';

/** What a blob's key is sealed under, so that it opens for no other record. */
export function blobKeyContext(blobId: string): string {
    return `blobs/${blobId}`;
}

export function blobStoreOf({ blobStore, keys, settings }: ServerParts, blob: BlobRecord): EncryptingBlobStore {
    // A copy, since a small Buffer is a view of a pool that would go to a thread along with it.
    const key = new Uint8Array(keys.open(blob.key, blobKeyContext(blob.id)));
    const secret = { id: blob.id, sizeBytes: blob.sizeBytes, key };
    return createEncryptingBlobStore(blobStore, sealerIn(settings.assetsDir), secret);
}
