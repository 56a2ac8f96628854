import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stowgate/shared';
import { afterAll, expect, test } from 'vitest';

import { codeAt, nextCode, rfc6238Code, turnOnSecondFactor } from '../../support/authenticator';
import { newCompany, newDevice, PASSWORD, signedInClient } from '../../support/company';
import { startTestStack } from '../../support/stack';
import { attemptsAt, tally, times } from './attempts';

const stack = await startTestStack({ instances: 2 });
afterAll(stack.stop);
const { attempt, outcome, rowsWhere, loginsOf, devicesOf, actionsBy } = attemptsAt(stack);
const company = await newCompany(stack);
const newPassword = 'Another-horse-43';

async function protectedUser(loginId: string, employer = company) {
    const person = await employer.addUser(loginId);
    return { ...person, ...(await turnOnSecondFactor(stack, person)) };
}

test.each([
    [59, '287082'],
    [1111111109, '081804'],
    [1234567890, '005924'],
    [2000000000, '279037'],
])("the tests' authenticators give RFC 6238's code for second %d", (second, code) => {
    for (const generate of [rfc6238Code, codeAt]) {
        expect(generate('GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ', new Date(second * 1000))).toBe(code);
    }
});

test('the password alone gives no token, session or device, and changes no password', async () => {
    const ann = await protectedUser('ann');
    for (const request of [{}, { newPassword }]) {
        expect(await attempt(ann, request)).toMatchObject({ outcome: 'code_required', result: undefined });
    }
    expect(await outcome(ann, { newPassword, code: 'abcdef' })).toBe('bad_code');
    expect(await outcome(ann, { password: 'Wrong-horse-41', code: ann.nextCode() })).toBe('bad_password');
    expect(await rowsWhere('sessions', 'userId', ann.id)).toHaveLength(1);
    expect(await devicesOf(ann)).toHaveLength(1);

    expect(await outcome(ann, { newPassword, code: ann.nextCode().replace(/.../, '$& ') })).toBe('success');
    expect((await loginsOf(ann)).map((event) => event.result).join(' ')).toBe(
        'success code_required code_required bad_code bad_password success',
    );
});

test('a code works once, even when sent twice at once, and an old one never', async () => {
    const ben = await protectedUser('ben');
    const code = ben.nextCode();
    expect(tally(await times(3, () => outcome(ben, { code, device: ben.device })))).toEqual({
        success: 1,
        bad_code: 2,
    });
    expect(await outcome(ben, { code })).toBe('bad_code');

    const unused = ben.nextCode();
    stack.clock.advance(2 * MINUTE_MS);
    expect(await outcome(ben, { code: unused })).toBe('bad_code');
    const fromFastClock = codeAt(ben.secret, new Date(stack.clock.now().getTime() + 30_000));
    expect(await outcome(ben, { code: fromFastClock })).toBe('success');
});

test('each of ten recovery codes works once, and new ones replace them all', async () => {
    const cat = await protectedUser('cat');
    const [first, second, third] = cat.recoveryCodes;
    expect(new Set(cat.recoveryCodes).size).toBe(10);
    expect(await outcome(cat, { code: first.toUpperCase() })).toBe('success');
    expect(await outcome(cat, { code: first })).toBe('bad_code');
    expect(await cat.call('countRecoveryCodes', {})).toEqual({ left: 9 });

    const { recoveryCodes } = await cat.call('renewRecoveryCodes', { password: PASSWORD, code: second });
    expect(await outcome(cat, { code: third })).toBe('bad_code');
    expect(await outcome(cat, { code: recoveryCodes[0] })).toBe('success');
    expect(tally(await actionsBy(cat))).toEqual({
        'Turned on second factor': 1,
        'Used a recovery code': 3,
        'Made new recovery codes': 1,
    });
});

test('neither the secret nor a recovery code is stored as it is', async () => {
    const dan = await protectedUser('dan');
    const stored = (await stack.db.secondFactors.doc(dan.id).get()).data();
    const bytes = stack.parts.keys.open(stored.secret, `secondFactors/${dan.id}`);
    expect(Buffer.from(stored.secret.data, 'base64').includes(bytes)).toBe(false);
    const text = JSON.stringify(stored).replaceAll('-', '');
    for (const secret of [dan.secret, ...dan.recoveryCodes]) expect(text).not.toContain(secret.replaceAll('-', ''));
});

test('guessing codes is throttled, and the right password does not start the count again', async () => {
    const eve = await protectedUser('eve');
    await times(3, () => attempt(eve, { code: 'abcdef' }));
    expect(await outcome(eve)).toBe('code_required');
    expect(tally(await times(6, () => outcome(eve, { code: 'abcdef' })))).toEqual({ bad_code: 2, throttled: 4 });
    expect(await outcome(eve, { code: eve.nextCode() })).toBe('throttled');
});

test('turning it off needs the password and a code', async () => {
    const fay = await protectedUser('fay');
    const refusalOf = (proof) => fay.call('turnOffSecondFactor', proof).catch((refusal) => refusal.code);
    expect(await refusalOf({ password: PASSWORD })).toBe('code_required');
    expect(await refusalOf({ password: PASSWORD, code: 'abcdef' })).toBe('bad_code');
    expect(await refusalOf({ password: newPassword, code: fay.nextCode() })).toBe('bad_password');

    const proof = { password: PASSWORD, code: fay.nextCode() };
    await fay.call('turnOffSecondFactor', proof);
    await fay.call('turnOffSecondFactor', proof);
    expect(await outcome(fay)).toBe('success');
    expect(await fay.stored()).toMatchObject({ hasSecondFactor: false, secondFactorResetAt: null });
    expect(await actionsBy(fay)).toEqual(['Turned on second factor', 'Turned off second factor']);
});

test('moving to another authenticator needs a code, which a set-up begun earlier never gave', async () => {
    const gil = await company.addUser('gil');
    const other = await signedInClient(stack, gil.login);
    const early = await other.call('beginSecondFactor', { password: PASSWORD });
    const first = await turnOnSecondFactor(stack, gil);
    expect(first.secret).not.toBe(early.secret);
    await expect(other.call('confirmSecondFactor', { code: nextCode(stack, early.secret) })).rejects.toMatchObject({
        code: 'conflict',
    });

    const { secret } = await gil.call('beginSecondFactor', { password: PASSWORD, code: first.nextCode() });
    await gil.call('confirmSecondFactor', { code: nextCode(stack, secret) });
    expect(await outcome(gil, { code: first.nextCode() })).toBe('bad_code');
    expect(await outcome(gil, { code: nextCode(stack, secret) })).toBe('success');
});

test('one code carries one device through Device Pending and a password change, to one session', async () => {
    const strict = await newCompany(stack);
    const hal = await protectedUser('hal', strict);
    await strict.admin.call('setPolicy', { deviceMode: 'approval', pwExpiryDays: 1 });
    const device = newDevice();
    expect(await outcome(hal, { device, code: hal.nextCode() })).toBe('device_denied');
    stack.clock.advance(DAY_MS);
    expect(await outcome(hal, { device })).toBe('code_required');

    expect(await outcome(hal, { device, code: hal.nextCode() })).toBe('device_denied');
    stack.clock.advance(HOUR_MS);
    expect(await outcome(hal, { device })).toBe('device_denied');
    expect(await outcome(hal, { device: hal.device })).toBe('code_required');

    await strict.admin.call('decideDevices', { deviceIds: [(await devicesOf(hal))[1].id], decision: 'approved' });
    expect(await outcome(hal, { device })).toBe('password_expired');
    expect(await outcome(hal, { device, newPassword: 'abc' })).toBe('weak_password');
    expect(await outcome(hal, { device, newPassword })).toBe('success');
    expect(await outcome(hal, { device, password: newPassword })).toBe('code_required');
});

test('whoever must have one sets it up at sign-in, and cannot turn it off', async () => {
    const { admin, addUser } = await newCompany(stack);
    const ivy = await addUser('ivy');
    await admin.call('setPolicy', { secondFactor: 'admins' });
    expect(await outcome(ivy)).toBe('success');

    const device = newDevice();
    const offer = await attempt(admin, { device });
    const { secret, uri } = offer.refusal.facts;
    expect(offer).toMatchObject({ outcome: 'mfa_setup_required', result: undefined });
    expect(new URL(uri).searchParams.get('secret')).toBe(secret);
    expect((await attempt(admin, { device })).refusal.facts.secret).toBe(secret);
    expect((await attempt(admin)).refusal.facts.secret).not.toBe(secret);

    expect(await outcome(admin, { device, code: 'abcdef' })).toBe('bad_code');
    const code = nextCode(stack, secret);
    expect((await attempt(admin, { device, code })).result.recoveryCodes).toHaveLength(10);
    expect(await outcome(admin, { device, code })).toBe('bad_code');
    await expect(
        admin.call('turnOffSecondFactor', { password: PASSWORD, code: nextCode(stack, secret) }),
    ).rejects.toThrow('Your company requires a second factor');

    await admin.call('setPolicy', { secondFactor: 'all' });
    expect(await outcome(ivy)).toBe('mfa_setup_required');
});

test('a stricter policy, or a promotion, signs out whoever then lacks a second factor, and nobody else', async () => {
    const strict = await newCompany(stack);
    const { admin } = strict;
    const elsewhere = await signedInClient(stack, admin.login);
    const [kim, lou] = [await strict.addUser('kim'), await strict.addUser('lou')];
    const max = await protectedUser('max', strict);
    const isSignedIn = ({ call }) =>
        call('renewLease', {}).then(
            () => true,
            ({ message }) => (expect(message).toMatch(/^You now need a second factor/), false),
        );
    const signedIn = () => Promise.all([admin, elsewhere, kim, lou, max].map(isSignedIn));

    await admin.call('setPolicy', { secondFactor: 'admins' });
    expect(await signedIn()).toEqual([true, false, true, true, true]);
    for (const { id } of [kim, max]) await admin.call('updateUser', { userId: id, role: 'admin' });
    expect(await signedIn()).toEqual([true, false, false, true, true]);
    await admin.call('setPolicy', { secondFactor: 'all' });
    expect(await signedIn()).toEqual([true, false, false, false, true]);
});

test("an admin's resets are told at every sign-in for 30 days", async () => {
    const jon = await protectedUser('jon');
    await company.admin.call('resetPassword', { userId: jon.id, password: 'Reset-horse-44' });
    expect(await outcome(jon, { password: 'Reset-horse-44', newPassword })).toBe('code_required');
    await company.admin.call('resetSecondFactor', { userId: jon.id });
    await attempt(jon, { password: 'Reset-horse-44', newPassword });

    const resetsTold = async () => (await attempt(jon, { password: newPassword })).result.resets;
    stack.clock.advance(29 * DAY_MS);
    expect(await resetsTold()).toMatchObject([{ of: 'password' }, { of: 'second factor' }]);
    stack.clock.advance(DAY_MS);
    expect(await resetsTold()).toBeUndefined();
});
