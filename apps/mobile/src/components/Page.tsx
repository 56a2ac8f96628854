import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasTabBar } from '../app/navigation/tabs';
import { useOnline } from '../app/state/services';
import { colors, FLOATING_CLEARANCE_PT, space } from '../styles/tokens';
import { useIsWide, useWidthScale } from '../styles/useIsWide';
import { LiveRegion } from './LiveRegion';
import { Notice } from './Notice';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { useArrival } from './useArrival';

const WIDEST_PT = 1240;
const NARROW_PT = 760;

interface PageProps extends PageHeaderProps, PropsWithChildren {
    /** `form` scrolls in a narrow column and `board` in a wide one. `list` leaves the scrolling to its DataList. */
    layout?: 'form' | 'board' | 'list';
    /** For a list of rows, which would be hard to follow across a table's width. */
    narrow?: boolean;
    /** What a pull does on a form or board whose content is not live. */
    onRefresh?: () => void;
}

/** A signed-in screen: its header, the Offline banner, and content that stays clear of bars and the keyboard. */
export function Page(props: PageProps): ReactElement {
    const { layout = 'form', narrow = layout === 'form', onRefresh, children, ...header } = props;
    const { top, bottom, left, right } = useSafeAreaInsets();
    const isTab = use(BottomTabBarHeightContext) !== undefined;
    const isWide = useIsWide();
    const online = useOnline();
    const screen = useArrival(header.title, useIsFocused());
    const marginBottom = useHasTabBar() && isTab ? 0 : bottom;
    const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right, marginBottom };
    const maxWidth = (narrow ? NARROW_PT : WIDEST_PT) * useWidthScale();
    const column = [styles.column, isWide && styles.roomy, { maxWidth }];
    const head = (
        <View style={[column, styles.head, isWide && styles.roomyHead]}>
            <PageHeader {...header} isTab={isTab} />
            <LiveRegion>
                {!online && <Notice tone="warning" icon="cloud-off-outline" message="Offline" style={styles.banner} />}
            </LiveRegion>
        </View>
    );
    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.page, safeArea]}>
            <View ref={screen} style={styles.fill}>
                {layout === 'list' ? (
                    <ScrollView
                        bounces={false}
                        // Or iOS would not know which of the two a tap on the status bar is meant for.
                        scrollsToTop={false}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.grow}
                    >
                        {head}
                        <View style={[column, styles.list]}>{children}</View>
                    </ScrollView>
                ) : (
                    <>
                        {head}
                        <ScrollView
                            tabIndex={0}
                            keyboardShouldPersistTaps="handled"
                            refreshControl={onRefresh && <RefreshControl refreshing={false} onRefresh={onRefresh} />}
                            contentContainerStyle={[column, styles.scrolled]}
                        >
                            {children}
                        </ScrollView>
                    </>
                )}
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.canvas },
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.md },
    roomy: { paddingHorizontal: space.xl },
    head: { paddingVertical: 12 },
    banner: { marginTop: space.sm },
    roomyHead: { paddingVertical: space.lg },
    list: { flexGrow: 1, gap: space.sm },
    scrolled: { gap: space.md, paddingTop: space.xs, paddingBottom: FLOATING_CLEARANCE_PT },
});
