import { accountBar, MINUTE_MS, RIGHT_LABELS, ROLE_LABELS, type User } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useAppNavigation, useParams } from '../../../app/navigation/hooks';
import { useNow } from '../../../app/state/useNow';
import { DataTable } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { Pill } from '../../../components/Pill';
import type { Reach } from '../domain/reach';
import { useUsersReaching } from '../hooks/useReach';

const ICON = 'account-key-outline';

export function FolderAccessPage(): ReactElement {
    const { push } = useAppNavigation();
    const { folder, source } = useUsersReaching(useParams<'FolderAccess'>().folderId);
    const now = useNow(MINUTE_MS);
    const account = (user: User): string =>
        `${ROLE_LABELS[user.role]}${accountBar(user, now) ? ', cannot sign in at present' : ''}`;
    const rightPill = (user: User & Reach): ReactElement => (
        <Pill label={RIGHT_LABELS[user.right]} tone={accountBar(user, now) ? 'neutral' : 'brand'} />
    );
    return (
        <Page icon={ICON} overline="Console" title="Who has access" subtitle={folder?.name} layout="list">
            <DataTable
                source={source}
                columns={[
                    { title: 'Name', flex: 2.5, cell: ({ name }) => name },
                    { title: 'Account', flex: 2, cell: account },
                    { title: 'Right', flex: 1.2, cell: rightPill },
                    { title: 'Why', flex: 3, cell: ({ why }) => why },
                ]}
                row={(user) => ({
                    icon: 'account-outline',
                    title: user.name,
                    detail: `${account(user)} · ${user.why}`,
                    badge: rightPill(user),
                })}
                onOpen={({ id }) => push('UserAccess', { userId: id })}
                empty={
                    <EmptyState
                        icon={ICON}
                        message="Nobody can reach this folder"
                        detail="Add members to it under Shared Folders."
                    />
                }
            />
        </Page>
    );
}
