import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tones, type Tone } from '../styles/tokens';
import { Words } from './Words';

export interface PillProps {
    label: string;
    tone?: Tone;
}

export function Pill({ label, tone = 'neutral' }: PillProps): ReactElement {
    return (
        <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
            <Words size="caption" bold numberOfLines={1} style={{ color: tones[tone].ink }}>
                {label}
            </Words>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: { paddingHorizontal: 10, paddingVertical: space.xxs, borderRadius: radius.pill },
});
