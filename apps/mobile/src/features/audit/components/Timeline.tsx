import { countOf, type HourCounts } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import { colors, radius, space, tones, TOUCH_TARGET_PT, type Tone } from '../../../styles/tokens';
import { totalOf, type Bucket } from '../domain/timeline';

interface Series {
    figure: keyof HourCounts;
    /** What is counted, in the singular. */
    noun: string;
    note?: string;
    tone: Tone;
    onPress: () => void;
}

interface TimelineProps {
    title: string;
    buckets: Bucket[];
    series: Series[];
    onOpen: (bucket: Bucket) => void;
}

/** Stacked bars over time. A bar opens its own rows, and the legend a whole series. */
export function Timeline({ title, buckets, series, onOpen }: TimelineProps): ReactElement {
    const heightOf = ({ hours }: Bucket): number => series.reduce((sum, { figure }) => sum + totalOf(hours, figure), 0);
    const peak = Math.max(1, ...buckets.map(heightOf));
    const told = (hours: HourCounts[], { figure, noun }: Series): string => countOf(totalOf(hours, figure), noun);
    const allHours = buckets.flatMap(({ hours }) => hours);
    const ticks = [buckets[0], buckets[Math.floor(buckets.length / 2)], buckets.at(-1)];
    return (
        <Section title={title} flush>
            <View style={styles.chart}>
                <Words size="caption" color="faint">
                    {peak.toLocaleString('en')}
                </Words>
                <View style={styles.plot}>
                    {buckets.map((bucket) => (
                        <Tappable
                            key={bucket.from}
                            aria-label={`${bucket.label}: ${series.map((one) => told(bucket.hours, one)).join(', ')}`}
                            disabled={heightOf(bucket) === 0}
                            onPress={() => onOpen(bucket)}
                            style={styles.column}
                        >
                            {series.map(({ figure, tone }) => {
                                const share = totalOf(bucket.hours, figure) / peak;
                                const size = { height: `${share * 100}%`, minHeight: share > 0 ? 2 : 0 } as const;
                                return (
                                    <View
                                        key={figure}
                                        style={[styles.piece, size, { backgroundColor: tones[tone].ink }]}
                                    />
                                );
                            })}
                        </Tappable>
                    ))}
                </View>
                <Row aria-hidden style={styles.ticks}>
                    {ticks.map((bucket, index) => (
                        <Words key={index} size="caption" color="faint">
                            {bucket?.label}
                        </Words>
                    ))}
                </Row>
            </View>
            <View style={styles.legend}>
                {series.map((one) => (
                    <Tappable key={one.figure} onPress={one.onPress} style={styles.key}>
                        <View style={[styles.swatch, { backgroundColor: tones[one.tone].ink }]} />
                        <Words size="label">{[told(allHours, one), one.note].filter(Boolean).join(' · ')}</Words>
                    </Tappable>
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    chart: { gap: space.xs, paddingHorizontal: space.sm, paddingTop: space.xs },
    plot: { flexDirection: 'row', height: 128, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
    column: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center' },
    piece: { width: '68%', borderRadius: 2 },
    ticks: { justifyContent: 'space-between' },
    legend: { flexDirection: 'row', flexWrap: 'wrap' },
    key: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        minHeight: TOUCH_TARGET_PT,
        paddingHorizontal: space.sm,
        borderRadius: radius.sm,
    },
    swatch: { width: 10, height: 10, borderRadius: 3 },
});
