import { randomUUID } from 'node:crypto';

import type { Client, Unsubscribe } from '@stowgate/client';
import { writePresence } from '@stowgate/client/live';

import { stayConnected } from '../../../services/stayConnected';
import { printResult } from '../../../terminal/output';
import { openDrives, type Drives } from '../services/drives';
import { startHeartbeat } from '../services/heartbeat';
import { createResponder } from '../services/responder';

export async function serve(options: { root?: string[] }): Promise<void> {
    const drives = await openDrives(options.root);
    await stayConnected((client, ended) => serveOn(client, drives, ended));
    printResult('This PC is offline');
}

async function serveOn(client: Client, drives: Drives, ended: AbortSignal): Promise<void> {
    const offered = (await drives.list()).map(({ realRoot }) => realRoot);
    const { sub: userId } = await client.session.claims();
    const relayChannel = randomUUID();
    const { deviceId } = await client.call('registerPc', { relayChannel });

    const respond = createResponder(client, drives, ended);
    const underWay = new Set<Promise<unknown>>();
    let seen = new Set<string>();
    const subscriptions: Unsubscribe[] = [];
    await new Promise<void>((stop, fail) => {
        if (ended.aborted) return stop();
        ended.addEventListener('abort', () => stop());
        const stopListening = client.watchQuery(
            {
                collection: 'relayRequests',
                where: [
                    ['userId', '==', userId],
                    ['deviceId', '==', deviceId],
                    ['relayChannel', '==', relayChannel],
                    ['answer', '==', null],
                ],
            },
            {
                next(waiting) {
                    for (const request of waiting.filter(({ id }) => !seen.has(id))) {
                        const response: Promise<unknown> = respond(request).then(() => underWay.delete(response));
                        underWay.add(response);
                    }
                    seen = new Set(waiting.map(({ id }) => id));
                },
                error: fail,
            },
        );
        subscriptions.push(stopListening, startHeartbeat(client, { deviceId, relayChannel }, fail));
        printResult(`This PC is online, and offers ${offered.join(', ')} to your other devices`);
    }).finally(() => subscriptions.forEach((unsubscribe) => unsubscribe()));

    await Promise.all([writePresence(client, deviceId, false), ...underWay]);
}
