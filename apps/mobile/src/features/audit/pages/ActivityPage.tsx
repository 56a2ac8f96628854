import {
    AUDIT_AREA_LABELS,
    changesInWords,
    changesOf,
    formatDateTime,
    type AuditArea,
    type AuditEvent,
} from '@stowgate/shared';
import { useState, type ReactElement } from 'react';

import type { IconName } from '../../../components/Icon';
import type { Column } from '../../../components/tableLayout';
import { HistoryPage } from '../components/HistoryPage';
import { LabelFilter } from '../components/LabelFilter';
import { RecordSheet } from '../components/RecordSheet';
import { useHistory } from '../hooks/useHistory';

const AREA_ICONS: Record<AuditArea, IconName> = {
    users: 'account-outline',
    locks: 'lock-outline',
    groups: 'account-group-outline',
    grants: 'folder-key-outline',
    policy: 'shield-check-outline',
    devices: 'cellphone-link',
    files: 'file-outline',
    links: 'link-variant',
    exports: 'file-export-outline',
};

const COLUMNS: Column<AuditEvent>[] = [
    { title: 'Action', flex: 2.2, cell: (event) => event.action },
    { title: 'Subject', flex: 2.6, cell: (event) => event.targetName },
    { title: 'Changes', flex: 4, cell: changesInWords },
    { title: 'By', flex: 2, cell: (event) => event.actorName },
    { title: 'Time', flex: 2, cell: (event) => formatDateTime(event.at) },
];

export function ActivityPage(): ReactElement {
    const history = useHistory('auditEvents');
    const [opened, setOpened] = useState<AuditEvent | null>(null);
    return (
        <HistoryPage
            history={history}
            icon="clipboard-text-clock-outline"
            columns={COLUMNS}
            onOpen={setOpened}
            row={(event) => ({
                icon: AREA_ICONS[event.area],
                tone: event.area === 'locks' ? 'danger' : 'brand',
                title: event.action,
                detail: `${formatDateTime(event.at)} · ${event.actorName}\n${event.targetName}`,
            })}
            filters={
                <LabelFilter
                    label="Area"
                    all="All areas"
                    labels={AUDIT_AREA_LABELS}
                    value={history.filter.area}
                    onChange={(area) => history.narrow({ area })}
                />
            }
        >
            {opened && (
                <RecordSheet
                    title={opened.action}
                    onClose={() => setOpened(null)}
                    facts={{
                        Subject: opened.targetName,
                        ...changesOf(opened),
                        'Done by': opened.actorName,
                        'Done from': opened.ip,
                        'Done at': formatDateTime(opened.at),
                    }}
                />
            )}
        </HistoryPage>
    );
}
