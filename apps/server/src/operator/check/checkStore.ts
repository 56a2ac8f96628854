import { randomBytes, randomUUID } from 'node:crypto';

import { isRefusal } from '@stowgate/shared';

import type { ServerParts } from '../../parts';

const SAMPLE_BYTES = 1_000;
const RANGE = { start: 100, end: 200 };

export async function checkStore({ blobStore }: ServerParts): Promise<string> {
    const id = randomUUID();
    const sample = randomBytes(SAMPLE_BYTES);
    const uploadId = await blobStore.begin(id, SAMPLE_BYTES);
    await blobStore.putChunk(uploadId, 0, sample);
    try {
        await blobStore.putChunk(uploadId, 0, randomBytes(SAMPLE_BYTES)).catch((error: unknown) => {
            if (!isRefusal(error, 'source_changed')) throw error;
        });
        const stored = await blobStore.get(await blobStore.complete(uploadId), RANGE);
        if (!sample.subarray(RANGE.start, RANGE.end).equals(stored)) {
            throw new Error('A stored object was overwritten. The store must honour "If-None-Match: *"');
        }
    } finally {
        await blobStore.remove(id);
    }
    if ((await blobStore.storedChunks(uploadId)).length > 0) throw new Error('A deleted object is still listed');
    return 'it writes, refuses to overwrite, lists, reads a range and deletes';
}
