import { z } from 'zod';

import { roleSchema } from '../company';
import { idSchema, labelSchema, momentSchema } from '../core';
import { passwordSchema } from '../session';
import { BYTES_PER_GB } from '../wording';

export const DEFAULT_QUOTA_BYTES = 10 * BYTES_PER_GB;
const MAX_QUOTA_GB = 1_000_000;
// Worded only when broken, since the first use of a locale costs every command of the agent 20 ms.
const QUOTA_RULE = { error: (): string => `Enter a quota from 0 to ${MAX_QUOTA_GB.toLocaleString('en')} GB` };

export const loginIdSchema = z
    .string()
    .trim()
    .normalize('NFC')
    .toLowerCase()
    .min(1, 'Enter a user ID')
    .max(64, 'Use at most 64 characters')
    .regex(/^[\p{L}\p{M}\p{N}._@+-]*$/u, 'Use only letters, digits and . _ @ + -');

/** What an admin says about a user. */
export const profileSchema = z.object({
    loginId: loginIdSchema,
    name: labelSchema,
    email: z.string().trim().max(254, 'Use at most 254 characters').pipe(z.email('Enter an e-mail address')),
    quotaBytes: z
        .int(QUOTA_RULE)
        .min(0, QUOTA_RULE)
        .max(MAX_QUOTA_GB * BYTES_PER_GB, QUOTA_RULE),
    groupId: idSchema.nullable(),
    role: roleSchema,
    accessEndsAt: momentSchema.nullable(),
});
export type Profile = z.output<typeof profileSchema>;

/** A quota typed in GB, with a point or a comma before its decimals, as bytes. */
export const quotaGbSchema = z
    .string()
    .trim()
    // "1,000" could be one or a thousand, so a comma takes at most two decimals.
    .regex(/^\d+(\.\d{1,9}|,\d{1,2})?$/, 'Enter a number of GB, such as 10 or 0.5')
    .transform((text) => Math.round(Number(text.replace(',', '.')) * BYTES_PER_GB))
    .pipe(profileSchema.shape.quotaBytes);

export function quotaInGb(quotaBytes: number): string {
    return (quotaBytes / BYTES_PER_GB).toLocaleString('en', { maximumFractionDigits: 9, useGrouping: false });
}

/** What is wrong with a profile's group or end date, given its role. */
export function roleFault({
    role,
    groupId,
    accessEndsAt,
}: Pick<Profile, 'role' | 'groupId' | 'accessEndsAt'>): { field: keyof Profile; message: string } | null {
    if (role !== 'guest') return accessEndsAt && { field: 'accessEndsAt', message: 'Only a guest has an end date' };
    if (groupId) return { field: 'groupId', message: 'A guest cannot be in a group' };
    return accessEndsAt ? null : { field: 'accessEndsAt', message: "Choose the last day of the guest's access" };
}

/** Whoever creates something chooses its id, so a repeated call finds its own work and changes nothing. */
export const newUserSchema = profileSchema.extend({
    userId: idSchema,
    password: passwordSchema,
    accessEndsAt: profileSchema.shape.accessEndsAt.default(null),
});
export type NewUser = z.output<typeof newUserSchema>;

/** A field that is left out stays as it is. */
export const userEditSchema = profileSchema.partial().extend({ userId: idSchema });
export type UserEdit = z.output<typeof userEditSchema>;
