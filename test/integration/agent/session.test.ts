import { randomBytes } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { CHUNK_BYTES } from '@stowgate/shared';
import { TOTP } from 'otpauth';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { newPc, PC_NAME, signedInPc, stopAgents } from '../../support/agent';
import { newCompany, PASSWORD } from '../../support/company';
import { startTestStack } from '../../support/stack';

let stack, company;
beforeAll(async () => {
    stack = await startTestStack();
    company = await newCompany(stack);
});
afterAll(() => stopAgents().then(() => stack.stop()));

async function agentDeviceIds(userId: string) {
    const devices = await stack.db.devices.where('userId', '==', userId).get();
    return devices.docs.filter((device) => device.data().name === PC_NAME).map(({ id }) => id);
}

test('a session outlives its process in private settings with no password, until logout', async () => {
    const ann = await company.addUser('ann');
    const pc = await newPc(stack);
    expect(await pc.login({ ...ann.login, password: 'wrong' })).toEqual({
        code: 1,
        stdout: '',
        stderr: 'stowgate: Wrong company ID, user ID or password\n',
    });
    expect((await pc.login(ann.login)).code).toBe(0);

    const status = await pc.ok('status', '--json');
    expect(JSON.parse(status)).toEqual({ user: 'ann', usedBytes: 0, quotaBytes: 10_000_000_000 });
    expect((await stat(pc.settingsDir)).mode & 0o777).toBe(0o700);
    for (const name of await readdir(pc.settingsDir)) {
        const file = path.join(pc.settingsDir, name);
        expect((await stat(file)).mode & 0o777).toBe(0o600);
        expect(await readFile(file, 'utf8')).not.toContain(PASSWORD);
    }

    await pc.ok('logout');
    expect(await readdir(pc.settingsDir)).toEqual(['settings.json']);
    expect((await ann.call('signedInDevices', {})).deviceIds).toHaveLength(1);
    expect(await pc.run(['status'])).toMatchObject({ code: 1, stderr: expect.stringContaining('not signed in') });
});

test('login passes device approval, a password change and a second factor, and a revoked PC stops serving', async () => {
    const { admin, addUser } = await newCompany(stack);
    const ann = await addUser('ann');
    await admin.call('setPolicy', { deviceMode: 'approval' });
    await stack.db.companies.doc((await ann.stored()).companyId).update({ secondFactor: 'all' });
    await stack.db.users.doc(ann.id).update({ mustChangePassword: true });
    const pc = await newPc(stack);

    expect(await pc.login(ann.login)).toMatchObject({ code: 1, stderr: expect.stringContaining('not approved yet') });
    const deviceIds = await agentDeviceIds(ann.id);
    await admin.call('decideDevices', { deviceIds, decision: 'approved' });

    const login = { ...ann.login, password: ' Another horse 43 ' };
    const changed = await pc.login(ann.login, login.password);
    expect(changed.code).toBe(1);
    const [, secret] = /authenticator app: (\w+)/.exec(changed.stderr);
    const admitted = await pc.login(login, new TOTP({ secret }).generate());
    const recoveryCodes = admitted.stdout.trim().split('\n').slice(1, -1);
    expect(recoveryCodes).toHaveLength(10);

    expect(await pc.login(login)).toMatchObject({ code: 1, stderr: expect.stringContaining('--code') });
    expect((await pc.run(['login', '--password-stdin', '--code', recoveryCodes[0]], login.password)).code).toBe(0);
    expect(await agentDeviceIds(ann.id)).toEqual(deviceIds);

    const serving = await pc.serve('.');
    await admin.call('decideDevices', { deviceIds, decision: 'rejected' });
    expect(await serving.ended).toMatchObject({ code: 1, stderr: expect.stringContaining('revoked') });
});

test('a lock stops serve and backup --watch, and later commands say why', async () => {
    const bob = await company.addUser('bob');
    const pc = await signedInPc(stack, bob);
    await pc.write({ 'work/': '' });
    const watching = pc.start(['backup', 'work', '/My Box', '--watch']);
    const [serving] = await Promise.all([pc.serve('work'), watching.prints('Sent 0 files')]);

    await company.admin.call('lockUser', { userId: bob.id });
    const locked = { code: 1, stderr: expect.stringContaining('stowgate: Account locked by administrator') };
    expect(await serving.ended).toMatchObject(locked);
    expect(await watching.ended).toMatchObject(locked);
    expect(await pc.run(['ls', '/My Box'])).toMatchObject(locked);
});

test('the built agent outlasts a reply that is cut short, and stops at a lock that it has no listener for', async () => {
    const dan = await company.addUser('dan');
    const pc = await signedInPc(stack, dan);
    await pc.write({ 'big.bin': randomBytes(CHUNK_BYTES) });
    await pc.ok('put', 'big.bin', '/My Box');
    let locking;
    stack.front.mishapFor = ({ url }) => {
        if (!url.endsWith('/chunk')) return undefined;
        locking ??= company.admin.call('lockUser', { userId: dan.id });
        return { kind: 'cutReply', afterBytes: 100_000 };
    };
    const ended = await pc.run(['get', '/My Box/big.bin', 'out']);
    stack.front.mishapFor = () => undefined;
    await locking;
    expect(ended).toMatchObject({ code: 1, stderr: 'stowgate: Account locked by administrator\n' });
});

test('outside the registered networks, or with no server, a command says so and keeps its session', async () => {
    const pc = await signedInPc(stack, company.admin);
    await stack.db.companies.doc(company.id).update({ networkEnforce: true });
    for (const refused of await Promise.all([pc.run(['status']), pc.run(['ls', '/'])])) {
        expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining('this network') });
    }
    await stack.db.companies.doc(company.id).update({ networkEnforce: false });

    stack.front.mishapFor = () => ({ kind: 'answer', status: 403, html: '<h1>Hotel Wi-Fi</h1>' });
    expect(await pc.run(['status'])).toMatchObject({ code: 1, stderr: "stowgate: Can't reach server, retry\n" });
    stack.front.mishapFor = () => undefined;
    expect(await pc.ok('status')).toContain('Ada Admin');
});
