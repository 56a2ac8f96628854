import { CALL_TIMEOUT_MS } from '@stowgate/shared';

import type { Clock } from '../../../parts';

/** Leaves a call time to finish the step that it has begun, and to answer. */
const WORK_MS = CALL_TIMEOUT_MS / 3;

export interface Deadline {
    hasPassed(): boolean;
}

export function deadlineFrom(clock: Clock, workMs = WORK_MS): Deadline {
    const endMs = clock.now().getTime() + workMs;
    return { hasPassed: () => clock.now().getTime() >= endMs };
}

/** Takes steps until one says that the work is done, or time is up. It always takes one, so work always advances. */
export async function workUntil(deadline: Deadline, step: () => Promise<boolean>): Promise<boolean> {
    do {
        if (await step()) return true;
    } while (!deadline.hasPassed());
    return false;
}
