import { useNow } from '../../../app/state/useNow';

const TICK_MS = 15_000;

/** The time, fresh enough that a link is seen to expire while it is on the screen. */
export function useLinkClock(): Date {
    return useNow(TICK_MS);
}
