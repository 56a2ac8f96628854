import { Refusal } from '@stowgate/shared';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import type { Client } from './client';

/** Firestore holds a write back while there is no network, so this may take as long as the outage. */
export async function writePresence(client: Client, deviceId: string, online: boolean): Promise<void> {
    const write = (): Promise<void> =>
        updateDoc(doc(client.firestore, 'pcSessions', deviceId), { online, lastSeenAt: serverTimestamp() });
    await write().catch(async () => {
        // After a sleep, a refusal may only mean that the network lease ran out.
        await client.call('renewLease', {});
        await write().catch(() => Promise.reject(new Refusal('forbidden')));
    });
}
