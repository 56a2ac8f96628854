import { expect, test } from 'vitest';

import { allowedIdleMinutes, idleMinutesOf, isIdle } from './idleTime';

test.each([
    [0, 0, 0],
    [5, 0, 5],
    [0, 20, 20],
    [5, 20, 5],
    [60, 20, 20],
])('a choice of %d minutes under a limit of %d gives %d', (chosen, limit, minutes) => {
    expect(idleMinutesOf(chosen, limit)).toBe(minutes);
});

test("the choices end at the company's limit", () => {
    expect(allowedIdleMinutes(20)).toEqual([1, 5, 15, 20]);
    expect(allowedIdleMinutes(0).at(-1)).toBe(0);
});

test('turning the clock back does not get around the limit', () => {
    const lastActiveAt = 1_000_000;
    expect(isIdle(lastActiveAt, 1, lastActiveAt + 59_000)).toBe(false);
    expect(isIdle(lastActiveAt, 1, lastActiveAt + 60_000)).toBe(true);
    expect(isIdle(lastActiveAt, 1, lastActiveAt - 60_000)).toBe(true);
    expect(isIdle(lastActiveAt, 0, lastActiveAt + 60_000)).toBe(false);
});
