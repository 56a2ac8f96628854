import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { colors, radius, space, TOUCH_TARGET_PT } from '../../styles/tokens';
import { useWidthScale } from '../../styles/useIsWide';
import { useAccount } from '../state/account';
import { SCREENS, TABS, useAllowed } from './destinations';
import { useAppNavigation } from './hooks';

const BAR_PT = 248;

interface SideBarProps {
    /** The open tab and each screen above it. The last of them that the bar lists is marked. */
    trail: string[];
    onOpenSection: (name: string) => void;
}

export function SideBar({ trail, onOpenSection }: SideBarProps): ReactElement {
    const { user, company } = useAccount();
    const { dispatch } = useAppNavigation();
    const tabs = useAllowed(TABS);
    const sections = useAllowed(SCREENS).flatMap(({ consoleEntry, name, title }) =>
        consoleEntry ? [{ name, title, icon: consoleEntry.icon }] : [],
    );
    const active = trail.findLast((step) => [...tabs, ...sections].some(({ name }) => name === step)) ?? tabs[0]?.name;
    const bar = [styles.bar, { width: BAR_PT * useWidthScale() }];

    return (
        <SafeAreaView role="navigation" aria-label="Main" edges={['top', 'bottom', 'left']} style={bar}>
            <View style={styles.brand}>
                <Logo size={36} />
                <Words size="heading">Stowgate</Words>
            </View>
            <ScrollView>
                <View role="tablist" aria-orientation="vertical" style={styles.items}>
                    {tabs.map(({ name, title, icon }) => (
                        <Item
                            key={name}
                            {...{ title, icon }}
                            selected={name === active}
                            onPress={() => dispatch(StackActions.popTo('Home', { screen: name }))}
                        />
                    ))}
                    {sections.map(({ name, ...section }) => (
                        <Item
                            key={name}
                            {...section}
                            nested
                            selected={name === active}
                            onPress={() => onOpenSection(name)}
                        />
                    ))}
                </View>
            </ScrollView>
            <View style={styles.who}>
                <Words size="label" bold numberOfLines={1}>
                    {user.name}
                </Words>
                <Words size="caption" color="secondary" numberOfLines={1}>
                    {company.name}
                </Words>
            </View>
        </SafeAreaView>
    );
}

interface ItemProps {
    title: string;
    icon: IconName;
    selected: boolean;
    nested?: boolean;
    onPress: () => void;
}

function Item({ title, icon, selected, nested, onPress }: ItemProps): ReactElement {
    return (
        <Tappable
            role="tab"
            aria-label={title}
            aria-selected={selected}
            onPress={onPress}
            style={[styles.item, nested && styles.nested, selected && styles.selected]}
        >
            <Icon name={icon} size={nested ? 18 : 22} color={selected ? colors.brandBright : colors.secondary} />
            <Words
                size={nested ? 'label' : 'body'}
                bold={selected}
                color={selected ? 'text' : 'secondary'}
                style={styles.title}
            >
                {title}
            </Words>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    bar: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.inset },
    brand: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: space.lg },
    items: { gap: space.xxs, paddingHorizontal: 12 },
    item: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: TOUCH_TARGET_PT,
        paddingHorizontal: 12,
        borderRadius: radius.md,
    },
    title: { flex: 1 },
    nested: { marginLeft: space.md },
    selected: { backgroundColor: colors.brandTint },
    who: { paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.border },
});
