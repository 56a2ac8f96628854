import { expect, test } from 'vitest';

import { formatSize } from './sizes';

test.each([
    [0, '0 B'],
    [999, '999 B'],
    [1000, '1 KB'],
    [999_999, '999 KB'],
    [2_000_000, '2 MB'],
    [2_097_152, '2 MB'],
    [2_300_000, '2.3 MB'],
    [50_000_000, '50 MB'],
    [5_000_000_000, '5 GB'],
])('%d bytes read as %s', (bytes, words) => {
    expect(formatSize(bytes)).toBe(words);
});
