import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['test/**', '**/*.test.ts', 'vitest.config.ts'];
const SOURCE = ['{apps,packages,dev,bench}/**/*.{ts,tsx,mts}'];

// A feature may import only those before it.
const FEATURE_ORDER = {
    'apps/server': 'audit policy user mfa session blobs files transfers links relay admin userImport reports',
    'apps/mobile': 'auth mfa security transfers links files pcs settings console audit userImport',
};

const featureZones = Object.entries(FEATURE_ORDER).flatMap(([app, order]) => {
    const folders = order.split(' ').map((feature) => `${app}/src/features/${feature}`);
    return folders.slice(0, -1).map((target, index) => ({ target, from: folders.slice(index + 1) }));
});

const layerZones = [
    { target: ['apps', 'packages'], from: ['dev', 'test', 'bench'] },
    { target: 'apps/server/src/infrastructure', from: 'apps/server/src/features' },
    {
        target: ['components', 'services', 'styles'].map((layer) => `apps/mobile/src/${layer}`),
        from: 'apps/mobile/src/features',
    },
];

const REACT = ['react', 'react-*', 'expo', 'expo-*'];
const FIREBASE = ['firebase', 'firebase-*'];
const NODE = ['node:*'];
const workspacesBut = (...allowed) => ['@stowgate/*', ...allowed.map((name) => `!@stowgate/${name}`)];
const forbid = (folder, group) => ({
    files: [`${folder}/src/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
});

export default defineConfig(
    globalIgnores(['**/{dist,generated,.cache,.dev,.expo,ios,android}/']),
    js.configs.recommended,
    expo,
    typescript.configs.recommended,
    {
        settings: { 'import/ignore': ['node_modules'] },
        rules: {
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            'import/no-restricted-paths': ['error', { zones: [...featureZones, ...layerZones] }],
            // The compiler and Knip check these, and far faster.
            ...Object.fromEntries(
                [
                    'named',
                    'namespace',
                    'default',
                    'export',
                    'no-unresolved',
                    'no-named-as-default',
                    'no-named-as-default-member',
                ].map((rule) => [`import/${rule}`, 'off']),
            ),
        },
    },
    {
        files: SOURCE,
        ignores: TESTS,
        languageOptions: { parserOptions: { project: ['tsconfig.json', 'apps/mobile/tsconfig.json'] } },
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-floating-promises': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/no-unsafe-assignment': 'error',
            '@typescript-eslint/no-unsafe-member-access': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
        },
    },
    forbid('packages/shared', [...REACT, ...FIREBASE, ...NODE, ...workspacesBut()]),
    forbid('packages/client', [...REACT, ...NODE, ...workspacesBut('shared')]),
    forbid('apps/mobile', [...NODE, ...workspacesBut('shared', 'client')]),
    forbid('apps/agent', [...REACT, ...workspacesBut('shared', 'client')]),
    forbid('apps/server', [...REACT, ...workspacesBut('shared')]),
    // Playwright reads a fixture's needs from its first parameter, which must be a pattern even when empty.
    { files: TESTS, rules: { 'no-empty-pattern': 'off' } },
    {
        files: ['**/*.cjs'],
        languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
);
