import { countOf, HISTORY_TITLES, type DocumentOf, type HistoryName } from '@stowgate/shared';
import type { ReactElement, ReactNode } from 'react';

import { DataTable, type DataTableProps } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { HeaderButton } from '../../../components/HeaderButton';
import type { IconName } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import type { History } from '../hooks/useHistory';
import { DateFilter } from './DateFilter';
import { UserFilter } from './UserFilter';

interface HistoryPageProps<Name extends HistoryName> extends Omit<
    DataTableProps<DocumentOf<Name>>,
    'source' | 'empty'
> {
    history: History<Name>;
    icon: IconName;
    /** Beside the user and the dates, which every history has. */
    filters?: ReactNode;
    children?: ReactNode;
}

export function HistoryPage<Name extends HistoryName>(props: HistoryPageProps<Name>): ReactElement {
    const { history, icon, filters, children, ...table } = props;
    const { name, filter, narrow, source, exporting } = history;
    return (
        <Page
            icon={icon}
            overline="Console"
            title={HISTORY_TITLES[name]}
            layout="list"
            actions={
                <HeaderButton
                    label="Export CSV"
                    icon="file-export-outline"
                    kind="secondary"
                    disabled={exporting.busy}
                    onPress={exporting.run}
                />
            }
        >
            <Row wrap>
                <UserFilter userId={filter.userId} onChange={(userId) => narrow({ userId })} />
                {filters}
                <DateFilter span={filter} onChange={narrow} />
            </Row>
            {exporting.busy && <Notice message={`Exporting… ${countOf(exporting.rowCount, 'row')} so far`} />}
            <DataTable
                {...table}
                source={source}
                empty={<EmptyState icon={icon} message="No records in this period" />}
            />
            {children}
        </Page>
    );
}
