import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../app/navigation/hooks';
import { space } from '../styles/tokens';
import { IconButton } from './Button';
import { IconTile, type IconName } from './Icon';
import { Words } from './Words';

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
    return (
        <View style={styles.header}>
            {isTab ? (
                <IconTile name={icon} size={48} />
            ) : (
                <IconButton label="Back" icon="arrow-left" kind="secondary" onPress={navigation.goBack} />
            )}
            <View style={styles.words}>
                <Words size="overline" color="accent" numberOfLines={1}>
                    {overline}
                </Words>
                <Words role="heading" size="title" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.75}>
                    {title}
                </Words>
                {subtitle !== undefined && (
                    <Words size="label" color="secondary" numberOfLines={2}>
                        {subtitle}
                    </Words>
                )}
            </View>
            <View style={styles.actions}>
                {actions}
                {isTab && (
                    <IconButton label="Settings" icon="cog-outline" onPress={() => navigation.navigate('Settings')} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    words: { flex: 1, minWidth: 0 },
    actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
