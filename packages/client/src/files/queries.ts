import type { Folder, StoredFile } from '@stowgate/shared';

import type { QuerySpec } from '../liveData';

export type FolderAddress = Pick<Folder, 'id' | 'rootId'>;

export interface ListingOrder {
    by: 'name' | 'modified' | 'size';
    direction: 'asc' | 'desc';
}

export const BY_NAME: ListingOrder = { by: 'name', direction: 'asc' };

const SORT_FIELDS = { name: 'sortKey', modified: 'updatedAt', size: 'sizeBytes' } as const;

/** Folders have no size, so they stay in name order while files are sorted by it. */
export function subfoldersQuery(parent: FolderAddress, { by, direction } = BY_NAME): QuerySpec<'folders'> {
    return {
        collection: 'folders',
        where: [
            ['rootId', '==', parent.rootId],
            ['parentId', '==', parent.id],
            ['deletedAt', '==', null],
        ],
        orderBy: by === 'size' ? ['sortKey', 'asc'] : [SORT_FIELDS[by], direction],
    };
}

export function filesQuery(folder: FolderAddress, { by, direction } = BY_NAME): QuerySpec<'files'> {
    return {
        collection: 'files',
        where: [
            ['rootId', '==', folder.rootId],
            ['folderId', '==', folder.id],
            ['deletedAt', '==', null],
        ],
        orderBy: [SORT_FIELDS[by], direction],
    };
}

/** The files or the folders in one root's Trash, last deleted first. */
export function trashQuery<Name extends 'files' | 'folders'>(collection: Name, rootId: string): QuerySpec<Name> {
    const spec: QuerySpec<'files' | 'folders'> = {
        collection,
        where: [
            ['rootId', '==', rootId],
            ['deletedAt', '!=', null],
        ],
        orderBy: ['deletedAt', 'desc'],
    };
    return spec as QuerySpec<Name>;
}

/** Newest first. */
export function versionsQuery(file: Pick<StoredFile, 'id' | 'rootId'>): QuerySpec<'fileVersions'> {
    return {
        collection: 'fileVersions',
        where: [
            ['rootId', '==', file.rootId],
            ['fileId', '==', file.id],
        ],
        orderBy: ['revision', 'desc'],
    };
}
