import type { QuerySpec } from '@stowgate/client';
import type { CollectionName, DocumentOf, Refusal } from '@stowgate/shared';
import { useState } from 'react';

import { useLiveRows, type LiveRows } from './liveRows';

const FIRST_PAGE_ROWS = 50;

export interface PagedRows<Row> extends LiveRows<Row> {
    /** Undefined once every row is loaded. */
    loadMore: (() => void) | undefined;
}

export interface LiveDocument<Stored> {
    /** Undefined while loading, and null when there is no such document. */
    document: Stored | null | undefined;
    error: Refusal | null;
    retry: () => void;
}

/** Pass null while there is nothing to ask for. */
export function useLiveQuery<Name extends CollectionName>(spec: QuerySpec<Name> | null): LiveRows<DocumentOf<Name>> {
    return useLiveRows(
        spec && {
            collection: spec.collection,
            key: JSON.stringify([spec.collection, spec.where]),
            extent: JSON.stringify([spec.orderBy, spec.limit]),
            watch: (client, watcher) => client.watchQuery(spec, watcher),
        },
    );
}

/** Each page doubles the one listener's limit, so the whole list stays live and is read at most about twice over. */
export function usePagedQuery<Name extends CollectionName>(spec: QuerySpec<Name> | null): PagedRows<DocumentOf<Name>> {
    const key = JSON.stringify(spec);
    const [grown, setGrown] = useState({ key, limit: FIRST_PAGE_ROWS });
    const limit = grown.key === key ? grown.limit : FIRST_PAGE_ROWS;
    const live = useLiveQuery(spec && { ...spec, limit });
    const isFull = live.rows !== null && live.rows.length >= limit;
    return { ...live, loadMore: isFull ? () => setGrown({ key, limit: limit * 2 }) : undefined };
}

export function useLiveDocument<Name extends CollectionName>(
    collection: Name,
    id: string | null | undefined,
): LiveDocument<DocumentOf<Name>> {
    const { rows, error, retry } = useLiveRows<Name>(
        id
            ? {
                  collection,
                  key: `${collection}/${id}`,
                  watch: (client, watcher) =>
                      client.watchDocument(collection, id, {
                          next: (document) => watcher.next(document ? [document] : []),
                          error: watcher.error,
                      }),
              }
            : null,
    );
    return { document: rows ? (rows[0] ?? null) : undefined, error, retry };
}
