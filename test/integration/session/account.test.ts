import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@stowgate/shared';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { newCompany, PASSWORD } from '../../support/company';
import { startTestStack } from '../../support/stack';
import { attemptsAt, tally, times } from './attempts';

const stack = await startTestStack();
afterAll(stack.stop);
afterEach(stack.clock.reset);
const { attempt, outcome, rowsWhere, devicesOf, actionsBy, rulesStatus } = attemptsAt(stack);
const company = await newCompany(stack);
const newPassword = 'Another-horse-43';
const sessionEnds = async ({ id }) => (await rowsWhere('sessions', 'userId', id)).map((session) => session.endedBy);

describe('passwords', () => {
    test('one that an admin set must be changed, under the policy, and the change can be repeated', async () => {
        const userId = randomUUID();
        const profile = { loginId: 'new', name: 'New', email: 'new@acme.example', quotaBytes: 1, groupId: null };
        await company.admin.call('createUser', { ...profile, userId, role: 'user', password: PASSWORD });
        const user = { id: userId, login: { ...company.admin.login, user: 'new' } };

        expect((await attempt(user)).refusal).toMatchObject({ code: 'password_expired' });
        expect((await attempt(user)).refusal.facts).toEqual({ pwMinLen: 10, pwClasses: 2, pwHistory: 3 });
        for (const weak of ['abc', 'onlylowercaseletters', PASSWORD]) {
            const { refusal } = await attempt(user, { newPassword: weak });
            expect(refusal).toMatchObject({ code: 'weak_password', field: 'newPassword' });
        }
        expect(await outcome(user, { newPassword })).toBe('success');
        expect(await outcome(user, { newPassword })).toBe('success');
        expect(await actionsBy(user)).toEqual(['Changed password']);
        expect(await outcome(user)).toBe('bad_password');
        expect(await outcome(user, { newPassword: 'A-third-horse-44' })).toBe('bad_password');
    });

    test('one expires on the day that the policy says', async () => {
        const { admin } = await newCompany(stack);
        await admin.call('setPolicy', { pwExpiryDays: 90 });
        stack.clock.advance(89 * DAY_MS);
        expect(await outcome(admin)).toBe('success');
        stack.clock.advance(DAY_MS);
        expect(await outcome(admin)).toBe('password_expired');
        expect(await outcome(admin, { newPassword })).toBe('success');
        expect(await sessionEnds(admin)).toEqual(['password_changed', 'password_changed', null]);
    });

    test('a signed-in change ends the other sessions, and an old password returns once it has left the history', async () => {
        const ann = await company.addUser('ann');
        await attempt(ann);
        const change = (from: string, to: string) => ann.call('changePassword', { password: from, newPassword: to });
        await times(2, () => change(PASSWORD, newPassword));
        expect(await actionsBy(ann)).toEqual(['Changed password']);
        expect(await sessionEnds(ann)).toEqual([null, 'password_changed']);

        await change(newPassword, 'A-third-horse-44');
        await expect(change('A-third-horse-44', PASSWORD)).rejects.toThrow('Must differ from the last 3 passwords');
        await change('A-third-horse-44', 'A-fourth-horse-45');
        await change('A-fourth-horse-45', PASSWORD);
    });

    test('an open session is no place to guess the password', async () => {
        const ben = await company.addUser('ben');
        const guess = (password: string) =>
            ben.call('changePassword', { password, newPassword }).catch(({ code }) => code);
        expect(tally(await times(7, (index) => guess(`guess ${index}`)))).toEqual({ bad_password: 5, throttled: 2 });
        expect(await guess(PASSWORD)).toBe('throttled');
    });
});

test("a user signs out their own devices and nobody else's", async () => {
    const cat = await company.addUser('cat');
    await attempt(cat);
    const [own, other] = await devicesOf(cat);
    await expect(company.admin.call('signOutDevice', { deviceId: other.id })).rejects.toMatchObject({
        code: 'not_found',
    });
    await cat.call('signOutDevice', { deviceId: other.id });
    await cat.call('signOutDevice', { deviceId: other.id });
    expect(await cat.call('signedInDevices', {})).toEqual({ deviceIds: [own.id], thisDeviceId: own.id });
    expect(await actionsBy(cat)).toEqual(['Signed out own device']);

    await attempt(cat);
    await cat.call('signOutEverywhere', {});
    expect(await sessionEnds(cat)).toEqual(['signed_out', 'signed_out_elsewhere', 'signed_out_elsewhere']);
});

describe('a Firebase account that its own client changed', () => {
    async function firebase(method: string, body: object) {
        const url = `${stack.settings.authUrl}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo-api-key`;
        const headers = { 'content-type': 'application/json' };
        const request = { method: 'POST', headers, body: JSON.stringify({ ...body, returnSecureToken: true }) };
        return (await fetch(url, request)).json();
    }

    async function expectSignInToMend(user) {
        const { idToken } = await firebase('signInWithCustomToken', (await attempt(user)).result);
        expect(await rulesStatus(idToken, `users/${user.id}`)).toBe(200);
        expect((await stack.post('renewLease', {}, { idToken })).status).toBe(200);
        expect(await stack.parts.auth.getUser(user.id)).toMatchObject({
            email: `${user.id}@stowgate.invalid`,
            providerData: [],
            disabled: false,
        });
    }

    test('a password linked straight to it opens nothing, and goes at the next sign-in', async () => {
        const dan = await company.addUser('dan');
        const own = { email: `${dan.id}@example.com`, password: 'my-own-back-door' };
        await firebase('update', { ...own, idToken: await dan.idToken() });
        const { idToken, localId } = await firebase('signInWithPassword', own);
        expect(localId).toBe(dan.id);

        expect((await stack.post('renewLease', {}, { idToken })).refusal.code).toBe('signed_out');
        expect(await rulesStatus(idToken, `users/${dan.id}`)).toBe(403);
        const headers = { authorization: `Bearer ${idToken}` };
        expect((await fetch(`${stack.front.url}/blobs/chunk`, { headers })).status).toBe(401);

        await expectSignInToMend(dan);
        for (const email of [own.email, `${dan.id}@stowgate.invalid`]) {
            expect(await firebase('signInWithPassword', { ...own, email })).toHaveProperty('error');
        }
    });

    test('a deleted one, or one left disabled, does not stop the next sign-in', async () => {
        const eve = await company.addUser('eve');
        await firebase('delete', { idToken: await eve.idToken() });
        await expect(stack.parts.auth.getUser(eve.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
        await expectSignInToMend(eve);

        await stack.parts.auth.updateUser(eve.id, { disabled: true });
        await expectSignInToMend(eve);
    });
});
