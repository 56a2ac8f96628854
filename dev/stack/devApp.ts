import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { bundleAppAssets } from '../../apps/mobile/scripts/bundleAssets.mts';
import { loopbackUrl } from './emulators';
import { packageBin, ROOT_DIR } from './paths';
import { startService, type Service } from './service';

const APP_DIR = path.join(ROOT_DIR, 'dev/app');
// Unless it is headless, Expo announces itself to the local network and downloads a debugger.
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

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
        args: ['start', '--dev-client', '--localhost', '--port', `${port}`],
        cwd: APP_DIR,
        env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: serverUrl },
        logFile: path.join(stateDir, 'logs/app.log'),
        isReady: () => hasBundled(loopbackUrl(port), signal),
        signal,
    });
}

/** Metro bundles at the first request, for which a visitor would wait before a blank page. */
async function hasBundled(appUrl: string, signal: AbortSignal): Promise<boolean> {
    const page = await (await fetch(appUrl, { signal })).text();
    const script = /<script src="([^"]+)"/.exec(page)?.[1];
    if (script) await (await fetch(new URL(script, appUrl), { signal })).arrayBuffer();
    return script !== undefined;
}

/** A web build of the dev entry point, which talks to the front that serves it. */
export async function exportDevApp(outDir: string): Promise<void> {
    await bundleAppAssets(APP_DIR);
    await promisify(execFile)(
        packageBin('expo'),
        ['export', '--platform', 'web', '--no-minify', '--max-workers', '2', '--output-dir', outDir],
        {
            cwd: APP_DIR,
            // A release's address, left in the shell, would point the tests at a real server.
            env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: undefined },
        },
    );
}
