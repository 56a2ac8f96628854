import { z } from 'zod';

import { newUserSchema, userEditSchema } from '../admin';
import { defineCall, timeZoneSchema } from '../core';
import { formatSize } from '../wording';

export const MAX_IMPORT_ROWS = 2_000;
export const MAX_IMPORT_BYTES = 1_000_000;
export const IMPORT_TOO_LARGE = `An import can be at most ${formatSize(MAX_IMPORT_BYTES)}. Split the file`;
/** Each new user costs an Argon2 hash and a Firebase account, so a call takes few enough to stay far from its time-out. */
export const IMPORT_BATCH_ROWS = 50;

export const IMPORT_HEADERS = {
    loginId: 'User ID',
    name: 'Name',
    email: 'E-mail',
    password: 'Password',
    quotaBytes: 'Quota (GB)',
    groupId: 'Group',
    role: 'Role',
    accessEndsAt: 'Access ends',
} as const;
export type ImportColumn = keyof typeof IMPORT_HEADERS;

const rowSchema = z.object({
    /** As a spreadsheet numbers it. */
    line: z.int(),
    label: z.string(),
    /** What the row will do, or what is wrong with it. */
    notes: z.array(z.string()),
});

const plannedRowSchema = z.discriminatedUnion('outcome', [
    rowSchema.extend({ outcome: z.literal('create'), user: newUserSchema, passwordIsGenerated: z.boolean() }),
    rowSchema.extend({ outcome: z.literal('update'), edit: userEditSchema }),
    rowSchema.extend({ outcome: z.enum(['unchanged', 'fault']) }),
]);
export type PlannedRow = z.output<typeof plannedRowSchema>;

const importPlanSchema = z.object({ rows: z.array(plannedRowSchema), ignoredColumns: z.array(z.string()) });
export type ImportPlan = z.output<typeof importPlanSchema>;

const BATCH_LIMIT = `Send at most ${IMPORT_BATCH_ROWS} users in one call`;

export const userImportCalls = {
    /** The dry run. It chooses new users' ids and passwords, so carrying it out can be repeated safely. */
    planUserImport: defineCall(
        'admin',
        z.object({
            csvBase64: z.base64().max(Math.ceil(MAX_IMPORT_BYTES / 3) * 4, IMPORT_TOO_LARGE),
            timeZone: timeZoneSchema,
        }),
        importPlanSchema,
    ),
    importUsers: defineCall(
        'admin',
        z.object({
            create: z.array(newUserSchema).max(IMPORT_BATCH_ROWS, BATCH_LIMIT),
            update: z.array(userEditSchema).max(IMPORT_BATCH_ROWS, BATCH_LIMIT),
        }),
        z.void(),
    ),
};
