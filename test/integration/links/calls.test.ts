import { randomUUID } from 'node:crypto';

import { revokeLinksOf } from '@stowgate/server/features/links/application/revokeLinksOf';
import { sweep } from '@stowgate/server/jobs/sweep';
import { DAY_MS, HOUR_MS } from '@stowgate/shared';
import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { newCompany } from '../../support/company';
import { upload } from '../../support/files';
import { bodyOf, linkTo, share, verdictOf, type TestLink } from '../../support/links';
import { startTestStack } from '../../support/stack';

const stack = await startTestStack();
afterAll(stack.stop);
afterEach(stack.clock.reset);
const [company, rival] = await Promise.all([newCompany(stack), newCompany(stack, 'Rival Ltd')]);
const { admin } = company;
const [ann, bob] = await Promise.all([company.addUser('ann'), company.addUser('bob')]);
const { fileId } = await upload(ann, ann.myBoxId, 'plan.txt', Buffer.from('the plan'));

const actionsOn = async (linkId: string) =>
    (await stack.db.auditEvents.where('targetId', '==', linkId).get()).docs.map((row) => row.data().action).sort();

describe('createLink', () => {
    test("gives a 128-bit token, and by default 7 days from the server's clock with no limit or password", async () => {
        const { url } = await ann.call('createLink', { fileId });
        expect(url).toMatch(new RegExp(`^${stack.front.url}/links/[0-9a-f]{32}$`));
        const link = await (await linkTo(stack, ann, fileId)).stored();
        expect(link).toMatchObject({ state: 'active', downloads: 0, maxDownloads: null, hasPassword: false });
        expect(link.expiresAt - link.createdAt).toBe(7 * DAY_MS);
    });

    test("accepts 30 days from a phone whose clock is nine hours ahead, and goes by the server's", async () => {
        stack.clock.advance(-9 * HOUR_MS);
        const before = stack.clock.now().getTime();
        const { expiresAt } = await ann.call('createLink', { fileId, days: 30 });
        expect(expiresAt.getTime()).toBeGreaterThanOrEqual(before + 30 * DAY_MS);
        expect(expiresAt.getTime()).toBeLessThanOrEqual(stack.clock.now().getTime() + 30 * DAY_MS);
    });

    test('gives one link and one log row however often it is repeated, and to nobody else', async () => {
        const request = { linkId: randomUUID(), fileId };
        const answers = await Promise.all([1, 2, 3].map(() => ann.call('createLink', request)));
        expect(answers).toEqual(Array(3).fill(await ann.call('createLink', request)));
        expect(await actionsOn(request.linkId)).toEqual(['Created link']);
        for (const other of [admin, rival.admin]) {
            await expect(other.call('createLink', request)).rejects.toMatchObject({ code: 'conflict' });
        }
    });

    test.each([
        ['maxDownloads', 0, 'Enter a whole number from 1 to 999'],
        ['maxDownloads', 1000, 'Enter a whole number from 1 to 999'],
        ['days', 31, 'Enter a whole number from 1 to 30'],
        ['days', 1.5, 'Enter a whole number from 1 to 30'],
        ['password', '', 'Enter a password'],
        ['password', 'secret\n', 'Use only characters that a recipient can type'],
    ])('refuses %s %j', async (field, value, message) => {
        const answer = await stack.post('createLink', { fileId, [field]: value }, { idToken: await ann.idToken() });
        expect(answer).toMatchObject({ status: 400, refusal: { field, message } });
    });

    test('refuses a misspelt term, which would otherwise make a link without its limit', async () => {
        const answer = await stack.post('createLink', { fileId, max: 1 }, { idToken: await ann.idToken() });
        expect(answer).toMatchObject({ status: 400, refusal: { message: expect.stringContaining('"max"') } });
    });

    test("needs the download right and the group's permission", async () => {
        const groupId = await company.addGroup({ name: 'No links', canCreateLink: false });
        const cy = await company.addUser('cy', { groupId });
        const folderId = await company.addSharedFolder('Plans', [
            [ann, 'upload'],
            [bob, 'view'],
            [cy, 'upload'],
        ]);
        const shared = await upload(ann, folderId, 'a.txt', Buffer.from('a'));
        const statusFor = async (person, id) =>
            (await stack.post('createLink', { fileId: id }, { idToken: await person.idToken() })).status;

        expect(await statusFor(bob, shared.fileId)).toBe(403);
        expect(await statusFor(cy, shared.fileId)).toBe(403);
        expect(await statusFor(bob, fileId)).toBe(403);
        expect(await statusFor(await rival.addUser('eve'), shared.fileId)).toBe(404);
        expect((await stack.db.shareLinks.where('fileId', '==', shared.fileId).get()).size).toBe(0);
    });
});

test('a link is revoked by its creator or an admin, once, and by nobody else', async () => {
    for (const revoker of [ann, admin]) {
        const { linkId, url } = await linkTo(stack, ann, fileId);
        for (const other of [bob, rival.admin]) {
            await expect(other.call('revokeLink', { linkId })).rejects.toMatchObject({ code: 'not_found' });
        }
        await Promise.all([1, 2].map(() => revoker.call('revokeLink', { linkId })));
        expect(await actionsOn(linkId)).toEqual(['Created link', 'Revoked link']);
        expect(await verdictOf(fetch(url))).toEqual([410, 'This link was revoked']);
    }
});

test("revoking someone's links also ends the grant of an exhausted one, and spares other people's", async () => {
    const [open, used, annsLink] = [
        await share(stack, bob),
        await share(stack, bob, { maxDownloads: 1 }),
        await linkTo(stack, ann, fileId),
    ];
    const grant = await used.grant();
    await revokeLinksOf(stack.parts, bob.id);
    expect((await open.stored()).state).toBe('revoked');
    expect(await verdictOf(fetch(grant))).toEqual([410, 'This link was revoked']);
    expect((await annsLink.stored()).state).toBe('active');
});

describe('a link and its grant stop, and the sender sees why, while', () => {
    async function expectStop(link: TestLink, stoppedBy: string, stop: () => unknown, undo: () => unknown) {
        const shownAfterRefresh = async (viewer) => {
            await viewer.call('refreshLinks', { linkIds: [link.linkId] });
            return (await link.stored()).stoppedBy;
        };
        const grant = await link.grant();
        await stop();
        expect(await shownAfterRefresh(rival.admin)).toBe(null);
        expect(await shownAfterRefresh(admin)).toBe(stoppedBy);
        for (const answer of [fetch(link.url), link.press(), fetch(grant)]) {
            expect(await verdictOf(answer)).toEqual([403, 'This link is not available']);
        }
        await undo();
        expect((await fetch(grant)).status).toBe(200);
        expect((await link.press()).status).toBe(303);
        expect(await link.stored()).toMatchObject({ downloads: 2, stoppedBy: null });
    }

    test('its creator is out of the shared folder', async () => {
        const folderId = await company.addSharedFolder('Bids', [[ann, 'upload']]);
        const withMembers = (members) => () => company.addSharedFolder('Bids', members, folderId);
        const link = await share(stack, ann, { folderId });
        await expectStop(link, 'right_lost', withMembers([[bob, 'upload']]), withMembers([[ann, 'download']]));
    });

    test("its creator's group may not create links", async () => {
        const groupId = await company.staffGroupId();
        const allow = (canCreateLink) => () => company.addGroup({ groupId, name: 'Staff', canCreateLink });
        await expectStop(await linkTo(stack, ann, fileId), 'right_lost', allow(false), allow(true));
    });

    test('its creator is locked', async () => {
        const dee = await company.addUser('dee');
        const change = (name) => () => admin.call(name, { userId: dee.id });
        await expectStop(await share(stack, dee), 'creator_locked', change('lockUser'), change('unlockUser'));
    });

    test.each(['file', 'folder'])('its %s is in Trash', async (kind) => {
        const { folderId } = await ann.call('createFolder', {
            requestId: randomUUID(),
            parentId: ann.myBoxId,
            name: kind,
        });
        const link = await share(stack, ann, { folderId });
        const change = (name) => () =>
            ann.call(name, { items: [{ kind, id: kind === 'file' ? link.fileId : folderId }] });
        await expectStop(link, 'file_deleted', change('trashEntries'), change('restoreEntries'));
    });
});

describe('the rules', async () => {
    const link = await linkTo(stack, ann, fileId, { password: 'open sesame' });
    const grant = await link.grant({ password: 'open sesame' });
    const [download] = await link.downloads();
    const documents = [
        ['shareLinks', link.linkId],
        ['linkDownloads', download.id],
        ['linkSecrets', link.linkId],
    ];

    test('let the creator and an admin read a link and its downloads, and nobody its secrets', async () => {
        const readable = (client) =>
            Promise.all(documents.map(([name, id]) => client.readDocument(name, id).then(Boolean, () => false)));
        expect(await readable(ann.client)).toEqual([true, true, false]);
        expect(await readable(admin.client)).toEqual([true, true, false]);
        for (const client of [bob.client, rival.admin.client, await stack.connect()]) {
            expect(await readable(client)).toEqual([false, false, false]);
        }
    });

    test.each(documents)('let no client write %s', async (name, id) => {
        for (const { client, id: createdBy } of [ann, admin]) {
            const writes = [
                () => updateDoc(doc(client.firestore, name, id), { downloads: 0 }),
                () => deleteDoc(doc(client.firestore, name, id)),
                () => setDoc(doc(client.firestore, name, randomUUID()), { createdBy, companyId: company.id }),
            ];
            for (const write of writes) await expect(write()).rejects.toMatchObject({ code: 'permission-denied' });
        }
    });

    test('guard a database that holds no token or password, and a password hash only among the secrets', async () => {
        for (const collection of await stack.db.firestore.listCollections()) {
            const text = JSON.stringify((await collection.get()).docs.map((stored) => [stored.id, stored.data()]));
            for (const secret of [link.url.slice(-32), grant.slice(-32), 'open sesame'])
                expect(text).not.toContain(secret);
            if (['shareLinks', 'linkDownloads', 'auditEvents'].includes(collection.id)) {
                expect(text).not.toMatch(/argon2|token/i);
            }
        }
    });
});

/** A link to a version that eleven later ones have pushed out of the file's history. */
async function linkToDroppedVersion(name: string) {
    const link = await share(stack, ann, { name, days: 2 });
    for (let version = 0; version < 11; version += 1) {
        await upload(ann, ann.myBoxId, name, Buffer.from(`version ${version}`), { onClash: 'replace' });
    }
    return { link, blob: stack.db.blobs.doc((await link.stored()).storageRef) };
}

test('purging a file also removes the old version that only a link kept', async () => {
    const { link, blob } = await linkToDroppedVersion('mistake.txt');
    const items = [{ kind: 'file', id: link.fileId }];
    await ann.call('trashEntries', { items });
    await ann.call('purgeEntries', { items });
    stack.clock.advance(2 * HOUR_MS);
    await sweep(stack.parts);
    expect((await blob.get()).exists).toBe(false);
});

test('a link serves the version that was shared while it lives, and the sweep then expires it unvisited', async () => {
    const { link, blob } = await linkToDroppedVersion('offer.txt');
    stack.clock.advance(47 * HOUR_MS);
    await sweep(stack.parts);
    expect((await blob.get()).data().state).toBe('dead');
    const grant = await link.grant();

    stack.clock.advance(23 * HOUR_MS);
    await sweep(stack.parts);
    expect((await link.stored()).state).toBe('expired');
    expect(await bodyOf(fetch(grant))).toEqual(link.bytes);

    stack.clock.advance(3 * HOUR_MS);
    await sweep(stack.parts);
    expect((await blob.get()).exists).toBe(false);
});
