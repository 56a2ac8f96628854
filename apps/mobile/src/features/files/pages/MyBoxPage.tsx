import { formatSize } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useAccount } from '../../../app/state/account';
import { usePagedQuery } from '../../../app/state/liveData';
import { DataList } from '../../../components/DataList';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';

export function MyBoxPage(): ReactElement {
    const { user, company } = useAccount();
    const files = usePagedQuery({ collection: 'files', where: [['rootId', '==', user.myBoxId]] });
    return (
        <Page icon="archive-outline" overline={company.name} title="My Box" layout="list">
            <DataList
                source={files}
                renderRow={(file) => (
                    <ListRow icon="file-outline" title={file.name} detail={formatSize(file.sizeBytes)} />
                )}
                empty={<EmptyState icon="tray-arrow-up" message="No files yet — upload your first file" />}
            />
        </Page>
    );
}
