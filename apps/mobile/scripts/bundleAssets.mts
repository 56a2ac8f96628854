import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import { bundlePdfViewer } from './bundlePdfViewer.mts';

const SOURCE_DIR = fileURLToPath(new URL('../src', import.meta.url));

/** Builds what runs outside Metro's bundle. Each `*.worker.ts` is served at `/generated/<name>.worker.js`. */
export async function bundleAppAssets(projectDir: string): Promise<void> {
    const workers = (await readdir(SOURCE_DIR, { recursive: true })).filter((file) => file.endsWith('.worker.ts'));
    await build({
        entryPoints: workers.map((file) => path.join(SOURCE_DIR, file)),
        outdir: path.join(projectDir, 'public/generated'),
        entryNames: '[name]',
        bundle: true,
        minify: true,
        logLevel: 'error',
    });
    await bundlePdfViewer();
}
