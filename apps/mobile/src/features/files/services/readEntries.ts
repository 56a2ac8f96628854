import {
    filesQuery,
    subfoldersQuery,
    type Client,
    type FolderAddress,
    type ListingOrder,
    type QuerySpec,
} from '@stowgate/client';

import { entryOfFile, entryOfFolder, type Entry } from '../domain/entries';

export interface EntryQueries {
    folders: QuerySpec<'folders'>;
    files: QuerySpec<'files'>;
}

export function contentsOf(address: FolderAddress, order?: ListingOrder): EntryQueries {
    return { folders: subfoldersQuery(address, order), files: filesQuery(address, order) };
}

export async function readEntries({ readQuery }: Client, queries: EntryQueries): Promise<Entry[]> {
    const [folders, files] = await Promise.all([readQuery(queries.folders), readQuery(queries.files)]);
    return [...folders.map(entryOfFolder), ...files.map(entryOfFile)];
}
