import type { Client, Unsubscribe, Watcher } from '@stowgate/client';
import { parseDocument, Refusal, type CollectionName, type DocumentOf } from '@stowgate/shared';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useClient, useOnline, useServices } from './services';

export interface LiveRows<Row> {
    /** Null until the server or the cache has answered. */
    rows: Row[] | null;
    error: Refusal | null;
    retry: () => void;
}

interface RowSource<Name extends CollectionName> {
    collection: Name;
    /** Names the list, in the cache too. Rows are dropped when it changes. */
    key: string;
    /** Listens again when this changes, and keeps showing the rows meanwhile. */
    extent?: string;
    watch: (client: Client, watcher: Watcher<DocumentOf<Name>[]>) => Unsubscribe;
}

type Answer<Row> = Pick<LiveRows<Row>, 'rows' | 'error'> & { key: string };

const UNREACHABLE = new Refusal('unreachable');

/** Cached rows at once, then the server's, for as long as the component is mounted. */
export function useLiveRows<Name extends CollectionName>(source: RowSource<Name> | null): LiveRows<DocumentOf<Name>> {
    const client = useClient();
    const online = useOnline();
    const { listCache } = useServices();
    const [answer, setAnswer] = useState<Answer<DocumentOf<Name>> | null>(null);
    const [attempt, setAttempt] = useState(0);
    const retry = useCallback(() => setAttempt((count) => count + 1), []);

    const listen = useEffectEvent((): Unsubscribe | undefined => {
        const session = client.session.get();
        if (!source || session.phase !== 'signedIn') return undefined;
        const { key, collection } = source;
        let wantsCache = answer?.key !== key;
        let stopAwaitingNetwork: Unsubscribe | undefined;
        // Nothing may be cached once the session has ended, or it would outlive the wipe.
        const remember = (rows: unknown[] | null): void => {
            if (client.session.get() === session) listCache.write(session.userId, key, rows);
        };

        listCache
            .read(session.userId, key)
            .then((cached) => {
                if (!cached || !wantsCache) return;
                setAnswer({ key, rows: cached.map((row) => parseDocument(collection, row)), error: null });
            })
            // Rows that this version cannot read are as good as none.
            .catch(() => undefined);

        const stop = source.watch(client, {
            next(rows) {
                wantsCache = false;
                setAnswer({ key, rows, error: null });
                remember(rows);
            },
            error(error) {
                if (error.code === 'unreachable') {
                    stopAwaitingNetwork = client.connectivity.subscribe((answering) => answering && retry());
                    return;
                }
                wantsCache = false;
                setAnswer({ key, rows: null, error });
                remember(null);
            },
        });
        return () => {
            wantsCache = false;
            stopAwaitingNetwork?.();
            stop();
        };
    });

    useEffect(() => listen(), [source?.key, source?.extent, attempt]);

    const current = answer?.key === source?.key ? answer : null;
    const stranded = source !== null && current === null && !online;
    return { rows: current?.rows ?? null, error: current?.error ?? (stranded ? UNREACHABLE : null), retry };
}
