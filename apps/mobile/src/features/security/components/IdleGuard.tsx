import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Coverable, CoverContext } from '../../../components/Coverable';
import { GatePage } from '../../../components/GatePage';
import { useAppLock } from '../hooks/useAppLock';
import { useScreenPrivacy } from '../hooks/useScreenPrivacy';
import { LockScreen } from './LockScreen';

/** The app lock. It only covers the screens, so transfers go on and nothing typed is lost. */
export function IdleGuard({ children }: PropsWithChildren): ReactElement {
    const { phase, unlock, noteTouch } = useAppLock();
    useScreenPrivacy();
    const covers = { open: null, hidden: <GatePage title="Stowgate" />, locked: <LockScreen unlock={unlock} /> };
    return (
        <CoverContext value={covers[phase]}>
            <View onTouchStart={noteTouch} style={styles.fill}>
                <Coverable>{children}</Coverable>
            </View>
        </CoverContext>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
