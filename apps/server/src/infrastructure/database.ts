import { collections, parseDocument, type CollectionName, type DocumentOf } from '@stowgate/shared';
import type {
    CollectionReference,
    DocumentReference,
    DocumentSnapshot,
    Firestore,
    UpdateData,
} from 'firebase-admin/firestore';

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
    return { firestore, getAll: (...refs) => firestore.getAll(...refs), ...Object.fromEntries(typed) } as Database;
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
