import type { Client, Unsubscribe } from '@stowgate/client';
import { writePresence } from '@stowgate/client/live';
import { HEARTBEAT_MS, Refusal, type PcSession } from '@stowgate/shared';

const TICK_MS = 5_000;
const ECHOED_WITHIN_MS = 30_000;

/** Keeps the PC online until it is stopped, and calls `fail` when this connection can no longer do so. */
export function startHeartbeat(
    client: Client,
    { deviceId, relayChannel }: Pick<PcSession, 'deviceId' | 'relayChannel'>,
    fail: (reason: unknown) => void,
): Unsubscribe {
    let beatAtMs = Date.now();
    let awaited = false;

    function beat(): void {
        if (awaited) return;
        beatAtMs = Date.now();
        awaited = true;
        writePresence(client, deviceId, true).catch(fail);
    }

    // Timers stand still during a sleep and the wall clock does not, so a PC that wakes reports within one tick.
    const timer = setInterval(() => {
        const sinceMs = Math.abs(Date.now() - beatAtMs);
        if (awaited && sinceMs > ECHOED_WITHIN_MS) fail(new Refusal('unreachable'));
        else if (sinceMs >= HEARTBEAT_MS) beat();
    }, TICK_MS);

    const stopWatching = client.watchDocument('pcSessions', deviceId, {
        next(pc) {
            // A beat counts once it is heard back: a PC that can write but not hear would answer no request.
            awaited = false;
            if (pc?.relayChannel !== relayChannel) {
                fail(new Refusal('conflict', pc ? 'Another "stowgate serve" has taken over' : 'This PC was removed'));
            } else if (!pc.online) beat();
        },
        error: fail,
    });

    return () => {
        clearInterval(timer);
        stopWatching();
    };
}
