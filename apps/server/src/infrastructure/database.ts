import { collections, parseDocument, type CollectionName, type DocumentOf } from '@stowgate/shared';
import DataLoader from 'dataloader';
import type {
    CollectionReference,
    DocumentReference,
    DocumentSnapshot,
    Firestore,
    UpdateData,
} from 'firebase-admin/firestore';

const ASKS_A_ROUND_TRIP = 40;

export type Database = { firestore: Firestore } & Reader & {
        [Name in CollectionName]: CollectionReference<DocumentOf<Name>, DocumentOf<Name>>;
    };

interface Reader {
    getAll: (...refs: DocumentReference[]) => Promise<DocumentSnapshot[]>;
}

export type Ref<Stored extends object> = DocumentReference<Stored, Stored>;

/** What a batch and a transaction share, so that a change and its log row commit together in either. */
export interface Writer {
    create<Stored extends object>(ref: Ref<Stored>, data: NoInfer<Stored>): unknown;
    set<Stored extends object>(ref: Ref<Stored>, data: NoInfer<Stored>): unknown;
    update<Stored extends object>(ref: Ref<Stored>, data: UpdateData<Stored>): unknown;
    delete<Stored extends object>(ref: Ref<Stored>): unknown;
}

export function openDatabase(firestore: Firestore): Database {
    const typed = (Object.keys(collections) as CollectionName[]).map((name) => [
        name,
        firestore.collection(name).withConverter({
            toFirestore: (document: object) => document,
            fromFirestore: (snapshot) => parseDocument(name, snapshot.data()),
        }),
    ]);
    return { firestore, ...sharedReader(firestore), ...Object.fromEntries(typed) } as Database;
}

/**
 * Requests that read in the same turn of the event loop share one round trip, which costs the process far more than a
 * document does. Nothing is cached, and each request's documents still come from one moment.
 */
function sharedReader(firestore: Firestore): Reader {
    const loader = new DataLoader(
        async (asks: readonly DocumentReference[][]) => {
            const snapshots = await firestore.getAll(...asks.flat());
            return asks.map(({ length }) => snapshots.splice(0, length));
        },
        { cache: false, maxBatchSize: ASKS_A_ROUND_TRIP, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
    );
    return { getAll: (...refs) => loader.load(refs) };
}

type ContentsOf<Refs> = {
    [Index in keyof Refs]: Refs[Index] extends { get(): Promise<{ data(): infer Stored }> } ? Stored : never;
};

/** Reads documents of any collections in one round trip. */
export async function readAll<const Refs extends readonly DocumentReference[]>(
    reader: Reader,
    refs: Refs,
): Promise<ContentsOf<Refs>> {
    const snapshots = refs.length > 0 ? await reader.getAll(...refs) : [];
    return snapshots.map((snapshot) => snapshot.data()) as ContentsOf<Refs>;
}
