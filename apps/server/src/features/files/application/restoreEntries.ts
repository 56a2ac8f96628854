import { MAX_FOLDER_DEPTH, type CallInput, type CallOutput, type Placed, type User } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { isFile, type Entry, type Place } from '../domain/entry';
import { asRefusal, resultForEach } from '../domain/itemResults';
import { commitChange, type Change } from '../infrastructure/change';
import { depthIfPlaced } from './depth';
import { auditEntry, pathFacts } from './fileAudit';
import { freeName } from './nameClaims';
import { relocate } from './relocate';
import { entryDoc, livePlace, loadStanding, openPlace, permitted, placeOf, requireParentId } from './standing';
import { charge, requireSpace } from './usage';

interface WayBack {
    place: Place;
    name: string;
    bytesByUser: Record<string, number>;
}

export function restoreEntries(
    parts: ServerParts,
    caller: Caller,
    { items }: CallInput<'restoreEntries'>,
): Promise<CallOutput<'restoreEntries'>> {
    const { user } = caller;
    return commitChange(parts.db, async (change) => {
        const trashed = (await loadStanding(change, user, items)).filter(({ deletedAt }) => deletedAt);
        // Asked together first, so that all is loaded in a few round trips and not in some for each item.
        await Promise.all(trashed.map((entry) => wayBack(change, user, entry).catch(asRefusal)));

        const turns = trashed.toSorted(outermostFirst).map(({ id }) => id);
        const inOrder = items.toSorted((a, b) => turns.indexOf(a.id) - turns.indexOf(b.id));
        const { results } = await resultForEach(inOrder, (item) =>
            restore(parts, change, caller, permitted(change, user, entryDoc(parts.db, item), 'upload')),
        );
        return { results: items.flatMap((item) => results[inOrder.indexOf(item)] ?? []) };
    });
}

/** A folder was deleted after what was deleted from it, or in the same call, and has to be back before it. */
function outermostFirst(a: Entry, b: Entry): number {
    return Number(b.deletedAt) - Number(a.deletedAt) || a.pathHint.length - b.pathHint.length;
}

async function wayBack(change: Change, user: User, entry: Entry): Promise<WayBack> {
    const home = livePlace(change, requireParentId(entry));
    const fits = home && (await depthIfPlaced(change, entry, home)) <= MAX_FOLDER_DEPTH;
    const place = fits ? home : openPlace(change, user, entry.rootId, 'upload');
    const [name, job] = await Promise.all([
        freeName(change, place.folder.id, entry.name),
        isFile(entry) ? undefined : change.get(change.db.trashJobs.doc(entry.id)),
    ]);
    const bytesByUser = isFile(entry) ? { [entry.uploadedBy]: entry.sizeBytes } : (job?.releasedBytes ?? {});
    return { place, name, bytesByUser };
}

/** A tree of any size comes back in this one commit, since its job knows what was given back for it. */
async function restore(parts: ServerParts, change: Change, caller: Caller, entry: Entry): Promise<Placed> {
    if (!entry.deletedAt) return { folderId: placeOf(change, entry).folder.id, name: entry.name };
    const { place, name, bytesByUser } = await wayBack(change, caller.user, entry);
    await requireSpace(change, caller.user, bytesByUser);

    for (const [userId, bytes] of Object.entries(bytesByUser)) charge(change, userId, bytes);
    if (!isFile(entry)) change.delete(parts.db.trashJobs.doc(entry.id));
    auditEntry(parts, change, caller, { verb: 'Restored', entry, after: pathFacts(place, name) });
    return relocate(change, entry, place, name);
}
