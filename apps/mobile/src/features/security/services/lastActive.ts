import AsyncStorage from '@react-native-async-storage/async-storage';

// Stored, so that idle time runs while the app is closed, and so that a browser's tabs share it.
const KEY = 'lastActiveAt';

/** Nothing is stored yet in a session that has just begun. */
export async function readLastActive(): Promise<number> {
    return Number((await AsyncStorage.getItem(KEY)) ?? Date.now());
}

export function saveLastActive(at: number): Promise<void> {
    return AsyncStorage.setItem(KEY, String(at));
}

export function forgetLastActive(): Promise<void> {
    return AsyncStorage.removeItem(KEY);
}
