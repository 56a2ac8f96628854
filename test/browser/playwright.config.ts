import '../support/quiet';

import path from 'node:path';

import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '@stowgate/dev/stack/chromium';
import { CACHE_DIR } from '@stowgate/dev/stack/paths';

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
        launchOptions: chromiumOptions(),
    },
});
