import BackgroundService from 'react-native-background-actions';

import { colors } from '../styles/tokens';

// Android ends an app whose service is stopped before it has come up. Waiting also spans the gap between two jobs.
const LINGER_MS = 2_000;

let steps = Promise.resolve();
let stopTimer: ReturnType<typeof setTimeout> | undefined;

/** The system may refuse any step. Work then goes on for as long as the app is open. */
function inTurn(step: () => Promise<void>): void {
    steps = steps.then(step).catch(() => undefined);
}

/**
 * Keeps the app's code running after the user has left, until the returned function is called: on Android under a
 * foreground service, and on iOS for the half minute that it grants.
 */
export function keepWorking(): () => void {
    clearTimeout(stopTimer);
    inTurn(async () => {
        if (BackgroundService.isRunning()) return;
        const untilStopped = (): Promise<void> => new Promise(() => undefined);
        await BackgroundService.start(untilStopped, {
            taskName: 'transfers',
            taskTitle: 'Transferring files',
            taskDesc: 'Starting',
            taskIcon: { name: 'ic_launcher', type: 'mipmap' },
            color: colors.brand,
            foregroundServiceType: ['dataSync'],
        });
    });
    return () => void (stopTimer = setTimeout(inTurn, LINGER_MS, () => BackgroundService.stop()));
}

export function showWorkProgress(detail: string, percent: number): void {
    inTurn(() => BackgroundService.updateNotification({ taskDesc: detail, progressBar: { max: 100, value: percent } }));
}
