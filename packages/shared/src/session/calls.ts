import { z } from 'zod';

import { defineCall, labelSchema, nothing } from '../core';
import { deviceTypeSchema } from './documents';
import { passwordSchema } from './passwords';

const typedId = (message: string): z.ZodString =>
    z.string().trim().normalize('NFC').toLowerCase().min(1, message).max(100, 'Use at most 100 characters');

export const loginSchema = z.object({
    company: typedId('Enter your company ID'),
    user: typedId('Enter your user ID'),
    password: passwordSchema,
});
export type Login = z.output<typeof loginSchema>;

const deviceIdentitySchema = z.object({
    fingerprint: z.string().min(1).max(200),
    name: labelSchema,
    type: deviceTypeSchema,
    rooted: z.boolean().optional(),
});
export type DeviceIdentity = z.output<typeof deviceIdentitySchema>;

const signInSchema = loginSchema.extend({ device: deviceIdentitySchema });
const admissionSchema = z.object({ token: z.string() });

export const sessionCalls = {
    signIn: defineCall('public', signInSchema, admissionSchema),
    /** The signed-out password change: it passes the same gate, and signs in. */
    changeExpiredPassword: defineCall('public', signInSchema.extend({ newPassword: passwordSchema }), admissionSchema),
    signOut: defineCall('member', nothing, z.void()),
    renewLease: defineCall('member', nothing, z.object({ enforced: z.boolean() })),
};
