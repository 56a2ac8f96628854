import { accountBar, loginNameId, Refusal, userKeys, type Profile, type User, type UserEdit } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { readAll } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import { endSessions, liveSessionsOf } from '../../session/application/endSessions';
import { differences, profileFacts, target } from '../domain/auditFacts';
import { ownedBy } from '../domain/ownership';
import { changeAsAdmin, type Change } from './change';
import { claimLoginId, readGroupsOf, requireFittingRoleAndGroup, requireFreeLoginIds } from './checkProfiles';
import { lacksRequiredFactor } from './requireSecondFactors';

/** Edits all of the users or none. */
export function updateUsers(parts: ServerParts, caller: Caller, edits: UserEdit[]): Promise<void> {
    const { db, clock } = parts;
    const refs = edits.map(({ userId }) => db.users.doc(userId));
    return changeAsAdmin(parts, caller, async (change) => {
        const { transaction, company } = change;
        const stored = await readAll(transaction, refs);
        const pairs = edits.map((edit, index) => {
            const before = ownedBy(company, stored[index]);
            const profile = editedProfile(before, edit);
            return { before, profile, after: { ...before, ...profile } };
        });

        const versions = pairs.flatMap(({ before, after }) => [before, after]);
        const groups = await readGroupsOf(parts, change, versions);
        const renamed = pairs.flatMap(({ before, after }) => (before.loginId === after.loginId ? [] : after));
        await requireFreeLoginIds(parts, change, renamed);
        const notAdmins = pairs.flatMap(({ after }) => (after.role === 'admin' ? [] : after.id));
        if (notAdmins.includes(caller.user.id)) await requireAnotherAdmin(parts, change, notAdmins);
        // A guest's sessions ended with their access, and a later end date must not revive them.
        const lapsed = pairs.filter(({ before }) => before.status === 'active' && accountBar(before, clock.now()));
        const sessions = await Promise.all(lapsed.map(({ before }) => liveSessionsOf(parts, transaction, before.id)));
        const exposed = pairs.filter(
            ({ before, after }) => !lacksRequiredFactor(company, before) && lacksRequiredFactor(company, after),
        );
        const unprotected = await Promise.all(exposed.map(({ after }) => liveSessionsOf(parts, transaction, after.id)));

        endSessions(parts, transaction, unprotected.flat(), 'second_factor_required');
        endSessions(parts, transaction, sessions.flat(), 'deactivated');
        for (const { before, profile, after } of pairs) {
            requireFittingRoleAndGroup(after, groups);
            const changed = differences(profileFacts(before, groups), profileFacts(after, groups));
            if (!changed && before.groupId === after.groupId) continue;
            if (renamed.includes(after)) {
                transaction.delete(db.loginNames.doc(loginNameId(company.id, before.loginId)));
                claimLoginId(parts, change, after);
            }
            transaction.update(db.users.doc(after.id), { ...profile, ...userKeys(profile) });
            change.log({ area: 'users', action: 'Edited user', ...target(after), ...changed });
        }
    });
}

/** A new role drops what only the old one could have, unless the edit itself names it. */
function editedProfile(user: User, { userId: _userId, ...edit }: UserEdit): Profile {
    const { loginId, name, email, quotaBytes, role } = user;
    const isGuest = (edit.role ?? role) === 'guest';
    const kept = { groupId: isGuest ? null : user.groupId, accessEndsAt: isGuest ? user.accessEndsAt : null };
    return { loginId, name, email, quotaBytes, role, ...kept, ...edit };
}

async function requireAnotherAdmin(
    { db }: ServerParts,
    { transaction, company }: Change,
    leavingIds: string[],
): Promise<void> {
    const admins = await transaction.get(db.users.where('companyId', '==', company.id).where('role', '==', 'admin'));
    const staying = admins.docs.filter((admin) => admin.data().status === 'active' && !leavingIds.includes(admin.id));
    const refusal = (message: string): Refusal => new Refusal('conflict', message, { field: 'role' });
    if (staying.length === 0) throw refusal('You are the only admin. Make someone else an admin first');
    if (company.deviceMode === 'open') return;

    for (const { id } of staying) {
        const approved = db.devices.where('userId', '==', id).where('state', '==', 'approved').limit(1);
        if (!(await transaction.get(approved)).empty) return;
    }
    throw refusal('No other admin has an approved device. Approve one first');
}
