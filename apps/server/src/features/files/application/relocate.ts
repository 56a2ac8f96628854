import { nameFields, type Placed } from '@stowgate/shared';

import { entryRefOf, isFile, mimeOf, pathHintOf, type Entry, type Place } from '../domain/entry';
import type { Change } from '../infrastructure/change';
import { recordLevels } from './depth';
import { claimName } from './nameClaims';
import { entryDoc, holdPlace } from './standing';

/** Puts an entry that holds no name at `place`, under a name that is free there. */
export function relocate(change: Change, entry: Entry, place: Place, name: string): Placed {
    const folderId = place.folder.id;
    const fields = {
        ...nameFields(name),
        ...(isFile(entry) ? { folderId, mime: mimeOf(name) } : { parentId: folderId }),
        pathHint: pathHintOf(place),
        deletedAt: null,
        deletedByName: null,
    };
    holdPlace(change, place);
    if (!isFile(entry)) recordLevels(change, place, entry.levelsBelow);
    change.update(entryDoc(change.db, entryRefOf(entry)), fields);
    claimName(change, { ...entry, ...fields });
    return { folderId, name };
}
