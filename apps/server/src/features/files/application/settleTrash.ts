import type { CallInput, CallOutput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { deadlineFrom } from '../domain/deadline';
import { openFolder } from './access';
import { settleJobs } from './trashJobs';

export async function settleTrash(
    parts: ServerParts,
    { user }: Caller,
    { rootId }: CallInput<'settleTrash'>,
): Promise<CallOutput<'settleTrash'>> {
    await openFolder(parts, user, rootId, 'upload');
    return { done: await settleJobs(parts.db, deadlineFrom(parts.clock), rootId) };
}
