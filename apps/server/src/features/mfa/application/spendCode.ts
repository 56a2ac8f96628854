import { Refusal, type SecondFactor } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { Writer } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import { logOwnAction } from '../../user/application/ownAction';
import { recoveryDigest, stepOfCode, wrongCode } from '../domain/codes';

/** Checks a code of either kind, and gives the factor as it must be stored for that code never to work again. */
export function spendCode(
    parts: ServerParts,
    writer: Writer,
    owner: Pick<Caller, 'user' | 'ip'>,
    factor: SecondFactor,
    code: string | undefined,
): SecondFactor {
    if (code === undefined) throw new Refusal('code_required', undefined, { field: 'code' });

    const digest = recoveryDigest(factor.id, code);
    if (factor.recoveryDigests.includes(digest)) {
        const recoveryDigests = factor.recoveryDigests.filter((unused) => unused !== digest);
        const after = { 'Recovery codes left': String(recoveryDigests.length) };
        logOwnAction(parts, writer, owner, 'Used a recovery code', { after });
        return { ...factor, recoveryDigests };
    }

    const secret = parts.keys.open(factor.secret, parts.db.secondFactors.doc(factor.id).path);
    const lastStep = stepOfCode(secret, code, parts.clock.now(), factor.lastStep);
    if (lastStep === null) throw wrongCode();
    return { ...factor, lastStep };
}
