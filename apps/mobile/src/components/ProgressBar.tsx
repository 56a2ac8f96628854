import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, tones, type Tone } from '../styles/tokens';

interface ProgressBarProps {
    label: string;
    /** From 0 to 1. */
    fraction: number;
    /** A fainter part after the first, such as reserved space. */
    pendingFraction?: number;
    tone?: Tone;
}

const percentOf = (fraction: number): number => Math.min(Math.max(fraction || 0, 0), 1) * 100;

export function ProgressBar({ label, fraction, pendingFraction = 0, tone = 'brand' }: ProgressBarProps): ReactElement {
    const { ink } = tones[tone];
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percentOf(fraction))}
            style={styles.track}
        >
            <View style={{ width: `${percentOf(fraction)}%`, backgroundColor: ink }} />
            <View style={{ width: `${percentOf(pendingFraction)}%`, backgroundColor: `${ink}66` }} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        height: 6,
        overflow: 'hidden',
        borderRadius: radius.pill,
        backgroundColor: colors.border,
    },
});
