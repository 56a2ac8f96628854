import { randomUUID } from 'node:crypto';

import { strangerLimits } from '@stowgate/server/features/policy/domain/guessLimits';
import { DAY_MS, MINUTE_MS } from '@stowgate/shared';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { newCompany, newDevice, PASSWORD } from '../../support/company';
import { startTestStack } from '../../support/stack';
import { attemptsAt, tally, times } from './attempts';

const stack = await startTestStack({ instances: 2 });
afterAll(stack.stop);
afterEach(stack.clock.reset);
const { attempt, outcome, rowsWhere, loginsOf, devicesOf } = attemptsAt(stack);
const company = await newCompany(stack);
const WRONG = { password: 'Wrong-horse-41' };

describe('the gate', () => {
    test('checks network, throttle, password, lock, device and expiry in that order, and logs each', async () => {
        const { admin, addUser } = await newCompany(stack);
        const ann = await addUser('ann');
        const device = newDevice({ name: 'Pixel 9', type: 'android' });
        await admin.call('saveSite', { siteId: randomUUID(), name: 'Office', ranges: '127.0.0.1' });
        await admin.call('setPolicy', { networkEnforce: true, deviceMode: 'approval', pwExpiryDays: 1 });
        await admin.call('lockUser', { userId: ann.id });
        await times(5, () => attempt(ann, WRONG));

        expect(await outcome(ann, { device, from: '198.51.100.7' })).toBe('network_denied');
        expect(await outcome(ann, { device })).toBe('throttled');
        stack.clock.advance(DAY_MS);
        expect(await outcome(ann, { device, ...WRONG })).toBe('bad_password');
        expect((await attempt(ann, { device })).refusal.message).toBe('Account locked by administrator');
        expect(await devicesOf(ann)).toHaveLength(1);

        await admin.call('unlockUser', { userId: ann.id });
        const { refusal } = await attempt(ann, { device });
        expect(refusal.facts).toEqual({ deviceName: 'Pixel 9', deviceState: 'pending' });
        const deviceId = (await devicesOf(ann))[1].id;
        await admin.call('decideDevices', { deviceIds: [deviceId], decision: 'approved' });
        expect(await outcome(ann, { device })).toBe('password_expired');
        expect(await outcome(ann, { device, newPassword: 'Another-horse-43' })).toBe('success');

        const logged = (await loginsOf(ann)).slice(-7);
        expect(logged.map((event) => event.result).join(' ')).toBe(
            'network_denied throttled bad_password locked device_denied password_expired success',
        );
        expect(logged.at(-1)).toMatchObject({
            userName: 'Ann',
            deviceId,
            deviceLabel: 'Pixel 9',
            deviceType: 'android',
            ip: '127.0.0.1',
            siteName: 'Office',
            location: 'unknown',
        });
    });

    test("a keyboard's space or capital in an ID is forgiven, and the password is never trimmed", async () => {
        const typed = { company: ` ${company.code.toUpperCase()}`, user: 'Admin ' };
        expect((await attempt(company.admin, typed)).result).toEqual({ token: expect.any(String) });
        expect(await outcome(company.admin, { password: `${PASSWORD} ` })).toBe('bad_password');
    });

    test('an unknown company or user answers as a wrong password does, throttle included', async () => {
        const ben = await company.addUser('ben');
        const replies = await Promise.all(
            [WRONG, { user: 'no/body' }, { company: 'nowhere' }].map(async (guess) => {
                const first = await times(5, () => attempt(ben, guess));
                return [...first, await attempt(ben, guess)];
            }),
        );
        expect(tally(replies[0].map((reply) => reply.outcome))).toEqual({ bad_password: 5, throttled: 1 });
        expect(replies.slice(1)).toEqual([replies[0], replies[0]]);
        const [unknown] = await rowsWhere('loginEvents', 'loginIdTried', 'no/body');
        expect(unknown).toMatchObject({ companyId: company.id, userId: null, deviceId: null, result: 'bad_password' });
    });

    test('a rooted phone is told so, and leaves no device', async () => {
        const cat = await company.addUser('cat');
        const { refusal } = await attempt(cat, { device: newDevice({ type: 'ios', rooted: true }) });
        expect(refusal).toEqual({ code: 'device_denied', message: 'This device does not meet company policy' });
        expect((await loginsOf(cat)).at(-1)).toMatchObject({ result: 'device_denied', deviceId: null });
        expect(await devicesOf(cat)).toHaveLength(1);
    });

    test('a revoked device stays out in open mode, and cannot change the password either', async () => {
        const dan = await company.addUser('dan');
        await company.admin.call('decideDevices', { deviceIds: [(await devicesOf(dan))[0].id], decision: 'rejected' });
        const { refusal } = await attempt(dan, { device: dan.device, newPassword: 'Another-horse-43' });
        expect(refusal).toMatchObject({ code: 'device_denied', facts: { deviceState: 'rejected' } });
        expect(await outcome(dan)).toBe('success');
    });

    test('every poll of a waiting device is logged, and only its request and its rejection are failed logins', async () => {
        const { admin } = await newCompany(stack);
        await admin.call('setPolicy', { deviceMode: 'approval' });
        const device = newDevice();
        for (let poll = 0; poll < 3; poll += 1) await attempt(admin, { device });
        await admin.call('decideDevices', { deviceIds: [(await devicesOf(admin))[1].id], decision: 'rejected' });
        await attempt(admin, { device });

        expect((await loginsOf(admin)).map((event) => event.result).join(' ')).toBe(
            'success device_denied device_pending device_pending device_denied',
        );
        const { failures } = await admin.call('dashboard', { period: '24h' });
        expect(failures).toEqual([{ result: 'device_denied', count: 2 }]);
    });

    test("a guest's access ends on their date", async () => {
        const guest = await company.addUser('gus', { role: 'guest' });
        stack.clock.advance(91 * DAY_MS);
        expect(await outcome(guest)).toBe('account_ended');
        expect((await loginsOf(guest)).at(-1).result).toBe('locked');
    });

    test('a device has one live session, however many sign-ins race', async () => {
        const eve = await company.addUser('eve');
        expect(tally(await times(4, () => outcome(eve, { device: eve.device })))).toEqual({ success: 4 });
        const sessions = await rowsWhere('sessions', 'userId', eve.id);
        expect(tally(sessions.map((session) => session.endedBy))).toEqual({ null: 1, signed_out: 4 });
    });

    test.each([
        ['lock', 0, (user) => company.admin.call('lockUser', { userId: user.id })],
        ['reset', 0, (user) => company.admin.call('resetPassword', { userId: user.id, password: 'Reset-horse-44' })],
        ['change', 1, (user) => user.call('changePassword', { password: PASSWORD, newPassword: 'Own-horse-45' })],
    ])('no sign-in that races with a %s outlives it', async (name, survivors, act) => {
        const user = await company.addUser(name);
        const signIns = times(3, async () => [await outcome(user), await outcome(user), await outcome(user)]);
        await act(user);
        expect((await signIns).flat()).not.toContain('internal');
        const sessions = await rowsWhere('sessions', 'userId', user.id);
        expect(sessions.filter((session) => session.endedBy === null)).toHaveLength(survivors);
    });
});

describe('throttling', () => {
    test('of many guesses at once on two instances, five are answered', async () => {
        const fay = await company.addUser('fay');
        expect(tally(await times(20, () => outcome(fay, WRONG)))).toEqual({ bad_password: 5, throttled: 15 });
        expect(await loginsOf(fay)).toHaveLength(21);
        expect((await attempt(fay)).refusal.message).toBe('Too many attempts. Try again in 15 minutes');

        stack.clock.advance(15 * MINUTE_MS);
        await times(5, () => attempt(fay, WRONG));
        expect((await attempt(fay)).refusal.message).toBe('Too many attempts. Try again in 30 minutes');
        stack.clock.advance(30 * MINUTE_MS);
        expect(await outcome(fay)).toBe('success');
    });

    test("a stranger's guesses never shut out a known device, which has a count of its own", async () => {
        const hal = await company.addUser('hal');
        const { device } = hal;
        await times(5, () => attempt(hal, WRONG));
        expect(await outcome(hal, { device })).toBe('success');
        expect(await outcome(hal)).toBe('throttled');

        await times(5, () => attempt(hal, { device, ...WRONG }));
        expect(await outcome(hal, { device })).toBe('throttled');
        await company.admin.call('resetPassword', { userId: hal.id, password: 'Reset-horse-44' });
        expect(await outcome(hal, { device, password: 'Reset-horse-44' })).toBe('password_expired');
    });

    test('an office behind one address signs in at once, and only wrong guesses close an address', async () => {
        const ivy = await company.addUser('ivy');
        const host = (index: number) => `2001:db8:7:7::${index + 1}`;
        expect(tally(await times(12, () => outcome(ivy, { from: host(0) })))).toEqual({ success: 12 });

        await attempt(ivy, { user: 'sprayed', from: host(0) });
        const [, perAddress] = strangerLimits(ivy.id, host(0));
        const count = await stack.db.throttles.doc(perAddress.id).get();
        expect(count.data().wrongGuesses).toBe(1);
        await count.ref.update({ wrongGuesses: 97 });
        const sprayed = await times(6, (index) => outcome(ivy, { user: `sprayed${index}`, from: host(index) }));
        expect(tally(sprayed)).toEqual({ bad_password: 3, throttled: 3 });
        expect(await outcome(ivy, { from: host(0), device: ivy.device })).toBe('success');
        expect(await outcome(ivy, { from: '2001:db8:7:8::1' })).toBe('success');
    });

    test("a poll is never a guess, and one user's requests cannot flood the pending list", async () => {
        const { admin } = await newCompany(stack);
        await admin.call('setPolicy', { deviceMode: 'approval' });
        const device = newDevice();
        for (let poll = 0; poll < 7; poll += 1) expect(await outcome(admin, { device })).toBe('device_denied');
        await times(9, () => attempt(admin));
        expect((await attempt(admin)).refusal.message).toMatch(/^10 of your devices are already waiting/);
        const named = new Set((await loginsOf(admin)).map(({ deviceId }) => deviceId));
        expect(named).toEqual(new Set([null, ...(await devicesOf(admin)).map(({ id }) => id)]));

        await times(5, () => attempt(admin, WRONG));
        await admin.call('setPolicy', { deviceMode: 'open' });
        expect(await outcome(admin, { device })).toBe('success');
    });
});
