import { randomUUID } from 'node:crypto';

import { sweepUsers } from '@stowgate/server/features/admin/application/giveUsersKeys';
import { USER_KIND_LABELS, userConditions } from '@stowgate/shared';
import { afterAll, expect, test } from 'vitest';

import { newCompany } from '../../support/company';
import { startTestStack } from '../../support/stack';

const stack = await startTestStack();
afterAll(stack.stop);
const company = await newCompany(stack);
const { admin } = company;
const staffId = await company.staffGroupId();
const [zoe, emile, bob] = await Promise.all([
    company.addUser('zm', { name: 'Zoë Montgomery', email: 'zoe@studio.example' }),
    company.addUser('emile', { name: 'Émile Roux' }),
    company.addUser('bob', { name: 'bob Stone', groupId: null }),
    company.addUser('gil', { role: 'guest' }),
]);
await admin.call('lockUser', { userId: emile.id });
await admin.call('deactivateUser', { userId: bob.id });

const listed = (filter = {}, more = []) =>
    admin.client.readQuery({
        collection: 'users',
        where: [...userConditions(company.id, filter), ...more],
        ...(more.length === 0 && { orderBy: ['sortKey', 'asc'] }),
    });
const found = async (query, filter = {}) => (await admin.call('searchUsers', { ...filter, query })).userIds;

const OF_KIND = {
    undefined: ['admin', 'bob', 'emile', 'gil', 'zm'],
    admins: ['admin'],
    guests: ['gil'],
    locked: ['emile'],
    deactivated: ['bob'],
    noSecondFactor: ['admin', 'emile', 'gil', 'zm'],
};

test.each([undefined, ...Object.keys(USER_KIND_LABELS)])('%s are listed, counted and found by name', async (kind) => {
    for (const groupId of [undefined, null, staffId]) {
        const isInGroup = (loginId) => groupId === undefined || ['emile', 'zm'].includes(loginId) === Boolean(groupId);
        const users = await listed({ kind, groupId });
        expect(users.map(({ loginId }) => loginId)).toEqual(OF_KIND[kind].filter(isInGroup));
        expect(await admin.call('countUsers', { kind, groupId })).toEqual({ count: users.length });
        expect(await found('example', { kind, groupId })).toEqual(users.map(({ id }) => id));
    }
});

test('users are read by their ids or groups, and each group is counted', async () => {
    const emptyId = await company.addGroup({ name: 'Temps' });
    expect(await listed({}, [['id', 'in', [zoe.id, randomUUID()]]])).toMatchObject([{ id: zoe.id }]);
    expect(await listed({}, [['groupId', 'in', [staffId, emptyId]]])).toHaveLength(2);
    expect((await admin.call('countGroupMembers', {})).byGroupId).toEqual({ [staffId]: 2, [emptyId]: 0 });
});

test('a search finds the beginnings of words in name, ID and e-mail, and follows an edit', async () => {
    for (const query of ['mont zoe', 'ZM', 'zoe@studio.example']) expect(await found(query)).toEqual([zoe.id]);
    expect(await found('montgomerz')).toEqual([]);
    await admin.call('updateUser', { userId: zoe.id, name: 'Aaliyah Khan' });
    expect([await found('montgomery'), await found('khan studio')]).toEqual([[], [zoe.id]]);
    expect((await listed())[0].id).toBe(zoe.id);
});

test('the sweep gives keys to users who have none, and a search of many says that there are more', async () => {
    const { sortKey: _sortKey, searchKeys: _searchKeys, ...template } = await zoe.stored();
    const ids = Array.from({ length: 105 }, () => randomUUID());
    const batch = stack.db.firestore.batch();
    ids.forEach((id, number) => batch.create(stack.db.users.doc(id), { ...template, id, name: `Person ${number}` }));
    await batch.commit();
    await sweepUsers(stack.parts);
    expect(await admin.call('searchUsers', { query: 'person' })).toEqual({ userIds: ids.slice(0, 100), more: true });
    expect(await admin.call('searchUsers', { query: 'person 104' })).toEqual({ userIds: [ids[104]], more: false });
});
