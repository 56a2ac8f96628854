import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../styles/tokens';

/** Controls side by side. With `wrap` they go on to the next line when text is large or the screen narrow. */
export function Row({ wrap, style, ...props }: ViewProps & { wrap?: boolean }): ReactElement {
    return <View {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    wrap: { flexWrap: 'wrap' },
});
