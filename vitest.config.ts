import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[]) => ({
    // Loading the server and the Firebase SDKs takes seconds, and each integration file has a stack of its own anyway.
    test: {
        name,
        include,
        isolate: name !== 'integration',
        setupFiles: 'test/support/vitestSetup.ts',
        testTimeout: 120_000,
        hookTimeout: 120_000,
    },
});

export default defineConfig({
    test: {
        maxWorkers: Number(process.env.TEST_WORKERS ?? 2),
        silent: 'passed-only',
        projects: [
            project('unit', ['{apps,packages}/*/src/**/*.test.ts', 'dev/**/*.test.ts']),
            project('integration', ['test/integration/**/*.test.ts']),
            project('faults', ['test/faults/**/*.test.ts']),
            project('s3', ['test/s3/**/*.test.ts']),
            project('deployment', ['test/deployment/**/*.test.ts']),
            project('release', ['test/release/**/*.test.ts']),
        ],
    },
});
