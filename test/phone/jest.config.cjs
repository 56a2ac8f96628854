const path = require('node:path');

const UNCOMPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    '@?expo',
    '@shopify',
    'standard-navigation',
    'react-error-boundary',
    'csv-stringify',
    'p-retry',
    'p-limit',
    'is-network-error',
    'yocto-queue',
];

const project = (platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: path.join(__dirname, '..'),
    roots: ['<rootDir>/phone'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/phone/support/environment.cjs',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/phone/support/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
});

module.exports = {
    projects: [project('ios'), project('android')],
    maxWorkers: Number(process.env.TEST_WORKERS ?? 2),
    testTimeout: 120_000,
    // The Firebase SDKs keep idle connections open after the last test.
    forceExit: true,
};
