import { folderAccessId } from '@stowgate/shared';

import type { Handlers } from '../../../api/handlers';
import { actorOf } from '../../audit/application/eventLog';
import { newRootFolder } from '../../files/domain/newFolder';
import { createUser } from '../application/createUser';

export const adminHandlers = {
    createUser: (parts, caller, input) => createUser(parts, caller.company, actorOf(caller), input),
    async saveGroup({ db }, { company }, { groupId, ...form }) {
        await db.groups.doc(groupId).set({ ...form, id: groupId, companyId: company.id });
    },
    async saveSharedFolder({ db, clock }, { user }, { folderId, name, members }) {
        const batch = db.firestore.batch();
        for (const grant of (await db.folderAccess.where('folderId', '==', folderId).get()).docs)
            batch.delete(grant.ref);
        batch.set(db.folders.doc(folderId), newRootFolder({ id: folderId, kind: 'shared', name }, user, clock.now()));
        for (const member of members) {
            const id = folderAccessId(folderId, member.principalId);
            batch.set(db.folderAccess.doc(id), {
                ...member,
                id,
                companyId: user.companyId,
                folderId,
                folderName: name,
            });
        }
        await batch.commit();
    },
} satisfies Partial<Handlers>;
