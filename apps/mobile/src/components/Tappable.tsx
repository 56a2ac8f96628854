import { useState, type KeyboardEvent, type ReactElement } from 'react';
import {
    Platform,
    Pressable,
    StyleSheet,
    type PressableProps,
    type Role,
    type StyleProp,
    type ViewStyle,
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    style?: StyleProp<ViewStyle>;
    onPress?: () => void;
}

/** The key that presses each of these in a browser, and that React Native for Web leaves unanswered. */
const PRESSING_KEYS: Partial<Record<Role, string>> = {
    switch: ' ',
    radio: ' ',
    checkbox: ' ',
    tab: ' ',
    link: 'Enter',
};

/** Whatever can be pressed shows that it is hovered, pressed or disabled in the same way. */
export function Tappable({ style, role = 'button', onPress, ...props }: TappableProps): ReactElement {
    const [hovered, setHovered] = useState(false);

    function onKeyDown(event: KeyboardEvent): void {
        if (event.key !== PRESSING_KEYS[role] || props.disabled) return;
        event.preventDefault();
        if (!event.repeat) onPress?.();
    }

    return (
        <Pressable
            {...props}
            {...(Platform.OS === 'web' && { onKeyDown })}
            role={role}
            onPress={() => onPress?.()}
            onHoverIn={() => setHovered(true)}
            onHoverOut={() => setHovered(false)}
            style={({ pressed }) => [
                hovered && styles.hovered,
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
