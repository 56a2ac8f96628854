import { isPassing, type CallClient } from '@stowgate/client';
import { MAX_IN_VALUES, withRetries, type CallRequest, type ListedItem } from '@stowgate/shared';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';

const CALLS_AT_ONCE = 3;
/** Bounds the reads that are wasted where the rest of the root turns out not to be wanted. */
const ROWS_WORTH_A_FOLDER = 100;

export type RemoteItem = ListedItem;
export type RemoteFile = Extract<RemoteItem, { kind: 'file' }>;

type ItemsByFolder = Map<string, RemoteItem[]>;

export interface FolderReader {
    /** The folders and then the files, each in the order of their names. */
    list(folderId: string): Promise<RemoteItem[]>;
    /** Only what bears one of these names. */
    find(folderId: string, names: string[]): Promise<RemoteItem[]>;
}

/**
 * Reads the folders of one root. Those that are listed together share their calls, and a walk that proves to cover
 * much of the root reads all of it, which spares it a round trip for each level.
 */
export function createFolderReader({ call }: CallClient, rootId: string, signal?: AbortSignal): FolderReader {
    const ask: CallClient['call'] = (name, input) => withRetries(() => call(name, input), { isPassing, signal });
    const inTurn = pLimit(CALLS_AT_ONCE);
    let foldersAsked = 0;
    let rootSize: Promise<number> | undefined;
    let wholeRoot: Promise<ItemsByFolder> | undefined;

    /** A very large root may take too long to count. The walk then goes on folder by folder. */
    function countRoot(): Promise<number> {
        return call('countEntries', { rootId }).then(
            ({ count }) => count,
            () => Infinity,
        );
    }

    async function readItems(folderIds?: string[]): Promise<ItemsByFolder> {
        const items: ItemsByFolder = new Map();
        let after: CallRequest<'listFolders'>['after'];
        do {
            const { rows, next } = await ask('listFolders', { rootId, folderIds, after });
            for (const { folderId, item } of rows) {
                if (!items.has(folderId)) items.set(folderId, []);
                items.get(folderId)?.push(item);
            }
            after = next;
        } while (after);
        return items;
    }

    async function listAll(folderIds: string[]): Promise<RemoteItem[][]> {
        const coversMuch =
            foldersAsked > MAX_IN_VALUES && (await (rootSize ??= countRoot())) <= foldersAsked * ROWS_WORTH_A_FOLDER;
        const items = await (coversMuch ? (wholeRoot ??= readItems()) : readItems(folderIds));
        return folderIds.map((id) => items.get(id)?.sort(foldersFirst) ?? []);
    }

    const loader = new DataLoader((ids: readonly string[]) => inTurn(listAll, [...ids]), {
        maxBatchSize: MAX_IN_VALUES,
        cache: false,
    });
    return {
        list(folderId) {
            foldersAsked += 1;
            return loader.load(folderId);
        },
        find: async (folderId, names) =>
            names.length === 0 ? [] : (await inTurn(() => ask('findNames', { rootId, folderId, names }))).items,
    };
}

function foldersFirst(a: RemoteItem, b: RemoteItem): number {
    return Number(a.kind === 'file') - Number(b.kind === 'file');
}
