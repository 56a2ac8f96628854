import type { StoredFile } from '@stowgate/shared';

import type { Change } from '../infrastructure/change';
import { loadVersions, revisedIds } from './versions';

/** With ten versions each, and the index entries of all, this many stay well within Firestore's 10 MiB a commit. */
export const PURGES_A_COMMIT = 100;

/** Deletes files whose space has been given back, with their versions and every content that a link still kept. */
export async function purgeFiles(change: Change, files: StoredFile[]): Promise<void> {
    const { db } = change;
    const [versions, allOfRevised, current] = await Promise.all([
        loadVersions(change, files),
        change.queryAnyOf(db.blobs, 'upload.outcome.fileId', revisedIds(files)),
        Promise.all(files.map(({ storageRef }) => change.get(db.blobs.doc(storageRef)))),
    ]);
    for (const { id } of files) change.delete(db.files.doc(id));
    for (const { id } of versions) change.delete(db.fileVersions.doc(id));
    for (const blob of [...allOfRevised, ...current]) {
        if (blob) change.update(db.blobs.doc(blob.id), { state: 'dead', keepUntil: null });
    }
}
