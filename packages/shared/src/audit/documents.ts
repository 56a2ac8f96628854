import { z } from 'zod';

import { byteCountSchema, idSchema, momentSchema } from '../core';
import { deviceTypeSchema } from '../session';

const eventSchema = z.object({
    id: idSchema,
    companyId: idSchema,
    at: momentSchema,
    /** Firestore's TTL policy removes the row after this moment. */
    expireAt: momentSchema,
});

export const loginResultSchema = z.enum([
    'success',
    'bad_password',
    'locked',
    'device_denied',
    'network_denied',
    'throttled',
    'password_expired',
    'bad_code',
    'code_required',
    'device_pending',
]);
export type LoginResult = z.output<typeof loginResultSchema>;

/** Being asked for a code is the first half of a sign-in, and a device that still waits was counted when it first asked. */
export const LOGIN_FAILURES: LoginResult[] = loginResultSchema.exclude([
    'success',
    'code_required',
    'device_pending',
]).options;

const loginEventSchema = eventSchema.extend({
    userId: idSchema.nullable(),
    userName: z.string().nullable(),
    loginIdTried: z.string(),
    result: loginResultSchema,
    deviceId: idSchema.nullable(),
    deviceLabel: z.string(),
    deviceType: deviceTypeSchema,
    ip: z.string(),
    siteName: z.string().nullable(),
    location: z.string(),
});
export type LoginEvent = z.output<typeof loginEventSchema>;

export const directionSchema = z.enum(['upload', 'download']);
export type Direction = z.output<typeof directionSchema>;

const transferEventSchema = eventSchema.extend({
    fileName: z.string(),
    direction: directionSchema,
    userId: idSchema.nullable(),
    userName: z.string().nullable(),
    /** `link` is a recipient's browser, of which nothing more is known. */
    deviceType: z.enum([...deviceTypeSchema.options, 'link']),
    sizeBytes: byteCountSchema,
    viaLink: z.boolean(),
    ip: z.string(),
});
export type TransferEvent = z.output<typeof transferEventSchema>;

export const auditAreaSchema = z.enum([
    'users',
    'locks',
    'groups',
    'grants',
    'policy',
    'devices',
    'files',
    'links',
    'exports',
]);
export type AuditArea = z.output<typeof auditAreaSchema>;

/** Labels and values as an auditor reads them, such as `{ Quota: '10 GB' }`. Never ids or secrets. */
const auditFactsSchema = z.record(z.string(), z.string());
export type AuditFacts = z.output<typeof auditFactsSchema>;

const auditEventSchema = eventSchema.extend({
    area: auditAreaSchema,
    /** What was done, in words that need no table to read: "Locked user". */
    action: z.string(),
    /** Null for the operator. */
    actorId: idSchema.nullable(),
    actorName: z.string(),
    targetId: z.string(),
    targetName: z.string(),
    ip: z.string().nullable(),
    before: auditFactsSchema,
    after: auditFactsSchema,
});
export type AuditEvent = z.output<typeof auditEventSchema>;

export const eventCollections = {
    loginEvents: loginEventSchema,
    transferEvents: transferEventSchema,
    auditEvents: auditEventSchema,
};
