import { isDeepStrictEqual } from 'node:util';

import { folderAccessId, nameFields, nameKeyOf, type CallInput, type Folder } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { newRootFolder } from '../../files/domain/newFolder';
import { differences, target } from '../domain/auditFacts';
import { requireFreeName } from '../domain/requireFreeName';
import { changeAsAdmin, type Change } from './change';
import { readSharedFolder, sharedFolderFacts } from './sharedFolderState';

export function saveSharedFolder(
    parts: ServerParts,
    caller: Caller,
    { folderId, name, members }: CallInput<'saveSharedFolder'>,
): Promise<void> {
    const { db, clock } = parts;
    const root = { id: folderId, kind: 'shared', name } as const;
    const ref = db.folders.doc(folderId);
    return changeAsAdmin(parts, caller, async (change) => {
        const { transaction, company } = change;
        const stored = await readSharedFolder(parts, change, folderId);
        const before = stored ? await sharedFolderFacts(parts, change, stored.folder.name, stored.grants) : {};
        const changed = differences(before, await sharedFolderFacts(parts, change, name, members));
        if (!changed) return;

        if (name !== stored?.folder.name) {
            requireFreeName('shared folder', root, await namesakes(parts, change, name));
            if (stored) transaction.update(ref, { ...nameFields(name), updatedAt: clock.now() });
            else transaction.create(ref, newRootFolder(root, caller.user, clock.now()));
        }
        // Rules read grants, so a needless write would be billed again to everyone who has the folder open.
        const leftOver = new Map(stored?.grants.map((grant) => [grant.id, grant]));
        for (const member of members) {
            const id = folderAccessId(folderId, member.principalId);
            const grant = { ...member, id, companyId: company.id, folderId, folderName: name };
            if (!isDeepStrictEqual(leftOver.get(id), grant)) transaction.set(db.folderAccess.doc(id), grant);
            leftOver.delete(id);
        }
        for (const id of leftOver.keys()) transaction.delete(db.folderAccess.doc(id));

        const action = stored ? 'Edited shared folder' : 'Created shared folder';
        change.log({ area: 'grants', action, ...target(root), ...changed });
    });
}

async function namesakes({ db }: ServerParts, { transaction, company }: Change, name: string): Promise<Folder[]> {
    const { docs } = await transaction.get(
        db.folders
            .where('companyId', '==', company.id)
            .where('kind', '==', 'shared')
            .where('parentId', '==', null)
            .where('nameKey', '==', nameKeyOf(name)),
    );
    return docs.map((folder) => folder.data());
}
