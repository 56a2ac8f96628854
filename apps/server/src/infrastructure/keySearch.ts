import { MAX_SEARCH_HITS, queryKeysOf } from '@stowgate/shared';
import type { Query, QuerySnapshot } from 'firebase-admin/firestore';

import { countMatches } from './pages';

/** One page is usually enough. Their sum is the most that a search reads of one list. */
const PAGE_SIZES = [MAX_SEARCH_HITS + 1, 400, 1500, 3000];
const KEYS_COMPARED = 4;
/** Counting this many matches is billed as one read. */
const COUNT_UP_TO = 1000;

/** Reads documents whose `searchKeys` may match the query, until `keep` has kept more than a search shows. */
export async function searchByKeys<Stored extends object>(
    list: Query<Stored, Stored>,
    query: string,
    keep: (candidates: Stored[]) => Stored[] | Promise<Stored[]>,
): Promise<{ kept: Stored[]; sawAll: boolean }> {
    const kept: Stored[] = [];
    let candidates = await narrowest(list, queryKeysOf(query));
    for (const pageSize of PAGE_SIZES) {
        if (!candidates || kept.length > MAX_SEARCH_HITS) break;
        const { docs }: QuerySnapshot<Stored, Stored> = await candidates.limit(pageSize).get();
        kept.push(...(await keep(docs.map((candidate) => candidate.data()))));
        const last = docs[pageSize - 1];
        candidates = last && candidates.startAfter(last);
    }
    return { kept, sawAll: !candidates };
}

/** A query can name only one key, so it takes the rarest. Gives nothing where no document has that one. */
async function narrowest<Stored extends object>(
    list: Query<Stored, Stored>,
    keys: string[],
): Promise<Query<Stored, Stored> | undefined> {
    const choices = keys
        .toSorted((a, b) => b.length - a.length)
        .slice(0, KEYS_COMPARED)
        .map((key) => list.where('searchKeys', 'array-contains', key));
    if (choices.length < 2) return choices[0];
    const counts = await Promise.all(choices.map((choice) => countMatches(choice.limit(COUNT_UP_TO))));
    const fewest = Math.min(...counts);
    return fewest > 0 ? choices[counts.indexOf(fewest)] : undefined;
}
