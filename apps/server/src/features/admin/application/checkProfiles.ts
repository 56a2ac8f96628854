import { loginNameId, Refusal, roleFault, type Group, type User } from '@stowgate/shared';

import { readAll } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import type { Change } from './change';

/** The company's groups that these users name, by id. */
export async function readGroupsOf({ db }: ServerParts, change: Change, users: User[]): Promise<Map<string, Group>> {
    const refs = [...new Set(users.flatMap(({ groupId }) => groupId ?? []))].map((id) => db.groups.doc(id));
    const groups = await readAll(change.transaction, refs);
    return new Map(groups.flatMap((group) => (group?.companyId === change.company.id ? [[group.id, group]] : [])));
}

export function requireFittingRoleAndGroup(user: User, groups: Map<string, Group>): void {
    const fault = roleFault(user);
    if (fault) throw new Refusal('invalid', fault.message, { field: fault.field });
    if (user.groupId && !groups.has(user.groupId)) {
        throw new Refusal('not_found', 'That group no longer exists', { field: 'groupId' });
    }
}

export async function requireFreeLoginIds({ db }: ServerParts, change: Change, users: User[]): Promise<void> {
    const refs = users.map(({ companyId, loginId }) => db.loginNames.doc(loginNameId(companyId, loginId)));
    const repeated = new Set(users.map(({ loginId }) => loginId)).size < users.length;
    if (repeated || (await readAll(change.transaction, refs)).some(Boolean)) {
        throw new Refusal('conflict', 'That user ID is already in use', { field: 'loginId' });
    }
}

export function claimLoginId({ db }: ServerParts, { transaction }: Change, user: User): void {
    const id = loginNameId(user.companyId, user.loginId);
    transaction.create(db.loginNames.doc(id), { id, userId: user.id });
}
