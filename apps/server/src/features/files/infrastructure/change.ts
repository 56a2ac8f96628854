import { FieldValue, type DocumentData, type DocumentReference } from 'firebase-admin/firestore';

import { metChangedDocument, retryLostRaces } from '../../../infrastructure/contention';
import type { Database, Ref } from '../../../infrastructure/database';
import { Reading } from './reading';

/**
 * One commit in the making. Each step sees what the steps before it wrote, and the commit fails if a document that
 * it read and then writes or holds has changed meanwhile, or if one that it creates exists.
 */
export class Change extends Reading {
    /** For log rows, which nothing reads back. */
    readonly batch = this.db.firestore.batch();
    private readonly writes = new Map<string, { creates: boolean; fields: DocumentData | null }>();
    private readonly increments = new Map<string, Map<string, number>>();
    private readonly guesses: string[] = [];
    private isDoubted = false;

    constructor(
        db: Database,
        private readonly isFirstTry: boolean,
        private readonly mayGuess: boolean,
    ) {
        super(db);
    }

    /** Spares the reads of what is nearly always new. Creating each of them then tests the guess. */
    guessAbsent(refs: DocumentReference[]): void {
        for (const { path } of this.mayGuess ? refs : []) {
            this.documents.set(path, undefined);
            this.guesses.push(path);
        }
    }

    /** For a refusal that may come of reads on both sides of another commit, since no commit of ours will test it. */
    doubt(): void {
        this.isDoubted = this.isFirstTry;
    }

    needsSecondLook(): boolean {
        return this.isDoubted || this.guesses.some((path) => !this.writes.get(path)?.creates);
    }

    /** Creating what this change has just deleted overwrites it. */
    create<Stored extends object>({ path }: Ref<Stored>, document: NoInfer<Stored>): void {
        this.documents.set(path, document);
        this.writes.set(path, { creates: !this.writes.has(path), fields: document });
    }

    update<Stored extends object>(ref: Ref<Stored>, fields: Partial<NoInfer<Stored>>): void {
        this.documents.set(ref.path, { ...this.peek(ref), ...fields });
        this.addFields(ref.path, fields);
    }

    delete<Stored extends object>({ path }: Ref<Stored>): void {
        this.documents.set(path, undefined);
        if (this.writes.get(path)?.creates) this.writes.delete(path);
        else this.writes.set(path, { creates: false, fields: null });
    }

    /** Needs no read, and so loses no race, unless the document has been loaded. */
    increment<Stored extends object>({ path }: Ref<Stored>, field: keyof Stored & string, by: number): void {
        if (by === 0) return;
        const loaded = this.documents.get(path) as Stored | undefined;
        if (loaded) this.documents.set(path, { ...loaded, [field]: Number(loaded[field]) + by });
        const sums = this.increments.get(path) ?? new Map<string, number>();
        const sum = (sums.get(field) ?? 0) + by;
        this.increments.set(path, sums.set(field, sum));
        this.addFields(path, { [field]: FieldValue.increment(sum) });
    }

    /** A write that changes nothing keeps the document's update time, so holders do not get in each other's way. */
    hold<Stored extends { id: string }>({ path, id }: Ref<Stored>): void {
        this.addFields(path, { id });
    }

    async commit(): Promise<void> {
        if (this.writes.size === 0) return;
        for (const [path, { creates, fields }] of this.writes) {
            const ref = this.db.firestore.doc(path);
            const lastUpdateTime = this.updateTimes.get(path);
            if (!fields) this.batch.delete(ref, lastUpdateTime && { lastUpdateTime });
            else if (creates) this.batch.create(ref, fields);
            else this.batch.update(ref, fields, lastUpdateTime ? { lastUpdateTime } : { exists: true });
        }
        await this.batch.commit();
    }

    private addFields(path: string, fields: DocumentData): void {
        const earlier = this.writes.get(path);
        this.writes.set(path, { creates: earlier?.creates ?? false, fields: { ...earlier?.fields, ...fields } });
    }
}

/** Commits what `plan` wrote, and plans again from fresh reads whenever another commit got there first. */
export function commitChange<Result>(db: Database, plan: (change: Change) => Promise<Result>): Promise<Result> {
    let tries = 0;
    let mayGuess = true;
    return retryLostRaces(async function attempt(): Promise<Result> {
        const change = new Change(db, (tries += 1) === 1, mayGuess);
        const planned = plan(change);
        await Promise.allSettled([planned]);
        if (change.needsSecondLook()) {
            mayGuess = false;
            return attempt();
        }
        const result = await planned;
        await change.commit().catch((error: unknown) => {
            // A batch of uploads often loses to the batch before it, which says nothing against the guess.
            mayGuess &&= metChangedDocument(error);
            throw error;
        });
        return result;
    });
}
