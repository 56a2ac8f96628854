import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import { colors, radius, space, TOUCH_TARGET_PT } from '../../../styles/tokens';

export interface Crumb {
    label: string;
    onPress: () => void;
}

/** The way down to the open folder, which is the last crumb. A long trail scrolls, and starts at its end. */
export function Breadcrumbs({ crumbs }: { crumbs: Crumb[] }): ReactElement {
    const scroller = useRef<ScrollView>(null);
    const showEnd = (): void => scroller.current?.scrollToEnd({ animated: false });
    return (
        <View role="navigation" aria-label="Breadcrumbs" style={styles.frame}>
            <ScrollView
                ref={scroller}
                horizontal
                scrollsToTop={false}
                showsHorizontalScrollIndicator={false}
                onContentSizeChange={showEnd}
                onLayout={showEnd}
                contentContainerStyle={styles.trail}
            >
                {crumbs.slice(0, -1).map(({ label, onPress }, depth) => (
                    <Fragment key={depth}>
                        <Tappable role="link" onPress={onPress} style={styles.crumb}>
                            <Words size="label" color="brandBright" numberOfLines={1}>
                                {label}
                            </Words>
                        </Tappable>
                        <Icon name="chevron-right" size={16} color={colors.faint} />
                    </Fragment>
                ))}
                <View style={styles.crumb}>
                    <Words size="label" bold numberOfLines={1}>
                        {crumbs.at(-1)?.label}
                    </Words>
                </View>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    // Crumbs have their own padding, and should still line up with the header.
    frame: { marginHorizontal: -space.sm },
    trail: { alignItems: 'center' },
    crumb: {
        justifyContent: 'center',
        minWidth: TOUCH_TARGET_PT,
        maxWidth: 220,
        minHeight: TOUCH_TARGET_PT,
        paddingHorizontal: space.sm,
        borderRadius: radius.sm,
    },
});
