import {
    CHUNK_BYTES,
    chunkRange,
    chunkSpans,
    isRefusal,
    joinBytes,
    rangeLength,
    Refusal,
    requireChunkFits,
    type BlobStore,
    type Chunk,
    type ChunkSpan,
    type StoredDigest,
} from '@stowgate/shared';
import pLimit from 'p-limit';

import {
    FRAME_BYTES,
    framesHolding,
    HEADER_BYTES,
    headerRange,
    openHeader,
    SEALED_CHUNK_BYTES,
    sealedSize,
    type BlobSecret,
} from './sealedChunk';
import type { Sealer } from './sealer';

const HEADERS_AT_ONCE = 32;

/** `putChunk` takes its bytes over, so that a request's body goes to a thread without a copy. */
export interface EncryptingBlobStore extends BlobStore {
    /** Stores nothing unless the bytes have `digest`, where one is given. */
    putChunk(uploadId: string, index: number, bytes: Uint8Array, digest?: string): Promise<void>;
    /** With the digest that was stored beside it, so that nothing has to be hashed. */
    getChunk(storageRef: string, index: number): Promise<Chunk>;
    digestsOf(storageRef: string, indexes: number[]): Promise<StoredDigest[]>;
}

/** The view of `inner` for the one blob whose key it is given. */
export function createEncryptingBlobStore(inner: BlobStore, sealer: Sealer, blob: BlobSecret): EncryptingBlobStore {
    async function storedDigest(storageRef: string, index: number): Promise<string> {
        return intact(openHeader({ blob, index, bytes: await inner.get(storageRef, headerRange(index)) }));
    }

    async function getSpan(storageRef: string, span: ChunkSpan): Promise<Uint8Array> {
        const { firstFrame, ...range } = framesHolding(blob.sizeBytes, span);
        const bytes = await inner.get(storageRef, range);
        const plain = intact(await sealer.open({ blob, index: span.index, firstFrame, bytes }));
        const skipped = span.start - firstFrame * FRAME_BYTES;
        return plain.subarray(skipped, skipped + rangeLength(span));
    }

    return {
        chunkBytes: CHUNK_BYTES,
        begin: (fileId, sizeBytes) => inner.begin(fileId, sealedSize(sizeBytes)),
        storedChunks: (uploadId) => inner.storedChunks(uploadId),
        complete: (uploadId) => inner.complete(uploadId),
        remove: (storageRef) => inner.remove(storageRef),

        async putChunk(uploadId, index, bytes, digest) {
            requireChunkFits(blob.sizeBytes, index, bytes.length);
            const sealed = await sealer.seal({ blob, index, bytes });
            if (digest !== undefined && digest !== sealed.digest) throw new Refusal('bad_chunk');
            try {
                await inner.putChunk(uploadId, index, sealed.bytes);
                sealer.recycle(sealed);
            } catch (error) {
                // Under fresh nonces the same chunk looks like another one to the store below.
                const isRepeat =
                    isRefusal(error, 'source_changed') && (await storedDigest(blob.id, index)) === sealed.digest;
                if (!isRepeat) throw error;
            }
        },

        async get(storageRef, range) {
            if (range.end > blob.sizeBytes) throw new Refusal('not_found');
            return joinBytes(await Promise.all(chunkSpans(range).map((span) => getSpan(storageRef, span))));
        },

        async getChunk(storageRef, index) {
            const stored = await inner.get(
                storageRef,
                chunkRange(sealedSize(blob.sizeBytes), index, SEALED_CHUNK_BYTES),
            );
            const digest = intact(openHeader({ blob, index, bytes: stored }));
            const frames = stored.subarray(HEADER_BYTES);
            return { digest, bytes: intact(await sealer.open({ blob, index, firstFrame: 0, bytes: frames })) };
        },

        digestsOf: (storageRef, indexes) =>
            pLimit(HEADERS_AT_ONCE).map(indexes, async (index) => ({
                index,
                digest: await storedDigest(storageRef, index),
            })),
    };
}

function intact<Opened>(opened: Opened | null): Opened {
    if (opened === null) throw new Refusal('damaged');
    return opened;
}
