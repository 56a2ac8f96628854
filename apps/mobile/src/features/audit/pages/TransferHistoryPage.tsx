import {
    DIRECTION_LABELS,
    formatDateTime,
    formatSize,
    LINK_RECIPIENT,
    TRANSFER_DEVICE_LABELS,
    type TransferEvent,
} from '@stowgate/shared';
import { useState, type ReactElement } from 'react';

import { fileKind } from '../../../components/fileKind';
import { Pill } from '../../../components/Pill';
import type { Column } from '../../../components/tableLayout';
import { HistoryPage } from '../components/HistoryPage';
import { LabelFilter } from '../components/LabelFilter';
import { RecordSheet } from '../components/RecordSheet';
import { useHistory } from '../hooks/useHistory';

const who = (event: TransferEvent): string => event.userName ?? LINK_RECIPIENT;
const device = (event: TransferEvent): string => TRANSFER_DEVICE_LABELS[event.deviceType];
const directionPill = ({ direction }: TransferEvent): ReactElement => (
    <Pill label={DIRECTION_LABELS[direction]} tone={direction === 'upload' ? 'accent' : 'brand'} />
);

const COLUMNS: Column<TransferEvent>[] = [
    { title: 'File', flex: 4, cell: (event) => event.fileName },
    { title: 'Direction', flex: 1.5, cell: directionPill },
    { title: 'User', flex: 2.2, cell: who },
    { title: 'Device type', flex: 1.7, cell: device },
    { title: 'Time', flex: 2, cell: (event) => formatDateTime(event.at) },
    { title: 'Size', flex: 1.1, cell: (event) => formatSize(event.sizeBytes) },
];

export function TransferHistoryPage(): ReactElement {
    const history = useHistory('transferEvents');
    const [opened, setOpened] = useState<TransferEvent | null>(null);
    return (
        <HistoryPage
            history={history}
            icon="swap-vertical"
            columns={COLUMNS}
            onOpen={setOpened}
            row={(event) => ({
                ...fileKind(event.fileName),
                title: event.fileName,
                detail: `${formatDateTime(event.at)} · ${formatSize(event.sizeBytes)}\n${device(event)} · ${who(event)}`,
                badge: directionPill(event),
            })}
            filters={
                <LabelFilter
                    label="Direction"
                    all="Both ways"
                    labels={DIRECTION_LABELS}
                    value={history.filter.direction}
                    onChange={(direction) => history.narrow({ direction })}
                />
            }
        >
            {opened && (
                <RecordSheet
                    title={DIRECTION_LABELS[opened.direction]}
                    onClose={() => setOpened(null)}
                    facts={{
                        File: opened.fileName,
                        Size: formatSize(opened.sizeBytes),
                        User: who(opened),
                        'Device type': device(opened),
                        'IP address': opened.ip,
                        Time: formatDateTime(opened.at),
                    }}
                />
            )}
        </HistoryPage>
    );
}
