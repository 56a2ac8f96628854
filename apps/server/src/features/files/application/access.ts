import type { Folder, Refusal, Right, StoredFile, User } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { orRefusal } from '../domain/itemResults';
import { Reading } from '../infrastructure/reading';
import { grantDocs, heldRight, loadStanding, openPlace, permitted, placeOf } from './standing';

export async function rightOn({ db }: ServerParts, user: User, rootId: string): Promise<Right | null> {
    const reading = new Reading(db);
    await reading.load(grantDocs(db, user, rootId));
    return heldRight(reading, user, rootId);
}

/** The folder, if the user holds `needed` on it and neither it nor a folder above it is in Trash. */
export async function openFolder(parts: ServerParts, user: User, folderId: string, needed: Right): Promise<Folder> {
    return openPlace(await read(parts, user, 'folder', [folderId]), user, folderId, needed).folder;
}

export async function openFile(parts: ServerParts, user: User, fileId: string, needed: Right): Promise<StoredFile> {
    return liveFile(await read(parts, user, 'file', [fileId]), user, fileId, needed);
}

/** `openFolder` for many, in as few round trips as for one. The answers are in the order of the ids. */
export async function openFolders(
    parts: ServerParts,
    user: User,
    folderIds: string[],
    needed: Right,
): Promise<(Folder | Refusal)[]> {
    const reading = await read(parts, user, 'folder', folderIds);
    return folderIds.map((id) => orRefusal(() => openPlace(reading, user, id, needed).folder));
}

export async function openFiles(
    parts: ServerParts,
    user: User,
    fileIds: string[],
    needed: Right,
): Promise<(StoredFile | Refusal)[]> {
    const reading = await read(parts, user, 'file', fileIds);
    return fileIds.map((id) => orRefusal(() => liveFile(reading, user, id, needed)));
}

async function read({ db }: ServerParts, user: User, kind: 'file' | 'folder', ids: string[]): Promise<Reading> {
    const reading = new Reading(db);
    await loadStanding(
        reading,
        user,
        ids.map((id) => ({ kind, id })),
    );
    return reading;
}

function liveFile(reading: Reading, user: User, fileId: string, needed: Right): StoredFile {
    const file = permitted(reading, user, reading.db.files.doc(fileId), needed);
    placeOf(reading, file);
    return file;
}
