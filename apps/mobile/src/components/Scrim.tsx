import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** Takes a press beside a dialog. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
    return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />;
}
