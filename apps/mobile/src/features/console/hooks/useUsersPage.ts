import { accountBar, countOf, MINUTE_MS, USER_KIND_LABELS, type User, type UserKind } from '@stowgate/shared';
import { useMemo, useState } from 'react';

import { useAppNavigation, useParams } from '../../../app/navigation/hooks';
import type { PagedRows } from '../../../app/state/liveData';
import { useNow } from '../../../app/state/useNow';
import type { PillProps } from '../../../components/Pill';
import type { ChooserProps } from '../../../components/Segmented';
import { choicesOf } from '../domain/choices';
import { byId } from '../domain/lists';
import { standingOf } from '../domain/userWording';
import { combined, useGroups } from './companyLists';
import { useUserList } from './userLists';

const KIND_CHOICES = [{ value: undefined, label: 'Everyone' }, ...choicesOf(USER_KIND_LABELS)];

export interface UserRow extends User {
    groupName: string;
    standing: PillProps;
    isBarred: boolean;
}

interface UsersPageModel {
    users: PagedRows<UserRow>;
    summary: string | undefined;
    search: string;
    setSearch: (search: string) => void;
    kindFilter: ChooserProps<UserKind | undefined>;
    /** Undefined is every group, and null is none. */
    groupFilter: ChooserProps<string | null | undefined>;
    open: (user: User) => void;
    add: () => void;
    importUsers: () => void;
}

export function useUsersPage(): UsersPageModel {
    const navigation = useAppNavigation();
    const now = useNow(MINUTE_MS);
    const groups = useGroups();
    const [search, setSearch] = useState('');
    const [kind, setKind] = useState<UserKind>();
    const [groupId, setGroupId] = useState<string | null | undefined>(useParams<'Users'>()?.groupId);
    const users = useUserList(search, { kind, groupId });

    const rows = useMemo(() => {
        if (!users.rows || !groups.rows) return null;
        const groupsById = byId(groups.rows);
        return users.rows.map((user) => ({
            ...user,
            groupName: groupsById.get(user.groupId ?? '')?.name ?? 'No group',
            standing: standingOf(user, now),
            isBarred: accountBar(user, now) !== null,
        }));
    }, [users.rows, groups.rows, now]);

    const { total, matching, isCut, loadMore } = users;
    const shown = matching === total ? '' : `${isCut ? 'First ' : ''}${matching?.toLocaleString('en')} of `;
    const groupChoices = [
        { value: undefined, label: 'All groups' },
        { value: null, label: 'No group' },
        ...(groups.rows ?? []).map(({ id, name }) => ({ value: id, label: name })),
    ];
    return {
        users: { ...combined([users, groups], rows), loadMore },
        summary: total === undefined || matching === undefined ? undefined : shown + countOf(total, 'user'),
        search,
        setSearch,
        kindFilter: { label: 'Show', choices: KIND_CHOICES, value: kind, onChange: setKind },
        groupFilter: { label: 'Group', choices: groupChoices, value: groupId, onChange: setGroupId },
        open: ({ id }) => navigation.navigate('UserDetail', { userId: id }),
        add: () => navigation.navigate('NewUser'),
        importUsers: () => navigation.navigate('ImportUsers'),
    };
}
