import { Refusal } from '@stowgate/shared';
import { useEffect, useState } from 'react';

import { useClient } from '../../../app/state/services';
import { idleLabel, isIdle } from '../domain/idleTime';
import { isBrowserHeld } from '../services/idleHolds';
import { readLastActive, saveLastActive } from '../services/lastActive';
import { useIdleSetting } from '../state/idleSetting';

const CHECK_EVERY_MS = 1_000;
const ACTIVITY_EVENTS = ['pointerdown', 'pointermove', 'keydown', 'wheel', 'click'];

/** Signs a browser out once it is idle. Returns whether the session is known to be fit to show. */
export function useIdleSignOut(): boolean {
    const client = useClient();
    const { minutes } = useIdleSetting();
    const [isAttended, setAttended] = useState(false);

    useEffect(() => {
        if (minutes === undefined) return undefined;
        const limit = minutes;
        const watching = new AbortController();
        const timer = setInterval(() => void check(), CHECK_EVERY_MS);
        let wasUsed = true;

        function stop(): void {
            watching.abort();
            clearInterval(timer);
        }

        // Use is counted only after the check, so that waking a laptop cannot revive a session that had run out.
        async function check(): Promise<void> {
            const hasRunOut = !(await isBrowserHeld()) && isIdle(await readLastActive(), limit);
            if (watching.signal.aborted) return;
            setAttended(!hasRunOut);
            if (hasRunOut) {
                stop();
                await client.signOut(
                    new Refusal('signed_out', `Signed out after ${idleLabel(limit)} without activity`),
                );
            } else if (wasUsed) {
                wasUsed = false;
                await saveLastActive(Date.now());
            }
        }

        for (const name of ACTIVITY_EVENTS) {
            addEventListener(name, () => (wasUsed = true), { capture: true, passive: true, signal: watching.signal });
        }
        void check();
        return stop;
    }, [client, minutes]);

    return isAttended;
}
