import type { Folder, Refusal, Right, StoredFile, User } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { orRefusal } from '../domain/itemResults';
import { Reading } from '../infrastructure/reading';
import { loadFolderStanding, loadStanding, openPlace, permitted, placeOf } from './standing';

/** The folder, if the user holds `needed` on it and neither it nor a folder above it is in Trash. */
export async function openFolder({ db }: ServerParts, user: User, folderId: string, needed: Right): Promise<Folder> {
    const reading = new Reading(db);
    await loadFolderStanding(reading, user, [folderId]);
    return openPlace(reading, user, folderId, needed).folder;
}

export async function openFile(parts: ServerParts, user: User, fileId: string, needed: Right): Promise<StoredFile> {
    return liveFile(await readFiles(parts, user, [fileId]), user, fileId, needed);
}

/** `openFile` for many, in as few round trips as for one. The answers are in the order of the ids. */
export async function openFiles(
    parts: ServerParts,
    user: User,
    fileIds: string[],
    needed: Right,
): Promise<(StoredFile | Refusal)[]> {
    const reading = await readFiles(parts, user, fileIds);
    return fileIds.map((id) => orRefusal(() => liveFile(reading, user, id, needed)));
}

async function readFiles({ db }: ServerParts, user: User, fileIds: string[]): Promise<Reading> {
    const reading = new Reading(db);
    await loadStanding(
        reading,
        user,
        fileIds.map((id) => ({ kind: 'file', id })),
    );
    return reading;
}

function liveFile(reading: Reading, user: User, fileId: string, needed: Right): StoredFile {
    const file = permitted(reading, user, reading.db.files.doc(fileId), needed);
    placeOf(reading, file);
    return file;
}
