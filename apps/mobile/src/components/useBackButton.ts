import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back from the navigator while `onBack` is given. The latest to take it wins, so keep it stable. */
export function useBackButton(onBack: (() => void) | null): void {
    useEffect(() => {
        if (!onBack || Platform.OS !== 'android') return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [onBack]);
}
