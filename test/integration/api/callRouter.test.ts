import { randomUUID } from 'node:crypto';

import { afterAll, expect, test, vi } from 'vitest';

import { newCompany } from '../../support/company';
import { startTestStack } from '../../support/stack';

const stack = await startTestStack();
afterAll(stack.stop);
const company = await newCompany(stack);
const ann = await company.addUser('ann');
const group = { groupId: randomUUID(), name: 'Sales', canCreateLink: true, canCreateFolder: true };

test('clientConfig answers a signed-out caller', async () => {
    const { result } = await stack.post('clientConfig', {});
    expect(result).toMatchObject({ projectId: stack.settings.projectId, blobsUrl: `${stack.front.url}/blobs` });
});

test.each(['nothingLikeIt', 'constructor'])('the unknown call %s is refused', async (name) => {
    expect(await stack.post(name, {})).toMatchObject({ status: 404, refusal: { code: 'not_found' } });
});

test('a malformed call names its field and changes nothing', async () => {
    await expect(company.admin.call('saveGroup', { ...group, name: ' ' })).rejects.toMatchObject({
        details: { code: 'invalid', field: 'name', message: 'Enter a name' },
    });
    expect((await stack.db.groups.doc(group.groupId).get()).exists).toBe(false);
});

test("an admin's call is refused to a user and to a signed-out caller", async () => {
    expect(await stack.post('saveGroup', group, { idToken: await ann.idToken() })).toMatchObject({ status: 403 });
    expect(await stack.post('saveGroup', group)).toMatchObject({ status: 401, refusal: { code: 'signed_out' } });
});

test.each([200, 401, 403])("hotel Wi-Fi's own %d page means offline, and the session is kept", async (status) => {
    stack.front.mishapFor = () => ({ kind: 'answer', status, html: '<h1>Welcome, guest</h1>' });
    await expect(ann.call('renewLease', {})).rejects.toMatchObject({ message: "Can't reach server, retry" });
    expect(ann.client.connectivity.get()).toBe(false);
    expect(ann.client.session.get().phase).toBe('signedIn');

    stack.front.mishapFor = () => undefined;
    await vi.waitFor(() => expect(ann.client.connectivity.get()).toBe(true), 20_000);
    await ann.call('renewLease', {});
});

test('a client lists the shared folders granted to it and to its group, and no others', async () => {
    const groupId = await company.staffGroupId();
    await company.addSharedFolder('By name', [[ann, 'view']]);
    await company.addSharedFolder('By group', [[groupId, 'upload']]);
    const hidden = await company.addSharedFolder('Board', [[company.admin, 'upload']]);

    const grants = await ann.client.readQuery({
        collection: 'folderAccess',
        where: [['principalId', 'in', [ann.id, groupId]]],
    });
    expect(grants.map((grant) => grant.folderName).sort()).toEqual(['By group', 'By name']);
    await expect(ann.client.readDocument('folders', hidden)).rejects.toMatchObject({ code: 'forbidden' });
});

test("a newer server's document fails its reader, and not the whole client", async () => {
    const groupId = await company.addGroup({ name: 'Future' });
    await stack.db.groups.doc(groupId).update({ canCreateLink: 'on weekdays' });
    const { client } = company.admin;
    await expect(client.readDocument('groups', groupId)).rejects.toThrow('this version cannot read');
    await expect(client.readQuery({ collection: 'groups', where: [['companyId', '==', company.id]] })).rejects.toThrow(
        'this version cannot read',
    );
    await stack.db.groups.doc(groupId).delete();
});

test('a client learns why its session ended', async () => {
    const bob = await company.addUser('bob');
    const { sessionId } = await bob.client.session.claims();
    await stack.db.sessions.doc(sessionId).update({ endedBy: 'locked' });
    await vi.waitFor(() => expect(bob.client.session.get()).toMatchObject({ reason: { code: 'locked' } }), 20_000);
});

test('a browser may remember its leave to call', async () => {
    const headers = { origin: stack.appUrl, 'access-control-request-method': 'POST' };
    const answer = await fetch(`${stack.serverUrl}/searchEntries`, { method: 'OPTIONS', headers });
    expect(answer.headers.get('access-control-allow-origin')).toBe(stack.appUrl);
    expect(answer.headers.get('access-control-max-age')).toBe('86400');
});

test('reads that are asked for together share a round trip, and each asker gets its own documents', async () => {
    const { db } = stack.parts;
    const roundTrips = vi.spyOn(db.firestore, 'getAll');
    const asks = [[ann.id, company.admin.id], [randomUUID()], [company.admin.id, ann.id, ann.id]];
    const answers = await Promise.all(asks.map((ids) => db.getAll(...ids.map((id) => db.users.doc(id)))));
    expect(answers.map((snapshots) => snapshots.map(({ id }) => id))).toEqual(asks);
    expect(roundTrips.mock.calls.filter((refs) => refs.length >= asks.flat().length)).toHaveLength(1);
    roundTrips.mockRestore();
});
