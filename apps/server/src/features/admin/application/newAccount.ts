import { randomUUID } from 'node:crypto';

import { userKeys, type Company, type Group, type NewUser, type User } from '@stowgate/shared';

import { hashPassword } from '../../../infrastructure/passwordHash';
import type { ServerParts } from '../../../parts';
import { newRootFolder } from '../../files/domain/newFolder';
import { requireStrongPassword } from '../../policy/domain/requireStrongPassword';
import { profileFacts, target } from '../domain/auditFacts';
import type { Change } from './change';
import { claimLoginId } from './checkProfiles';

interface NewAccount {
    user: User;
    passwordHash: string;
}

/** Hashing is slow, so it is done before the transaction takes its locks. */
export async function prepareAccount({ clock }: ServerParts, company: Company, newUser: NewUser): Promise<NewAccount> {
    const { userId, password, ...profile } = newUser;
    requireStrongPassword(company, password, 'password');
    const now = clock.now();
    const user: User = {
        ...profile,
        ...userKeys(profile),
        id: userId,
        companyId: company.id,
        myBoxId: randomUUID(),
        usedBytes: 0,
        reservedBytes: 0,
        status: 'active',
        pwChangedAt: now,
        mustChangePassword: true,
        hasSecondFactor: false,
        passwordResetAt: null,
        secondFactorResetAt: null,
        authUid: userId,
        createdAt: now,
    };
    return { user, passwordHash: await hashPassword(password) };
}

export function writeAccount(
    parts: ServerParts,
    change: Change,
    { user, passwordHash }: NewAccount,
    groups: Map<string, Group>,
): void {
    const { db } = parts;
    const myBox = newRootFolder({ id: user.myBoxId, kind: 'mybox', name: 'My Box' }, user, user.createdAt);
    claimLoginId(parts, change, user);
    change.transaction
        .create(db.users.doc(user.id), user)
        .create(db.credentials.doc(user.id), { id: user.id, hashes: [passwordHash] })
        .create(db.folders.doc(myBox.id), myBox);
    change.log({ area: 'users', action: 'Created user', ...target(user), after: profileFacts(user, groups) });
}
