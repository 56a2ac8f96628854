import { setTimeout as sleep } from 'node:timers/promises';

import type { Client } from '@stowgate/client';
import { isRefusal, type Refusal } from '@stowgate/shared';

import { PASSING_FAULTS } from '../app/errors';
import { printNote } from '../terminal/output';
import { connectLive, whySignedOut } from './connection';

const RECONNECT_AFTER_MS = 12_000;
const GOODBYE_WITHIN_MS = 3_000;

type LastingWork = (client: Client, ended: AbortSignal) => Promise<void>;

/**
 * Runs `work` until the process is told to stop, on a new connection after each passing fault. Any other fault, and
 * the end of the session, end it for good. `work` winds up when its signal says that its connection is over.
 */
export async function stayConnected(work: LastingWork): Promise<void> {
    const stop = new AbortController();
    const overdue = new Promise<void>((resolve) => {
        for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => stop.abort());
        stop.signal.addEventListener('abort', () => setTimeout(resolve, GOODBYE_WITHIN_MS));
    });
    await Promise.race([reconnectUntil(stop.signal, work), overdue]);
}

async function reconnectUntil(stopped: AbortSignal, work: LastingWork): Promise<void> {
    while (!stopped.aborted) {
        try {
            await onOneConnection(stopped, work);
        } catch (error) {
            if (stopped.aborted) return;
            if (!isRefusal(error, 'internal', ...PASSING_FAULTS)) throw error;
            printNote(`Trying again shortly: ${error.message}`);
            await sleep(RECONNECT_AFTER_MS, undefined, { signal: stopped }).catch(() => undefined);
        }
    }
}

async function onOneConnection(stopped: AbortSignal, work: LastingWork): Promise<void> {
    const client = await connectLive();
    const over = new AbortController();
    const sessionEnded = new Promise<{ reason: Refusal | null }>((resolve) =>
        client.session.subscribe((session) => {
            if (session.phase === 'signedOut') resolve(session);
        }),
    );
    try {
        const { sessionId } = await client.session.claims();
        const ended = await Promise.race([sessionEnded, work(client, AbortSignal.any([stopped, over.signal]))]);
        over.abort();
        if (ended) throw ended.reason ?? (await whySignedOut(client, sessionId));
    } finally {
        over.abort();
        await client.close();
    }
}
