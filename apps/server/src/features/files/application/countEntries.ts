import type { CallInput, CallOutput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { countMatches } from '../../../infrastructure/pages';
import type { ServerParts } from '../../../parts';
import { openFolder } from './access';

export async function countEntries(
    parts: ServerParts,
    { user }: Caller,
    { rootId }: CallInput<'countEntries'>,
): Promise<CallOutput<'countEntries'>> {
    await openFolder(parts, user, rootId, 'view');
    const [folders, files] = await Promise.all([
        countMatches(parts.db.folders.where('rootId', '==', rootId)),
        countMatches(parts.db.files.where('rootId', '==', rootId)),
    ]);
    return { count: folders + files };
}
