import type { CallClient } from '@stowgate/client';
import { MAX_IN_VALUES, type CallRequest, type ListedItem } from '@stowgate/shared';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';

const CALLS_AT_ONCE = 8;

export type RemoteItem = ListedItem;
export type RemoteFile = Extract<RemoteItem, { kind: 'file' }>;

export interface FolderReader {
    /** The folders and then the files, each in the order of their names. */
    list(folderId: string): Promise<RemoteItem[]>;
    /** Only what bears one of these names. */
    find(folderId: string, names: string[]): Promise<RemoteItem[]>;
}

/** Reads the folders of one root. Those that are listed together share their calls. */
export function createFolderReader({ call }: CallClient, rootId: string): FolderReader {
    const inTurn = pLimit(CALLS_AT_ONCE);

    async function listAll(folderIds: string[]): Promise<RemoteItem[][]> {
        const items = new Map(folderIds.map((id) => [id, [] as RemoteItem[]]));
        let after: CallRequest<'listFolders'>['after'];
        do {
            const { rows, next } = await call('listFolders', { rootId, folderIds, after });
            for (const { folderId, item } of rows) items.get(folderId)?.push(item);
            after = next;
        } while (after);
        return folderIds.map((id) => items.get(id)?.sort(foldersFirst) ?? []);
    }

    const loader = new DataLoader((ids: readonly string[]) => inTurn(listAll, [...ids]), {
        maxBatchSize: MAX_IN_VALUES,
        cache: false,
    });
    return {
        list: (folderId) => loader.load(folderId),
        find: async (folderId, names) =>
            names.length === 0 ? [] : (await inTurn(() => call('findNames', { rootId, folderId, names }))).items,
    };
}

function foldersFirst(a: RemoteItem, b: RemoteItem): number {
    return Number(a.kind === 'file') - Number(b.kind === 'file');
}
