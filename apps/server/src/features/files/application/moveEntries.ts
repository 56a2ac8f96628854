import { Refusal, requireFolderDepth, type CallInput, type CallOutput, type Placed } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import type { Entry } from '../domain/entry';
import { resultForEach } from '../domain/itemResults';
import { commitChange, type Change } from '../infrastructure/change';
import { depthIfPlaced } from './depth';
import { auditEntry, pathFacts } from './fileAudit';
import { freeName, releaseName } from './nameClaims';
import { relocate } from './relocate';
import { entryDoc, holdPlace, loadFolderStanding, loadStanding, openPlace, permitted, placeOf } from './standing';

export function moveEntries(
    parts: ServerParts,
    caller: Caller,
    { items, toFolderId }: CallInput<'moveEntries'>,
): Promise<CallOutput<'moveEntries'>> {
    const { user } = caller;
    return commitChange(parts.db, async (change) => {
        const [entries] = await Promise.all([
            loadStanding(change, user, items),
            loadFolderStanding(change, user, [toFolderId]),
        ]);
        openPlace(change, user, toFolderId, 'upload');
        // Asked together first, so that the names are loaded in a few round trips and not in one for each item.
        await Promise.all(entries.map(({ name }) => freeName(change, toFolderId, name)));
        return resultForEach(items, (item) =>
            move(parts, change, caller, permitted(change, user, entryDoc(parts.db, item), 'upload'), toFolderId),
        );
    });
}

async function move(
    parts: ServerParts,
    change: Change,
    caller: Caller,
    entry: Entry,
    toFolderId: string,
): Promise<Placed> {
    const source = placeOf(change, entry);
    const target = openPlace(change, caller.user, toFolderId, 'upload');
    if (source.folder.id === toFolderId) return { folderId: toFolderId, name: entry.name };
    if (entry.rootId !== target.folder.rootId) {
        throw new Refusal(
            'invalid',
            'Items can only be moved within My Box or within one shared folder. Copy them instead',
        );
    }
    if (target.path.some(({ id }) => id === entry.id))
        throw new Refusal('invalid', 'A folder cannot be moved into itself');
    requireFolderDepth(await depthIfPlaced(change, entry, target));
    const name = await freeName(change, toFolderId, entry.name);

    const [before, after] = [pathFacts(source, entry.name), pathFacts(target, name)];
    auditEntry(parts, change, caller, { verb: 'Moved', entry, before, after });
    holdPlace(change, source);
    releaseName(change, entry);
    return relocate(change, entry, target, name);
}
