import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DEMO_COMPANY, DEMO_PASSWORD } from '@stowgate/dev/demo/people';
import { AUTH_PROJECT_ID } from '@stowgate/dev/server/settings';
import { ROOT_DIR } from '@stowgate/dev/stack/paths';
import { describe, expect, test } from 'vitest';

const DEV_ONLY_TEXT = [
    DEMO_PASSWORD,
    DEMO_COMPANY.name,
    AUTH_PROJECT_ID,
    'stowgate-dev-master-key',
    'x-dev-client-address',
];
const HERMES_MAGIC = 'c61fbc03c103191f';

const filesIn = (folder) =>
    readdirSync(path.join(ROOT_DIR, folder), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile() && !entry.parentPath.includes('dist/node_modules'))
        .map((entry) => path.join(entry.parentPath, entry.name));

describe.each([
    ['apps/server/dist', 'createFunctions.ts'],
    ['apps/agent/dist', 'client.ts'],
    ['apps/mobile/dist/_expo/static/js/web', 'App.tsx'],
    ['apps/mobile/dist/_expo/static/js/ios', 'App.tsx'],
    ['apps/mobile/dist/_expo/static/js/android', 'App.tsx'],
])('%s', (folder, knownSource) => {
    test('is built from no file of dev/, test/ or bench/', () => {
        const sources = filesIn(folder)
            .filter((file) => file.endsWith('.map'))
            .flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources)
            .filter((source) => !source.includes('node_modules/'));
        expect(sources.map((source) => path.basename(source))).toContain(knownSource);
        expect(sources.filter((source) => /(^|\/)(dev|test|bench)\//.test(source.replace(ROOT_DIR, '')))).toEqual([]);
    });

    test('holds no test login, dev key or dev header', () => {
        const contents = filesIn(folder).map((file) => readFileSync(file));
        expect(DEV_ONLY_TEXT.filter((text) => contents.some((content) => content.includes(text)))).toEqual([]);
    });
});

// Hermes has no compiler for Linux on Arm.
test.runIf(process.platform !== 'linux' || process.arch !== 'arm64').each(['ios', 'android'])(
    'the %s bundle is Hermes bytecode',
    (platform) => {
        const [bundle] = filesIn(`apps/mobile/dist/_expo/static/js/${platform}`).filter((file) =>
            file.endsWith('.hbc'),
        );
        expect(readFileSync(bundle).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    },
);
