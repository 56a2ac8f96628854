import type { CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { differences, groupFacts, target } from '../domain/auditFacts';
import { ownedBy } from '../domain/ownership';
import { requireFreeName } from '../domain/requireFreeName';
import { changeAsAdmin } from './change';
import { requireUnusedIds } from './requireUnusedIds';

export function saveGroup(
    parts: ServerParts,
    caller: Caller,
    { groupId, ...form }: CallInput<'saveGroup'>,
): Promise<void> {
    const { groups, users } = parts.db;
    return changeAsAdmin(parts, caller, async (change) => {
        const { transaction, company, log } = change;
        const stored = (await transaction.get(groups.doc(groupId))).data();
        const group = { ...form, id: groupId, companyId: company.id };
        const changed = differences(stored ? groupFacts(ownedBy(company, stored)) : {}, groupFacts(group));
        if (!changed) return;
        if (!stored) await requireUnusedIds(change, [groupId], users);
        if (group.name !== stored?.name) {
            const { docs } = await transaction.get(groups.where('companyId', '==', company.id));
            const existing = docs.map((other) => other.data());
            requireFreeName('group', group, existing);
        }
        transaction.set(groups.doc(groupId), group);
        log({ area: 'groups', action: stored ? 'Edited group' : 'Created group', ...target(group), ...changed });
    });
}
