import { wrongCurrentPassword, type Credential } from '@stowgate/shared';
import type { WriteBatch } from 'firebase-admin/firestore';

import { requireAsSeen } from '../../../infrastructure/preconditions';
import type { ServerParts } from '../../../parts';
import { judgePassword } from './judgePassword';

/** Checks the password of someone signed in. The batch then commits only if it is still their password. */
export async function confirmPassword(
    { db }: ServerParts,
    batch: WriteBatch,
    userId: string,
    typed: { password: string; newPassword?: string },
): Promise<{ credential: Credential; alreadyChanged: boolean }> {
    const seen = await db.credentials.doc(userId).get();
    const credential = seen.data();
    const verdict = await judgePassword(credential, typed);
    if (!credential || verdict === 'wrong') throw wrongCurrentPassword();
    requireAsSeen(batch, seen);
    return { credential, alreadyChanged: verdict === 'alreadyChanged' };
}
