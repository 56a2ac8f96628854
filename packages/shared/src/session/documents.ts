import { z } from 'zod';

import { idSchema, momentSchema } from '../core';

export const LEASE_MS = 120_000;
export const LEASE_RENEWAL_MS = 60_000;

export const deviceTypeSchema = z.enum(['ios', 'android', 'pc']);
export type DeviceType = z.output<typeof deviceTypeSchema>;
export const DEVICE_TYPE_LABELS: Record<DeviceType, string> = { ios: 'iOS', android: 'Android', pc: 'PC' };

/** A device's id is a one-way digest of its user and fingerprint, so the fingerprint itself is stored nowhere. */
const deviceSchema = z.object({
    id: idSchema,
    companyId: idSchema,
    userId: idSchema,
    name: z.string(),
    type: deviceTypeSchema,
    /** A revoked device is `rejected`. */
    state: z.enum(['pending', 'approved', 'rejected']),
    createdAt: momentSchema,
    lastSeenAt: momentSchema,
});
export type Device = z.output<typeof deviceSchema>;

const sessionEndSchema = z.enum([
    'signed_out',
    'signed_out_elsewhere',
    'locked',
    'deactivated',
    'device_revoked',
    'password_changed',
    'password_reset',
    'second_factor_reset',
    'second_factor_required',
]);
export type SessionEnd = z.output<typeof sessionEndSchema>;

/** The one document that its client may still read after a lock. */
const sessionSchema = z.object({
    id: idSchema,
    companyId: idSchema,
    userId: idSchema,
    deviceId: idSchema,
    deviceType: deviceTypeSchema,
    /** Null while the session is live. */
    endedBy: sessionEndSchema.nullable(),
    /** Rules cannot see addresses, so under network enforcement they ask for this lease instead. */
    leaseUntil: momentSchema,
    createdAt: momentSchema,
    /** Set when the session ends, for Firestore's TTL policy. */
    expireAt: momentSchema.optional(),
});
export type Session = z.output<typeof sessionSchema>;

/** Its id is the user's. */
const credentialSchema = z.object({
    id: idSchema,
    /** Argon2id hashes, the current password first. */
    hashes: z.array(z.string()),
    /** Changed by every sign-in, so that a password change which raced with one starts again and ends it too. */
    lastSessionId: idSchema.optional(),
});
export type Credential = z.output<typeof credentialSchema>;

/** The wrong guesses made lately by one device, by strangers at one account, or from one address. */
const guessCountSchema = z.object({
    id: idSchema,
    /** Null for an address. */
    userId: idSchema.nullable(),
    wrongGuesses: z.int(),
    blockedUntil: momentSchema.nullable(),
    expireAt: momentSchema,
});
export type GuessCount = z.output<typeof guessCountSchema>;

export const sessionCollections = {
    devices: deviceSchema,
    sessions: sessionSchema,
    credentials: credentialSchema,
    throttles: guessCountSchema,
};

/** What the sign-in function puts in a token. `role` is also there, but only the user document is believed. */
export const sessionClaimsSchema = z.object({ sub: idSchema, companyId: idSchema, sessionId: idSchema });
export type SessionClaims = z.output<typeof sessionClaimsSchema>;
