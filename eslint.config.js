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

const REACT = ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo'];
const FIREBASE = ['firebase', 'firebase-*', '@firebase'];

const WORKSPACES = {
    'packages/shared': { uses: [], never: [...REACT, ...FIREBASE] },
    'packages/client': { uses: ['shared'], never: REACT },
    'apps/mobile': { uses: ['shared', 'client'], never: [] },
    'apps/agent': { uses: ['shared', 'client'], never: REACT, onNode: true },
    'apps/server': { uses: ['shared'], never: REACT, onNode: true },
};

// Zones stop a relative path into another workspace, and patterns stop its name.
const workspaceZones = Object.entries(WORKSPACES).map(([target, { uses }]) => ({
    target,
    from: Object.keys(WORKSPACES).filter((other) => other !== target && !uses.includes(other.split('/')[1])),
}));

const workspaceRules = Object.entries(WORKSPACES).map(([folder, { uses, never, onNode }]) => {
    const group = [...never, '@stowgate/*', ...uses.map((name) => `!@stowgate/${name}`)];
    return {
        files: [`${folder}/src/**`, `${folder}/index.ts`],
        ignores: TESTS,
        rules: {
            'no-restricted-imports': ['error', { patterns: [{ group }] }],
            'import/no-nodejs-modules': onNode ? 'off' : 'error',
        },
    };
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
            'import/no-restricted-paths': ['error', { zones: [...workspaceZones, ...featureZones, ...layerZones] }],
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
    workspaceRules,
    // Playwright reads a fixture's needs from its first parameter, which must be a pattern even when empty.
    { files: TESTS, rules: { 'no-empty-pattern': 'off' } },
    {
        files: ['**/*.cjs'],
        languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
);
