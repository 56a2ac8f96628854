import type { CollectionName } from '@stowgate/shared';
import { serverTimestamp } from 'firebase/firestore';

import type { Actor } from './actors';

export const OPERATIONS = ['read', 'list', 'create', 'update', 'delete'] as const;

/** One of the owner's documents, and who may do what to it. An operation that is left out is open to nobody. */
export interface RuleRow extends Partial<Record<(typeof OPERATIONS)[number], Actor[]>> {
    collection: CollectionName;
    /** Here and in `fields`, `@name` is that id within the document's company. */
    id: string;
    fields?: Record<string, unknown>;
    /** What an update tries. Without it, an update that changes nothing, which is the easiest for a rule to allow. */
    change?: Record<string, unknown>;
}

/** A document gets each of these that its schema has, so that every way of saying "mine" is true of the owner. */
export const OWNERSHIP = {
    companyId: '@company',
    userId: '@owner',
    ownerUserId: '@owner',
    createdBy: '@owner',
    uploadedBy: '@owner',
    actorId: '@owner',
    deviceId: '@ownerDevice',
    rootId: '@ownerBox',
};

export const HEARTBEAT = { online: true, lastSeenAt: serverTimestamp() };

const seenBy = (...actors: Actor[]) => ({ read: actors, list: actors });
const MEMBERS: Actor[] = ['owner', 'groupMember', 'guest'];
const IN_SHARED = { rootId: '@shared' };

const grantTo = (principal: string) => ({
    collection: 'folderAccess' as const,
    id: `@shared_@${principal}`,
    fields: { folderId: '@shared', principalId: `@${principal}`, right: 'view' },
});

export const RULE_ROWS: RuleRow[] = [
    {
        collection: 'companies',
        id: '@company',
        fields: { networkEnforce: false },
        read: ['owner', 'colleague', 'groupMember', 'guest', 'admin'],
    },
    { collection: 'users', id: '@owner', read: ['owner', 'admin'], list: ['admin'] },
    { collection: 'groups', id: '@team', read: ['owner', 'groupMember', 'admin'], list: ['admin'] },
    { collection: 'networkSites', id: '@site', ...seenBy('admin') },
    { collection: 'loginNames', id: '@company_owner' },

    { collection: 'sessions', id: '@ownerSession', read: ['owner', 'lockedUser', 'revokedDevice'] },
    { collection: 'devices', id: '@ownerDevice', ...seenBy('owner', 'admin') },
    { collection: 'credentials', id: '@owner' },
    { collection: 'throttles', id: '@count' },
    { collection: 'secondFactors', id: '@owner' },
    { collection: 'factorSetups', id: '@ownerDevice' },

    { collection: 'folders', id: '@ownerBox', fields: { kind: 'mybox', parentId: null }, ...seenBy('owner') },
    { collection: 'folders', id: '@inMyBox', fields: { kind: 'mybox', parentId: '@ownerBox' }, ...seenBy('owner') },
    { collection: 'files', id: '@inMyBox', ...seenBy('owner') },
    { collection: 'fileVersions', id: '@inMyBox', ...seenBy('owner') },
    {
        collection: 'folders',
        id: '@shared',
        fields: { ...IN_SHARED, kind: 'shared', parentId: null },
        ...seenBy(...MEMBERS, 'admin'),
    },
    {
        collection: 'folders',
        id: '@inShared',
        fields: { ...IN_SHARED, kind: 'shared', parentId: '@shared' },
        ...seenBy(...MEMBERS),
    },
    { collection: 'files', id: '@inShared', fields: IN_SHARED, ...seenBy(...MEMBERS) },
    { collection: 'fileVersions', id: '@inShared', fields: IN_SHARED, ...seenBy(...MEMBERS) },
    { collection: 'files', id: '@uploadedBeforeLosingTheGrant', fields: { rootId: '@ungranted' } },
    { ...grantTo('owner'), ...seenBy('owner', 'admin') },
    { ...grantTo('team'), ...seenBy('owner', 'groupMember', 'admin') },
    { ...grantTo('guest'), ...seenBy('guest', 'admin') },
    { collection: 'nameClaims', id: '@claim' },
    { collection: 'trashJobs', id: '@inMyBox' },
    { collection: 'blobs', id: '@blob' },

    { collection: 'shareLinks', id: '@link', ...seenBy('owner', 'admin') },
    { collection: 'linkDownloads', id: '@download', ...seenBy('owner', 'admin') },
    { collection: 'linkSecrets', id: '@link' },

    { collection: 'pcSessions', id: '@ownerDevice', change: HEARTBEAT, ...seenBy('owner'), update: ['owner'] },
    { collection: 'relayRequests', id: '@request', ...seenBy('owner') },

    { collection: 'loginEvents', id: '@event', ...seenBy('owner', 'admin') },
    { collection: 'transferEvents', id: '@event', ...seenBy('admin') },
    { collection: 'auditEvents', id: '@event', ...seenBy('admin') },
    { collection: 'rollUps', id: '@hour' },
    { collection: 'rollUpMarks', id: '@company' },
];
