import { randomUUID } from 'node:crypto';

import { accountBar, LEASE_MS, loginNameId, Refusal, sessionEndRefusal, type CallInput } from '@stowgate/shared';

import type { Visitor } from '../../../api/caller';
import { readAll } from '../../../infrastructure/database';
import { derivedId } from '../../../infrastructure/derivedId';
import { passwordMatches } from '../../../infrastructure/passwordHash';
import type { ServerParts } from '../../../parts';

export async function signIn(
    parts: ServerParts,
    _visitor: Visitor,
    input: CallInput<'signIn'>,
): Promise<{ token: string }> {
    const { db, auth, clock } = parts;
    const company = (await db.companies.where('code', '==', input.company).get()).docs[0]?.data();
    const name = company && (await db.loginNames.doc(loginNameId(company.id, input.user)).get()).data();
    if (!name) throw new Refusal('bad_password');
    const [user, credential] = await readAll(db.firestore, [
        db.users.doc(name.userId),
        db.credentials.doc(name.userId),
    ]);
    const hash = credential?.hashes[0];
    if (!user || !hash || !(await passwordMatches(hash, input.password))) throw new Refusal('bad_password');
    const now = clock.now();
    const bar = accountBar(user, now);
    if (bar) throw sessionEndRefusal(bar);

    const owner = { companyId: company.id, userId: user.id, createdAt: now };
    const deviceId = derivedId(user.id, input.device.fingerprint);
    const sessionId = randomUUID();
    const { name: deviceName, type } = input.device;
    const leaseUntil = new Date(Date.now() + LEASE_MS);
    await db.firestore
        .batch()
        .set(db.devices.doc(deviceId), {
            ...owner,
            id: deviceId,
            name: deviceName,
            type,
            state: 'approved',
            lastSeenAt: now,
        })
        .create(db.sessions.doc(sessionId), {
            ...owner,
            id: sessionId,
            deviceId,
            deviceType: type,
            endedBy: null,
            leaseUntil,
        })
        .commit();
    return { token: await auth.createCustomToken(user.authUid, { companyId: company.id, role: user.role, sessionId }) };
}
