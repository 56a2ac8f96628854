import type { CallInput, CallOutput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { deadlineFrom } from '../domain/deadline';
import { entryRefOf, isFile, type Entry } from '../domain/entry';
import { resultForEach } from '../domain/itemResults';
import { commitChange, type Change } from '../infrastructure/change';
import { auditEntry, pathFacts } from './fileAudit';
import { releaseName } from './nameClaims';
import { entryDoc, holdPlace, livePlace, loadStanding, permitted, requireParentId } from './standing';
import { newTrashJob, settleRoots } from './trashJobs';
import { charge } from './usage';

export async function trashEntries(
    parts: ServerParts,
    caller: Caller,
    { items }: CallInput<'trashEntries'>,
): Promise<CallOutput<'trashEntries'>> {
    const { db, clock } = parts;
    const deadline = deadlineFrom(clock);
    const rootIds = new Set<string>();
    const { results } = await commitChange(db, async (change) => {
        await loadStanding(change, caller.user, items);
        return resultForEach(items, (item) => {
            const entry = permitted(change, caller.user, entryDoc(db, item), 'upload');
            trash(parts, change, caller, entry);
            if (!isFile(entry)) rootIds.add(entry.rootId);
            return {};
        });
    });
    return { results, unsettledRootIds: await settleRoots(db, deadline, rootIds) };
}

/** What is in Trash already, by itself or with its folder, stays as it is. */
function trash(parts: ServerParts, change: Change, caller: Caller, entry: Entry): void {
    const { db, clock } = parts;
    const place = livePlace(change, requireParentId(entry));
    if (entry.deletedAt || !place) return;
    holdPlace(change, place);
    releaseName(change, entry);
    change.update(entryDoc(db, entryRefOf(entry)), { deletedAt: clock.now(), deletedByName: caller.user.name });
    if (isFile(entry)) charge(change, entry.uploadedBy, -entry.sizeBytes);
    else change.create(db.trashJobs.doc(entry.id), newTrashJob(entry));
    auditEntry(parts, change, caller, { verb: 'Deleted', entry, before: pathFacts(place, entry.name) });
}
