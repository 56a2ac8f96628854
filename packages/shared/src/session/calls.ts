import { z } from 'zod';

import { defineCall, idSchema, labelSchema, nothing } from '../core';
import { codeSchema } from '../mfa';
import { deviceTypeSchema } from './documents';
import { passwordSchema } from './passwords';
import { adminResetSchema } from './resets';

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

const signInSchema = loginSchema.extend({ device: deviceIdentitySchema, code: codeSchema.optional() });
export type GateRequest = z.output<typeof signInSchema> & { newPassword?: string };

const admissionSchema = z.object({
    token: z.string(),
    /** Given once, when this sign-in set up a second factor. */
    recoveryCodes: z.array(z.string()).optional(),
    resets: z.array(adminResetSchema).optional(),
});
export type Admission = z.output<typeof admissionSchema>;

export const passwordChangeSchema = z.object({ password: passwordSchema, newPassword: passwordSchema });
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const sessionCalls = {
    signIn: defineCall('public', signInSchema, admissionSchema),
    /** The signed-out password change: it passes the same gate, and signs in. */
    changeExpiredPassword: defineCall('public', signInSchema.extend(passwordChangeSchema.shape), admissionSchema),
    /** Ends the user's other sessions. */
    changePassword: defineCall('member', passwordChangeSchema, z.void()),
    signOut: defineCall('member', nothing, z.void()),
    signedInDevices: defineCall('member', nothing, z.object({ deviceIds: z.array(idSchema), thisDeviceId: idSchema })),
    signOutDevice: defineCall('member', z.object({ deviceId: idSchema }), z.void()),
    signOutEverywhere: defineCall('member', nothing, z.void()),
    /** For a client that has no token left to ask with. Null means that the session has not ended. */
    whySessionEnded: defineCall(
        'public',
        z.object({ sessionId: idSchema }),
        z.object({ endedBy: z.enum(['locked', 'deactivated', 'signed_out']).nullable() }),
    ),
    renewLease: defineCall('member', nothing, z.object({ enforced: z.boolean() })),
};
