import type { Client, QuerySpec } from '@stowgate/client';
import type { DocumentOf, StoredFile } from '@stowgate/shared';
import DataLoader from 'dataloader';
import { collection, getCountFromServer, query, where } from 'firebase/firestore';
import pLimit from 'p-limit';

/** Firestore's limit for `in`. */
const FOLDERS_A_QUERY = 30;
const QUERIES_AT_ONCE = 3;
const PAGE_ROWS = 1000;
/** Bounds the reads that are wasted where the rest of the root turns out not to be wanted. */
const ROWS_WORTH_A_FOLDER = 100;

export interface RemoteFile extends Pick<
    StoredFile,
    'id' | 'name' | 'sizeBytes' | 'checksum' | 'storageRef' | 'sourceModifiedMs' | 'updatedAt'
> {
    kind: 'file';
}

export type RemoteItem = RemoteFile | { kind: 'folder'; id: string; name: string; updatedAt?: Date };

type ItemsByFolder = Map<string | null, RemoteItem[]>;
type Row = [folderId: string | null, item: RemoteItem];

/** Gives the folders and then the files, each in the order of their names. */
type FolderReader = (folderId: string) => Promise<RemoteItem[]>;

/**
 * Reads the folders of one root. Those that are asked for together share their queries, and a walk that proves to
 * cover much of the root reads all of it at once.
 */
export function createFolderReader(client: Client, rootId: string): FolderReader {
    const inTurn = pLimit(QUERIES_AT_ONCE);
    let foldersAsked = 0;
    let rootSize: Promise<number> | undefined;
    let wholeRoot: Promise<ItemsByFolder> | undefined;

    async function read(ids: readonly string[]): Promise<RemoteItem[][]> {
        const coversMuch =
            foldersAsked > FOLDERS_A_QUERY &&
            (await (rootSize ??= countItems(client, rootId))) <= foldersAsked * ROWS_WORTH_A_FOLDER;
        const items = await (coversMuch ? (wholeRoot ??= readItems(client, rootId)) : readItems(client, rootId, ids));
        return ids.map((id) => items.get(id) ?? []);
    }

    const loader = new DataLoader((ids: readonly string[]) => inTurn(read, ids), {
        maxBatchSize: FOLDERS_A_QUERY,
        cache: false,
    });
    return (folderId) => {
        foldersAsked += 1;
        return loader.load(folderId);
    };
}

async function countItems({ firestore }: Client, rootId: string): Promise<number> {
    const countOf = async (name: string): Promise<number> =>
        (await getCountFromServer(query(collection(firestore, name), where('rootId', '==', rootId)))).data().count;
    // Without a count the walk goes on folder by folder, and reports the fault if it lasts.
    return Promise.all([countOf('folders'), countOf('files')]).then(
        ([folders, files]) => folders + files,
        () => Infinity,
    );
}

async function readItems(client: Client, rootId: string, folderIds?: readonly string[]): Promise<ItemsByFolder> {
    const within = <Field>(field: Field): [Field | 'rootId' | 'deletedAt', '==' | 'in', unknown][] => [
        ['rootId', '==', rootId],
        ['deletedAt', '==', null],
        ...(folderIds ? [[field, 'in', folderIds] as [Field, 'in', unknown]] : []),
    ];
    const [folders, files] = await Promise.all([
        allRows(
            client,
            { collection: 'folders', where: within('parentId' as const) },
            ({ parentId, id, name, updatedAt }) => [parentId, { kind: 'folder', id, name, updatedAt }],
        ),
        allRows(client, { collection: 'files', where: within('folderId' as const) }, (file) => {
            const { id, name, sizeBytes, checksum, storageRef, sourceModifiedMs, updatedAt } = file;
            return [
                file.folderId,
                { kind: 'file', id, name, sizeBytes, checksum, storageRef, sourceModifiedMs, updatedAt },
            ];
        }),
    ]);
    const items: ItemsByFolder = new Map();
    for (const [folderId, item] of folders.concat(files)) {
        if (!items.has(folderId)) items.set(folderId, []);
        items.get(folderId)?.push(item);
    }
    return items;
}

/** Reads a page at a time, since the SDK holds a whole result in memory several times over. */
async function allRows<Name extends 'files' | 'folders'>(
    client: Client,
    spec: QuerySpec<Name>,
    slim: (row: DocumentOf<Name>) => Row,
): Promise<Row[]> {
    const kept: Row[] = [];
    // Sort keys are not unique, so a page starts at the last key of the one before, and those rows come twice.
    let boundary = { sortKey: '', ids: new Set<string>() };
    for (;;) {
        const limit = PAGE_ROWS + boundary.ids.size;
        const rows = await client.readQuery<Name>({
            ...spec,
            where: [...spec.where, ['sortKey', '>=', boundary.sortKey]],
            orderBy: ['sortKey', 'asc'],
            limit,
        });
        for (const row of rows) if (!boundary.ids.has(row.id)) kept.push(slim(row));
        const sortKey = rows[limit - 1]?.sortKey;
        if (sortKey === undefined) return kept;
        boundary = { sortKey, ids: new Set(rows.filter((row) => row.sortKey === sortKey).map((row) => row.id)) };
    }
}
