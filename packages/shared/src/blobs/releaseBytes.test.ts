import { expect, test } from 'vitest';

import { CHUNK_BYTES } from './chunks';
import { releaseBytes } from './releaseBytes';

test('empties every view of a chunk, however often it is freed', () => {
    const chunk = new Uint8Array(CHUNK_BYTES);
    const views = [chunk.subarray(0, 10), chunk.subarray(10)];
    views.forEach(releaseBytes);
    expect([chunk, ...views].map(({ length }) => length)).toEqual([0, 0, 0]);
});

test('spares a small buffer, whose memory others may share', () => {
    const [small, neighbour] = [Buffer.from('small'), Buffer.from('neighbour')];
    releaseBytes(small);
    expect(`${small} ${neighbour}`).toBe('small neighbour');
});
