import { z } from 'zod';

import { defineCall, digestSchema, idSchema, momentSchema, nothing } from '../core';
import { batchOf, resultsOf } from './batches';
import { entryRefSchema, fileSchema, folderSchema, rightSchema } from './documents';
import { listingCalls } from './listings';
import { entryNameSchema } from './names';
import { unfinishedUploadSchema, uploadedSchema, uploadRequestSchema } from './uploads';

const MAX_QUERY_LENGTH = 255;

export const searchQuerySchema = z.string().max(MAX_QUERY_LENGTH, `Use at most ${MAX_QUERY_LENGTH} characters`);

/** Where an item now is, and under which name: it is numbered if its own was taken. */
const placedSchema = z.object({ folderId: idSchema, name: z.string() });
export type Placed = z.output<typeof placedSchema>;

const folderIdSchema = z.object({ folderId: idSchema });

/** The roots in which a large tree still has work left, which `settleTrash` goes on with. */
const deletionSchema = resultsOf(nothing).extend({ unsettledRootIds: z.array(idSchema) });
const progressSchema = z.object({ done: z.boolean() });

const whereFoundSchema = z.object({
    /** The folders above it, from the root down. */
    path: z.array(z.object({ id: idSchema, name: z.string() })),
    right: rightSchema,
});
const searchHitSchema = z.discriminatedUnion('kind', [
    whereFoundSchema.extend({ kind: z.literal('folder'), folder: folderSchema }),
    whereFoundSchema.extend({ kind: z.literal('file'), file: fileSchema }),
]);
export type SearchHit = z.output<typeof searchHitSchema>;

export const fileCalls = {
    ...listingCalls,

    /** Reserves space and records the blob. The client chooses `uploadId`, so asking again resumes. */
    requestUpload: defineCall(
        'member',
        batchOf(uploadRequestSchema),
        resultsOf(
            z.discriminatedUnion('state', [
                z.object({ state: z.enum(['new', 'resumed']) }),
                uploadedSchema.extend({ state: z.literal('completed') }),
            ]),
        ),
    ),
    completeUpload: defineCall(
        'member',
        batchOf(z.object({ uploadId: idSchema, checksum: digestSchema, receipt: z.string().optional() })),
        resultsOf(uploadedSchema),
    ),
    cancelUpload: defineCall('member', batchOf(z.object({ uploadId: idSchema })), z.void()),
    /** The caller's unfinished uploads on every device. With `more`, ask again `after` the last one's id. */
    listUploads: defineCall(
        'member',
        z.object({ after: idSchema.optional() }),
        z.object({ uploads: z.array(unfinishedUploadSchema), more: z.boolean() }),
    ),

    /** Refuses a name that is taken, unless by an earlier try with the same `requestId`. */
    createFolder: defineCall(
        'member',
        z.object({ requestId: idSchema, parentId: idSchema, name: entryNameSchema }),
        folderIdSchema,
    ),
    /** Finds each folder by its name, and makes it if there is none. */
    ensureFolders: defineCall(
        'member',
        batchOf(z.object({ parentId: idSchema, name: z.string() })),
        resultsOf(folderIdSchema),
    ),
    renameEntry: defineCall('member', entryRefSchema.extend({ name: entryNameSchema }), z.void()),
    moveEntries: defineCall(
        'member',
        batchOf(entryRefSchema).extend({ toFolderId: idSchema }),
        resultsOf(placedSchema),
    ),

    trashEntries: defineCall('member', batchOf(entryRefSchema), deletionSchema),
    /** An item whose folder is gone comes back at the top of its root. */
    restoreEntries: defineCall('member', batchOf(entryRefSchema), resultsOf(placedSchema)),
    /** Deletes items in Trash for good. */
    purgeEntries: defineCall('member', batchOf(entryRefSchema), deletionSchema),
    /** Call until `done`. It spares whatever was deleted after `deletedUpTo`, which the user has not seen. */
    emptyTrash: defineCall('member', z.object({ rootId: idSchema, deletedUpTo: momentSchema }), progressSchema),
    /** Call until `done`. */
    settleTrash: defineCall('member', z.object({ rootId: idSchema }), progressSchema),

    /** The present content becomes an earlier version in its turn. */
    restoreVersion: defineCall('member', z.object({ fileId: idSchema, versionId: idSchema }), z.void()),
    /** With `more`, there may be other matches, and a longer query would find them. */
    searchEntries: defineCall(
        'member',
        z.object({ query: searchQuerySchema }),
        z.object({ hits: z.array(searchHitSchema), more: z.boolean() }),
    ),
};
