import { Refusal, type CallOutput, type Proof } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { logOwnAction } from '../../user/application/ownAction';
import { newRecoveryCodes } from '../domain/codes';
import { commitWithProof } from './commitWithProof';

export async function countRecoveryCodes({ db }: ServerParts, { user }: Caller): Promise<{ left: number }> {
    const factor = (await db.secondFactors.doc(user.id).get()).data();
    return { left: factor?.recoveryDigests.length ?? 0 };
}

export function renewRecoveryCodes(
    parts: ServerParts,
    caller: Caller,
    proof: Proof,
): Promise<CallOutput<'renewRecoveryCodes'>> {
    return commitWithProof(parts, caller, proof, (batch, factor) => {
        if (!factor) throw new Refusal('conflict', 'Your second factor is off');
        const { recoveryCodes, recoveryDigests } = newRecoveryCodes(factor.id);
        batch.update(parts.db.secondFactors.doc(factor.id), { recoveryDigests });
        logOwnAction(parts, batch, caller, 'Made new recovery codes');
        return { recoveryCodes };
    });
}
