import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '../styles/tokens';
import { Chip } from './Chip';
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
    const press = { disabled, onPress: () => setOpen(true) };
    return (
        <>
            {chip ? (
                <Chip {...press} label={label} value={shown} isSet={value !== choices[0]?.value} />
            ) : (
                <FieldFrame {...{ label, error, hint }}>
                    <Tappable {...press} aria-label={`${label}: ${shown}`} style={styles.opener}>
                        <Words numberOfLines={1} style={styles.value}>
                            {shown}
                        </Words>
                        <Icon name="chevron-down" size={20} />
                    </Tappable>
                </FieldFrame>
            )}
            {open && <ChoiceSheet {...chooser} onClose={() => setOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    opener: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 50,
        paddingHorizontal: space.md,
        borderRadius: radius.md,
    },
    value: { flex: 1 },
});
