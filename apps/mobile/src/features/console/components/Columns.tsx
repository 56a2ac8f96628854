import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../../styles/tokens';
import { useIsWide } from '../../../styles/useIsWide';

const SIDE_BY_SIDE_FROM_PT = 1100;

/** Two columns of sections where they fit beside the side bar, and one after the other where they do not. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
    const sideBySide = useIsWide(SIDE_BY_SIDE_FROM_PT);
    const column = [styles.stack, sideBySide && styles.half];
    return (
        <View style={[styles.stack, sideBySide && styles.pair]}>
            <View style={column}>{first}</View>
            <View style={column}>{second}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: space.md },
    pair: { flexDirection: 'row', gap: space.lg },
    half: { flex: 1 },
});
