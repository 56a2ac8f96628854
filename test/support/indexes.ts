import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CACHE_DIR, ROOT_DIR } from '@stowgate/dev/stack/paths';

const USAGE_DIR = path.join(CACHE_DIR, 'index-usage');
const INDEXES_FILE = path.join(ROOT_DIR, 'apps/server/firestore.indexes.json');

/** The emulator enforces no index, but tells which ones production would have needed. */
export async function recordIndexUsage({ firestoreUrl, projectId }) {
    const database = `projects/${projectId}/databases/(default)`;
    const response = await fetch(`${firestoreUrl}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`);
    await mkdir(USAGE_DIR, { recursive: true });
    await writeFile(path.join(USAGE_DIR, `${projectId}.json`), await response.text());
}

export async function forgetIndexUsage() {
    await rm(USAGE_DIR, { recursive: true, force: true });
    await mkdir(USAGE_DIR, { recursive: true });
}

const readJson = async (file) => JSON.parse(await readFile(file, 'utf8'));

/** Fails if a recorded query lacks its index. With DECLARE_INDEXES set, adds the missing ones to the file instead. */
export async function requireDeclaredIndexes() {
    const settings = await readJson(INDEXES_FILE);
    const declared = settings.indexes.map((index) => JSON.stringify(index));
    const usages = await Promise.all((await readdir(USAGE_DIR)).map((file) => readJson(path.join(USAGE_DIR, file))));
    const needed = usages
        .flatMap(({ reports = [] }) => reports)
        .map(({ index }) =>
            JSON.stringify({
                collectionGroup: index.name.split('/').at(-3),
                queryScope: index.queryScope,
                fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
            }),
        );
    const missing = [...new Set(needed)].filter((index) => !declared.includes(index));
    if (missing.length === 0) return;
    if (!process.env.DECLARE_INDEXES) {
        throw new Error(
            `Queries lack these indexes. Run again with DECLARE_INDEXES=1 to add them:\n${missing.join('\n')}`,
        );
    }
    const indexes = [...declared, ...missing].sort().map((index) => JSON.parse(index));
    const { format, resolveConfig } = await import('prettier');
    const style = { ...(await resolveConfig(INDEXES_FILE)), filepath: INDEXES_FILE };
    await writeFile(INDEXES_FILE, await format(JSON.stringify({ ...settings, indexes }), style));
}
