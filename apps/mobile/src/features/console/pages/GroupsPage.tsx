import type { ReactElement } from 'react';

import { DataTable } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { HeaderButton } from '../../../components/HeaderButton';
import { Page } from '../../../components/Page';
import { Pill } from '../../../components/Pill';
import type { Column } from '../../../components/tableLayout';
import { ConsoleButton } from '../components/ConsoleButton';
import { permissionsOf } from '../domain/userWording';
import { useGroupsPage, type GroupRow } from '../hooks/useGroupsPage';

const ICON = 'account-group-outline';

const switchPill = (isOn: boolean): ReactElement => (
    <Pill label={isOn ? 'On' : 'Off'} tone={isOn ? 'success' : 'neutral'} />
);

const COLUMNS: Column<GroupRow>[] = [
    { title: 'Name', flex: 2, cell: ({ name }) => name },
    { title: 'Members', flex: 1, cell: ({ members }) => members },
    { title: 'Link creation', flex: 1, cell: ({ canCreateLink }) => switchPill(canCreateLink) },
    { title: 'Folder creation', flex: 1, cell: ({ canCreateFolder }) => switchPill(canCreateFolder) },
];

export function GroupsPage(): ReactElement {
    const { groups, open, add } = useGroupsPage();
    const empty = (
        <EmptyState
            icon={ICON}
            message="No groups yet"
            detail="Only the members of a group can create links, or folders in shared folders. That goes for admins too."
        >
            <ConsoleButton label="Create the first group" onPress={add} />
        </EmptyState>
    );
    const actions = <HeaderButton label="New group" icon="plus" onPress={add} />;
    return (
        <Page layout="list" icon={ICON} overline="Console" title="Groups" actions={actions}>
            <DataTable
                source={groups}
                columns={COLUMNS}
                row={(group) => ({
                    icon: ICON,
                    title: group.name,
                    detail: [group.members, permissionsOf(group)].filter(Boolean).join(' · '),
                })}
                onOpen={open}
                empty={empty}
            />
        </Page>
    );
}
