import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import path from 'node:path';

import type { ServerParts } from '@stowgate/server/parts';
import { bundleServer } from '@stowgate/server/scripts/bundle';
import { deleteApp } from 'firebase-admin/app';

import { createDevParts } from '../server/devParts';
import { AUTH_PROJECT_ID, devEnvironment, type DevSettings } from '../server/settings';
import { freePort, loopbackUrl, startEmulators } from './emulators';
import { startInstance } from './frameworkRuntime';
import { FUNCTION_NAMES, startFront, type Front } from './front';
import { CACHE_DIR, ROOT_DIR } from './paths';
import type { Service } from './service';

export const RUNTIMES = ['emulator', 'framework'] as const;
const ENTRY_POINTS = { disk: 'dev/server/index.ts', s3: 'dev/server/s3Index.ts' };

export interface StackOptions {
    stateDir: string;
    runtime: (typeof RUNTIMES)[number];
    ports: { front: number; auth: number; firestore: number };
    keepData: boolean;
    /** Where the functions keep bytes. The disk, unless given. */
    store?: keyof typeof ENTRY_POINTS;
    /** What the functions are told in place of the stack's own settings, to put a proxy in their way. */
    detours?: Partial<Pick<DevSettings, 'firestoreUrl' | 'clientRoutes'>>;
    /** Answers what the front has no function for. */
    site?: RequestListener;
    signal?: AbortSignal;
}

export interface Stack {
    serverUrl: string;
    settings: DevSettings;
    front: Front;
    /** The server's parts in this process, for the operator's work. */
    parts: ServerParts;
    services: Record<string, Service>;
    stop(): Promise<void>;
}

/** The emulators, the server from its dev entry point, and the front. */
export async function startStack(options: StackOptions): Promise<Stack> {
    const { stateDir, runtime, ports, keepData, store = 'disk', detours, site, signal } = options;
    // Inside the checkout, wherever the state is, so that the bundle finds its packages.
    await mkdir(CACHE_DIR, { recursive: true });
    const sourceDir = await mkdtemp(path.join(CACHE_DIR, 'server-'));
    const settings: DevSettings = {
        projectId: AUTH_PROJECT_ID,
        frontUrl: loopbackUrl(ports.front),
        authUrl: loopbackUrl(ports.auth),
        firestoreUrl: loopbackUrl(ports.firestore),
        blobDir: path.join(stateDir, 'blobs'),
        assetsDir: path.join(sourceDir, 'assets'),
    };
    const env = devEnvironment({ ...settings, ...detours });
    const parts = createDevParts(settings);
    const front = await startFront(ports.front, { api: [], blobs: [], links: [] }, site);
    const services: Record<string, Service> = {};

    async function stop(): Promise<void> {
        await Promise.all([front.stop(), parts.db.firestore.terminate(), deleteApp(parts.auth.app)]);
        for (const service of Object.values(services).reverse()) await service.stop();
        await rm(sourceDir, { recursive: true, force: true });
    }

    try {
        await bundleServer({ index: path.join(ROOT_DIR, ENTRY_POINTS[store]) }, sourceDir);
        const functions = runtime === 'emulator' ? { sourceDir, env, port: await freePort() } : undefined;
        const emulatorPorts = { authPort: ports.auth, firestorePort: ports.firestore };
        services.emulators = await startEmulators({ ...emulatorPorts, stateDir, keepData, functions, signal });
        for (const name of FUNCTION_NAMES) {
            if (functions) {
                front.targets[name] = [`${loopbackUrl(functions.port)}/${AUTH_PROJECT_ID}/us-central1/${name}`];
            } else {
                const instance = await startInstance(name, { sourceDir, stateDir, env, signal });
                services[name] = instance;
                front.targets[name] = [instance.url];
            }
        }
    } catch (error) {
        await stop();
        throw error;
    }
    return { serverUrl: `${front.url}/api`, settings, front, parts, services, stop };
}
