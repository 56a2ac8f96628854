import type { QuerySpec } from '@stowgate/client';
import { userConditions, userSearchText, type User, type UserFilter } from '@stowgate/shared';
import { useDebounce } from 'use-debounce';

import { useAccount } from '../../../app/state/account';
import { usePagedQuery, type LiveDocument, type PagedRows } from '../../../app/state/liveData';
import { useLiveRows, type LiveRows } from '../../../app/state/liveRows';
import { useOnline } from '../../../app/state/services';
import { TYPING_PAUSE_MS } from '../../../app/state/useAnswer';
import { searched } from '../domain/lists';
import { watchUsersAmong, type UsersAmong } from '../services/watchUsersAmong';
import { combined, itemOf, useSorted } from './companyLists';
import { useAnswerOnReturn } from './useAnswerOnReturn';

// A company can have tens of thousands of users, so no screen loads them all.

interface UserList extends PagedRows<User> {
    /** Of the whole company. The counts are undefined until they are known. */
    total: number | undefined;
    matching: number | undefined;
    /** The search found more than it gave. */
    isCut: boolean;
}

function usersByName(companyId: string, filter?: UserFilter): QuerySpec<'users'> {
    return { collection: 'users', where: userConditions(companyId, filter), orderBy: ['sortKey', 'asc'] };
}

/** By name. `listName` names them in the cache, and they stay on screen while `values` changes under one name. */
export function useUsersAmong(
    listName: string,
    field: UsersAmong['field'],
    wanted: string[] | undefined,
): LiveRows<User> {
    const companyId = useAccount().company.id;
    const values = wanted ? [...new Set(wanted)].sort() : null;
    return useSorted(
        useLiveRows<'users'>(
            values && {
                collection: 'users',
                key: `usersAmong/${listName}/${field}`,
                extent: values.join(),
                watch: (client, watcher) => watchUsersAmong(client, { companyId, field, values }, watcher),
            },
        ),
    );
}

/** Offline, a user who was never opened may still be in the cached list. */
export function useUser(userId: string): LiveDocument<User> {
    const companyId = useAccount().company.id;
    const own = useUsersAmong(userId, 'id', [userId]);
    const listed = usePagedQuery(useOnline() || own.rows ? null : usersByName(companyId));
    return itemOf(listed.rows?.some(({ id }) => id === userId) ? listed : own, userId);
}

/**
 * The company's users by name, a page at a time, or those that the server finds. Offline it searches what is cached.
 * Pass a null filter while none are wanted.
 */
export function useUserList(typed = '', filter: UserFilter | null = {}): UserList {
    const online = useOnline();
    const [query] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
    const isFiltered = Object.values(filter ?? {}).some((value) => value !== undefined);
    const everyone = useAnswerOnReturn('countUsers', filter && {});
    const filtered = useAnswerOnReturn('countUsers', isFiltered ? filter : null);
    const total = everyone.answer?.count;
    const companyId = useAccount().company.id;
    const listed = usePagedQuery(filter && usersByName(companyId, filter));
    // Once everyone has been counted, everyone has the keys that list and find them.
    const search = useAnswerOnReturn('searchUsers', query && everyone.answer ? { ...filter, query } : null);
    const found = useUsersAmong(JSON.stringify([filter, query]), 'id', search.answer?.userIds);

    if (query && online) {
        const source = combined([everyone, search, found], found.rows);
        return { ...source, total, loadMore: undefined, matching: found.rows?.length, isCut: !!search.answer?.more };
    }
    const awaitsKeys = online && total === undefined && listed.rows?.length === 0;
    const rows = awaitsKeys || !listed.rows ? null : searched(listed.rows, query, userSearchText);
    const matching = query ? rows?.length : (isFiltered ? filtered : everyone).answer?.count;
    return {
        ...combined([listed, everyone, filtered], rows),
        total,
        loadMore: listed.loadMore,
        matching,
        isCut: false,
    };
}
