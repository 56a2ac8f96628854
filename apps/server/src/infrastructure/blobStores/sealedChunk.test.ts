import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { CHUNK_BYTES } from '@stowgate/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { FRAME_BYTES, framesHolding, HEADER_BYTES, openFrames, openHeader, sealChunk, sealedSize } from './sealedChunk';

const SEALED_FRAME_BYTES = FRAME_BYTES + 28;
const CONTENT = randomBytes(3 * FRAME_BYTES + 1);

const nearFrameEdge = fc.tuple(fc.integer({ min: 1, max: 3 }), fc.integer({ min: -1, max: 1 }));
const size = fc.oneof(
    fc.integer({ min: 1, max: 100 }),
    fc.integer({ min: 1, max: CONTENT.length }),
    nearFrameEdge.map(([frames, offBy]) => frames * FRAME_BYTES + offBy),
);

function sealedOf(sizeBytes: number) {
    const blob = { id: randomUUID(), sizeBytes, key: randomBytes(32) };
    const plain = CONTENT.subarray(0, sizeBytes);
    return { blob, plain, sealed: Buffer.from(sealChunk({ blob, index: 0, bytes: plain }).bytes) };
}

function open(blob, sealed: Buffer, index = 0) {
    const frames = Buffer.from(sealed.subarray(HEADER_BYTES));
    return [openHeader({ blob, index, bytes: sealed }), openFrames({ blob, index, firstFrame: 0, bytes: frames })];
}

test('the stored sizes are those of format 1', () => {
    expect([0, 1, CHUNK_BYTES, CHUNK_BYTES + 1].map(sealedSize)).toEqual([0, 90, 8_389_565, 8_389_655]);
});

test('a chunk of any size opens to its bytes and its digest', () => {
    fc.assert(
        fc.property(size, (sizeBytes) => {
            const { blob, plain, sealed } = sealedOf(sizeBytes);
            const [digest, opened] = open(blob, sealed);
            return plain.equals(opened) && digest === createHash('sha256').update(plain).digest('hex');
        }),
        { seed: 51 },
    );
});

test('any range opens from the frames that hold it, and needs no others', () => {
    fc.assert(
        fc.property(size, fc.nat(), fc.nat(), (sizeBytes, a, b) => {
            const { blob, plain, sealed } = sealedOf(sizeBytes);
            const start = a % sizeBytes;
            const end = start + 1 + (b % (sizeBytes - start));
            const { firstFrame, ...stored } = framesHolding(sizeBytes, { index: 0, start, end });
            const opened = openFrames({ blob, index: 0, firstFrame, bytes: sealed.subarray(stored.start, stored.end) });
            const wholeFrames = [Math.floor(start / FRAME_BYTES), Math.ceil(end / FRAME_BYTES)];
            return plain.subarray(...wholeFrames.map((frame) => frame * FRAME_BYTES)).equals(opened);
        }),
        { seed: 52 },
    );
});

test('any flipped bit is noticed', () => {
    fc.assert(
        fc.property(size, fc.nat(), fc.nat(7), (sizeBytes, at, bit) => {
            const { blob, sealed } = sealedOf(sizeBytes);
            sealed[at % sealed.length] ^= 1 << bit;
            return open(blob, sealed).includes(null);
        }),
        { seed: 53, numRuns: 300, examples: [[10, 0, 1]] },
    );
});

test('a chunk opens under no other key, blob, size or position, and its frames in no other order', () => {
    const { blob, sealed } = sealedOf(2 * FRAME_BYTES);
    for (const other of [{ key: randomBytes(32) }, { id: randomUUID() }, { sizeBytes: FRAME_BYTES }]) {
        expect(open({ ...blob, ...other }, sealed)).toEqual([null, null]);
    }
    expect(open(blob, sealed, 1)).toEqual([null, null]);

    const middle = HEADER_BYTES + SEALED_FRAME_BYTES;
    const swapped = [sealed.subarray(0, HEADER_BYTES), sealed.subarray(middle), sealed.subarray(HEADER_BYTES, middle)];
    expect(open(blob, Buffer.concat(swapped))[1]).toBeNull();
});

test('every frame of every write has a nonce of its own', () => {
    const { blob, plain, sealed } = sealedOf(2 * FRAME_BYTES);
    const writes = [sealed, Buffer.from(sealChunk({ blob, index: 0, bytes: plain }).bytes)];
    const starts = [1, HEADER_BYTES, HEADER_BYTES + SEALED_FRAME_BYTES];
    expect(new Set(writes.flatMap((write) => starts.map((at) => write.toString('hex', at, at + 12)))).size).toBe(6);
});
