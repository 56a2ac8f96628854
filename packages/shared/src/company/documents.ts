import { z } from 'zod';

import { byteCountSchema, idSchema, momentSchema } from '../core';

const between = (min: number, max: number): z.ZodInt => {
    const message = `Enter a whole number from ${min} to ${max}`;
    return z.int(message).min(min, message).max(max, message);
};

export const policySchema = z.object({
    pwMinLen: between(8, 64),
    pwClasses: between(1, 4),
    /** 0 means never. */
    pwExpiryDays: between(0, 3650),
    pwHistory: between(0, 10),
    deviceMode: z.enum(['open', 'approval']),
    networkEnforce: z.boolean(),
    remoteAccess: z.boolean(),
    secondFactor: z.enum(['optional', 'admins', 'all']),
    blockScreenshots: z.boolean(),
    /** The longest idle time before a phone locks or a browser signs out. 0 leaves it to each user. */
    idleMinutes: between(0, 1440),
});
export type Policy = z.output<typeof policySchema>;

export const POLICY_LABELS: Record<keyof Policy, string> = {
    pwMinLen: 'Minimum password length',
    pwClasses: 'Required character classes',
    pwExpiryDays: 'Password expiry (days)',
    pwHistory: 'Password history count',
    deviceMode: 'Device mode',
    networkEnforce: 'Enforce registered networks only',
    remoteAccess: 'Allow remote PC access',
    secondFactor: 'Second factor',
    blockScreenshots: 'Block screenshots',
    idleMinutes: 'Idle time (minutes)',
};
export const DEVICE_MODE_LABELS: Record<Policy['deviceMode'], string> = { open: 'Open', approval: 'Approval required' };
export const SECOND_FACTOR_LABELS: Record<Policy['secondFactor'], string> = {
    optional: 'Optional',
    admins: 'Required of admins',
    all: 'Required of all',
};

const companySchema = policySchema.extend({
    id: idSchema,
    /** The company ID that people type at sign-in, in lower case. */
    code: z.string(),
    name: z.string(),
    createdAt: momentSchema,
});
export type Company = z.output<typeof companySchema>;

export const roleSchema = z.enum(['user', 'admin', 'guest']);
export type Role = z.output<typeof roleSchema>;
export const ROLE_LABELS: Record<Role, string> = { user: 'User', admin: 'Admin', guest: 'Guest' };

const userSchema = z.object({
    id: idSchema,
    companyId: idSchema,
    /** In lower case. */
    loginId: z.string(),
    name: z.string(),
    email: z.string(),
    role: roleSchema,
    /** Always null for a guest, who is granted folders by name only. */
    groupId: idSchema.nullable(),
    myBoxId: idSchema,
    quotaBytes: byteCountSchema,
    usedBytes: z.int(),
    /** Promised to unfinished uploads. */
    reservedBytes: z.int(),
    status: z.enum(['active', 'locked', 'deactivated']),
    /** When a guest's access ends. */
    accessEndsAt: momentSchema.nullable(),
    pwChangedAt: momentSchema,
    mustChangePassword: z.boolean(),
    hasSecondFactor: z.boolean(),
    /** A reset is an admin's only way into a My Box, so the user is told of one for 30 days. */
    passwordResetAt: momentSchema.nullable(),
    secondFactorResetAt: momentSchema.nullable(),
    authUid: z.string(),
    /** These two follow from the name, user ID and e-mail. Version 1.0 did not store them. */
    sortKey: z.string().optional(),
    searchKeys: z.array(z.string()).optional(),
    createdAt: momentSchema,
});
export type User = z.output<typeof userSchema>;
export const USER_STATUS_LABELS: Record<User['status'], string> = {
    active: 'Active',
    locked: 'Locked',
    deactivated: 'Deactivated',
};

const groupSchema = z.object({
    id: idSchema,
    companyId: idSchema,
    name: z.string(),
    canCreateLink: z.boolean(),
    canCreateFolder: z.boolean(),
});
export type Group = z.output<typeof groupSchema>;

const networkSiteSchema = z.object({
    id: idSchema,
    companyId: idSchema,
    name: z.string(),
    cidrs: z.array(z.string()),
});
export type NetworkSite = z.output<typeof networkSiteSchema>;

export const companyCollections = {
    companies: companySchema,
    users: userSchema,
    groups: groupSchema,
    networkSites: networkSiteSchema,
    /** Keeps user IDs unique in a company. Its id is `loginNameId(companyId, loginId)`. */
    loginNames: z.object({ id: z.string(), userId: idSchema }),
};

export function loginNameId(companyId: string, loginId: string): string {
    return `${companyId}_${encodeURIComponent(loginId)}`;
}
