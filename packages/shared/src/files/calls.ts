import { z } from 'zod';

import { byteCountSchema, defineCall, digestSchema, idSchema } from '../core';
import { batchOf, resultsOf, uploadIntentSchema } from './uploads';

const uploadedSchema = z.object({ fileId: idSchema, name: z.string() });
export type Uploaded = z.output<typeof uploadedSchema>;

export const fileCalls = {
    /** Reserves space and records the blob. The client chooses `uploadId`, so asking again resumes. */
    requestUpload: defineCall(
        'member',
        batchOf(uploadIntentSchema.extend({ uploadId: idSchema, sizeBytes: byteCountSchema })),
        resultsOf(
            z.discriminatedUnion('state', [
                z.object({ state: z.enum(['new', 'resumed']) }),
                uploadedSchema.extend({ state: z.literal('completed') }),
            ]),
        ),
    ),
    completeUpload: defineCall(
        'member',
        batchOf(z.object({ uploadId: idSchema, checksum: digestSchema })),
        resultsOf(uploadedSchema),
    ),
    cancelUpload: defineCall('member', batchOf(z.object({ uploadId: idSchema })), z.void()),
};
