import { isRefusal, type Refusal } from '@stowgate/shared';
import type { WriteBatch } from 'firebase-admin/firestore';

import type { Caller } from '../../../api/caller';
import { retryLostRaces } from '../../../infrastructure/contention';
import { replaceSeen, requireAsSeen } from '../../../infrastructure/preconditions';
import type { ServerParts } from '../../../parts';
import { afterWrongGuess, blockOf, deviceLimits, type GuessLimit } from '../domain/guessLimits';

export interface Throttle {
    block: Refusal | null;
    /**
     * Counts `failure` if it is a wrong guess. A right guess, too, commits only if the counts are still as they were
     * read, so parallel guesses are answered one at a time and none gets past the limit.
     */
    settle(batch: WriteBatch, failure: unknown): void;
    /** Forgets the person's own wrong guesses, but not those of their address. */
    forgive(batch: WriteBatch): void;
}

export async function readThrottle({ db, clock }: ServerParts, limits: GuessLimit[]): Promise<Throttle> {
    const counts = await Promise.all(
        limits.map(async (limit) => ({ limit, seen: await db.throttles.doc(limit.id).get() })),
    );
    const now = clock.now();
    const stored = counts.map(({ seen }) => seen.data());
    return {
        block: blockOf(stored, now),
        settle(batch, failure) {
            const isWrongGuess = isRefusal(failure, 'bad_password', 'bad_code');
            for (const { limit, seen } of counts) {
                if (isWrongGuess) replaceSeen(batch, seen, afterWrongGuess(limit, seen.data(), now));
                else requireAsSeen(batch, seen);
            }
        },
        forgive(batch) {
            for (const { limit, seen } of counts) if (limit.userId && seen.exists) batch.delete(seen.ref);
        },
    };
}

/** Commits signed-in work that checks a password or a code, under the count of the caller's device. */
export function commitThrottled<Result>(
    parts: ServerParts,
    { user, session }: Caller,
    work: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
    return retryLostRaces(async () => {
        const throttle = await readThrottle(parts, deviceLimits(user.id, session.deviceId));
        if (throttle.block) throw throttle.block;

        async function commit(batch: WriteBatch, failure: unknown): Promise<void> {
            throttle.settle(batch, failure);
            await batch.commit();
        }

        const changes = parts.db.firestore.batch();
        const result = await work(changes).catch(async (failure: unknown) => {
            await commit(parts.db.firestore.batch(), failure);
            throw failure;
        });
        await commit(changes, null);
        return result;
    });
}

export async function clearThrottles({ db }: ServerParts, userId: string): Promise<void> {
    const counts = await db.throttles.where('userId', '==', userId).get();
    await Promise.all(counts.docs.map((count) => count.ref.delete()));
}
