import { ROLE_LABELS } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { DataTable } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { HeaderButton } from '../../../components/HeaderButton';
import type { ListRowProps } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { Select } from '../../../components/Select';
import type { Column } from '../../../components/tableLayout';
import { ROLE_TILES, spaceOf } from '../domain/userWording';
import { useUsersPage, type UserRow } from '../hooks/useUsersPage';

const COLUMNS: Column<UserRow>[] = [
    { title: 'Name', flex: 4, cell: ({ name }) => name },
    { title: 'User ID', flex: 3, cell: ({ loginId }) => loginId },
    { title: 'E-mail', flex: 5, cell: ({ email }) => email },
    { title: 'Group', flex: 3, cell: ({ groupName }) => groupName },
    { title: 'Role', flex: 2, cell: ({ role }) => ROLE_LABELS[role] },
    { title: 'Space', flex: 3, cell: spaceOf },
    { title: 'Status', flex: 3, cell: ({ standing }) => <Pill {...standing} /> },
];

function userLine({ name, loginId, role, groupName, standing, isBarred }: UserRow): ListRowProps {
    const detail = [loginId, role !== 'user' && ROLE_LABELS[role], role !== 'guest' && groupName];
    return {
        ...ROLE_TILES[role],
        title: name,
        detail: detail.filter(Boolean).join(' · '),
        badge: isBarred && <Pill {...standing} />,
    };
}

export function UsersPage(): ReactElement {
    const { users, summary, search, setSearch, kindFilter, groupFilter, open, add, importUsers } = useUsersPage();
    const actions = (
        <Row>
            <HeaderButton label="Import users" icon="file-upload-outline" kind="secondary" onPress={importUsers} />
            <HeaderButton label="New user" icon="account-plus-outline" onPress={add} />
        </Row>
    );
    return (
        <Page
            layout="list"
            icon="account-multiple-outline"
            overline="Console"
            title="Users"
            subtitle={summary}
            actions={actions}
        >
            <SearchField label="Search by name, ID or e-mail" value={search} onChange={setSearch} />
            <Row wrap>
                <Select chip {...kindFilter} />
                <Select chip {...groupFilter} />
            </Row>
            <DataTable
                source={users}
                columns={COLUMNS}
                row={userLine}
                onOpen={open}
                empty={
                    <EmptyState
                        icon="account-search-outline"
                        tone="neutral"
                        message="No user matches"
                        detail="Try a shorter search, or other filters."
                    />
                }
            />
        </Page>
    );
}
