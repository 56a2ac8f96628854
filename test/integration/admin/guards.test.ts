import { randomUUID } from 'node:crypto';

import { adminCalls } from '@stowgate/shared';
import { describe, expect, test } from 'vitest';

import { newDevice, PASSWORD, type Person } from '../../support/company';
import { addSite, auditTrail, deviceIdOf, freshCompany, newUser, refusalOf, signInResult, stack } from './support';

describe('no admin can shut the company out', () => {
    test('an admin cannot lock, deactivate, reset or revoke themselves, and is told why', async () => {
        const { admin } = await freshCompany();
        const userId = admin.id;
        const refusals = await Promise.all([
            refusalOf(admin.call('lockUser', { userId })),
            refusalOf(admin.call('deactivateUser', { userId })),
            refusalOf(admin.call('resetPassword', { userId, password: 'Another-one-1' })),
            refusalOf(admin.call('resetSecondFactor', { userId })),
            refusalOf(admin.call('decideDevices', { deviceIds: [await deviceIdOf(admin)], decision: 'rejected' })),
        ]);
        expect(refusals.map(({ message }) => message)).toEqual([
            'You cannot lock your own account',
            'You cannot deactivate your own account',
            'Change your own password in Settings',
            'Change your own second factor in Settings',
            'You cannot revoke the device that you are using',
        ]);
    });

    test('the only admin who can get in cannot pick the role "user"', async () => {
        const company = await freshCompany();
        const { admin } = company;
        const stepDown = () => refusalOf(admin.call('updateUser', { userId: admin.id, role: 'user' }));
        const onlyAdmin = { field: 'role', message: 'You are the only admin. Make someone else an admin first' };
        expect(await stepDown()).toMatchObject(onlyAdmin);

        const deputy = newUser('deputy', { role: 'admin' });
        await admin.call('createUser', deputy);
        await admin.call('lockUser', { userId: deputy.userId });
        expect(await stepDown()).toMatchObject(onlyAdmin);

        await admin.call('unlockUser', { userId: deputy.userId });
        await admin.call('setPolicy', { deviceMode: 'approval' });
        expect(await stepDown()).toMatchObject({ message: 'No other admin has an approved device. Approve one first' });

        await admin.call('setPolicy', { deviceMode: 'open' });
        expect(await stepDown()).toBe('not refused');
    });

    test('turning approval on keeps the devices that are in use', async () => {
        const { admin } = await freshCompany();
        await admin.call('setPolicy', { deviceMode: 'approval' });
        expect(await signInResult(admin)).toBe('admitted');
        expect(await signInResult({ ...admin, device: newDevice() })).toBe('device_denied');
    });

    test('neither enforcement, nor an edit, nor a removal may leave its author outside every site', async () => {
        const company = await freshCompany();
        const { call } = company.admin;
        const shutOut = { message: 'That would shut you out: your address, 127.0.0.1, would be in no site' };
        await addSite(company, 'Branch', '203.0.113.0/24');
        expect(await refusalOf(call('setPolicy', { networkEnforce: true }))).toMatchObject(shutOut);

        const siteId = await addSite(company, 'Head office', '127.0.0.1');
        await call('setPolicy', { networkEnforce: true });
        const moved = { siteId, name: 'Head office', ranges: '198.51.100.0/24' };
        expect(await refusalOf(call('saveSite', moved))).toMatchObject({ ...shutOut, field: 'ranges' });
        expect(await refusalOf(call('removeSite', { siteId }))).toMatchObject(shutOut);

        await addSite(company, 'VPN', '127.0.0.0/8');
        await call('removeSite', { siteId });
    });

    type Move = (me: Person, other: Person & { deviceId: string; siteId: string }) => Promise<void>;
    test.each<[string, Move]>([
        ['lock each other', (me, other) => me.call('lockUser', { userId: other.id })],
        ['demote each other', (me, other) => me.call('updateUser', { userId: other.id, role: 'user' })],
        ['step down', (me) => me.call('updateUser', { userId: me.id, role: 'user' })],
        [
            "revoke each other's device",
            (me, { deviceId }) => me.call('decideDevices', { deviceIds: [deviceId], decision: 'rejected' }),
        ],
        ['each remove one of the two sites that admit them', (me, { siteId }) => me.call('removeSite', { siteId })],
    ])('of two admins who %s at once, one is refused', async (_name, move) => {
        const company = await freshCompany();
        const equipped = async (person: Person) => ({
            ...person,
            deviceId: await deviceIdOf(person),
            siteId: await addSite(company, person.name, '127.0.0.1'),
        });
        const ada = await equipped(company.admin);
        const bea = await equipped(await company.addUser('bea', { role: 'admin', groupId: null }));
        await ada.call('setPolicy', { networkEnforce: true });

        const outcomes = await Promise.all([refusalOf(move(ada, bea)), refusalOf(move(bea, ada))]);
        const refusals = outcomes.filter((outcome) => outcome !== 'not refused');
        expect(refusals).toHaveLength(1);
        expect(['internal', 'busy']).not.toContain(refusals[0].code);
    });
});

test("a demoted admin's old token makes no admin call and reads no admin list", async () => {
    const company = await freshCompany();
    const bea = await company.addUser('bea', { role: 'admin' });
    const idToken = await bea.idToken();
    const listUsers = () => bea.client.readQuery({ collection: 'users', where: [['companyId', '==', company.id]] });
    expect(await listUsers()).toHaveLength(2);

    await company.admin.call('updateUser', { userId: bea.id, role: 'user' });
    expect(await stack.parts.auth.verifyIdToken(idToken)).toMatchObject({ role: 'admin' });
    for (const name of Object.keys(adminCalls)) {
        expect(await stack.post(name, {}, { idToken }), name).toMatchObject({
            status: 403,
            refusal: { code: 'forbidden' },
        });
    }
    expect(await refusalOf(listUsers())).toMatchObject({ code: 'forbidden' });
    await bea.call('listUploads', {});
});

test("another company's id works in no field, and neither does a My Box or a subfolder as a shared folder", async () => {
    const [ours, theirs] = [await freshCompany(), await freshCompany()];
    const stranger = await theirs.addUser('stranger');
    const userId = stranger.id;
    const groupId = await theirs.staffGroupId();
    const folderId = await theirs.addSharedFolder('Theirs', []);
    const siteId = await addSite(theirs, 'Theirs', '203.0.113.0/24');
    const deviceIds = [await deviceIdOf(stranger)];

    const ann = await ours.addUser('ann');
    const parentId = await ours.addSharedFolder('Ours', [[ann, 'upload']]);
    const subfolder = await ann.call('createFolder', { requestId: randomUUID(), parentId, name: 'Inner' });
    const grant = (principalType: string, principalId: string) => ({
        name: 'Taken',
        members: [{ principalType, principalId, right: 'upload' }],
    });
    const attempts: [string, object][] = [
        ['createUser', newUser('copy', { userId })],
        ['createUser', newUser('copy', { groupId })],
        ['updateUser', { userId, name: 'Taken' }],
        ['updateUser', { userId: ann.id, groupId }],
        ['resetPassword', { userId, password: `${PASSWORD}!` }],
        ...['resetSecondFactor', 'lockUser', 'unlockUser', 'deactivateUser', 'reactivateUser'].map(
            (name): [string, object] => [name, { userId }],
        ),
        ['decideDevices', { deviceIds, decision: 'rejected' }],
        ['saveGroup', { groupId, name: 'Taken', canCreateLink: true, canCreateFolder: true }],
        ['removeGroup', { groupId }],
        ['saveSite', { siteId, name: 'Taken', ranges: '127.0.0.1' }],
        ['removeSite', { siteId }],
        ['saveSharedFolder', { folderId: parentId, ...grant('user', userId) }],
        ['saveSharedFolder', { folderId: parentId, ...grant('group', groupId) }],
        // Grants are found by a member's id alone, so a user and a group must never have the same one.
        ['saveGroup', { groupId: userId, name: 'Twin', canCreateLink: true, canCreateFolder: true }],
        ['createUser', newUser('twin', { userId: groupId })],
        ...[folderId, ann.myBoxId, subfolder.folderId].flatMap((id): [string, object][] => [
            ['saveSharedFolder', { folderId: id, ...grant('user', ours.admin.id) }],
            ['removeSharedFolder', { folderId: id }],
        ]),
    ];

    const trails = () => Promise.all([auditTrail(ours), auditTrail(theirs)]);
    const before = await trails();
    const idToken = await ours.admin.idToken();
    for (const [name, input] of attempts) {
        expect((await stack.post(name, input, { idToken })).refusal?.code, `${name} ${JSON.stringify(input)}`).toBe(
            'not_found',
        );
    }
    expect(await trails()).toEqual(before);
    await stranger.call('listUploads', {});
});

test.each([
    ['updateUser', { userId: '00000000-0000-4000-8000-000000000000', usedBytes: 0 }],
    ['setPolicy', { code: 'other' }],
    ['setPolicy', { pwMinLen: 7 }],
])('%s refuses %j', (name, input) => {
    expect(adminCalls[name].input.safeParse(input).success).toBe(false);
});
