import { historyRule, Refusal, type Credential, type Policy } from '@stowgate/shared';

import type { Writer } from '../../../infrastructure/database';
import { hashPassword, passwordMatches } from '../../../infrastructure/passwordHash';
import type { ServerParts } from '../../../parts';
import { requireStrongPassword } from '../../policy/domain/requireStrongPassword';

// The most that a policy can ask for, so that a longer history count holds from the day that it is set.
const KEPT_HASHES = 10;

interface NewPassword {
    policy: Policy;
    credential: Credential;
    password: string;
    /** The input that a refusal names. */
    field: string;
    /** An admin's or the operator's reset: the user must change it, and is told of it. */
    isReset: boolean;
}

export async function setPassword({ db, clock }: ServerParts, writer: Writer, change: NewPassword): Promise<void> {
    const { policy, credential, password, field, isReset } = change;
    requireStrongPassword(policy, password, field);
    const recent = credential.hashes.slice(0, Math.max(policy.pwHistory, 1));
    const matches = await Promise.all(recent.map((hash) => passwordMatches(hash, password)));
    if (matches.includes(true)) throw new Refusal('weak_password', historyRule(policy), { field });

    const hashes = [await hashPassword(password), ...credential.hashes].slice(0, KEPT_HASHES);
    const now = clock.now();
    writer.set(db.credentials.doc(credential.id), { id: credential.id, hashes });
    writer.update(db.users.doc(credential.id), {
        pwChangedAt: now,
        mustChangePassword: isReset,
        ...(isReset && { passwordResetAt: now }),
    });
}
