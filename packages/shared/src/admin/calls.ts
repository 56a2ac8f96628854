import { z } from 'zod';

import { pastedRangesSchema, policySchema } from '../company';
import { defineCall, idSchema, labelSchema, momentSchema, nothing } from '../core';
import { entryNameSchema, folderMemberSchema, searchQuerySchema } from '../files';
import { passwordSchema, type Device } from '../session';
import { userFilterSchema } from './userLists';
import { newUserSchema, userEditSchema } from './users';

export const MAX_DEVICES_A_DECISION = 200;
export const NETWORK_PREVIEW_DAYS = 30;
const MAX_FOLDER_MEMBERS = 1_000;

const oneUser = z.object({ userId: idSchema });

export const passwordResetSchema = oneUser.extend({ password: passwordSchema });

export const groupFormSchema = z.object({
    groupId: idSchema,
    name: labelSchema,
    canCreateLink: z.boolean(),
    canCreateFolder: z.boolean(),
});

export const sharedFolderFormSchema = z.object({
    folderId: idSchema,
    name: entryNameSchema,
    members: z
        .array(folderMemberSchema)
        .max(MAX_FOLDER_MEMBERS, `A shared folder can have at most ${MAX_FOLDER_MEMBERS} members. Use groups for more`)
        .refine(
            (members) => new Set(members.map(({ principalId }) => principalId)).size === members.length,
            'A member is listed twice',
        ),
});

export const siteFormSchema = z.object({ siteId: idSchema, name: labelSchema, ranges: pastedRangesSchema });

export const DEVICE_STATE_LABELS: Record<Device['state'], string> = {
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected',
};

const deviceDecisionSchema = z.object({
    deviceIds: z
        .array(idSchema)
        .min(1, 'Choose a device')
        .max(MAX_DEVICES_A_DECISION, `Decide on at most ${MAX_DEVICES_A_DECISION} devices at once`),
    decision: z.enum(['approved', 'rejected']),
});
export type DeviceDecision = z.output<typeof deviceDecisionSchema>['decision'];

const networkPreviewSchema = z.object({
    /** The caller's, as the server sees it. */
    address: z.string(),
    siteName: z.string().nullable(),
    signInCount: z.int(),
    /** False when there were more sign-ins than are read, and only the latest were checked. */
    complete: z.boolean(),
    /** One row a user, with the latest of their sign-ins that would be refused. */
    refused: z.array(
        z.object({
            userId: idSchema,
            userName: z.string(),
            count: z.int(),
            ip: z.string(),
            location: z.string(),
            at: momentSchema,
        }),
    ),
});
export type NetworkPreview = z.output<typeof networkPreviewSchema>;

export const adminCalls = {
    /** Counting everyone also gives keys to those who lack them, so that lists and searches are whole from then on. */
    countUsers: defineCall('admin', userFilterSchema, z.object({ count: z.int() })),
    /** By name. With `more`, there may be other matches, and a longer query would find them. */
    searchUsers: defineCall(
        'admin',
        userFilterSchema.extend({ query: searchQuerySchema }),
        z.object({ userIds: z.array(idSchema), more: z.boolean() }),
    ),
    countGroupMembers: defineCall('admin', nothing, z.object({ byGroupId: z.record(idSchema, z.int()) })),
    createUser: defineCall('admin', newUserSchema, z.void()),
    updateUser: defineCall('admin', userEditSchema.strict(), z.void()),
    resetPassword: defineCall('admin', passwordResetSchema, z.void()),
    resetSecondFactor: defineCall('admin', oneUser, z.void()),
    lockUser: defineCall('admin', oneUser, z.void()),
    unlockUser: defineCall('admin', oneUser, z.void()),
    deactivateUser: defineCall('admin', oneUser, z.void()),
    reactivateUser: defineCall('admin', oneUser, z.void()),
    /** Rejecting an approved device revokes it. */
    decideDevices: defineCall('admin', deviceDecisionSchema, z.void()),
    /** Creates the group, or edits it. */
    saveGroup: defineCall('admin', groupFormSchema, z.void()),
    removeGroup: defineCall('admin', groupFormSchema.pick({ groupId: true }), z.void()),
    /** Creates the shared folder, or edits it. `members` is the whole list. */
    saveSharedFolder: defineCall('admin', sharedFolderFormSchema, z.void()),
    removeSharedFolder: defineCall('admin', sharedFolderFormSchema.pick({ folderId: true }), z.void()),
    /** A rule that is left out stays as it is. */
    setPolicy: defineCall('admin', policySchema.partial().strict(), z.void()),
    /** Creates the site, or edits it. */
    saveSite: defineCall('admin', siteFormSchema, z.void()),
    removeSite: defineCall('admin', siteFormSchema.pick({ siteId: true }), z.void()),
    /** What enforcement would refuse, with the sites as they are or without one of them. */
    previewNetworkPolicy: defineCall('admin', z.object({ withoutSiteId: idSchema.optional() }), networkPreviewSchema),
    ownAddress: defineCall('admin', nothing, networkPreviewSchema.pick({ address: true })),
};
