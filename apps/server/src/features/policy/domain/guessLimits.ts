import { countOf, DAY_MS, MINUTE_MS, Refusal, subscriberOf, type GuessCount } from '@stowgate/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';

import { derivedId } from '../../../infrastructure/derivedId';

const FIRST_BLOCK_MS = 15 * MINUTE_MS;
const PERSONAL = { guesses: 5, rememberedMs: DAY_MS };
const PER_ADDRESS = { guesses: 100, rememberedMs: FIRST_BLOCK_MS };

export interface GuessLimit extends Pick<GuessCount, 'id' | 'userId'> {
    guesses: number;
    rememberedMs: number;
}

/** A known device has a count of its own, so that no stranger can shut it out. */
export function deviceLimits(userId: string, deviceId: string): GuessLimit[] {
    return [{ ...PERSONAL, id: derivedId('device', deviceId), userId }];
}

export function strangerLimits(userId: string, ip: string): GuessLimit[] {
    return [
        { ...PERSONAL, id: derivedId('account', userId), userId },
        { ...PER_ADDRESS, id: derivedId('address', subscriberOf(ip)), userId: null },
    ];
}

/** Each block that falls within the time remembered is twice as long as the one before. */
export function afterWrongGuess(limit: GuessLimit, stored: GuessCount | undefined, now: Date): GuessCount {
    const current = stored && stored.expireAt > now ? stored : undefined;
    const wrongGuesses = (current?.wrongGuesses ?? 0) + 1;
    const blocks = wrongGuesses / limit.guesses;
    const blockedUntil = Number.isInteger(blocks) ? addMilliseconds(now, FIRST_BLOCK_MS * 2 ** (blocks - 1)) : null;
    const expireAt = max([current?.expireAt ?? addMilliseconds(now, limit.rememberedMs), blockedUntil ?? now]);
    return { id: limit.id, userId: limit.userId, wrongGuesses, blockedUntil, expireAt };
}

export function blockOf(counts: (GuessCount | undefined)[], now: Date): Refusal | null {
    const until = max(counts.map((count) => count?.blockedUntil ?? now));
    const minutes = Math.ceil((until.getTime() - now.getTime()) / MINUTE_MS);
    if (minutes <= 0) return null;
    const wait = minutes > 90 ? countOf(Math.ceil(minutes / 60), 'hour') : countOf(minutes, 'minute');
    return new Refusal('throttled', `Too many attempts. Try again in ${wait}`);
}
