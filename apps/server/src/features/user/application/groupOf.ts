import type { Group, User } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';

export async function groupOf({ db }: ServerParts, user: User): Promise<Group | null> {
    if (!user.groupId) return null;
    return (await db.groups.doc(user.groupId).get()).data() ?? null;
}
