jest.mock('expo-device', () => ({
    modelName: 'Test phone',
    platformApiLevel: 31,
    isRootedExperimentalAsync: jest.fn(async () => false),
}));
jest.mock('expo-local-authentication', () => ({
    SecurityLevel: { NONE: 0, SECRET: 1 },
    getEnrolledLevelAsync: jest.fn(async () => 1),
    authenticateAsync: jest.fn(async () => ({ success: false, error: 'user_cancel' })),
}));
jest.mock('expo-screen-capture', () => ({
    preventScreenCaptureAsync: jest.fn(async () => undefined),
    allowScreenCaptureAsync: jest.fn(async () => undefined),
    enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
    disableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-secure-store', () => {
    const keychain = new Map();
    return {
        getItemAsync: async (key) => keychain.get(key) ?? null,
        setItemAsync: async (key, value) => void keychain.set(key, value),
        deleteItemAsync: async (key) => void keychain.delete(key),
    };
});
