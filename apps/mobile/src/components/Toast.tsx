import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadows, space } from '../styles/tokens';
import { Notice } from './Notice';

export interface ToastContent {
    message: string;
    tone: 'success' | 'danger';
}

export function Toast(content: ToastContent): ReactElement {
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.dock, { top: top + space.sm }]}>
            <View style={styles.toast}>
                <Notice {...content} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    dock: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'none' },
    toast: { width: '100%', maxWidth: 440, borderRadius: radius.md, boxShadow: shadows.floating },
});
