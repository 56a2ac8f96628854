import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceIdentity } from '@stowgate/shared';
import { randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

const FINGERPRINT_KEY = 'fingerprint';

async function fingerprint(): Promise<string> {
    const known = await AsyncStorage.getItem(FINGERPRINT_KEY);
    if (known) return known;
    const made = randomUUID();
    await AsyncStorage.setItem(FINGERPRINT_KEY, made);
    return made;
}

export async function deviceIdentity(): Promise<DeviceIdentity> {
    if (Platform.OS !== 'ios' && Platform.OS !== 'android') {
        return { fingerprint: await fingerprint(), type: 'pc', name: `Browser on ${Device.osName ?? 'a computer'}` };
    }
    return {
        fingerprint: await fingerprint(),
        type: Platform.OS,
        name: Device.modelName ?? 'Phone',
        rooted: await Device.isRootedExperimentalAsync(),
    };
}
