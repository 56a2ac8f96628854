import { inGroupsOf, Refusal, type CallInput, type CallOutput, type EntryRef } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { deadlineFrom } from '../domain/deadline';
import { isFile, type Entry } from '../domain/entry';
import { resultForEach } from '../domain/itemResults';
import { commitChange, type Change } from '../infrastructure/change';
import { auditPurge } from './fileAudit';
import { PURGES_A_COMMIT } from './purgeFiles';
import { purgeTrashed } from './purgeTrashed';
import { entryDoc, loadStanding, permitted } from './standing';
import { settleRoots } from './trashJobs';

type Purged = Pick<CallOutput<'purgeEntries'>, 'results'> & { entries: Entry[] };

export async function purgeEntries(
    parts: ServerParts,
    caller: Caller,
    { items }: CallInput<'purgeEntries'>,
): Promise<CallOutput<'purgeEntries'>> {
    const deadline = deadlineFrom(parts.clock);
    const commits: Purged[] = [];
    for (const group of inGroupsOf(PURGES_A_COMMIT, items)) {
        commits.push(await commitChange(parts.db, (change) => purge(parts, change, caller, group)));
    }
    const folders = commits.flatMap(({ entries }) => entries).filter((entry) => !isFile(entry));
    return {
        results: commits.flatMap(({ results }) => results),
        unsettledRootIds: await settleRoots(parts.db, deadline, new Set(folders.map(({ rootId }) => rootId))),
    };
}

/** An item that is already gone counts as done. */
async function purge(parts: ServerParts, change: Change, caller: Caller, items: EntryRef[]): Promise<Purged> {
    await loadStanding(change, caller.user, items);
    const doomed = new Set<Entry>();
    const { results } = await resultForEach(items, (item) => {
        const ref = entryDoc(parts.db, item);
        if (!change.peek(ref)) return {};
        const entry = permitted(change, caller.user, ref, 'upload');
        if (!entry.deletedAt) throw new Refusal('conflict', `"${entry.name}" is not in Trash`);
        doomed.add(entry);
        return {};
    });
    const entries = [...doomed];
    await Promise.all([purgeTrashed(change, entries), auditPurge(parts, change, caller, entries)]);
    return { results, entries };
}
