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
    updatedAt: momentSchema,
    deletedAt: momentSchema.nullable(),
});

export const folderSchema = entrySchema.extend({
    parentId: idSchema.nullable(),
    kind: z.enum(['mybox', 'shared']),
    ownerUserId: idSchema.nullable(),
    createdBy: idSchema,
    createdByName: z.string(),
});
export type Folder = z.output<typeof folderSchema>;
export type FolderKind = Folder['kind'];

export const fileSchema = entrySchema.extend({
    folderId: idSchema,
    sizeBytes: byteCountSchema,
    mime: z.string(),
    storageRef: z.string(),
    /** The SHA-256 of the chunks' digests. */
    checksum: digestSchema,
    /** The original's modified time, by which a backup knows that nothing changed. */
    sourceModifiedMs: z.number().nullable(),
    /** Also who is charged for the space. */
    uploadedBy: idSchema,
    uploadedByName: z.string(),
});
export type StoredFile = z.output<typeof fileSchema>;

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

export const fileCollections = { folders: folderSchema, files: fileSchema, folderAccess: folderAccessSchema };
