import { z } from 'zod';

import { idSchema, momentSchema } from '../core';
import { pcAnswerSchema, pcQuestionSchema } from './messages';

/** A device that has run `stowgate serve`. Its id is the device's. */
const pcSessionSchema = z.object({
    id: idSchema,
    deviceId: idSchema,
    companyId: idSchema,
    userId: idSchema,
    name: z.string(),
    online: z.boolean(),
    /** Names one run of `serve`, so that only the newest run on a PC answers. */
    relayChannel: idSchema,
    lastSeenAt: momentSchema,
});
export type PcSession = z.output<typeof pcSessionSchema>;

/** Lives only while its caller waits. A file's temporary blob takes the same id. */
const relayRequestSchema = z.object({
    id: idSchema,
    userId: idSchema,
    deviceId: idSchema,
    relayChannel: idSchema,
    question: pcQuestionSchema,
    answer: pcAnswerSchema.nullable(),
    createdAt: momentSchema,
});
export type RelayRequest = z.output<typeof relayRequestSchema>;

export const relayCollections = { pcSessions: pcSessionSchema, relayRequests: relayRequestSchema };
