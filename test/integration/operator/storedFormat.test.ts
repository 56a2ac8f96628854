import { trashQuery } from '@stowgate/client';
import { sweep } from '@stowgate/server/jobs/sweep';
import { parseDocument, userConditions } from '@stowgate/shared';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { contentOf, loadFixture, startFixtureStack, storedDocuments } from '../../storedFormat/fixture';
import { nextCode } from '../../support/authenticator';
import { signedInClient } from '../../support/company';
import { download, upload } from '../../support/files';
import { bodyOf } from '../../support/links';
import { runOperator } from '../../support/operator';
import { expectUsageExact } from '../../support/usage';
import { namesIn, rowsOf } from '../files/steps';

// A fixture is what customers have stored. If this fails, mend the code or add a migration, and leave the fixture.
describe.each(['format-1', 'format-2'])('what was stored as %s', (name) => {
    let stack;
    let facts;
    let ann;

    const expectContent = async (file, options = {}) =>
        expect((await download(ann, file.fileId, options)).equals(contentOf(file)), file.name).toBe(true);

    beforeAll(async () => {
        stack = await startFixtureStack();
        facts = await loadFixture(name, stack);
    });
    afterAll(() => stack.stop());

    test('fits its schemas, and passes verify', async () => {
        for (const [path, fields] of Object.entries(await storedDocuments(stack))) {
            expect(() => parseDocument(path.split('/')[0], fields), path).not.toThrow();
        }
        expect((await runOperator(stack.parts, ['verify'])).printed).toMatch(/^Checked 6 blobs .* 0 findings/);
    });

    test('signs in with the same password, approved device, authenticator and recovery code', async () => {
        const { login, device, secret, recoveryCodes } = facts.ann;
        expect((await stack.post('signIn', { ...login, device })).refusal.code).toBe('code_required');
        expect((await stack.post('signIn', { ...login, device, code: recoveryCodes[0] })).status).toBe(200);
        ann = {
            ...facts.ann,
            client: await signedInClient(stack, { ...login, code: nextCode(stack, secret) }, device),
        };
    });

    test('is listed, found and downloaded, earlier versions too', async () => {
        expect(await namesIn(ann, ann.myBoxId)).toEqual(['Reports', 'empty.txt', 'Mühle 10.txt']);
        const { hits } = await ann.client.call('searchEntries', { query: 'mühle' });
        expect(hits).toMatchObject([{ file: { id: facts.earlier.fileId } }]);
        for (const file of facts.live) await expectContent(file);
        const [version] = await rowsOf(stack.db.fileVersions, 'fileId', facts.earlier.fileId);
        await expectContent(facts.earlier, { versionId: version.id });
    });

    test('sorts and clashes with names that are stored today', async () => {
        for (const added of ['Mühle 9.txt', 'Mühle 11.txt']) await upload(ann, ann.myBoxId, added, 'new');
        expect((await namesIn(ann, ann.myBoxId)).slice(2)).toEqual(['Mühle 9.txt', 'Mühle 10.txt', 'Mühle 11.txt']);
        expect((await upload(ann, ann.myBoxId, 'EMPTY.txt', 'new')).name).toBe('EMPTY (2).txt');
    });

    test('comes back from Trash', async () => {
        for (const kind of ['file', 'folder']) {
            const [{ id }] = await ann.client.readQuery(trashQuery(`${kind}s`, ann.myBoxId));
            await ann.client.call('restoreEntries', { items: [{ kind, id }] });
        }
        for (const file of facts.trashed) await expectContent(file);
    });

    test('serves its link, and the download that had begun', async () => {
        const { path, password, grantPath } = facts.link;
        const press = fetch(stack.front.url + path, { method: 'POST', body: new URLSearchParams({ password }) });
        expect(await bodyOf(press)).toEqual(contentOf(facts.earlier));
        expect(await bodyOf(fetch(stack.front.url + grantPath))).toEqual(contentOf(facts.earlier));
    });

    test('lets its unfinished upload go on', async () => {
        const { uploadId, folderId, name: fileName } = facts.unfinished;
        const { fileId } = await upload(ann, folderId, fileName, contentOf(facts.unfinished), { uploadId });
        expect((await stack.db.files.doc(fileId).get()).data().storageRef).toBe(uploadId);
        await expectContent({ ...facts.unfinished, fileId });
    });

    test('shows its history and its users to the admin', async () => {
        const admin = await signedInClient(stack, facts.admin.login, facts.admin.device);
        const rows = await admin.readQuery({
            collection: 'auditEvents',
            where: [['companyId', '==', facts.companyId]],
        });
        expect(rows.map(({ action }) => action)).toContain('Created company');

        const { count } = await admin.call('countUsers', {});
        const where = userConditions(facts.companyId);
        expect(await admin.readQuery({ collection: 'users', where, orderBy: ['sortKey', 'asc'] })).toHaveLength(count);
        expect((await admin.call('searchUsers', { query: 'ann' })).userIds).toEqual([facts.ann.id]);
    });

    test('is still sound after all that and a sweep', async () => {
        await sweep(stack.parts);
        await expectUsageExact(stack, facts.companyId);
        expect((await runOperator(stack.parts, ['verify'])).printed).toMatch(/^Checked 10 blobs .* 0 findings/);
    });
});
