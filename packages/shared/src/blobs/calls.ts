import { z } from 'zod';

import { byteCountSchema, defineCall, digestSchema, idSchema } from '../core';
import { batchOf, resultsOf } from '../files';

const downloadPassSchema = z.object({
    /** Proves that the download was logged. It names the bytes to the `blobs` function, for this session alone. */
    ticket: z.string(),
    storageRef: z.string(),
    sizeBytes: byteCountSchema,
    checksum: digestSchema,
    sourceModifiedMs: z.number().nullable(),
});
export type DownloadPass = z.output<typeof downloadPassSchema>;

export const blobCalls = {
    /** Every try for the same content under one `downloadId`, from one device, is one row in the log. */
    requestDownload: defineCall(
        'member',
        batchOf(z.object({ downloadId: idSchema, fileId: idSchema, versionId: idSchema.optional() })),
        resultsOf(downloadPassSchema),
    ),
};
