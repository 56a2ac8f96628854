import { HOUR_MS, LEASE_MS } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';

/** Rules compare the lease with Firestore's own time, so it does not follow the clock that was handed in. */
export function freshLease(): Date {
    return new Date(Date.now() + LEASE_MS);
}

/** Every client calls this when it starts, so it also keeps a device's last-seen time right to the hour. */
export async function renewLease(parts: ServerParts, { session, company }: Caller): Promise<{ enforced: boolean }> {
    await Promise.all([
        company.networkEnforce && parts.db.sessions.doc(session.id).update({ leaseUntil: freshLease() }),
        noteDeviceSeen(parts, session.deviceId),
    ]);
    return { enforced: company.networkEnforce };
}

async function noteDeviceSeen({ db, clock }: ServerParts, deviceId: string): Promise<void> {
    const ref = db.devices.doc(deviceId);
    const device = (await ref.get()).data();
    const now = clock.now();
    if (device && now.getTime() - device.lastSeenAt.getTime() >= HOUR_MS) await ref.update({ lastSeenAt: now });
}
