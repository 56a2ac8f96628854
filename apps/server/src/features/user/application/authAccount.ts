import type { User } from '@stowgate/shared';
import { FirebaseAuthError } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';

import type { ServerParts } from '../../../parts';

export function internalEmailOf(userId: string): string {
    return `${userId}@stowgate.invalid`;
}

/**
 * A client can delete its own Firebase account, or link a password to it. Neither lets anyone in, and this puts the
 * account back as it was made. A token works without it, so a failure here does not fail the sign-in.
 */
export async function mendAuthAccount(parts: ServerParts, user: User): Promise<void> {
    await mend(parts, user).catch((error: unknown) =>
        logger.warn('A Firebase account could not be mended', { userId: user.id, cause: String(error) }),
    );
}

async function mend({ auth, db }: ServerParts, { id, authUid: uid }: User): Promise<void> {
    const email = internalEmailOf(id);
    const account = await auth.getUser(uid).catch((error: unknown) => {
        if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
        return auth.createUser({ uid, email });
    });
    // A lock writes the status before it disables the account, so this cannot undo one that has just happened.
    if (account.disabled && (await db.users.doc(id).get()).data()?.status === 'active') {
        await auth.updateUser(uid, { disabled: false });
    }
    const providersToUnlink = account.providerData.map((provider) => provider.providerId);
    const unlinked = providersToUnlink.length > 0 ? await auth.updateUser(uid, { providersToUnlink }) : account;
    if (unlinked.email !== email) await auth.updateUser(uid, { email });
}
