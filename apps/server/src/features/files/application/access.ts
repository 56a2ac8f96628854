import {
    allows,
    folderAccessId,
    highestRight,
    Refusal,
    type Folder,
    type Right,
    type StoredFile,
    type User,
} from '@stowgate/shared';

import { readAll } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';

export async function rightOn({ db }: ServerParts, user: User, rootId: string): Promise<Right | null> {
    if (rootId === user.myBoxId) return user.role === 'guest' ? null : 'upload';
    const principalIds = user.groupId ? [user.id, user.groupId] : [user.id];
    const refs = principalIds.map((principalId) => db.folderAccess.doc(folderAccessId(rootId, principalId)));
    return highestRight((await readAll(db.firestore, refs)).flatMap((grant) => grant?.right ?? []));
}

/** The folder, if the user holds `needed` on it and neither it nor a folder above it is in Trash. */
export async function openFolder(parts: ServerParts, user: User, folderId: string, needed: Right): Promise<Folder> {
    const folder = (await parts.db.folders.doc(folderId).get()).data();
    if (folder?.companyId !== user.companyId) throw new Refusal('not_found');
    if (!allows(await rightOn(parts, user, folder.rootId), needed)) throw new Refusal('forbidden');
    for (let above: Folder | undefined = folder; above?.parentId;) {
        if (above.deletedAt) throw new Refusal('not_found');
        above = (await parts.db.folders.doc(above.parentId).get()).data();
    }
    return folder;
}

export async function openFile(parts: ServerParts, user: User, fileId: string, needed: Right): Promise<StoredFile> {
    const file = (await parts.db.files.doc(fileId).get()).data();
    if (!file || file.deletedAt) throw new Refusal('not_found');
    await openFolder(parts, user, file.folderId, needed);
    return file;
}
