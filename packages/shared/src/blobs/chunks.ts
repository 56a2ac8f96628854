import type { ByteRange } from './blobStore';

export const CHUNK_BYTES = 8 * 1024 * 1024;

/** The part of a range that lies in one chunk, counted from that chunk's start. */
export interface ChunkSpan extends ByteRange {
    index: number;
}

export function chunkCount(sizeBytes: number, chunkBytes = CHUNK_BYTES): number {
    return Math.ceil(sizeBytes / chunkBytes);
}

export function chunkIndexes(sizeBytes: number, chunkBytes = CHUNK_BYTES): number[] {
    return Array.from({ length: chunkCount(sizeBytes, chunkBytes) }, (_chunk, index) => index);
}

export function chunkRange(sizeBytes: number, index: number, chunkBytes = CHUNK_BYTES): ByteRange {
    return { start: index * chunkBytes, end: Math.min((index + 1) * chunkBytes, sizeBytes) };
}

export function rangeLength({ start, end }: ByteRange): number {
    return end - start;
}

export function totalRangeLength(ranges: ByteRange[]): number {
    return ranges.reduce((sum, range) => sum + rangeLength(range), 0);
}

export function chunkSpans({ start, end }: ByteRange, chunkBytes = CHUNK_BYTES): ChunkSpan[] {
    const spans: ChunkSpan[] = [];
    for (let index = Math.floor(start / chunkBytes); start < end && index * chunkBytes < end; index += 1) {
        const offset = index * chunkBytes;
        spans.push({ index, start: Math.max(start - offset, 0), end: Math.min(end - offset, chunkBytes) });
    }
    return spans;
}

/** A span's place in the whole file. */
export function spanRange({ index, start, end }: ChunkSpan): ByteRange {
    return { start: index * CHUNK_BYTES + start, end: index * CHUNK_BYTES + end };
}

export function totalLength(pieces: Uint8Array[]): number {
    return pieces.reduce((sum, piece) => sum + piece.length, 0);
}

/** A single piece is given back as it is, not copied. */
export function joinBytes(pieces: Uint8Array[]): Uint8Array {
    const [first] = pieces;
    if (first && pieces.length === 1) return first;
    const joined = new Uint8Array(totalLength(pieces));
    let offset = 0;
    for (const piece of pieces) {
        joined.set(piece, offset);
        offset += piece.length;
    }
    return joined;
}
