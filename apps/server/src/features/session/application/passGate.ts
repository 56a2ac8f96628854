import {
    accountBar,
    needsSecondFactor,
    Refusal,
    sessionEndRefusal,
    type Device,
    type DeviceIdentity,
    type User,
} from '@stowgate/shared';
import type { WriteBatch } from 'firebase-admin/firestore';

import { replaceSeen, requireAsSeen, type Snapshot } from '../../../infrastructure/preconditions';
import type { ServerParts } from '../../../parts';
import { passCodeStep } from '../../mfa/application/passCodeStep';
import { acceptKey, offerKey, type Enrollee } from '../../mfa/application/setUp';
import { deviceStateUnder, passwordExpiry } from '../domain/gateRules';
import type { Attempt, Records } from './attempt';
import { setOwnPassword } from './changePassword';

const MAX_PENDING_DEVICES = 10;

export interface Passage {
    user: User;
    recoveryCodes: string[] | undefined;
}

/**
 * The gate's checks, in their order. The first that fails throws its refusal, and what the earlier ones put in the
 * batch still holds: a spent code, a device's request, a new password.
 */
export async function passGate(
    parts: ServerParts,
    batch: WriteBatch,
    attempt: Attempt,
    records: Records,
): Promise<Passage> {
    const { request, company, deviceId, ip } = attempt;
    const { throttle, factor } = records;
    if (company?.networkEnforce && attempt.siteName === null) throw new Refusal('network_denied');
    if (throttle.block) throw throttle.block;

    const [user, credential] = [records.user.data(), records.credential.data()];
    const verdict = await attempt.judgePassword(credential);
    if (verdict === 'wrong' || !company || !user || !credential) throw new Refusal('bad_password');

    // A lock or reset either commits first, and this attempt starts again, or commits later and finds the session.
    requireAsSeen(batch, records.user);
    const bar = accountBar(user, parts.clock.now());
    if (bar) throw sessionEndRefusal(bar);

    if (request.device.rooted) throw new Refusal('device_denied', 'This device does not meet company policy');
    const person = { user, company, deviceId, ip };
    const state = deviceStateUnder(company, records.device.data());
    const finishCodeStep = passCodeStep(parts, batch, person, { factor, code: request.code, deviceState: state });
    await storeDevice(parts, batch, user, { seen: records.device, identity: request.device, state });
    records.isDeviceStored = true;
    if (state !== 'approved') {
        throw new Refusal('device_denied', undefined, {
            facts: { deviceName: request.device.name, deviceState: state },
        });
    }

    if (request.newPassword !== undefined && verdict === 'right') {
        requireAsSeen(batch, records.credential);
        await setOwnPassword(parts, batch, person, credential, request.newPassword);
    } else {
        const expiry = passwordExpiry(company, user, parts.clock.now());
        if (expiry) throw expiry;
    }

    finishCodeStep();
    const mustSetUp = !factor.exists && needsSecondFactor(company, user);
    return { user, recoveryCodes: mustSetUp ? await passSetUpStep(parts, batch, person, request.code) : undefined };
}

async function storeDevice(
    { db, clock }: ServerParts,
    batch: WriteBatch,
    { id: userId, companyId }: User,
    { seen, identity, state }: { seen: Snapshot<Device>; identity: DeviceIdentity; state: Device['state'] },
): Promise<void> {
    if (state === 'pending' && !seen.exists) {
        const pending = await db.devices.where('userId', '==', userId).where('state', '==', 'pending').count().get();
        if (pending.data().count >= MAX_PENDING_DEVICES) {
            const waiting = `${MAX_PENDING_DEVICES} of your devices are already waiting for approval`;
            throw new Refusal('device_denied', `${waiting}. Contact your administrator`);
        }
    }
    const { name, type } = identity;
    const lastSeenAt = clock.now();
    const createdAt = seen.data()?.createdAt ?? lastSeenAt;
    replaceSeen(batch, seen, { id: seen.id, companyId, userId, name, type, state, createdAt, lastSeenAt });
}

async function passSetUpStep(
    parts: ServerParts,
    batch: WriteBatch,
    enrollee: Enrollee,
    code: string | undefined,
): Promise<string[]> {
    const recoveryCodes = code === undefined ? null : await acceptKey(parts, batch, enrollee, code);
    if (recoveryCodes) return recoveryCodes;
    const reason = code === undefined ? undefined : 'That set-up has expired. Use this new key';
    throw new Refusal('mfa_setup_required', reason, { facts: await offerKey(parts, batch, enrollee, false) });
}
