import type { ReactElement } from 'react';

import { DataTable } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { HeaderButton } from '../../../components/HeaderButton';
import type { ListRowProps } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import type { Column } from '../../../components/tableLayout';
import { ConsoleButton } from '../components/ConsoleButton';
import { useSharedFoldersPage, type SharedFolderRow } from '../hooks/useSharedFoldersPage';

const ICON = 'folder-account-outline';

const COLUMNS: Column<SharedFolderRow>[] = [
    { title: 'Name', flex: 2, cell: ({ name }) => name },
    { title: 'Members', flex: 1, cell: ({ members }) => members },
    { title: 'Created by', flex: 1, cell: ({ createdByName }) => createdByName },
];

const folderLine = ({ name, members }: SharedFolderRow): ListRowProps => ({ icon: ICON, title: name, detail: members });

export function SharedFoldersPage(): ReactElement {
    const { folders, open, add } = useSharedFoldersPage();
    const actions = <HeaderButton label="New shared folder" icon="plus" onPress={add} />;
    const empty = (
        <EmptyState
            icon={ICON}
            message="No shared folders yet"
            detail="Each one opens only for the users and groups that you choose."
        >
            <ConsoleButton label="Create the first shared folder" onPress={add} />
        </EmptyState>
    );
    return (
        <Page layout="list" icon={ICON} overline="Console" title="Shared Folders" actions={actions}>
            <DataTable source={folders} columns={COLUMNS} row={folderLine} onOpen={open} empty={empty} />
        </Page>
    );
}
