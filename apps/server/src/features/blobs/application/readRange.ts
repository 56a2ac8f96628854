import {
    CHUNK_BYTES,
    chunkRange,
    digestOf,
    isRefusal,
    Refusal,
    type BlobRecord,
    type ByteRange,
    type Chunk,
} from '@stowgate/shared';
import * as logger from 'firebase-functions/logger';

import { sha256 } from '../../../infrastructure/blobStores/sha256';
import type { ServerParts } from '../../../parts';
import { isGone } from '../domain/blobLife';
import { blobStoreOf } from './blobStoreOf';

/** A range that fits in memory, with its digest. A whole chunk's digest is stored, so only other ranges are hashed. */
export async function readRange(parts: ServerParts, blob: BlobRecord, range: ByteRange): Promise<Chunk> {
    const { start, end } = range;
    if (isGone(blob, parts.clock.now())) throw new Refusal('not_found');
    if (start < 0 || start > end || end > blob.sizeBytes) {
        throw new Refusal('not_found', 'That range is outside the file');
    }
    const store = blobStoreOf(parts, blob);
    const index = start / CHUNK_BYTES;
    const isWholeChunk = start < end && Number.isInteger(index) && end === chunkRange(blob.sizeBytes, index).end;
    try {
        if (isWholeChunk) return await store.getChunk(blob.id, index);
        const bytes = await store.get(blob.id, range);
        return { bytes, digest: await digestOf(bytes, sha256) };
    } catch (error) {
        throw isRefusal(error, 'not_found', 'damaged') ? await explain(parts, blob, error) : error;
    }
}

/** Missing bytes are damage only in a blob that should have them. */
async function explain({ db, clock }: ServerParts, blob: BlobRecord, failure: Refusal): Promise<Refusal> {
    if (failure.code === 'not_found') {
        if (blob.state === 'open') return new Refusal('not_ready');
        const current = (await db.blobs.doc(blob.id).get()).data();
        if (!current || isGone(current, clock.now())) return new Refusal('not_found');
    }
    logger.error('A stored blob is damaged', { blobId: blob.id, cause: failure.message });
    return new Refusal('damaged');
}
