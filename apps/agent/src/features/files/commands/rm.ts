import { trashEntries } from '@stowgate/client';
import { acceptedResult, Refusal, TRASH_DAYS } from '@stowgate/shared';

import { connectSignedIn } from '../../../services/connection';
import { printResult } from '../../../terminal/output';
import { findEntry } from '../services/remotePaths';

export async function rm(remotePath: string): Promise<void> {
    const client = await connectSignedIn();
    const { kind, id, rootId, name } = await findEntry(client, remotePath);
    if (id === rootId) throw new Refusal('invalid', `"${name}" itself cannot be deleted, only what is in it`);
    const [result] = await trashEntries(client, [{ kind, id }]);
    acceptedResult(result);
    printResult(`Moved "${name}" to Trash, where it stays for ${TRASH_DAYS} days`);
}
