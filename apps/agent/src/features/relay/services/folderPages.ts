import type { Stats } from 'node:fs';
import { lstat, readdir } from 'node:fs/promises';
import path from 'node:path';

import { nameKeyOf, PC_PAGE_ENTRIES, sortKeyOf, type ListQuestion, type PcEntry, type PcPage } from '@stowgate/shared';
import pLimit from 'p-limit';

import { isOfferedName } from '../domain/offering';
import { notOffered, type Drives, type Place } from './drives';

const LINKS_AT_ONCE = 32;
const NAMES_KEPT_MS = 60_000;

type Named = Pick<PcEntry, 'name' | 'kind'>;

interface Found extends Named {
    realPath: string;
    order: string;
}

/** A first page reads the folder's names afresh, and later pages reuse them. Only a page's own entries are measured. */
export function createFolderPages(drives: Drives): (question: ListQuestion) => Promise<PcPage> {
    let last: { pcPath: string; found: Found[] } | undefined;
    const expiry = setTimeout(() => (last = undefined), NAMES_KEPT_MS);

    async function read(pcPath: string): Promise<Found[]> {
        if (pcPath !== '') return readFolder(drives, await drives.locate(pcPath));
        return (await drives.list()).map(({ name, realRoot }) => foundAt(realRoot, { name, kind: 'drive' }));
    }

    return async ({ path: pcPath, filter, after }) => {
        const found = after && last?.pcPath === pcPath ? last.found : await read(pcPath);
        last = { pcPath, found };
        expiry.refresh();
        const sought = nameKeyOf(filter);
        const matching = sought === '' ? found : found.filter(({ name }) => nameKeyOf(name).includes(sought));
        const passed = after ? orderOf(after) : '';
        const rest = matching.filter(({ order }) => order > passed);
        const page = rest.slice(0, PC_PAGE_ENTRIES);
        const end = rest.length > page.length ? page.at(-1) : undefined;
        return {
            entries: (await Promise.all(page.map(measure))).flat(),
            total: matching.length,
            next: end ? { name: end.name, kind: end.kind } : null,
        };
    };
}

async function readFolder(drives: Drives, folder: Place): Promise<Found[]> {
    if (!(await lstat(folder.realPath)).isDirectory()) throw notOffered();

    async function follow(name: string): Promise<Found[]> {
        const place = await drives.descend(folder, [name]);
        const kind = place && kindOf(await lstat(place.realPath).catch(() => null));
        return place && kind ? [foundAt(place.realPath, { name, kind })] : [];
    }

    const entries = await readdir(folder.realPath, { withFileTypes: true });
    const visible = entries.filter(({ name }) => isOfferedName(name, process.platform));
    const files = visible
        .filter((entry) => entry.isFile())
        .map(({ name }) => foundAt(path.join(folder.realPath, name), { name, kind: 'file' }));
    // A link may lead anywhere, and a folder may be one of those that are withheld.
    const doubtful = visible.filter((entry) => !entry.isFile());
    const followed = await pLimit(LINKS_AT_ONCE).map(doubtful, ({ name }) => follow(name));
    return files.concat(followed.flat()).sort((a, b) => (a.order < b.order ? -1 : 1));
}

/** Gives nothing for an entry that has gone since its name was read. */
async function measure({ name, kind, realPath }: Found): Promise<PcEntry[]> {
    const stats = await lstat(realPath).catch(() => null);
    return stats ? [{ name, kind, sizeBytes: kind === 'file' ? stats.size : 0, modifiedMs: stats.mtimeMs }] : [];
}

function kindOf(entry: Stats | null): 'folder' | 'file' | null {
    if (entry?.isDirectory()) return 'folder';
    return entry?.isFile() ? 'file' : null;
}

function foundAt(realPath: string, named: Named): Found {
    return { ...named, realPath, order: orderOf(named) };
}

function orderOf({ name, kind }: Named): string {
    return [kind === 'file' ? 1 : 0, sortKeyOf(name), name].join('\0');
}
