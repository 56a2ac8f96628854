import { randomUUID } from 'node:crypto';

import type { CallName } from '@stowgate/shared';

import { PASSWORD } from '../../support/company';
import type { CallRow, Office } from './office';

/** For a call that names something of this company's. */
const OUR_ADMIN = { allowed: ['admin'] } as const;
/** For one that names nothing, and so works on the caller's own company. */
const ANY_ADMIN = { allowed: ['admin', 'otherAdmin'] } as const;

const userForm = ({ newName, teamId }: Office) => ({
    ...{ userId: randomUUID(), loginId: newName(), name: newName(), email: 'new@acme.example' },
    ...{ password: PASSWORD, quotaBytes: 1_000, groupId: teamId, role: 'user' },
});
const userEdit = ({ owner, teamId, newName }: Office) => ({ userId: owner.id, groupId: teamId, name: newName() });
const groupForm = ({ newName }: Office) => ({
    groupId: randomUUID(),
    name: newName(),
    canCreateLink: true,
    canCreateFolder: false,
});
const folderForm = ({ newName }: Office) => ({ folderId: randomUUID(), name: newName(), members: [] });
const siteForm = ({ newName }: Office) => ({ siteId: randomUUID(), name: newName(), ranges: '203.0.113.0/24' });

/** Makes something with the call `name`, and gives the field that names it. */
const saved = (name: CallName, formOf: (office: Office) => object, idField: string) => async (office: Office) => {
    const form = formOf(office);
    await office.admin.call(name, form);
    return { [idField]: form[idField] };
};
const aUser = saved('createUser', userForm, 'userId');
const aGroup = saved('saveGroup', groupForm, 'groupId');
const aFolder = saved('saveSharedFolder', folderForm, 'folderId');
const aSite = saved('saveSite', siteForm, 'siteId');

const aUserAfter = (name: CallName) => async (office: Office) => {
    const user = await aUser(office);
    await office.admin.call(name, user);
    return user;
};

export const ADMIN_ROWS: CallRow[] = [
    { name: 'countUsers', ...ANY_ADMIN, input: ({ teamId }) => ({ groupId: teamId }), inertIds: ['groupId'] },
    {
        name: 'searchUsers',
        ...ANY_ADMIN,
        input: ({ teamId }) => ({ query: 'owner', groupId: teamId }),
        inertIds: ['groupId'],
    },
    { name: 'countGroupMembers', ...ANY_ADMIN },
    { name: 'createUser', ...OUR_ADMIN, input: userForm, creates: true },
    { name: 'updateUser', ...OUR_ADMIN, input: userEdit },
    {
        name: 'resetPassword',
        ...OUR_ADMIN,
        input: async (office) => ({ ...(await aUser(office)), password: 'Reset-horse-44' }),
    },
    { name: 'resetSecondFactor', ...OUR_ADMIN, input: ({ owner }) => ({ userId: owner.id }) },
    { name: 'lockUser', ...OUR_ADMIN, input: aUser },
    { name: 'unlockUser', ...OUR_ADMIN, input: aUserAfter('lockUser') },
    { name: 'deactivateUser', ...OUR_ADMIN, input: aUser },
    { name: 'reactivateUser', ...OUR_ADMIN, input: aUserAfter('deactivateUser') },
    {
        name: 'decideDevices',
        ...OUR_ADMIN,
        input: ({ owner }) => ({ deviceIds: [owner.deviceId], decision: 'approved' }),
    },

    { name: 'saveGroup', ...OUR_ADMIN, input: async (office) => ({ ...groupForm(office), ...(await aGroup(office)) }) },
    { name: 'removeGroup', ...OUR_ADMIN, input: aGroup },
    {
        name: 'saveSharedFolder',
        ...OUR_ADMIN,
        input: async (office) => ({
            ...(await aFolder(office)),
            name: office.newName(),
            members: [{ principalType: 'user', principalId: office.owner.id, right: 'view' }],
        }),
    },
    { name: 'removeSharedFolder', ...OUR_ADMIN, input: aFolder },

    { name: 'setPolicy', ...ANY_ADMIN, input: () => ({ blockScreenshots: true }) },
    { name: 'saveSite', ...OUR_ADMIN, input: async (office) => ({ ...siteForm(office), ...(await aSite(office)) }) },
    { name: 'removeSite', ...OUR_ADMIN, input: aSite },
    { name: 'ownAddress', ...ANY_ADMIN },
    {
        name: 'previewNetworkPolicy',
        ...ANY_ADMIN,
        input: async (office) => ({ withoutSiteId: (await aSite(office)).siteId }),
        inertIds: ['withoutSiteId'],
    },

    { name: 'dashboard', ...ANY_ADMIN, input: () => ({ period: '24h' }) },
    {
        name: 'exportHistory',
        ...ANY_ADMIN,
        input: ({ owner }) => ({
            ...{ exportId: randomUUID(), history: 'loginEvents', timeZone: 'UTC' },
            filter: { userId: owner.id },
            after: { at: new Date('2100-01-01'), id: randomUUID() },
        }),
        inertIds: ['exportId', 'filter.userId', 'after.id'],
    },
    {
        name: 'planUserImport',
        ...ANY_ADMIN,
        input: () => ({ csvBase64: btoa('User ID,Name,E-mail\nowner,Olive,olive@mail.example\n'), timeZone: 'UTC' }),
    },
    {
        name: 'importUsers',
        about: 'that creates',
        ...OUR_ADMIN,
        input: (office) => ({ create: [userForm(office)], update: [] }),
        creates: true,
    },
    {
        name: 'importUsers',
        about: 'that updates',
        ...OUR_ADMIN,
        input: (office) => ({ create: [], update: [userEdit(office)] }),
    },
];
