import { z } from 'zod';

import { idSchema, momentSchema } from '../core';
import { deviceTypeSchema } from '../session';
import { loginResultSchema } from './documents';

const hourCountsSchema = z.object({
    signIns: z.int(),
    failures: z.int(),
    uploads: z.int(),
    downloads: z.int(),
    uploadBytes: z.number(),
    downloadBytes: z.number(),
});
export type HourCounts = z.output<typeof hourCountsSchema>;

/** What some events add up to. Users and devices are kept as ids, since distinct counts cannot be added. */
export const tallySchema = z.object({
    /** By the hour's start, in milliseconds. */
    hours: z.record(z.string(), hourCountsSchema),
    userIds: z.array(z.string()),
    deviceIds: z.record(deviceTypeSchema, z.array(z.string())),
    networks: z.array(z.object({ siteName: z.string().nullable(), count: z.int() })),
    failures: z.array(z.object({ result: loginResultSchema, count: z.int() })),
});
export type Tally = z.output<typeof tallySchema>;

const rollUpSchema = z.object({
    id: z.string(),
    companyId: idSchema,
    span: z.enum(['hour', 'day']),
    start: momentSchema,
    tally: tallySchema,
    expireAt: momentSchema,
});
export type RollUp = z.output<typeof rollUpSchema>;

/** A place in a log. Rows of the same moment are told apart by their ids. */
export const logCursorSchema = z.object({ at: momentSchema, id: idSchema });
export type LogCursor = z.output<typeof logCursorSchema>;

/** How far each log of a company has been rolled up. Its id is the company's. */
const rollUpMarkSchema = z.object({
    id: idSchema,
    loginEvents: logCursorSchema.nullable(),
    transferEvents: logCursorSchema.nullable(),
});
export type RollUpMark = z.output<typeof rollUpMarkSchema>;

export const rollUpCollections = { rollUps: rollUpSchema, rollUpMarks: rollUpMarkSchema };
