import { afterEach, expect, test, vi } from 'vitest';

import { daysOf, spanLabel, spanOf } from './dayRange';

afterEach(() => vi.unstubAllEnvs());

const MARCH = { first: '2027-03-01', last: '2027-03-31' };

test.each([
    ['Asia/Tokyo', '2027-02-28T15:00:00.000Z', '2027-03-31T15:00:00.000Z'],
    ['America/Los_Angeles', '2027-03-01T08:00:00.000Z', '2027-04-01T07:00:00.000Z'],
])('1–31 March in %s runs to the end of the 31st', (timeZone, from, until) => {
    vi.stubEnv('TZ', timeZone);
    expect(spanOf(MARCH)).toEqual({ from, until });
    expect(daysOf({ from, until })).toEqual(MARCH);
    expect(spanLabel({ from, until })).toBe('1 Mar 2027 – 31 Mar 2027');
});

test('an open end stays open', () => {
    expect(spanLabel(spanOf({ first: '', last: '' }))).toBe('Any date');
    expect(spanLabel(spanOf({ ...MARCH, last: '' }))).toBe('Since 1 Mar 2027');
    expect(spanLabel(spanOf({ ...MARCH, first: '' }))).toBe('Until 31 Mar 2027');
});
