import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CACHE_DIR, ROOT_DIR } from '@stowgate/dev/stack/paths';

const USAGE_DIR = path.join(CACHE_DIR, 'index-usage');
export const INDEXES_FILE = path.join(ROOT_DIR, 'apps/server/firestore.indexes.json');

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

/** The indexes that the recorded queries need and `firestore.indexes.json` lacks, each as a line to paste there. */
export async function missingIndexes(usageDir = USAGE_DIR) {
    const readJson = async (file) => JSON.parse(await readFile(file, 'utf8'));
    const declared = await readJson(INDEXES_FILE);
    const usages = await Promise.all((await readdir(usageDir)).map((file) => readJson(path.join(usageDir, file))));
    const needed = usages
        .flatMap(({ reports = [] }) => reports)
        .map(({ index }) => ({
            collectionGroup: index.name.split('/').at(-3),
            queryScope: index.queryScope,
            fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
        }));
    return [...new Set(needed.filter((index) => !isServed(index, declared)).map((index) => JSON.stringify(index)))];
}

export function isServed(needed, { indexes, fieldOverrides }) {
    const inCollection = (entries) => entries.filter((entry) => entry.collectionGroup === needed.collectionGroup);
    const keysOf = ({ fields }) => fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
    const wanted = keysOf(needed);
    if (wanted.length < 2) {
        const exempt = inCollection(fieldOverrides).map(({ fieldPath }) => fieldPath);
        return needed.fields.every(({ fieldPath }) => !exempt.includes(fieldPath) && !exempt.includes('*'));
    }
    // Firestore merges indexes that end in the same sort field, when between them they cover every equality.
    const usable = inCollection(indexes)
        .map(keysOf)
        .filter((keys) => keys.at(-1) === wanted.at(-1) && keys.every((key) => wanted.includes(key)));
    return wanted.every((key) => usable.flat().includes(key));
}
