import { accountBar, type CallOutput } from '@stowgate/shared';

import type { Visitor } from '../../../api/caller';
import type { ServerParts } from '../../../parts';

/** For a client whose tokens Firebase dropped at start-up. The session's random id is all that it has left. */
export async function whySessionEnded(
    { db, clock }: ServerParts,
    _visitor: Visitor,
    { sessionId }: { sessionId: string },
): Promise<CallOutput<'whySessionEnded'>> {
    const session = (await db.sessions.doc(sessionId).get()).data();
    if (session?.endedBy === null) return { endedBy: null };
    const endedByBar = session?.endedBy === 'locked' || session?.endedBy === 'deactivated';
    const user = endedByBar ? (await db.users.doc(session.userId).get()).data() : undefined;
    // A bar that has been lifted since is no longer a reason.
    return { endedBy: (user && accountBar(user, clock.now())) ?? 'signed_out' };
}
