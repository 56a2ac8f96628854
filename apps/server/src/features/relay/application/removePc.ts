import type { CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { actorOf, logAction } from '../../audit/application/eventLog';
import { signOutDevice } from '../../session/application/signOut';

export async function removePc(parts: ServerParts, caller: Caller, { deviceId }: CallInput<'removePc'>): Promise<void> {
    const ref = parts.db.pcSessions.doc(deviceId);
    if ((await ref.get()).data()?.userId !== caller.user.id) return;
    // First, so that a running agent cannot register again in between.
    await signOutDevice(parts, caller, { deviceId });
    await parts.db.firestore.runTransaction(async (transaction) => {
        const pc = (await transaction.get(ref)).data();
        if (!pc) return;
        transaction.delete(ref);
        const target = { targetId: deviceId, targetName: pc.name };
        logAction(parts, transaction, actorOf(caller), { area: 'devices', action: 'Removed remote PC', ...target });
    });
}
