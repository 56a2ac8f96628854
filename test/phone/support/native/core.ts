jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-sqlite/kv-store', () => {
    const items = new Map();
    return {
        __esModule: true,
        default: {
            getItem: async (key) => items.get(key) ?? null,
            setItem: async (key, value) => void items.set(key, value),
            clear: async () => items.clear(),
        },
    };
});
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => undefined }) }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-crypto', () => {
    const { createHash, randomUUID } = jest.requireActual('node:crypto');
    return {
        randomUUID,
        CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
        digest: async (_algorithm, bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
    };
});
// FlashList draws nothing until a native layout pass has measured it.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.requireActual('react-native').View,
    DateTimePickerAndroid: { open: jest.fn() },
}));
