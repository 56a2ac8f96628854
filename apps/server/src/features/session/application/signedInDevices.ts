import type { CallOutput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { liveSessionsQuery } from './endSessions';

export async function signedInDevices(parts: ServerParts, caller: Caller): Promise<CallOutput<'signedInDevices'>> {
    const live = await liveSessionsQuery(parts, caller.user.id).get();
    return { deviceIds: live.docs.map((session) => session.data().deviceId), thisDeviceId: caller.session.deviceId };
}
