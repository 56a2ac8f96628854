import { randomBytes } from 'node:crypto';

import { generatePassword, isRefusal, type DeviceIdentity, type Login, type User } from '@stowgate/shared';
import { z } from 'zod';

import { createCompany, STARTING_POLICY } from '../../features/admin/application/createCompany';
import { recoverAdmin } from '../../features/admin/application/recoverAdmin';
import type { ServerParts } from '../../parts';
import { postJson, type LiveService } from './liveService';

const COMPANY = { code: 'stowgate-check', name: 'Stowgate deployment check' };
const ADMIN = { loginId: 'deployment-check', name: 'Deployment check', email: 'check@stowgate.invalid' };
const DEVICE: DeviceIdentity = { fingerprint: 'deployment-check', name: "Operator's terminal", type: 'pc' };
const AUTH_API = 'identitytoolkit.googleapis.com/v1';

/** Signs `service` in as the admin of a company kept for this, under a password that nobody is ever told. */
export async function checkSignIn(parts: ServerParts, service: LiveService): Promise<string> {
    const { projectId, apiKey, authUrl } = await service.call('clientConfig', {});
    const ours = parts.settings.clientConfig.projectId;
    if (projectId !== ours) throw new Error(`That server belongs to the project "${projectId}", not "${ours}"`);

    const request = { ...(await freshLogin(parts)), newPassword: newPassword(), device: DEVICE };
    const { token } = await service.call('changeExpiredPassword', request).catch((cause: unknown) => {
        if (!isRefusal(cause, 'internal')) throw cause;
        throw new Error('No token was signed. See that the functions have the Service Account Token Creator role', {
            cause,
        });
    });
    const authApi = authUrl ? `${authUrl}/${AUTH_API}` : `https://${AUTH_API}`;
    const exchange = { token, returnSecureToken: true };
    const reply = await postJson(`${authApi}/accounts:signInWithCustomToken?key=${apiKey}`, exchange);
    service.authorization = { authorization: `Bearer ${z.object({ idToken: z.string() }).parse(reply).idToken}` };
    await service.call('renewLease', {});
    return 'the server signs tokens, and Firebase accepts them under the web API key';
}

export async function checkingAdmin({ db }: ServerParts): Promise<User | undefined> {
    const [company] = (await db.companies.where('code', '==', COMPANY.code).get()).docs;
    const users = company ? (await db.users.where('companyId', '==', company.id).get()).docs : [];
    return users.map((user) => user.data()).find(({ loginId }) => loginId === ADMIN.loginId);
}

async function freshLogin(parts: ServerParts): Promise<Login> {
    const password = newPassword();
    if (await checkingAdmin(parts)) {
        const choices = { promote: false, openDevices: false, openNetworks: false };
        await recoverAdmin(parts, { ...COMPANY, ...ADMIN, ...choices, passwordFor: () => password });
    } else {
        await createCompany(parts, { ...COMPANY, admin: { ...ADMIN, password } });
    }
    return { company: COMPANY.code, user: ADMIN.loginId, password };
}

function newPassword(): string {
    return generatePassword(STARTING_POLICY, randomBytes);
}
