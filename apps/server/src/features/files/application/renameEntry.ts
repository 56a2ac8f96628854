import type { CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { commitChange } from '../infrastructure/change';
import { auditEntry, pathFacts } from './fileAudit';
import { claimOn, nameTaken, releaseName } from './nameClaims';
import { relocate } from './relocate';
import { entryDoc, loadStanding, permitted, placeOf } from './standing';

export function renameEntry(
    parts: ServerParts,
    caller: Caller,
    { name, ...item }: CallInput<'renameEntry'>,
): Promise<void> {
    return commitChange(parts.db, async (change) => {
        await loadStanding(change, caller.user, [item]);
        const entry = permitted(change, caller.user, entryDoc(parts.db, item), 'upload');
        const place = placeOf(change, entry);
        if (entry.name === name) return;
        const claim = await claimOn(change, place.folder.id, name);
        if (claim && claim.holder.id !== entry.id) throw nameTaken(name);

        releaseName(change, entry);
        relocate(change, entry, place, name);
        const [before, after] = [pathFacts(place, entry.name), pathFacts(place, name)];
        auditEntry(parts, change, caller, { verb: 'Renamed', entry, before, after });
    });
}
