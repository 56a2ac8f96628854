import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const READY_WITHIN_MS = 180_000;
const STOP_WITHIN_MS = 60_000;

export interface Service {
    pid: number;
    /** Resolves when the process ends, for whatever reason. */
    exited: Promise<unknown>;
    stop(signal?: NodeJS.Signals): Promise<void>;
}

interface ServiceOptions {
    name: string;
    command: string;
    args: string[];
    cwd: string;
    env: Record<string, string>;
    logFile: string;
    isReady(): Promise<boolean>;
    signal?: AbortSignal;
}

/**
 * Starts a program in its own process group, so that Ctrl-C reaches it only through `stop`: the Firebase CLI saves
 * its data on one SIGINT and abandons it on a second.
 */
export async function startService(options: ServiceOptions): Promise<Service> {
    mkdirSync(path.dirname(options.logFile), { recursive: true });
    const log = openSync(options.logFile, 'w');
    const child = spawn(options.command, options.args, {
        cwd: options.cwd,
        env: { ...process.env, ...options.env },
        stdio: ['ignore', log, log],
        detached: true,
    });
    closeSync(log);
    await once(child, 'spawn');
    const pid = Number(child.pid);

    const killAll = (): void => killFamily(pid);
    process.once('exit', killAll);
    let running = true;
    const exited = once(child, 'exit').finally(() => {
        running = false;
        process.off('exit', killAll);
        killAll();
    });

    async function stop(signal: NodeJS.Signals = 'SIGINT'): Promise<void> {
        const overdue = setTimeout(killAll, STOP_WITHIN_MS);
        if (signal === 'SIGKILL' && running) killAll();
        else child.kill(signal);
        await exited;
        clearTimeout(overdue);
    }

    const deadline = Date.now() + READY_WITHIN_MS;
    while (!(await options.isReady().catch(() => false))) {
        if (!running || options.signal?.aborted || Date.now() > deadline) {
            await stop('SIGKILL');
            throw new Error(`${options.name} did not start. See ${options.logFile}`);
        }
        await sleep(100);
    }
    return { pid, exited, stop };
}

/** The Firebase CLI gives the Firestore emulator a process group of its own, where it would outlive the CLI's. */
function killFamily(pid: number): void {
    const listing = spawnSync('pgrep', ['-P', `${pid}`], { encoding: 'utf8' });
    const children = listing.status === 0 ? listing.stdout.trim().split('\n').map(Number) : [];
    for (const leader of [pid, ...children]) {
        try {
            process.kill(-leader, 'SIGKILL');
        } catch {
            // It has already gone, or leads no group.
        }
    }
}

export async function answers(url: string): Promise<boolean> {
    await (await fetch(url)).arrayBuffer();
    return true;
}
