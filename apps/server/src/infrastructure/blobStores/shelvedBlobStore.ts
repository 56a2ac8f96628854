import {
    chunkSpans,
    createChunkBuffers,
    idSchema,
    joinBytes,
    parseOrRefuse,
    rangeLength,
    Refusal,
    requireAllChunks,
    requireChunkFits,
    type BlobStore,
    type ChunkSpan,
} from '@stowgate/shared';

import { SEALED_CHUNK_BYTES } from './sealedChunk';

/** A place that keeps each chunk as an object of its own, so that a blob can be read while it is being written. */
export interface ChunkShelf {
    /** Writes the chunk whole, unless it is there already, and tells whether it wrote. It is durable either way. */
    create(blobId: string, index: number, bytes: Uint8Array): Promise<boolean>;
    /** The names of a blob's objects. Those that are not numbers are not chunks. */
    list(blobId: string): Promise<string[]>;
    /** Fills `into` from `offset` in the chunk, and gives how many bytes there were: none for a missing chunk. */
    read(blobId: string, index: number, offset: number, into: Uint8Array): Promise<number>;
    clear(blobId: string): Promise<void>;
}

/** What `get` reads into. A caller that has finished with a chunk may give it back. */
export const readBuffers = createChunkBuffers();

export function storeFull(): Refusal {
    return new Refusal('store_unavailable', 'File storage is full. Contact your administrator');
}

/** An upload's id carries its size. So beginning writes nothing, and a small file is one object and one write. */
export function createShelvedBlobStore(shelf: ChunkShelf): BlobStore {
    async function readSpan(blobId: string, span: ChunkSpan): Promise<Buffer> {
        const bytes = Buffer.from(readBuffers.take(rangeLength(span)).buffer);
        if ((await shelf.read(blobId, span.index, span.start, bytes)) < bytes.length) {
            throw new Refusal('not_found', `Chunk ${span.index} is missing or cut short`);
        }
        return bytes;
    }

    async function storedChunks(uploadId: string): Promise<number[]> {
        const names = await shelf.list(parseUploadId(uploadId).blobId);
        const indexes = names.filter((name) => /^\d+$/.test(name)).map(Number);
        return indexes.sort((a, b) => a - b);
    }

    return {
        chunkBytes: SEALED_CHUNK_BYTES,
        storedChunks,
        begin: async (fileId, sizeBytes) => `${checkedId(fileId)}:${sizeBytes}`,

        async putChunk(uploadId, index, bytes) {
            const { blobId, sizeBytes } = parseUploadId(uploadId);
            requireChunkFits(sizeBytes, index, bytes.length, SEALED_CHUNK_BYTES);
            if (await shelf.create(blobId, index, bytes)) return;
            const stored = await readSpan(blobId, { index, start: 0, end: bytes.length });
            if (!stored.equals(bytes)) throw new Refusal('source_changed');
        },

        async complete(uploadId) {
            const { blobId, sizeBytes } = parseUploadId(uploadId);
            requireAllChunks(sizeBytes, (await storedChunks(uploadId)).length, SEALED_CHUNK_BYTES);
            return blobId;
        },

        async get(storageRef, range) {
            const blobId = checkedId(storageRef);
            const spans = chunkSpans(range, SEALED_CHUNK_BYTES);
            return joinBytes(await Promise.all(spans.map((span) => readSpan(blobId, span))));
        },

        remove: async (storageRef) => shelf.clear(checkedId(storageRef)),
    };
}

function parseUploadId(uploadId: string): { blobId: string; sizeBytes: number } {
    const [, blobId = '', size] = /^(.*):(\d+)$/.exec(uploadId) ?? [];
    return { blobId: checkedId(blobId), sizeBytes: Number(size) };
}

/** An id becomes a path or a prefix, and an empty one would name every blob. */
function checkedId(id: string): string {
    return parseOrRefuse(idSchema, id);
}
