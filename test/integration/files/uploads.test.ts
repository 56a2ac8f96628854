import { randomBytes, randomUUID } from 'node:crypto';

import { restoreEntries, trashEntries, versionsQuery } from '@stowgate/client';
import { inGroupsOf } from '@stowgate/shared';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

import { newCompany, newDevice, signedInClient } from '../../support/company';
import { download, upload } from '../../support/files';
import { startTestStack } from '../../support/stack';
import { expectUsageExact } from '../../support/usage';
import { complete, fileRef, MB, mkdir, namesIn, refused, request, rowsOf, stage } from './steps';

const stack = await startTestStack({ instances: 2 });
afterAll(stack.stop);
const company = await newCompany(stack);
afterEach(() => expectUsageExact(stack, company.id));
const [ann, bob] = await Promise.all([company.addUser('ann'), company.addUser('bob')]);
const team = await company.addSharedFolder('Team', [
    [ann, 'upload'],
    [bob, 'upload'],
]);
const text = Buffer.from;
const replace = async (person, folderId, name, bytes) =>
    complete(person, await stage(stack, person, bytes, { folderId, name, onClash: 'replace' }));

describe('names', () => {
    test('awkward names are the same in the list, the log and the download', async () => {
        const names = ['15%off.txt', 'a%20b.txt', 'R&D #2 + notes;v1.pdf', 'site 🚧.jpg', '見積書.pdf'];
        const folderId = await mkdir(ann, ann.myBoxId, 'Awkward');
        const files = await Promise.all(names.map((name) => upload(ann, folderId, name, text(name))));
        expect(await namesIn(ann, folderId)).toEqual(names);
        expect((await Promise.all(files.map(({ fileId }) => download(ann, fileId)))).map(String)).toEqual(names);
        const logged = await rowsOf(stack.db.transferEvents, 'userId', ann.id);
        expect(logged.map(({ fileName }) => fileName).sort()).toEqual([...names, ...names].sort());
    });

    test('a decomposed name opens, and clashes with its composed form', async () => {
        const first = await upload(ann, ann.myBoxId, 'Mu\u0308hle.txt', text('first'));
        const second = await upload(ann, ann.myBoxId, 'M\u00fchle.txt', text('second'));
        expect([first.name, second.name]).toEqual(['M\u00fchle.txt', 'M\u00fchle (2).txt']);
        const { reached } = await ann.call('followPath', { path: '/My Box/mu\u0308hle.TXT' });
        expect(String(await download(ann, reached.id))).toBe('first');
    });

    test('names clash without regard to case, and with folders, which are never replaced', async () => {
        await upload(ann, ann.myBoxId, 'Plan.md', text('1'));
        expect(await upload(ann, ann.myBoxId, 'plan.md', text('2'))).toMatchObject({ name: 'plan (2).md' });
        await mkdir(ann, ann.myBoxId, 'Notes');
        expect(await replace(ann, ann.myBoxId, 'notes', text('3'))).toMatchObject({ name: 'notes (2)' });
    });

    test('two photos of one name in one batch are both kept', async () => {
        const items = await Promise.all(
            ['beach', 'hills'].map((photo) => stage(stack, ann, text(photo), { name: 'IMG_0042.HEIC' })),
        );
        const { results } = await ann.call('completeUpload', { items });
        expect(results.map(({ name }) => name)).toEqual(['IMG_0042.HEIC', 'IMG_0042 (2).HEIC']);
        expect(String(await download(ann, results[1].fileId))).toBe('hills');
    });

    test('uploads that race for one name on two instances each get their own', async () => {
        const people = [ann, bob, ann, bob, ann, bob];
        const staged = await Promise.all(
            people.map((who) => stage(stack, who, text('x'), { folderId: team, name: 'race.txt' })),
        );
        const results = await Promise.all(people.map((who, index) => complete(who, staged[index])));
        expect(results.map(({ name }) => name).sort()).toEqual([
            ...[2, 3, 4, 5, 6].map((copy) => `race (${copy}).txt`),
            'race.txt',
        ]);
    });
});

describe('quota', () => {
    test('check 1: with 950 MB of 1 GB used, 100 MB is refused and nothing changes', async () => {
        const full = await (await newCompany(stack)).addUser('full', { quotaBytes: 1000 * MB });
        await stack.db.users.doc(full.id).update({ usedBytes: 950 * MB });
        expect(await request(full, { sizeBytes: 100 * MB })).toMatchObject(
            refused('quota_exceeded', 'Not enough space: 50 MB free'),
        );
        expect(await full.stored()).toMatchObject({ usedBytes: 950 * MB, reservedBytes: 0 });
        expect(await request(full, { sizeBytes: 50 * MB })).toMatchObject({ state: 'new' });
    });

    test('with 10 MB free, one of three 8 MB uploads is accepted, and any device can cancel it', async () => {
        const cat = await company.addUser('cat', { quotaBytes: 10 * MB });
        const answers = await Promise.all([1, 2, 3].map(() => request(cat, { sizeBytes: 8 * MB })));
        expect(answers.map(({ state, refusal }) => state ?? refusal.message).sort()).toEqual([
            'Not enough space: 2 MB free',
            'Not enough space: 2 MB free',
            'new',
        ]);

        const { item } = answers.find(({ state }) => state);
        const phone = await signedInClient(stack, cat.login, newDevice({ name: 'Phone', type: 'ios' }));
        const { uploads } = await phone.call('listUploads', {});
        expect(uploads).toMatchObject([{ uploadId: item.uploadId, sizeBytes: 8 * MB, deviceName: 'Test PC' }]);
        await Promise.all([phone, cat].map(({ call }) => call('cancelUpload', { items: [item, item] })));
        expect(await cat.stored()).toMatchObject({ reservedBytes: 0 });
        expect(await request(cat, item)).toMatchObject(refused('cancelled'));
    });

    test('unfinished uploads are listed a page at a time', async () => {
        const { admin } = await newCompany(stack);
        const items = Array.from({ length: 201 }, () => ({
            uploadId: randomUUID(),
            folderId: admin.myBoxId,
            name: 'a',
            sizeBytes: 1,
        }));
        await Promise.all(inGroupsOf(200, items).map((group) => admin.call('requestUpload', { items: group })));
        const first = await admin.call('listUploads', {});
        const second = await admin.call('listUploads', { after: first.uploads.at(-1).uploadId });
        expect([first.more, second.more]).toEqual([true, false]);
        const idsOf = (uploads) => uploads.map(({ uploadId }) => uploadId);
        expect(idsOf([...first.uploads, ...second.uploads])).toEqual(idsOf(items).sort());
    });

    test('fill, delete, fill again: the restore is refused', async () => {
        const dan = await company.addUser('dan', { quotaBytes: MB });
        const first = fileRef(await upload(dan, dan.myBoxId, 'first.bin', randomBytes(MB)));
        await trashEntries(dan, [first]);
        await upload(dan, dan.myBoxId, 'second.bin', randomBytes(MB));
        expect(await restoreEntries(dan, [first])).toMatchObject([
            refused('quota_exceeded', 'Not enough space: 0 B free'),
        ]);
    });

    test("deleting a colleague's file gives the colleague the space back", async () => {
        const file = await upload(bob, team, 'bobs.bin', randomBytes(500));
        const before = await Promise.all([ann.stored(), bob.stored()]);
        await trashEntries(ann, [fileRef(file)]);
        expect((await ann.stored()).usedBytes).toBe(before[0].usedBytes);
        expect((await bob.stored()).usedBytes).toBe(before[1].usedBytes - 500);
    });
});

describe('repeats and refusals', () => {
    test('a lost reply to completeUpload leaves one file, one charge and one log row', async () => {
        const staged = await stage(stack, ann, text('once'), { name: 'once.txt' });
        expect(await request(ann, staged)).toMatchObject({ state: 'resumed' });
        stack.front.mishapFor = ({ url }) => (url.endsWith('/completeUpload') ? { kind: 'dropReply' } : undefined);
        await expect(complete(ann, staged)).rejects.toMatchObject({ code: 'unreachable' });
        stack.front.mishapFor = () => undefined;

        const answer = await complete(ann, staged);
        expect(await request(ann, staged)).toMatchObject({ state: 'completed', ...answer });
        await ann.call('cancelUpload', { items: [staged] });
        expect(await rowsOf(stack.db.files, 'storageRef', staged.uploadId)).toMatchObject([
            { id: answer.fileId, name: 'once.txt' },
        ]);
        expect(await rowsOf(stack.db.transferEvents, 'fileName', 'once.txt')).toMatchObject([
            { direction: 'upload', userName: 'Ann', deviceType: 'pc', sizeBytes: 4 },
        ]);
        expect(String(await download(ann, answer.fileId))).toBe('once');
    });

    test('completions that race, or come twice in a batch, make one file', async () => {
        const staged = await stage(stack, ann, text('twice'), { name: 'twice.txt' });
        const replies = await Promise.all([1, 2, 3].map(() => ann.call('completeUpload', { items: [staged, staged] })));
        const [file, ...others] = await rowsOf(stack.db.files, 'storageRef', staged.uploadId);
        expect(others).toEqual([]);
        expect(replies.flatMap(({ results }) => results)).toEqual(
            Array(6).fill({ fileId: file.id, name: 'twice.txt' }),
        );
    });

    test('each limit refuses its own item at once, and names itself', async () => {
        const item = (fields) => ({
            uploadId: randomUUID(),
            folderId: bob.myBoxId,
            name: 'a',
            sizeBytes: 1,
            ...fields,
        });
        const items = [
            item({ sizeBytes: 5000 * MB + 1 }),
            item({ name: 'é'.repeat(128) }),
            item({ name: '../a' }),
            item({ sizeBytes: 5000 * MB }),
        ];
        expect((await bob.call('requestUpload', { items })).results).toMatchObject([
            refused('over_limit', 'A file can be at most 5 GB'),
            refused('invalid', 'A name can be at most 255 bytes long'),
            refused('invalid'),
            { state: 'new' },
        ]);
    });

    test('a malformed call is refused and changes nothing', async () => {
        const good = { uploadId: randomUUID(), folderId: ann.myBoxId, name: 'a', sizeBytes: 1 };
        const batches = [
            [],
            'a',
            [good, { ...good, sizeBytes: -1 }],
            [good, { ...good, folderId: '../users' }],
            Array(201).fill(good),
        ];
        for (const items of batches) {
            const reply = await stack.post('requestUpload', { items }, { idToken: await ann.idToken() });
            expect(reply).toMatchObject({ status: 400, ...refused('invalid') });
        }
        expect((await stack.db.blobs.doc(good.uploadId).get()).exists).toBe(false);
    });

    test("someone else's upload id, a wrong checksum and missing bytes are refused, and change nothing", async () => {
        const staged = await stage(stack, ann, text('mine'), { folderId: team, name: 'mine.txt' });
        expect(await request(bob, staged)).toMatchObject(refused('forbidden'));
        expect(await complete(bob, staged)).toMatchObject(refused('forbidden'));
        await expect(bob.call('cancelUpload', { items: [staged] })).rejects.toMatchObject({ code: 'forbidden' });
        expect(await request(ann, { ...staged, sizeBytes: 5 })).toMatchObject(refused('source_changed'));
        expect(await complete(ann, { ...staged, checksum: '0'.repeat(64) })).toMatchObject(refused('source_changed'));
        const { item: unsent } = await request(ann, { sizeBytes: 4 });
        expect(await complete(ann, { ...staged, ...unsent })).toMatchObject(refused('not_ready'));
        expect(await complete(ann, staged)).toMatchObject({ name: 'mine.txt' });
    });

    test('an upload does not complete once its right is gone', async () => {
        const folderId = await company.addSharedFolder('Fleeting', [[ann, 'upload']]);
        const staged = await stage(stack, ann, text('late'), { folderId });
        await company.addSharedFolder('Fleeting', [[ann, 'download']], folderId);
        expect(await complete(ann, staged)).toMatchObject(refused('forbidden'));
    });
});

describe('versions', () => {
    test('Replace keeps the last ten contents outside the quota, also within one batch', async () => {
        const first = await stage(stack, ann, text('v0'), { name: 'draft.txt' });
        const { fileId } = await complete(ann, first);
        const items = await Promise.all(
            Array.from({ length: 11 }, (_item, index) =>
                stage(stack, ann, text(`v${index + 1}`), { name: 'Draft.txt', onClash: 'replace' }),
            ),
        );
        await ann.call('completeUpload', { items });
        expect(await replace(ann, ann.myBoxId, 'draft.txt', text('v12'))).toEqual({ fileId, name: 'draft.txt' });

        const versions = await ann.client.readQuery(versionsQuery({ id: fileId, rootId: ann.myBoxId }));
        expect(versions.map(({ id }) => id)).toEqual(
            items
                .slice(1)
                .reverse()
                .map(({ uploadId }) => uploadId),
        );
        expect((await stack.db.blobs.doc(first.uploadId).get()).data().state).toBe('dead');
        expect(String(await download(ann, fileId))).toBe('v12');
    });

    test('restoring a version swaps it with the content, and checks the quota of whoever uploaded it', async () => {
        const eve = await company.addUser('eve', { quotaBytes: MB });
        const rootId = await company.addSharedFolder('Deals', [
            [ann, 'upload'],
            [eve, 'upload'],
        ]);
        const original = randomBytes(0.6 * MB);
        const { fileId } = await replace(eve, rootId, 'deal.doc', original);
        await replace(ann, rootId, 'deal.doc', text('shorter'));
        const versions = () => ann.client.readQuery(versionsQuery({ id: fileId, rootId }));
        const [{ id: versionId }] = await versions();

        const { item } = await request(eve, { sizeBytes: 0.5 * MB });
        await expect(ann.call('restoreVersion', { fileId, versionId })).rejects.toThrow(
            'Not enough space: 500 KB free for Eve',
        );
        await eve.call('cancelUpload', { items: [item] });
        const other = await upload(bob, bob.myBoxId, 'other.doc', text('other'));
        await expect(bob.call('restoreVersion', { fileId: other.fileId, versionId })).rejects.toMatchObject({
            code: 'not_found',
        });

        // A repeat of the call commits between the first one's reads of the file and of Eve's usage.
        const { getAll } = stack.parts.db;
        const reads = vi.spyOn(stack.parts.db, 'getAll').mockImplementation(async (...refs) => {
            if (refs.some(({ id }) => id === eve.id)) {
                reads.mockRestore();
                await ann.call('restoreVersion', { fileId, versionId });
            }
            return getAll(...refs);
        });
        await ann.call('restoreVersion', { fileId, versionId });
        expect(stack.parts.db.getAll).toBe(getAll);
        expect((await download(ann, fileId)).equals(original)).toBe(true);
        expect(await versions()).toMatchObject([{ sizeBytes: 7, uploadedByName: 'Ann' }]);
        expect(await rowsOf(stack.db.auditEvents, 'targetId', fileId)).toMatchObject([
            { action: 'Restored version of file' },
        ]);
    });
});
