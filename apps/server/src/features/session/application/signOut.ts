import { Refusal, type CallInput, type Session } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { logOwnAction } from '../../user/application/ownAction';
import { endSessions, liveSessionsOf } from './endSessions';

export async function signOut(parts: ServerParts, { session }: Caller): Promise<void> {
    const batch = parts.db.firestore.batch();
    endSessions(parts, batch, [session], 'signed_out');
    await batch.commit();
}

export async function signOutDevice(
    parts: ServerParts,
    caller: Caller,
    { deviceId }: CallInput<'signOutDevice'>,
): Promise<void> {
    const device = (await parts.db.devices.doc(deviceId).get()).data();
    if (device?.userId !== caller.user.id) throw new Refusal('not_found');
    await endOwnSessions(parts, caller, device.name, (session) => session.deviceId === deviceId);
}

export function signOutEverywhere(parts: ServerParts, caller: Caller): Promise<void> {
    return endOwnSessions(parts, caller, 'All', () => true);
}

function endOwnSessions(
    parts: ServerParts,
    caller: Caller,
    deviceName: string,
    isChosen: (session: Session) => boolean,
): Promise<void> {
    return parts.db.firestore.runTransaction(async (transaction) => {
        const chosen = (await liveSessionsOf(parts, transaction, caller.user.id)).filter(isChosen);
        if (chosen.length === 0) return;
        for (const session of chosen) {
            const isThisOne = session.id === caller.session.id;
            endSessions(parts, transaction, [session], isThisOne ? 'signed_out' : 'signed_out_elsewhere');
        }
        const after = { Device: deviceName };
        logOwnAction(parts, transaction, caller, 'Signed out own device', { area: 'devices', after });
    });
}
