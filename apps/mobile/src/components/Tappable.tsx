import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { keyboardProps } from './keyboardProps';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    style?: StyleProp<ViewStyle>;
    onPress?: () => void;
}

/** Whatever can be pressed shows that it is hovered, pressed or disabled in the same way. */
export function Tappable({ style, role = 'button', onPress, ...props }: TappableProps): ReactElement {
    const [hovered, setHovered] = useState(false);
    return (
        <Pressable
            {...props}
            {...keyboardProps(role, props, onPress)}
            role={role}
            onPress={() => onPress?.()}
            // `onHoverIn` would end over a button inside this one, and a table's row has several.
            onPointerEnter={() => setHovered(true)}
            onPointerLeave={() => setHovered(false)}
            style={({ pressed }) => [
                hovered && !props.disabled && styles.hovered,
                style,
                pressed && styles.pressed,
                props.disabled && styles.disabled,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    hovered: { backgroundColor: 'rgba(143, 196, 255, 0.07)' },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.5 },
});
