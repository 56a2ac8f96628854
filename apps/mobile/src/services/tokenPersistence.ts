import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

declare module 'firebase/auth' {
    // The React Native build exports this, but the package's type declarations leave it out.
    export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

// Background transfers need the token while the phone is locked. It never goes into a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The secure store takes no colons in a key.
const storeKey = (key: string): string => key.replace(/[^\w.-]/g, '_');

// The iOS keychain outlives the app, but the app lock's state does not. Without this mark, which goes with the app,
// whoever holds an unlocked phone could reinstall Stowgate and find it signed in and open.
const markOf = (key: string): string => `savedByThisInstall:${key}`;

export const tokenPersistence: Persistence = getReactNativePersistence({
    async getItem(key) {
        if (await AsyncStorage.getItem(markOf(key))) return SecureStore.getItemAsync(storeKey(key), OPTIONS);
        await SecureStore.deleteItemAsync(storeKey(key), OPTIONS);
        return null;
    },
    async setItem(key, value) {
        await SecureStore.setItemAsync(storeKey(key), value, OPTIONS);
        await AsyncStorage.setItem(markOf(key), 'yes');
    },
    removeItem: (key) => SecureStore.deleteItemAsync(storeKey(key), OPTIONS),
});
