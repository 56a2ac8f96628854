import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { isRefusal, Refusal } from '../core';
import { joinBytes } from './chunks';
import { packParcel, unpackParcel } from './parcel';

const parts = fc.array(fc.record({ head: fc.string({ unit: 'grapheme' }), bytes: fc.uint8Array({ maxLength: 300 }) }));
const unpack = (body: Uint8Array) => unpackParcel(body, z.string());

test('any parts come back as they were packed, wherever in a buffer the parcel lies', () => {
    fc.assert(
        fc.property(parts, fc.nat(9), (sent, offset) => {
            const body = joinBytes([new Uint8Array(offset), ...packParcel(sent)]).subarray(offset);
            expect(unpack(body)).toEqual(sent);
        }),
        { seed: 21 },
    );
});

test('a parcel that is cut short or runs on is refused', () => {
    fc.assert(
        fc.property(parts, fc.nat(), (sent, cut) => {
            const body = joinBytes(packParcel(sent));
            expect(() => unpack(body.subarray(0, cut % body.length))).toThrow(Refusal);
            expect(() => unpack(joinBytes([body, new Uint8Array(1)]))).toThrow(Refusal);
        }),
        { seed: 22 },
    );
});

test('one changed byte is refused, or leaves every part its length', () => {
    fc.assert(
        fc.property(parts, fc.nat(), fc.integer({ min: 1, max: 255 }), (sent, at, mask) => {
            const body = joinBytes(packParcel(sent));
            body[at % body.length] ^= mask;
            try {
                return unpack(body).every(({ bytes }, nth) => bytes.length === sent[nth].bytes.length);
            } catch (error) {
                return isRefusal(error);
            }
        }),
        { seed: 23, numRuns: 500 },
    );
});
