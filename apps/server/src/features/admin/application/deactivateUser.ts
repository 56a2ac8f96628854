import { Refusal, type CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { revokeLinksOf } from '../../links/application/revokeLinksOf';
import { disableAccount } from '../infrastructure/firebaseAccounts';
import { barAccount } from './accountStatus';
import { changeAsAdmin, readUser } from './change';
import { writeDecision } from './decideDevices';

/** For someone who leaves. Their sessions, devices and links end; their files and history stay. */
export async function deactivateUser(
    parts: ServerParts,
    caller: Caller,
    { userId }: CallInput<'deactivateUser'>,
): Promise<void> {
    if (userId === caller.user.id) throw new Refusal('conflict', 'You cannot deactivate your own account');
    const leaver = await changeAsAdmin(parts, caller, async (change) => {
        const user = await readUser(parts, change, userId);
        const { docs } = await change.transaction.get(parts.db.devices.where('userId', '==', userId));
        await barAccount(parts, change, user, 'deactivated');
        for (const device of docs.map((stored) => stored.data())) {
            if (device.state !== 'rejected') writeDecision(parts, change, device, user, 'rejected');
        }
        return user;
    });
    await Promise.all([disableAccount(parts.auth, leaver), revokeLinksOf(parts, userId)]);
}
