import type { CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { siteFacts, target } from '../domain/auditFacts';
import { ownedBy } from '../domain/ownership';
import { requireAuthorAdmitted } from '../domain/requireAuthorAdmitted';
import { changeAsAdmin, readSites } from './change';

export function removeSite(parts: ServerParts, caller: Caller, { siteId }: CallInput<'removeSite'>): Promise<void> {
    return changeAsAdmin(parts, caller, async (change) => {
        const stored = await change.transaction.get(parts.db.networkSites.doc(siteId));
        if (!stored.exists) return;
        const site = ownedBy(change.company, stored.data());
        if (change.company.networkEnforce) {
            const remaining = (await readSites(parts, change)).filter(({ id }) => id !== siteId);
            requireAuthorAdmitted(remaining, caller.ip, 'siteId');
        }
        change.transaction.delete(stored.ref);
        change.log({ area: 'policy', action: 'Removed site', ...target(site), before: siteFacts(site) });
    });
}
