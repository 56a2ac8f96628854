import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { CHUNK_BYTES, HOUR_MS } from '@stowgate/shared';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { newCompany } from '../../support/company';
import { upload } from '../../support/files';
import { bodyOf, linkTo, share, verdictOf } from '../../support/links';
import { startTestStack } from '../../support/stack';

const stack = await startTestStack({ instances: 2 });
afterAll(stack.stop);
afterEach(() => {
    stack.clock.reset();
    stack.front.mishapFor = () => undefined;
});
const company = await newCompany(stack);
const ann = await company.addUser('ann');

// Above what a reply that states its length may hold, and what the sockets on the way can buffer.
const large = randomBytes(48_000_000);
const { fileId: largeId } = await upload(ann, ann.myBoxId, 'large.bin', large);

const PATIENTLY = { timeout: 30_000 };
const ranged = (url: string, range: string, headers = {}) => fetch(url, { headers: { range, ...headers } });
const curl = (...args: string[]) =>
    promisify(execFile)('curl', ['--noproxy', '*', '-fsS', ...args], { cwd: stack.dir });

/** A download that has begun, and that nobody reads from. */
async function begin(url: string): Promise<http.IncomingMessage> {
    const [response] = await once(http.get(url), 'response');
    expect(response.statusCode).toBe(200);
    return response;
}

test.each(['15%off.txt', 'a%20b.txt', 'R&D #2 + notes;v1.pdf', 'site 🚧.jpg', '見積書.pdf', '=1+1.txt', 'page.html'])(
    '%s comes as an attachment under its own name',
    async (name) => {
        const { headers } = await fetch(await (await share(stack, ann, { name })).grant());
        const [, plain, encoded] = /^attachment; filename="?(.*?)"?(?:; filename\*=UTF-8''(.*))?$/.exec(
            headers.get('content-disposition'),
        );
        expect(encoded ? decodeURIComponent(encoded) : plain).toBe(name);
        expect(headers.get('content-type')).toBe('application/octet-stream');
        expect(headers.get('x-content-type-options')).toBe('nosniff');
    },
);

test.each([0, CHUNK_BYTES + 1])('a file of %i bytes arrives, is delivered, and does not start again', async (size) => {
    const link = await share(stack, ann, { bytes: large.subarray(0, size) });
    const grant = await link.grant();
    expect((await bodyOf(fetch(grant))).equals(link.bytes)).toBe(true);
    expect(await link.receipts()).toEqual([{ outcome: 'delivered', percent: 100 }]);
    expect(await verdictOf(fetch(grant))).toEqual([410, 'This download has already finished']);
    expect((await fetch(`${grant}/chunks/0`)).ok).toBe(false);
});

describe('a grant', async () => {
    const link = await share(stack, ann);

    test.each([
        ['bytes=0-99', 206, 'bytes 0-99/1000', [0, 100]],
        ['bytes=900-5000', 206, 'bytes 900-999/1000', [900]],
        ['bytes=-10', 206, 'bytes 990-999/1000', [990]],
        ['bytes=-5000', 200, null, [0]],
        ['bytes=0-1,5-6', 200, null, [0]],
        ['lines=1-2', 200, null, [0]],
        ['bytes=1000-', 416, 'bytes */1000', [0, 0]],
    ])('answers %s with %i', async (range, status, contentRange, slice) => {
        const response = await ranged(await link.grant(), range);
        expect([response.status, response.headers.get('content-range')]).toEqual([status, contentRange]);
        expect(await bodyOf(response)).toEqual(link.bytes.subarray(...slice));
    });

    test('has a strong ETag that conditions are held to, and HEAD costs nothing', async () => {
        const grant = await link.grant();
        const { headers } = await fetch(grant, { method: 'HEAD' });
        const etag = headers.get('etag');
        expect([etag[0], headers.get('content-length'), headers.get('accept-ranges')]).toEqual(['"', '1000', 'bytes']);
        expect((await link.downloads()).at(-1)).toMatchObject({ spentBytes: 0, deliveredAt: null });

        const statusWith = async (condition) => (await ranged(grant, 'bytes=990-', condition)).status;
        expect(await statusWith({ 'if-range': etag, 'if-match': etag })).toBe(206);
        expect(await statusWith({ 'if-match': '"other"' })).toBe(412);
        expect(await statusWith({ 'if-none-match': `"other", W/${etag}` })).toBe(304);
        expect(await statusWith({ 'if-range': `W/${etag}` })).toBe(200);
    });

    test('sends at most twice the size, however many ask at once', async () => {
        const grant = await link.grant();
        const answers = await Promise.all(Array.from({ length: 12 }, () => ranged(grant, 'bytes=500-')));
        expect(answers.map(({ status }) => status).sort()).toEqual([...Array(4).fill(206), ...Array(8).fill(410)]);
        expect((await fetch(`${grant}/chunks/0`)).status).toBe(410);
    });

    test('is delivered by parts fetched side by side, and not by the last part alone or a bare claim', async () => {
        const grant = await link.grant();
        const body = JSON.stringify({ savedBytes: 1_000, running: false });
        await fetch(`${grant}/receipt`, { method: 'POST', headers: { 'content-type': 'application/json' }, body });
        await bodyOf(ranged(grant, 'bytes=750-'));
        expect((await link.receipts()).at(-1)).toEqual({ outcome: 'stopped', percent: 25 });
        await Promise.all(['0-249', '250-499', '500-749'].map((part) => bodyOf(ranged(grant, `bytes=${part}`))));
        expect((await link.receipts()).at(-1).outcome).toBe('delivered');
    });

    test('still resumes once delivered, since a proxy may take all of a reply that was cut', async () => {
        const grant = await link.grant();
        await bodyOf(fetch(grant));
        expect(await bodyOf(ranged(grant, 'bytes=100-'))).toEqual(link.bytes.subarray(100));
    });

    test('lasts 24 hours', async () => {
        const grant = await link.grant();
        stack.clock.advance(23.9 * HOUR_MS);
        expect(await bodyOf(ranged(grant, 'bytes=0-9'))).toHaveLength(10);
        stack.clock.advance(0.1 * HOUR_MS);
        expect(await verdictOf(ranged(grant, 'bytes=10-'))).toEqual([410, 'This download can no longer be resumed']);
    });
});

test('curl with a password, cut at 70% of a link limited to 1, resumes from its grant and counts once', async () => {
    const link = await linkTo(stack, ann, largeId, { maxDownloads: 1, password: 'secret' });
    stack.front.mishapFor = ({ method }) =>
        method === 'GET' ? { kind: 'cutReply', afterBytes: 33_600_000 } : undefined;
    const cut = await curl('-L', '-d', 'password=secret', '-o', 'got.bin', '-w', '%{url_effective}', link.url).catch(
        (error) => error,
    );
    expect(cut.code).toBeGreaterThan(0);
    expect((await link.stored()).state).toBe('exhausted');

    stack.front.mishapFor = () => undefined;
    await curl('-C', '-', '-o', 'got.bin', cut.stdout);
    expect((await readFile(path.join(stack.dir, 'got.bin'))).equals(large)).toBe(true);
    expect(await link.stored()).toMatchObject({ downloads: 1, deliveries: 1 });
});

test('the sender sees that a download stopped at 10% did not finish', async () => {
    const link = await linkTo(stack, ann, largeId);
    const grant = await link.grant();
    stack.front.mishapFor = () => ({ kind: 'cutReply', afterBytes: 4_800_000 });
    await expect(bodyOf(fetch(grant))).rejects.toThrow();
    await expect.poll(link.receipts, PATIENTLY).toMatchObject([{ outcome: 'stopped' }]);
    expect((await link.receipts())[0].percent).toBeGreaterThanOrEqual(9);
    expect((await link.downloads())[0].spentBytes).toBeLessThan(large.length / 2);
    expect((await link.stored()).deliveries).toBe(0);
});

test('a lost stored chunk breaks the connection, or is named if nothing was sent yet', async () => {
    const link = await share(stack, ann, { bytes: large.subarray(0, CHUNK_BYTES + 10) });
    await rm(path.join(stack.settings.blobDir, (await link.stored()).storageRef, '1'));
    const grant = await link.grant();
    await expect(buffer(await begin(grant))).rejects.toThrow('aborted');
    const resumed = await ranged(grant, `bytes=${CHUNK_BYTES}-`);
    expect(resumed.headers.get('content-disposition')).toBe(null);
    expect(await verdictOf(resumed)).toEqual([500, 'This file cannot be read']);
    expect(await link.receipts()).toEqual([{ outcome: 'stopped', percent: 99 }]);
});

test.each([
    ['revoking the link', (linkId) => ann.call('revokeLink', { linkId })],
    ['locking its creator', () => company.admin.call('lockUser', { userId: ann.id })],
])('%s stops a running download', async (_cause, stop) => {
    const link = await linkTo(stack, ann, largeId);
    const running = await begin(await link.grant());
    await stop(link.linkId);
    await expect.poll(link.receipts, PATIENTLY).toMatchObject([{ outcome: 'stopped' }]);
    await expect(buffer(running)).rejects.toThrow('aborted');
});
