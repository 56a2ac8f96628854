import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, space, tones, TOUCH_TARGET_PT } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

const KINDS = {
    primary: { ink: 'canvas', surface: { backgroundColor: colors.brand, borderColor: colors.brand } },
    secondary: { ink: 'text', surface: { borderColor: colors.borderStrong } },
    danger: { ink: 'danger', surface: { backgroundColor: tones.danger.tint, borderColor: `${colors.danger}66` } },
    quiet: { ink: 'brandBright', surface: { borderColor: 'transparent' } },
} as const;

export type ButtonKind = keyof typeof KINDS;

interface ButtonProps {
    label: string;
    onPress: () => void;
    kind?: ButtonKind;
    icon?: IconName;
    busy?: boolean;
    disabled?: boolean;
    compact?: boolean;
    /** Shares a row's width with its neighbours. */
    grow?: boolean;
    /** What a screen reader says, where the label alone is ambiguous: "Revoke report.pdf". */
    spokenLabel?: string;
}

export function Button(props: ButtonProps): ReactElement {
    const { label, onPress, kind = 'primary', icon, busy, disabled, compact, grow, spokenLabel } = props;
    const { ink, surface } = KINDS[kind];
    return (
        <Tappable
            aria-label={spokenLabel ?? label}
            aria-busy={busy}
            disabled={disabled || busy}
            onPress={onPress}
            style={[styles.button, surface, compact && styles.compact, grow && styles.grow]}
        >
            {busy && <ActivityIndicator aria-hidden size="small" color={colors[ink]} />}
            {icon && !busy && <Icon name={icon} size={20} color={colors[ink]} />}
            <Words size={compact ? 'label' : 'body'} color={ink} bold centered style={styles.label}>
                {label}
            </Words>
        </Tappable>
    );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'kind' | 'disabled'> & { icon: IconName };

export function IconButton({ label, icon, kind = 'quiet', ...props }: IconButtonProps): ReactElement {
    const { ink, surface } = KINDS[kind];
    return (
        <Tappable {...props} aria-label={label} style={[styles.button, surface, styles.square]}>
            <Icon name={icon} color={kind === 'quiet' ? colors.secondary : colors[ink]} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        minHeight: 50,
        maxWidth: '100%',
        paddingHorizontal: space.md,
        borderRadius: radius.md,
        borderWidth: 1,
    },
    compact: { minHeight: TOUCH_TARGET_PT, paddingHorizontal: 12 },
    square: { width: TOUCH_TARGET_PT, minHeight: TOUCH_TARGET_PT, paddingHorizontal: 0 },
    grow: { flexGrow: 1 },
    label: { flexShrink: 1 },
});
