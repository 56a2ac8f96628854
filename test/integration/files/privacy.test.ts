import { randomUUID } from 'node:crypto';

import { moveEntries, purgeEntries, restoreEntries, trashEntries, trashQuery, versionsQuery } from '@stowgate/client';
import { afterAll, describe, expect, test } from 'vitest';

import { newCompany } from '../../support/company';
import { upload } from '../../support/files';
import { startTestStack } from '../../support/stack';
import { storedTree } from '../../support/usage';
import { complete, fileRef, folderRef, mkdir, rowsOf, stage } from './steps';

const stack = await startTestStack();
afterAll(stack.stop);
const [company, rival] = await Promise.all([newCompany(stack), newCompany(stack, 'Rival')]);
const [ann, bob, viewer] = await Promise.all(['ann', 'bob', 'viewer'].map((name) => company.addUser(name)));
const team = await company.addSharedFolder('Team', [
    [ann, 'upload'],
    [viewer, 'download'],
]);
const put = (folderId, name, person = ann) => upload(person, folderId, name, Buffer.from(name));
const signedOut = { idToken: async () => '' };

/** A root with a folder, a file with an earlier version, and a file and a folder in Trash. */
async function furnish(rootId) {
    const [folderId, binnedId] = await Promise.all([mkdir(ann, rootId, 'Papers'), mkdir(ann, rootId, 'Binned')]);
    const first = await stage(stack, ann, Buffer.from('v1'), { folderId });
    const { fileId } = await complete(ann, first);
    await complete(ann, await stage(stack, ann, Buffer.from('v2'), { folderId, onClash: 'replace' }));
    const trashed = fileRef(await put(folderId, 'old.txt'));
    await trashEntries(ann, [trashed, folderRef(binnedId)]);
    return { rootId, folderId, binnedId, fileId, versionId: first.uploadId, trashed };
}
const [myBox, shared] = await Promise.all([furnish(ann.myBoxId), furnish(team)]);

async function firestore(person, method, path, body?) {
    const { firestoreUrl, projectId } = stack.settings;
    const idToken = await person.idToken();
    const response = await fetch(`${firestoreUrl}/v1/projects/${projectId}/databases/(default)/documents${path}`, {
        method,
        headers: idToken ? { authorization: `Bearer ${idToken}` } : {},
        body: body && JSON.stringify(body),
    });
    return response.status;
}

function reads(person, { rootId, folderId, fileId, versionId, trashed }) {
    const where = { fieldFilter: { field: { fieldPath: 'rootId' }, op: 'EQUAL', value: { stringValue: rootId } } };
    return Promise.all([
        ...[`/folders/${folderId}`, `/files/${fileId}`, `/files/${trashed.id}`, `/fileVersions/${versionId}`].map(
            (path) => firestore(person, 'GET', path),
        ),
        ...['folders', 'files', 'fileVersions'].map((collectionId) =>
            firestore(person, 'POST', ':runQuery', { structuredQuery: { from: [{ collectionId }], where } }),
        ),
    ]);
}

/** The code with which each call that changes something is refused. */
async function changes(person, { rootId, folderId, fileId, versionId, trashed }) {
    const idToken = await person.idToken();
    const file = fileRef({ fileId });
    const calls = {
        requestUpload: { items: [{ uploadId: randomUUID(), folderId, name: 'x', sizeBytes: 1 }] },
        createFolder: { requestId: randomUUID(), parentId: folderId, name: 'x' },
        ensureFolders: { items: [{ parentId: rootId, name: 'Papers' }] },
        renameEntry: { ...file, name: 'x' },
        moveEntries: { items: [file], toFolderId: person.myBoxId ?? rootId },
        trashEntries: { items: [folderRef(folderId)] },
        restoreEntries: { items: [trashed] },
        purgeEntries: { items: [trashed] },
        emptyTrash: { rootId, deletedUpTo: new Date() },
        settleTrash: { rootId },
        restoreVersion: { fileId, versionId },
    };
    const replies = await Promise.all(
        Object.entries(calls).map(([name, input]) => stack.post(name, input, { idToken })),
    );
    return replies.map(({ refusal, result }) => (refusal ?? result?.results?.[0].refusal)?.code);
}

describe('who may do what', () => {
    test.each([
        ['a colleague', 'a My Box', bob, myBox, 'forbidden'],
        ['an admin', 'a My Box', company.admin, myBox, 'forbidden'],
        ['another company', 'a My Box', rival.admin, myBox, 'not_found'],
        ['a signed-out caller', 'a My Box', signedOut, myBox, 'signed_out'],
        ['an admin with no grant', 'a shared folder', company.admin, shared, 'forbidden'],
    ])('%s can neither read nor change %s, its Trash or its versions', async (_who, _what, person, root, code) => {
        const { isLive, ...before } = await storedTree(stack, company.id);
        expect(new Set(await reads(person, root))).toEqual(new Set([403]));
        expect(new Set(await changes(person, root))).toEqual(new Set([code]));
        expect(await firestore(person, 'DELETE', `/files/${root.fileId}`)).toBe(403);
        expect(await storedTree(stack, company.id)).toMatchObject(before);
    });

    test('a member without the upload right reads, and changes nothing', async () => {
        expect(new Set(await reads(viewer, shared))).toEqual(new Set([200]));
        expect(await viewer.client.readQuery(trashQuery('files', team))).toHaveLength(1);
        expect(await viewer.client.readQuery(versionsQuery({ id: shared.fileId, rootId: team }))).toHaveLength(1);
        expect(new Set(await changes(viewer, shared))).toEqual(new Set(['forbidden']));
    });

    test("the owner reads a My Box, but only the server writes it or reads the server's own records", async () => {
        expect(new Set(await reads(ann, myBox))).toEqual(new Set([200]));
        const [claim] = await rowsOf(stack.db.nameClaims, 'holder.id', myBox.fileId);
        const closed = [`/blobs/${myBox.versionId}`, `/trashJobs/${myBox.binnedId}`, `/nameClaims/${claim.id}`];
        const readable = [
            `/files/${myBox.fileId}`,
            `/files/${randomUUID()}`,
            `/folders/${myBox.binnedId}`,
            `/fileVersions/${myBox.versionId}`,
            `/users/${ann.id}`,
        ];
        const fields = { rootId: { stringValue: ann.myBoxId }, usedBytes: { integerValue: 0 } };
        const statuses = await Promise.all([
            ...closed.map((path) => firestore(ann, 'GET', path)),
            ...[...closed, ...readable].flatMap((path) => [
                firestore(ann, 'PATCH', path, { fields }),
                firestore(ann, 'DELETE', path),
            ]),
        ]);
        expect(new Set(statuses)).toEqual(new Set([403]));
    });

    test("a group's permission governs new folders in shared folders, and not in My Box", async () => {
        const groupId = await company.addGroup({ name: 'Temps', canCreateFolder: false });
        const temp = await company.addUser('temp', { groupId });
        const rootId = await company.addSharedFolder('Inbox', [
            [groupId, 'upload'],
            [ann, 'upload'],
        ]);
        await expect(mkdir(temp, rootId, 'New')).rejects.toMatchObject({ code: 'forbidden' });
        const existing = await mkdir(ann, rootId, 'Existing');
        expect(await mkdir(temp, rootId, 'Existing')).toBe(existing);
        await expect(mkdir(temp, temp.myBoxId, 'New')).resolves.toBeTypeOf('string');
    });

    test('changes in a shared folder are audited once each, and those in a My Box are not', async () => {
        const trail = async ({ rootId, folderId }) => {
            const file = fileRef(await put(rootId, 'one.txt'));
            const steps = [
                () => ann.call('renameEntry', { ...file, name: 'two.txt' }),
                () => moveEntries(ann, [file], folderId),
                ...[trashEntries, restoreEntries, trashEntries, purgeEntries].map((act) => () => act(ann, [file])),
            ];
            for (const step of steps) await step().then(step);
            const events = (await rowsOf(stack.db.auditEvents, 'targetId', file.id)).sort((a, b) => a.at - b.at);
            return events.map(({ action, before, after }) => [action, before, after]);
        };
        expect(await trail(myBox)).toEqual([]);
        expect(await trail(shared)).toEqual([
            ['Renamed file', { Path: 'Team/one.txt' }, { Path: 'Team/two.txt' }],
            ['Moved file', { Path: 'Team/two.txt' }, { Path: 'Team/Papers/two.txt' }],
            ['Deleted file', { Path: 'Team/Papers/two.txt' }, {}],
            ['Restored file', {}, { Path: 'Team/Papers/two.txt' }],
            ['Deleted file', { Path: 'Team/Papers/two.txt' }, {}],
            ['Permanently deleted file', { 'Shared folder': 'Team' }, {}],
        ]);
    });
});

describe('search', () => {
    const search = async (person, query) => {
        const { hits } = await person.call('searchEntries', { query });
        return hits.map(({ path, file, folder }) => [...path, file ?? folder].map(({ name }) => name).join('/'));
    };

    test('spans all that the user may see, and nothing else', async () => {
        const guest = await company.addUser('guest', { role: 'guest' });
        const open = await company.addSharedFolder('Budgets', [
            [await company.staffGroupId(), 'view'],
            [guest, 'view'],
        ]);
        await Promise.all([
            put(myBox.folderId, 'My budget.xlsx'),
            put(team, 'teamBudget.xlsx'),
            put(bob.myBoxId, 'budget of Bob', bob),
            put(rival.admin.myBoxId, 'budget', rival.admin),
        ]);
        expect(await search(ann, 'BUDG')).toEqual(['Budgets', 'My Box/Papers/My budget.xlsx', 'Team/teamBudget.xlsx']);
        expect(await search(bob, 'budg')).toEqual(['Budgets', 'My Box/budget of Bob']);
        expect(await search(guest, 'budg')).toEqual(['Budgets']);
        expect(await search(company.admin, 'budg')).toEqual([]);
        await company.addSharedFolder('Budgets', [], open);
        expect(await search(guest, 'budg')).toEqual([]);
        const byKey = { collection: 'files', where: [['searchKeys', 'array-contains', 'budg']] };
        await expect(bob.client.readQuery(byKey)).rejects.toMatchObject({ code: 'forbidden' });
    });

    test('follows renames and Trash, and needs no spaces between words', async () => {
        const folderId = await mkdir(ann, ann.myBoxId, 'Tokyo', 'Q3');
        const [quote, loose] = (await Promise.all([put(folderId, 'draft.pdf'), put(ann.myBoxId, '見積.txt')])).map(
            fileRef,
        );
        await ann.call('renameEntry', { ...quote, name: '御見積書.pdf' });
        expect(await search(ann, 'draft')).toEqual([]);
        expect(await search(ann, 'pdf 見積')).toEqual(['My Box/Tokyo/Q3/御見積書.pdf']);
        expect(await search(ann, ' ?! ')).toEqual([]);
        await trashEntries(ann, [loose, folderRef(await mkdir(ann, ann.myBoxId, 'Tokyo'))]);
        expect(await search(ann, '見積')).toEqual([]);
    });

    test('says when there are more than 100 matches, and looks past those in Trash', async () => {
        const folderId = await mkdir(ann, ann.myBoxId, 'Heap');
        await ann.call('ensureFolders', {
            items: Array.from({ length: 120 }, (_item, index) => ({ parentId: folderId, name: `scan ${index}` })),
        });
        await mkdir(ann, ann.myBoxId, 'Scans kept');
        expect(await ann.call('searchEntries', { query: 'scan' })).toMatchObject({ hits: { length: 100 }, more: true });
        expect(await search(ann, 'scan 117')).toEqual(['My Box/Heap/scan 117']);
        await trashEntries(ann, [folderRef(folderId)]);
        expect(await ann.call('searchEntries', { query: 'scan' })).toMatchObject({
            hits: [{ right: 'upload' }],
            more: false,
        });
    });
});
