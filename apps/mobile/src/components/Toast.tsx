import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_PT, shadows, space } from '../styles/tokens';
import { useIsWide } from '../styles/useIsWide';
import { LiveRegion } from './LiveRegion';
import { Notice } from './Notice';

export interface ToastContent {
    message: string;
    tone: 'success' | 'danger';
}

/** On a phone it takes the header's place, clear of the keyboard and the tab bar. */
export function Toast({ content }: { content: ToastContent | null }): ReactElement {
    const { top, bottom } = useSafeAreaInsets();
    const isWide = useIsWide();
    const place = isWide ? { bottom: bottom + space.lg } : { top: top + space.sm };
    return (
        <LiveRegion style={[styles.dock, place]}>
            {content && <Notice {...content} style={[styles.toast, isWide && styles.short]} />}
        </LiveRegion>
    );
}

const styles = StyleSheet.create({
    dock: { position: 'absolute', left: 12, right: 12, alignItems: 'center', pointerEvents: 'none' },
    toast: { width: '100%', minHeight: HEADER_PT + 6, boxShadow: shadows.floating },
    short: { maxWidth: 440 },
});
