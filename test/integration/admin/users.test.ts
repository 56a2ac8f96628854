import { createHash, randomUUID } from 'node:crypto';

import { AUTH_PROJECT_ID } from '@stowgate/dev/server/settings';
import { BLOB_HEADERS, BLOB_PATHS, BYTES_PER_GB, DAY_MS } from '@stowgate/shared';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { turnOnSecondFactor } from '../../support/authenticator';
import { newDevice, PASSWORD, signedInClient, type Person } from '../../support/company';
import { download, upload } from '../../support/files';
import { auditTrail, deviceIdOf, freshCompany, newUser, refusalOf, signInResult, stack } from './support';

const company = await freshCompany();
const { admin } = company;
afterEach(stack.clock.reset);

const endsWith = ({ client }: Pick<Person, 'client'>, message: string) =>
    vi.waitFor(
        () => expect(client.session.get()).toMatchObject({ reason: { message: expect.stringContaining(message) } }),
        20_000,
    );

describe('Emergency Lock', () => {
    /** The statuses that a rule, a callable and a chunk request give to one token. */
    async function waysIn(person: Person) {
        const idToken = await person.idToken();
        const authorization = `Bearer ${idToken}`;
        const { firestoreUrl, projectId } = stack.settings;
        const folderUrl = `${firestoreUrl}/v1/projects/${projectId}/databases/(default)/documents/folders/${person.myBoxId}`;
        const uploadId = randomUUID();
        await person.call('requestUpload', {
            items: [{ uploadId, folderId: person.myBoxId, name: 'a.txt', sizeBytes: 1 }],
        });
        const headers = {
            authorization,
            'content-type': 'application/octet-stream',
            [BLOB_HEADERS.uploadId]: uploadId,
            [BLOB_HEADERS.index]: '0',
            [BLOB_HEADERS.digest]: createHash('sha256').update('a').digest('hex'),
        };
        const statuses = async () => ({
            rule: (await fetch(folderUrl, { headers: { authorization } })).status,
            callable: (await stack.post('listUploads', {}, { idToken })).status,
            chunk: (await fetch(`${stack.front.url}/blobs${BLOB_PATHS.chunk}`, { method: 'PUT', headers, body: 'a' }))
                .status,
        });
        return { idToken, statuses };
    }

    /** In production a revoked ID token stays valid for an hour. Only against the emulator is revocation checked. */
    async function undoRevocation(localId: string) {
        await fetch(
            `${stack.settings.authUrl}/identitytoolkit.googleapis.com/v1/projects/${AUTH_PROJECT_ID}/accounts:update`,
            {
                method: 'POST',
                headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
                body: JSON.stringify({ localId, validSince: '1', disableUser: false }),
            },
        );
    }

    test('a token that is still valid is refused by rules, callables and chunks at once, and after Unlock', async () => {
        const ann = await company.addUser('ann');
        const { idToken, statuses } = await waysIn(ann);
        expect(await statuses()).toEqual({ rule: 200, callable: 200, chunk: 200 });

        await admin.call('lockUser', { userId: ann.id });
        await undoRevocation(ann.id);
        await expect(stack.parts.auth.verifyIdToken(idToken, true)).resolves.toMatchObject({ uid: ann.id });
        expect(await statuses()).toEqual({ rule: 403, callable: 403, chunk: 403 });
        expect(await signInResult(ann)).toBe('locked');
        await endsWith(ann, 'Account locked by administrator');

        await admin.call('unlockUser', { userId: ann.id });
        expect(await statuses()).toEqual({ rule: 403, callable: 403, chunk: 403 });
        expect(await signInResult(ann)).toBe('admitted');
    });

    test('refresh tokens are revoked and the Firebase user is disabled, until Unlock enables it', async () => {
        const { id: userId } = await company.addUser('bob');
        await undoRevocation(userId);
        await admin.call('lockUser', { userId });
        const account = await stack.parts.auth.getUser(userId);
        expect(account.disabled).toBe(true);
        expect(Date.parse(account.tokensValidAfterTime)).toBeGreaterThan(Date.now() - DAY_MS);

        await admin.call('unlockUser', { userId });
        expect((await stack.parts.auth.getUser(userId)).disabled).toBe(false);
    });

    test('a closed app is told of the lock only while it lasts, and an unknown session is told nothing', async () => {
        const { id: userId, client } = await company.addUser('kim');
        const { sessionId } = await client.session.claims();
        const reasonFor = async (id: string) => (await stack.post('whySessionEnded', { sessionId: id })).result.endedBy;
        expect(await reasonFor(sessionId)).toBe(null);
        await admin.call('lockUser', { userId });
        expect([await reasonFor(sessionId), await reasonFor(randomUUID())]).toEqual(['locked', 'signed_out']);
        await admin.call('unlockUser', { userId });
        expect(await reasonFor(sessionId)).toBe('signed_out');
    });

    test('someone whose Firebase account is gone is locked and unlocked all the same', async () => {
        const cat = await company.addUser('cat');
        await stack.parts.auth.deleteUser(cat.id);
        await admin.call('lockUser', { userId: cat.id });
        expect(await signInResult(cat)).toBe('locked');
        await admin.call('unlockUser', { userId: cat.id });
        expect(await signInResult(cat)).toBe('admitted');
    });
});

describe('creating and editing', () => {
    test('a new user must change their password, and has a Firebase account with no way in of its own', async () => {
        const form = newUser(' Dana.Ö ');
        await admin.call('createUser', form);
        const login = { company: company.code, user: 'DANA.ö ', password: PASSWORD };
        expect(await signInResult({ login, device: newDevice() })).toBe('password_expired');
        expect(await stack.parts.auth.getUser(form.userId)).toMatchObject({
            email: expect.stringMatching(/\.invalid$/),
            passwordHash: undefined,
            providerData: [],
        });
    });

    test.each([
        ['loginId', { loginId: 'ADMIN' }, 'That user ID is already in use'],
        ['loginId', { loginId: 'a/b' }, 'Use only letters, digits and . _ @ + -'],
        ['password', { password: 'Abc1' }, 'At least 10 characters'],
        ['email', { email: 'nobody' }, 'Enter an e-mail address'],
        ['quotaBytes', { quotaBytes: -1 }, 'Enter a quota from 0 to 1,000,000 GB'],
        ['groupId', { groupId: randomUUID() }, 'That group no longer exists'],
        ['groupId', { role: 'guest', groupId: randomUUID() }, 'A guest cannot be in a group'],
        ['accessEndsAt', { role: 'guest' }, "Choose the last day of the guest's access"],
        ['accessEndsAt', { role: 'admin', accessEndsAt: new Date() }, 'Only a guest has an end date'],
    ] as const)('a wrong %s is named, and nothing is made', async (field, wrong, message) => {
        const form = newUser('wrong', wrong);
        expect(await refusalOf(admin.call('createUser', form))).toMatchObject({ field, message });
        expect((await stack.db.users.doc(form.userId).get()).exists).toBe(false);
    });

    test('a second try with other details is refused, not passed off as saved', async () => {
        const form = newUser('twice');
        await admin.call('createUser', form);
        for (const altered of [{ name: 'Other' }, { password: 'Another-one-1' }]) {
            const refusal = await refusalOf(admin.call('createUser', { ...form, ...altered }));
            expect(refusal.message).toContain('An earlier try already created New Person');
        }
    });

    test('a changed user ID signs in, and frees the old one', async () => {
        const eve = await company.addUser('eve');
        const taken = admin.call('updateUser', { userId: eve.id, loginId: 'admin' });
        expect(await refusalOf(taken)).toMatchObject({ field: 'loginId' });

        await admin.call('updateUser', { userId: eve.id, loginId: 'eve.new' });
        expect(await signInResult(eve)).toBe('bad_password');
        expect(await signInResult({ ...eve, login: { ...eve.login, user: 'eve.new' } })).toBe('admitted');
        expect(await eve.stored()).toMatchObject({ name: 'Eve', quotaBytes: 10 * BYTES_PER_GB });
        expect((await company.addUser('eve')).myBoxId).not.toBe(eve.myBoxId);
    });

    test('an employee made a guest leaves their group, and a later end date revives no session', async () => {
        const fay = await company.addUser('fay');
        const inDays = (days: number) => new Date(Date.now() + days * DAY_MS);
        await admin.call('updateUser', { userId: fay.id, role: 'guest', accessEndsAt: inDays(1) });
        expect(await fay.stored()).toMatchObject({ role: 'guest', groupId: null });

        stack.clock.advance(2 * DAY_MS);
        await admin.call('updateUser', { userId: fay.id, accessEndsAt: inDays(9) });
        await endsWith(fay, 'Your access has ended');
        expect(await signInResult(fay)).toBe('admitted');

        await admin.call('updateUser', { userId: fay.id, role: 'user' });
        expect(await fay.stored()).toMatchObject({ accessEndsAt: null });
    });
});

describe('resets', () => {
    test('a reset password follows policy and history, ends every session and must be changed', async () => {
        const gus = await company.addUser('gus');
        for (const password of ['short', PASSWORD]) {
            const refusal = await refusalOf(admin.call('resetPassword', { userId: gus.id, password }));
            expect(refusal).toMatchObject({ code: 'weak_password', field: 'password' });
        }
        await gus.call('renewLease', {});

        await admin.call('resetPassword', { userId: gus.id, password: 'Temporary-77' });
        await endsWith(gus, 'reset your password');
        expect(await signInResult(gus)).toBe('bad_password');
        expect(await signInResult({ ...gus, login: { ...gus.login, password: 'Temporary-77' } })).toBe(
            'password_expired',
        );
    });

    test('after a reset of the second factor, the password alone signs in', async () => {
        const hal = await company.addUser('hal');
        await turnOnSecondFactor(stack, hal);
        expect(await signInResult({ ...hal, device: newDevice() })).toBe('code_required');
        await admin.call('resetSecondFactor', { userId: hal.id });
        await endsWith(hal, 'reset your second factor');
        expect(await signInResult(hal)).toBe('admitted');
    });
});

describe('devices and leavers', () => {
    test('a revoked phone is signed out and stays out, while the other devices keep working', async () => {
        const ida = await company.addUser('ida');
        const device = newDevice({ name: 'Lost phone', type: 'ios' });
        const phone = { ...ida, device, client: await signedInClient(stack, ida.login, device) };
        const deviceIds = [await deviceIdOf(phone)];

        await admin.call('decideDevices', { deviceIds, decision: 'rejected' });
        await endsWith(phone, 'revoked');
        expect(await signInResult(phone)).toBe('device_denied');
        await ida.call('renewLease', {});

        await admin.call('decideDevices', { deviceIds, decision: 'approved' });
        expect(await signInResult(phone)).toBe('admitted');
    });

    test("deactivation ends a leaver's sessions, devices and links, and keeps their files and history", async () => {
        const jon = await company.addUser('jon');
        const { fileId } = await upload(jon, jon.myBoxId, 'notes.txt', 'kept');
        const { linkId } = await jon.call('createLink', { fileId });

        await admin.call('deactivateUser', { userId: jon.id });
        await endsWith(jon, 'Your access has ended');
        expect(await signInResult(jon)).toBe('account_ended');
        expect(await refusalOf(admin.call('unlockUser', { userId: jon.id }))).toMatchObject({
            message: 'Jon is deactivated',
        });
        expect((await stack.db.transferEvents.where('userId', '==', jon.id).get()).size).toBe(1);

        await admin.call('reactivateUser', { userId: jon.id });
        expect((await stack.db.shareLinks.doc(linkId).get()).data().state).toBe('revoked');
        expect(await signInResult(jon)).toBe('device_denied');
        expect(String(await download({ client: await signedInClient(stack, jon.login) }, fileId))).toBe('kept');
        expect(await auditTrail(company)).toContainEqual(
            expect.objectContaining({ action: 'Revoked device', targetName: 'Test PC (Jon)' }),
        );
    });
});
