import { accountBar, type SessionEnd } from '@stowgate/shared';

import type { Visitor } from '../../../api/caller';
import type { ServerParts } from '../../../parts';

/** For an app whose tokens Firebase dropped while it was closed. The session's random id is all that it has left. */
export async function whySessionEnded(
    { db, clock }: ServerParts,
    _visitor: Visitor,
    { sessionId }: { sessionId: string },
): Promise<{ endedBy: Extract<SessionEnd, 'locked' | 'deactivated' | 'signed_out'> }> {
    const session = (await db.sessions.doc(sessionId).get()).data();
    const endedByBar = session?.endedBy === 'locked' || session?.endedBy === 'deactivated';
    const user = endedByBar ? (await db.users.doc(session.userId).get()).data() : undefined;
    // A bar that has been lifted since is no longer a reason.
    return { endedBy: (user && accountBar(user, clock.now())) ?? 'signed_out' };
}
