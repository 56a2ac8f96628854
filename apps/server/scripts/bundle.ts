import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';
import { z } from 'zod';

export const SERVER_DIR = fileURLToPath(new URL('..', import.meta.url));

const manifestSchema = z.object({ version: z.string(), dependencies: z.record(z.string(), z.string()) });
const lockSchema = z.object({ packages: z.record(z.string(), z.object({ version: z.string().optional() })) });

/** Builds what runs outside the server's bundle: `*.browser.ts` and `*.css` for browsers, `*.worker.ts` for threads. */
export async function bundleAssets(outdir: string): Promise<void> {
    const sourceDir = path.join(SERVER_DIR, 'src');
    const files = (await readdir(sourceDir, { recursive: true })).map((file) => path.join(sourceDir, file));
    const matching = (pattern: RegExp): string[] => files.filter((file) => pattern.test(file));
    const common = { outdir, bundle: true, entryNames: '[name]', logLevel: 'error' } as const;
    await Promise.all([
        build({ ...common, entryPoints: matching(/\.(browser\.ts|css)$/), minify: true, target: 'es2022' }),
        // A second, bundled copy of piscina could not hand buffers back without copying them.
        build({
            ...common,
            entryPoints: matching(/\.worker\.ts$/),
            platform: 'node',
            external: ['piscina'],
            outExtension: { '.js': '.cjs' },
        }),
    ]);
}

/** Writes a folder that a deploy can upload alone: our code in one file an entry, and the packages to install. */
export async function bundleServer(entryPoints: { index: string; operator?: string }, outdir: string): Promise<void> {
    const manifest = manifestSchema.parse(await readJson('package.json'));
    const { '@stowgate/shared': _inlined, ...dependencies } = manifest.dependencies;
    await build({
        entryPoints,
        outdir,
        bundle: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        sourcemap: true,
        external: Object.keys(dependencies),
        logLevel: 'error',
    });
    await bundleAssets(path.join(outdir, 'assets'));
    const deployed = {
        name: 'stowgate-server',
        version: manifest.version,
        private: true,
        type: 'module',
        main: 'index.js',
        engines: { node: '22' },
        dependencies: await lockedVersions(Object.keys(dependencies)),
        // Later releases of these two do not load on Node 20, where the operator's commands may run.
        overrides: { '@firebase/database-compat': '2.1.7', '@firebase/database-types': '1.0.22' },
    };
    await writeFile(path.join(outdir, 'package.json'), `${JSON.stringify(deployed, null, 4)}\n`);
}

/** The workspaces' lockfile cannot go with the folder, and a range would deploy releases that no test has met. */
async function lockedVersions(names: string[]): Promise<Record<string, string | undefined>> {
    const { packages } = lockSchema.parse(await readJson('../../package-lock.json'));
    const versionOf = (name: string): string | undefined =>
        (packages[`apps/server/node_modules/${name}`] ?? packages[`node_modules/${name}`])?.version;
    return Object.fromEntries(names.map((name) => [name, versionOf(name)]));
}

async function readJson(file: string): Promise<unknown> {
    return JSON.parse(await readFile(path.join(SERVER_DIR, file), 'utf8'));
}
