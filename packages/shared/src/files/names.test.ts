import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { entryNameSchema, localFileName, nameKeyOf, numberedName, sortKeyOf } from './names';
import { nameMatches, queryKeysOf, searchKeysOf } from './search';

fc.configureGlobal({ seed: 20270109, numRuns: 500 });

const AWKWARD = [...'aB09 .()%#?*:\\"<|ßİΣςéе見積がｱไ한🚧', '\u0308', 'con', 'NUL', '.tar', '.gz', ' (2)'];
const anyText = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 60 }),
    fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 12 }),
    fc.string({ unit: fc.constantFrom(...AWKWARD), minLength: 110, maxLength: 150 }),
);
const isLegal = (name) => entryNameSchema.safeParse(name).data === name;
const anyName = anyText.map((text) => text.normalize('NFC')).filter(isLegal);
const byBytes = (a, b) => Buffer.compare(Buffer.from(sortKeyOf(a)), Buffer.from(sortKeyOf(b)));

describe('names', () => {
    test.each(['', '  ', '.', '..', 'a/b', 'a\nb', 'a\0b', '\ud83d'])('%j is refused', (name) => {
        expect(isLegal(name)).toBe(false);
    });

    test('the limit is in bytes, and is named', () => {
        expect(isLegal('見'.repeat(85))).toBe(true);
        expect(entryNameSchema.safeParse('見'.repeat(86)).error.issues[0].message).toContain('255 bytes');
    });

    test('a name clashes with itself in any case and either composition', () => {
        fc.assert(
            fc.property(anyName, (name) => {
                expect(nameKeyOf(name.normalize('NFD'))).toBe(nameKeyOf(name));
                expect(nameKeyOf(name.toLowerCase())).toBe(nameKeyOf(name));
            }),
        );
        expect(nameKeyOf('ΟΔΟΣ.txt')).toBe(nameKeyOf('οδος.txt'));
        expect(nameKeyOf('resume')).not.toBe(nameKeyOf('résumé'));
    });

    test('names sort without regard to case or accents, and numbers by value', () => {
        const sorted = ['2 notes', '10 notes', 'apple', 'Äpple 2', 'apple 010', 'Banana', 'zebra'];
        expect(sorted.toReversed().sort(byBytes)).toEqual(sorted);
        const count = fc.bigInt({ min: 0n, max: 10n ** 30n });
        fc.assert(
            fc.property(count, count, (a, b) => byBytes(`scan ${a}.pdf`, `Scan ${b}.pdf`) === Math.sign(Number(a - b))),
        );
    });

    test.each([
        ['a.txt', 'a (3).txt'],
        ['a (2).txt', 'a (3).txt'],
        ['Budget (2026).xlsx', 'Budget (2026) (3).xlsx'],
        ['logs.tar.gz', 'logs (3).tar.gz'],
        ['.env', '.env (3)'],
        ['Acme Inc.', 'Acme Inc. (3)'],
    ])('the third %s is %s', (name, numbered) => {
        expect(numberedName(name, 3)).toBe(numbered);
    });

    test('numbered names are legal, and different numbers never clash', () => {
        fc.assert(
            fc.property(anyName, fc.integer({ min: 2, max: 100_000 }), (name, copy) => {
                expect(isLegal(numberedName(name, copy))).toBe(true);
                expect(nameKeyOf(numberedName(name, copy))).not.toBe(nameKeyOf(numberedName(name, copy + 1)));
            }),
        );
    });
});

describe('local names', () => {
    test.each([
        ['Plans ', 'Plans_'],
        ['Acme Inc.', 'Acme Inc_'],
        ['Q1: why?.txt', 'Q1_ why_.txt'],
        ['..\\up.txt', '.._up.txt'],
        ['con.txt', '_con.txt'],
        ['15%off 🚧.txt', '15%off 🚧.txt'],
    ])('%j is saved on Windows as %j, and on Linux as it is', (name, local) => {
        expect(localFileName(name, 'win32')).toBe(local);
        expect(localFileName(name, 'linux')).toBe(name);
    });

    test('any text gives a name that Windows accepts', () => {
        fc.assert(
            fc.property(anyText, (text) => {
                const local = localFileName(text, 'win32');
                expect(local).not.toMatch(/^$|[<>:"/\\|?*\p{Cc}]|[. ]$|^(con|nul) *(\.|$)/iu);
                expect(Buffer.byteLength(local)).toBeLessThanOrEqual(255);
            }),
        );
    });
});

describe('search', () => {
    const finds = (name, query) =>
        nameMatches(name, query) && queryKeysOf(query).every((key) => searchKeysOf(name).includes(key));

    test.each([
        ['Annual report 2026.pdf', 'rep ANN 20'],
        ['Mühle.txt', 'muh'],
        ['salesForecast_q3.xlsx', 'forec'],
        ['HRReport.doc', 'report'],
        ['IMG_0042.HEIC', '42'],
        ['Internationalisation.md', 'internationalisat'],
        ['御見積書.pdf', '見積'],
        ['ｶﾞｲﾄﾞ.pdf', 'ガイ'],
        ['รายงานประจำปี.pdf', 'ประจำ'],
        ['site 🚧.jpg', '🚧'],
    ])('%s is found by %s', (name, query) => {
        expect(finds(name, query)).toBe(true);
    });

    test.each([
        ['Annual report.pdf', 'port'],
        ['Annual report.pdf', 'annual plan'],
        ['Internationalisation.md', 'internationally'],
    ])('%s is not found by %s', (name, query) => {
        expect(finds(name, query)).toBe(false);
    });

    test('a name is found by every beginning of itself, and by any of its words', () => {
        fc.assert(
            fc.property(anyName, anyName, fc.nat(), (first, second, cut) => {
                const characters = [...new Intl.Segmenter().segment(second.normalize('NFKC'))].map(
                    ({ segment }) => segment,
                );
                const beginning = characters.slice(0, 1 + (cut % characters.length)).join('');
                expect(finds(`${first} ${second}`, beginning)).toBe(true);
            }),
        );
    });

    test('a name that is a hash has few keys', () => {
        expect(searchKeysOf('9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08')).toHaveLength(6);
    });
});
