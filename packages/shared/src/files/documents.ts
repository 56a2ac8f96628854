import { z } from 'zod';

import { byteCountSchema, digestSchema, idSchema, momentSchema } from '../core';

/** In rising order: each right includes those before it. */
export const rightSchema = z.enum(['view', 'download', 'upload']);
export type Right = z.output<typeof rightSchema>;

const entrySchema = z.object({
    id: idSchema,
    companyId: idSchema,
    /** The My Box or shared folder at the top. Rights are granted there, and every query names it. */
    rootId: idSchema,
    name: z.string(),
    nameKey: z.string(),
    sortKey: z.string(),
    searchKeys: z.array(z.string()),
    /**
     * The folders above it, from the root down, when it was put where it is. One of them may have moved since, so
     * this only says what to read ahead: the chain of parents is the truth.
     */
    pathHint: z.array(idSchema),
    updatedAt: momentSchema,
    /** Set on the item that was deleted, and not on what lies beneath a deleted folder. */
    deletedAt: momentSchema.nullable(),
    deletedByName: z.string().nullable(),
});

export const folderSchema = entrySchema.extend({
    parentId: idSchema.nullable(),
    kind: z.enum(['mybox', 'shared']),
    ownerUserId: idSchema.nullable(),
    createdBy: idSchema,
    createdByName: z.string(),
    /** The most levels of folders that it has ever held, so that a move seldom has to look inside. */
    levelsBelow: z.int(),
});
export type Folder = z.output<typeof folderSchema>;
export type FolderKind = Folder['kind'];

export const fileContentSchema = z.object({
    sizeBytes: byteCountSchema,
    storageRef: z.string(),
    /** The SHA-256 of the chunks' digests. */
    checksum: digestSchema,
    /** The original's modified time, by which a backup knows that nothing changed. */
    sourceModifiedMs: z.number().nullable(),
    /** Also who is charged for the space. */
    uploadedBy: idSchema,
    uploadedByName: z.string(),
    updatedAt: momentSchema,
});
export type FileContent = z.output<typeof fileContentSchema>;

export const fileSchema = entrySchema.extend({
    ...fileContentSchema.shape,
    folderId: idSchema,
    mime: z.string(),
    /** How many times its content has changed. At 0 there are no earlier versions to look for. */
    revision: z.int(),
});
export type StoredFile = z.output<typeof fileSchema>;

/** An earlier content of a file, outside the quota. Its id is its `storageRef`. */
const fileVersionSchema = fileContentSchema.extend({
    id: idSchema,
    companyId: idSchema,
    rootId: idSchema,
    fileId: idSchema,
    /** The file's revision while this was its content. */
    revision: z.int(),
    replacedAt: momentSchema,
});
export type FileVersion = z.output<typeof fileVersionSchema>;

export const entryRefSchema = z.object({ kind: z.enum(['file', 'folder']), id: idSchema });
export type EntryRef = z.output<typeof entryRefSchema>;

/** Keeps a name unique in its folder. Its id is derived from both, so two racing commits cannot both create it. */
const nameClaimSchema = z.object({
    id: idSchema,
    companyId: idSchema,
    holder: entryRefSchema,
    /** The `createFolder` call that made the holder. */
    requestId: idSchema.nullable(),
});
export type NameClaim = z.output<typeof nameClaimSchema>;

/** The work on a deleted folder's tree, which may take many commits. Its id is the folder's. */
const trashJobSchema = z.object({
    id: idSchema,
    companyId: idSchema,
    rootId: idSchema,
    /** Whose My Box it is in. Every file there is charged to them. */
    ownerUserId: idSchema.nullable().default(null),
    /** `release` gives the space back, `settled` waits in Trash, and `purge` deletes the tree for good. */
    stage: z.enum(['release', 'settled', 'purge']),
    /** The folder has been deleted for good, so `purge` follows `release`. */
    doomed: z.boolean(),
    /** What the stage has yet to visit, last first. */
    pending: z.array(
        z.object({ list: z.enum(['files', 'folders']), parentIds: z.array(idSchema), afterId: idSchema.nullable() }),
    ),
    /** The bytes given back so far, by user. A restore charges exactly these. */
    releasedBytes: z.record(idSchema, byteCountSchema),
});
export type TrashJob = z.output<typeof trashJobSchema>;

export const folderMemberSchema = z.object({
    principalType: z.enum(['user', 'group']),
    principalId: idSchema,
    right: rightSchema,
});
export type FolderMember = z.output<typeof folderMemberSchema>;

const folderAccessSchema = folderMemberSchema.extend({
    id: z.string(),
    companyId: idSchema,
    folderId: idSchema,
    /** Repeated here so that one query lists a user's shared folders. */
    folderName: z.string(),
});
export type FolderAccess = z.output<typeof folderAccessSchema>;

/** Derived, so that a rule finds a grant without a query. */
export function folderAccessId(folderId: string, principalId: string): string {
    return `${folderId}_${principalId}`;
}

export const fileCollections = {
    folders: folderSchema,
    files: fileSchema,
    fileVersions: fileVersionSchema,
    nameClaims: nameClaimSchema,
    trashJobs: trashJobSchema,
    folderAccess: folderAccessSchema,
};
