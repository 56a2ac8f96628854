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
    doc,
    limit,
    onSnapshot,
    orderBy,
    query,
    where,
    type Firestore,
    type FirestoreError,
    type Query,
    type WhereFilterOp,
} from 'firebase/firestore';

import type { Connectivity } from './connectivity';
import type { Lease } from './lease';
import type { Unsubscribe } from './observable';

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

export interface LiveData {
    watchQuery<Name extends CollectionName>(spec: QuerySpec<Name>, watcher: Watcher<DocumentOf<Name>[]>): Unsubscribe;
    watchDocument<Name extends CollectionName>(
        name: Name,
        id: string,
        watcher: Watcher<DocumentOf<Name> | null>,
    ): Unsubscribe;
    readQuery<Name extends CollectionName>(spec: QuerySpec<Name>): Promise<DocumentOf<Name>[]>;
    readDocument<Name extends CollectionName>(name: Name, id: string): Promise<DocumentOf<Name> | null>;
}

const WITH_METADATA = { includeMetadataChanges: true };

export function createLiveData(firestore: Firestore, lease: Lease, connectivity: Connectivity): LiveData {
    /** A permission error may only mean that the lease ran out, so it is believed after one renewal. */
    function listen<Value>(
        watcher: Watcher<Value>,
        open: (next: (value: Value) => void, fail: (error: FirestoreError) => void) => Unsubscribe,
    ): Unsubscribe {
        let active = true;
        let renewed = false;
        let close = open(next, fail);

        function next(value: Value): void {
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

    const watchQuery: LiveData['watchQuery'] = (spec, watcher) =>
        listen(watcher, (next, fail) => {
            // Only changed rows are parsed again, and the others keep their identity for the screen's sake.
            const rows: DocumentOf<typeof spec.collection>[] = [];
            return onSnapshot(
                toQuery(firestore, spec),
                WITH_METADATA,
                (snapshot) => {
                    for (const { type, oldIndex, newIndex, doc: changed } of snapshot.docChanges()) {
                        if (type !== 'added') rows.splice(oldIndex, 1);
                        if (type !== 'removed')
                            rows.splice(newIndex, 0, parseDocument(spec.collection, changed.data()));
                    }
                    if (snapshot.metadata.fromCache) noteCached(snapshot.docChanges().length);
                    else next([...rows]);
                },
                fail,
            );
        });

    const watchDocument: LiveData['watchDocument'] = (name, id, watcher) =>
        listen(watcher, (next, fail) =>
            onSnapshot(
                doc(firestore, name, id),
                WITH_METADATA,
                (snapshot) => {
                    if (snapshot.metadata.hasPendingWrites) return;
                    if (snapshot.metadata.fromCache) void connectivity.check();
                    else next(snapshot.exists() ? parseDocument(name, snapshot.data()) : null);
                },
                fail,
            ),
        );

    /** A cached snapshot that brings no rows is Firestore saying that it has lost its connection. */
    function noteCached(changeCount: number): void {
        if (changeCount === 0) void connectivity.check();
    }

    return {
        watchQuery,
        watchDocument,
        readQuery: (spec) => firstAnswer((watcher) => watchQuery(spec, watcher)),
        readDocument: (name, id) => firstAnswer((watcher) => watchDocument(name, id, watcher)),
    };
}

function toQuery<Name extends CollectionName>(firestore: Firestore, spec: QuerySpec<Name>): Query {
    return query(
        collection(firestore, spec.collection),
        ...spec.where.map((condition) => where(...condition)),
        ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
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
