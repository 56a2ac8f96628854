import type { PressableProps, Role } from 'react-native';

/** A phone answers a keyboard by itself. */
export function keyboardProps(_role: Role, _props: PressableProps, _onPress: (() => void) | undefined): object {
    return {};
}
