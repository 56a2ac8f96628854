import { nameKeyOf, numberedName } from '@stowgate/shared';

import type { FolderReader, RemoteItem } from '../../files/services/folderReader';
import { remoteNames, wantedRemoteName, type NamedEntry } from '../domain/names';
import type { SendMode } from './fileSender';

/** Looking a name up costs up to three reads, and listing a folder one for each thing in it. */
const MAX_LOOKED_UP = 50;

interface Arrivals {
    folderId: string;
    mode: SendMode;
    /** Every local entry that belongs in the folder, and so may compete for a name. */
    entries: NamedEntry[];
    /** Those of them that are being sent. */
    sent: NamedEntry[];
}

/** Enough of a remote folder to send a few entries into it. All of it is read only where numbered names come in. */
export async function itemsBearingOn(
    reader: FolderReader,
    { folderId, mode, entries, sent }: Arrivals,
): Promise<RemoteItem[]> {
    if (sent.length > MAX_LOOKED_UP) return reader.list(folderId);
    const names = sent.map(wantedRemoteName);
    const copyNames = mode === 'keepBoth' ? names.map((name) => numberedName(name, 2)) : [];
    const items = await reader.find(folderId, [...names, ...copyNames]);

    const copyKeys = new Set(copyNames.map(nameKeyOf));
    const hasCopies = items.some(({ name }) => copyKeys.has(nameKeyOf(name)));
    const needsNumbers = remoteNames(entries, items, mode === 'backup').some(
        ([entry, name]) => name !== wantedRemoteName(entry) && sent.includes(entry),
    );
    return hasCopies || needsNumbers ? reader.list(folderId) : items;
}
