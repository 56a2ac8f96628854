import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { freePort, LOOPBACK, startEmulators } from '@stowgate/dev/stack/emulators';

/** Starts emulators for this process and its children, and gives the way to stop them. */
export async function ownEmulators() {
    const stateDir = await mkdtemp(path.join(os.tmpdir(), 'stowgate-emulators-'));
    const [authPort, firestorePort] = [await freePort(), await freePort()];
    // A test run is too short to earn back Java's optimising compiler.
    process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
    const emulators = await startEmulators({ stateDir, authPort, firestorePort });
    process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${authPort}`;
    process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${firestorePort}`;
    return async () => {
        await emulators.stop('SIGKILL');
        await rm(stateDir, { recursive: true, force: true });
    };
}
