import { z } from 'zod';

import { byteCountSchema, idSchema, momentSchema } from '../core';

export const clashChoiceSchema = z.enum(['keepBoth', 'replace']);
export type ClashChoice = z.output<typeof clashChoiceSchema>;

export const uploadedSchema = z.object({ fileId: idSchema, name: z.string() });
export type Uploaded = z.output<typeof uploadedSchema>;

const destinationSchema = z.object({
    folderId: idSchema,
    /** Checked item by item, so that one bad name does not refuse its whole batch. */
    name: z.string(),
    onClash: clashChoiceSchema.default('keepBoth'),
    sourceModifiedMs: z.number().nullable().default(null),
});

export const uploadRequestSchema = destinationSchema.extend({ uploadId: idSchema, sizeBytes: byteCountSchema });

export const uploadIntentSchema = destinationSchema.extend({
    deviceId: idSchema.nullable().default(null),
    /** The file that it became, which is the answer to a repeated call. */
    outcome: uploadedSchema.nullable().default(null),
});
export type UploadIntent = z.output<typeof uploadIntentSchema>;

export const unfinishedUploadSchema = z.object({
    uploadId: idSchema,
    folderId: idSchema,
    name: z.string(),
    sizeBytes: byteCountSchema,
    /** When it was last worked on, to within a day. */
    touchedAt: momentSchema,
    deviceId: idSchema.nullable(),
    /** Null when the device has since been removed. */
    deviceName: z.string().nullable(),
});
export type UnfinishedUpload = z.output<typeof unfinishedUploadSchema>;
