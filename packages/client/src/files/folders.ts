import {
    acceptedResult,
    MAX_BATCH_ITEMS,
    nameKeyOf,
    requireFolderDepth,
    type CallRequest,
    type Folder,
    type StoredFile,
} from '@stowgate/shared';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';

import type { Client } from '../client';
import { filesQuery, subfoldersQuery, type FolderAddress } from './queries';

type WantedFolder = CallRequest<'ensureFolders'>['items'][number];

export type FolderMaker = (parentId: string, names: readonly string[]) => Promise<string>;

/**
 * Gives the id of the folder at a path, making what is missing. Paths that are asked for together share one call a
 * level. It remembers its answers, so make a new one for each job.
 */
export function createFolderMaker({ call }: Pick<Client, 'call'>): FolderMaker {
    const inTurn = pLimit(1);
    const folders = new DataLoader(
        async (items: readonly WantedFolder[]) =>
            (await inTurn(() => call('ensureFolders', { items: [...items] }))).results,
        { maxBatchSize: MAX_BATCH_ITEMS, cacheKeyFn: ({ parentId, name }) => `${parentId}/${nameKeyOf(name)}` },
    );
    return async (parentId, names) => {
        requireFolderDepth(names.length);
        let folderId = parentId;
        for (const name of names) ({ folderId } = acceptedResult(await folders.load({ parentId: folderId, name })));
        return folderId;
    };
}

/** What bears a name in a folder, without regard to case. */
export async function findByName(
    { readQuery }: Pick<Client, 'readQuery'>,
    parent: FolderAddress,
    name: string,
): Promise<{ kind: 'folder'; folder: Folder } | { kind: 'file'; file: StoredFile } | null> {
    const named: ['nameKey', '==', string] = ['nameKey', '==', nameKeyOf(name)];
    const [[folder], [file]] = await Promise.all([
        readQuery({ collection: 'folders', where: [...subfoldersQuery(parent).where, named] }),
        readQuery({ collection: 'files', where: [...filesQuery(parent).where, named] }),
    ]);
    if (folder) return { kind: 'folder', folder };
    return file ? { kind: 'file', file } : null;
}
