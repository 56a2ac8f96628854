import { randomBytes, randomUUID } from 'node:crypto';

import { createCompany } from '@stowgate/server/features/admin/application/createCompany';
import { BYTES_PER_GB, type CallRequest, type DeviceIdentity, type Login, type Right } from '@stowgate/shared';

import type { TestStack } from './stack';

export const PASSWORD = 'Correct-horse-42';

export type TestCompany = Awaited<ReturnType<typeof newCompany>>;
export type Person = Awaited<ReturnType<typeof personOf>>;

export function newDevice(overrides: Partial<DeviceIdentity> = {}): DeviceIdentity {
    return { fingerprint: randomUUID(), name: 'Test PC', type: 'pc', ...overrides };
}

export async function signedInClient(stack: TestStack, login: Login, device = newDevice()) {
    const client = await stack.connect();
    const { token } = await client.call('signIn', { ...login, device });
    await client.session.begin(token);
    return client;
}

/** Someone past their first password change, signed in on a device of their own. */
async function personOf(stack: TestStack, id: string, login: Login) {
    await stack.db.users.doc(id).update({ mustChangePassword: false });
    const stored = async () => (await stack.db.users.doc(id).get()).data();
    const { name, myBoxId } = await stored();
    const device = newDevice();
    const client = await signedInClient(stack, login, device);
    const idToken = () => client.session.authorized((token) => Promise.resolve(token));
    return { id, name, myBoxId, login, device, client, call: client.call, idToken, stored };
}

/** A company with its first admin. People added to it join one group that has both permissions. */
export async function newCompany(stack: TestStack, name = 'Acme Ltd') {
    const code = `acme-${randomBytes(4).toString('hex')}`;
    const loginOf = (user: string) => ({ company: code, user, password: PASSWORD });
    const firstAdmin = { loginId: 'admin', name: 'Ada Admin', email: 'admin@acme.example', password: PASSWORD };
    const { companyId, adminId } = await createCompany(stack.parts, { code, name, admin: firstAdmin });
    const admin = await personOf(stack, adminId, loginOf('admin'));
    let staffGroup: Promise<string> | undefined;

    async function addGroup(form: Partial<CallRequest<'saveGroup'>> & { name: string }) {
        const groupId = form.groupId ?? randomUUID();
        await admin.call('saveGroup', { canCreateLink: true, canCreateFolder: true, ...form, groupId });
        return groupId;
    }
    const staffGroupId = () => (staffGroup ??= addGroup({ name: 'Staff' }));

    return {
        id: companyId,
        code,
        admin,
        addGroup,
        staffGroupId,
        async addUser(loginId: string, form: Partial<CallRequest<'createUser'>> = {}) {
            const userId = randomUUID();
            const isGuest = form.role === 'guest';
            await admin.call('createUser', {
                userId,
                loginId,
                name: loginId[0].toUpperCase() + loginId.slice(1),
                email: `${loginId}@acme.example`,
                password: PASSWORD,
                quotaBytes: 10 * BYTES_PER_GB,
                role: 'user',
                groupId: isGuest || 'groupId' in form ? null : await staffGroupId(),
                accessEndsAt: isGuest ? new Date(stack.clock.now().getTime() + 90 * 86_400_000) : null,
                ...form,
            });
            return personOf(stack, userId, loginOf(loginId));
        },
        /** Each member is a person or a group's id, with a right. Pass `folderId` to change an existing folder. */
        async addSharedFolder(
            folderName: string,
            members: [{ id: string } | string, Right][],
            folderId: string = randomUUID(),
        ) {
            await admin.call('saveSharedFolder', {
                folderId,
                name: folderName,
                members: members.map(([who, right]) =>
                    typeof who === 'string'
                        ? { principalType: 'group', principalId: who, right }
                        : { principalType: 'user', principalId: who.id, right },
                ),
            });
            return folderId;
        },
    };
}
