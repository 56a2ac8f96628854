import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createHttpBlobStore } from '@stowgate/client';
import { bearerTokenReader } from '@stowgate/server/api/bearerTokens';
import { readBlob } from '@stowgate/server/features/blobs/application/readBlob';
import { readChunk } from '@stowgate/server/features/blobs/application/readChunk';
import { sweepBlobs } from '@stowgate/server/features/blobs/application/sweepBlobs';
import { acceptedResult, checksumOf, CHUNK_BYTES, digestOf, joinBytes, packParcel } from '@stowgate/shared';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { newCompany, signedInClient, type Person, type TestCompany } from '../../support/company';
import { download, engineFor, memorySink, TEST_PLATFORM, upload } from '../../support/files';
import { reserve, startFaultyStack, ticketFor, type FaultyStack } from './support';

const HOUR_MS = 3_600_000;
const { sha256 } = TEST_PLATFORM;

let stack: FaultyStack;
let company: TestCompany;
let ann: Person;
let bob: Person;

beforeAll(async () => {
    stack = await startFaultyStack();
    company = await newCompany(stack);
    [ann, bob] = await Promise.all([company.addUser('ann'), company.addUser('bob')]);
});
afterEach(() => stack.mend());
afterAll(() => stack.stop());

const storeOf = ({ client }: Pick<Person, 'client'>) => createHttpBlobStore(client, TEST_PLATFORM);
const onDisk = (...names: (string | number)[]) => path.join(stack.settings.blobDir, ...names.map(String));
const recordOf = async (blobId: string) => (await stack.db.blobs.doc(blobId).get()).data();

async function complete(uploadId: string, onlyChunk: Uint8Array) {
    const checksum = await checksumOf([await digestOf(onlyChunk, sha256)], sha256);
    return acceptedResult((await ann.call('completeUpload', { items: [{ uploadId, checksum }] })).results[0]);
}

/** Sends a chunk that passes every check and then waits at the store's door. */
async function lateChunk(uploadId: string, bytes: Uint8Array) {
    let sent: Promise<void>;
    const letIn = await new Promise<(fault?: undefined) => void>((arrived) => {
        stack.store.faultFor = (method) => (method === 'putChunk' ? new Promise(arrived) : undefined);
        sent = storeOf(ann).putChunk(uploadId, 0, bytes);
    });
    stack.mend();
    return () => {
        letIn();
        return sent;
    };
}

describe('at rest', () => {
    test('the stored chunks hold no plaintext, and two copies of one file have nothing in common', async () => {
        const text = Buffer.alloc(CHUNK_BYTES + 1000, 'Salaries for 2027. ');
        const [first, second] = [randomUUID(), randomUUID()];
        for (const uploadId of [first, second]) await upload(ann, ann.myBoxId, 'salaries.txt', text, { uploadId });

        expect(await readdir(onDisk(first))).toEqual(['0', '1']);
        for (const index of [0, 1]) {
            const stored = await readFile(onDisk(first, index));
            const digest = await sha256(text.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES));
            const twin = (await readFile(onDisk(second, index))).subarray(100, 116);
            for (const telltale of ['Salaries', 'salaries', digest, twin])
                expect(stored.includes(telltale)).toBe(false);
        }
    });

    test('a flipped, swapped, cut or missing chunk gives an error, never wrong bytes', async () => {
        const bytes = randomBytes(2 * CHUNK_BYTES);
        const [uploadId, otherId] = [randomUUID(), randomUUID()];
        const { fileId } = await upload(ann, ann.myBoxId, 'harmed.bin', bytes, { uploadId });
        await upload(ann, ann.myBoxId, 'other.bin', bytes, { uploadId: otherId });
        const target = onDisk(uploadId, 1);
        const sound = await readFile(target);
        const flip = (at: number) => writeFile(target, Buffer.from(sound).fill(sound[at] ^ 1, at, at + 1));
        const harms = {
            'flipped in its header': () => flip(20),
            'flipped in a frame': () => flip(5_000_000),
            'swapped with its neighbour': () => copyFile(onDisk(uploadId, 0), target),
            "swapped with another file's": () => copyFile(onDisk(otherId, 1), target),
            'cut short': () => truncate(target, sound.length - 1),
            missing: () => rm(target),
        };
        for (const [harm, inflict] of Object.entries(harms)) {
            await inflict();
            const sink = memorySink();
            const downloading = engineFor(ann).download({ downloadId: randomUUID(), fileId }, sink);
            await expect(downloading, harm).rejects.toMatchObject({ code: 'damaged' });
            expect(sink.state, harm).toBe('discarded');
            await writeFile(target, sound);
        }

        const pieces = [];
        const range = { start: 7, end: bytes.length - 7 };
        for await (const piece of readBlob(stack.parts, await recordOf(uploadId), range)) pieces.push(piece);
        expect(Buffer.concat(pieces).equals(bytes.subarray(7, -7))).toBe(true);
    });
});

describe('sending chunks', () => {
    test("a wrong size, a wrong digest and someone else's upload id are refused, and change nothing", async () => {
        const bytes = randomBytes(100);
        const uploadId = await reserve(ann, 100);
        const before = await recordOf(uploadId);
        const head = { uploadId, index: 0, digest: await digestOf(bytes, sha256) };

        await expect(storeOf(ann).putChunk(uploadId, 0, randomBytes(99))).rejects.toThrow(
            'Chunk 0 must be 100 bytes long, not 99',
        );
        await expect(storeOf(ann).send({ head, bytes: randomBytes(100) })).rejects.toMatchObject({ code: 'bad_chunk' });
        stack.clock.advance(HOUR_MS);
        for (const stranger of [bob, company.admin].map(storeOf)) {
            await expect(stranger.send({ head, bytes })).rejects.toThrow('There is no such upload');
            await expect(stranger.begin(uploadId, 100)).rejects.toThrow('There is no such upload');
            await expect(stranger.storedChunks(uploadId)).rejects.toThrow('There is no such upload');
            expect(await stranger.sendMany([{ head, bytes }])).toMatchObject([{ refusal: { code: 'not_found' } }]);
        }
        expect(existsSync(onDisk(uploadId))).toBe(false);
        expect(await recordOf(uploadId)).toEqual(before);
    });

    test('a malformed or signed-out request gets a clear refusal', async () => {
        const authorization = `Bearer ${await ann.idToken()}`;
        const uploadId = await reserve(ann, 3);
        const digest = await digestOf(Buffer.from('abc'), sha256);
        const chunk = { 'stowgate-upload': uploadId, 'stowgate-index': '0', 'stowgate-digest': digest };
        const part = { head: { uploadId, index: 0, digest }, bytes: Buffer.from('abc') };
        const range = { 'stowgate-ref': 'x', 'stowgate-start': '5' };
        for (const [method, route, headers, body, status, code] of [
            ['PUT', 'chunk', { ...chunk, authorization: '' }, 'abc', 401, 'signed_out'],
            ['GET', 'chunk', { authorization: 'Bearer nonsense' }, undefined, 401, 'signed_out'],
            ['PUT', 'chunk', {}, 'abc', 400, 'invalid'],
            ['PUT', 'chunk', { ...chunk, 'stowgate-index': '' }, 'abc', 400, 'invalid'],
            ['PUT', 'chunk', { ...chunk, 'content-type': 'text/plain' }, 'abc', 400, 'invalid'],
            ['PUT', 'batch', {}, joinBytes(packParcel([part])).subarray(0, -1), 400, 'bad_chunk'],
            ['PUT', 'batch', {}, joinBytes(packParcel(Array(201).fill(part))), 400, 'over_limit'],
            ['GET', 'chunk', { ...range, 'stowgate-end': '4' }, undefined, 400, 'invalid'],
            ['GET', 'chunk', { ...range, 'stowgate-end': '99999999' }, undefined, 400, 'over_limit'],
            ['GET', 'elsewhere', {}, undefined, 404, 'not_found'],
        ]) {
            const response = await fetch(`${stack.front.url}/blobs/${route}`, {
                method,
                body,
                headers: { authorization, 'content-type': 'application/octet-stream', ...headers },
            });
            expect([route, response.status, (await response.json()).refusal.code]).toEqual([route, status, code]);
        }
        expect(existsSync(onDisk(uploadId))).toBe(false);
    });

    test('a large upload stops at its next chunk once its folder is deleted', async () => {
        const folder = { requestId: randomUUID(), parentId: ann.myBoxId, name: 'Doomed' };
        const { folderId } = await ann.call('createFolder', folder);
        const uploadId = randomUUID();
        await ann.call('requestUpload', { items: [{ uploadId, folderId, name: 'a', sizeBytes: CHUNK_BYTES + 1 }] });
        await ann.call('trashEntries', { items: [{ kind: 'folder', id: folderId }] });
        await expect(storeOf(ann).putChunk(uploadId, 1, randomBytes(1))).rejects.toMatchObject({ code: 'not_found' });
        expect(existsSync(onDisk(uploadId))).toBe(false);
    });

    test('a wrong checksum completes nothing', async () => {
        const uploadId = await reserve(ann, 100);
        await storeOf(ann).putChunk(uploadId, 0, randomBytes(100));
        await expect(complete(uploadId, randomBytes(100))).rejects.toMatchObject({ code: 'source_changed' });
        expect((await recordOf(uploadId)).state).toBe('open');
    });

    test("a receipt spares the store's reads, and vouches for no other upload or checksum", async () => {
        const bytes = randomBytes(100);
        const [uploadId, unsentId] = [await reserve(ann, 100), await reserve(ann, 100)];
        const digest = await digestOf(bytes, sha256);
        const checksum = await checksumOf([digest], sha256);
        const [{ receipt }] = await storeOf(ann).sendMany([{ head: { uploadId, index: 0, digest }, bytes }]);
        const items = [
            { uploadId: unsentId, checksum, receipt },
            { uploadId, checksum: digest, receipt },
        ];
        expect((await ann.call('completeUpload', { items })).results).toMatchObject([
            { refusal: { code: 'not_ready' } },
            { refusal: { code: 'source_changed' } },
        ]);

        stack.store.faultFor = () => 'unreachable';
        await ann.call('completeUpload', { items: [{ uploadId, checksum, receipt }] });
        expect(await recordOf(uploadId)).toMatchObject({ state: 'whole', checksum });
    });

    test.each([100, CHUNK_BYTES])('the engine completes a file of %i bytes by its receipt', async (sizeBytes) => {
        stack.store.faultFor = (operation) => (operation === 'get' ? 'unreachable' : undefined);
        const bytes = randomBytes(sizeBytes);
        const { fileId } = await upload(ann, ann.myBoxId, 'One chunk', bytes);
        stack.mend();
        expect((await download(ann, fileId)).equals(bytes)).toBe(true);
    });

    test('a finished blob never changes, even if a late chunk races with its completion', async () => {
        const bytes = randomBytes(100);
        const uploadId = await reserve(ann, 100);
        const letIn = await lateChunk(uploadId, randomBytes(100));
        await storeOf(ann).putChunk(uploadId, 0, bytes);
        const { fileId } = await complete(uploadId, bytes);

        await expect(letIn()).rejects.toMatchObject({ code: 'source_changed' });
        await expect(storeOf(ann).putChunk(uploadId, 0, randomBytes(100))).rejects.toThrow('already complete');
        expect(await download(ann, fileId)).toEqual(bytes);
    });

    test('a chunk keeps its upload from looking abandoned, without a write each time', async () => {
        const bytes = randomBytes(100);
        const uploadId = await reserve(ann, 100);
        const { touchedAt } = await recordOf(uploadId);
        await storeOf(ann).putChunk(uploadId, 0, bytes);
        expect((await recordOf(uploadId)).touchedAt).toEqual(touchedAt);

        stack.clock.advance(HOUR_MS);
        await storeOf(ann).putChunk(uploadId, 0, bytes);
        expect((await recordOf(uploadId)).touchedAt - touchedAt).toBeGreaterThanOrEqual(HOUR_MS);
    });

    test('only an allowed origin passes the preflight, which may be cached', async () => {
        const preflight = async (origin: string) => {
            const headers = { origin, 'access-control-request-method': 'PUT' };
            const response = await fetch(`${stack.front.url}/blobs/chunk`, { method: 'OPTIONS', headers });
            return Object.fromEntries(response.headers);
        };
        expect(await preflight('http://localhost:8081')).toMatchObject({
            'access-control-allow-origin': 'http://localhost:8081',
            'access-control-allow-methods': expect.stringContaining('PUT'),
            'access-control-allow-headers': expect.stringMatching(/authorization.*stowgate-digest.*stowgate-ref/),
            'access-control-max-age': '86400',
        });
        expect(await preflight('https://elsewhere.example')).not.toHaveProperty('access-control-allow-origin');
    });
});

describe('serving bytes', () => {
    const FIRST_BYTES = { start: 0, end: 4 };

    test('no bytes can be had without a logged download', async () => {
        const uploadId = randomUUID();
        const folderId = await company.addSharedFolder('Tickets', [[await company.staffGroupId(), 'upload']]);
        const { fileId } = await upload(ann, folderId, 'logged.txt', 'minutes', { uploadId });
        const ticket = await ticketFor(ann, fileId);
        const forged = `${ticket.slice(0, 30)}${ticket[30] === 'A' ? 'B' : 'A'}${ticket.slice(31)}`;

        for (const [person, ref] of [
            [ann, uploadId],
            [ann, forged],
            [bob, ticket],
        ] as const) {
            await expect(storeOf(person).get(ref, FIRST_BYTES)).rejects.toMatchObject({ code: 'forbidden' });
            const inBatch = await storeOf(person).receiveMany([{ ref, ...FIRST_BYTES }]);
            expect(inBatch).toMatchObject([{ refusal: { code: 'forbidden' } }]);
        }
        await expect(storeOf(bob).get(uploadId, FIRST_BYTES)).rejects.toMatchObject({ name: 'Refusal' });
        expect(Buffer.from(await storeOf(ann).get(ticket, FIRST_BYTES)).toString()).toBe('minu');
        expect(await stack.logged('logged.txt')).toEqual(['download', 'upload']);
    });

    test('a repeated download is one row, but its id hides neither new content nor another device', async () => {
        const { fileId } = await upload(ann, ann.myBoxId, 'repeat.txt', 'first');
        const downloadId = randomUUID();
        const downloads = async () => (await stack.logged('repeat.txt')).filter((row) => row === 'download').length;
        await Promise.all([1, 2, 3].map(() => ticketFor(ann, fileId, downloadId)));
        await ann.call('requestDownload', { items: Array(2).fill({ downloadId, fileId }) });
        expect(await downloads()).toBe(1);

        await ticketFor(await signedInClient(stack, ann.login), fileId, downloadId);
        expect(await downloads()).toBe(2);
        await upload(ann, ann.myBoxId, 'repeat.txt', 'second', { onClash: 'replace' });
        await ticketFor(ann, fileId, downloadId);
        expect(await downloads()).toBe(3);
    });

    test('an earlier version is served through its own file alone', async () => {
        const versionId = randomUUID();
        const { fileId } = await upload(ann, ann.myBoxId, 'draft.txt', 'first', { uploadId: versionId });
        await upload(ann, ann.myBoxId, 'draft.txt', 'second', { onClash: 'replace' });
        const own = await upload(bob, bob.myBoxId, 'own.txt', 'mine');

        expect(`${await download(ann, fileId, { versionId })}`).toBe('first');
        await expect(download(bob, own.fileId, { versionId })).rejects.toThrow('That version no longer exists');
        for (const stranger of [bob, company.admin]) {
            await expect(download(stranger, fileId)).rejects.toMatchObject({ code: 'forbidden' });
        }
        expect(await stack.logged('draft.txt')).toEqual(['download', 'upload', 'upload']);
    });

    test('after the first range of a download, all the checks take one round trip', async () => {
        const { fileId } = await upload(ann, ann.myBoxId, 'ranges.bin', randomBytes(100));
        const wanted = { ref: await ticketFor(ann, fileId), start: 0, end: 10 };
        await storeOf(ann).receive(wanted);
        const reads = vi.spyOn(stack.parts.db.firestore, 'getAll');
        await storeOf(ann).receive(wanted);
        expect(reads.mock.calls.map((refs) => refs.map(({ parent }) => parent.id).sort())).toEqual([
            ['blobs', 'companies', 'files', 'folders', 'sessions', 'users'],
        ]);
        reads.mockRestore();
    });

    test('a token that was good is refused once it has expired', async () => {
        const tokenOf = bearerTokenReader(stack.parts.auth);
        const request = {
            headers: { authorization: await ann.client.session.authorized(async (id) => `Bearer ${id}`) },
        };
        const { exp } = await tokenOf(request);
        const now = vi.spyOn(Date, 'now').mockReturnValue(exp * 1000);
        expect(await tokenOf(request).finally(() => now.mockRestore())).toBeUndefined();
    });

    test('the right, Trash and a lock are checked again on every request', async () => {
        const cat = await company.addUser('cat');
        const share = (right, folderId?) =>
            company.addSharedFolder(
                'Live',
                [
                    [ann, 'upload'],
                    [cat, right],
                ],
                folderId,
            );
        const rootId = await share('download');
        const { folderId } = await ann.call('createFolder', { requestId: randomUUID(), parentId: rootId, name: 'In' });
        const { fileId } = await upload(ann, folderId, 'live.txt', 'minutes');
        const ticket = await ticketFor(cat, fileId);
        const authorization = `Bearer ${await cat.idToken()}`;
        const outcome = async () => {
            const headers = { authorization, 'stowgate-ref': ticket, 'stowgate-start': '0', 'stowgate-end': '4' };
            const response = await fetch(`${stack.front.url}/blobs/chunk`, { headers });
            return response.ok ? (await response.text()).slice(-4) : (await response.json()).refusal.code;
        };

        await share('view', rootId);
        expect(await outcome()).toBe('forbidden');
        await expect(ticketFor(cat, fileId)).rejects.toMatchObject({ code: 'forbidden' });
        await share('download', rootId);
        expect(await outcome()).toBe('minu');
        await ann.call('trashEntries', { items: [{ kind: 'folder', id: folderId }] });
        expect(await outcome()).toBe('not_found');
        // The status alone, because only the emulator would also notice a revoked token.
        await stack.db.users.doc(cat.id).update({ status: 'locked' });
        expect(await outcome()).toBe('locked');
    });
});

describe('sweeping', () => {
    test('removes dead blobs, once no link needs them, and nothing else', async () => {
        const [dead, kept, live, unrecorded] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
        await Promise.all(
            [dead, kept, live].map((uploadId) => upload(bob, bob.myBoxId, uploadId, 'abc', { uploadId })),
        );
        await mkdir(onDisk(unrecorded));
        const whileWhole = await recordOf(dead);
        await stack.db.blobs.doc(dead).update({ state: 'dead' });
        await stack.db.blobs.doc(kept).update({ state: 'dead', keepUntil: new Date(Date.now() + HOUR_MS) });
        const present = () => [dead, kept, live, unrecorded].filter((id) => existsSync(onDisk(id)));

        stack.store.faultFor = () => 'unreachable';
        await expect(sweepBlobs(stack.parts)).rejects.toMatchObject({ code: 'store_unavailable' });
        stack.mend();
        await sweepBlobs(stack.parts);
        expect(present()).toEqual([kept, live, unrecorded]);
        expect(`${(await readChunk(stack.parts, await recordOf(kept), 0)).bytes}`).toBe('abc');
        await expect(readChunk(stack.parts, whileWhole, 0)).rejects.toMatchObject({ code: 'not_found' });

        stack.clock.advance(2 * HOUR_MS);
        await sweepBlobs(stack.parts);
        expect(present()).toEqual([live, unrecorded]);
        expect([await recordOf(dead), await recordOf(kept)]).toEqual([undefined, undefined]);
    });

    test('also removes a chunk that lands after its upload was cancelled and swept', async () => {
        const uploadId = await reserve(ann, 100);
        const letIn = await lateChunk(uploadId, randomBytes(100));
        await ann.call('cancelUpload', { items: [{ uploadId }] });
        await sweepBlobs(stack.parts);
        await letIn();
        expect(existsSync(onDisk(uploadId))).toBe(true);

        await sweepBlobs(stack.parts);
        expect(existsSync(onDisk(uploadId))).toBe(false);
        await expect(storeOf(ann).putChunk(uploadId, 0, randomBytes(100))).rejects.toThrow('was cancelled');
    });
});
