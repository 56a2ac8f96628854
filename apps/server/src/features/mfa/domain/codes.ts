import { randomBytes } from 'node:crypto';

import { Refusal, type AuthenticatorKey } from '@stowgate/shared';
import { Secret, TOTP } from 'otpauth';

import { derivedId } from '../../../infrastructure/derivedId';

const SECRET_BYTES = 20;
const RECOVERY_CODE_COUNT = 10;
// Enough that a fast digest of one cannot be searched.
const RECOVERY_CODE_BYTES = 10;

const asSecret = (bytes: Buffer): Secret => Secret.fromHex(bytes.toString('hex'));

export function wrongCode(): Refusal {
    return new Refusal('bad_code', undefined, { field: 'code' });
}

export function newSecret(): Buffer {
    return randomBytes(SECRET_BYTES);
}

export function authenticatorKeyOf(secret: Buffer, label: string): AuthenticatorKey {
    const totp = new TOTP({ issuer: 'Stowgate', label, secret: asSecret(secret) });
    return { secret: totp.secret.base32, uri: totp.toString() };
}

/** The 30-second step that a code belongs to, if it is within one of now and later than `lastStep`. */
export function stepOfCode(secret: Buffer, code: string, now: Date, lastStep = 0): number | null {
    const timestamp = now.getTime();
    const drift = TOTP.validate({
        token: code,
        secret: asSecret(secret),
        timestamp,
        window: 1,
        afterCounter: lastStep,
    });
    return drift === null ? null : TOTP.counter({ timestamp }) + drift;
}

export function recoveryDigest(userId: string, code: string): string {
    return derivedId('recovery', userId, code);
}

export function newRecoveryCodes(userId: string): { recoveryCodes: string[]; recoveryDigests: string[] } {
    const codes = Array.from({ length: RECOVERY_CODE_COUNT }, () => randomBytes(RECOVERY_CODE_BYTES).toString('hex'));
    return {
        recoveryCodes: codes.map((code) => code.replace(/.{5}(?!$)/g, '$&-')),
        recoveryDigests: codes.map((code) => recoveryDigest(userId, code)),
    };
}
