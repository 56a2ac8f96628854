import { accountBar, MINUTE_MS, RIGHT_LABELS, type Folder } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useAppNavigation, useParams } from '../../../app/navigation/hooks';
import { useNow } from '../../../app/state/useNow';
import { DataTable } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Pill } from '../../../components/Pill';
import type { Column } from '../../../components/tableLayout';
import type { Reach } from '../domain/reach';
import { useFoldersReachedBy } from '../hooks/useReach';

const ICON = 'folder-key-outline';
const rightPill = ({ right }: Reach): ReactElement => <Pill label={RIGHT_LABELS[right]} tone="brand" />;

const COLUMNS: Column<Folder & Reach>[] = [
    { title: 'Shared folder', flex: 3, cell: ({ name }) => name },
    { title: 'Right', flex: 1, cell: rightPill },
    { title: 'Why', flex: 3, cell: ({ why }) => why },
];

export function UserAccessPage(): ReactElement {
    const { push } = useAppNavigation();
    const { user, source } = useFoldersReachedBy(useParams<'UserAccess'>().userId);
    const now = useNow(MINUTE_MS);
    return (
        <Page icon={ICON} overline="Console" title="Folder access" subtitle={user?.name} layout="list">
            {user && accountBar(user, now) && (
                <Notice tone="warning" message="This account cannot sign in, so it reaches nothing at present." />
            )}
            {user && user.role !== 'guest' && (
                <Notice icon="archive-outline" message="Also their own My Box, which nobody else can open." />
            )}
            <DataTable
                source={source}
                columns={COLUMNS}
                row={(folder) => ({
                    icon: 'folder-account-outline',
                    title: folder.name,
                    detail: folder.why,
                    badge: rightPill(folder),
                })}
                onOpen={({ id }) => push('FolderAccess', { folderId: id })}
                empty={<EmptyState icon={ICON} message="No shared folder is granted to this user" />}
            />
        </Page>
    );
}
