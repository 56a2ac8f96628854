import {
    CALL_TIMEOUT_MS,
    isRefusal,
    parseDocument,
    Refusal,
    type CollectionName,
    type DocumentOf,
} from '@stowgate/shared';
import {
    collection,
    disableNetwork,
    doc,
    documentId,
    enableNetwork,
    limit,
    onSnapshot,
    orderBy,
    query,
    startAfter,
    where,
    type DocumentSnapshot,
    type Firestore,
    type FirestoreError,
    type Query,
    type QuerySnapshot,
    type WhereFilterOp,
} from 'firebase/firestore';

import { unreadableAnswer } from './calls';
import type { Connectivity } from './connectivity';
import type { Lease } from './lease';
import type { Unsubscribe } from './observable';
import { watchInSpans } from './spans';

type FieldOf<Name extends CollectionName> = keyof DocumentOf<Name> & string;

export type Condition<Name extends CollectionName> = [FieldOf<Name>, WhereFilterOp, unknown];

/** A query as plain data, so that it can also be the key of its cached rows. */
export interface QuerySpec<Name extends CollectionName> {
    collection: Name;
    where: Condition<Name>[];
    orderBy?: [FieldOf<Name>, 'asc' | 'desc'];
    limit?: number;
}

/** `next` gets only what the server has confirmed. After `error` nothing more comes. */
export interface Watcher<Value> {
    next(value: Value): void;
    error(refusal: Refusal): void;
}

interface DocumentWatcher<Value> extends Watcher<Value> {
    /** Firestore has lost its connection. The next `next` says that it is back. */
    cutOff?(): void;
}

export interface LiveData {
    watchQuery<Name extends CollectionName>(spec: QuerySpec<Name>, watcher: Watcher<DocumentOf<Name>[]>): Unsubscribe;
    watchDocument<Name extends CollectionName>(
        name: Name,
        id: string,
        watcher: DocumentWatcher<DocumentOf<Name> | null>,
    ): Unsubscribe;
    readQuery<Name extends CollectionName>(spec: QuerySpec<Name>): Promise<DocumentOf<Name>[]>;
    readDocument<Name extends CollectionName>(name: Name, id: string): Promise<DocumentOf<Name> | null>;
    /** Opens Firestore's connection anew. Every listener goes on from where it was. */
    reconnect(): Promise<void>;
}

const WITH_METADATA = { includeMetadataChanges: true };
/** A browser's listener stalls at about 10,000 rows, so a longer list takes several. */
const ROWS_PER_LISTENER = 5_000;

export function createLiveData(firestore: Firestore, lease: Lease, connectivity: Connectivity): LiveData {
    /** A permission error may only mean that the lease ran out, so it is believed after one renewal. */
    function listen<Value>(
        watcher: Watcher<Value>,
        open: (next: (read: () => Value | undefined) => void, fail: (error: FirestoreError) => void) => Unsubscribe,
    ): Unsubscribe {
        let active = true;
        let renewed = false;
        let close = open(next, fail);

        /** `read` gives nothing for a snapshot that the server has not confirmed. */
        function next(read: () => Value | undefined): void {
            let value: Value | undefined;
            try {
                value = read();
            } catch {
                // A newer server may write what this version cannot parse. Thrown from here, that would end the app.
                close();
                return watcher.error(unreadableAnswer());
            }
            if (value === undefined) return;
            renewed = false;
            watcher.next(value);
        }

        function fail(error: FirestoreError): void {
            if (error.code !== 'permission-denied') return watcher.error(new Refusal('internal'));
            if (renewed) return watcher.error(new Refusal('forbidden'));
            renewed = true;
            lease.renew().then(
                () => {
                    if (active) close = open(next, fail);
                },
                (refusal: unknown) => {
                    if (active) watcher.error(isRefusal(refusal) ? refusal : new Refusal('internal'));
                },
            );
        }

        return () => {
            active = false;
            close();
        };
    }

    const watchSpan = <Name extends CollectionName>(
        spec: QuerySpec<Name>,
        after: DocumentOf<Name> | undefined,
        watcher: Watcher<DocumentOf<Name>[]>,
    ): Unsubscribe =>
        listen(watcher, (next, fail) => {
            // Only changed rows are parsed again, and the others keep their identity for the screen's sake.
            const rows: DocumentOf<typeof spec.collection>[] = [];
            function read(snapshot: QuerySnapshot): typeof rows | undefined {
                const changes = snapshot.docChanges();
                for (const { type, oldIndex, newIndex, doc: changed } of changes) {
                    if (type !== 'added') rows.splice(oldIndex, 1);
                    if (type !== 'removed') rows.splice(newIndex, 0, parseDocument(spec.collection, changed.data()));
                }
                if (!snapshot.metadata.fromCache) return [...rows];
                // A cached snapshot that brings no rows is Firestore saying that it has lost its connection.
                if (changes.length === 0) void connectivity.check();
                return undefined;
            }
            return onSnapshot(
                toQuery(firestore, spec, after),
                WITH_METADATA,
                (snapshot) => next(() => read(snapshot)),
                fail,
            );
        });

    function watchQuery<Name extends CollectionName>(
        spec: QuerySpec<Name>,
        watcher: Watcher<DocumentOf<Name>[]>,
    ): Unsubscribe {
        function error(refusal: Refusal): void {
            stop();
            watcher.error(refusal);
        }
        const stop = watchInSpans<DocumentOf<Name>>(
            {
                spanRows: ROWS_PER_LISTENER,
                limit: spec.limit ?? Infinity,
                watchSpan: (count, after, next) => watchSpan({ ...spec, limit: count }, after, { next, error }),
            },
            (rows) => watcher.next(rows),
        );
        return stop;
    }

    const watchDocument: LiveData['watchDocument'] = (name, id, watcher) =>
        listen(watcher, (next, fail) => {
            function read(snapshot: DocumentSnapshot): DocumentOf<typeof name> | null | undefined {
                if (snapshot.metadata.hasPendingWrites) return undefined;
                if (!snapshot.metadata.fromCache)
                    return snapshot.exists() ? parseDocument(name, snapshot.data()) : null;
                watcher.cutOff?.();
                return undefined;
            }
            return onSnapshot(doc(firestore, name, id), WITH_METADATA, (snapshot) => next(() => read(snapshot)), fail);
        });

    return {
        watchQuery,
        watchDocument,
        readQuery: (spec) => firstAnswer((watcher) => watchQuery(spec, watcher)),
        readDocument: (name, id) => firstAnswer((watcher) => watchDocument(name, id, watcher)),
        async reconnect() {
            await disableNetwork(firestore);
            await enableNetwork(firestore);
        },
    };
}

function toQuery<Name extends CollectionName>(
    firestore: Firestore,
    spec: QuerySpec<Name>,
    after: DocumentOf<Name> | undefined,
): Query {
    const [field, direction] = spec.orderBy ?? [];
    const cursor = after && [...(field ? [after[field]] : []), after.id];
    return query(
        collection(firestore, spec.collection),
        ...spec.where.map((condition) => where(...condition)),
        ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
        ...(cursor ? [orderBy(documentId(), direction), startAfter(...cursor)] : []),
        ...(spec.limit ? [limit(spec.limit)] : []),
    );
}

function firstAnswer<Value>(watch: (watcher: Watcher<Value>) => Unsubscribe): Promise<Value> {
    let stop: Unsubscribe;
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<Value>((next, error) => {
        timer = setTimeout(() => error(new Refusal('unreachable')), CALL_TIMEOUT_MS);
        stop = watch({ next, error });
    }).finally(() => {
        clearTimeout(timer);
        stop();
    });
}
