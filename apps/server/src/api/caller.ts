import {
    accountBar,
    Refusal,
    sessionClaimsSchema,
    sessionEndRefusal,
    siteOfAddress,
    type Access,
    type Company,
    type Role,
    type Session,
    type SessionClaims,
    type User,
} from '@stowgate/shared';

import { readAll } from '../infrastructure/database';
import { sitesOf } from '../infrastructure/networkSites';
import type { ServerParts } from '../parts';

export interface Visitor {
    ip: string;
}

export interface Caller extends Visitor {
    user: User;
    company: Company;
    session: Session;
}

type SignedInAccess = Exclude<Access, 'public'>;

const ROLES_ADMITTED: Record<SignedInAccess, Role[]> = {
    member: ['guest', 'user', 'admin'],
    staff: ['user', 'admin'],
    admin: ['admin'],
};

/**
 * The one check behind every signed-in endpoint. An ID token outlives a lock by up to an hour, so the token only
 * names a session: standing, role and network policy come from the live documents.
 */
export async function checkCaller(
    { db, clock }: ServerParts,
    verifiedToken: unknown,
    ip: string,
    access: SignedInAccess,
): Promise<Caller> {
    const claims = claimsOf(verifiedToken);
    const [session, user, company] = await readAll(db, [
        db.sessions.doc(claims.sessionId),
        db.users.doc(claims.sub),
        db.companies.doc(claims.companyId),
    ]);
    if (!user || session?.userId !== user.id || company?.id !== user.companyId) throw sessionEndRefusal('signed_out');

    const end = accountBar(user, clock.now()) ?? session.endedBy;
    if (end) throw sessionEndRefusal(end);

    const offNetwork = company.networkEnforce && !siteOfAddress(await sitesOf(db, company.id), ip);
    if (offNetwork) throw new Refusal('network_denied');
    if (!ROLES_ADMITTED[access].includes(user.role)) throw new Refusal('forbidden');
    return { user, company, session, ip };
}

function claimsOf(verifiedToken: unknown): SessionClaims {
    const claims = sessionClaimsSchema.safeParse(verifiedToken);
    // Without a `sessionEnd` fact: the token may merely have expired, and a fresh one will do.
    if (!claims.success) throw new Refusal('signed_out');
    return claims.data;
}
