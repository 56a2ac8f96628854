import { Refusal, REMOTE_ACCESS_OFF, type PcSession } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';

export function requireRemoteAccess({ company }: Caller): void {
    if (!company.remoteAccess) throw new Refusal('forbidden', REMOTE_ACCESS_OFF);
}

/** Only its owner reaches a PC. To anyone else, admins included, it does not exist. */
export async function openPc({ db }: ServerParts, caller: Caller, deviceId: string): Promise<PcSession> {
    requireRemoteAccess(caller);
    const pc = (await db.pcSessions.doc(deviceId).get()).data();
    if (pc?.userId !== caller.user.id) throw new Refusal('not_found', 'That PC is not among your PCs');
    return pc;
}
