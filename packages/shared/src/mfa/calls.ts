import { z } from 'zod';

import { defineCall, nothing } from '../core';
import { passwordSchema } from '../session/passwords';

/** An authenticator's code or a recovery code, however it was spaced. */
export const codeSchema = z
    .string()
    .max(64, 'That is too long for a code')
    .normalize('NFKC')
    .toLowerCase()
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .min(1, 'Enter the code');

export const codeFormSchema = z.object({ code: codeSchema });

export const authenticatorKeySchema = z.object({
    /** In base 32, for typing. */
    secret: z.string(),
    /** The same as an `otpauth://` address, for the QR code. */
    uri: z.string(),
});
export type AuthenticatorKey = z.output<typeof authenticatorKeySchema>;

/** The code is needed by whoever already has a second factor. */
export const proofSchema = z.object({ password: passwordSchema, code: codeSchema.optional() });
export type Proof = z.output<typeof proofSchema>;

const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });

export const mfaCalls = {
    /** Starts a first set-up, or a move to another authenticator. Nothing changes until it is confirmed. */
    beginSecondFactor: defineCall('member', proofSchema, authenticatorKeySchema),
    confirmSecondFactor: defineCall('member', codeFormSchema, recoveryCodesSchema),
    countRecoveryCodes: defineCall('member', nothing, z.object({ left: z.int() })),
    renewRecoveryCodes: defineCall('member', proofSchema, recoveryCodesSchema),
    turnOffSecondFactor: defineCall('member', proofSchema, z.void()),
};
