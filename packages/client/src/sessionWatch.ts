import { sessionEndRefusal } from '@stowgate/shared';

import type { Connectivity } from './connectivity';
import type { Lease } from './lease';
import type { LiveData } from './liveData';
import type { Unsubscribe } from './observable';
import type { SessionControl } from './session';

/** While someone is signed in, keeps their lease and their listeners alive, and ends the session as soon as the server does. */
export function watchSession(
    session: SessionControl,
    live: LiveData,
    lease: Lease,
    connectivity: Connectivity,
): Unsubscribe {
    let stopListening: Unsubscribe | undefined;
    let generation = 0;
    let isCutOff = false;

    function stop(): void {
        generation += 1;
        isCutOff = false;
        stopListening?.();
        lease.stop();
    }

    /**
     * Left to itself, Firestore can wait a minute and a half before it tries again, deaf to a lock or a PC's requests.
     * This tries once for each loss, so a database that is really down is still left in peace.
     */
    async function reconnect(): Promise<void> {
        isCutOff = true;
        await connectivity.check();
        if (isCutOff && connectivity.get()) await live.reconnect();
    }

    async function follow(): Promise<void> {
        stop();
        if (session.get().phase !== 'signedIn') return;
        const startedIn = generation;
        const { sessionId } = await session.claims();
        if (startedIn !== generation) return;
        stopListening = live.watchDocument('sessions', sessionId, {
            next(document) {
                isCutOff = false;
                const endedBy = document ? document.endedBy : 'signed_out';
                if (endedBy) void session.end(document?.endedBy === 'signed_out' ? null : sessionEndRefusal(endedBy));
            },
            cutOff: () => void reconnect().catch(() => undefined),
            // Coming back online listens again.
            error: () => connectivity.report(false),
        });
        await lease.renew();
    }

    // A failure has already ended the session or marked the client offline, and either leads back here.
    const restart = (): void => void follow().catch(() => undefined);
    const subscriptions = [session.subscribe(restart), connectivity.subscribe((online) => online && restart())];
    restart();
    return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
        stop();
    };
}
