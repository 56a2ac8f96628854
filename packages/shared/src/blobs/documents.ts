import { z } from 'zod';

import { byteCountSchema, digestSchema, idSchema, momentSchema, sealedSchema } from '../core';
import { uploadIntentSchema } from '../files';

/** Written before any byte is stored. Its id is also the upload's id and the storage reference. */
const blobSchema = z.object({
    id: idSchema,
    companyId: idSchema,
    /** The only user who may send its chunks. */
    ownerUserId: idSchema,
    purpose: z.enum(['file', 'relay']),
    /** Only an `open` blob takes chunks, and only a `dead` one is ever removed. */
    state: z.enum(['open', 'whole', 'dead']),
    sizeBytes: byteCountSchema,
    key: sealedSchema,
    checksum: digestSchema.nullable(),
    /** When it was last worked on, to within minutes. */
    touchedAt: momentSchema,
    /** A link may serve it until then, so it outlasts its file's version history. */
    keepUntil: momentSchema.nullable(),
    /** Where a file's blob is headed. Keeping it here makes an upload one write, not two. */
    upload: uploadIntentSchema.nullable(),
});
export type BlobRecord = z.output<typeof blobSchema>;

export const blobCollections = { blobs: blobSchema };
