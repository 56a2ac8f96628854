import { Refusal, type CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { disableAccount } from '../infrastructure/firebaseAccounts';
import { barAccount, requireStatus } from './accountStatus';
import { changeAsAdmin, readUser } from './change';

export async function lockUser(parts: ServerParts, caller: Caller, { userId }: CallInput<'lockUser'>): Promise<void> {
    if (userId === caller.user.id) throw new Refusal('conflict', 'You cannot lock your own account');
    const locked = await changeAsAdmin(parts, caller, async (change) => {
        const user = await readUser(parts, change, userId);
        requireStatus(user, ['active', 'locked']);
        await barAccount(parts, change, user, 'locked');
        return user;
    });
    // The stored status is what stops requests, so it does not wait for Firebase.
    await disableAccount(parts.auth, locked);
}
