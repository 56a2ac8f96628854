import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, space } from '../styles/tokens';
import { useIsTextLarge } from '../styles/useIsTextLarge';
import { Tappable, type TappableProps } from './Tappable';
import { useAnnouncement } from './useAnnouncement';
import { Words } from './Words';

export interface FieldProps {
    label: string;
    error?: string;
    hint?: string;
}

interface FieldFrameProps extends FieldProps, PropsWithChildren {
    focused?: boolean;
    /** Lets the input name its error or hint as its description. */
    noteId?: string;
}

/** The raised box of every input: its label notched into the border, and its error or hint below. */
export function FieldFrame({ label, error, hint, focused, noteId, children }: FieldFrameProps): ReactElement {
    const note = error ?? hint;
    // A large label would cover what is typed.
    const isNotched = !useIsTextLarge();
    useAnnouncement(error);
    return (
        <View style={styles.field}>
            <View aria-hidden style={isNotched ? styles.notch : styles.note}>
                <Words size="caption" bold color={focused ? 'brandBright' : 'secondary'}>
                    {label}
                </Words>
            </View>
            <View style={[styles.box, focused && styles.focused, error !== undefined && styles.wrong]}>{children}</View>
            {note !== undefined && (
                <Words
                    // A new element, since a screen reader says an alert only as it appears.
                    key={note}
                    id={noteId}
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

/** Takes an input's place in the frame, where a press opens a chooser. */
export function FieldOpener(props: Omit<TappableProps, 'style'>): ReactElement {
    return <Tappable {...props} style={styles.opener} />;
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
        zIndex: 1,
        top: -4,
        left: 11,
        maxWidth: '90%',
        paddingHorizontal: 6,
        borderRadius: 6,
        backgroundColor: colors.raised,
        pointerEvents: 'none',
    },
    opener: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        minHeight: 50,
        paddingVertical: 12,
        paddingHorizontal: space.md,
        borderRadius: radius.md,
    },
    note: { paddingHorizontal: space.md },
});
