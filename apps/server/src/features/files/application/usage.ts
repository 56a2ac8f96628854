import { freeBytes, notEnoughSpace, Refusal, type User } from '@stowgate/shared';

import type { Change } from '../infrastructure/change';

/** Negative bytes give space back. */
export function charge(change: Change, userId: string, bytes: number): void {
    change.increment(change.db.users.doc(userId), 'usedBytes', bytes);
}

export function reserve(change: Change, userId: string, bytes: number): void {
    change.increment(change.db.users.doc(userId), 'reservedBytes', bytes);
}

/**
 * Refuses unless each user has room for their bytes. It loads those users, so the commit that takes the space fails
 * if their usage has moved meanwhile. Giving space back needs no such check, and so never loses a race.
 */
export async function requireSpace(change: Change, caller: User, bytesByUser: Record<string, number>): Promise<void> {
    const needs = Object.entries(bytesByUser).map(([userId, bytes]) => ({ ref: change.db.users.doc(userId), bytes }));
    await change.load(needs.map(({ ref }) => ref));
    for (const { ref, bytes } of needs) {
        const owner = change.peek(ref);
        if (!owner) throw new Refusal('not_found');
        if (owner.usedBytes + owner.reservedBytes + bytes > owner.quotaBytes) {
            // It may be a repeat of this very call that has just taken the space.
            change.doubt();
            throw notEnoughSpace(freeBytes(owner), owner.id === caller.id ? undefined : owner.name);
        }
    }
}
