import type { CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { actorOf, logAction } from '../../audit/application/eventLog';
import { endSessions, liveSessionsOf } from '../../session/application/endSessions';

export async function removePc(parts: ServerParts, caller: Caller, { deviceId }: CallInput<'removePc'>): Promise<void> {
    const ref = parts.db.pcSessions.doc(deviceId);
    await parts.db.firestore.runTransaction(async (transaction) => {
        const pc = (await transaction.get(ref)).data();
        if (pc?.userId !== caller.user.id) return;
        const sessions = await liveSessionsOf(parts, transaction, pc.userId);
        const onThatPc = sessions.filter((session) => session.deviceId === deviceId);
        endSessions(parts, transaction, onThatPc, 'signed_out_elsewhere');
        transaction.delete(ref);
        const target = { targetId: deviceId, targetName: pc.name };
        logAction(parts, transaction, actorOf(caller), { area: 'devices', action: 'Removed remote PC', ...target });
    });
}
