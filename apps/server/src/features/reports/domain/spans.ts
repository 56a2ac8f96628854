import { DAY_MS, HOUR_MS, PERIOD_HOURS, type RollUp } from '@stowgate/shared';

export const SPANS: [RollUp['span'], lengthMs: number][] = [
    ['hour', HOUR_MS],
    ['day', DAY_MS],
];

/** Nothing older than the longest period is rolled up or kept. */
export const ROLL_UP_REACH_MS = PERIOD_HOURS['30d'] * HOUR_MS + DAY_MS;

/** Hours and days are UTC's, so that a roll-up serves viewers in every time zone. */
export function startOfSpan(momentMs: number, lengthMs: number): number {
    return Math.floor(momentMs / lengthMs) * lengthMs;
}
