import type { DocumentReference, DocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';

export type Snapshot<Stored extends object> = DocumentSnapshot<Stored, Stored>;

/** Writes the whole document. The commit loses its race if the document has changed since `seen` was read. */
export function replaceSeen<Stored extends object>(
    batch: WriteBatch,
    seen: Snapshot<Stored>,
    contents: NoInfer<Stored>,
): void {
    const ref: DocumentReference = seen.ref.withConverter(null);
    if (seen.updateTime) batch.update(ref, contents, { lastUpdateTime: seen.updateTime });
    else batch.create(ref, contents);
}

/** The same condition for a document that is only relied on. It must come before any other write to it. */
export function requireAsSeen<Stored extends { id: string }>(batch: WriteBatch, seen: Snapshot<Stored>): void {
    const ref: DocumentReference = seen.ref.withConverter(null);
    // A precondition needs a write to ride on, so these are writes that change nothing.
    if (seen.updateTime) batch.update(ref, { id: seen.id }, { lastUpdateTime: seen.updateTime });
    else batch.delete(ref, { exists: false });
}
