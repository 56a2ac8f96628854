import { loginNameId, Refusal, ROLE_LABELS, type Company, type User } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { clearThrottles } from '../../policy/application/throttle';
import { target } from '../domain/auditFacts';
import { enableAccount } from '../infrastructure/firebaseAccounts';
import { writeStatus } from './accountStatus';
import { operatorChange, readUser, type Change } from './change';
import { replacePassword } from './resetPassword';
import { dropSecondFactor } from './resetSecondFactor';
import { writePolicy } from './setPolicy';

interface Recovery {
    code: string;
    loginId: string;
    passwordFor: (company: Company) => string;
    /** Makes an employee an admin, for a company whose admins have all left. */
    promote: boolean;
    openDevices: boolean;
    openNetworks: boolean;
}

/** The way back in: a new password, no lock, no second factor and no throttle. Gives the company as it now is. */
export async function recoverAdmin(
    parts: ServerParts,
    recovery: Recovery,
): Promise<{ company: Company; password: string }> {
    const { db, auth } = parts;
    const { admin, ...recovered } = await db.firestore.runTransaction(async (transaction) => {
        const company = (await transaction.get(db.companies.where('code', '==', recovery.code))).docs[0]?.data();
        if (!company) throw new Refusal('not_found', `There is no company "${recovery.code}"`);
        const change = operatorChange(parts, transaction, company);
        const user = await readCandidate(parts, change, recovery);
        const password = recovery.passwordFor(company);
        const opened = {
            deviceMode: recovery.openDevices ? 'open' : company.deviceMode,
            networkEnforce: company.networkEnforce && !recovery.openNetworks,
        };

        await replacePassword(parts, change, user, password);
        writeStatus(parts, change, user, 'active');
        if (user.hasSecondFactor) dropSecondFactor(parts, change, user);
        writePolicy(parts, change, opened);
        transaction.update(db.users.doc(user.id), { role: 'admin' });
        change.log({
            area: 'users',
            action: 'Recovered admin',
            ...target(user),
            before: { Role: ROLE_LABELS[user.role] },
            after: { Role: ROLE_LABELS.admin },
        });
        return { admin: user, password, company: { ...company, ...opened } };
    });
    await Promise.all([enableAccount(auth, admin), clearThrottles(parts, admin.id)]);
    return recovered;
}

async function readCandidate(parts: ServerParts, change: Change, { loginId, promote }: Recovery): Promise<User> {
    const name = (
        await change.transaction.get(parts.db.loginNames.doc(loginNameId(change.company.id, loginId)))
    ).data();
    if (!name) throw new Refusal('not_found', `${change.company.name} has no user "${loginId}"`);
    const user = await readUser(parts, change, name.userId);
    if (user.role === 'guest') throw new Refusal('conflict', `"${loginId}" is a guest, and cannot become an admin`);
    if (user.role !== 'admin' && !promote) {
        throw new Refusal('conflict', `"${loginId}" is not an admin. Add --promote to make them one`);
    }
    return user;
}
