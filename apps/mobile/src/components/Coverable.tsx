import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** What hides the app at present, such as its lock screen. */
export const CoverContext = createContext<ReactElement | null>(null);

/** Draws the cover over its children, which keep their state. A Modal is a window of its own, so each needs one. */
export function Coverable({ children }: PropsWithChildren): ReactElement {
    const cover = use(CoverContext);
    return (
        <>
            <View aria-hidden={cover !== null} style={styles.content}>
                {children}
            </View>
            {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
        </>
    );
}

const styles = StyleSheet.create({
    // Its own stacking context, so that nothing inside can rise above the cover.
    content: { flex: 1, zIndex: 0 },
});
