import { z } from 'zod';

import { defineCall, idSchema, momentSchema } from '../core';
import { fileSchema } from './documents';
import { MAX_BATCH_ITEMS, MAX_FOLDER_DEPTH, MAX_NAME_BYTES } from './limits';

/** The most values that Firestore's `in` takes. */
export const MAX_IN_VALUES = 30;
const MAX_PATH_LENGTH = (MAX_FOLDER_DEPTH + 3) * (MAX_NAME_BYTES + 1);

export const listedFolderSchema = z.object({
    kind: z.literal('folder'),
    id: idSchema,
    name: z.string(),
    /** A My Box or a shared folder itself has none. */
    updatedAt: momentSchema.optional(),
});
export const listedFileSchema = fileSchema
    .pick({ id: true, name: true, updatedAt: true, sizeBytes: true, checksum: true, storageRef: true })
    .extend({ kind: z.literal('file'), sourceModifiedMs: fileSchema.shape.sourceModifiedMs });

/** What it takes to show an entry, compare it with a local one and fetch it: a fraction of its document. */
export const listedItemSchema = z.discriminatedUnion('kind', [listedFolderSchema, listedFileSchema]);
export type ListedItem = z.output<typeof listedItemSchema>;

/** `/` and `/Shared`, which only lead to folders. */
const signpostSchema = z.object({ kind: z.literal('signpost'), names: z.array(z.string()) });
const inRoot = { rootId: idSchema };

/** Null once that kind has been listed to its end. */
const cursorSchema = z.object({ sortKey: z.string(), id: idSchema }).nullable();
const cursorsSchema = z.object({ folder: cursorSchema, file: cursorSchema });

export const listingCalls = {
    /** Follows a path such as `/My Box/Reports` as far as it exists. `missing` holds the names beyond that. */
    followPath: defineCall(
        'member',
        z.object({ path: z.string().max(MAX_PATH_LENGTH, `A path can be at most ${MAX_PATH_LENGTH} characters long`) }),
        z.object({
            reached: z.discriminatedUnion('kind', [
                signpostSchema,
                listedFolderSchema.extend(inRoot),
                listedFileSchema.extend(inRoot),
            ]),
            missing: z.array(z.string()),
        }),
    ),
    /** Whatever bears one of these names in a folder, without regard to case. */
    findNames: defineCall(
        'member',
        z.object({
            ...inRoot,
            folderId: idSchema,
            names: z.array(z.string()).max(MAX_BATCH_ITEMS, `Ask for at most ${MAX_BATCH_ITEMS} names in one call`),
        }),
        z.object({ items: z.array(listedItemSchema) }),
    ),
    /** The files and folders of a whole root, its Trash included. */
    countEntries: defineCall('member', z.object(inRoot), z.object({ count: z.int() })),
    /** A page of what some folders of a root hold, or all of them, by name. With `next`, ask again `after` it. */
    listFolders: defineCall(
        'member',
        z.object({
            ...inRoot,
            folderIds: z
                .array(idSchema)
                .min(1)
                .max(MAX_IN_VALUES, `List at most ${MAX_IN_VALUES} folders in one call`)
                .optional(),
            after: cursorsSchema.optional(),
        }),
        z.object({
            rows: z.array(z.object({ folderId: idSchema, item: listedItemSchema })),
            next: cursorsSchema.optional(),
        }),
    ),
};
