import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, TOUCH_TARGET_PT } from '../styles/tokens';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface Choice<Value> {
    value: Value;
    label: string;
    detail?: string;
}

export interface ChooserProps<Value> {
    label: string;
    choices: readonly Choice<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    disabled?: boolean;
}

export function Segmented<Value>({ label, choices, value, onChange, disabled }: ChooserProps<Value>): ReactElement {
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {choices.map((choice) => {
                const chosen = choice.value === value;
                return (
                    <Tappable
                        key={choice.label}
                        role="radio"
                        aria-checked={chosen}
                        disabled={disabled}
                        onPress={() => onChange(choice.value)}
                        style={[styles.segment, chosen && styles.chosen]}
                    >
                        <Words size="label" bold centered color={chosen ? 'brandBright' : 'secondary'}>
                            {choice.label}
                        </Words>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: space.xxs,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.inset,
    },
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'center',
        minHeight: TOUCH_TARGET_PT,
        paddingHorizontal: space.sm,
        borderRadius: radius.md - 3,
    },
    chosen: { backgroundColor: colors.brandTint },
});
