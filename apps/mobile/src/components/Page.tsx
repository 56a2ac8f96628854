import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from '../app/state/services';
import { colors, FLOATING_CLEARANCE_PT, space } from '../styles/tokens';
import { useIsWide } from '../styles/useIsWide';
import { Notice } from './Notice';
import { PageHeader, type PageHeaderProps } from './PageHeader';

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
    const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right, marginBottom: isTab ? 0 : bottom };
    const column = [styles.column, isWide && styles.roomy, narrow && styles.narrow];
    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.page, safeArea]}>
            <View style={[column, styles.head, isWide && styles.roomyHead]}>
                <PageHeader {...header} isTab={isTab} />
                {!online && <Notice tone="warning" icon="cloud-off-outline" message="Offline" />}
            </View>
            {layout === 'list' ? (
                <View style={[column, styles.list]}>{children}</View>
            ) : (
                <ScrollView
                    tabIndex={0}
                    keyboardShouldPersistTaps="handled"
                    refreshControl={onRefresh && <RefreshControl refreshing={false} onRefresh={onRefresh} />}
                    contentContainerStyle={[column, styles.scrolled]}
                >
                    {children}
                </ScrollView>
            )}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.canvas },
    column: { width: '100%', maxWidth: 1240, alignSelf: 'center', paddingHorizontal: space.md },
    roomy: { paddingHorizontal: space.xl },
    narrow: { maxWidth: 760 },
    head: { gap: space.sm, paddingVertical: 12 },
    roomyHead: { paddingVertical: space.lg },
    list: { flex: 1, gap: space.sm },
    scrolled: { gap: space.md, paddingTop: space.xs, paddingBottom: FLOATING_CLEARANCE_PT },
});
