import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { bundleAppAssets } from './bundleAssets.mts';

const APP_DIR = path.join(import.meta.dirname, '..');

if (!process.env.EXPO_PUBLIC_SERVER_URL) {
    console.warn('EXPO_PUBLIC_SERVER_URL is not set, so this build will say that it has no server.');
}
await bundleAppAssets(APP_DIR);
// Metro's cache would keep the server address of an earlier build. Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ' --no-bytecode' : '';
const command = `expo export --platform all --source-maps --max-workers ${availableParallelism()} --clear${bytecode}`;
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
process.exitCode = spawnSync(command, { cwd: APP_DIR, env, shell: true, stdio: 'inherit' }).status ?? 1;
