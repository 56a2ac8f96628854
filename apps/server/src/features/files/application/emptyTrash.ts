import type { CallInput, CallOutput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { deadlineFrom, workUntil } from '../domain/deadline';
import { commitChange } from '../infrastructure/change';
import { openFolder } from './access';
import { auditPurge } from './fileAudit';
import { purgeDeletedUpTo } from './purgeTrashed';
import { settleJobs } from './trashJobs';

export async function emptyTrash(
    parts: ServerParts,
    caller: Caller,
    { rootId, deletedUpTo }: CallInput<'emptyTrash'>,
): Promise<CallOutput<'emptyTrash'>> {
    const deadline = deadlineFrom(parts.clock);
    await openFolder(parts, caller.user, rootId, 'upload');
    const emptied = await workUntil(deadline, () =>
        commitChange(parts.db, async (change) => {
            const purged = await purgeDeletedUpTo(change, deletedUpTo, rootId);
            await auditPurge(parts, change, caller, purged);
            return purged.length === 0;
        }),
    );
    return { done: emptied && (await settleJobs(parts.db, deadline, rootId)) };
}
