import { isFile, type Entry } from '../domain/entry';
import type { Change } from '../infrastructure/change';
import { purgeFiles, PURGES_A_COMMIT } from './purgeFiles';
import { entriesIn } from './standing';
import { doomFolder } from './trashJobs';

/** Deletes items of Trash for good. The trees of folders are left to their jobs. */
export async function purgeTrashed(change: Change, entries: Entry[]): Promise<void> {
    const folders = entries.flatMap((entry) => (isFile(entry) ? [] : entry));
    await Promise.all([
        purgeFiles(change, entries.filter(isFile)),
        ...folders.map((folder) => doomFolder(change, folder)),
    ]);
}

/** Purges one batch of what was deleted up to a moment, in one root or in all, and gives that batch. */
export async function purgeDeletedUpTo(change: Change, moment: Date, rootId?: string): Promise<Entry[]> {
    const pages = (['files', 'folders'] as const).map((list) => {
        const deleted = entriesIn(change.db, list).where('deletedAt', '<=', moment).orderBy('deletedAt', 'desc');
        return change.query((rootId ? deleted.where('rootId', '==', rootId) : deleted).limit(PURGES_A_COMMIT));
    });
    const entries = (await Promise.all(pages)).flat();
    await purgeTrashed(change, entries);
    return entries;
}
