import { Refusal, type CallInput, type User } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { removeSecondFactor } from '../../mfa/application/removeSecondFactor';
import { clearThrottles } from '../../policy/application/throttle';
import { endSessions, liveSessionsOf } from '../../session/application/endSessions';
import { target } from '../domain/auditFacts';
import { changeAsAdmin, readUser, type Change } from './change';

export async function resetSecondFactor(
    parts: ServerParts,
    caller: Caller,
    { userId }: CallInput<'resetSecondFactor'>,
): Promise<void> {
    // Turning off one's own takes the password and a code.
    if (userId === caller.user.id) throw new Refusal('conflict', 'Change your own second factor in Settings');
    await changeAsAdmin(parts, caller, async (change) => {
        const user = await readUser(parts, change, userId);
        if (!user.hasSecondFactor) return;
        const sessions = await liveSessionsOf(parts, change.transaction, userId);
        endSessions(parts, change.transaction, sessions, 'second_factor_reset');
        dropSecondFactor(parts, change, user);
    });
    await clearThrottles(parts, userId);
}

export function dropSecondFactor(parts: ServerParts, change: Change, user: User): void {
    removeSecondFactor(parts, change.transaction, user.id, { isReset: true });
    change.log({
        area: 'users',
        action: 'Reset second factor',
        ...target(user),
        before: { 'Second factor': 'On' },
        after: { 'Second factor': 'Off' },
    });
}
