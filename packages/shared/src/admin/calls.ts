import { z } from 'zod';

import { roleSchema } from '../company';
import { byteCountSchema, defineCall, idSchema, labelSchema, momentSchema } from '../core';
import { entryNameSchema, folderMemberSchema } from '../files';
import { passwordSchema } from '../session';

export const loginIdSchema = z
    .string()
    .trim()
    .normalize('NFC')
    .toLowerCase()
    .min(1, 'Enter a user ID')
    .max(64, 'Use at most 64 characters')
    .regex(/^[\p{L}\p{N}._@+-]*$/u, 'Use only letters, digits and . _ @ + -');

/** Whoever creates something chooses its id, so a repeated call finds its own work and changes nothing. */
export const newUserSchema = z.object({
    userId: idSchema,
    loginId: loginIdSchema,
    name: labelSchema,
    email: z.string().trim().max(254).pipe(z.email('Enter an e-mail address')),
    password: passwordSchema,
    quotaBytes: byteCountSchema,
    groupId: idSchema.nullable(),
    role: roleSchema,
    accessEndsAt: momentSchema.nullable().default(null),
});
export type NewUser = z.output<typeof newUserSchema>;

const groupFormSchema = z.object({
    groupId: idSchema,
    name: labelSchema,
    canCreateLink: z.boolean(),
    canCreateFolder: z.boolean(),
});

const sharedFolderFormSchema = z.object({
    folderId: idSchema,
    name: entryNameSchema,
    members: z.array(folderMemberSchema).max(1000),
});

export const adminCalls = {
    createUser: defineCall('admin', newUserSchema, z.void()),
    /** Creates the group, or edits it. */
    saveGroup: defineCall('admin', groupFormSchema, z.void()),
    /** Creates the shared folder, or edits it. `members` is the whole list. */
    saveSharedFolder: defineCall('admin', sharedFolderFormSchema, z.void()),
};
