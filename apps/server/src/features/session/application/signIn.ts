import { randomUUID } from 'node:crypto';

import {
    isRefusal,
    recentResets,
    type Admission,
    type GateRequest,
    type LoginResult,
    type User,
} from '@stowgate/shared';
import type { WriteBatch } from 'firebase-admin/firestore';

import type { Visitor } from '../../../api/caller';
import { retryLostRaces } from '../../../infrastructure/contention';
import type { ServerParts } from '../../../parts';
import { logLogin } from '../../audit/application/eventLog';
import { mendAuthAccount } from '../../user/application/authAccount';
import { loginResultOf } from '../domain/gateRules';
import { openAttempt, readRecords, type Attempt, type Records } from './attempt';
import { endSessions } from './endSessions';
import { passGate } from './passGate';
import { freshLease } from './renewLease';

/** Serves `signIn` and the signed-out password change. Whatever the outcome, it is one commit with its log row. */
export async function signIn(parts: ServerParts, { ip }: Visitor, request: GateRequest): Promise<Admission> {
    const attempt = await openAttempt(parts, ip, request);
    const { user, recoveryCodes, sessionId } = await retryLostRaces(async () => {
        const records = await readRecords(parts, attempt);
        const batch = parts.db.firestore.batch();
        const passage = await passGate(parts, batch, attempt, records).catch(async (failure: unknown) => {
            await commitRefusal(parts, batch, attempt, records, failure);
            throw failure;
        });
        const admitted = { ...passage, sessionId: startSession(parts, batch, attempt, records, passage.user) };
        records.throttle.settle(batch, null);
        records.throttle.forgive(batch);
        logAttempt(parts, batch, attempt, records, 'success');
        await batch.commit();
        return admitted;
    });

    const [token] = await Promise.all([
        parts.auth.createCustomToken(user.authUid, { companyId: user.companyId, role: user.role, sessionId }),
        mendAuthAccount(parts, user),
    ]);
    const resets = recentResets(user, parts.clock.now());
    return { token, recoveryCodes, ...(resets.length > 0 && { resets }) };
}

async function commitRefusal(
    parts: ServerParts,
    batch: WriteBatch,
    attempt: Attempt,
    records: Records,
    failure: unknown,
): Promise<void> {
    const result = isRefusal(failure) && loginResultOf(failure, records.device.data());
    if (!result) return;
    if (result !== 'network_denied' && result !== 'throttled') records.throttle.settle(batch, failure);
    logAttempt(parts, batch, attempt, records, result);
    await batch.commit();
}

/** A device has one live session, so this ends the one before. */
function startSession(parts: ServerParts, batch: WriteBatch, attempt: Attempt, records: Records, user: User): string {
    const id = randomUUID();
    endSessions(parts, batch, records.deviceSessions, 'signed_out');
    batch.update(records.credential.ref, { lastSessionId: id });
    batch.create(parts.db.sessions.doc(id), {
        id,
        companyId: user.companyId,
        userId: user.id,
        deviceId: attempt.deviceId,
        deviceType: attempt.request.device.type,
        endedBy: null,
        leaseUntil: freshLease(),
        createdAt: parts.clock.now(),
    });
    return id;
}

function logAttempt(
    parts: ServerParts,
    batch: WriteBatch,
    attempt: Attempt,
    records: Records,
    result: LoginResult,
): void {
    const { company, request, deviceId, ip, siteName, location } = attempt;
    if (!company) return;
    const user = records.user.data();
    logLogin(parts, batch, {
        companyId: company.id,
        userId: user?.id ?? null,
        userName: user?.name ?? null,
        loginIdTried: request.user,
        result,
        deviceId: records.isDeviceStored ? deviceId : null,
        deviceLabel: request.device.name,
        deviceType: request.device.type,
        ip,
        siteName,
        location,
    });
}
