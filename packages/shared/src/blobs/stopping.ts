const listenersOf = new WeakMap<AbortSignal, Set<() => void>>();

/** React Native's signal has neither `throwIfAborted` nor `reason`. */
export function throwIfStopped(signal: AbortSignal | undefined): void {
    if (signal?.aborted) throw stoppedError();
}

export function stoppedError(): Error {
    return Object.assign(new Error('The transfer was stopped'), { name: 'AbortError' });
}

/**
 * Calls `listener` when the signal aborts, or at once if it has, and gives the way to stop listening. Thousands of
 * jobs may share one signal, whose own list of listeners is searched at every change.
 */
export function onStop(signal: AbortSignal | undefined, listener: () => void): () => void {
    if (signal?.aborted) listener();
    if (!signal || signal.aborted) return () => undefined;
    const listeners = listenersOf.get(signal) ?? new Set();
    if (!listenersOf.has(signal)) {
        listenersOf.set(signal, listeners);
        signal.addEventListener('abort', () => listeners.forEach((tell) => tell()));
    }
    listeners.add(listener);
    return () => void listeners.delete(listener);
}

/** Runs `work` under a controller of its own, which `signal` also aborts. */
export async function withOwnStop<Result>(
    signal: AbortSignal | undefined,
    work: (own: AbortController) => Promise<Result>,
): Promise<Result> {
    const own = new AbortController();
    const forget = onStop(signal, () => own.abort());
    try {
        return await work(own);
    } finally {
        forget();
    }
}

/** Stops waiting when the signal aborts. The work itself goes on. */
export function unlessStopped<Result>(work: Promise<Result>, signal: AbortSignal | undefined): Promise<Result> {
    return new Promise((resolve, reject) => {
        const forget = onStop(signal, () => reject(stoppedError()));
        void work.then(resolve, reject).finally(forget);
    });
}

export function waitUnlessStopped(ms: number, signal: AbortSignal | undefined): Promise<void> {
    let timer: ReturnType<typeof setTimeout>;
    const elapsed = new Promise<void>((resolve) => (timer = setTimeout(resolve, ms)));
    return unlessStopped(elapsed, signal).finally(() => clearTimeout(timer));
}
