import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { ChoiceSheet } from './ChoiceSheet';
import { FieldFrame, FieldOpener, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import type { ChooserProps } from './Segmented';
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
                    <FieldOpener {...press} aria-label={`${label}: ${shown}`}>
                        <Words numberOfLines={2} style={styles.value}>
                            {shown}
                        </Words>
                        <Icon name="chevron-down" size={20} />
                    </FieldOpener>
                </FieldFrame>
            )}
            {open && <ChoiceSheet {...chooser} onClose={() => setOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    value: { flex: 1 },
});
