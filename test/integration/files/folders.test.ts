import { randomUUID } from 'node:crypto';

import {
    createFolderMaker,
    emptyTrash,
    moveEntries,
    purgeEntries,
    restoreEntries,
    trashEntries,
    trashQuery,
} from '@stowgate/client';
import { renameEntry } from '@stowgate/server/features/files/application/renameEntry';
import { settleTrash } from '@stowgate/server/features/files/application/settleTrash';
import { sweepFiles } from '@stowgate/server/features/files/application/sweepFiles';
import { trashEntries as trashOnServer } from '@stowgate/server/features/files/application/trashEntries';
import { sweep } from '@stowgate/server/jobs/sweep';
import { withFaults } from '@stowgate/dev/server/storeFaults';
import { DAY_MS } from '@stowgate/shared';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { newCompany } from '../../support/company';
import { download, upload } from '../../support/files';
import { startTestStack } from '../../support/stack';
import { expectUsageExact, storedTree } from '../../support/usage';
import { complete, fileRef, folderRef, MB, mkdir, namesIn, outOfTime, refused, request, rowsOf, stage } from './steps';

const TREE_FILES = Number(process.env.TREE_FILES ?? 60);

const stack = await startTestStack({
    instances: 2,
    adjust: (parts) => ({ ...parts, blobStore: withFaults(parts.blobStore) }),
});
afterAll(stack.stop);
const company = await newCompany(stack);
afterEach(() => {
    stack.clock.reset();
    return expectUsageExact(stack, company.id);
});
const ann = await company.addUser('ann');
const top = (...names) => mkdir(ann, ann.myBoxId, ...names);
const put = (folderId, name, size = 10, person = ann) => upload(person, folderId, name, Buffer.alloc(size, name));
const levels = (count) => Array(count).fill('down');
const TOO_DEEP = 'Folders can be at most 50 levels deep';

describe('folders', () => {
    test('a repeated createFolder makes one folder, and another of the name is refused', async () => {
        const wanted = { requestId: randomUUID(), parentId: await top('Making'), name: 'Plans ' };
        const [first, second] = await Promise.all([ann.call('createFolder', wanted), ann.call('createFolder', wanted)]);
        expect(second).toEqual(first);
        await expect(
            ann.call('createFolder', { ...wanted, requestId: randomUUID(), name: 'plans ' }),
        ).rejects.toMatchObject({
            details: { code: 'conflict', field: 'name' },
        });
        await mkdir(ann, wanted.parentId, 'Acme Inc.');
        expect(await namesIn(ann, wanted.parentId)).toEqual(['Acme Inc.', 'Plans ']);
    });

    test('two jobs that make the same tree at once get the same folders', async () => {
        const parentId = await top('Tree');
        const paths = [['a', 'b', 'c'], ['A', 'd'], ['e'], []];
        const makeAll = (make) => Promise.all(paths.map((path) => make(parentId, path)));
        const [first, second] = await Promise.all([1, 2].map(() => makeAll(createFolderMaker(ann))));
        expect(second).toEqual(first);
        expect(await namesIn(ann, parentId)).toEqual(['a', 'e']);
        await put(parentId, 'f');
        await expect(mkdir(ann, parentId, 'f', 'g')).rejects.toThrow('"f" is a file, not a folder');
    });

    test('a listing sorts by name, time or size, either way, with folders first', async () => {
        const id = await top('Sorted');
        for (const name of ['Zoo', 'ant']) await mkdir(ann, id, name);
        for (const [name, size] of [
            ['scan 10', 2],
            ['Scan 2', 3],
            ['agenda', 1],
        ])
            await put(id, name, size);
        const sorted = (by, direction) => namesIn(ann, id, { order: { by, direction } });
        expect(await sorted('name', 'asc')).toEqual(['ant', 'Zoo', 'agenda', 'Scan 2', 'scan 10']);
        expect(await sorted('name', 'desc')).toEqual(['Zoo', 'ant', 'scan 10', 'Scan 2', 'agenda']);
        expect(await sorted('modified', 'asc')).toEqual(['Zoo', 'ant', 'scan 10', 'Scan 2', 'agenda']);
        expect(await sorted('modified', 'desc')).toEqual(['ant', 'Zoo', 'agenda', 'Scan 2', 'scan 10']);
        expect(await sorted('size', 'asc')).toEqual(['ant', 'Zoo', 'agenda', 'scan 10', 'Scan 2']);
        expect(await sorted('size', 'desc')).toEqual(['ant', 'Zoo', 'Scan 2', 'scan 10', 'agenda']);
    });

    test('a rename may change only the case, may not take a name, and frees the old one', async () => {
        const id = await top('Renaming');
        const [x, y] = (await Promise.all([put(id, 'x.md'), put(id, 'y.md')])).map(fileRef);
        await ann.call('renameEntry', { ...x, name: 'X.md' });
        await expect(ann.call('renameEntry', { ...y, name: 'x.MD' })).rejects.toMatchObject({ code: 'conflict' });
        await ann.call('renameEntry', { ...y, name: 'z.pdf' });
        await put(id, 'y.md');
        expect(await namesIn(ann, id)).toEqual(['X.md', 'y.md', 'z.pdf']);
        expect(await ann.client.readDocument('files', y.id)).toMatchObject({ mime: 'application/pdf' });
    });

    test('a move keeps both on a clash, stays in its root, and leaves roots alone', async () => {
        const [from, to] = await Promise.all([top('From'), top('To')]);
        const [moved] = (await Promise.all([put(from, 'a.txt'), put(to, 'a.txt')])).map(fileRef);
        expect(await moveEntries(ann, [moved, moved], to)).toEqual(Array(2).fill({ folderId: to, name: 'a (2).txt' }));
        expect(await put(from, 'a.txt')).toMatchObject({ name: 'a.txt' });
        const shared = await company.addSharedFolder('Elsewhere', [[ann, 'upload']]);
        expect(await moveEntries(ann, [moved], shared)).toMatchObject([refused('invalid')]);
        expect(await trashEntries(ann, [folderRef(shared), folderRef(ann.myBoxId)])).toMatchObject(
            Array(2).fill(refused('forbidden')),
        );
    });

    test('a folder cannot be moved into itself, even by two racing moves', async () => {
        const intoItself = refused('invalid', 'A folder cannot be moved into itself');
        const [outer, inner] = [await top('Outer'), await top('Outer', 'Middle', 'Inner')];
        for (const target of [outer, inner])
            expect(await moveEntries(ann, [folderRef(outer)], target)).toMatchObject([intoItself]);

        for (const round of [1, 2, 3]) {
            const make = createFolderMaker(ann);
            const [a, b, inA, inB] = await Promise.all(
                [['a'], ['b'], ['a', 'in'], ['b', 'in']].map((path) => make(outer, [`${round}`, ...path])),
            );
            const results = await Promise.all([
                moveEntries(ann, [folderRef(a)], inB),
                moveEntries(ann, [folderRef(b)], inA),
            ]);
            expect(results.flat().filter(({ refusal }) => refusal)).toMatchObject([intoItself]);
        }
    });

    test('the depth limit holds for making, moving and restoring, and names itself', async () => {
        const level48 = await top('Deep', ...levels(47));
        await expect(mkdir(ann, level48, ...levels(3))).rejects.toThrow(TOO_DEEP);

        const [branch, leaf] = [folderRef(await top('Branch')), folderRef(await top('Branch', 'Twig', 'Leaf'))];
        expect(await moveEntries(ann, [branch], level48)).toMatchObject([refused('over_limit', TOO_DEEP)]);
        await trashEntries(ann, [leaf]);
        expect(await moveEntries(ann, [branch], level48)).toEqual([{ folderId: level48, name: 'Branch' }]);
        expect(await restoreEntries(ann, [leaf])).toEqual([{ folderId: ann.myBoxId, name: 'Leaf' }]);
    });
});

describe('Trash', () => {
    test('deleting a folder stops all that is beneath it, also what came there by a move', async () => {
        const [doomed, moved, inner] = [await top('Doomed'), await top('Moved'), await top('Moved', 'Inner')];
        const file = await put(inner, 'kept.txt');
        const staged = await stage(stack, ann, Buffer.from('late'), { folderId: inner });
        await moveEntries(ann, [folderRef(moved)], doomed);
        await trashEntries(ann, [folderRef(doomed)]);

        await expect(download(ann, file.fileId)).rejects.toMatchObject({ code: 'not_found' });
        await expect(mkdir(ann, inner, 'New')).rejects.toMatchObject({ code: 'not_found' });
        expect(await request(ann, { folderId: inner, sizeBytes: 1 })).toMatchObject(refused('not_found'));
        expect(await complete(ann, staged)).toMatchObject(refused('not_found'));
        expect(await moveEntries(ann, [fileRef(file)], ann.myBoxId)).toMatchObject([refused('not_found')]);
        await trashEntries(ann, [fileRef(file), folderRef(doomed)]);
        await expectUsageExact(stack, company.id);

        await restoreEntries(ann, [folderRef(doomed), folderRef(doomed)]);
        expect(await download(ann, file.fileId)).toHaveLength(10);
    });

    test('a folder that is deleted in the middle of completeUpload takes no file', async () => {
        const staged = await stage(stack, ann, Buffer.from('late'), { folderId: await top('Midway', 'Inner') });
        const midway = folderRef(await top('Midway'));
        stack.parts.blobStore.faultFor = async () => void (await trashEntries(ann, [midway]));
        const answer = await complete(ann, staged);
        stack.parts.blobStore.faultFor = () => undefined;
        expect(answer).toMatchObject(refused('not_found'));
    });

    test('a restore goes back to its folder, or to the top if that is gone, under a free name', async () => {
        const home = await top('Home');
        const [first, second] = (await Promise.all([put(home, 'first.txt'), put(home, 'second.txt')])).map(fileRef);
        await trashEntries(ann, [first]);
        await put(home, 'first.txt');
        await trashEntries(ann, [second, folderRef(home)]);
        expect(await restoreEntries(ann, [second])).toEqual([{ folderId: ann.myBoxId, name: 'second.txt' }]);
        expect(await restoreEntries(ann, [first, folderRef(home)])).toEqual([
            { folderId: home, name: 'first (2).txt' },
            { folderId: ann.myBoxId, name: 'Home' },
        ]);
    });

    test('a change of case that meets a deletion is told that the file is gone', async () => {
        const file = fileRef(await put(await top('Case'), 'a.txt'));
        async function getAll(...refs) {
            if (refs.some(({ parent }) => parent.id === 'nameClaims')) await trashEntries(ann, [file]);
            return stack.db.getAll(...refs);
        }
        const [parts, caller] = [{ ...stack.parts, db: { ...stack.db, getAll } }, { user: await ann.stored() }];
        await expect(renameEntry(parts, caller, { ...file, name: 'A.TXT' })).rejects.toMatchObject({
            code: 'not_found',
        });
    });

    test('what was deleted in one call with its folder is restored into it', async () => {
        const folderId = await top('Together');
        const items = [fileRef(await put(folderId, 'inside.txt')), folderRef(folderId)];
        await trashEntries(ann, items);
        expect(await restoreEntries(ann, items)).toMatchObject([{ folderId }, { folderId: ann.myBoxId }]);
    });

    test(
        'a tree leaves the quota exact when deleted and restored, also when interrupted',
        { timeout: 900_000 },
        async () => {
            const people = await Promise.all(
                ['bob', 'cat'].map((name) => company.addUser(name, { quotaBytes: 10 * MB })),
            );
            const [bob, cat] = people;
            const rootId = await company.addSharedFolder(
                'Big',
                people.map((person) => [person, 'upload']),
            );
            const tree = folderRef(await mkdir(bob, rootId, 'Tree'));
            const make = createFolderMaker(bob);
            await Promise.all(
                Array.from({ length: TREE_FILES }, async (_file, index) => {
                    const folderId = await make(tree.id, [
                        `${index % Math.ceil(TREE_FILES / 250)}`,
                        ...levels(index % 7),
                    ]);
                    await put(folderId, `${index}.bin`, 1 + (index % 97), people[index % 2]);
                }),
            );
            const used = async () => (await bob.stored()).usedBytes + (await cat.stored()).usedBytes;
            const whole = await used();
            const trashPartly = async () => {
                const caller = { user: await bob.stored(), ip: '::1' };
                expect(await trashOnServer(outOfTime(stack), caller, { items: [tree] })).toMatchObject({
                    unsettledRootIds: [rootId],
                });
                while ((await used()) === whole) {
                    expect(await settleTrash(outOfTime(stack), caller, { rootId })).toEqual({ done: false });
                }
                expect(await used()).toBeGreaterThan(0);
            };
            const sweepUntilSettled = async () => {
                while ((await stack.db.trashJobs.doc(tree.id).get()).data().stage !== 'settled')
                    await sweepFiles(outOfTime(stack));
            };
            const restore = async () => {
                expect(await restoreEntries(bob, [tree])).toEqual([{ folderId: rootId, name: 'Tree' }]);
                expect(await used()).toBe(whole);
            };

            await trashPartly();
            await restore();
            for (const goOn of [sweepUntilSettled, () => trashEntries(cat, [tree])]) {
                await trashPartly();
                await Promise.all([goOn(), bob.call('settleTrash', { rootId })]);
                expect(await used()).toBe(0);
                await restore();
            }
            await expectUsageExact(stack, company.id);

            await trashEntries(bob, [tree]);
            const { item } = await request(cat, { sizeBytes: 10 * MB });
            expect(await restoreEntries(bob, [tree])).toMatchObject([
                refused('quota_exceeded', 'Not enough space: 0 B free for Cat'),
            ]);
            await cat.call('cancelUpload', { items: [item] });
            await restore();

            await trashPartly();
            await purgeEntries(bob, [tree]);
            expect(await used()).toBe(0);
            expect(await rowsOf(stack.db.files, 'rootId', rootId)).toEqual([]);
        },
    );

    test('a wide tree in a My Box gives back its own space, and not that of what was deleted before', async () => {
        const tree = folderRef(await top('Wide'));
        const make = createFolderMaker(ann);
        const { usedBytes } = await ann.stored();
        const [first] = await Promise.all(
            Array.from({ length: 40 }, async (_file, index) => put(await make(tree.id, [`${index}`]), 'a.bin')),
        );
        await trashEntries(ann, [fileRef(first), folderRef(await make(tree.id, ['1']))]);
        await trashEntries(ann, [tree]);
        expect((await ann.stored()).usedBytes).toBe(usedBytes);
        await restoreEntries(ann, [tree]);
        expect((await ann.stored()).usedBytes).toBe(usedBytes + 380);
    });

    test('emptying Trash spares what is live or was deleted later, and leaves nothing else behind', async () => {
        const own = await newCompany(stack);
        const { admin } = own;
        const inner = await mkdir(admin, admin.myBoxId, 'Old', 'Inner');
        const staged = await stage(stack, admin, Buffer.from('v1'), { folderId: inner });
        await complete(admin, staged);
        await complete(admin, await stage(stack, admin, Buffer.from('v2'), { folderId: inner, onClash: 'replace' }));
        await stack.db.blobs.doc(staged.uploadId).update({ keepUntil: new Date(Date.now() + DAY_MS) });
        const [seen, later] = (
            await Promise.all(['seen', 'later'].map((name) => put(admin.myBoxId, name, 1, admin)))
        ).map(fileRef);
        const trash = (list) => admin.client.readQuery(trashQuery(list, admin.myBoxId));
        await trashEntries(admin, [seen, folderRef(await mkdir(admin, admin.myBoxId, 'Old'))]);
        const [newest] = await trash('folders');
        expect(await purgeEntries(admin, [later])).toMatchObject([refused('conflict', '"later" is not in Trash')]);
        await trashEntries(admin, [later]);

        await emptyTrash(admin, admin.myBoxId, newest.deletedAt);
        expect(await trash('files')).toMatchObject([{ name: 'later', deletedByName: admin.name }]);
        expect(await purgeEntries(admin, [later, later, seen])).toEqual([{}, {}, {}]);
        stack.clock.advance(DAY_MS / 2);
        await sweep(stack.parts);
        expect(await storedTree(stack, own.id)).toMatchObject({
            folders: [{ name: 'My Box' }],
            files: [],
            fileVersions: [],
            nameClaims: [],
            trashJobs: [],
            blobs: [],
        });
    });

    test('the sweep takes idle uploads after 7 days, and Trash and versions after 30', async () => {
        const dan = await company.addUser('dan');
        const folderId = await mkdir(dan, dan.myBoxId, 'Old');
        const [loose] = await Promise.all([put(dan.myBoxId, 'loose', 1, dan), put(folderId, 'inside', 1, dan)]);
        await trashEntries(dan, [fileRef(loose), folderRef(folderId)]);
        const linked = await stage(stack, dan, Buffer.from('v1'));
        const { fileId } = await complete(dan, linked);
        await stack.db.blobs.doc(linked.uploadId).update({ keepUntil: new Date(Date.now() + 40 * DAY_MS) });
        await complete(dan, await stage(stack, dan, Buffer.from('v2'), { onClash: 'replace' }));
        await request(dan, { sizeBytes: 100 });
        const afterDays = async (days) => {
            stack.clock.set(new Date(Date.now() + days * DAY_MS));
            await sweepFiles(stack.parts);
            const counts = ['files', 'folders', 'fileVersions'].map(
                async (name) => (await rowsOf(stack.db[name], 'rootId', dan.myBoxId)).length,
            );
            const [files, folders, versions] = await Promise.all(counts);
            return { reserved: (await dan.stored()).reservedBytes, files, folders, versions };
        };

        expect(await afterDays(6.9)).toEqual({ reserved: 100, files: 3, folders: 2, versions: 1 });
        expect(await afterDays(7.1)).toEqual({ reserved: 0, files: 3, folders: 2, versions: 1 });
        expect(await afterDays(29.9)).toEqual({ reserved: 0, files: 3, folders: 2, versions: 1 });
        expect(await afterDays(30.1)).toEqual({ reserved: 0, files: 1, folders: 1, versions: 0 });
        expect((await stack.db.blobs.doc(linked.uploadId).get()).data()).toMatchObject({
            state: 'dead',
            keepUntil: expect.any(Date),
        });
        stack.clock.reset();
        expect(String(await download(dan, fileId))).toBe('v2');
    });
});
