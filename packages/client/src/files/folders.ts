import { acceptedResult, MAX_BATCH_ITEMS, nameKeyOf, requireFolderDepth, type CallRequest } from '@stowgate/shared';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';

import type { Client } from '../client';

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
