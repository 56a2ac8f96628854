import { isDeepStrictEqual } from 'node:util';

import { profileSchema, Refusal, type NewUser, type User } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { readAll } from '../../../infrastructure/database';
import { passwordMatches } from '../../../infrastructure/passwordHash';
import type { ServerParts } from '../../../parts';
import { ownedBy } from '../domain/ownership';
import { createMissingAccounts } from '../infrastructure/firebaseAccounts';
import { changeAsAdmin, type Change } from './change';
import { readGroupsOf, requireFittingRoleAndGroup, requireFreeLoginIds } from './checkProfiles';
import { prepareAccount, writeAccount } from './newAccount';
import { requireUnusedIds } from './requireUnusedIds';

/** Creates all of the users or none. Firebase looks up at most 100 accounts at once, so that is a batch's limit. */
export async function createUsers(parts: ServerParts, caller: Caller, newUsers: NewUser[]): Promise<void> {
    const accounts = await Promise.all(newUsers.map((newUser) => prepareAccount(parts, caller.company, newUser)));
    const refs = accounts.map(({ user }) => parts.db.users.doc(user.id));

    const users = await changeAsAdmin(parts, caller, async (change) => {
        const stored = await readAll(change.transaction, refs);
        const madeEarlier = await Promise.all(
            newUsers.flatMap((request, index) => {
                const user = stored[index];
                return user ? requireSameRequest(parts, change, ownedBy(change.company, user), request) : [];
            }),
        );
        const fresh = accounts.filter((_account, index) => !stored[index]);
        const freshUsers = fresh.map(({ user }) => user);
        const freshIds = freshUsers.map(({ id }) => id);
        const [groups] = await Promise.all([
            readGroupsOf(parts, change, freshUsers),
            requireFreeLoginIds(parts, change, freshUsers),
            requireUnusedIds(change, freshIds, parts.db.groups),
        ]);
        for (const account of fresh) {
            requireFittingRoleAndGroup(account.user, groups);
            writeAccount(parts, change, account, groups);
        }
        return [...madeEarlier, ...freshUsers];
    });
    await createMissingAccounts(parts.auth, users);
}

/** After a lost reply the form may have been changed, and its admin must not believe that the changes were saved. */
async function requireSameRequest(
    { db }: ServerParts,
    { transaction }: Change,
    user: User,
    request: NewUser,
): Promise<User> {
    const firstHash = (await transaction.get(db.credentials.doc(user.id))).data()?.hashes.at(-1);
    const sameProfile = isDeepStrictEqual(profileSchema.parse(user), profileSchema.parse(request));
    if (sameProfile && firstHash && (await passwordMatches(firstHash, request.password))) return user;
    throw new Refusal('conflict', `An earlier try already created ${user.name}. Open them in Users to make changes`);
}
