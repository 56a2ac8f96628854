import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../app/navigation/hooks';
import { isSectionRoute } from '../app/navigation/sections';
import { HEADER_PT, space, type } from '../styles/tokens';
import { useIsWide } from '../styles/useIsWide';
import { IconButton } from './Button';
import { IconTile, type IconName } from './Icon';
import { Words } from './Words';

/** About what fits on one line of a small phone, beside Back and one action. */
const LARGE_TITLE_CHARACTERS = 14;
/** The same for spaced capitals, beside two actions. */
const CAPITAL_OVERLINE_CHARACTERS = 16;
/** A header stays in view, so it leaves most of the room to the content. */
const MAX_TEXT_SCALE = 1.4;

export interface PageHeaderProps {
    icon: IconName;
    overline: string;
    title: string;
    subtitle?: string;
    /** Buttons at the end of the header. A phone has room for about two icon buttons. */
    actions?: ReactNode;
}

export function PageHeader(props: PageHeaderProps & { isTab: boolean }): ReactElement {
    const { icon, overline, title, subtitle, actions, isTab } = props;
    const navigation = useAppNavigation();
    const route = useRoute();
    const isWide = useIsWide();
    const isTopLevel = isTab || (isWide && isSectionRoute(route));
    const isLong = !isWide && title.length > LARGE_TITLE_CHARACTERS;
    const isOverlineLong = !isWide && overline.length > CAPITAL_OVERLINE_CHARACTERS;
    const text = { numberOfLines: 2, maxFontSizeMultiplier: MAX_TEXT_SCALE };
    return (
        <View style={styles.header}>
            <View style={styles.end}>
                {isTopLevel ? (
                    <IconTile name={icon} size={HEADER_PT} />
                ) : (
                    <IconButton label="Back" icon="arrow-left" kind="secondary" onPress={navigation.goBack} />
                )}
            </View>
            <View style={styles.words}>
                <Words {...text} size="overline" color="accent" style={isOverlineLong && styles.longOverline}>
                    {overline}
                </Words>
                <Words {...text} role="heading" size={isLong ? 'heading' : 'title'} style={isLong && styles.longTitle}>
                    {title}
                </Words>
                {subtitle !== undefined && (
                    <Words {...text} size="label" color="secondary">
                        {subtitle}
                    </Words>
                )}
            </View>
            <View style={styles.end}>
                {actions}
                {isTopLevel && (
                    <IconButton label="Settings" icon="cog-outline" onPress={() => navigation.navigate('Settings')} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
    words: { flex: 1, justifyContent: 'center', minWidth: 0, minHeight: HEADER_PT },
    // Its first line ends where a large title's does.
    longTitle: { marginTop: type.title.lineHeight - type.heading.lineHeight },
    longOverline: { letterSpacing: 0, textTransform: 'none' },
    end: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: HEADER_PT },
});
