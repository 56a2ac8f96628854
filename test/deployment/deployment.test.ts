import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { CHUNK_BYTES } from '@stowgate/shared';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { newDevice, PASSWORD, signedInClient } from '../support/company';
import { download, upload } from '../support/files';
import { bodyOf } from '../support/links';
import { S3_SETTINGS } from '../support/s3';
import { installServer, rclone, run, startDeployment, type Deployment } from './deployment';

vi.setConfig({ testTimeout: 400_000, hookTimeout: 400_000 });

const MASTER_KEY = randomBytes(32).toString('base64');
const LOGIN = { company: 'acme', user: 'ada', password: PASSWORD };
const LINK_PASSWORD = 'Open-sesame';
const CONTENT = randomBytes(CHUNK_BYTES + 1_000);

const scratch = await mkdtemp(path.join(os.tmpdir(), 'stowgate-deployment-'));
const sourceDir = path.join(scratch, 'server');
let live: Deployment;
let fileId: string;
let linkPath: string;

const startWith = (backup?: string) => startDeployment(sourceDir, `first:${MASTER_KEY}`, backup);

async function expectFileAndLink() {
    expect((await download({ client: await signedInClient(live, LOGIN) }, fileId)).equals(CONTENT)).toBe(true);
    const body = new URLSearchParams({ password: LINK_PASSWORD });
    expect((await bodyOf(fetch(live.front.url + linkPath, { method: 'POST', body }))).equals(CONTENT)).toBe(true);
}

beforeAll(async () => {
    await installServer(sourceDir);
    live = await startWith();
});
afterAll(async () => {
    await live?.destroy();
    await rm(scratch, { recursive: true, force: true });
});

test('a deploy can read its four functions with no settings, and a start names those that are missing', async () => {
    const manifestFile = path.join(scratch, 'manifest.json');
    const describer = path.join(sourceDir, 'node_modules/.bin/firebase-functions');
    await run(describer, [], { cwd: sourceDir, env: { FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestFile } });
    const { endpoints } = JSON.parse(await readFile(manifestFile, 'utf8'));
    expect(Object.keys(endpoints)).toEqual(['api', 'blobs', 'links', 'sweep']);
    for (const { region, secretEnvironmentVariables } of Object.values(endpoints)) {
        expect(region).toBe('{{ params.STOWGATE_REGION }}');
        expect(secretEnvironmentVariables).toContainEqual({ key: 'STOWGATE_MASTER_KEYS' });
    }

    const start = run(process.execPath, ['index.js'], { cwd: sourceDir, env: { FUNCTION_TARGET: 'api' } });
    await expect(start).rejects.toThrow(/STOWGATE_MASTER_KEYS is missing.*STOWGATE_LINKS_URL is missing/s);
});

test('installed alone, the server makes a company, signs in, takes an upload and serves a link', async () => {
    const creation = '--company acme --name Acme --admin ada --admin-name Ada --admin-email ada@acme.example';
    const [, password] = /^Password: +(.+)$/m.exec(await live.operator('create-company', ...creation.split(' ')));
    const client = await live.connect();
    const change = { ...LOGIN, password, newPassword: PASSWORD, device: newDevice() };
    await client.session.begin((await client.call('changeExpiredPassword', change)).token);

    const ada = await client.readDocument('users', (await client.session.claims()).sub);
    const groupId = randomUUID();
    await client.call('saveGroup', { groupId, name: 'Staff', canCreateLink: true, canCreateFolder: true });
    await client.call('updateUser', { userId: ada.id, groupId });
    ({ fileId } = await upload({ client }, ada.myBoxId, 'ledger.bin', CONTENT));
    linkPath = new URL((await client.call('createLink', { fileId, password: LINK_PASSWORD })).url).pathname;
    await expectFileAndLink();
});

test('check passes', async () => {
    expect((await live.operator('check', '--server', live.serverUrl)).match(/^ok /gm)).toHaveLength(5);
});

test.each(['api/signIn', 'blobs/chunk'])('only the allowed origin may ask %s', async (endpoint) => {
    const isAllowed = async (origin: string) => {
        const headers = { origin, 'access-control-request-method': 'POST' };
        const response = await fetch(`${live.front.url}/${endpoint}`, { method: 'OPTIONS', headers });
        return [origin, '*'].includes(response.headers.get('access-control-allow-origin'));
    };
    expect(await isAllowed('https://files.example.com')).toBe(true);
    expect(await isAllowed('https://other.example.com')).toBe(false);
});

test('the logs hold no password, key or token', async () => {
    const headers = { 'content-type': 'application/json' };
    const unwrapped = await fetch(`${live.serverUrl}/signIn`, { method: 'POST', headers, body: JSON.stringify(LOGIN) });
    expect(unwrapped.status).toBe(400);

    const files = await readdir(live.logDir);
    const logs = (await Promise.all(files.map((file) => readFile(path.join(live.logDir, file), 'utf8')))).join('\n');
    expect(logs).toContain('Request body is missing data');
    const startOfAnyJwt = 'eyJ';
    const secrets = [PASSWORD, LINK_PASSWORD, MASTER_KEY, S3_SETTINGS.secretAccessKey, path.basename(linkPath)];
    expect([...secrets, startOfAnyJwt].filter((secret) => logs.includes(secret))).toEqual([]);
});

test('a backup made as the manual says restores into an empty stack, and verify passes', async () => {
    const backup = path.join(scratch, 'backup');
    const copyBytes = () =>
        rclone('copy', live.remote, path.join(backup, 'blobs'), '--backup-dir', path.join(backup, 'replaced'));
    await mkdir(backup);
    await copyBytes();
    await live.exportFirestore(path.join(backup, 'firestore'));
    await copyBytes();

    await live.destroy();
    live = undefined;
    live = await startWith(backup);
    expect(await live.operator('verify')).toBe('Checked 1 blob (8.3 MB), with 0 findings.\n');
    await expectFileAndLink();

    await rclone('delete', live.remote, '--include', '*/1');
    await expect(live.operator('verify')).rejects.toMatchObject({ code: 1, stdout: expect.stringMatching('chunk 1') });
});
