import type { User } from '@stowgate/shared';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

import { internalEmailOf } from '../../user/application/authAccount';

/** An account has no password and no claims, so the sign-in function is the only way into it. */
export async function createMissingAccounts(auth: Auth, users: User[]): Promise<void> {
    const found = await auth.getUsers(users.map(({ authUid }) => ({ uid: authUid })));
    const missing = users.filter(({ authUid }) => !found.users.some(({ uid }) => uid === authUid));
    const { errors } = await auth.importUsers(
        missing.map(({ id, authUid, status }) => ({
            uid: authUid,
            email: internalEmailOf(id),
            disabled: status !== 'active',
        })),
    );
    if (errors[0]) throw new Error(`A Firebase account could not be made: ${errors[0].error.message}`);
}

export async function disableAccount(auth: Auth, { authUid }: User): Promise<void> {
    await auth.updateUser(authUid, { disabled: true }).catch(allowMissingAccount);
    await auth.revokeRefreshTokens(authUid).catch(allowMissingAccount);
}

export async function enableAccount(auth: Auth, { authUid }: User): Promise<void> {
    await auth.updateUser(authUid, { disabled: false }).catch(allowMissingAccount);
}

/** A client can delete its own Firebase account. The next sign-in makes it again. */
function allowMissingAccount(error: unknown): void {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
}
