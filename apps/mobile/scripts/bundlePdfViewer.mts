import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const VIEWER_DIR = fileURLToPath(new URL('../src/features/files/pdfViewer', import.meta.url));
const PDFJS_DIR = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** The decoders of scanned pages, and the two standard fonts that a system cannot stand in for. */
const RESOURCES = [
    'wasm/jbig2.wasm',
    'wasm/openjpeg.wasm',
    'standard_fonts/FoxitSymbol.pfb',
    'standard_fonts/FoxitDingbats.pfb',
];

/** Builds the PDF viewer as one page that holds all it needs, so that its content policy can forbid every request. */
export async function bundlePdfViewer(): Promise<void> {
    const [worker, style, resources] = await Promise.all([
        bundle(path.join(PDFJS_DIR, 'legacy/build/pdf.worker.mjs')),
        bundle(path.join(VIEWER_DIR, 'viewer.css')),
        encodedResources(),
    ]);
    const script = await bundle(path.join(VIEWER_DIR, 'viewer.ts'), {
        PDF_WORKER_SOURCE: JSON.stringify(worker),
        PDF_RESOURCES: JSON.stringify(resources),
    });
    const policy = [
        "default-src 'none'",
        `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval'`,
        "style-src 'unsafe-inline'",
        'worker-src blob:',
        'img-src blob: data:',
        'font-src data:',
        "base-uri 'none'",
        "form-action 'none'",
    ];
    const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>PDF preview</title>
<style>${style}</style>
<body><script>${script}</script></body>
</html>`;
    await mkdir(path.join(VIEWER_DIR, 'generated'), { recursive: true });
    await writeFile(path.join(VIEWER_DIR, 'generated/viewer.html'), page);
}

async function bundle(entry: string, define: Record<string, string> = {}): Promise<string> {
    const { outputFiles } = await build({
        entryPoints: [entry],
        define,
        bundle: true,
        minify: true,
        write: false,
        target: ['chrome111', 'safari16.4'],
        // The pictures in pdf.js's style sheet belong to editing tools that the preview does not have.
        loader: { '.svg': 'empty', '.gif': 'dataurl' },
        logLevel: 'error',
    });
    return outputFiles.map((file) => file.text).join('');
}

async function encodedResources(): Promise<Record<string, string>> {
    const characterMaps = (await readdir(path.join(PDFJS_DIR, 'cmaps'))).map((name) => `cmaps/${name}`);
    const entries = [...RESOURCES, ...characterMaps].map(
        async (file) => [path.basename(file), await readFile(path.join(PDFJS_DIR, file), 'base64')] as const,
    );
    return Object.fromEntries(await Promise.all(entries));
}
