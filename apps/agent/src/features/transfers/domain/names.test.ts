import path from 'node:path';

import { entryNameSchema, nameKeyOf } from '@stowgate/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { localNames, remoteNames } from './names';

const SEEDED = { seed: 7, numRuns: 1000 };
const PIECES = [...'aA._ :\\?\né', 'e\u0301', '..', ' (2)', 'con', '.txt'];

const name = fc.string({ unit: fc.constantFrom(...PIECES), minLength: 1, maxLength: 3 });
const folder = fc.uniqueArray(
    fc.record({ name: name.filter((text) => !/^\.\.?$/.test(text)), kind: fc.constantFrom('file', 'folder') }),
    { selector: (entry) => entry.name, maxLength: 30, size: 'max' },
);
const distinctCount = (named) => new Set(named.map(([, given]) => nameKeyOf(given))).size;

test('every local entry gets a valid name of its own on the server, and the same one at the next run', () => {
    fc.assert(
        fc.property(folder, fc.boolean(), (entries, matchCase) => {
            const named = remoteNames(entries, [], matchCase);
            expect(distinctCount(named)).toBe(entries.length);
            for (const [, given] of named) expect(entryNameSchema.parse(given)).toBe(given);
            const stored = named.map(([{ kind }, given]) => ({ kind, name: given }));
            expect(new Map(remoteNames(entries.toReversed(), stored, matchCase))).toEqual(new Map(named));
        }),
        SEEDED,
    );
});

test.each([
    ['win32', path.win32, 'C:\\out'],
    ['linux', path.posix, '/out'],
])('on %s every remote entry gets a name of its own, directly inside the target', (platform, paths, target) => {
    fc.assert(
        fc.property(fc.array(fc.record({ name }), { maxLength: 30 }), (entries) => {
            const named = localNames(entries, platform);
            expect(distinctCount(named)).toBe(entries.length);
            for (const [, given] of named) {
                expect(paths.resolve(target, given)).toBe(target + paths.sep + given);
                if (platform === 'win32') expect(given).not.toMatch(/[:\\?\n]|[. ]$|^con(\.|$)/i);
            }
        }),
        SEEDED,
    );
});

test('a legal name is not given away to one that had to be changed', () => {
    const named = localNames([{ name: 'a:b.txt' }, { name: 'a_b.txt' }], 'win32');
    expect(named.map(([entry, given]) => [entry.name, given])).toEqual([
        ['a_b.txt', 'a_b.txt'],
        ['a:b.txt', 'a_b (2).txt'],
    ]);
});
