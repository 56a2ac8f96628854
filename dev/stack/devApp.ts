import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { bundleAppAssets } from '../../apps/mobile/scripts/bundleAssets.mts';
import { packageBin, ROOT_DIR } from './paths';
import { answers, startService, type Service } from './service';

const APP_DIR = path.join(ROOT_DIR, 'dev/app');
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

interface DevAppOptions {
    port: number;
    serverUrl: string;
    stateDir: string;
    signal: AbortSignal;
}

/** Serves the app's dev entry point with Metro, which reloads it as the source changes. */
export async function serveDevApp({ port, serverUrl, stateDir, signal }: DevAppOptions): Promise<Service> {
    await bundleAppAssets(APP_DIR);
    return startService({
        name: 'The app',
        command: packageBin('expo'),
        args: ['start', '--localhost', '--port', `${port}`],
        cwd: APP_DIR,
        env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: serverUrl },
        logFile: path.join(stateDir, 'logs/app.log'),
        isReady: () => answers(`http://localhost:${port}`),
        signal,
    });
}

/** A web build of the dev entry point, which talks to the front that serves it. */
export async function exportDevApp(outDir: string): Promise<void> {
    await bundleAppAssets(APP_DIR);
    await promisify(execFile)(
        packageBin('expo'),
        ['export', '--platform', 'web', '--no-minify', '--output-dir', outDir],
        {
            cwd: APP_DIR,
            env: { ...process.env, ...EXPO_ENV },
        },
    );
}
