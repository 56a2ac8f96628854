import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space, TOUCH_TARGET_PT } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface ChipProps {
    label: string;
    value: string;
    /** Tints it, to show that it narrows the list. */
    isSet: boolean;
    icon?: IconName;
    disabled?: boolean;
    onPress: () => void;
}

/** A small filter above a list. */
export function Chip({ label, value, isSet, icon = 'chevron-down', ...press }: ChipProps): ReactElement {
    return (
        <Tappable {...press} aria-label={`${label}: ${value}`} style={[styles.chip, isSet && styles.set]}>
            <Words size="label" numberOfLines={1} style={styles.value}>
                {value}
            </Words>
            <Icon name={icon} size={18} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xxs,
        minHeight: TOUCH_TARGET_PT,
        maxWidth: 300,
        paddingLeft: 12,
        paddingRight: space.sm,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: colors.border,
    },
    set: { backgroundColor: colors.brandTint, borderColor: colors.brand },
    value: { flexShrink: 1 },
});
