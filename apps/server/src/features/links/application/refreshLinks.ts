import type { CallInput } from '@stowgate/shared';
import pLimit from 'p-limit';

import type { Caller } from '../../../api/caller';
import { readAll } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import { mayManage, refreshStop } from './linkAccess';

const LINKS_AT_ONCE = 25;

export async function refreshLinks(
    parts: ServerParts,
    { user }: Caller,
    { linkIds }: CallInput<'refreshLinks'>,
): Promise<void> {
    const { db } = parts;
    const refs = linkIds.map((id) => db.shareLinks.doc(id));
    const links = (await readAll(db, refs)).filter((link) => mayManage(user, link));
    await pLimit(LINKS_AT_ONCE).map(links, (link) => refreshStop(parts, link));
}
