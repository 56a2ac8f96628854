import { MAX_FOLDER_DEPTH, type Folder } from '@stowgate/shared';

import { isFile, type Entry, type Place } from '../domain/entry';
import type { Change } from '../infrastructure/change';

/** Notes on each folder of the way, the root aside, that `place` now holds a folder with so many levels below it. */
export function recordLevels(change: Change, { path }: Place, levelsBelow: number): void {
    for (const [depth, above] of path.entries()) {
        const levels = path.length - depth + levelsBelow;
        if (depth > 0 && levels > above.levelsBelow)
            change.update(change.db.folders.doc(above.id), { levelsBelow: levels });
    }
}

/**
 * How deep folders could reach if the entry were put at `place`. It looks inside only those folders whose
 * high-water mark passes the limit, so it is over the limit only if a folder really would be.
 */
export async function depthIfPlaced(change: Change, entry: Entry, place: Place): Promise<number> {
    if (isFile(entry)) return place.path.length - 1;
    const live = change.db.folders.where('deletedAt', '==', null);
    let level: Folder[] = [entry];
    for (let depth = place.path.length; ; depth += 1) {
        if (depth > MAX_FOLDER_DEPTH) return depth;
        const doubtful = level.filter(({ levelsBelow }) => depth + levelsBelow > MAX_FOLDER_DEPTH);
        level = await change.queryAnyOf(
            live,
            'parentId',
            doubtful.map(({ id }) => id),
        );
        if (level.length === 0) return depth;
    }
}
