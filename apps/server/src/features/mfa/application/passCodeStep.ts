import { DAY_MS, MINUTE_MS, type Device, type SecondFactor } from '@stowgate/shared';
import type { WriteBatch } from 'firebase-admin/firestore';

import { replaceSeen, type Snapshot } from '../../../infrastructure/preconditions';
import type { ServerParts } from '../../../parts';
import type { Enrollee } from './setUp';
import { spendCode } from './spendCode';

const WAIT_FOR_APPROVAL_MS = DAY_MS;
const WAIT_FOR_PASSWORD_MS = 15 * MINUTE_MS;

interface CodeStep {
    factor: Snapshot<SecondFactor>;
    code: string | undefined;
    deviceState: Device['state'];
}

/**
 * One code gives one session, however many tries the gate's later steps take: until then the device waits, and needs
 * only the password. Returns the function that ends its wait.
 */
export function passCodeStep(
    parts: ServerParts,
    batch: WriteBatch,
    owner: Enrollee,
    { factor, code, deviceState }: CodeStep,
): () => void {
    const stored = factor.data();
    if (!stored) return () => undefined;

    const now = parts.clock.now();
    const waiting = stored.waitingDevices.filter(({ until }) => until > now);
    const others = waiting.filter(({ deviceId }) => deviceId !== owner.deviceId);
    if (others.length < waiting.length) return () => replaceSeen(batch, factor, { ...stored, waitingDevices: others });

    const until = new Date(now.getTime() + (deviceState === 'approved' ? WAIT_FOR_PASSWORD_MS : WAIT_FOR_APPROVAL_MS));
    const waitingDevices = [...others, { deviceId: owner.deviceId, until }];
    replaceSeen(batch, factor, { ...spendCode(parts, batch, owner, stored, code), waitingDevices });
    return () => void batch.update(factor.ref, { waitingDevices: others });
}
