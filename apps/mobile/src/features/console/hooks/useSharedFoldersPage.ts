import { countOf, type Folder } from '@stowgate/shared';

import { useAppNavigation } from '../../../app/navigation/hooks';
import type { LiveRows } from '../../../app/state/liveRows';
import { countBy } from '../domain/lists';
import { combined, useCompanyRows, useSharedFolders } from './companyLists';

export interface SharedFolderRow extends Folder {
    members: string;
}

interface SharedFoldersPageModel {
    folders: LiveRows<SharedFolderRow>;
    open: (folder: Folder) => void;
    add: () => void;
}

export function useSharedFoldersPage(): SharedFoldersPageModel {
    const navigation = useAppNavigation();
    const folders = useSharedFolders();
    const grants = useCompanyRows('folderAccess');
    const grantCount = countBy(grants.rows ?? [], ({ folderId, principalType }) => `${folderId} ${principalType}`);

    function withMembers(folder: Folder): SharedFolderRow {
        const counts = ['group', 'user'].flatMap((type) => {
            const count = grantCount(`${folder.id} ${type}`);
            return count > 0 ? countOf(count, type) : [];
        });
        return { ...folder, members: counts.join(', ') || 'No members' };
    }

    return {
        folders: combined([folders, grants], grants.rows && folders.rows && folders.rows.map(withMembers)),
        open: ({ id }) => navigation.navigate('EditSharedFolder', { folderId: id }),
        add: () => navigation.navigate('NewSharedFolder'),
    };
}
