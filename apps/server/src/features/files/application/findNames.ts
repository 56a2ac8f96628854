import type { CallInput, CallOutput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { listedItemOf } from '../domain/listedItem';
import { Reading } from '../infrastructure/reading';
import { openFolder } from './access';
import { claimOn } from './nameClaims';
import { entryDoc } from './standing';

export async function findNames(
    parts: ServerParts,
    { user }: Caller,
    { rootId, folderId, names }: CallInput<'findNames'>,
): Promise<CallOutput<'findNames'>> {
    await openFolder(parts, user, rootId, 'view');
    const reading = new Reading(parts.db);
    const claims = new Set(await Promise.all(names.map((name) => claimOn(reading, folderId, name))));
    const entries = await Promise.all(
        [...claims].map((claim) => claim && reading.get(entryDoc(parts.db, claim.holder))),
    );
    return {
        items: entries.flatMap((entry) => (entry?.rootId === rootId && !entry.deletedAt ? listedItemOf(entry) : [])),
    };
}
