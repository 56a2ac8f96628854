import fc from 'fast-check';
import { expect, test } from 'vitest';

import { requestedRange, withRange } from './byteRanges';

const SEEDED = { seed: 9110, numRuns: 2_000 };
const position = fc.nat(60);
const positionsIn = ({ start, end }) => Array.from({ length: end - start }, (_byte, index) => start + index);

/** Each form of RFC 9110 section 14.1.2, with the bytes that it selects. */
const rangeSpec = fc.oneof(
    fc.tuple(position, position).map(([first, more]) => ({
        text: `${first}-${first + more}`,
        selects: (at) => at >= first && at <= first + more,
    })),
    position.map((first) => ({ text: `${first}-`, selects: (at) => at >= first })),
    position.map((length) => ({ text: `-${length}`, selects: (at, size) => at >= size - length })),
);

test('a valid header gets exactly the bytes that it selects, or the whole file if they lie apart', () => {
    const specs = fc.array(rangeSpec, { minLength: 1, maxLength: 3 });
    const separator = fc.constantFrom(',', ', ', ' ,, ');
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 50 }), specs, separator, (size, listed, comma) => {
            const all = positionsIn({ start: 0, end: size });
            const selected = all.filter((at) => listed.some(({ selects }) => selects(at, size)));
            const answer = requestedRange(`Bytes=${listed.map(({ text }) => text).join(comma)}`, size);
            if (selected.length === 0) return void expect(answer).toBe('unsatisfiable');
            const lieTogether = selected.at(-1) - selected[0] + 1 === selected.length;
            expect(answer === 'whole' ? all : positionsIn(answer)).toEqual(lieTogether ? selected : all);
        }),
        SEEDED,
    );
});

test('no header selects an empty range or a byte outside the file', () => {
    const noise = fc.string({ unit: fc.constantFrom(...'0159-,= .ex', '9'.repeat(400)) });
    fc.assert(
        fc.property(noise, fc.oneof(fc.nat(3), fc.constant(5_000_000_000)), (text, size) => {
            const answer = requestedRange(`bytes=${text}`, size);
            if (typeof answer === 'string') return true;
            return (
                Number.isInteger(answer.start) && answer.start >= 0 && answer.start < answer.end && answer.end <= size
            );
        }),
        SEEDED,
    );
});

test.each([
    [undefined, 10, 'whole'],
    ['bytes=', 10, 'whole'],
    ['bytes=a-b', 10, 'whole'],
    ['bytes=0-', 0, 'unsatisfiable'],
    ['bytes=-1', 0, 'whole'],
    ['bytes=4999999999-', 5e9, { start: 4_999_999_999, end: 5e9 }],
])('%s of %i bytes is %j', (header, size, answer) => {
    expect(requestedRange(header, size)).toEqual(answer);
});

test('ranges added in any order give their union, in order and apart', () => {
    const range = fc.tuple(position, fc.nat(10)).map(([start, length]) => ({ start, end: start + length }));
    fc.assert(
        fc.property(fc.array(range), (added) => {
            const union = added.reduce(withRange, []);
            expect(union.flatMap(positionsIn)).toEqual([...new Set(added.flatMap(positionsIn))].sort((a, b) => a - b));
            expect(union.every(({ start }, index) => index === 0 || start > union[index - 1].end)).toBe(true);
        }),
        SEEDED,
    );
});
