import { Refusal } from '@stowgate/shared';
import type { CollectionReference } from 'firebase-admin/firestore';

import { readAll } from '../../../infrastructure/database';
import type { Change } from './change';

/**
 * Callers choose the ids of new users and groups, and a grant is found by its member's id alone. A group that took a
 * user's id, or a user a group's, would hold the other's grants, even across companies.
 */
export async function requireUnusedIds(
    { transaction }: Change,
    ids: string[],
    otherKind: CollectionReference,
): Promise<void> {
    const refs = ids.map((id) => otherKind.doc(id));
    if ((await readAll(transaction, refs)).some(Boolean)) throw new Refusal('not_found');
}
