import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { colors, radius, TOUCH_TARGET_PT } from '../styles/tokens';

export interface CheckboxProps {
    label: string;
    checked: boolean;
    onToggle: () => void;
}

export function Checkbox({ label, checked, onToggle }: CheckboxProps): ReactElement {
    return (
        <Tappable role="checkbox" aria-label={label} aria-checked={checked} onPress={onToggle} style={styles.box}>
            <Icon
                name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={20}
                color={checked ? colors.brandBright : colors.faint}
            />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    box: {
        width: TOUCH_TARGET_PT,
        height: TOUCH_TARGET_PT,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.sm,
    },
});
