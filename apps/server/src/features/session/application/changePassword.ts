import type { Credential, PasswordChange } from '@stowgate/shared';
import type { WriteBatch } from 'firebase-admin/firestore';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { commitThrottled } from '../../policy/application/throttle';
import { confirmPassword } from '../../user/application/confirmPassword';
import { logOwnAction } from '../../user/application/ownAction';
import { setPassword } from '../../user/application/setPassword';
import { endSessions, liveSessionsQuery } from './endSessions';

export function changePassword(parts: ServerParts, caller: Caller, change: PasswordChange): Promise<void> {
    return commitThrottled(parts, caller, async (batch) => {
        const { credential, alreadyChanged } = await confirmPassword(parts, batch, caller.user.id, change);
        if (!alreadyChanged) await setOwnPassword(parts, batch, caller, credential, change.newPassword);
    });
}

/** Ends every session but the one, if any, that the change is made in. */
export async function setOwnPassword(
    parts: ServerParts,
    batch: WriteBatch,
    owner: Omit<Caller, 'session'> & Partial<Caller>,
    credential: Credential,
    password: string,
): Promise<void> {
    await setPassword(parts, batch, {
        policy: owner.company,
        credential,
        password,
        field: 'newPassword',
        isReset: false,
    });
    const live = await liveSessionsQuery(parts, owner.user.id).get();
    const others = live.docs.map((session) => session.data()).filter(({ id }) => id !== owner.session?.id);
    endSessions(parts, batch, others, 'password_changed');
    logOwnAction(parts, batch, owner, 'Changed password');
}
