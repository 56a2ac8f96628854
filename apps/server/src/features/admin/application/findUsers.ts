import {
    MAX_SEARCH_HITS,
    nameMatches,
    userConditions,
    userSearchText,
    type CallInput,
    type CallOutput,
    type User,
    type UserFilter,
} from '@stowgate/shared';
import type { Query } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import type { Caller } from '../../../api/caller';
import { searchByKeys } from '../../../infrastructure/keySearch';
import { countMatches } from '../../../infrastructure/pages';
import type { ServerParts } from '../../../parts';
import { giveUsersKeys } from './giveUsersKeys';

const COUNTS_AT_ONCE = 50;

export async function searchUsers(
    parts: ServerParts,
    caller: Caller,
    { query, ...filter }: CallInput<'searchUsers'>,
): Promise<CallOutput<'searchUsers'>> {
    const { kept, sawAll } = await searchByKeys(usersOf(parts, caller, filter).orderBy('sortKey'), query, (users) =>
        users.filter((user) => nameMatches(userSearchText(user), query)),
    );
    return {
        userIds: kept.slice(0, MAX_SEARCH_HITS).map(({ id }) => id),
        more: kept.length > MAX_SEARCH_HITS || !sawAll,
    };
}

export async function countUsers(
    parts: ServerParts,
    caller: Caller,
    filter: UserFilter,
): Promise<CallOutput<'countUsers'>> {
    const users = usersOf(parts, caller, filter);
    const isEveryone = filter.kind === undefined && filter.groupId === undefined;
    // The order lets a count use the list's own index.
    return { count: await (isEveryone ? giveUsersKeys(users) : countMatches(users.orderBy('sortKey'))) };
}

export async function countGroupMembers(
    { db }: ServerParts,
    { company }: Caller,
): Promise<CallOutput<'countGroupMembers'>> {
    const { docs } = await db.groups.where('companyId', '==', company.id).select().get();
    const counts = await pLimit(COUNTS_AT_ONCE).map(
        docs,
        async ({ id }) => [id, await countMatches(db.users.where('groupId', '==', id))] as const,
    );
    return { byGroupId: Object.fromEntries(counts) };
}

function usersOf({ db }: ServerParts, { company }: Caller, filter: UserFilter): Query<User, User> {
    return userConditions(company.id, filter).reduce<Query<User, User>>(
        (query, condition) => query.where(...condition),
        db.users,
    );
}
