import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

// Bundled CommonJS packages expect these, which a module lacks.
const BANNER = `#!/usr/bin/env node
import { createRequire as createNodeRequire } from 'node:module';
const require = createNodeRequire(import.meta.url);
const { dirname: __dirname, filename: __filename } = import.meta;`;

/** Writes the whole agent as one file that needs nothing but Node, with its source map beside it. */
export async function bundleAgent(outfile: string): Promise<void> {
    await build({
        entryPoints: [fileURLToPath(new URL('../src/main.ts', import.meta.url))],
        outfile,
        bundle: true,
        minify: true,
        sourcemap: 'external',
        platform: 'node',
        format: 'esm',
        target: 'node20',
        banner: { js: BANNER },
        logLevel: 'error',
    });
}
