import type { Session, SessionEnd } from '@stowgate/shared';
import { addDays } from 'date-fns/addDays';
import type { Query, Transaction } from 'firebase-admin/firestore';

import type { Writer } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';

// Long enough for a phone that was left in a drawer to learn why it was signed out.
const KEPT_FOR_DAYS = 90;

export function liveSessionsQuery({ db }: ServerParts, userId: string): Query<Session, Session> {
    return db.sessions.where('userId', '==', userId).where('endedBy', '==', null);
}

export async function liveSessionsOf(parts: ServerParts, transaction: Transaction, userId: string): Promise<Session[]> {
    const live = await transaction.get(liveSessionsQuery(parts, userId));
    return live.docs.map((session) => session.data());
}

export function endSessions(
    { db, clock }: ServerParts,
    writer: Writer,
    sessions: Session[],
    endedBy: SessionEnd,
): void {
    const expireAt = addDays(clock.now(), KEPT_FOR_DAYS);
    for (const { id } of sessions) writer.update(db.sessions.doc(id), { endedBy, expireAt });
}
