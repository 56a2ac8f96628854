import type { Query } from 'firebase-admin/firestore';

import declared from '../../../firestore.indexes.json' with { type: 'json' };
import { lacksIndex } from '../../infrastructure/contention';
import type { ServerParts } from '../../parts';

interface Index {
    collectionGroup: string;
    fields: { fieldPath: string; order?: string }[];
}

export async function checkIndexes({ db }: ServerParts): Promise<string> {
    const indexes: Index[] = declared.indexes;
    const missing: string[] = [];
    await Promise.all(
        indexes.map(async ({ collectionGroup, fields }) => {
            try {
                await queryNeeding(db.firestore.collection(collectionGroup), fields).select().limit(1).get();
            } catch (error) {
                if (!lacksIndex(error)) throw error;
                missing.push(`${collectionGroup} (${fields.map(({ fieldPath }) => fieldPath).join(', ')})`);
            }
        }),
    );
    if (missing.length > 0) throw new Error(`Missing, or still being built: ${missing.sort().join('; ')}`);
    return `all ${indexes.length} answer a query`;
}

/** A field with no order is an array, which can only follow fields that are compared for equality. */
function queryNeeding(collection: Query, fields: Index['fields']): Query {
    const hasArray = fields.some(({ order }) => !order);
    return fields.reduce(
        (query, { fieldPath, order }) =>
            hasArray
                ? query.where(fieldPath, order ? '==' : 'array-contains', '')
                : query.orderBy(fieldPath, order === 'ASCENDING' ? 'asc' : 'desc'),
        collection,
    );
}
