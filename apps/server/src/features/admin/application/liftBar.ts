import type { CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { clearThrottles } from '../../policy/application/throttle';
import { enableAccount } from '../infrastructure/firebaseAccounts';
import { requireStatus, writeStatus, type Bar } from './accountStatus';
import { changeAsAdmin, readUser } from './change';

/** Unlocks or reactivates. No session that the bar ended comes back. */
export async function liftBar(
    parts: ServerParts,
    caller: Caller,
    { userId }: CallInput<'unlockUser'>,
    bar: Bar,
): Promise<void> {
    const admitted = await changeAsAdmin(parts, caller, async (change) => {
        const user = await readUser(parts, change, userId);
        requireStatus(user, ['active', bar]);
        writeStatus(parts, change, user, 'active');
        return user;
    });
    await Promise.all([enableAccount(parts.auth, admitted), clearThrottles(parts, userId)]);
}
