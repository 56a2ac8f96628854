import {
    accountBar,
    Refusal,
    sessionEndRefusal,
    siteOfAddress,
    type Company,
    type NetworkSite,
    type User,
} from '@stowgate/shared';
import type { Transaction } from 'firebase-admin/firestore';

import type { Caller } from '../../../api/caller';
import { retryLostRaces } from '../../../infrastructure/contention';
import { readAll } from '../../../infrastructure/database';
import { sitesOf } from '../../../infrastructure/networkSites';
import type { ServerParts } from '../../../parts';
import { actorOf, logAction, operatorAt, type Action } from '../../audit/application/eventLog';
import { ownedBy } from '../domain/ownership';

/** One change to a company. What it writes and what it logs commit together. */
export interface Change {
    transaction: Transaction;
    company: Company;
    log: (action: Action) => void;
}

/**
 * The caller is checked again inside the transaction. Otherwise two admins could lock, demote or revoke each other
 * in the same instant, and leave the company with nobody.
 */
export function changeAsAdmin<Result>(
    parts: ServerParts,
    caller: Caller,
    work: (change: Change) => Promise<Result>,
): Promise<Result> {
    const { db, clock } = parts;
    return retryLostRaces(() =>
        db.firestore.runTransaction(async (transaction) => {
            const [company, admin, session] = await readAll(transaction, [
                db.companies.doc(caller.company.id),
                db.users.doc(caller.user.id),
                db.sessions.doc(caller.session.id),
            ]);
            if (!company || !session || admin?.role !== 'admin') throw new Refusal('forbidden');
            const ended = accountBar(admin, clock.now()) ?? session.endedBy;
            if (ended) throw sessionEndRefusal(ended);

            const log: Change['log'] = (action) => logAction(parts, transaction, actorOf(caller), action);
            const change = { transaction, company, log };
            const offNetwork = company.networkEnforce && !siteOfAddress(await readSites(parts, change), caller.ip);
            if (offNetwork) throw new Refusal('network_denied');
            return work(change);
        }),
    );
}

export function operatorChange(parts: ServerParts, transaction: Transaction, company: Company): Change {
    return { transaction, company, log: (action) => logAction(parts, transaction, operatorAt(company.id), action) };
}

export async function readUser({ db }: ServerParts, { transaction, company }: Change, userId: string): Promise<User> {
    return ownedBy(company, (await transaction.get(db.users.doc(userId))).data());
}

export function readSites({ db }: ServerParts, { transaction, company }: Change): Promise<NetworkSite[]> {
    return sitesOf(db, company.id, transaction);
}
