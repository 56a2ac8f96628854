import { randomUUID } from 'node:crypto';

import { BYTES_PER_GB, type CallRequest } from '@stowgate/shared';
import { afterAll } from 'vitest';

import { newCompany, PASSWORD, type Person, type TestCompany } from '../../support/company';
import { startTestStack } from '../../support/stack';

export const stack = await startTestStack();
afterAll(stack.stop);

export const freshCompany = () => newCompany(stack);

/** The company's audit events, oldest first. */
export async function auditTrail({ id }: Pick<TestCompany, 'id'>) {
    const { docs } = await stack.db.auditEvents.where('companyId', '==', id).get();
    return docs.map((event) => event.data()).sort((a, b) => a.at.getTime() - b.at.getTime());
}

export const refusalOf = (call: Promise<unknown>) =>
    call.then(
        () => 'not refused',
        (error) => error.details,
    );

export async function deviceIdOf({ client }: Pick<Person, 'client'>) {
    const { sessionId } = await client.session.claims();
    return (await stack.db.sessions.doc(sessionId).get()).data().deviceId;
}

export async function signInResult({ login, device }: Pick<Person, 'login' | 'device'>, from = '') {
    const { refusal } = await stack.post('signIn', { ...login, device }, { from });
    return refusal?.code ?? 'admitted';
}

export function newUser(loginId: string, form: Partial<CallRequest<'createUser'>> = {}): CallRequest<'createUser'> {
    const profile = { loginId, name: 'New Person', email: 'new@acme.example', quotaBytes: BYTES_PER_GB };
    return { ...profile, userId: randomUUID(), password: PASSWORD, role: 'user', groupId: null, ...form };
}

export async function addSite({ admin }: TestCompany, name: string, ranges: string) {
    const siteId = randomUUID();
    await admin.call('saveSite', { siteId, name, ranges });
    return siteId;
}
