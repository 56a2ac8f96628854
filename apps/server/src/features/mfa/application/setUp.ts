import { HOUR_MS, type AuthenticatorKey, type FactorSetup } from '@stowgate/shared';
import type { WriteBatch } from 'firebase-admin/firestore';

import type { Caller } from '../../../api/caller';
import { replaceSeen } from '../../../infrastructure/preconditions';
import type { ServerParts } from '../../../parts';
import { logOwnAction } from '../../user/application/ownAction';
import { authenticatorKeyOf, newRecoveryCodes, newSecret, stepOfCode, wrongCode } from '../domain/codes';

const SETUP_LASTS_MS = HOUR_MS;

/** Whoever sets up a second factor, in Settings or at the gate. */
export interface Enrollee extends Pick<Caller, 'user' | 'company' | 'ip'> {
    deviceId: string;
}

async function openSetup(
    { db, keys, clock }: ServerParts,
    deviceId: string,
): Promise<(Pick<FactorSetup, 'mayReplace'> & { secret: Buffer }) | null> {
    const ref = db.factorSetups.doc(deviceId);
    const setup = (await ref.get()).data();
    return setup && setup.expireAt > clock.now() ? { ...setup, secret: keys.open(setup.secret, ref.path) } : null;
}

/** Asking again gives the same key, since the app may have been closed while its user added it to the authenticator. */
export async function offerKey(
    parts: ServerParts,
    batch: WriteBatch,
    { user, company, deviceId }: Enrollee,
    mayReplace: boolean,
): Promise<AuthenticatorKey> {
    const secret = (await openSetup(parts, deviceId))?.secret ?? newSecret();
    const ref = parts.db.factorSetups.doc(deviceId);
    const expireAt = new Date(parts.clock.now().getTime() + SETUP_LASTS_MS);
    batch.set(ref, { id: deviceId, secret: parts.keys.seal(secret, ref.path), mayReplace, expireAt });
    return authenticatorKeyOf(secret, `${user.loginId} at ${company.code}`);
}

/** Turns the offered key into the user's second factor, and gives the recovery codes. Null if no offer stands. */
export async function acceptKey(
    parts: ServerParts,
    batch: WriteBatch,
    enrollee: Enrollee,
    code: string,
): Promise<string[] | null> {
    const { db, keys, clock } = parts;
    const { user, deviceId } = enrollee;
    const [setup, present] = await Promise.all([openSetup(parts, deviceId), db.secondFactors.doc(user.id).get()]);
    if (!setup || (present.exists && !setup.mayReplace)) return null;
    const lastStep = stepOfCode(setup.secret, code, clock.now());
    if (lastStep === null) throw wrongCode();

    const { recoveryCodes, recoveryDigests } = newRecoveryCodes(user.id);
    const secret = keys.seal(setup.secret, present.ref.path);
    replaceSeen(batch, present, { id: user.id, secret, lastStep, recoveryDigests, waitingDevices: [] });
    batch.delete(db.factorSetups.doc(deviceId));
    batch.update(db.users.doc(user.id), { hasSecondFactor: true });
    logOwnAction(parts, batch, enrollee, present.exists ? 'Replaced second factor' : 'Turned on second factor');
    return recoveryCodes;
}
