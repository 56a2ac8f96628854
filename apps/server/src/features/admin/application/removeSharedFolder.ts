import { Refusal, type CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { target } from '../domain/auditFacts';
import { changeAsAdmin, type Change } from './change';
import { readSharedFolder, sharedFolderFacts } from './sharedFolderState';

export function removeSharedFolder(
    parts: ServerParts,
    caller: Caller,
    { folderId }: CallInput<'removeSharedFolder'>,
): Promise<void> {
    const { db } = parts;
    return changeAsAdmin(parts, caller, async (change) => {
        const stored = await readSharedFolder(parts, change, folderId);
        if (!stored) return;
        await requireEmpty(parts, change, folderId);
        const before = await sharedFolderFacts(parts, change, stored.folder.name, stored.grants);

        for (const { id } of stored.grants) change.transaction.delete(db.folderAccess.doc(id));
        change.transaction.delete(db.folders.doc(folderId));
        change.log({ area: 'grants', action: 'Removed shared folder', ...target(stored.folder), before });
    });
}

async function requireEmpty({ db }: ServerParts, { transaction }: Change, folderId: string): Promise<void> {
    const [files, subfolders, uploads] = await Promise.all([
        transaction.get(db.files.where('rootId', '==', folderId).limit(1)),
        transaction.get(db.folders.where('parentId', '==', folderId).limit(1)),
        transaction.get(db.blobs.where('upload.folderId', '==', folderId).where('state', '==', 'open').limit(1)),
    ]);
    if (!files.empty || !subfolders.empty) {
        throw new Refusal('conflict', 'This folder is not empty. Delete what it holds and empty its Trash first');
    }
    if (!uploads.empty) throw new Refusal('conflict', 'Someone has an unfinished upload to this folder');
}
