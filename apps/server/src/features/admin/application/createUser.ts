import { loginNameId, Refusal, type Company, type NewUser, type User } from '@stowgate/shared';

import { readAll } from '../../../infrastructure/database';
import { derivedId } from '../../../infrastructure/derivedId';
import { hashPassword } from '../../../infrastructure/passwordHash';
import type { ServerParts } from '../../../parts';
import { logAction, type Actor } from '../../audit/application/eventLog';
import { newRootFolder } from '../../files/domain/newFolder';
import { requireStrongPassword } from '../../policy/domain/requireStrongPassword';

export async function createUser(parts: ServerParts, company: Company, actor: Actor, input: NewUser): Promise<void> {
    const { db, auth, clock } = parts;
    const { userId, password, ...profile } = input;
    requireStrongPassword(company, password, 'password');
    const hash = await hashPassword(password);
    const now = clock.now();
    const user: User = {
        ...profile,
        id: userId,
        companyId: company.id,
        myBoxId: derivedId('mybox', userId),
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
    const nameRef = db.loginNames.doc(loginNameId(company.id, user.loginId));
    await db.firestore.runTransaction(async (transaction) => {
        const [taken] = await readAll(transaction, [nameRef]);
        if (taken?.userId === userId) return;
        if (taken) throw new Refusal('conflict', 'That user ID is already in use', { field: 'loginId' });
        const myBox = newRootFolder({ id: user.myBoxId, kind: 'mybox', name: 'My Box' }, user, now);
        transaction.create(nameRef, { id: nameRef.id, userId });
        transaction.create(db.users.doc(userId), user);
        transaction.create(db.credentials.doc(userId), { id: userId, hashes: [hash] });
        transaction.create(db.folders.doc(myBox.id), myBox);
        logAction(parts, transaction, actor, {
            area: 'users',
            action: 'Created user',
            targetId: userId,
            targetName: user.name,
        });
    });
    await auth.createUser({ uid: userId, email: `${userId}@stowgate.invalid` });
}
