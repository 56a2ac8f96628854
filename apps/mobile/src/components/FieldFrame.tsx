import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, space } from '../styles/tokens';
import { useAnnouncement } from './useAnnouncement';
import { Words } from './Words';

export interface FieldProps {
    label: string;
    error?: string;
    hint?: string;
}

/** The raised box of every input: its label notched into the border, and its error or hint below. */
export function FieldFrame(props: PropsWithChildren<FieldProps & { focused?: boolean }>): ReactElement {
    const { label, error, hint, focused, children } = props;
    const note = error ?? hint;
    useAnnouncement(error);
    return (
        <View style={styles.field}>
            <View style={[styles.box, focused && styles.focused, error !== undefined && styles.wrong]}>
                {children}
                <View aria-hidden style={styles.notch}>
                    <Words
                        size="caption"
                        bold
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.4}
                        color={focused ? 'brandBright' : 'secondary'}
                    >
                        {label}
                    </Words>
                </View>
            </View>
            {note !== undefined && (
                <Words
                    role={error ? 'alert' : undefined}
                    size="caption"
                    color={error ? 'danger' : 'faint'}
                    style={styles.note}
                >
                    {note}
                </Words>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs, paddingTop: space.xs },
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 52,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: colors.borderStrong,
        backgroundColor: colors.raised,
    },
    focused: { borderColor: colors.brand, boxShadow: shadows.focus },
    wrong: { borderColor: colors.danger },
    notch: {
        position: 'absolute',
        top: -9,
        left: 10,
        maxWidth: '90%',
        paddingHorizontal: 6,
        borderRadius: 6,
        backgroundColor: colors.raised,
        pointerEvents: 'none',
    },
    note: { paddingHorizontal: space.md },
});
