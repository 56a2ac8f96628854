import type { Client, QuerySpec } from '@stowgate/client';
import type { DocumentOf, StoredFile } from '@stowgate/shared';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';

/** Firestore's limit for `in`. */
const FOLDERS_A_QUERY = 30;
const QUERIES_AT_ONCE = 3;
const PAGE_ROWS = 1000;

export interface RemoteFile extends Pick<
    StoredFile,
    'id' | 'name' | 'sizeBytes' | 'checksum' | 'storageRef' | 'sourceModifiedMs' | 'updatedAt'
> {
    kind: 'file';
}

export type RemoteItem = RemoteFile | { kind: 'folder'; id: string; name: string; updatedAt?: Date };

/** Gives the folders and then the files, each in the order of their names. */
type FolderReader = (folderId: string) => Promise<RemoteItem[]>;

/** Reads whole folders of one root. Those that are asked for together share their queries. */
export function createFolderReader(client: Client, rootId: string): FolderReader {
    const inTurn = pLimit(QUERIES_AT_ONCE);

    async function read(ids: readonly string[]): Promise<RemoteItem[][]> {
        const contents = new Map(
            ids.map((id): [string, Record<'folders' | 'files', RemoteItem[]>] => [id, { folders: [], files: [] }]),
        );
        const live: ['rootId' | 'deletedAt', '==', unknown][] = [
            ['rootId', '==', rootId],
            ['deletedAt', '==', null],
        ];
        await Promise.all([
            eachRow(client, { collection: 'folders', where: [...live, ['parentId', 'in', ids]] }, (folder) => {
                const { id, name, updatedAt } = folder;
                contents.get(folder.parentId ?? '')?.folders.push({ kind: 'folder', id, name, updatedAt });
            }),
            eachRow(client, { collection: 'files', where: [...live, ['folderId', 'in', ids]] }, (file) => {
                const { id, name, sizeBytes, checksum, storageRef, sourceModifiedMs, updatedAt } = file;
                const kept = { id, name, sizeBytes, checksum, storageRef, sourceModifiedMs, updatedAt };
                contents.get(file.folderId)?.files.push({ kind: 'file', ...kept });
            }),
        ]);
        return ids.map((id) => Object.values<RemoteItem[]>(contents.get(id) ?? {}).flat());
    }

    const loader = new DataLoader((ids: readonly string[]) => inTurn(read, ids), {
        maxBatchSize: FOLDERS_A_QUERY,
        cache: false,
    });
    return (folderId) => loader.load(folderId);
}

/** Reads a page at a time, since the SDK holds a whole result in memory several times over. */
async function eachRow<Name extends 'files' | 'folders'>(
    client: Client,
    { collection, where }: QuerySpec<Name>,
    take: (row: DocumentOf<Name>) => void,
): Promise<void> {
    // Sort keys are not unique, so a page starts at the last key of the one before, and those rows come twice.
    let boundary = { sortKey: '', ids: new Set<string>() };
    for (;;) {
        const limit = PAGE_ROWS + boundary.ids.size;
        const rows = await client.readQuery<Name>({
            collection,
            where: [...where, ['sortKey', '>=', boundary.sortKey]],
            orderBy: ['sortKey', 'asc'],
            limit,
        });
        for (const row of rows) if (!boundary.ids.has(row.id)) take(row);
        const sortKey = rows[limit - 1]?.sortKey;
        if (sortKey === undefined) return;
        boundary = { sortKey, ids: new Set(rows.filter((row) => row.sortKey === sortKey).map((row) => row.id)) };
    }
}
