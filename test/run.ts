import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { exportDevApp } from '@stowgate/dev/stack/devApp';
import { packageBin, ROOT_DIR } from '@stowgate/dev/stack/paths';
import { requireProgram } from '@stowgate/dev/stack/prerequisites';
import { bundleAssets } from '@stowgate/server/scripts/bundle';

import { ownEmulators } from './support/emulators';
import { forgetIndexUsage, requireDeclaredIndexes } from './support/indexes';
import { SERVER_ASSETS_DIR, WEB_BUILD_DIR } from './support/paths';

const SUITES = {
    unit: ['vitest', 'run', '--project', 'unit'],
    integration: ['vitest', 'run', '--project', 'integration'],
    faults: ['vitest', 'run', '--project', 'faults'],
    phone: ['jest', '--config', 'test/phone/jest.config.cjs'],
    browser: ['playwright', 'test', '--config', 'test/browser/playwright.config.ts'],
};

// `npm test` runs every suite. `npm test -- browser links` runs one, and hands the rest to its runner.
const [only, ...runnerArgs] = process.argv.slice(2);
const chosen = only ? [only] : Object.keys(SUITES);

async function passes(suite) {
    if (suite === 'browser' && !process.env.KEEP_WEB_BUILD) await exportDevApp(WEB_BUILD_DIR);
    const [runner, ...args] = SUITES[suite];
    const child = spawn(packageBin(runner), [...args, ...runnerArgs], { cwd: ROOT_DIR, stdio: 'inherit' });
    const [exitCode] = await once(child, 'exit');
    return exitCode === 0;
}

async function run() {
    if (only && !(only in SUITES)) throw new Error(`No suite "${only}". There are: ${Object.keys(SUITES).join(', ')}`);
    if (chosen.includes('browser')) requireProgram('chromium');
    Object.assign(process.env, { METADATA_SERVER_DETECTION: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
    await bundleAssets(SERVER_ASSETS_DIR);
    const stopEmulators = only === 'unit' || process.env.FIRESTORE_EMULATOR_HOST ? undefined : await ownEmulators();
    await forgetIndexUsage();
    const failed = [];
    try {
        for (const suite of chosen) if (!(await passes(suite))) failed.push(suite);
    } finally {
        await stopEmulators?.();
    }
    if (failed.length > 0) throw new Error(`Failed suites: ${failed.join(', ')}`);
    await requireDeclaredIndexes();
}

// Leaving through `exit` also ends the emulators.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
await run().catch((error) => {
    console.error(error.message);
    process.exit(1);
});
