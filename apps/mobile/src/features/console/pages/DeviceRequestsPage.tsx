import { countOf } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { DataList } from '../../../components/DataList';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { deviceLine } from '../domain/deviceWording';
import { useDeviceDecision } from '../hooks/useDeviceDecision';
import { useDeviceRequestsPage } from '../hooks/useDeviceRequestsPage';

export function DeviceRequestsPage(): ReactElement {
    const { requests, waitingCount, search, setSearch, selectedIds, allSelected, toggle, toggleAll } =
        useDeviceRequestsPage();
    return (
        <Page
            layout="list"
            narrow
            icon="cellphone-lock"
            overline="Security"
            title="Pending devices"
            subtitle={
                waitingCount > 0 ? `${countOf(waitingCount, 'request')}, ${selectedIds.length} selected` : undefined
            }
        >
            {waitingCount > 0 && (
                <>
                    <SearchField label="Search by device or user" value={search} onChange={setSearch} />
                    <Row wrap>
                        <Button
                            label={allSelected ? 'Select none' : 'Select all'}
                            kind="secondary"
                            compact
                            onPress={toggleAll}
                        />
                        <Decisions deviceIds={selectedIds} />
                    </Row>
                </>
            )}
            <DataList
                source={requests}
                renderRow={(request) => (
                    <ListRow {...deviceLine(request)} checked={request.checked} onPress={() => toggle(request.id)} />
                )}
                empty={
                    waitingCount > 0 ? (
                        <EmptyState icon="magnify" tone="neutral" message="No request matches" />
                    ) : (
                        <EmptyState
                            icon="cellphone-check"
                            message="No pending requests"
                            detail="A new device appears here as soon as it asks."
                        />
                    )
                }
            />
        </Page>
    );
}

function Decisions({ deviceIds }: { deviceIds: string[] }): ReactElement {
    const { decide, disabled } = useDeviceDecision(deviceIds);
    return (
        <>
            <Button label="Reject" kind="danger" compact disabled={disabled} onPress={() => decide('rejected')} />
            <Button label="Approve" compact disabled={disabled} onPress={() => decide('approved')} />
        </>
    );
}
