import {
    DEVICE_TYPE_LABELS,
    deviceTypeSchema,
    formatSize,
    LOGIN_RESULT_LABELS,
    UNREGISTERED_NETWORK,
    type Dashboard,
    type HistoryFilter,
    type HourCounts,
    type Period,
} from '@stowgate/shared';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { Row } from '../../../components/Row';
import { space } from '../../../styles/tokens';
import { useIsWide } from '../../../styles/useIsWide';
import { bucketsOf, totalOf } from '../domain/timeline';
import { Figure } from './Figure';
import { Ranking } from './Ranking';
import { Timeline } from './Timeline';

const TOP_NETWORKS = 6;

export function DashboardBoard({ figures, period }: { figures: Dashboard; period: Period }): ReactElement {
    const { push } = useAppNavigation();
    const since = { from: figures.from.toISOString() };
    const logins = (filter: HistoryFilter) => () => push('LoginHistory', { ...since, ...filter });
    const transfers = (filter: HistoryFilter) => () => push('TransferHistory', { ...since, ...filter });
    const total = (figure: keyof HourCounts): number => totalOf(Object.values(figures.hours), figure);
    const buckets = bucketsOf(figures, period);
    return (
        <>
            <Row wrap>
                <Figure
                    label="Active users"
                    count={figures.userIds.length}
                    icon="account-multiple-outline"
                    tone="accent"
                    onPress={() => push('ActiveUsers', { period })}
                />
                <Figure
                    label="Sign-ins"
                    count={total('signIns')}
                    icon="login"
                    tone="brand"
                    onPress={logins({ result: 'success' })}
                />
                <Figure
                    label="Failed logins"
                    count={total('failures')}
                    icon="shield-alert-outline"
                    tone="danger"
                    onPress={logins({ result: 'failed' })}
                />
                <Figure
                    label="Transfers"
                    count={total('uploads') + total('downloads')}
                    icon="swap-vertical"
                    tone="accent"
                    onPress={transfers({})}
                />
            </Row>
            <SideBySide>
                <Timeline
                    title="Sign-ins over time"
                    buckets={buckets}
                    onOpen={({ from, until }) => push('LoginHistory', { from, until })}
                    series={[
                        { figure: 'signIns', noun: 'sign-in', tone: 'brand', onPress: logins({ result: 'success' }) },
                        { figure: 'failures', noun: 'failure', tone: 'danger', onPress: logins({ result: 'failed' }) },
                    ]}
                />
                <Timeline
                    title="Transfers over time"
                    buckets={buckets}
                    onOpen={({ from, until }) => push('TransferHistory', { from, until })}
                    series={(['upload', 'download'] as const).map((direction) => ({
                        figure: `${direction}s`,
                        noun: direction,
                        note: formatSize(total(`${direction}Bytes`)),
                        tone: direction === 'upload' ? 'accent' : 'brand',
                        onPress: transfers({ direction }),
                    }))}
                />
            </SideBySide>
            <SideBySide>
                <Ranking
                    title="Devices signed in, by type"
                    bars={deviceTypeSchema.options.map((deviceType) => ({
                        label: DEVICE_TYPE_LABELS[deviceType],
                        count: figures.devices[deviceType],
                        tone: 'brand',
                        onPress: logins({ result: 'success', deviceType }),
                    }))}
                />
                <Ranking
                    title="Top source networks"
                    bars={figures.networks.slice(0, TOP_NETWORKS).map(({ siteName, count }) => ({
                        label: siteName ?? UNREGISTERED_NETWORK,
                        count,
                        tone: siteName === null ? 'warning' : 'accent',
                        onPress: logins({ site: siteName ?? '' }),
                    }))}
                />
                <Ranking
                    title="Failed logins by cause"
                    bars={figures.failures.map(({ result, count }) => ({
                        label: LOGIN_RESULT_LABELS[result],
                        count,
                        tone: 'danger',
                        onPress: logins({ result }),
                    }))}
                />
            </SideBySide>
        </>
    );
}

function SideBySide({ children }: PropsWithChildren): ReactElement {
    if (!useIsWide()) return <>{children}</>;
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => (
                <View style={styles.cell}>{child}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.md, paddingTop: space.sm },
    cell: { flex: 1 },
});
