import { randomBytes, randomUUID } from 'node:crypto';
import { readdir, rm, symlink, truncate, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { BLOB_HEADERS, CHUNK_BYTES, nameFields } from '@stowgate/shared';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { signedInPc, stopAgents, succeeding } from '../../support/agent';
import { newCompany } from '../../support/company';
import { startTestStack } from '../../support/stack';

const PATIENCE = { timeout: 30_000 };

vi.mock('@stowgate/agent/services/connection', async (original) => ({
    ...(await original()),
    connectSignedIn: async () => ann.client,
}));

let stack, company, ann, pc, program;
beforeAll(async () => {
    stack = await startTestStack();
    company = await newCompany(stack);
    ann = await company.addUser('ann');
    pc = await signedInPc(stack, ann);
    vi.stubEnv('STOWGATE_HOME', pc.settingsDir);
    program = await import('@stowgate/agent/app/program');
});
afterEach(() => void (stack.front.mishapFor = () => undefined));
afterAll(() => stopAgents().then(() => stack.stop()));

/** A command in this process, on Ann's connection. The built agent takes a second to start, so few cases use it. */
async function run(args) {
    const output = { stdout: '', stderr: '' };
    const spies = Object.keys(output).map((name) =>
        vi.spyOn(process[name], 'write').mockImplementation((text) => Boolean((output[name] += text))),
    );
    const startedIn = process.cwd();
    process.chdir(pc.dir);
    await program.runCommand(args);
    process.chdir(startedIn);
    for (const spy of spies) spy.mockRestore();
    const code = process.exitCode ?? 0;
    process.exitCode = undefined;
    return { code, ...output };
}

const ok = succeeding(run);
const at = (name) => path.join(pc.dir, name);
const namesIn = async (remote) => JSON.parse(await ok('ls', remote, '--json')).map(({ name }) => name);
const countOf = async (query) => (await query.count().get()).data().count;

/** Notes which chunks are asked for with `method`, and loses the requests for those from `lostFrom` on. */
function watchChunks(method, lostFrom = Infinity) {
    const indexes = [];
    stack.front.mishapFor = (request) => {
        const index = Number(request.headers[BLOB_HEADERS.index] ?? request.headers[BLOB_HEADERS.start] / CHUNK_BYTES);
        if (request.method !== method || Number.isNaN(index)) return undefined;
        indexes.push(index);
        return index >= lostFrom ? { kind: 'dropRequest' } : undefined;
    };
    return indexes;
}

/** Notes the names of the calls from now on. */
function watchCalls() {
    const names = [];
    stack.front.mishapFor = ({ url }) => void names.push(path.basename(url));
    return names;
}

test('put, ls, link and rm work in a shared folder, and a clash keeps both', async () => {
    await company.addSharedFolder('Sales', [[ann, 'upload']]);
    await pc.write({ 'a/見積書 15%.txt': 'first', 'b/見積書 15%.txt': 'other' });
    expect(await run(['put', 'a/見積書 15%.txt', '/Shared/sales/2027/Q1'])).toEqual({
        code: 0,
        stdout: 'Sent 1 file (5 B)\n',
        stderr: '',
    });
    const folder = '/Shared/Sales/2027/Q1';
    await ok('put', 'b/見積書 15%.txt', folder);
    expect(await ok('put', 'b/見積書 15%.txt', folder)).toBe('Sent 0 files (0 B), 1 already there\n');

    const { stdout: url } = await pc.run(
        ['link', `${folder}/見積書 15%.txt`, '--max', '2', '--password-stdin'],
        'open\n',
    );
    const response = await fetch(url.trim(), { method: 'POST', body: new URLSearchParams({ password: 'open' }) });
    expect(await response.text()).toBe('first');

    await ok('rm', `${folder}/見積書 15%.txt`);
    expect(JSON.parse(await ok('ls', folder, '--json'))).toEqual([
        { name: '見積書 15% (2).txt', kind: 'file', sizeBytes: 5 },
    ]);
});

test('paths may end in a slash, differ in case or be given twice, and a full quota fails only what is over', async () => {
    expect(await ok('ls')).toBe('My Box/\nShared/\n');
    await pc.write({ 'scans/small': 'x', 'scans/large': 'x'.repeat(11) });
    const { usedBytes, quotaBytes } = await ann.stored();
    await stack.db.users.doc(ann.id).update({ quotaBytes: usedBytes + 10 });
    const sent = await run(['put', 'scans/', './scans', '/my box/Inbox/']);
    await stack.db.users.doc(ann.id).update({ quotaBytes });
    expect(sent).toMatchObject({ code: 1, stdout: 'Sent 1 file (1 B), 1 failed\n' });
    expect(sent.stderr).toMatch(/^Failed: .*large: Not enough space: \d+ B free\n$/);
    expect(await namesIn('/MY BOX/inbox/Scans/')).toEqual(['small']);
    expect(await ok('status')).toMatch(/^Signed in as Ann \(ann\) at .*\n\d+ B of 10 GB used\n$/);
});

test('a reader that leaves the pipe neither stops the work nor hides a failure', async () => {
    await pc.write({ 'piped/a.txt': 'a', 'piped/huge': '' });
    await truncate(at('piped/huge'), 5_000_000_001);
    await symlink('a.txt', at('piped/noted link'));
    expect((await pc.start(['backup', 'piped', '/My Box/Piped']).stopReading()).code).toBe(1);
    expect(await namesIn('/My Box/Piped')).toEqual(['a.txt']);
});

test.each([
    [['get', '/My Box', 'settings/settings.json'], 'settings/settings.json is not a folder'],
    [['ls', '/My Box/nothing'], 'There is no file or folder at "/My Box/nothing"'],
    [['get', '/Elsewhere', '.'], 'A remote path starts with "/My Box" or "/Shared/<name>"'],
    [['rm', '/My Box'], '"My Box" itself cannot be deleted, only what is in it'],
    [['put', 'gone\u001b[2J.txt', '/My Box'], 'gone\\u001b[2J.txt: no such file or directory'],
    [['link', '/My Box/a', '--days', '31'], '--days: Enter a whole number from 1 to 30'],
])('%j fails with one clear line', async (args, message) => {
    expect(await run(args)).toEqual({ code: 1, stdout: '', stderr: `stowgate: ${message}\n` });
});

test('after a kill, put and get move only what is missing', async () => {
    const video = randomBytes(2 * CHUNK_BYTES + 9);
    await pc.write({ 'video.mp4': video });
    watchChunks('PUT', 2);
    const putting = pc.start(['put', 'video.mp4', '/My Box']);
    await vi.waitFor(async () => {
        const [blob] = (await stack.db.blobs.where('sizeBytes', '==', video.length).get()).docs;
        expect(await readdir(path.join(stack.settings.blobDir, blob.id))).toEqual(['0', '1']);
    }, PATIENCE);
    await putting.kill();
    const sent = watchChunks('PUT');
    await ok('put', 'video.mp4', '/My Box');
    expect(sent).toEqual([2]);
    expect((await ann.stored()).reservedBytes).toBe(0);

    watchChunks('GET', 2);
    const getting = pc.start(['get', '/My Box/video.mp4', 'resumed']);
    await vi.waitFor(async () => {
        const [partial] = await readdir(at('resumed'));
        expect((await pc.bytesOf(`resumed/${partial}`)).length).toBe(2 * CHUNK_BYTES);
    }, PATIENCE);
    await getting.kill();
    const fetched = watchChunks('GET');
    await ok('get', '/My Box/video.mp4', 'resumed');
    expect(fetched).toEqual([2]);
    expect(await readdir(at('resumed'))).toEqual(['video.mp4']);
    expect((await pc.bytesOf('resumed/video.mp4')).equals(video)).toBe(true);
});

test('a backup goes in batches and comes back the same, and a second run sends nothing', async () => {
    const notes = Array.from({ length: 120 }, (_, index) => [`tree/${index % 35}/note ${index}.txt`, `text ${index}`]);
    await pc.write({
        ...Object.fromEntries(notes),
        'tree/empty/inside/': '',
        'tree/.env': '',
        'tree/Plans /a:b?': 'x',
    });
    let requests = 0;
    stack.front.mishapFor = () => void (requests += 1);
    expect(await ok('backup', 'tree', '/My Box/Tree')).toMatch(/^Sent 122 files/);
    expect(requests).toBeLessThan(60);

    await ok('get', '/My Box/Tree', 'restored');
    expect(await pc.read('restored/Tree')).toEqual(await pc.read('tree'));
    const rows = await countOf(stack.db.transferEvents);
    expect(await ok('backup', 'tree', '/My Box/Tree')).toBe('Sent 0 files (0 B), 122 already there\n');
    expect(await countOf(stack.db.transferEvents)).toBe(rows);
});

test('a walk outlasts a listing that is lost once, and a root that cannot be counted', async () => {
    await pc.write(Object.fromEntries(Array.from({ length: 35 }, (_, index) => [`wide/${index}/a.txt`, 'a'])));
    await ok('put', 'wide', '/My Box');
    const toLose = new Set(['listFolders', 'findNames']);
    stack.front.mishapFor = ({ url }) =>
        toLose.delete(path.basename(url)) || url.endsWith('countEntries')
            ? { kind: 'answer', status: 503, html: 'Service Unavailable' }
            : undefined;
    expect(await ok('put', 'wide', '/My Box')).toBe('Sent 0 files (0 B), 35 already there\n');
    expect(toLose.size).toBe(0);
});

test('a backup keeps versions, never deletes, loses no awkward name, and goes on past what it cannot read', async () => {
    const backUp = () => run(['backup', 'odd', '/My Box/Odd']);
    await pc.write({ 'odd/Plan.md': 'upper', 'odd/plan.md': 'lower', 'odd/two\nlines': 'x', 'odd/ledger': 'old' });
    await utimes(at('odd/ledger'), 1000, 1000);
    await symlink(at('settings'), at('odd/link'));
    // Node cannot open a name that is not UTF-8, even for root, who may read any file.
    await writeFile(Buffer.concat([Buffer.from(at('odd/caf')), Buffer.from([0xe9])]), 'x');
    const first = await backUp();
    expect(first).toMatchObject({ code: 1, stdout: 'Sent 4 files (14 B), 1 failed\n' });
    expect(first.stderr).toMatch(
        /Skipped .*link: it is a symbolic link[^]*Failed: .*caf.: its name is not valid Unicode\n$/,
    );

    await rm(at('odd/Plan.md'));
    await pc.write({ 'odd/ledger': 'new' });
    await utimes(at('odd/ledger'), 1000, 1000);
    expect((await backUp()).stdout).toBe('Sent 1 file (3 B), 2 already there, 1 failed\n');
    expect(await countOf(stack.db.fileVersions)).toBe(1);
    await ok('get', '/My Box/Odd', 'restored');
    expect(await pc.read('restored/Odd')).toEqual({
        'Plan.md': 'upper',
        'plan (2).md': 'lower',
        two_lines: 'x',
        ledger: 'new',
    });
});

test('backup --watch sends what changes, and all of a changed folder that the server has lost', async () => {
    await pc.write({ 'live/a.txt': 'a' });
    const watching = pc.start(['backup', 'live', '/My Box/Live', '--watch']);
    await watching.prints('Sent 1 file (1 B)');
    const calls = watchCalls();
    await pc.write({ 'live/new/deep/b.txt': 'bb' });
    await watching.prints('Sent 1 file (2 B)');
    await pc.write({ 'live/new/deep/b.txt': 'bbb' });
    await watching.prints('Sent 1 file (3 B)');
    expect(calls).toContain('findNames');

    await pc.write({ 'live/A.txt': 'AAAA' });
    await watching.prints('Sent 1 file (4 B)');
    expect(await namesIn('/My Box/Live')).toEqual(['new', 'A (2).txt', 'a.txt']);

    await ok('rm', '/My Box/Live/new');
    await pc.write({ 'live/new/c.txt': 'cc' });
    await watching.prints('Sent 2 files (5 B)');
    expect((await watching.stop('SIGINT')).code).toBe(0);
    expect(await namesIn('/My Box/Live/new/deep')).toEqual(['b.txt']);
});

test('put lists its target only to find numbered copies', async () => {
    await pc.write({ 'v1/memo.txt': 'one', 'v2/memo.txt': 'two', 'v3/memo.txt': 'three', 'v1/other.txt': 'x' });
    await ok('put', 'v1/other.txt', '/My Box/Memos');
    const calls = watchCalls();
    for (const version of ['v1', 'v1', 'v2']) await ok('put', `${version}/memo.txt`, '/My Box/Memos');
    expect(calls).not.toContain('listFolders');
    for (const version of ['v3', 'v3', 'v2']) await ok('put', `${version}/memo.txt`, '/My Box/Memos');
    expect(await namesIn('/My Box/Memos')).toEqual(['memo (2).txt', 'memo (3).txt', 'memo.txt', 'other.txt']);
});

test('a listing of several pages gives each name once, also where names sort alike, and nothing from Trash', async () => {
    await pc.write({ 'long/gone/a.txt': 'x', 'long/kept/': '', 'long/seed': 'x' });
    await ok('put', 'long', '/My Box');
    await ok('rm', '/My Box/long/gone');
    const { reached } = await ann.call('followPath', { path: '/My Box/long/seed' });
    const seed = (await stack.db.files.doc(reached.id).get()).data();
    const names = Array.from({ length: 670 }, (_, number) => ['e', 'é', 'è'].map((letter) => letter + number)).flat();
    const batch = stack.db.firestore.batch();
    for (const name of names) {
        const id = randomUUID();
        batch.create(stack.db.files.doc(id), { ...seed, ...nameFields(name), id });
    }
    await batch.commit();

    const [first, ...rest] = await namesIn('/My Box/long');
    expect([first, rest.toSorted()]).toEqual(['kept', [...names, 'seed'].toSorted()]);
    expect((await run(['ls', '/My Box/long/gone/a.txt'])).stderr).toContain('There is no file or folder');
});

test('get overwrites a different file only when asked, and never follows a link out of its target', async () => {
    await pc.write({ 'docs/a.txt': 'theirs', 'docs/b.txt': 'b', 'docs/sub/c.txt': 'c' });
    await ok('put', 'docs', '/My Box');
    await pc.write({ 'target/docs/a.txt': 'my own', 'outside/b.txt': 'untouched' });
    await symlink(at('outside'), at('target/docs/sub'));
    await symlink(at('outside/b.txt'), at('target/docs/b.txt'));

    const refused = await run(['get', '/My Box/docs', 'target']);
    expect(refused).toMatchObject({ code: 1, stdout: 'Received 0 files (0 B), 3 failed\n' });
    expect(String(await pc.bytesOf('target/docs/a.txt'))).toBe('my own');
    expect((await run(['get', '/My Box/docs', 'target', '--overwrite'])).stdout).toMatch(/^Received 2 .* 1 failed/);
    expect(String(await pc.bytesOf('target/docs/a.txt'))).toBe('theirs');
    expect(await pc.read('outside')).toEqual({ 'b.txt': 'untouched' });
});
