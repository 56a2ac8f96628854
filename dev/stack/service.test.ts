import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { freePort, loopbackUrl } from './emulators';
import { answers, startService } from './service';

test('Ctrl-C during start-up also ends a child in a process group of its own, as the Firestore emulator is', async () => {
    const folder = await mkdtemp(path.join(tmpdir(), 'stowgate-service-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const port = await freePort();
    const server = `http.createServer((_, response) => response.end()).listen(${port}, '127.0.0.1')`;
    const interruption = new AbortController();

    const starting = startService({
        name: 'The parent',
        command: process.execPath,
        args: ['-e', `child_process.spawn(process.execPath, ['-e', "${server}"], { detached: true })`],
        cwd: folder,
        env: {},
        logFile: path.join(folder, 'parent.log'),
        async isReady() {
            if (await answers(loopbackUrl(port))) interruption.abort();
            return false;
        },
        signal: interruption.signal,
    });
    await expect(starting).rejects.toThrow('The parent did not start');
    expect(interruption.signal.aborted).toBe(true);
    await vi.waitFor(() => expect(answers(loopbackUrl(port))).rejects.toThrow(), 20_000);
});
