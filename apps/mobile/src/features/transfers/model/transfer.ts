import { byteCountSchema, clashChoiceSchema, idSchema } from '@stowgate/shared';
import { z } from 'zod';

import { pickedFileSchema } from '../../../services/localFileTypes';

const destination = { folderId: idSchema, onClash: clashChoiceSchema };

const jobSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('upload'), file: pickedFileSchema, ...destination }),
    z.object({ kind: z.literal('copy'), fileId: idSchema, ...destination }),
    z.object({ kind: z.literal('download'), fileId: idSchema, versionId: z.string().optional() }),
    z.object({ kind: z.literal('pcDownload'), deviceId: idSchema, path: z.string() }),
]);
export type Job = z.output<typeof jobSchema>;

export const transferSchema = z.object({
    /** Also names a download to the server, so that all its tries are one row in the log. */
    id: idSchema,
    job: jobSchema,
    name: z.string(),
    /** `needsFile` is an upload whose file the app can no longer read. */
    state: z.enum(['queued', 'running', 'paused', 'needsFile', 'failed', 'done', 'cancelled']),
    bytesDone: byteCountSchema,
    bytesTotal: byteCountSchema,
    bytesPerSecond: z.number().nullable(),
    failure: z.string().nullable(),
    /** Set while the server may hold space and chunks for it. */
    uploadId: idSchema.nullable(),
    addedMs: z.number(),
    endedMs: z.number().nullable(),
});
export type Transfer = z.output<typeof transferSchema>;
export type TransferState = Transfer['state'];
export type TransferRequest = Pick<Transfer, 'job' | 'name' | 'bytesTotal'>;

/** It will go on without the user. */
export const isActive = ({ state }: Transfer): boolean => state === 'queued' || state === 'running';
export const isFinished = ({ state }: Transfer): boolean => state === 'done' || state === 'cancelled';
export const isDownload = ({ job }: Transfer): boolean => job.kind === 'download' || job.kind === 'pcDownload';
export const hasLocalCopy = (transfer: Transfer): boolean => transfer.state === 'done' && isDownload(transfer);
