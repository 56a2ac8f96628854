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

export const tokenPersistence: Persistence = getReactNativePersistence({
    getItem: (key) => SecureStore.getItemAsync(storeKey(key), OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(storeKey(key), value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(storeKey(key), OPTIONS),
});
