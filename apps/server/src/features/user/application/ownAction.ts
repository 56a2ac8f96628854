import type { AuditArea, AuditFacts } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { Writer } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import { actorOf, logAction } from '../../audit/application/eventLog';

/** Logs what a user did to their own account. */
export function logOwnAction(
    parts: ServerParts,
    writer: Writer,
    owner: Pick<Caller, 'user' | 'ip'>,
    action: string,
    details: { area?: AuditArea; after?: AuditFacts } = {},
): void {
    const { id: targetId, name: targetName } = owner.user;
    logAction(parts, writer, actorOf(owner), { area: 'users', action, targetId, targetName, ...details });
}
