import { randomUUID } from 'node:crypto';

import { adminCalls, BYTES_PER_GB, DAY_MS } from '@stowgate/shared';
import { afterEach, describe, expect, test } from 'vitest';

import { turnOnSecondFactor } from '../../support/authenticator';
import { newDevice } from '../../support/company';
import { download, upload } from '../../support/files';
import { addSite, auditTrail, deviceIdOf, freshCompany, newUser, refusalOf, signInResult, stack } from './support';

afterEach(stack.clock.reset);

test('every admin action logs who, what, to whom, from where, before and after, and a repeat logs nothing', async () => {
    const company = await freshCompany();
    const ann = await company.addUser('ann');
    await turnOnSecondFactor(stack, ann);
    const [groupId, folderId, siteId] = [randomUUID(), randomUUID(), randomUUID()];
    const person = newUser('new');
    const { userId } = person;
    const group = { groupId, name: 'Sales', canCreateLink: true, canCreateFolder: false };
    const groupFacts = { Name: 'Sales', 'Link creation': 'Off', 'Folder creation': 'Off' };
    const folder = (right: string) => ({
        folderId,
        name: 'Plans',
        members: [{ principalType: 'user', principalId: ann.id, right }],
    });
    const personFacts = {
        'User ID': 'new',
        Name: 'New Person',
        'E-mail': 'new@acme.example',
        Quota: '1 GB',
        Group: 'No group',
        Role: 'User',
    };
    const was = (label: string, before: string, after: string) => [{ [label]: before }, { [label]: after }];

    const steps = [
        ['createUser', person, 'Created user: New Person', {}, personFacts],
        [
            'updateUser',
            { userId, quotaBytes: 2.5 * BYTES_PER_GB },
            'Edited user: New Person',
            ...was('Quota', '1 GB', '2.5 GB'),
        ],
        ['lockUser', { userId }, 'Locked user: New Person', ...was('Status', 'Active', 'Locked')],
        ['unlockUser', { userId }, 'Unlocked user: New Person', ...was('Status', 'Locked', 'Active')],
        ['deactivateUser', { userId }, 'Deactivated user: New Person', ...was('Status', 'Active', 'Deactivated')],
        ['reactivateUser', { userId }, 'Reactivated user: New Person', ...was('Status', 'Deactivated', 'Active')],
        [
            'decideDevices',
            { deviceIds: [await deviceIdOf(ann)], decision: 'rejected' },
            'Revoked device: Test PC (Ann)',
            ...was('State', 'Approved', 'Rejected'),
        ],
        [
            'resetPassword',
            { userId: ann.id, password: 'Temporary-77' },
            'Reset password: Ann',
            ...was('Password', 'Chosen by the user', 'To be changed at the next sign-in'),
        ],
        ['resetSecondFactor', { userId: ann.id }, 'Reset second factor: Ann', ...was('Second factor', 'On', 'Off')],
        ['saveGroup', group, 'Created group: Sales', {}, { ...groupFacts, 'Link creation': 'On' }],
        ['saveGroup', { ...group, canCreateLink: false }, 'Edited group: Sales', ...was('Link creation', 'On', 'Off')],
        ['removeGroup', { groupId }, 'Removed group: Sales', groupFacts, {}],
        [
            'saveSharedFolder',
            folder('view'),
            'Created shared folder: Plans',
            {},
            { Name: 'Plans', 'User Ann (ann)': 'View' },
        ],
        [
            'saveSharedFolder',
            folder('upload'),
            'Edited shared folder: Plans',
            ...was('User Ann (ann)', 'View', 'Upload'),
        ],
        [
            'removeSharedFolder',
            { folderId },
            'Removed shared folder: Plans',
            { Name: 'Plans', 'User Ann (ann)': 'Upload' },
            {},
        ],
        [
            'saveSite',
            { siteId, name: 'Lab', ranges: '192.0.2.1' },
            'Created site: Lab',
            {},
            { Name: 'Lab', Ranges: '192.0.2.1/32' },
        ],
        ['removeSite', { siteId }, 'Removed site: Lab', { Name: 'Lab', Ranges: '192.0.2.1/32' }, {}],
        [
            'setPolicy',
            { deviceMode: 'approval', pwMinLen: 10 },
            'Changed policy: Acme Ltd',
            ...was('Device mode', 'Open', 'Approval required'),
        ],
    ] as const;
    const readOnly = ['previewNetworkPolicy', 'ownAddress', 'countUsers', 'countGroupMembers', 'searchUsers'];
    expect(new Set([...steps.map(([name]) => name), ...readOnly])).toEqual(new Set(Object.keys(adminCalls)));

    const sender = { idToken: await company.admin.idToken(), from: '198.51.100.4' };
    const seen = new Set((await auditTrail(company)).map(({ id }) => id));
    for (const [name, input, summary, before, after] of steps) {
        expect(await stack.post(name, input, sender), name).toMatchObject({ status: 200 });
        expect(await stack.post(name, input, sender), `${name} again`).toMatchObject({ status: 200 });
        const events = (await auditTrail(company)).filter(({ id }) => !seen.has(id));
        const [action, targetName] = summary.split(': ');
        const who = { actorId: company.admin.id, actorName: 'Ada Admin', ip: '198.51.100.4' };
        expect(events).toEqual([expect.objectContaining({ ...who, action, targetName, before, after })]);
        seen.add(events[0].id);
    }
});

describe('groups and shared folders', async () => {
    const company = await freshCompany();
    const { call } = company.admin;
    const ann = await company.addUser('ann');
    const grantsOn = async (folderId: string) =>
        (await stack.db.folderAccess.where('folderId', '==', folderId).get()).docs.map((grant) => grant.data());

    test.each([
        ['group', (name: string) => company.addGroup({ name })],
        ['shared folder', (name: string) => company.addSharedFolder(name, [])],
        ['site', (name: string) => addSite(company, name, '192.0.2.1')],
    ])("a %s's name is unique, without regard to case", async (kind, add) => {
        await add('Zürich');
        expect(await refusalOf(add('ZÜRICH'))).toMatchObject({
            field: 'name',
            message: `Another ${kind} already has that name`,
        });
    });

    test('an edit renames the folder for its members, changes who gets in, and keeps its files', async () => {
        const folderId = await company.addSharedFolder('plans', [
            [ann, 'upload'],
            [company.admin, 'view'],
        ]);
        const { fileId } = await upload(ann, folderId, 'plan.txt', 'the plan');

        await company.addSharedFolder('Plans', [[company.admin, 'download']], folderId);
        expect(await grantsOn(folderId)).toMatchObject([{ principalId: company.admin.id, folderName: 'Plans' }]);
        expect(String(await download(company.admin, fileId))).toBe('the plan');
        expect(await refusalOf(download(ann, fileId))).toMatchObject({ code: 'forbidden' });
    });

    test('a shared folder is removed only when no file is in it, in its Trash or on its way', async () => {
        const folderId = await company.addSharedFolder('Old', [[ann, 'upload']]);
        const remove = () => refusalOf(call('removeSharedFolder', { folderId }));
        const uploadId = randomUUID();
        await ann.call('requestUpload', { items: [{ uploadId, folderId, name: 'a.txt', sizeBytes: 1 }] });
        expect((await remove()).message).toContain('unfinished upload');

        const { fileId } = await upload(ann, folderId, 'a.txt', 'a', { uploadId });
        const items = [{ kind: 'file' as const, id: fileId }];
        expect((await remove()).message).toContain('not empty');
        await ann.call('trashEntries', { items });
        expect((await remove()).message).toContain('not empty');

        await ann.call('purgeEntries', { items });
        expect(await remove()).toBe('not refused');
        expect(await grantsOn(folderId)).toEqual([]);
    });

    test('a group is removed only when empty, and takes its grants with it', async () => {
        const groupId = await company.addGroup({ name: 'Temps' });
        const folderId = await company.addSharedFolder('Rota', [[groupId, 'view']]);
        await call('updateUser', { userId: ann.id, groupId });
        expect((await refusalOf(call('removeGroup', { groupId }))).message).toContain('Only an empty group');

        await call('updateUser', { userId: ann.id, groupId: null });
        await call('removeGroup', { groupId });
        expect(await grantsOn(folderId)).toEqual([]);
    });
});

describe('networks', () => {
    test('pasted ranges admit IPv4, IPv4 inside IPv6 and IPv6, and nothing else', async () => {
        const company = await freshCompany();
        await addSite(company, 'Office', '127.0.0.1, 203.0.113.0/24\n2001:db8:1::/48');
        await company.admin.call('setPolicy', { networkEnforce: true });
        const traveller = { login: company.admin.login, device: newDevice() };
        expect(await signInResult(traveller, '::ffff:203.0.113.9')).toBe('admitted');
        expect(await signInResult(traveller, '2001:db8:1::5')).toBe('admitted');
        expect(await signInResult(traveller, '2001:db8:2::5')).toBe('network_denied');
        const logged = await stack.db.loginEvents.where('ip', '==', '203.0.113.9').get();
        expect(logged.docs.map((event) => event.data().siteName)).toEqual(['Office']);
    });

    test("the preview gives the admin's address, and who among 30 days' sign-ins would be refused", async () => {
        const company = await freshCompany();
        const [ann, bob] = [await company.addUser('ann'), await company.addUser('bob')];
        await addSite(company, 'Office', '127.0.0.1');
        const branchId = await addSite(company, 'Branch', '203.0.113.0/24');
        await signInResult(bob, '198.51.100.1');
        stack.clock.advance(31 * DAY_MS);
        await signInResult(bob, '203.0.113.5');
        await signInResult({ ...bob, login: { ...bob.login, password: 'wrong' } }, '198.51.100.1');
        await signInResult(ann, '198.51.100.2');
        await signInResult(ann, '198.51.100.3');

        expect(await company.admin.call('previewNetworkPolicy', {})).toMatchObject({
            address: '127.0.0.1',
            siteName: 'Office',
            signInCount: 3,
            complete: true,
            refused: [{ userName: 'Ann', count: 2, ip: '198.51.100.3' }],
        });
        const { refused } = await company.admin.call('previewNetworkPolicy', { withoutSiteId: branchId });
        expect(refused.map(({ userName }) => userName)).toEqual(['Ann', 'Bob']);
    });
});
