import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../styles/tokens';
import { Words } from './Words';

interface SectionProps extends PropsWithChildren {
    title?: string;
    /** For rows, which bring their own padding. */
    flush?: boolean;
    /** As tall as its neighbours in a row. */
    grow?: boolean;
}

/** A card, with an optional label above it. */
export function Section({ title, flush, grow, children }: SectionProps): ReactElement {
    return (
        <View style={[styles.section, grow && styles.grow]}>
            {title !== undefined && (
                <Words role="heading" aria-level={2} size="overline" color="secondary" style={styles.title}>
                    {title}
                </Words>
            )}
            <View style={[styles.card, flush && styles.flush, grow && styles.grow]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: space.sm },
    title: { paddingHorizontal: space.xs },
    card: {
        gap: space.md,
        padding: space.md,
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    grow: { flexGrow: 1 },
    flush: { gap: 0, padding: space.sm },
});
