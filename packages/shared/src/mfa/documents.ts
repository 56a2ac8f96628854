import { z } from 'zod';

import { idSchema, momentSchema, sealedSchema } from '../core';

/** Its id is the user's. */
const secondFactorSchema = z.object({
    id: idSchema,
    secret: sealedSchema,
    /** The 30-second step of the last code accepted. Only later ones work. */
    lastStep: z.int(),
    /** One-way digests of the recovery codes not yet used. */
    recoveryDigests: z.array(z.string()),
    /** Devices that gave a right code and were then held up at the gate, by approval or a password change. */
    waitingDevices: z.array(z.object({ deviceId: idSchema, until: momentSchema })),
});
export type SecondFactor = z.output<typeof secondFactorSchema>;

/** A key that was shown but is not yet confirmed. Its id is the device's, so no other device is shown the same one. */
const factorSetupSchema = z.object({
    id: idSchema,
    secret: sealedSchema,
    /** Whether a code of the present second factor was given for it. */
    mayReplace: z.boolean(),
    expireAt: momentSchema,
});
export type FactorSetup = z.output<typeof factorSetupSchema>;

export const mfaCollections = { secondFactors: secondFactorSchema, factorSetups: factorSetupSchema };
