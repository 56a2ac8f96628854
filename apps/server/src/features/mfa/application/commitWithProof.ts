import type { Proof, SecondFactor } from '@stowgate/shared';
import type { WriteBatch } from 'firebase-admin/firestore';

import type { Caller } from '../../../api/caller';
import { replaceSeen } from '../../../infrastructure/preconditions';
import type { ServerParts } from '../../../parts';
import { commitThrottled } from '../../policy/application/throttle';
import { confirmPassword } from '../../user/application/confirmPassword';
import { spendCode } from './spendCode';

/** An open session is not enough to change a second factor: it takes the password, and a code if there is one. */
export function commitWithProof<Result>(
    parts: ServerParts,
    caller: Caller,
    proof: Proof,
    change: (batch: WriteBatch, factor: SecondFactor | undefined) => Result | Promise<Result>,
): Promise<Result> {
    return commitThrottled(parts, caller, async (batch) => {
        await confirmPassword(parts, batch, caller.user.id, proof);
        const seen = await parts.db.secondFactors.doc(caller.user.id).get();
        const factor = seen.data();
        if (factor) replaceSeen(batch, seen, spendCode(parts, batch, caller, factor, proof.code));
        return change(batch, factor);
    });
}
