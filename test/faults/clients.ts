import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { newDevice, type Person } from '../support/company';
import type { TestStack } from '../support/stack';
import type { Report } from './report';
import type { Servers } from './servers';

const PASSING = ['killed', 'unreachable', 'timeout', 'busy', 'store_unavailable', 'internal', 'bad_chunk'];
const MAX_TRIES = 200;
const PAUSE_MS = 25;

export type ClientProcess = Awaited<ReturnType<typeof startClient>>;

/** Repeats a job under the same ids, as a queue does, until it has an answer that no fault explains. */
export async function persist<Result>({ setbacks }: Report, attempt: () => Promise<Result>) {
    for (let tries = 1; ; tries += 1) {
        try {
            return await attempt();
        } catch (error) {
            if (!PASSING.includes(error.code) || tries === MAX_TRIES) throw error;
            setbacks.add(error.code);
            await sleep(PAUSE_MS);
        }
    }
}

/** One more device of `person`, which keeps its session when it is killed. */
export async function startClient({ serverUrl }: TestStack, servers: Servers, report: Report, person: Person) {
    const { token } = await person.call('signIn', { ...person.login, device: newDevice() });
    const CLIENT_SESSION = JSON.stringify({ serverUrl, token, knownConfig: person.client.config });
    const waiting = new Map<string, (outcome) => void>();
    let child: ChildProcess;

    async function start() {
        child = fork(path.join(import.meta.dirname, 'clientMain.ts'), {
            execArgv: ['--import', 'tsx'],
            serialization: 'advanced',
            env: { ...process.env, CLIENT_SESSION },
        });
        child.on('message', (outcome: { id: string }) => waiting.get(outcome.id)?.(outcome));
        const closed = once(child, 'close').then(() => {
            const failure = { code: child.killed ? 'killed' : 'crashed', message: 'The client has ended' };
            if (!child.killed) report.problems.push(new Error('A client crashed'));
            for (const answer of waiting.values()) answer({ failure });
        });
        await Promise.race([once(child, 'message'), closed]);
    }
    let started = start();

    async function attempt(kind: string, details: object) {
        await started;
        const id = randomUUID();
        const { result, failure } = await new Promise<{ result?; failure? }>((answer) => {
            waiting.set(id, answer);
            child.send({ id, kind, details }, (error) => error && answer({ failure: { code: 'killed' } }));
        });
        waiting.delete(id);
        const refusal = failure ?? result?.results?.[0].refusal;
        if (refusal) throw Object.assign(new Error(`${kind}: ${refusal.message}`), { code: refusal.code });
        return result;
    }
    const run = (kind: string, details: object) => persist(report, () => attempt(kind, details));

    await started;
    return {
        userId: person.id,
        run,
        /** A batch has one item here, whose refusal is thrown. */
        call: (name: string, input: object) => run('call', { name, input }),
        isBusy: () => waiting.size > 0,
        killAndRestart() {
            child.kill('SIGKILL');
            // A deletion that landed after the client's next step would leave no one right outcome to check.
            started = once(child, 'close').then(servers.callsSettled).then(start);
            return started;
        },
        stop: () => started.then(() => child.kill('SIGKILL')),
    };
}
