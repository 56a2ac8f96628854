import { nameFields, type EntryRef, type Folder, type StoredFile } from '@stowgate/shared';
import mime from 'mime';

export type Entry = Folder | StoredFile;

/** A folder that is not in Trash, and the way to it. */
export interface Place {
    folder: Folder;
    /** From the root down to `folder` itself. */
    path: Folder[];
}

export function isFile(entry: Entry): entry is StoredFile {
    return 'folderId' in entry;
}

export function entryRefOf(entry: Entry): EntryRef {
    return { kind: isFile(entry) ? 'file' : 'folder', id: entry.id };
}

export function parentIdOf(entry: Entry): string | null {
    return isFile(entry) ? entry.folderId : entry.parentId;
}

export function pathHintOf({ path }: Place): string[] {
    return path.map(({ id }) => id);
}

export function mimeOf(name: string): string {
    return (name.includes('.') && mime.getType(name)) || 'application/octet-stream';
}

/** What a new file and a new folder have in common. */
export function newEntryFields(id: string, name: string, place: Place): Omit<Entry, 'updatedAt'> {
    const { companyId, rootId } = place.folder;
    return {
        id,
        companyId,
        rootId,
        ...nameFields(name),
        pathHint: pathHintOf(place),
        deletedAt: null,
        deletedByName: null,
    };
}
