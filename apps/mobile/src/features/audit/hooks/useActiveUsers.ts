import type { User } from '@stowgate/shared';
import { useEffect, useMemo } from 'react';

import type { PagedRows } from '../../../app/state/liveData';
import { useUserList, useUsersAmong } from '../../console/hooks/userLists';

const MAX_READ_AT_ONCE = 300;
const SCREENFUL_ROWS = 25;

/** A few users are read by their ids. Many are picked out of the company's list, as far as it has been scrolled. */
export function useActiveUsers(userIds: string[] | undefined): PagedRows<User> {
    const areMany = userIds !== undefined && userIds.length > MAX_READ_AT_ONCE;
    const few = useUsersAmong(`active/${userIds?.length}`, 'id', areMany ? undefined : userIds);
    const { rows: listed, loadMore, ...everyone } = useUserList('', areMany ? {} : null);
    const rows = useMemo(() => {
        const active = new Set(userIds);
        return (areMany ? listed : few.rows)?.filter(({ id }) => active.has(id)) ?? null;
    }, [areMany, listed, few.rows, userIds]);

    const fillScreen = areMany && rows && rows.length < SCREENFUL_ROWS ? loadMore : undefined;
    useEffect(() => fillScreen?.(), [fillScreen]);

    if (!areMany) return { ...few, rows, loadMore: undefined };
    return { ...everyone, loadMore, rows: rows?.length ? rows : null };
}
