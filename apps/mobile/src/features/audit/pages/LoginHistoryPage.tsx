import {
    DEVICE_TYPE_LABELS,
    formatDateTime,
    LOGIN_RESULT_LABELS,
    UNREGISTERED_NETWORK,
    type LoginEvent,
} from '@stowgate/shared';
import { useState, type ReactElement } from 'react';

import { Chip } from '../../../components/Chip';
import { LocationCredit } from '../../../components/LocationCredit';
import { Pill } from '../../../components/Pill';
import type { Column } from '../../../components/tableLayout';
import { HistoryPage } from '../components/HistoryPage';
import { LabelFilter } from '../components/LabelFilter';
import { RecordSheet } from '../components/RecordSheet';
import { toneOfResult } from '../../auth/components/loginLook';
import { useHistory } from '../hooks/useHistory';

const RESULT_CHOICES = { failed: 'Any failure', ...LOGIN_RESULT_LABELS };

const who = (event: LoginEvent): string => event.userName ?? event.loginIdTried;
const device = (event: LoginEvent): string => `${event.deviceLabel} (${DEVICE_TYPE_LABELS[event.deviceType]})`;
const network = (event: LoginEvent): string => event.siteName ?? UNREGISTERED_NETWORK;
const resultPill = ({ result }: LoginEvent): ReactElement => (
    <Pill label={LOGIN_RESULT_LABELS[result]} tone={toneOfResult(result)} />
);

const COLUMNS: Column<LoginEvent>[] = [
    { title: 'Result', flex: 1.8, minWidth: 128, cell: resultPill },
    { title: 'User', flex: 2, cell: who },
    { title: 'Device', flex: 2.6, cell: device },
    { title: 'Location', flex: 2.4, cell: (event) => event.location },
    { title: 'Network', flex: 2.6, cell: (event) => `${event.ip} · ${network(event)}` },
    { title: 'Time', flex: 1.8, cell: (event) => formatDateTime(event.at) },
];

export function LoginHistoryPage(): ReactElement {
    const history = useHistory('loginEvents');
    const { filter, narrow } = history;
    const [opened, setOpened] = useState<LoginEvent | null>(null);
    const filters = (
        <>
            <LabelFilter
                label="Result"
                all="All results"
                labels={RESULT_CHOICES}
                value={filter.result}
                onChange={(result) => narrow({ result })}
            />
            {filter.deviceType && (
                <Chip
                    label="Remove filter"
                    value={DEVICE_TYPE_LABELS[filter.deviceType]}
                    icon="close"
                    isSet
                    onPress={() => narrow({ deviceType: undefined })}
                />
            )}
            {filter.site !== undefined && (
                <Chip
                    label="Remove filter"
                    value={filter.site || UNREGISTERED_NETWORK}
                    icon="close"
                    isSet
                    onPress={() => narrow({ site: undefined })}
                />
            )}
        </>
    );
    return (
        <HistoryPage
            history={history}
            icon="login"
            columns={COLUMNS}
            filters={filters}
            onOpen={setOpened}
            row={(event) => ({
                title: who(event),
                badge: resultPill(event),
                detail: `${formatDateTime(event.at)} · ${event.deviceLabel}\n${event.location} · ${event.ip}`,
            })}
        >
            <LocationCredit />
            {opened && (
                <RecordSheet
                    title="Sign-in attempt"
                    onClose={() => setOpened(null)}
                    facts={{
                        Result: LOGIN_RESULT_LABELS[opened.result],
                        User: opened.userName,
                        'User ID typed': opened.loginIdTried,
                        Device: device(opened),
                        Location: opened.location,
                        'IP address': opened.ip,
                        Network: network(opened),
                        Time: formatDateTime(opened.at),
                    }}
                />
            )}
        </HistoryPage>
    );
}
