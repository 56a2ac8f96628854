import type { Writer } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';

/** `isReset` marks an admin's or the operator's doing, of which the user is then told. */
export function removeSecondFactor(
    { db, clock }: ServerParts,
    writer: Writer,
    userId: string,
    { isReset }: { isReset: boolean },
): void {
    writer.delete(db.secondFactors.doc(userId));
    writer.update(db.users.doc(userId), {
        hasSecondFactor: false,
        ...(isReset && { secondFactorResetAt: clock.now() }),
    });
}
