import { appendFile, constants, lstat, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { openDrives } from './drives';
import { openOfferedFile } from './offeredFile';

vi.mock('node:fs/promises', { spy: true });

let dir, file, open;
beforeAll(async () => {
    dir = await mkdtemp(path.join(os.tmpdir(), 'stowgate-drive-'));
    file = path.join(dir, 'log');
    await writeFile(file, 'first line');
    const drives = await openDrives([dir]);
    open = () => openOfferedFile(drives, `${path.basename(dir)}/log`);
});
afterAll(() => rm(dir, { recursive: true }));

// Only root can make a real device file.
test.each([constants.S_IFCHR, constants.S_IFBLK])('a file of mode %i is refused', async (mode) => {
    const stats = Object.assign(await lstat(file), { mode });
    vi.mocked(lstat).mockResolvedValueOnce(stats);
    await expect(open()).rejects.toThrow('does not offer it');
});

test('a file that changes after it was offered is refused', async () => {
    const offered = await open();
    const source = offered.sourceFrom(6);
    expect(new TextDecoder().decode(await source.read(0, 4))).toBe('line');
    await appendFile(file, 'more');
    await expect(source.stat()).rejects.toMatchObject({ code: 'source_changed' });
    await offered.close();
});
