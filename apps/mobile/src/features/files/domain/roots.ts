import { allows, sortKeyOf, type FolderKind, type Right } from '@stowgate/shared';

import { forStaff } from '../../../app/feature';
import type { Account } from '../../../app/state/account';

/** A My Box or a shared folder, with the right that holds for everything in it. */
export interface Root {
    id: string;
    name: string;
    kind: FolderKind;
    right: Right;
}

/** All that the user may open: their My Box, then shared folders by name. */
export function rootsOf(account: Account): Root[] {
    const shared = new Map<string, Root>();
    for (const { folderId: id, folderName: name, right } of account.grants) {
        if (!allows(shared.get(id)?.right ?? null, right)) shared.set(id, { id, name, kind: 'shared', right });
    }
    const byName = [...shared.values()].sort((a, b) => (sortKeyOf(a.name) < sortKeyOf(b.name) ? -1 : 1));
    const myBox: Root = { id: account.user.myBoxId, name: 'My Box', kind: 'mybox', right: 'upload' };
    return forStaff(account) ? [myBox, ...byName] : byName;
}
