import type { CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { differences, siteFacts, target } from '../domain/auditFacts';
import { ownedBy } from '../domain/ownership';
import { requireAuthorAdmitted } from '../domain/requireAuthorAdmitted';
import { requireFreeName } from '../domain/requireFreeName';
import { changeAsAdmin, readSites } from './change';

export function saveSite(
    parts: ServerParts,
    caller: Caller,
    { siteId, name, ranges }: CallInput<'saveSite'>,
): Promise<void> {
    const ref = parts.db.networkSites.doc(siteId);
    const site = { id: siteId, companyId: caller.company.id, name, cidrs: ranges };
    return changeAsAdmin(parts, caller, async (change) => {
        const { transaction, company } = change;
        const stored = (await transaction.get(ref)).data();
        const changed = differences(stored ? siteFacts(ownedBy(company, stored)) : {}, siteFacts(site));
        if (!changed) return;
        const others = (await readSites(parts, change)).filter(({ id }) => id !== siteId);
        requireFreeName('site', site, others);
        if (company.networkEnforce) requireAuthorAdmitted([...others, site], caller.ip, 'ranges');
        transaction.set(ref, site);
        change.log({ area: 'policy', action: stored ? 'Edited site' : 'Created site', ...target(site), ...changed });
    });
}
