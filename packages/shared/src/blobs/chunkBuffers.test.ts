import { expect, test } from 'vitest';

import { createChunkBuffers } from './chunkBuffers';
import { CHUNK_BYTES } from './chunks';

test('a buffer that is given back is taken once, and only for its own length', () => {
    const buffers = createChunkBuffers();
    const first = buffers.take(CHUNK_BYTES);
    buffers.giveBack(first.subarray(8));
    const taken = [100, CHUNK_BYTES, CHUNK_BYTES].map(buffers.take);
    expect(taken.map(({ length }) => length)).toEqual([100, CHUNK_BYTES, CHUNK_BYTES]);
    expect(taken.map(({ buffer }) => buffer === first.buffer)).toEqual([false, true, false]);

    buffers.giveBack(first);
    expect(buffers.take(CHUNK_BYTES + 1).length).toBe(CHUNK_BYTES + 1);
});
