import type { Folder, User } from '@stowgate/shared';

import type { Reading } from '../infrastructure/reading';
import { principalIdsOf } from './standing';

export type NamedRoot = Pick<Folder, 'id' | 'name'>;

/** Those on which the user holds any right. */
export async function sharedFoldersOf(reading: Reading, user: User): Promise<NamedRoot[]> {
    const grants = await reading.queryAnyOf(reading.db.folderAccess, 'principalId', principalIdsOf(user));
    const names = new Map(grants.map(({ folderId, folderName }) => [folderId, folderName]));
    return [...names].map(([id, name]) => ({ id, name }));
}
