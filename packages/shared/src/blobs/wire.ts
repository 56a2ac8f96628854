import { z } from 'zod';

import { byteCountSchema, digestSchema, idSchema, refusalDetailsSchema } from '../core';
import { DIGEST_HEADER } from './digests';

/** What a request is about goes in headers, because a browser preflights each new URL. */
export const BLOB_HEADERS = {
    uploadId: 'stowgate-upload',
    index: 'stowgate-index',
    digest: DIGEST_HEADER,
    ref: 'stowgate-ref',
    start: 'stowgate-start',
    end: 'stowgate-end',
} as const;

export const BLOB_PATHS = { upload: '/upload', chunk: '/chunk', batch: '/batch' } as const;

/** A PC that is sending says so this often, since one chunk may take minutes on a slow line. */
export const RELAY_PULSE_MS = 20_000;
export const RELAY_SILENCE_MS = 90_000;

const MAX_REF_LENGTH = 1_000;

export const chunkHeadSchema = z.object({ uploadId: idSchema, index: z.int().nonnegative(), digest: digestSchema });
export type ChunkHead = z.output<typeof chunkHeadSchema>;

/** The only chunk of a blob gets a receipt, to be shown to `completeUpload`. */
export const storedChunkSchema = z.object({ receipt: z.string().optional() });
export type StoredChunk = z.output<typeof storedChunkSchema>;

const storedDigestSchema = chunkHeadSchema.pick({ index: true, digest: true });
export type StoredDigest = z.output<typeof storedDigestSchema>;
export const storedDigestsSchema = z.object({ sizeBytes: byteCountSchema, chunks: z.array(storedDigestSchema) });
export type StoredDigests = z.output<typeof storedDigestsSchema>;

export const uploadStartSchema = z.object({ uploadId: idSchema, sizeBytes: byteCountSchema });
export type UploadStart = z.output<typeof uploadStartSchema>;

export const wantedRangeSchema = z
    .object({
        /** A download's ticket, or the id of a relay blob. */
        ref: z.string().min(1).max(MAX_REF_LENGTH),
        start: byteCountSchema,
        end: byteCountSchema,
    })
    .refine(({ start, end }) => start <= end, 'A range cannot end before it starts');
export type WantedRange = z.output<typeof wantedRangeSchema>;

export const blobRefusalSchema = z.object({ refusal: refusalDetailsSchema });

export const servedHeadSchema = z.union([blobRefusalSchema, z.object({ digest: digestSchema })]);
export type ServedHead = z.output<typeof servedHeadSchema>;
