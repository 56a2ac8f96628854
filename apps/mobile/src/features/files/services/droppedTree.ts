import { Refusal } from '@stowgate/shared';

import { pickedFromBrowser } from '../../../services/browserFiles';
import type { PickedFile } from '../../../services/localFileTypes';
import type { Incoming } from '../domain/incoming';

/** Must be called during the drop event: the browser empties the list right after it. */
export async function readDroppedTree(items: DataTransferItemList): Promise<Incoming<PickedFile>> {
    const dropped = Array.from(items).flatMap((item) => item.webkitGetAsEntry() ?? item.getAsFile() ?? []);
    const tree: Incoming<PickedFile> = { files: [], folders: [] };

    async function add(item: FileSystemEntry | File, path: string[]): Promise<void> {
        if (item instanceof File || item.isFile) {
            const file = item instanceof File ? item : await fileOf(item as FileSystemFileEntry);
            tree.files.push({ file: pickedFromBrowser(file), path });
            return;
        }
        const inside = [...path, item.name];
        tree.folders.push(inside);
        for await (const page of pagesOf(item as FileSystemDirectoryEntry)) {
            await Promise.all(page.map((child) => add(child, inside)));
        }
    }

    for (const item of dropped) await add(item, []);
    return tree;
}

const unreadable = ({ name }: FileSystemEntry): Refusal =>
    new Refusal('local_failure', `"${name}" could not be read, so nothing was uploaded`);

function fileOf(entry: FileSystemFileEntry): Promise<File> {
    return new Promise((resolve, reject) => entry.file(resolve, () => reject(unreadable(entry))));
}

/** A reader gives about a hundred entries at a time, and then an empty page. */
async function* pagesOf(folder: FileSystemDirectoryEntry): AsyncIterable<FileSystemEntry[]> {
    const reader = folder.createReader();
    for (;;) {
        const page = await new Promise<FileSystemEntry[]>((resolve, reject) =>
            reader.readEntries(resolve, () => reject(unreadable(folder))),
        );
        if (page.length === 0) return;
        yield page;
    }
}
