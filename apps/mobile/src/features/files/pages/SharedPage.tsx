import type { ReactElement } from 'react';

import { useAccount } from '../../../app/state/account';
import { DataList } from '../../../components/DataList';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { RightPill } from '../components/RightPill';
import { SearchButton } from '../components/SearchButton';
import { useFileNavigation } from '../hooks/useFileNavigation';
import { useRoots } from '../hooks/useRoots';

export function SharedPage(): ReactElement {
    const { user, company, rightsKnown, refreshRights } = useAccount();
    const { openFolder } = useFileNavigation();
    const folders = useRoots().filter(({ kind }) => kind === 'shared');
    return (
        <Page
            icon="folder-account-outline"
            overline={company.name}
            title="Shared"
            layout="list"
            actions={<SearchButton />}
        >
            <DataList
                source={{ rows: rightsKnown ? folders : null, error: null, retry: refreshRights }}
                renderRow={({ id, name, right }) => (
                    <ListRow
                        icon="folder-account"
                        title={name}
                        status={<RightPill right={right} />}
                        onPress={() => openFolder({ id, rootId: id })}
                    />
                )}
                empty={
                    <EmptyState
                        icon="folder-account-outline"
                        message="No folders are shared with you yet"
                        detail={
                            user.role === 'admin'
                                ? 'Add yourself to one under Shared Folders in the Console.'
                                : 'An administrator can add you to a shared folder.'
                        }
                    />
                }
            />
        </Page>
    );
}
