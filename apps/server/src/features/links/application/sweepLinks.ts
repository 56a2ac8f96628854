import type { ServerParts } from '../../../parts';

const LINKS_PER_COMMIT = 400;

/** Moves links that nobody has visited since their expiry to `expired`. */
export async function sweepLinks({ db, clock }: ServerParts): Promise<void> {
    const overdue = db.shareLinks
        .where('state', '==', 'active')
        .where('expiresAt', '<=', clock.now())
        .limit(LINKS_PER_COMMIT);
    let swept: number;
    do {
        swept = await db.firestore.runTransaction(async (transaction) => {
            const { docs } = await transaction.get(overdue);
            for (const { ref } of docs) transaction.update(ref, { state: 'expired' });
            return docs.length;
        });
    } while (swept === LINKS_PER_COMMIT);
}
