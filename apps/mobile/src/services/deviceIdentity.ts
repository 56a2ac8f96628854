import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceIdentity } from '@stowgate/shared';
import { randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

const FINGERPRINT_KEY = 'fingerprint';

// In this order, because each browser also names those that it grew from.
const BROWSERS = { Edge: /Edg/, Opera: /OPR/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };

async function fingerprint(): Promise<string> {
    const known = await AsyncStorage.getItem(FINGERPRINT_KEY);
    if (known) return known;
    const made = randomUUID();
    await AsyncStorage.setItem(FINGERPRINT_KEY, made);
    return made;
}

function browserName(): string {
    const [browser = 'Browser'] = Object.entries(BROWSERS).find(([, sign]) => sign.test(navigator.userAgent)) ?? [];
    return Device.osName ? `${browser} on ${Device.osName}` : browser;
}

export async function deviceIdentity(): Promise<DeviceIdentity> {
    if (Platform.OS !== 'ios' && Platform.OS !== 'android') {
        return { fingerprint: await fingerprint(), type: 'pc', name: browserName() };
    }
    return {
        fingerprint: await fingerprint(),
        type: Platform.OS,
        name: Device.modelName || 'Phone',
        rooted: await Device.isRootedExperimentalAsync(),
    };
}
