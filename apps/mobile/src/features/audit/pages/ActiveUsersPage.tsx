import { formatDateTime } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { IconButton } from '../../../components/Button';
import { DataList } from '../../../components/DataList';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { combined } from '../../console/hooks/companyLists';
import { useActiveUsers } from '../hooks/useActiveUsers';
import { useDashboard } from '../hooks/useDashboard';

const ICON = 'account-multiple-outline';

export function ActiveUsersPage(): ReactElement {
    const { push } = useAppNavigation();
    const { answer, error, retry } = useDashboard();
    const users = useActiveUsers(answer?.userIds);
    const from = answer?.from.toISOString();
    return (
        <Page
            icon={ICON}
            overline="Dashboard"
            title="Active users"
            subtitle={answer ? `Signed in or moved a file since ${formatDateTime(answer.from)}` : undefined}
            layout="list"
            narrow
        >
            <DataList
                source={{ ...users, ...combined([users, { error, retry }], users.rows) }}
                empty={<EmptyState icon={ICON} message="No records in this period" />}
                renderRow={({ id: userId, name, loginId }) => (
                    <ListRow
                        icon="account-outline"
                        title={name}
                        detail={loginId}
                        onPress={() => push('UserDetail', { userId })}
                        actions={
                            <>
                                <IconButton
                                    label={`Sign-ins of ${name}`}
                                    icon="login"
                                    onPress={() => push('LoginHistory', { userId, from })}
                                />
                                <IconButton
                                    label={`Transfers of ${name}`}
                                    icon="swap-vertical"
                                    onPress={() => push('TransferHistory', { userId, from })}
                                />
                            </>
                        }
                    />
                )}
            />
        </Page>
    );
}
