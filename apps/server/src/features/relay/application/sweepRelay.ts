import { DAY_MS, MINUTE_MS } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { endRelayBlob, openRelayBlobs } from './relayBlobs';

/** Clears what a crash or a closed tab left behind. */
export async function sweepRelay(parts: ServerParts): Promise<void> {
    const nowMs = parts.clock.now().getTime();
    const unclaimed = await parts.db.relayRequests.where('createdAt', '<', new Date(nowMs - MINUTE_MS)).get();
    await Promise.all(unclaimed.docs.map(({ ref }) => ref.delete()));

    for (const blob of await openRelayBlobs(parts)) {
        if (nowMs - blob.touchedAt.getTime() > DAY_MS) await endRelayBlob(parts, blob);
    }
}
