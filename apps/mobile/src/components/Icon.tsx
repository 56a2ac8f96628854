import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones, type Tone } from '../styles/tokens';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
    name: IconName;
    size?: number;
}

export function Icon({ name, size = 22, color = colors.secondary }: IconProps & { color?: string }): ReactElement {
    return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}

export function IconTile({ name, size = 40, tone = 'brand' }: IconProps & { tone?: Tone }): ReactElement {
    const { ink, tint } = tones[tone];
    const shape = { width: size, height: size, borderRadius: size * 0.3 };
    return (
        <View style={[styles.tile, shape, { backgroundColor: tint, borderColor: `${ink}33` }]}>
            <Icon name={name} size={Math.round(size * 0.54)} color={ink} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
