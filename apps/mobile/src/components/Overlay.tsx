import { use, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, shadows, space } from '../styles/tokens';
import { Coverable, CoverContext } from './Coverable';
import { Scrim } from './Scrim';
import { useFocusReturn } from './useFocusReturn';
import { useModalTurn } from './useModalTurn';

interface OverlayProps extends PropsWithChildren {
    label: string;
    position: 'center' | 'flex-end';
    onClose: () => void;
}

/** A card over a scrim. It is shown for as long as it is mounted; Back, Escape and the scrim close it. */
export function Overlay({ label, position, onClose, children }: OverlayProps): ReactElement {
    const { top, bottom } = useSafeAreaInsets();
    const hasTurn = useModalTurn();
    useFocusReturn();
    const margins = { marginTop: top + space.md, marginBottom: bottom + space.md };
    // A Modal takes Back first. Under the lock screen it must leave the app, and not close a half-filled form.
    const onBack = use(CoverContext) ? () => BackHandler.exitApp() : onClose;
    return (
        <Modal
            aria-label={label}
            visible={hasTurn}
            // Or an iPhone that is held sideways would turn upright for every dialog.
            supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={onBack}
        >
            <Coverable>
                <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { justifyContent: position }]}>
                    <View style={[styles.card, margins]}>{children}</View>
                    <Scrim onPress={onClose} />
                </KeyboardAvoidingView>
            </Coverable>
        </Modal>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, alignItems: 'center', paddingHorizontal: space.md, backgroundColor: colors.scrim },
    card: {
        // Before the scrim in the focus order, and above it on the screen.
        zIndex: 1,
        flexShrink: 1,
        width: '100%',
        maxWidth: 440,
        overflow: 'hidden',
        borderRadius: radius.xl,
        borderWidth: 1,
        borderColor: colors.borderStrong,
        backgroundColor: colors.card,
        boxShadow: shadows.floating,
    },
});
