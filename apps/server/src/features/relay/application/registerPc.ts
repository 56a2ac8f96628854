import { Refusal, type CallInput, type CallOutput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { readAll } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import { actorOf, logAction } from '../../audit/application/eventLog';
import { requireRemoteAccess } from './pcAccess';

export async function registerPc(
    parts: ServerParts,
    caller: Caller,
    { relayChannel }: CallInput<'registerPc'>,
): Promise<CallOutput<'registerPc'>> {
    requireRemoteAccess(caller);
    const { db, clock } = parts;
    const { deviceId, companyId, userId } = caller.session;
    const ref = db.pcSessions.doc(deviceId);
    await db.firestore.runTransaction(async (transaction) => {
        const [device, known] = await readAll(transaction, [db.devices.doc(deviceId), ref]);
        if (device?.type !== 'pc') throw new Refusal('forbidden', 'Only a PC can offer its files');
        const { name } = device;
        const presence = { online: true, relayChannel, lastSeenAt: clock.now() };
        transaction.set(ref, { id: deviceId, deviceId, companyId, userId, name, ...presence });
        if (known) return;
        logAction(parts, transaction, actorOf(caller), {
            area: 'devices',
            action: 'Added remote PC',
            targetId: deviceId,
            targetName: name,
        });
    });
    return { deviceId };
}
