import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTextScale } from '../styles/textScale';

const FOUR_ROWS_PT = 224;
const MAX_SHARE_OF_WINDOW = 0.7;

/**
 * Gives something that scrolls the height that its neighbours leave. Where that would be too little, with large text
 * or on a phone held sideways, it takes more, and the ScrollView around them all moves the neighbours out of the way.
 */
export function ScrollRoom({ children }: PropsWithChildren): ReactElement {
    const minHeight = Math.min(FOUR_ROWS_PT * useTextScale(), useWindowDimensions().height * MAX_SHARE_OF_WINDOW);
    return (
        <View style={[styles.room, { minHeight }]}>
            <View style={StyleSheet.absoluteFill}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    room: { flexGrow: 1 },
});
