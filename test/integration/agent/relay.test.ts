import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, symlink, truncate } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';

import { downloadFromPc } from '@stowgate/client';
import { writePresence } from '@stowgate/client/live';
import { newBlob } from '@stowgate/server/features/blobs/application/newBlob';
import { sweepRelay } from '@stowgate/server/features/relay/application/sweepRelay';
import {
    BLOB_HEADERS,
    CHUNK_BYTES,
    DAY_MS,
    PC_SILENCE_MS,
    RELAY_SILENCE_MS,
    REMOTE_ACCESS_OFF,
} from '@stowgate/shared';
import { doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { signedInPc, stopAgents } from '../../support/agent';
import { newCompany, newDevice, signedInClient } from '../../support/company';
import { engineFor, memorySink } from '../../support/files';
import { startTestStack } from '../../support/stack';

const VIDEO = randomBytes(2 * CHUNK_BYTES + 5);
const PATIENCE = { timeout: 30_000 };

const socketFile = createServer();
let stack, company, ann, pc, serving, deviceId;
beforeAll(async () => {
    stack = await startTestStack();
    company = await newCompany(stack);
    ann = await company.addUser('ann');
    pc = await signedInPc(stack, ann);
    await pc.write({
        'private/salary.txt': 'secret',
        'work/.ssh/key': 'secret',
        'work/AppData/cookies': 'secret',
        'work/Plans/R&D #2 + 15%.txt': 'plan',
        'work/empty.txt': '',
        'work/video.mp4': VIDEO,
        ...Object.fromEntries(Array.from({ length: 620 }, (_, index) => [`scans/${index + 1}.tif`, ''])),
    });
    const at = (name) => path.join(pc.dir, name);
    await symlink(at('private'), at('work/way out'));
    await symlink(at('work/.ssh/key'), at('work/disguised'));
    await symlink(at('work/Plans'), at('work/shortcut'));
    execFileSync('mkfifo', [at('work/pipe')]);
    await once(socketFile.listen(at('work/socket')), 'listening');
    serving = await pc.serve('work', 'scans');
    [{ deviceId }] = await pcsOf(ann);
});
afterEach(() => stack.clock.reset());
afterAll(async () => {
    socketFile.close();
    await stopAgents();
    await stack.stop();
});

const pcsOf = ({ id, client }) => client.readQuery({ collection: 'pcSessions', where: [['userId', '==', id]] });
const list = (path, more = {}, person = ann) => person.call('listPcFolder', { deviceId, path, ...more });
const request = (path, person = ann) => person.call('requestPcFile', { requestId: randomUUID(), deviceId, path });
const namesOf = ({ entries }) => entries.map(({ name }) => name);
const logged = async (fileName) =>
    (await stack.db.transferEvents.where('fileName', '==', fileName).get()).docs.map((row) => row.data());

async function storedFiles() {
    const entries = await readdir(stack.settings.blobDir, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile());
}

const download = (path, sink, requestId) =>
    downloadFromPc(ann.client, engineFor(ann), { requestId, deviceId, path }, sink);

describe('with the real agent', () => {
    test('lists drives and folders, sorted, paged and filtered, and leaves no request behind', async () => {
        expect((await list('')).entries).toMatchObject([
            { name: 'work', kind: 'drive' },
            { name: 'scans', kind: 'drive' },
        ]);
        expect(namesOf(await list('work'))).toEqual(['Plans', 'shortcut', 'empty.txt', 'video.mp4']);
        expect((await list('work/shortcut')).entries).toMatchObject([{ name: 'R&D #2 + 15%.txt', sizeBytes: 4 }]);

        const first = await list('scans');
        const second = await list('scans', { after: first.next });
        expect([...namesOf(first), ...namesOf(second)]).toEqual(Array.from({ length: 620 }, (_, i) => `${i + 1}.tif`));
        expect(second).toMatchObject({ total: 620, next: null });
        expect(namesOf(await list('scans', { filter: '619.TIF' }))).toEqual(['619.tif']);
        expect((await stack.db.relayRequests.get()).size).toBe(0);
    });

    test('a download is unchanged and logged, and its temporary blob is gone', async () => {
        const requestId = randomUUID();
        const [plan, empty] = [memorySink(), memorySink()];
        await download('work/Plans/R&D #2 + 15%.txt', plan, requestId);
        await download('work/empty.txt', empty, requestId);
        expect(plan.bytes().toString()).toBe('plan');
        expect(empty.state).toBe('finished');
        expect(await logged('R&D #2 + 15%.txt')).toMatchObject([
            { direction: 'download', userId: ann.id, sizeBytes: 4 },
        ]);
        expect(await logged('empty.txt')).toHaveLength(1);
        expect(await storedFiles()).toEqual([]);
    });

    test('the sweep removes the blob of a download that was never ended', async () => {
        await request('work/shortcut/R&D #2 + 15%.txt');
        await vi.waitFor(async () => expect(await storedFiles()).toMatchObject([{ name: '0' }]), PATIENCE);
        await sweepRelay(stack.parts);
        expect(await storedFiles()).not.toEqual([]);
        stack.clock.advance(DAY_MS + 1);
        await sweepRelay(stack.parts);
        expect(await storedFiles()).toEqual([]);
    });

    test('abandoned downloads cannot pile up outside the quota', async () => {
        const draft = { companyId: company.id, ownerUserId: ann.id, purpose: 'relay', sizeBytes: 1, upload: null };
        const abandoned = Array.from({ length: 16 }, () => newBlob(stack.parts, { ...draft, id: randomUUID() }));
        await Promise.all(abandoned.map((blob) => stack.db.blobs.doc(blob.id).create(blob)));
        await request('work/empty.txt');
        expect((await stack.db.blobs.where('state', '==', 'open').get()).size).toBe(16);
    });

    test('bytes arrive while the PC still sends, and after a kill a retry fetches only the rest', async () => {
        const [requestId, sink] = [randomUUID(), memorySink()];
        const isLastChunk = ({ headers }) => headers[BLOB_HEADERS.index] === '2';
        stack.front.mishapFor = (sent) => (isLastChunk(sent) ? { kind: 'dropRequest' } : undefined);
        const first = download('work/video.mp4', sink, requestId);
        await vi.waitFor(() => expect(sink.bytes().length).toBe(2 * CHUNK_BYTES), PATIENCE);
        await serving.kill();
        stack.clock.advance(RELAY_SILENCE_MS);
        await expect(first).rejects.toThrow('The PC stopped sending the file');

        stack.clock.reset();
        serving = await pc.serve('work', 'scans');
        await download('work/video.mp4', sink, requestId);
        expect(sink.bytes().equals(VIDEO)).toBe(true);
        expect(await logged('video.mp4')).toMatchObject([{ sizeBytes: VIDEO.length }]);
        expect(await storedFiles()).toEqual([]);
    });

    test.each([
        'work/../private/salary.txt',
        'work/way out/salary.txt',
        'work/.ssh/key',
        'work/AppData/cookies',
        'work/disguised',
        'work/pipe',
        'work/socket',
        'work/Plans',
        'private/salary.txt',
    ])('refuses to send %s', async (path) => {
        await expect(request(path)).rejects.toThrow('does not offer it');
        expect(await logged(path.split('/').at(-1))).toEqual([]);
    });

    test.each(['work/..', 'work/way out', 'work/.ssh', 'work/pipe'])('refuses to list %s', async (path) => {
        await expect(list(path)).rejects.toThrow('does not offer it');
    });

    test('refuses a file over the limit, naming it', async () => {
        await truncate(path.join(pc.dir, 'scans/1.tif'), 5_000_000_001);
        await expect(request('scans/1.tif')).rejects.toThrow('at most 5 GB');
    });

    test('neither a colleague nor an admin reaches or removes the PC', async () => {
        for (const other of [await company.addUser('bob'), company.admin]) {
            await expect(list('work', {}, other)).rejects.toThrow('not among your PCs');
            await expect(request('work/video.mp4', other)).rejects.toThrow('not among your PCs');
            await expect(pcsOf({ ...other, id: ann.id })).rejects.toMatchObject({ code: 'forbidden' });
            await other.call('removePc', { deviceId });
        }
        expect(await pcsOf(ann)).toHaveLength(1);
    });

    test("the company's switch stops listings, downloads and new PCs", async () => {
        await company.admin.call('setPolicy', { remoteAccess: false });
        await expect(list('work')).rejects.toThrow(REMOTE_ACCESS_OFF);
        await expect(request('work/video.mp4')).rejects.toThrow(REMOTE_ACCESS_OFF);
        await expect(ann.call('registerPc', { relayChannel: randomUUID() })).rejects.toThrow(REMOTE_ACCESS_OFF);
        await company.admin.call('setPolicy', { remoteAccess: true });
        expect((await list('')).total).toBe(2);
    });

    test('silence means offline, and an agent that was wrongly marked offline reports back', async () => {
        stack.clock.advance(PC_SILENCE_MS);
        await expect(list('work')).rejects.toMatchObject({ code: 'pc_offline' });
        const presence = stack.db.pcSessions.doc(deviceId);
        await presence.update({ online: false });
        await vi.waitFor(async () => expect((await presence.get()).data().online).toBe(true), PATIENCE);
    });

    test('a second serve takes over and withholds its own settings, and removing the PC stops it', async () => {
        const second = await pc.serve();
        expect(await serving.ended).toMatchObject({ code: 1, stderr: expect.stringContaining('has taken over') });
        expect(namesOf(await list('Home'))).toEqual(['private', 'scans', 'work']);
        await expect(request('Home/settings/settings.json')).rejects.toThrow('does not offer it');

        await ann.call('removePc', { deviceId });
        expect(await second.ended).toMatchObject({ code: 1, stderr: expect.stringContaining('was signed out') });
        expect(await pcsOf(ann)).toEqual([]);
    });
});

describe('rules', () => {
    const DENIED = { code: 'permission-denied' };
    let cai, phone, ownId, others;
    beforeAll(async () => {
        cai = await company.addUser('cai');
        phone = await signedInClient(stack, cai.login, newDevice({ type: 'ios' }));
        ({ deviceId: ownId } = await cai.call('registerPc', { relayChannel: randomUUID() }));
        others = [phone, ann.client, company.admin.client];
    });

    test('a PC writes only its own presence, and only with the time of the server', async () => {
        await writePresence(cai.client, ownId, true);
        const beat = { online: true, lastSeenAt: serverTimestamp() };
        const own = doc(cai.client.firestore, 'pcSessions', ownId);
        await expect(updateDoc(own, { ...beat, userId: ann.id })).rejects.toMatchObject(DENIED);
        await expect(updateDoc(own, { lastSeenAt: new Date(2100, 0) })).rejects.toMatchObject(DENIED);
        const invented = doc(cai.client.firestore, 'pcSessions', randomUUID());
        await expect(setDoc(invented, { ...beat, userId: cai.id })).rejects.toMatchObject(DENIED);
        for (const other of others) {
            await expect(writePresence(other, ownId, false)).rejects.toMatchObject({ code: 'forbidden' });
        }
        await expect(phone.call('registerPc', { relayChannel: randomUUID() })).rejects.toThrow('Only a PC');
    });

    test('a request is read and answered by its PC alone, and written by no client', async () => {
        const asking = phone.call('listPcFolder', { deviceId: ownId, path: '' });
        const { id } = await vi.waitUntil(async () => (await stack.db.relayRequests.get()).docs[0], PATIENCE);
        const reply = { requestId: id, answer: { kind: 'list', entries: [], total: 0, next: null } };
        for (const other of others) {
            await expect(getDoc(doc(other.firestore, 'relayRequests', id))).rejects.toMatchObject(DENIED);
            await expect(other.call('answerPcRequest', reply)).rejects.toMatchObject({ code: 'not_found' });
        }
        const own = doc(cai.client.firestore, 'relayRequests', id);
        expect((await getDoc(own)).exists()).toBe(true);
        await expect(updateDoc(own, { answer: reply.answer })).rejects.toMatchObject(DENIED);
        await cai.call('answerPcRequest', reply);
        expect((await asking).total).toBe(0);
    });
});
