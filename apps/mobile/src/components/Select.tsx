import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space, TOUCH_TARGET_PT } from '../styles/tokens';
import { ChoiceSheet } from './ChoiceSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import type { ChooserProps } from './Segmented';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface SelectProps<Value> extends ChooserProps<Value>, FieldProps {
    /** A small filter above a list, tinted once it is moved off its first choice. */
    chip?: boolean;
}

export function Select<Value>({ error, hint, chip, disabled, ...chooser }: SelectProps<Value>): ReactElement {
    const [open, setOpen] = useState(false);
    const { label, choices, value } = chooser;
    const shown = choices.find((choice) => choice.value === value)?.label ?? 'Choose';
    const opener = (
        <Tappable
            aria-label={`${label}: ${shown}`}
            disabled={disabled}
            onPress={() => setOpen(true)}
            style={[
                styles.opener,
                chip ? styles.chip : styles.field,
                chip && value !== choices[0]?.value && styles.set,
            ]}
        >
            <Words size={chip ? 'label' : 'body'} numberOfLines={1} style={styles.value}>
                {shown}
            </Words>
            <Icon name="chevron-down" size={20} />
        </Tappable>
    );
    return (
        <>
            {chip ? opener : <FieldFrame {...{ label, error, hint }}>{opener}</FieldFrame>}
            {open && <ChoiceSheet {...chooser} onClose={() => setOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    opener: { flexDirection: 'row', alignItems: 'center', gap: space.xs, borderRadius: radius.md },
    field: { flex: 1, minHeight: 50, paddingHorizontal: space.md },
    chip: {
        minHeight: TOUCH_TARGET_PT,
        maxWidth: 220,
        paddingHorizontal: 12,
        borderWidth: 1,
        borderColor: colors.border,
    },
    set: { backgroundColor: colors.brandTint, borderColor: colors.brand },
    value: { flexGrow: 1, flexShrink: 1 },
});
