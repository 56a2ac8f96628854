import { Refusal, type CallInput, type CallOutput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { deadlineFrom } from '../domain/deadline';
import { isFile, type Entry } from '../domain/entry';
import { resultForEach } from '../domain/itemResults';
import { commitChange } from '../infrastructure/change';
import { auditPurge } from './fileAudit';
import { purgeTrashed } from './purgeTrashed';
import { entryDoc, loadStanding, permitted } from './standing';
import { settleRoots } from './trashJobs';

export async function purgeEntries(
    parts: ServerParts,
    caller: Caller,
    { items }: CallInput<'purgeEntries'>,
): Promise<CallOutput<'purgeEntries'>> {
    const { db, clock } = parts;
    const deadline = deadlineFrom(clock);
    const rootIds = new Set<string>();
    const { results } = await commitChange(db, async (change) => {
        await loadStanding(change, caller.user, items);
        const doomed = new Set<Entry>();
        const answer = await resultForEach(items, (item) => {
            if (!change.peek(entryDoc(db, item))) return {};
            const entry = permitted(change, caller.user, entryDoc(db, item), 'upload');
            if (!entry.deletedAt) throw new Refusal('conflict', `"${entry.name}" is not in Trash`);
            doomed.add(entry);
            if (!isFile(entry)) rootIds.add(entry.rootId);
            return {};
        });
        await Promise.all([purgeTrashed(change, [...doomed]), auditPurge(parts, change, caller, [...doomed])]);
        return answer;
    });
    return { results, unsettledRootIds: await settleRoots(db, deadline, rootIds) };
}
