import { saveLastActive } from './lastActive';

// A Web Lock, because tabs share one session, and a lock goes with a tab that crashes.
const HOLD_LOCK = 'stowgate.idleHold';

/** The browser is not idle until this is released, and its idle time starts then. */
export function holdBrowserActive(): () => void {
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    void navigator.locks.request(HOLD_LOCK, { mode: 'shared' }, () => released);
    return () => void saveLastActive(Date.now()).finally(release);
}

export async function isBrowserHeld(): Promise<boolean> {
    const { held = [] } = await navigator.locks.query();
    return held.some((lock) => lock.name === HOLD_LOCK);
}
