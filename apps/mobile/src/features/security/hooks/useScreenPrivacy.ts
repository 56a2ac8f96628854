import { platformApiLevel } from 'expo-device';
import {
    allowScreenCaptureAsync,
    disableAppSwitcherProtectionAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useAccount } from '../../../app/state/account';
import { asRefusal } from '../../../app/state/errors';

const FULL_BLUR = 1;
const ANDROID_13 = 33;

const secureWindow = (reason: string): void => void preventScreenCaptureAsync(reason).catch(asRefusal);
const releaseWindow = (reason: string): void => void allowScreenCaptureAsync(reason).catch(asRefusal);

function blurInSwitcher(): () => void {
    enableAppSwitcherProtectionAsync(FULL_BLUR).catch(asRefusal);
    return () => void disableAppSwitcherProtectionAsync().catch(asRefusal);
}

/** From Android 13 the `withPrivateRecents` plugin sees to it. Before that only a secure window is not pictured. */
function secureWhileUnfocused(): () => void {
    const subscriptions = [
        AppState.addEventListener('blur', () => secureWindow('switcher')),
        AppState.addEventListener('focus', () => releaseWindow('switcher')),
    ];
    return () => {
        for (const subscription of subscriptions) subscription.remove();
        releaseWindow('switcher');
    };
}

/** The request fails while the app has no window on the screen, so it is made again whenever the app comes forward. */
function secureByPolicy(): () => void {
    secureWindow('policy');
    const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') secureWindow('policy');
    });
    return () => {
        subscription.remove();
        releaseWindow('policy');
    };
}

/** The system may picture the app for its switcher before a cover can be drawn, so it is told natively too. */
export function useScreenPrivacy(): void {
    const { blockScreenshots } = useAccount().company;

    useEffect(() => {
        if (Platform.OS === 'ios') return blurInSwitcher();
        return (platformApiLevel ?? 0) < ANDROID_13 ? secureWhileUnfocused() : undefined;
    }, []);

    useEffect(() => (blockScreenshots ? secureByPolicy() : undefined), [blockScreenshots]);
}
