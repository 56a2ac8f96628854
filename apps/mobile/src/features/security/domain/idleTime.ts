import { countOf, MINUTE_MS } from '@stowgate/shared';

const NEVER = 0;
const USUAL_MINUTES = [1, 5, 15, 30, 60, 240, NEVER];

/** The shorter of the user's choice and the company's limit. Either is 0 when it sets none. */
export function idleMinutesOf(chosen: number, companyLimit: number): number {
    return Math.min(chosen || companyLimit, companyLimit || chosen);
}

export function idleLabel(minutes: number): string {
    if (minutes === NEVER) return 'Never';
    return minutes % 60 === 0 ? countOf(minutes / 60, 'hour') : countOf(minutes, 'minute');
}

export function allowedIdleMinutes(companyLimit: number): number[] {
    return [...new Set(USUAL_MINUTES.map((minutes) => idleMinutesOf(minutes, companyLimit)))];
}

/** A clock that was turned back counts too, or turning it back would be a way around the lock. */
export function isIdle(lastActiveAt: number, minutes: number, now = Date.now()): boolean {
    return minutes !== NEVER && Math.abs(now - lastActiveAt) >= minutes * MINUTE_MS;
}
