import { countOf, type Group } from '@stowgate/shared';

import { useAppNavigation } from '../../../app/navigation/hooks';
import type { LiveRows } from '../../../app/state/liveRows';
import { countBy } from '../domain/lists';
import { combined, useGroups, useUsers } from './companyLists';

export interface GroupRow extends Group {
    members: string;
}

interface GroupsPageModel {
    groups: LiveRows<GroupRow>;
    open: (group: Group) => void;
    add: () => void;
}

export function useGroupsPage(): GroupsPageModel {
    const navigation = useAppNavigation();
    const groups = useGroups();
    const users = useUsers();
    const memberCount = countBy(users.rows ?? [], ({ groupId }) => groupId);
    const rows =
        users.rows && groups.rows?.map((group) => ({ ...group, members: countOf(memberCount(group.id), 'member') }));
    return {
        groups: combined([groups, users], rows ?? null),
        open: ({ id }) => navigation.navigate('EditGroup', { groupId: id }),
        add: () => navigation.navigate('NewGroup'),
    };
}
