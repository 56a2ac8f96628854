import type { BlobRecord } from '@stowgate/shared';
import type { Query } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import type { ServerParts } from '../../../parts';
import { removeBlob } from './removeBlob';

const PAGE_SIZE = 500;
const REMOVALS_AT_ONCE = 16;

/** Goes by the records alone. Bytes with no record stay, because the database may have been restored. */
export async function sweepBlobs(parts: ServerParts): Promise<void> {
    const dead = parts.db.blobs.where('state', '==', 'dead');
    const failures = [
        ...(await removeAll(parts, dead.where('keepUntil', '==', null))),
        ...(await removeAll(parts, dead.where('keepUntil', '<=', parts.clock.now()).orderBy('keepUntil'))),
    ];
    if (failures.length > 0) throw failures[0];
}

/** One blob that cannot be removed does not hold up the rest, but a whole page of them means that the store is down. */
async function removeAll(parts: ServerParts, query: Query<BlobRecord, BlobRecord>): Promise<unknown[]> {
    const failures: unknown[] = [];
    let page = query.limit(PAGE_SIZE);
    while (failures.length < PAGE_SIZE) {
        const { docs } = await page.get();
        await pLimit(REMOVALS_AT_ONCE).map(docs, (doc) =>
            removeBlob(parts, doc.data()).catch((error: unknown) => failures.push(error)),
        );
        if (docs.length < PAGE_SIZE) break;
        page = page.startAfter(docs.at(-1));
    }
    return failures;
}
