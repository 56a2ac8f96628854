import { Refusal } from '../core';
import { CHUNK_BYTES, chunkCount, chunkRange, rangeLength } from './chunks';

export function requireChunkFits(sizeBytes: number, index: number, length: number, chunkBytes = CHUNK_BYTES): void {
    if (!Number.isInteger(index) || index < 0 || index >= chunkCount(sizeBytes, chunkBytes)) {
        throw new Refusal('invalid', `This upload has no chunk ${index}`);
    }
    const expected = rangeLength(chunkRange(sizeBytes, index, chunkBytes));
    if (length !== expected) {
        throw new Refusal('bad_chunk', `Chunk ${index} must be ${expected} bytes long, not ${length}`);
    }
}

export function requireAllChunks(sizeBytes: number, storedCount: number, chunkBytes = CHUNK_BYTES): void {
    const count = chunkCount(sizeBytes, chunkBytes);
    if (storedCount < count) {
        throw new Refusal('not_ready', `Only ${storedCount} of the file's ${count} chunks have arrived`);
    }
}
