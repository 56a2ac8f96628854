import type { CallInput, Policy } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { differences, policyFacts, target } from '../domain/auditFacts';
import { requireAuthorAdmitted } from '../domain/requireAuthorAdmitted';
import { changeAsAdmin, readSites, type Change } from './change';
import { requireSecondFactors } from './requireSecondFactors';

export function setPolicy(parts: ServerParts, caller: Caller, rules: CallInput<'setPolicy'>): Promise<void> {
    return changeAsAdmin(parts, caller, async (change) => {
        if (rules.networkEnforce) requireAuthorAdmitted(await readSites(parts, change), caller.ip, 'networkEnforce');
        await requireSecondFactors(parts, change, caller, { ...change.company, ...rules });
        writePolicy(parts, change, rules);
    });
}

export function writePolicy({ db }: ServerParts, { transaction, company, log }: Change, rules: Partial<Policy>): void {
    const changed = differences(policyFacts(company), policyFacts({ ...company, ...rules }));
    if (!changed) return;
    transaction.update(db.companies.doc(company.id), rules);
    log({ area: 'policy', action: 'Changed policy', ...target(company), ...changed });
}
