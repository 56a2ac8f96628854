import { Refusal, type CallInput, type Credential, type User } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { passwordMatches } from '../../../infrastructure/passwordHash';
import type { ServerParts } from '../../../parts';
import { clearThrottles } from '../../policy/application/throttle';
import { endSessions, liveSessionsOf } from '../../session/application/endSessions';
import { setPassword } from '../../user/application/setPassword';
import { target } from '../domain/auditFacts';
import { changeAsAdmin, readUser, type Change } from './change';

export async function resetPassword(
    parts: ServerParts,
    caller: Caller,
    { userId, password }: CallInput<'resetPassword'>,
): Promise<void> {
    // Or an unattended session would be enough to take over the account.
    if (userId === caller.user.id) throw new Refusal('conflict', 'Change your own password in Settings');
    await changeAsAdmin(parts, caller, async (change) =>
        replacePassword(parts, change, await readUser(parts, change, userId), password),
    );
    await clearThrottles(parts, userId);
}

/** Reads before it writes, so it comes first in a change that does more. */
export async function replacePassword(parts: ServerParts, change: Change, user: User, password: string): Promise<void> {
    const { transaction, company } = change;
    const stored = await transaction.get(parts.db.credentials.doc(user.id));
    const credential = stored.data() ?? { id: user.id, hashes: [] };
    if (await isAlreadySet(user, credential, password)) return;

    endSessions(parts, transaction, await liveSessionsOf(parts, transaction, user.id), 'password_reset');
    await setPassword(parts, transaction, { policy: company, credential, password, field: 'password', isReset: true });
    change.log({
        area: 'users',
        action: 'Reset password',
        ...target(user),
        before: { Password: user.mustChangePassword ? 'Set earlier, and not yet changed' : 'Chosen by the user' },
        after: { Password: 'To be changed at the next sign-in' },
    });
}

/** A repeated call would otherwise find its own password in the history. */
async function isAlreadySet(user: User, { hashes: [current] }: Credential, password: string): Promise<boolean> {
    return user.mustChangePassword && current !== undefined && passwordMatches(current, password);
}
