import type { Folder, User } from '@stowgate/shared';
import { useMemo } from 'react';

import { useLiveDocument } from '../../../app/state/liveData';
import type { LiveRows } from '../../../app/state/liveRows';
import { byId, sortedByName } from '../../console/domain/lists';
import { idsOf } from '../../console/domain/members';
import { combined, useCompanyRows, useGroups, useSharedFolders } from '../../console/hooks/companyLists';
import { useUsersAmong } from '../../console/hooks/userLists';
import { reachOf, type Reach } from '../domain/reach';

export function useFoldersReachedBy(userId: string): { user: User | undefined; source: LiveRows<Folder & Reach> } {
    const { document: user, error, retry } = useLiveDocument('users', userId);
    const grants = useCompanyRows('folderAccess', [
        ['principalId', 'in', user?.groupId ? [userId, user.groupId] : [userId]],
    ]);
    const groups = useGroups();
    const folders = useSharedFolders();
    const reached = folders.rows?.flatMap((folder) => {
        const ofFolder = grants.rows?.filter(({ folderId }) => folderId === folder.id) ?? [];
        const reach = user && reachOf(user, ofFolder, groups.rows ?? []);
        return reach ? { ...folder, ...reach } : [];
    });
    const rows = user && grants.rows && groups.rows && reached;
    return {
        user: user ?? undefined,
        source: combined([grants, groups, folders, { error, retry }], rows ?? null),
    };
}

export function useUsersReaching(folderId: string): { folder: Folder | undefined; source: LiveRows<User & Reach> } {
    const { document: folder, error, retry } = useLiveDocument('folders', folderId);
    const grants = useCompanyRows('folderAccess', [['folderId', '==', folderId]]);
    const groups = useGroups();
    const named = useUsersAmong(folderId, 'id', grants.rows ? idsOf('user', grants.rows) : undefined);
    const grouped = useUsersAmong(folderId, 'groupId', grants.rows ? idsOf('group', grants.rows) : undefined);
    const users = useMemo(
        () => named.rows && grouped.rows && sortedByName([...byId([...named.rows, ...grouped.rows]).values()]),
        [named.rows, grouped.rows],
    );
    const reaching = users?.flatMap((user) => {
        const reach = reachOf(user, grants.rows ?? [], groups.rows ?? []);
        return reach ? { ...user, ...reach } : [];
    });
    const rows = folder && grants.rows && groups.rows && reaching;
    return {
        folder: folder ?? undefined,
        source: combined([grants, groups, named, grouped, { error, retry }], rows ?? null),
    };
}
