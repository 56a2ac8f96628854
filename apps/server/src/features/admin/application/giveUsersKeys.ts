import { inGroupsOf, parseDocument, userKeys, type User } from '@stowgate/shared';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { retryLostRaces } from '../../../infrastructure/contention';
import type { Ref } from '../../../infrastructure/database';
import { countMatches, pagesOf } from '../../../infrastructure/pages';
import type { ServerParts } from '../../../parts';

/** An upload by any one of them makes their commit start again. */
const USERS_A_COMMIT = 50;

export async function sweepUsers({ db }: ServerParts): Promise<void> {
    await giveUsersKeys(db.users);
}

/**
 * Version 1.0 stored users without the keys that list and find them. An ordered query passes over such documents, so
 * two counts tell whether any is left, and a run that is cut short loses nothing. Gives the number of users.
 */
export async function giveUsersKeys(users: Query<User, User>): Promise<number> {
    const [all, withKeys] = await Promise.all([countMatches(users), countMatches(users.orderBy('sortKey'))]);
    if (withKeys >= all) return all;
    for await (const { docs } of pagesOf(users)) {
        const lacking = docs.filter((user) => user.get('sortKey') === undefined).map(({ ref }) => ref);
        await Promise.all(inGroupsOf(USERS_A_COMMIT, lacking).map((refs) => giveKeys(users.firestore, refs)));
    }
    return all;
}

function giveKeys(firestore: Firestore, refs: Ref<User>[]): Promise<unknown> {
    return retryLostRaces(async () => {
        const batch = firestore.batch();
        for (const seen of await firestore.getAll(...refs)) {
            batch.update(seen.ref, userKeys(parseDocument('users', seen.data())), { lastUpdateTime: seen.updateTime });
        }
        return batch.commit();
    });
}
