import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import QuickLRU from 'quick-lru';

import type { Database } from './database';

const SERIES_REMEMBERED = 1_000;

type ReadAhead = (series: string, work: (db: Database) => Promise<void>) => Promise<void>;

/**
 * Each request of a series reads the same documents, one leading to the next. This remembers which they were, never
 * what they held, so that the next request reads them all afresh in one round trip.
 */
export function createReadAhead(db: Database): ReadAhead {
    const lastAsked = new QuickLRU<string, DocumentReference[]>({ maxSize: SERIES_REMEMBERED });

    async function byPath(refs: DocumentReference[] = []): Promise<Map<string, DocumentSnapshot>> {
        const snapshots = refs.length > 0 ? await db.getAll(...refs) : [];
        return new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot]));
    }

    return async (series, work) => {
        const asked: DocumentReference[] = [];
        let reading: Promise<Map<string, DocumentSnapshot>> | undefined;

        async function getAll(...refs: DocumentReference[]): Promise<DocumentSnapshot[]> {
            asked.push(...refs);
            const unused = await (reading ??= byPath(lastAsked.get(series)));
            const snapshots = refs.flatMap(({ path }) => unused.get(path) ?? []);
            // Whoever asks a second time wants to know what has changed.
            for (const { path } of refs) unused.delete(path);
            return snapshots.length === refs.length ? snapshots : db.getAll(...refs);
        }

        await work({ ...db, getAll });
        lastAsked.set(series, asked);
    };
}
