import { DAY_MS, GRANT_LIFE_MS, isRevocable, MAX_LINK_DAYS } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';

/** Ends for good every link of someone who has left. The deactivation's own log row stands for them. */
export async function revokeLinksOf({ db, clock }: ServerParts, userId: string): Promise<void> {
    const now = clock.now();
    const recent = await db.shareLinks
        .where('createdBy', '==', userId)
        .where('createdAt', '>=', new Date(now.getTime() - MAX_LINK_DAYS * DAY_MS - GRANT_LIFE_MS))
        .orderBy('createdAt', 'desc')
        .get();
    const batch = db.firestore.batch();
    for (const link of recent.docs) {
        if (isRevocable(link.data(), now)) batch.update(link.ref, { state: 'revoked' });
    }
    await batch.commit();
}
