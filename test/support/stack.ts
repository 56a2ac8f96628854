import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { http } from '@google-cloud/functions-framework';
import { getTestServer } from '@google-cloud/functions-framework/testing';
import type { Client } from '@stowgate/client';
import { connect } from '@stowgate/client/live';
import { createDevParts } from '@stowgate/dev/server/devParts';
import { freePort, LOOPBACK, loopbackUrl } from '@stowgate/dev/stack/emulators';
import { FUNCTION_NAMES, startFront } from '@stowgate/dev/stack/front';
import { RULES_FILE } from '@stowgate/dev/stack/paths';
import { createFunctions } from '@stowgate/server/createFunctions';
import type { ServerParts } from '@stowgate/server/parts';

import { recordIndexUsage } from './indexes';
import { SERVER_ASSETS_DIR } from './paths';
import { hostedWebBuild } from './webBuild';

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;

/**
 * The real server behind the front, in this process, on a Firestore project of its own in the running emulators.
 * `adjust` replaces parts, such as the store.
 */
export async function startTestStack({ instances = 1, adjust = (parts: ServerParts) => parts } = {}) {
    const dir = await mkdtemp(path.join(os.tmpdir(), 'stowgate-test-'));
    const front = await startFront(await freePort(), { api: [], blobs: [], links: [] }, hostedWebBuild());
    const settings = {
        projectId: `demo-${randomBytes(6).toString('hex')}`,
        frontUrl: front.url,
        authUrl: `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`,
        firestoreUrl: `http://${process.env.FIRESTORE_EMULATOR_HOST}`,
        blobDir: path.join(dir, 'blobs'),
        assetsDir: SERVER_ASSETS_DIR,
    };
    const projectUrl = `${settings.firestoreUrl}/emulator/v1/projects/${settings.projectId}`;
    await loadRules(projectUrl);

    const clock = movableClock();
    const parts = adjust({ ...createDevParts(settings), clock });
    const servers: Server[] = [];
    for (let instance = 0; instance < instances; instance += 1) {
        // A copy each, so that nothing that an instance keeps beside its parts is shared with another.
        const functions = createFunctions(() => ({ ...parts }));
        for (const name of FUNCTION_NAMES) {
            http(name, functions[name]);
            const server = getTestServer(name).listen(0, LOOPBACK);
            await once(server, 'listening');
            servers.push(server);
            front.targets[name].push(loopbackUrl((server.address() as AddressInfo).port));
        }
    }

    const serverUrl = `${front.url}/api`;
    const clients: Client[] = [];
    return {
        /** A scratch folder that goes with the stack. */
        dir,
        front,
        settings,
        clock,
        parts,
        db: parts.db,
        serverUrl,
        appUrl: front.url.replace(LOOPBACK, 'localhost'),
        async connect() {
            const client = await connect({ serverUrl });
            clients.push(client);
            return client;
        },
        /** A callable as plain HTTP, for what the client would not send. `from` is the caller's address. */
        async post(name: string, data: unknown, { idToken = '', from = '', headers = {} } = {}) {
            const response = await fetch(`${serverUrl}/${name}`, {
                method: 'POST',
                headers: {
                    'content-type': 'application/json',
                    ...(idToken && { authorization: `Bearer ${idToken}` }),
                    ...(from && { 'x-dev-client-address': from }),
                    ...headers,
                },
                body: JSON.stringify({ data }),
            });
            const body = await response.json();
            return { status: response.status, result: body.result, refusal: body.error?.details };
        },
        async stop() {
            await Promise.allSettled(clients.map((client) => client.close()));
            await front.stop();
            for (const server of servers) server.close().closeAllConnections();
            await rm(dir, { recursive: true, force: true, maxRetries: 3 });
            await recordIndexUsage(settings);
            await fetch(`${projectUrl}/databases/(default)/documents`, { method: 'DELETE' });
        },
    };
}

/** Runs with real time, from wherever it has been moved to. */
function movableClock() {
    let offsetMs = 0;
    return {
        now: () => new Date(Date.now() + offsetMs),
        advance: (ms: number) => void (offsetMs += ms),
        set: (moment: Date) => void (offsetMs = moment.getTime() - Date.now()),
        reset: () => void (offsetMs = 0),
    };
}

async function loadRules(projectUrl: string) {
    const body = JSON.stringify({ rules: { files: [{ content: await readFile(RULES_FILE, 'utf8') }] } });
    const response = await fetch(`${projectUrl}:securityRules`, { method: 'PUT', body });
    if (!response.ok) throw new Error(`The rules do not compile: ${await response.text()}`);
}
