import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_FILE_BYTES } from '../files';
import { CHUNK_BYTES, chunkIndexes, chunkRange, chunkSpans, spanRange } from './chunks';

const nearChunkEdge = fc.tuple(fc.nat(596), fc.integer({ min: -1, max: 1 }));
const position = fc.oneof(
    fc.nat(MAX_FILE_BYTES),
    nearChunkEdge.map(([chunks, offBy]) => Math.max(chunks * CHUNK_BYTES + offBy, 0)),
);

test('the spans of any range cover it exactly, each inside one chunk', () => {
    fc.assert(
        fc.property(position, position, (a, b) => {
            const range = { start: Math.min(a, b), end: Math.max(a, b) };
            let reached = range.start;
            for (const span of chunkSpans(range)) {
                const isInside = span.start >= 0 && span.start < span.end && span.end <= CHUNK_BYTES;
                if (!isInside || spanRange(span).start !== reached) return false;
                reached = spanRange(span).end;
            }
            return reached === range.end;
        }),
        { seed: 11, numRuns: 500, examples: [[5, 5]] },
    );
});

test("the spans of a whole file are the file's chunks", () => {
    fc.assert(
        fc.property(position, (end) => {
            const chunks = chunkIndexes(end).map((index) => chunkRange(end, index));
            expect(chunkSpans({ start: 0, end }).map(spanRange)).toEqual(chunks);
        }),
        { seed: 12, examples: [[0]] },
    );
});
