import '../support/quiet';

import path from 'node:path';

import { defineConfig } from '@playwright/test';
import { CACHE_DIR } from '@stowgate/dev/stack/paths';
import { requireProgram } from '@stowgate/dev/stack/prerequisites';

export default defineConfig({
    testMatch: '**/*.spec.ts',
    outputDir: path.join(CACHE_DIR, 'playwright'),
    reporter: 'list',
    workers: Number(process.env.TEST_WORKERS ?? 2),
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        viewport: { width: 390, height: 844 },
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: requireProgram('chromium'),
            // No name but localhost resolves, so nothing leaves loopback.
            args: [
                '--disable-gpu',
                '--disable-quic',
                '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
            ],
        },
    },
});
