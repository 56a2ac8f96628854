import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { DAY_MS, HOUR_MS } from '@stowgate/shared';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { emptyTally } from '../domain/tally';

vi.stubEnv('STOWGATE_HOME', os.tmpdir());
const { createBackupRounds } = await import('./backupRounds');

const NAMES = ['a.txt', 'b.txt', 'sub/c.txt', 'sub/new'];
let root: string;
let rounds: ReturnType<typeof createBackupRounds>;
const at = (name: string): string => path.join(root, name);

/** What the pass that is due `laterMs` from now covers. */
async function due(laterMs: number, failing: string[] = []): Promise<string[] | 'everything' | 'nothing'> {
    let covered: string[] | 'everything' | 'nothing' = 'nothing';
    vi.setSystemTime(Date.now() + laterMs);
    await rounds.runDue((scope) => {
        covered = scope ? NAMES.filter((name) => scope.covers(at(name))) : 'everything';
        return Promise.resolve({ ...emptyTally(), failures: failing.map((name) => ({ label: at(name), reason: '' })) });
    });
    return covered;
}

beforeEach(async () => {
    root = await mkdtemp(path.join(os.tmpdir(), 'stowgate-rounds-'));
    await mkdir(at('sub'));
    for (const name of NAMES.slice(0, 3)) await writeFile(at(name), 'first');
    rounds = createBackupRounds(root);
    expect(await due(0)).toBe('everything');
});
afterEach(async () => {
    vi.useRealTimers();
    await rm(root, { recursive: true });
});

test('an unchanged folder asks nothing of the server for a day', async () => {
    expect([await due(0), await due(HOUR_MS), await due(DAY_MS)]).toEqual(['nothing', 'nothing', 'everything']);
});

test('a reported change goes at once, and one that was not within the hour', async () => {
    await writeFile(at('sub/c.txt'), 'second');
    await mkdir(at('sub/new'));
    rounds.noteChange(at('a.txt'));
    expect([await due(0), await due(HOUR_MS)]).toEqual([['a.txt'], ['sub/c.txt', 'sub/new']]);
});

test('a file that failed is tried again each hour until it goes', async () => {
    rounds.noteChange(at('b.txt'));
    await due(0, ['b.txt']);
    const passes = [await due(0), await due(HOUR_MS, ['b.txt']), await due(HOUR_MS), await due(HOUR_MS)];
    expect(passes).toEqual(['nothing', ['b.txt'], ['b.txt'], 'nothing']);
});

test('a pass that a lost connection cut short is owed still', async () => {
    const cutShort = (): Promise<void> => rounds.runDue(() => Promise.reject(new Error('lost')));
    rounds.noteChange(at('a.txt'));
    await expect(cutShort()).rejects.toThrow('lost');
    expect(await due(0)).toEqual(['a.txt']);

    vi.setSystemTime(Date.now() + DAY_MS);
    await expect(cutShort()).rejects.toThrow('lost');
    expect(await due(0)).toBe('everything');
});
