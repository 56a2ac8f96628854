import { needsSecondFactor, type Policy, type User } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { endSessions } from '../../session/application/endSessions';
import type { Change } from './change';

export function lacksRequiredFactor(policy: Policy, user: User): boolean {
    return needsSecondFactor(policy, user) && !user.hasSecondFactor;
}

/**
 * A session has no end of its own, so a rule that waited for the next sign-in might never apply. Only the session in
 * which the rule is made is spared.
 */
export async function requireSecondFactors(
    parts: ServerParts,
    { transaction, company }: Change,
    author: Caller,
    policy: Policy,
): Promise<void> {
    if (policy.secondFactor === company.secondFactor || policy.secondFactor === 'optional') return;
    const { db } = parts;
    const [users, live] = await Promise.all([
        transaction.get(db.users.where('companyId', '==', company.id).where('hasSecondFactor', '==', false)),
        transaction.get(db.sessions.where('companyId', '==', company.id).where('endedBy', '==', null)),
    ]);
    const lacking = new Set(users.docs.filter((user) => lacksRequiredFactor(policy, user.data())).map(({ id }) => id));
    const sessions = live.docs.map((session) => session.data());
    const unprotected = sessions.filter(({ id, userId }) => lacking.has(userId) && id !== author.session.id);
    endSessions(parts, transaction, unprotected, 'second_factor_required');
}
