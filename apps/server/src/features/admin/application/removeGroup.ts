import { Refusal, RIGHT_LABELS, type CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { groupFacts, target } from '../domain/auditFacts';
import { ownedBy } from '../domain/ownership';
import { changeAsAdmin } from './change';

export function removeGroup(parts: ServerParts, caller: Caller, { groupId }: CallInput<'removeGroup'>): Promise<void> {
    const { db } = parts;
    return changeAsAdmin(parts, caller, async ({ transaction, company, log }) => {
        const stored = await transaction.get(db.groups.doc(groupId));
        if (!stored.exists) return;
        const group = ownedBy(company, stored.data());
        const [members, grants] = await Promise.all([
            transaction.get(db.users.where('groupId', '==', groupId).limit(1)),
            transaction.get(db.folderAccess.where('principalId', '==', groupId)),
        ]);
        if (!members.empty) {
            throw new Refusal(
                'conflict',
                'Only an empty group can be removed. Move its members to another group first',
            );
        }

        const before = groupFacts(group);
        for (const grant of grants.docs) {
            const { folderName, right } = grant.data();
            before[`Shared folder ${folderName}`] = RIGHT_LABELS[right];
            transaction.delete(grant.ref);
        }
        transaction.delete(stored.ref);
        log({ area: 'groups', action: 'Removed group', ...target(group), before });
    });
}
