import { countOf, type Group } from '@stowgate/shared';

import { useAppNavigation } from '../../../app/navigation/hooks';
import type { LiveRows } from '../../../app/state/liveRows';
import { combined, useGroups } from './companyLists';
import { useAnswerOnReturn } from './useAnswerOnReturn';

export interface GroupRow extends Group {
    /** Empty until they have been counted. */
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
    const counts = useAnswerOnReturn('countGroupMembers', {});
    const membersOf = ({ id }: Group): string =>
        counts.answer ? countOf(counts.answer.byGroupId[id] ?? 0, 'member') : '';
    const rows = groups.rows?.map((group) => ({ ...group, members: membersOf(group) }));
    return {
        groups: combined([groups, counts], rows ?? null),
        open: ({ id }) => navigation.navigate('EditGroup', { groupId: id }),
        add: () => navigation.navigate('NewGroup'),
    };
}
