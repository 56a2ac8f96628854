import { createFolderMaker, type Client, type FolderAddress } from '@stowgate/client';
import { inGroupsOf, MAX_IN_VALUES, nameKeyOf, type ClashChoice } from '@stowgate/shared';

import { isFile, type Entry } from '../domain/entries';
import { decideClashes, topEntries, type Incoming, type Named, type NamedEntry } from '../domain/incoming';
import { contentsOf, readEntries } from './readEntries';

const FOLDERS_READ_AT_ONCE = 10;

export interface Arrival<File> {
    file: File;
    folderId: string;
    onClash: ClashChoice;
}

export async function readNamesakes(
    client: Client,
    address: FolderAddress,
    incoming: Incoming<Named>,
): Promise<Entry[]> {
    const nameKeys = topEntries(incoming).map(({ name }) => nameKeyOf(name));
    const { folders, files } = contentsOf(address);
    const reads = inGroupsOf(MAX_IN_VALUES, [...new Set(nameKeys)]).map((group) =>
        readEntries(client, {
            folders: { collection: 'folders', where: [...folders.where, ['nameKey', 'in', group]] },
            files: { collection: 'files', where: [...files.where, ['nameKey', 'in', group]] },
        }),
    );
    return (await Promise.all(reads)).flat();
}

/** The chosen entries with all that lies beneath them. */
export async function readTree(client: Client, entries: Entry[]): Promise<Incoming<Entry>> {
    const tree: Incoming<Entry> = { files: [], folders: [] };
    const unread: { folder: Entry; path: string[] }[] = [];

    function add(entry: Entry, above: string[]): void {
        if (isFile(entry)) return void tree.files.push({ file: entry, path: above });
        const path = [...above, entry.name];
        tree.folders.push(path);
        unread.push({ folder: entry, path });
    }

    for (const entry of entries) add(entry, []);
    while (unread.length > 0) {
        const reads = unread.splice(-FOLDERS_READ_AT_ONCE).map(async ({ folder, path }) => {
            for (const entry of await readEntries(client, contentsOf(folder))) add(entry, path);
        });
        await Promise.all(reads);
    }
    return tree;
}

/** Makes the incoming folders, and says where each file goes. Loose files need no network. */
export async function prepareArrivals<File extends Named>(
    client: Client,
    folderId: string,
    incoming: Incoming<File>,
    toReplace: NamedEntry[],
): Promise<Arrival<File>[]> {
    const folderAt = createFolderMaker(client);
    await Promise.all(incoming.folders.map((path) => folderAt(folderId, path)));
    return Promise.all(
        decideClashes(incoming, toReplace).map(async ({ path, ...decided }) => ({
            ...decided,
            folderId: await folderAt(folderId, path),
        })),
    );
}
