import {
    inGroupsOf,
    MAX_IN_VALUES,
    MAX_SEARCH_HITS,
    nameMatches,
    type CallInput,
    type CallOutput,
    type SearchHit,
    type User,
} from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { searchByKeys } from '../../../infrastructure/keySearch';
import type { ServerParts } from '../../../parts';
import { isFile, parentIdOf, type Entry } from '../domain/entry';
import { Reading } from '../infrastructure/reading';
import { sharedFoldersOf } from './sharedFolders';
import { entriesIn, heldRight, livePlace, loadAbove } from './standing';

export async function searchEntries(
    { db }: ServerParts,
    { user }: Caller,
    { query }: CallInput<'searchEntries'>,
): Promise<CallOutput<'searchEntries'>> {
    const reading = new Reading(db);
    const lists = (await rootsSearchedTogether(reading, user)).flatMap((rootIds) =>
        (['folders', 'files'] as const).map((list) =>
            entriesIn(db, list).where('rootId', 'in', rootIds).where('deletedAt', '==', null),
        ),
    );
    const found = await Promise.all(
        lists.map((list) => searchByKeys(list, query, (page) => hitsAmong(reading, user, page, query))),
    );
    const entries = found.flatMap((each) => each.kept).sort(inListOrder);
    return {
        hits: entries.slice(0, MAX_SEARCH_HITS).flatMap((entry) => hitFor(reading, user, entry) ?? []),
        more: entries.length > MAX_SEARCH_HITS || found.some(({ sawAll }) => !sawAll),
    };
}

/** My Box goes by itself, so that it has its own rarest word, and no shared folder uses up what is read of it. */
async function rootsSearchedTogether(reading: Reading, user: User): Promise<string[][]> {
    const sharedIds = (await sharedFoldersOf(reading, user)).map(({ id }) => id);
    const shared = inGroupsOf(MAX_IN_VALUES, sharedIds);
    return heldRight(reading, user, user.myBoxId) ? [[user.myBoxId], ...shared] : shared;
}

async function hitsAmong(reading: Reading, user: User, candidates: Entry[], query: string): Promise<Entry[]> {
    const matches = candidates.filter(({ name }) => nameMatches(name, query));
    await loadAbove(reading, user, matches);
    return matches.filter((entry) => hitFor(reading, user, entry));
}

/** Null for what lies beneath a folder in Trash, and for the My Box itself. */
function hitFor(reading: Reading, user: User, entry: Entry): SearchHit | null {
    const right = heldRight(reading, user, entry.rootId);
    const parentId = parentIdOf(entry);
    const above = parentId ? livePlace(reading, parentId)?.path : [];
    if (!right || !above || entry.deletedAt || entry.id === user.myBoxId) return null;
    const where = { right, path: above.map(({ id, name }) => ({ id, name })) };
    return isFile(entry) ? { ...where, kind: 'file', file: entry } : { ...where, kind: 'folder', folder: entry };
}

function inListOrder(a: Entry, b: Entry): number {
    return Number(isFile(a)) - Number(isFile(b)) || Buffer.compare(Buffer.from(a.sortKey), Buffer.from(b.sortKey));
}
