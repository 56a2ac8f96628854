import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import { radius, space, TOUCH_TARGET_PT, type Tone } from '../../../styles/tokens';

interface RankingProps {
    title: string;
    bars: { label: string; count: number; tone: Tone; onPress: () => void }[];
}

/** A bar chart on its side. Each bar opens the rows behind it. */
export function Ranking({ title, bars }: RankingProps): ReactElement {
    const longest = Math.max(0, ...bars.map(({ count }) => count));
    return (
        <Section title={title} flush grow>
            {longest === 0 ? (
                <Words size="label" color="secondary" style={styles.nothing}>
                    No records in this period
                </Words>
            ) : (
                bars.map(({ label, count, tone, onPress }, index) => (
                    <Tappable key={index} aria-label={`${label}: ${count}`} onPress={onPress} style={styles.bar}>
                        <Row>
                            <Words size="label" numberOfLines={1} style={styles.label}>
                                {label}
                            </Words>
                            <Words size="label" bold>
                                {count.toLocaleString('en')}
                            </Words>
                        </Row>
                        <View aria-hidden>
                            <ProgressBar label={label} fraction={count / longest} tone={tone} />
                        </View>
                    </Tappable>
                ))
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    bar: { gap: 6, minHeight: TOUCH_TARGET_PT, padding: space.sm, borderRadius: radius.sm },
    label: { flex: 1 },
    nothing: { padding: space.sm },
});
