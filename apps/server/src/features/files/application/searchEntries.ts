import {
    inGroupsOf,
    MAX_SEARCH_HITS,
    nameMatches,
    queryKeysOf,
    type CallInput,
    type CallOutput,
    type SearchHit,
    type User,
} from '@stowgate/shared';
import { FieldPath, type Query } from 'firebase-admin/firestore';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { isFile, parentIdOf, type Entry } from '../domain/entry';
import { MAX_IN_VALUES, Reading } from '../infrastructure/reading';
import { entriesIn, heldRight, livePlace, loadAbove, principalIdsOf } from './standing';

/** One page is usually enough. Their sum is the most that a search reads of one list. */
const PAGE_SIZES = [MAX_SEARCH_HITS + 1, 400, 1500, 3000];
const KEYS_COMPARED = 4;
/** Counting this many matches is billed as one read. */
const COUNT_UP_TO = 1000;

type Entries = Query<Entry, Entry>;
type Found = { entries: Entry[]; sawAll: boolean };

export async function searchEntries(
    { db }: ServerParts,
    { user }: Caller,
    { query }: CallInput<'searchEntries'>,
): Promise<CallOutput<'searchEntries'>> {
    const reading = new Reading(db);
    const lists = inGroupsOf(MAX_IN_VALUES, await visibleRootIds(reading, user)).flatMap((rootIds) =>
        (['folders', 'files'] as const).map((list) =>
            entriesIn(db, list).where('rootId', 'in', rootIds).where('deletedAt', '==', null),
        ),
    );
    const found = await Promise.all(lists.map((list) => search(reading, user, list, query)));
    const entries = found.flatMap((each) => each.entries).sort(inListOrder);
    return {
        hits: entries.slice(0, MAX_SEARCH_HITS).flatMap((entry) => hitFor(reading, user, entry) ?? []),
        more: entries.length > MAX_SEARCH_HITS || found.some(({ sawAll }) => !sawAll),
    };
}

async function visibleRootIds(reading: Reading, user: User): Promise<string[]> {
    const grants = await reading.queryAnyOf(reading.db.folderAccess, 'principalId', principalIdsOf(user));
    const shared = new Set(grants.map(({ folderId }) => folderId));
    return heldRight(reading, user, user.myBoxId) ? [user.myBoxId, ...shared] : [...shared];
}

async function search(reading: Reading, user: User, list: Entries, query: string): Promise<Found> {
    const entries: Entry[] = [];
    let candidates = (await narrowest(list, queryKeysOf(query)))?.orderBy(FieldPath.documentId());
    for (const pageSize of PAGE_SIZES) {
        if (!candidates || entries.length > MAX_SEARCH_HITS) break;
        const page: Entry[] = await reading.query(candidates.limit(pageSize));
        const matches = page.filter(({ name }) => nameMatches(name, query));
        await loadAbove(reading, user, matches);
        entries.push(...matches.filter((entry) => hitFor(reading, user, entry)));
        const last = page[pageSize - 1];
        candidates = last && candidates.startAfter(last.id);
    }
    return { entries, sawAll: !candidates };
}

/** A query can name only one key, so it takes the one that the fewest names have. */
async function narrowest(list: Entries, keys: string[]): Promise<Entries | undefined> {
    const choices = keys
        .toSorted((a, b) => b.length - a.length)
        .slice(0, KEYS_COMPARED)
        .map((key) => list.where('searchKeys', 'array-contains', key));
    if (choices.length < 2) return choices[0];
    const counts = await Promise.all(
        choices.map(async (choice) => (await choice.limit(COUNT_UP_TO).count().get()).data().count),
    );
    return choices[counts.indexOf(Math.min(...counts))];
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
