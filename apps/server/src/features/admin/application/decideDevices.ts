import {
    DEVICE_STATE_LABELS,
    Refusal,
    type CallInput,
    type Device,
    type DeviceDecision,
    type User,
} from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { readAll } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import { endSessions, liveSessionsOf } from '../../session/application/endSessions';
import { ownedBy } from '../domain/ownership';
import { changeAsAdmin, type Change } from './change';

export async function decideDevices(
    parts: ServerParts,
    caller: Caller,
    { deviceIds, decision }: CallInput<'decideDevices'>,
): Promise<void> {
    const { db } = parts;
    if (decision === 'rejected' && deviceIds.includes(caller.session.deviceId)) {
        throw new Refusal('conflict', 'You cannot revoke the device that you are using');
    }
    const refs = [...new Set(deviceIds)].map((id) => db.devices.doc(id));
    await changeAsAdmin(parts, caller, async (change) => {
        const { transaction, company } = change;
        const devices = (await readAll(transaction, refs))
            .map((device) => ownedBy(company, device))
            .filter(({ state }) => state !== decision);
        const ownerRefs = devices.map(({ userId }) => db.users.doc(userId));
        const owners = await readAll(transaction, ownerRefs);
        const losingAccess = new Set(devices.flatMap(({ state, userId }) => (state === 'approved' ? userId : [])));
        const sessions = await Promise.all([...losingAccess].map((id) => liveSessionsOf(parts, transaction, id)));

        const revoked = sessions.flat().filter(({ deviceId }) => deviceIds.includes(deviceId));
        endSessions(parts, transaction, revoked, 'device_revoked');
        devices.forEach((device, index) =>
            writeDecision(parts, change, device, ownedBy(company, owners[index]), decision),
        );
    });
}

export function writeDecision(
    { db }: ServerParts,
    change: Change,
    device: Device,
    owner: User,
    state: DeviceDecision,
): void {
    const refused = device.state === 'approved' ? 'Revoked device' : 'Rejected device';
    change.transaction.update(db.devices.doc(device.id), { state });
    change.log({
        area: 'devices',
        action: state === 'approved' ? 'Approved device' : refused,
        targetId: device.id,
        targetName: `${device.name} (${owner.name})`,
        before: { State: DEVICE_STATE_LABELS[device.state] },
        after: { State: DEVICE_STATE_LABELS[state] },
    });
}
