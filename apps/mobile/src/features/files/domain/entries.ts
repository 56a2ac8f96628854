import { countOf, type EntryRef, type Folder, type StoredFile } from '@stowgate/shared';

/** A file or a folder, as lists show it and actions take it. */
export interface Entry extends EntryRef {
    name: string;
    rootId: string;
    parentId: string;
    /** 0 for a folder. */
    sizeBytes: number;
    /** When it was last changed, or deleted if it is in Trash. */
    modifiedAt: Date;
    /** The last column: who did that, unless a list has something better to say. */
    extra: string;
    file?: StoredFile;
}

export function entryOfFile(file: StoredFile): Entry {
    return {
        ...common(file, file.uploadedByName),
        kind: 'file',
        parentId: file.folderId,
        sizeBytes: file.sizeBytes,
        file,
    };
}

export function entryOfFolder(folder: Folder): Entry {
    return {
        ...common(folder, folder.createdByName),
        kind: 'folder',
        parentId: folder.parentId ?? folder.rootId,
        sizeBytes: 0,
    };
}

function common(stored: StoredFile | Folder, author: string): Omit<Entry, 'kind' | 'parentId' | 'sizeBytes'> {
    const { id, name, rootId, deletedAt, updatedAt, deletedByName } = stored;
    return { id, name, rootId, modifiedAt: deletedAt ?? updatedAt, extra: deletedByName ?? author };
}

export const refOf = ({ kind, id }: Entry): EntryRef => ({ kind, id });
export const isFile = ({ kind }: Entry): boolean => kind === 'file';

/** The name of one entry, or how many there are. */
export function describeEntries(entries: { name: string }[]): string {
    const [first] = entries;
    return first && entries.length === 1 ? first.name : countOf(entries.length, 'item');
}
