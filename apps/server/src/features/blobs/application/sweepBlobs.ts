import type { BlobRecord } from '@stowgate/shared';
import type { Query } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { pagesOf } from '../../../infrastructure/pages';
import type { ServerParts } from '../../../parts';
import { removeBlob } from './removeBlob';

const REMOVALS_AT_ONCE = 16;
/** One blob that cannot be removed does not hold up the rest, but this many mean that the store is down. */
const MAX_FAILURES = 500;

/** Goes by the records alone. Bytes with no record stay, because the database may have been restored. */
export async function sweepBlobs(parts: ServerParts): Promise<void> {
    const dead = parts.db.blobs.where('state', '==', 'dead');
    const failures = [
        ...(await removeAll(parts, dead.where('keepUntil', '==', null))),
        ...(await removeAll(parts, dead.where('keepUntil', '<=', parts.clock.now()).orderBy('keepUntil'))),
    ];
    if (failures.length > 0) throw failures[0];
}

async function removeAll(parts: ServerParts, query: Query<BlobRecord, BlobRecord>): Promise<unknown[]> {
    const failures: unknown[] = [];
    for await (const { docs } of pagesOf(query)) {
        await pLimit(REMOVALS_AT_ONCE).map(docs, (doc) =>
            removeBlob(parts, doc.data()).catch((error: unknown) => failures.push(error)),
        );
        if (failures.length >= MAX_FAILURES) break;
    }
    return failures;
}
