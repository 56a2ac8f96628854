import fc from 'fast-check';
import { expect, test } from 'vitest';

import { watchInSpans } from './spans';

const sortedRows = fc.uniqueArray(fc.nat(30), { maxLength: 14 }).map((rows) => rows.sort((a, b) => a - b));

test('spans join into the list that one listener would give, through any changes, and all stop with it', () => {
    const property = fc.property(fc.array(sortedRows), fc.constantFrom(2, 3, 6, 7, Infinity), (states, limit) => {
        const listeners = new Set<(stored: number[]) => void>();
        let shown: number[] | undefined;
        function watchSpan(count: number, after = -1, next: (rows: number[]) => void) {
            const listener = (stored: number[]) => next(stored.filter((row) => row > after).slice(0, count));
            listeners.add(listener);
            return () => void listeners.delete(listener);
        }

        const stop = watchInSpans({ watchSpan, spanRows: 3, limit }, (rows) => (shown = rows));
        for (const stored of states) {
            for (const listener of listeners) listener(stored);
            expect(shown).toEqual(stored.slice(0, limit));
        }
        stop();
        expect(listeners.size).toBe(0);
    });
    fc.assert(property, { seed: 1 });
});
