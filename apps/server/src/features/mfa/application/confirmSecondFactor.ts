import { Refusal, type CallInput, type CallOutput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { commitThrottled } from '../../policy/application/throttle';
import { acceptKey } from './setUp';

export async function confirmSecondFactor(
    parts: ServerParts,
    caller: Caller,
    { code }: CallInput<'confirmSecondFactor'>,
): Promise<CallOutput<'confirmSecondFactor'>> {
    const enrollee = { ...caller, deviceId: caller.session.deviceId };
    const recoveryCodes = await commitThrottled(parts, caller, (batch) => acceptKey(parts, batch, enrollee, code));
    if (recoveryCodes) return { recoveryCodes };
    throw new Refusal(
        'conflict',
        caller.user.hasSecondFactor
            ? 'This set-up has ended, and your second factor is on. If you have no recovery codes, make new ones'
            : 'This set-up has expired. Start it again',
    );
}
