import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import getPort from 'get-port';
import { z } from 'zod';

import { AUTH_PROJECT_ID } from '../server/settings';
import { RULES_FILE } from './paths';
import { requireProgram } from './prerequisites';
import { startService, type Service } from './service';

export const LOOPBACK = '127.0.0.1';

interface EmulatorOptions {
    stateDir: string;
    authPort: number;
    firestorePort: number;
    /** Saves the data on stopping, and loads it again at the next start. */
    keepData?: boolean;
    functions?: { sourceDir: string; port: number; env: Record<string, string> };
    signal?: AbortSignal;
}

export function loopbackUrl(port: number): string {
    return `http://${LOOPBACK}:${port}`;
}

export function freePort(): Promise<number> {
    return getPort({ host: LOOPBACK });
}

export async function startEmulators(options: EmulatorOptions): Promise<Service> {
    const { stateDir, functions } = options;
    requireProgram('java');
    const command = requireProgram('firebase');
    // With a shared temporary folder, one stack would find another's hub and export its data.
    const tempDir = path.join(stateDir, 'tmp');
    await mkdir(tempDir, { recursive: true });
    await writeFile(path.join(stateDir, 'firebase.json'), JSON.stringify(await emulatorSettings(options), null, 4));

    const dataDir = path.join(stateDir, 'data');
    const importing = options.keepData === true && existsSync(dataDir);
    const logFile = path.join(stateDir, 'logs/emulators.log');
    const service = await startService({
        name: 'The Firebase emulators',
        command,
        args: [
            ...['emulators:start', '--project', AUTH_PROJECT_ID],
            ...['--only', functions ? 'auth,firestore,functions' : 'auth,firestore'],
            ...(importing ? ['--import', dataDir] : []),
            ...(options.keepData ? ['--export-on-exit', dataDir] : []),
        ],
        cwd: stateDir,
        env: { ...functions?.env, TMPDIR: tempDir, METADATA_SERVER_DETECTION: 'none', NO_UPDATE_NOTIFIER: '1' },
        logFile,
        isReady: async () => (await readFile(logFile, 'utf8')).includes('All emulators ready'),
        signal: options.signal,
    });
    if (importing) await reinstateTokens(loopbackUrl(options.authPort));
    return service;
}

async function emulatorSettings({ stateDir, authPort, firestorePort, functions }: EmulatorOptions): Promise<object> {
    const at = async (port?: number): Promise<object> => ({ host: LOOPBACK, port: port ?? (await freePort()) });
    return {
        // The CLI takes rules outside its folder only by an absolute path, and functions only by a relative one.
        firestore: { rules: RULES_FILE },
        functions: functions && { source: path.relative(stateDir, functions.sourceDir) },
        emulators: {
            auth: await at(authPort),
            firestore: { ...(await at(firestorePort)), websocketPort: await freePort() },
            functions: await at(functions?.port),
            hub: await at(),
            logging: await at(),
            eventarc: await at(),
            tasks: await at(),
            ui: { enabled: false },
            singleProjectMode: false,
        },
    };
}

/** An import revokes every token, which would sign everyone out at each restart. */
async function reinstateTokens(authUrl: string): Promise<void> {
    async function ask(method: string, body: object): Promise<unknown> {
        const url = `${authUrl}/identitytoolkit.googleapis.com/v1/projects/${AUTH_PROJECT_ID}/accounts:${method}`;
        const headers = { authorization: 'Bearer owner', 'content-type': 'application/json' };
        return (await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) })).json();
    }
    const accountsSchema = z.object({ userInfo: z.array(z.object({ localId: z.string() })).default([]) });
    for (const { localId } of accountsSchema.parse(await ask('query', {})).userInfo) {
        await ask('update', { localId, validSince: '1' });
    }
}
