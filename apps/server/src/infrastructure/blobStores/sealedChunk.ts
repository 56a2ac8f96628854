import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

import {
    CHUNK_BYTES,
    chunkCount,
    chunkIndexes,
    chunkRange,
    rangeLength,
    releaseBytes,
    type ByteRange,
    type ChunkSpan,
} from '@stowgate/shared/blobs';

const FORMAT_VERSION = 1;
const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const DIGEST_BYTES = 32;
const FRAME_OVERHEAD_BYTES = NONCE_BYTES + TAG_BYTES;
/** The position that the digest's frame is bound to. */
const DIGEST_FRAME = -1;

export const FRAME_BYTES = 256 * 1024;
export const HEADER_BYTES = 1 + DIGEST_BYTES + FRAME_OVERHEAD_BYTES;
const SEALED_FRAME_BYTES = FRAME_BYTES + FRAME_OVERHEAD_BYTES;
export const SEALED_CHUNK_BYTES = sealedSize(CHUNK_BYTES);

export interface BlobSecret {
    id: string;
    sizeBytes: number;
    key: Uint8Array;
}

export interface ChunkTask {
    blob: BlobSecret;
    index: number;
    bytes: Uint8Array;
}

export interface SealTask extends ChunkTask {
    /** Where to write. It has the chunk's sealed size. */
    into?: ArrayBufferLike;
}

export interface OpenTask extends ChunkTask {
    /** The position in its chunk of the frame with which `bytes` begins. */
    firstFrame: number;
}

export interface SealedChunk {
    bytes: Uint8Array;
    /** Of the plaintext. */
    digest: string;
}

export function sealedSize(plainBytes: number): number {
    const frames = chunkCount(plainBytes, FRAME_BYTES);
    return plainBytes + chunkCount(plainBytes) * HEADER_BYTES + frames * FRAME_OVERHEAD_BYTES;
}

export function headerRange(index: number): ByteRange {
    return { start: index * SEALED_CHUNK_BYTES, end: index * SEALED_CHUNK_BYTES + HEADER_BYTES };
}

/** Where in the stored blob the frames that hold a span lie. */
export function framesHolding(sizeBytes: number, span: ChunkSpan): ByteRange & { firstFrame: number } {
    const header = headerRange(span.index);
    const chunkEnd = header.start + sealedSize(rangeLength(chunkRange(sizeBytes, span.index)));
    const firstFrame = Math.floor(span.start / FRAME_BYTES);
    return {
        firstFrame,
        start: header.end + firstFrame * SEALED_FRAME_BYTES,
        end: Math.min(header.end + chunkCount(span.end, FRAME_BYTES) * SEALED_FRAME_BYTES, chunkEnd),
    };
}

export function sealChunk({ blob, index, bytes, into }: SealTask): SealedChunk {
    const digest = createHash('sha256').update(bytes).digest();
    const sealed = into ? Buffer.from(into) : Buffer.allocUnsafeSlow(sealedSize(bytes.length));
    let offset = sealed.writeUInt8(FORMAT_VERSION);

    function append(frame: number, plain: Uint8Array): void {
        const nonce = randomBytes(NONCE_BYTES);
        const cipher = createCipheriv(CIPHER, blob.key, nonce).setAAD(binding(blob, index, frame));
        for (const piece of [nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]) {
            offset += piece.copy(sealed, offset);
            releaseBytes(piece);
        }
    }

    append(DIGEST_FRAME, digest);
    for (const frame of chunkIndexes(bytes.length, FRAME_BYTES)) {
        append(frame, bytes.subarray(frame * FRAME_BYTES, (frame + 1) * FRAME_BYTES));
    }
    return { bytes: sealed, digest: digest.toString('hex') };
}

/** The digest in a chunk's header, or null if the header is not what was sealed there. */
export function openHeader({ blob, index, bytes }: ChunkTask): string | null {
    if (bytes[0] !== FORMAT_VERSION) return null;
    return openFrame(blob, index, DIGEST_FRAME, bytes.subarray(1, HEADER_BYTES))?.toString('hex') ?? null;
}

/** The frames' plaintext, written over the frames themselves, or null if any is not what was sealed there. */
export function openFrames({ blob, index, firstFrame, bytes }: OpenTask): Uint8Array | null {
    let length = 0;
    for (const nth of chunkIndexes(bytes.length, SEALED_FRAME_BYTES)) {
        const sealed = bytes.subarray(nth * SEALED_FRAME_BYTES, (nth + 1) * SEALED_FRAME_BYTES);
        const plain = openFrame(blob, index, firstFrame + nth, sealed);
        if (!plain) return null;
        length += plain.copy(bytes, length);
        releaseBytes(plain);
    }
    return bytes.subarray(0, length);
}

function openFrame(blob: BlobSecret, index: number, frame: number, sealed: Uint8Array): Buffer | null {
    const decipher = createDecipheriv(CIPHER, blob.key, sealed.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES })
        .setAAD(binding(blob, index, frame))
        .setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    try {
        decipher.final();
        return plain;
    } catch {
        return null;
    }
}

function binding(blob: BlobSecret, index: number, frame: number): Buffer {
    return Buffer.from(`${FORMAT_VERSION}/${blob.id}/${blob.sizeBytes}/${index}/${frame}`);
}
