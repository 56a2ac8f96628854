import { collections } from '@stowgate/shared';
import { describe, expect, test, vi } from 'vitest';

import { turnOnSecondFactor } from '../../support/authenticator';
import { newDevice } from '../../support/company';
import { runOperator } from '../../support/operator';
import { addSite, auditTrail, freshCompany, signInResult, stack } from './support';

const operator = (args: string[], input = '') => runOperator(stack.parts, args, input);

const creation = (code: string) =>
    `create-company --company ${code} --name Initech --admin Pat --admin-name Pat --admin-email pat@initech.example`.split(
        ' ',
    );

async function changesPasswordAndGetsIn(login: object, from = '') {
    const change = { ...login, device: newDevice(), newPassword: 'My-own-password-1' };
    expect(await stack.post('changeExpiredPassword', change, { from })).toMatchObject({ status: 200 });
}

async function documentCounts() {
    const names = Object.keys(collections);
    const counts = await Promise.all(names.map(async (name) => [name, (await stack.db[name].get()).size]));
    return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

describe('create-company', () => {
    test('makes one admin and nothing else, prints the password once, and is logged', async () => {
        const { password } = await operator(creation('Initech'));
        expect(await documentCounts()).toEqual({
            companies: 1,
            users: 1,
            loginNames: 1,
            credentials: 1,
            folders: 1,
            auditEvents: 2,
        });
        const [company] = (await stack.db.companies.get()).docs;
        const trail = await auditTrail(company);
        expect(trail).toContainEqual(expect.objectContaining({ action: 'Created company', actorName: 'Operator' }));
        expect(JSON.stringify(trail)).not.toContain(password);
        await changesPasswordAndGetsIn({ company: 'initech', user: 'pat', password });
    });

    test('reads a password from standard input, spaces and all, and does not print it', async () => {
        const { printed } = await operator([...creation('piped'), '--password-stdin'], ' Chosen by me \r\n');
        expect(printed).not.toContain('Chosen');
        await changesPasswordAndGetsIn({ company: 'piped', user: 'pat', password: ' Chosen by me ' });
    });

    test('a taken ID, a wrong ID and a weak password are each refused, and leave nothing half made', async () => {
        await operator(creation('taken'));
        const before = await documentCounts();
        const imports = vi.spyOn(stack.parts.auth, 'importUsers');

        await expect(operator(creation('TAKEN'))).rejects.toThrow('The company ID "taken" is already in use');
        await expect(operator(creation('a_b'))).rejects.toThrow(/--company.*2 to 32 letters/);
        await expect(operator([...creation('weak'), '--password-stdin'], 'abc\n')).rejects.toThrow('At least 10');

        expect(await documentCounts()).toEqual(before);
        const accounts = imports.mock.calls.flatMap(([users]) => users.map(({ uid }) => ({ uid })));
        expect((await stack.parts.auth.getUsers(accounts)).users).toEqual([]);
        imports.mockRestore();
    });
});

describe('recover-admin', () => {
    test('lets a locked, throttled admin with no authenticator back in, and opens only what it is asked to', async () => {
        const company = await freshCompany();
        const { admin } = company;
        const bea = await company.addUser('bea', { role: 'admin' });
        await turnOnSecondFactor(stack, admin);
        await addSite(company, 'Old office', '127.0.0.1');
        await bea.call('setPolicy', { networkEnforce: true, deviceMode: 'approval' });
        await bea.call('lockUser', { userId: admin.id });
        const guesser = { login: { ...admin.login, password: 'wrong' }, device: newDevice() };
        await vi.waitFor(async () => expect(await signInResult(guesser)).toBe('throttled'), {
            timeout: 60_000,
            interval: 1,
        });

        const recovery = ['recover-admin', '--company', company.code, '--admin', 'admin'];
        expect((await operator(recovery)).printed).toMatch(/--open-devices.*--open-networks/s);
        const { password } = await operator([...recovery, '--open-devices', '--open-networks']);
        await changesPasswordAndGetsIn({ ...admin.login, password }, '198.51.100.9');

        const byOperator = (await auditTrail(company)).filter(({ actorId }) => actorId === null);
        expect(byOperator.map(({ action }) => action)).toEqual(
            expect.arrayContaining([
                'Recovered admin',
                'Reset password',
                'Unlocked user',
                'Reset second factor',
                'Changed policy',
            ]),
        );
    });

    test('names an unknown company or user, and makes an employee an admin only when told to', async () => {
        const company = await freshCompany();
        const ann = await company.addUser('ann');
        const recover = (code: string, ...rest: string[]) =>
            operator(['recover-admin', '--company', code, '--admin', ...rest]);
        await expect(recover('nowhere', 'ann')).rejects.toThrow('There is no company "nowhere"');
        await expect(recover(company.code, 'nobody')).rejects.toThrow('Acme Ltd has no user "nobody"');
        await expect(recover(company.code, 'ann')).rejects.toThrow('Add --promote');

        await recover(company.code, 'ann', '--promote');
        expect(await ann.stored()).toMatchObject({
            role: 'admin',
            mustChangePassword: true,
            passwordResetAt: expect.any(Date),
        });
    });
});
