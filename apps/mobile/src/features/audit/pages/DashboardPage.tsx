import { formatDateTime, type Period } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/Button';
import { Awaiting } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { Segmented, type Choice } from '../../../components/Segmented';
import { DashboardBoard } from '../components/DashboardBoard';
import { useDashboard } from '../hooks/useDashboard';

const PERIODS: Choice<Period>[] = [
    { value: '24h', label: '24 h' },
    { value: '7d', label: '7 d' },
    { value: '30d', label: '30 d' },
];

export function DashboardPage(): ReactElement {
    const { answer, error, retry, period, choosePeriod } = useDashboard();
    return (
        <Page
            icon="view-dashboard-outline"
            overline="Console"
            title="Dashboard"
            subtitle={answer ? `Since ${formatDateTime(answer.from)}` : 'Sign-ins and transfers'}
            layout="board"
            onRefresh={retry}
            actions={<IconButton label="Refresh" icon="refresh" onPress={retry} />}
        >
            <Segmented label="Period" choices={PERIODS} value={period} onChange={choosePeriod} />
            {answer ? <DashboardBoard figures={answer} period={period} /> : <Awaiting error={error} retry={retry} />}
        </Page>
    );
}
