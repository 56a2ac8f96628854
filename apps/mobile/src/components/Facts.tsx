import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../styles/tokens';
import { useIsTextLarge } from '../styles/useIsTextLarge';
import { Words } from './Words';

/** Labels with their values, such as a file's metadata. A fact without a value is left out. */
export function Facts({ facts }: { facts: Record<string, string | null | undefined> }): ReactElement {
    const known = Object.entries(facts).filter(([, value]) => value);
    const inColumns = !useIsTextLarge();
    return (
        <View style={styles.list}>
            {known.map(([label, value]) => (
                <View key={label} style={inColumns && styles.fact}>
                    <Words size="label" color="secondary" style={inColumns && styles.label}>
                        {label}
                    </Words>
                    <Words size="label" selectable style={inColumns && styles.value}>
                        {value}
                    </Words>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: 10 },
    fact: { flexDirection: 'row', gap: space.sm },
    label: { width: '31%' },
    value: { flex: 1 },
});
