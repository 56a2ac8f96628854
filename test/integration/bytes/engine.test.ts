import { randomBytes, randomUUID } from 'node:crypto';

import type { Mishap } from '@stowgate/dev/stack/front';
import { newBlob } from '@stowgate/server/features/blobs/application/newBlob';
import { BYTES_PER_GB, CHUNK_BYTES, RELAY_SILENCE_MS } from '@stowgate/shared';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { newCompany, type Person, type TestCompany } from '../../support/company';
import { download, engineFor, memorySink, memorySource, upload } from '../../support/files';
import { startFaultyStack, type FaultyStack } from './support';

const THREE_CHUNKS = randomBytes(2 * CHUNK_BYTES + 1000);

let stack: FaultyStack;
let company: TestCompany;
let ann: Person;
let largeFileId: string;

beforeAll(async () => {
    stack = await startFaultyStack();
    company = await newCompany(stack);
    ann = await company.addUser('ann');
    largeFileId = (await upload(ann, ann.myBoxId, 'large.bin', THREE_CHUNKS)).fileId;
});
afterEach(() => stack.mend());
afterAll(() => stack.stop());

const targetOf = (name: string, { myBoxId } = ann) => ({
    uploadId: randomUUID(),
    folderId: myBoxId,
    name,
    onClash: 'keepBoth' as const,
});
const originOf = (fileId: string) => ({ downloadId: randomUUID(), fileId });
const comesBack = async (fileId: string, bytes: Uint8Array) => (await download(ann, fileId)).equals(bytes);

/** Lists each request as it passes the front, as `PUT chunk 2` or `completeUpload`, and lets `mishapFor` spoil it. */
function watchRequests(mishapFor: (request: string, times: number) => Mishap | false = () => false) {
    const seen: string[] = [];
    stack.front.mishapFor = ({ method, url, headers }) => {
        const [, name, route] = url.split('/');
        const index =
            headers['stowgate-index'] ?? (headers['stowgate-start'] && headers['stowgate-start'] / CHUNK_BYTES);
        const request = name === 'api' ? route : `${method} ${route} ${index ?? ''}`.trim();
        seen.push(request);
        return mishapFor(request, seen.filter((other) => other === request).length) || undefined;
    };
    return (prefix: string) => seen.filter((request) => request.startsWith(prefix)).sort();
}

/** Leaves an upload with its first chunk stored, and no other. */
async function pausedUpload(job) {
    const pause = new AbortController();
    const firstChunkOnly = (url, init) =>
        init.headers['stowgate-index'] === '0'
            ? fetch(url, init)
            : new Promise((_resolve, reject) => init.signal.addEventListener('abort', reject));
    const control = { signal: pause.signal, onProgress: (done) => done > 0 && pause.abort() };
    const paused = engineFor(ann, { fetch: firstChunkOnly }).upload(job, control);
    await expect(paused).rejects.toMatchObject({ code: 'cancelled' });
}

describe('uploads', () => {
    test('an upload that a restored database never knew starts again by itself', async () => {
        const bytes = THREE_CHUNKS.subarray(0, CHUNK_BYTES + 1);
        const job = { ...targetOf('restored.bin'), source: memorySource(bytes) };
        const { reservedBytes } = await ann.stored();
        await pausedUpload(job);
        await stack.db.blobs.doc(job.uploadId).delete();
        await stack.db.users.doc(ann.id).update({ reservedBytes });

        const { fileId } = await engineFor(ann).upload(job);
        expect(await comesBack(fileId, bytes)).toBe(true);
        expect(await ann.stored()).toMatchObject({ reservedBytes });
    });

    test.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1])(
        'a file of %i bytes completes, is logged and comes back the same',
        async (size) => {
            const bytes = randomBytes(size);
            const onProgress = vi.fn();
            const { fileId } = await upload(ann, ann.myBoxId, `${size}.bin`, bytes, { onProgress });
            expect(onProgress).toHaveBeenLastCalledWith(size, size);
            expect(await comesBack(fileId, bytes)).toBe(true);
            expect(await stack.logged(`${size}.bin`)).toEqual(['download', 'upload']);
        },
    );

    test('a 3 GB file is reserved at its true size, and a 10 GB one is refused before any request', async () => {
        const seen = watchRequests();
        const read = vi.fn(() => Promise.reject(new Error('The disk was pulled out')));
        const sized = (gb: number) => ({ stat: async () => ({ sizeBytes: gb * BYTES_PER_GB, modifiedMs: 1 }), read });
        const tooLarge = engineFor(ann).upload({ ...targetOf('10.bin'), source: sized(10) });
        await expect(tooLarge).rejects.toThrow('A file can be at most 5 GB');
        expect([seen('requestUpload'), read.mock.calls]).toEqual([[], []]);

        const target = targetOf('3.bin');
        const unreadable = engineFor(ann).upload({ ...target, source: sized(3) });
        await expect(unreadable).rejects.toMatchObject({ code: 'local_failure' });
        expect((await ann.stored()).reservedBytes).toBe(3 * BYTES_PER_GB);
        await ann.call('cancelUpload', { items: [target] });
    });

    test('cut three times, an upload sends again only what was cut', async () => {
        const cuts = ['dropRequest', 'dropReply', 'dropRequest'] as const;
        const seen = watchRequests(
            (request, times) => request === 'PUT chunk 1' && times <= 3 && { kind: cuts[times - 1] },
        );
        const { fileId } = await upload(ann, ann.myBoxId, 'cut.bin', THREE_CHUNKS);
        expect(seen('PUT')).toEqual(['PUT chunk 0', ...Array(4).fill('PUT chunk 1'), 'PUT chunk 2']);
        expect(await comesBack(fileId, THREE_CHUNKS)).toBe(true);
    });

    test('a paused upload goes on from the stored chunks', async () => {
        const job = { ...targetOf('paused.bin'), source: memorySource(THREE_CHUNKS) };
        await pausedUpload(job);
        const seen = watchRequests();
        const onProgress = vi.fn();
        const { fileId } = await engineFor(ann).upload(job, { onProgress });
        expect(seen('PUT')).toEqual(['PUT chunk 1', 'PUT chunk 2']);
        expect(onProgress).toHaveBeenNthCalledWith(1, CHUNK_BYTES, THREE_CHUNKS.length);
        expect(await comesBack(fileId, THREE_CHUNKS)).toBe(true);
    });

    test.each([
        ['was saved again', ({ source }) => (source.modifiedMs += 1)],
        ['changed but kept its size and time', ({ source }) => (source.bytes[5] ^= 1)],
        ['had its chunks dropped by the server', ({ uploadId }) => ann.call('cancelUpload', { items: [{ uploadId }] })],
    ])('a paused file that %s starts again', async (name, change) => {
        const source = memorySource(randomBytes(CHUNK_BYTES + 1), 1000);
        const job = { ...targetOf(name), source, onRestart: vi.fn() };
        await pausedUpload(job);
        await change(job);
        const { fileId } = await engineFor(ann).upload(job);
        expect(job.onRestart).toHaveBeenCalledOnce();
        expect(await comesBack(fileId, source.bytes)).toBe(true);
        expect((await ann.stored()).reservedBytes).toBe(0);
    });

    test.each([
        ['small', 100],
        ['large', CHUNK_BYTES + 1],
    ])('a %s file that grows during its upload starts again', async (name, size) => {
        const source = memorySource(randomBytes(size));
        const grown = Buffer.concat([source.bytes, randomBytes(50)]);
        watchRequests((request) => {
            if (request.startsWith('PUT')) source.bytes = grown;
            return false;
        });
        const { fileId } = await engineFor(ann).upload({ ...targetOf(name), source });
        expect(await comesBack(fileId, grown)).toBe(true);
        expect(await stack.logged(name)).toEqual(['download', 'upload']);
    });

    test('a file that never stops growing fails, and holds no space', async () => {
        const source = memorySource('log');
        watchRequests(() => {
            source.bytes = Buffer.concat([source.bytes, randomBytes(1)]);
            return false;
        });
        await expect(engineFor(ann).upload({ ...targetOf('busy.log'), source })).rejects.toThrow('keeps changing');
        expect([await stack.logged('busy.log'), (await ann.stored()).reservedBytes]).toEqual([[], 0]);
    });

    test('an upload that is cancelled from another device while it runs stays cancelled', async () => {
        const job = { ...targetOf('unwanted.txt'), source: memorySource('abc'), onRestart: vi.fn() };
        stack.store.faultFor = (method) =>
            method === 'putChunk' ? ann.call('cancelUpload', { items: [job] }) : undefined;
        await expect(engineFor(ann).upload(job)).rejects.toMatchObject({ code: 'not_found' });
        expect(job.onRestart).not.toHaveBeenCalled();
    });

    test('with the reply to every step lost once, there is one file, one charge and one row each way', async () => {
        const { usedBytes } = await ann.stored();
        const seen = watchRequests(
            (request, times) => request !== 'clientConfig' && times === 1 && { kind: 'dropReply' },
        );
        const job = { ...targetOf('lost.txt'), source: memorySource('12345') };
        const uploaded = await engineFor(ann).upload(job);
        expect(await comesBack(uploaded.fileId, job.source.bytes)).toBe(true);
        expect([seen('completeUpload').length, seen('requestDownload').length]).toEqual([2, 2]);

        expect(await engineFor(ann).upload(job)).toEqual({ fileId: uploaded.fileId, name: 'lost.txt' });
        expect(await ann.stored()).toMatchObject({ usedBytes: usedBytes + 5, reservedBytes: 0 });
        expect(await stack.logged('lost.txt')).toEqual(['download', 'upload']);
    });

    test('a token that expires between two chunks is refreshed, and the upload goes on', async () => {
        const { auth } = stack.parts;
        const verify = vi.spyOn(auth, 'verifyIdToken');
        const seen = watchRequests((request, times) => {
            if (request === 'PUT chunk 1' && times === 1) {
                verify.mock.settledResults.at(-1).value.exp = 0;
                verify.mockRejectedValueOnce(new Error('The token has expired'));
            }
            return false;
        });
        const tom = await company.addUser('tom');
        const impatient = engineFor(tom, { chunksInFlight: 1, retryDelaysMs: [] });
        await impatient.upload({ ...targetOf('long.bin'), folderId: tom.myBoxId, source: memorySource(THREE_CHUNKS) });
        expect(seen('PUT')).toEqual(['PUT chunk 0', 'PUT chunk 1', 'PUT chunk 1', 'PUT chunk 2']);
        vi.restoreAllMocks();
    });

    test('a store that fails for a while is waited for, and a full one is named', async () => {
        const faults = ['unreachable', 'refusing', 'lostReply'] as const;
        let tries = 0;
        stack.store.faultFor = (method) => (method === 'putChunk' ? faults[tries++] : undefined);
        const { fileId } = await upload(ann, ann.myBoxId, 'patient.txt', 'abc');
        expect([tries, `${await download(ann, fileId)}`]).toEqual([4, 'abc']);

        stack.store.faultFor = () => 'full';
        const job = { ...targetOf('later.txt'), source: memorySource('abc') };
        await expect(engineFor(ann, { retryDelaysMs: [1] }).upload(job)).rejects.toThrow('File storage is full');
        stack.mend();
        expect(await engineFor(ann).upload(job)).toMatchObject({ name: 'later.txt' });
    });

    test.each([200, 401, 403])("a hotel's page with status %i means offline, and loses nothing", async (status) => {
        let isBehindPortal = false;
        const html = '<h1>Welcome to Hotel Wi-Fi</h1>';
        watchRequests((request) => (isBehindPortal ||= request === 'PUT batch') && { kind: 'answer', status, html });
        const job = { ...targetOf(`hotel-${status}.txt`), source: memorySource('abc') };
        await expect(engineFor(ann, { retryDelaysMs: [1] }).upload(job)).rejects.toMatchObject({ code: 'unreachable' });
        expect([ann.client.connectivity.get(), ann.client.session.get().phase]).toEqual([false, 'signedIn']);

        stack.mend();
        expect(await engineFor(ann).upload(job)).toMatchObject({ name: job.name });
        expect(ann.client.connectivity.get()).toBe(true);
    });
});

describe('downloads', () => {
    test('a reply that is cut, or changed on its way, is fetched again', async () => {
        const cut = { kind: 'cutReply', afterBytes: 100_000 } as const;
        const seen = watchRequests((request, times) => request === 'GET chunk 0' && times <= 3 && cut);
        let hasFlipped = false;
        async function flipOnce(url, init) {
            const response = await fetch(url, init);
            if (hasFlipped || init.headers['stowgate-start'] !== `${2 * CHUNK_BYTES}`) return response;
            hasFlipped = true;
            const body = new Uint8Array(await response.arrayBuffer());
            body[500] ^= 1;
            return new Response(body);
        }
        const sink = memorySink();
        await engineFor(ann, { fetch: flipOnce }).download(originOf(largeFileId), sink);
        expect(seen('GET')).toEqual([...Array(4).fill('GET chunk 0'), 'GET chunk 1', 'GET chunk 2', 'GET chunk 2']);
        expect([sink.state, sink.bytes().equals(THREE_CHUNKS)]).toEqual(['finished', true]);
    });

    test('a paused download goes on from what it holds, even mid-chunk, as one row in the log', async () => {
        const rowsBefore = (await stack.logged('large.bin')).length;
        const [origin, sink, pause] = [originOf(largeFileId), memorySink(), new AbortController()];
        const control = {
            signal: pause.signal,
            onProgress: (done) => done >= CHUNK_BYTES && sink.bytes().length > 0 && pause.abort(),
        };
        await expect(engineFor(ann).download(origin, sink, control)).rejects.toMatchObject({ code: 'cancelled' });
        expect([sink.state, sink.bytes().length]).toEqual(['kept', CHUNK_BYTES]);

        sink.state = 'open';
        await sink.write(THREE_CHUNKS.subarray(CHUNK_BYTES, CHUNK_BYTES + 77), CHUNK_BYTES);
        const seen = watchRequests();
        await engineFor(ann).download(origin, sink);
        expect(seen('GET')).toEqual(['GET chunk 1', 'GET chunk 2']);
        expect(sink.bytes().equals(THREE_CHUNKS)).toBe(true);
        expect(await stack.logged('large.bin')).toHaveLength(rowsBefore + 1);
    });

    test('a download that is answered with 404 fails, and leaves no file', async () => {
        watchRequests((request) => request === 'GET chunk 1' && { kind: 'answer', status: 404, html: 'Not found' });
        for (const fileId of [largeFileId, randomUUID()]) {
            const sink = memorySink();
            await expect(engineFor(ann).download(originOf(fileId), sink)).rejects.toMatchObject({ code: 'not_found' });
            expect(sink.state).toBe('discarded');
        }
    });

    test("chunks that do not add up to the file's checksum leave no file", async () => {
        const { fileId } = await upload(ann, ann.myBoxId, 'mismatch.txt', 'abc');
        await stack.db.files.doc(fileId).update({ checksum: '0'.repeat(64) });
        const sink = memorySink();
        await expect(engineFor(ann).download(originOf(fileId), sink)).rejects.toMatchObject({ code: 'damaged' });
        expect(sink.state).toBe('discarded');
    });

    test('a lock ends a transfer that is waiting on the network', async () => {
        const dan = await company.addUser('dan');
        const { fileId } = await upload(dan, dan.myBoxId, 'secret.txt', 'abc');
        let locking;
        const neverAnswers = (_url, { signal }) => {
            locking = company.admin.call('lockUser', { userId: dan.id });
            return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
        };
        const sink = memorySink();
        const downloading = engineFor(dan, { fetch: neverAnswers }).download(originOf(fileId), sink);
        await expect(downloading).rejects.toThrow('Account locked by administrator');
        expect(sink.state).toBe('discarded');
        await locking;
    });
});

describe('many transfers at once', () => {
    test('small files travel in batches both ways, and one that fails holds up no other', async () => {
        const seen = watchRequests();
        const contents = Array.from({ length: 220 }, (_file, nth) => randomBytes(nth * 10));
        const unreadable = { ...memorySource('abc'), read: () => Promise.reject(new Error('No such file')) };
        const failing = Promise.allSettled([
            upload(ann, ann.myBoxId, 'a/b', 'abc'),
            upload(ann, ann.myBoxId, 'unreadable', '', { source: unreadable }),
        ]);
        const uploads = await Promise.all(contents.map((bytes, nth) => upload(ann, ann.myBoxId, `s${nth}`, bytes)));
        const copies = await Promise.all(uploads.map(({ fileId }) => download(ann, fileId)));

        expect(copies.filter((copy, nth) => !copy.equals(contents[nth]))).toEqual([]);
        expect((await failing).map(({ reason }) => reason.code)).toEqual(['invalid', 'local_failure']);
        expect(seen('').length).toBeLessThan(30);
    });

    test('all jobs share the chunks in flight and in memory', async () => {
        const now = { inFlight: 0, inMemory: 0 };
        const most = { ...now };
        const count = (what: keyof typeof now) => (most[what] = Math.max(most[what], (now[what] += 1)));
        const engine = engineFor(ann, {
            chunksInFlight: 2,
            async fetch(url, init) {
                count('inFlight');
                const response = await fetch(url, init);
                now.inFlight -= 1;
                now.inMemory -= 1;
                return response;
            },
        });
        const file = memorySource(randomBytes(1_100_000));
        const source = { ...file, read: (offset, length) => count('inMemory') && file.read(offset, length) };
        await Promise.all([...'abcdefgh'].map((name) => engine.upload({ ...targetOf(name), source })));
        expect(most).toEqual({ inFlight: 2, inMemory: 3 });
    });

    test('a copy is a download and an upload, and resumes without fetching what is stored', async () => {
        const folderId = await company.addSharedFolder('Copies', [[ann, 'upload']]);
        const [origin, target] = [originOf(largeFileId), { ...targetOf('copy.bin'), folderId }];
        const rowsBefore = (await stack.logged('large.bin')).length;
        const phone = engineFor(ann, { chunksInFlight: 2, retryDelaysMs: [] });
        watchRequests((request) => request === 'completeUpload' && { kind: 'dropRequest' });
        await expect(phone.copy(origin, target)).rejects.toMatchObject({ code: 'unreachable' });

        const seen = watchRequests();
        const { fileId } = await phone.copy(origin, target);
        expect([seen('GET chunk'), seen('PUT')]).toEqual([[], []]);
        expect(await stack.logged('large.bin')).toHaveLength(rowsBefore + 1);
        expect(await stack.logged('copy.bin')).toEqual(['upload']);
        expect(await comesBack(fileId, THREE_CHUNKS)).toBe(true);

        const small = await upload(ann, ann.myBoxId, 'note.txt', 'abc');
        const copy = await phone.copy(originOf(small.fileId), { ...targetOf('note.txt'), folderId });
        expect(`${await download(ann, copy.fileId)}`).toBe('abc');
    });
});

describe('relayed files', () => {
    async function relayBlob(sizeBytes: number) {
        const id = randomUUID();
        const draft = { id, sizeBytes, companyId: company.id, ownerUserId: ann.id, upload: null };
        await stack.db.blobs.doc(id).create(newBlob(stack.parts, { ...draft, purpose: 'relay' }));
        return { blobId: id, sizeBytes };
    }

    test.each([0, 10, CHUNK_BYTES + 10])(
        'a reader waits for the %i bytes that the PC has yet to send',
        async (size) => {
            const [bytes, blob, sink] = [randomBytes(size), await relayBlob(size), memorySink()];
            const seen = watchRequests();
            const receiving = engineFor(ann).receiveRelay(blob, sink);
            await vi.waitUntil(() => seen('GET').length > 1 || sink.state === 'finished', 60_000);
            await Promise.all([engineFor(ann).sendRelay(blob, memorySource(bytes)), receiving]);
            expect([sink.state, sink.bytes().equals(bytes)]).toEqual(['finished', true]);
        },
    );

    test('a silent PC, an ended blob, someone else and a company that forbids it each stop the reader', async () => {
        const blob = await relayBlob(3);
        const receive = (person = ann) => engineFor(person).receiveRelay(blob, memorySink());
        stack.clock.advance(RELAY_SILENCE_MS);
        await expect(receive()).rejects.toMatchObject({ code: 'pc_offline' });

        await engineFor(ann).sendRelay(blob, memorySource('abc'));
        await expect(receive(company.admin)).rejects.toMatchObject({ code: 'pc_offline' });
        await company.admin.call('setPolicy', { remoteAccess: false });
        await expect(receive()).rejects.toThrow('Your company has turned off remote PC access');
        await company.admin.call('setPolicy', { remoteAccess: true });
        await stack.db.blobs.doc(blob.blobId).update({ state: 'dead' });
        await expect(receive()).rejects.toThrow('The PC stopped sending the file');
    });
});
