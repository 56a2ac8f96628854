import type { AuthenticatorKey, Proof } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { commitWithProof } from './commitWithProof';
import { offerKey } from './setUp';

export function beginSecondFactor(parts: ServerParts, caller: Caller, proof: Proof): Promise<AuthenticatorKey> {
    const enrollee = { ...caller, deviceId: caller.session.deviceId };
    return commitWithProof(parts, caller, proof, (batch, factor) => offerKey(parts, batch, enrollee, Boolean(factor)));
}
