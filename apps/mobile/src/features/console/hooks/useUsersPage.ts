import { accountBar, countOf, MINUTE_MS, type User } from '@stowgate/shared';
import { useDeferredValue, useMemo, useState } from 'react';

import { useAppNavigation, useParams } from '../../../app/navigation/hooks';
import type { LiveRows } from '../../../app/state/liveRows';
import { useNow } from '../../../app/state/useNow';
import type { PillProps } from '../../../components/Pill';
import type { ChooserProps } from '../../../components/Segmented';
import { byId, searched } from '../domain/lists';
import { standingOf } from '../domain/userWording';
import { combined, useGroups, useUsers } from './companyLists';

const KINDS = {
    Everyone: () => true,
    Admins: ({ role }) => role === 'admin',
    Guests: ({ role }) => role === 'guest',
    Locked: ({ status }) => status === 'locked',
    Deactivated: ({ status }) => status === 'deactivated',
    'No second factor': ({ hasSecondFactor, status }) => !hasSecondFactor && status !== 'deactivated',
} satisfies Record<string, (user: User) => boolean>;
type Kind = keyof typeof KINDS;

const KIND_CHOICES = (Object.keys(KINDS) as Kind[]).map((kind) => ({ value: kind, label: kind }));

export interface UserRow extends User {
    groupName: string;
    standing: PillProps;
    isBarred: boolean;
}

interface UsersPageModel {
    users: LiveRows<UserRow>;
    summary: string | undefined;
    search: string;
    setSearch: (search: string) => void;
    kindFilter: ChooserProps<Kind>;
    /** Undefined is every group, and null is none. */
    groupFilter: ChooserProps<string | null | undefined>;
    open: (user: User) => void;
    add: () => void;
    importUsers: () => void;
}

export function useUsersPage(): UsersPageModel {
    const navigation = useAppNavigation();
    const now = useNow(MINUTE_MS);
    const users = useUsers();
    const groups = useGroups();
    const [search, setSearch] = useState('');
    const [kind, setKind] = useState<Kind>('Everyone');
    const [groupId, setGroupId] = useState<string | null | undefined>(useParams<'Users'>()?.groupId);
    const wanted = useDeferredValue(search);

    const rows = useMemo(() => {
        if (!users.rows || !groups.rows) return null;
        const groupsById = byId(groups.rows);
        const chosen = users.rows
            .filter(KINDS[kind])
            .filter((user) => groupId === undefined || user.groupId === groupId);
        return searched(chosen, wanted, ({ name, loginId, email }) => `${name} ${loginId} ${email}`).map((user) => ({
            ...user,
            groupName: groupsById.get(user.groupId ?? '')?.name ?? 'No group',
            standing: standingOf(user, now),
            isBarred: accountBar(user, now) !== null,
        }));
    }, [users.rows, groups.rows, kind, groupId, wanted, now]);

    const total = users.rows?.length ?? 0;
    const shown = rows && rows.length < total ? `${rows.length} of ` : '';
    const groupChoices = [
        { value: undefined, label: 'All groups' },
        { value: null, label: 'No group' },
        ...(groups.rows ?? []).map(({ id, name }) => ({ value: id, label: name })),
    ];
    return {
        users: combined([users, groups], rows),
        summary: rows ? shown + countOf(total, 'user') : undefined,
        search,
        setSearch,
        kindFilter: { label: 'Show', choices: KIND_CHOICES, value: kind, onChange: setKind },
        groupFilter: { label: 'Group', choices: groupChoices, value: groupId, onChange: setGroupId },
        open: ({ id }) => navigation.navigate('UserDetail', { userId: id }),
        add: () => navigation.navigate('NewUser'),
        importUsers: () => navigation.navigate('ImportUsers'),
    };
}
