import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, TOUCH_TARGET_PT } from '../styles/tokens';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface ToggleProps {
    label: string;
    detail?: string;
    value: boolean;
    onChange: (value: boolean) => void;
    disabled?: boolean;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, detail, value, onChange, disabled }: ToggleProps): ReactElement {
    return (
        <Tappable
            role="switch"
            aria-label={label}
            aria-checked={value}
            accessibilityHint={detail}
            disabled={disabled}
            onPress={() => onChange(!value)}
            style={styles.row}
        >
            <View style={styles.words}>
                <Words bold>{label}</Words>
                {detail !== undefined && (
                    <Words size="label" color="secondary">
                        {detail}
                    </Words>
                )}
            </View>
            <View style={[styles.track, value && styles.trackOn]}>
                <View style={[styles.thumb, value && styles.thumbOn]} />
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        minHeight: TOUCH_TARGET_PT,
        borderRadius: radius.sm,
    },
    words: { flex: 1 },
    track: { width: 50, padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
    thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.secondary },
    thumbOn: { backgroundColor: colors.canvas },
});
