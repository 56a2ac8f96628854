import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { colors, radius, shadows, space } from '../../styles/tokens';
import type { TabEntry } from '../feature';

interface TabBarProps {
    tabs: TabEntry[];
    active: string | undefined;
    onSelect: (name: string) => void;
}

export function TabBar({ tabs, active, onSelect }: TabBarProps): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return (
        <View role="navigation" aria-label="Main" style={[styles.dock, { paddingBottom: bottom + space.sm }]}>
            <View role="tablist" style={styles.bar}>
                {tabs.map(({ name, title, icon }) => {
                    const selected = name === active;
                    return (
                        <Tappable
                            key={name}
                            role="tab"
                            aria-label={title}
                            aria-selected={selected}
                            onPress={() => onSelect(name)}
                            style={styles.tab}
                        >
                            <View style={[styles.pill, selected && styles.pillSelected]}>
                                <Icon name={icon} color={selected ? colors.brandBright : colors.secondary} />
                            </View>
                            <Words
                                size="caption"
                                bold={selected}
                                color={selected ? 'text' : 'secondary'}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.3}
                            >
                                {title}
                            </Words>
                        </Tappable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    dock: { paddingHorizontal: space.md, paddingTop: space.xs },
    bar: {
        flexDirection: 'row',
        padding: space.xs,
        borderRadius: radius.xl,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
        boxShadow: shadows.floating,
    },
    tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.xs, borderRadius: radius.lg },
    pill: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    pillSelected: { backgroundColor: colors.brandTint },
});
