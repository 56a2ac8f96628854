import { z } from 'zod';

export const idSchema = z.uuid();

const firestoreTimestamp = z.custom<{ toDate(): Date }>(
    (value) => typeof value === 'object' && value !== null && 'toDate' in value,
);

/** A moment is a Timestamp in Firestore, ISO text in JSON, and a Date in code. */
export const momentSchema = z
    .union([firestoreTimestamp, z.date(), z.iso.datetime({ offset: true })])
    .transform((value) => (typeof value === 'object' && 'toDate' in value ? value.toDate() : new Date(value)));

export const byteCountSchema = z.int().nonnegative();

/** A SHA-256 digest in lower-case hex. */
export const digestSchema = z.string().regex(/^[0-9a-f]{64}$/, 'Expected a SHA-256 digest in hex');

/** The name of a person, group, site or device. */
export const labelSchema = z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(100, 'Use at most 100 characters')
    .regex(/^\P{Cc}*$/u, 'Remove line breaks and control characters');

/** A secret encrypted under the master key `keyId`. */
export const sealedSchema = z.object({ keyId: z.string(), data: z.string() });
export type Sealed = z.output<typeof sealedSchema>;

export const timeZoneSchema = z.string().refine((timeZone) => {
    try {
        return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
    } catch {
        return false;
    }
}, 'That time zone is not known');
