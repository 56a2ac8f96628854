import type { Session, SessionEnd } from '@stowgate/shared';
import type { Transaction } from 'firebase-admin/firestore';

import type { Writer } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';

export async function liveSessionsOf(
    { db }: ServerParts,
    transaction: Transaction,
    userId: string,
): Promise<Session[]> {
    const live = await transaction.get(db.sessions.where('userId', '==', userId).where('endedBy', '==', null));
    return live.docs.map((session) => session.data());
}

export function endSessions({ db }: ServerParts, writer: Writer, sessions: Session[], endedBy: SessionEnd): void {
    for (const { id } of sessions) writer.update(db.sessions.doc(id), { endedBy });
}
