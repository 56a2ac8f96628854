// A browser's tabs share one session, so they also share the time of the last activity and the holds.
const LAST_ACTIVE_KEY = 'stowgate.lastActiveAt';
const HOLD_LOCK = 'stowgate.idleHold';

export function noteBrowserActivity(): void {
    localStorage.setItem(LAST_ACTIVE_KEY, String(Date.now()));
}

/** The browser is not idle until this is released, and its idle time starts then. */
export function holdBrowserActive(): () => void {
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    void navigator.locks.request(HOLD_LOCK, { mode: 'shared' }, () => released);
    return () => {
        noteBrowserActivity();
        release();
    };
}

export async function isBrowserIdleFor(limitMs: number): Promise<boolean> {
    const lastActiveAt = Number(localStorage.getItem(LAST_ACTIVE_KEY) ?? Date.now());
    if (Date.now() - lastActiveAt < limitMs) return false;
    const { held = [] } = await navigator.locks.query();
    return !held.some((lock) => lock.name === HOLD_LOCK);
}

export function forgetBrowserActivity(): void {
    localStorage.removeItem(LAST_ACTIVE_KEY);
}
