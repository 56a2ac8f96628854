import { createObservable, type Observable } from './observable';

const PROBE_INTERVAL_MS = 3_000;

/** True while our server answers. The system's own flag cannot tell a working network from a hotel's sign-in page. */
export interface Connectivity extends Observable<boolean> {
    /** Any request tells what it learned. While offline, the server is probed until it answers. */
    report(answered: boolean): void;
    /** Asks now, when something hints that the network has changed. */
    check(): Promise<void>;
}

export function createConnectivity(probe: () => Promise<unknown>): Connectivity & { stop(): void } {
    const online = createObservable(true);
    let timer: ReturnType<typeof setTimeout> | undefined;
    let checking: Promise<void> | undefined;
    let stopped = false;

    function report(answered: boolean): void {
        clearTimeout(timer);
        if (stopped) return;
        if (!answered) timer = setTimeout(() => void check(), PROBE_INTERVAL_MS);
        online.set(answered);
    }

    function check(): Promise<void> {
        checking ??= probe()
            .then(
                () => report(true),
                () => report(false),
            )
            .finally(() => (checking = undefined));
        return checking;
    }

    function stop(): void {
        stopped = true;
        clearTimeout(timer);
    }

    return { get: online.get, subscribe: online.subscribe, report, check, stop };
}
