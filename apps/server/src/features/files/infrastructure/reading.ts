import { inGroupsOf, MAX_IN_VALUES } from '@stowgate/shared';
import DataLoader from 'dataloader';
import type {
    CollectionReference,
    DocumentReference,
    DocumentSnapshot,
    Query,
    Timestamp,
} from 'firebase-admin/firestore';

import type { Database, Ref } from '../../../infrastructure/database';

/** The documents of one call. Each is fetched once, and those that are asked for together share a round trip. */
export class Reading {
    protected readonly documents = new Map<string, object | undefined>();
    protected readonly updateTimes = new Map<string, Timestamp>();
    private readonly loader = new DataLoader((refs: readonly DocumentReference[]) => this.fetch(refs), {
        cacheKeyFn: ({ path }) => path,
    });

    constructor(readonly db: Database) {}

    async load(refs: DocumentReference[]): Promise<void> {
        await Promise.all(refs.filter((ref) => !this.knows(ref)).map((ref) => this.loader.load(ref)));
    }

    get<Stored extends object>(ref: Ref<Stored>): Promise<Stored | undefined> {
        return this.knows(ref)
            ? Promise.resolve(this.peek(ref))
            : (this.loader.load(ref) as Promise<Stored | undefined>);
    }

    async query<Stored extends object>(query: Query<Stored, Stored>): Promise<Stored[]> {
        const { docs } = await query.get();
        this.remember(docs);
        return docs.flatMap(({ ref }) => this.peek(ref) ?? []);
    }

    async queryAnyOf<Stored extends object>(
        query: Query<Stored, Stored>,
        field: string,
        values: string[],
    ): Promise<Stored[]> {
        const found = inGroupsOf(MAX_IN_VALUES, [...new Set(values)]).map((group) =>
            this.query(query.where(field, 'in', group)),
        );
        return (await Promise.all(found)).flat();
    }

    knows(ref: DocumentReference): boolean {
        return this.documents.has(ref.path);
    }

    /** Undefined means that there is no such document, never that nobody looked. */
    peek<Stored extends object>(ref: Ref<Stored>): Stored | undefined {
        if (!this.knows(ref)) throw new Error(`${ref.path} has not been loaded`);
        return this.documents.get(ref.path) as Stored | undefined;
    }

    /** All that has been loaded from one collection. */
    peekAll<Stored extends object>({ path }: CollectionReference<Stored, Stored>): Stored[] {
        return [...this.documents].flatMap(([key, stored]) =>
            stored && key.startsWith(`${path}/`) ? [stored as Stored] : [],
        );
    }

    private async fetch(refs: readonly DocumentReference[]): Promise<(object | undefined)[]> {
        this.remember(await this.db.getAll(...refs));
        return refs.map(({ path }) => this.documents.get(path));
    }

    private remember(snapshots: DocumentSnapshot[]): void {
        for (const snapshot of snapshots) {
            if (this.knows(snapshot.ref)) continue;
            this.documents.set(snapshot.ref.path, snapshot.data());
            if (snapshot.updateTime) this.updateTimes.set(snapshot.ref.path, snapshot.updateTime);
        }
    }
}
