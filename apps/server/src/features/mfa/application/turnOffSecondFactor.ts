import { needsSecondFactor, Refusal, type Proof } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { logOwnAction } from '../../user/application/ownAction';
import { commitWithProof } from './commitWithProof';
import { removeSecondFactor } from './removeSecondFactor';

export async function turnOffSecondFactor(parts: ServerParts, caller: Caller, proof: Proof): Promise<void> {
    if (needsSecondFactor(caller.company, caller.user)) throw new Refusal('mfa_setup_required');
    await commitWithProof(parts, caller, proof, (batch, factor) => {
        if (!factor) return;
        removeSecondFactor(parts, batch, factor.id, { isReset: false });
        logOwnAction(parts, batch, caller, 'Turned off second factor');
    });
}
