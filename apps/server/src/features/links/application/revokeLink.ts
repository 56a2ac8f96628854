import { Refusal, type CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { retryLostRaces } from '../../../infrastructure/contention';
import { derivedId } from '../../../infrastructure/derivedId';
import type { ServerParts } from '../../../parts';
import { actorOf, logAction } from '../../audit/application/eventLog';
import { mayManage } from './linkAccess';

export function revokeLink(parts: ServerParts, caller: Caller, { linkId }: CallInput<'revokeLink'>): Promise<void> {
    const ref = parts.db.shareLinks.doc(linkId);
    return retryLostRaces(async () => {
        const link = (await ref.get()).data();
        if (!mayManage(caller.user, link)) throw new Refusal('not_found');
        if (link.state === 'revoked') return;

        // The log row's id guards against a repeat. A precondition would let a rush of downloads hold the revoke off.
        const batch = parts.db.firestore.batch().update(ref, { state: 'revoked' });
        logAction(parts, batch, actorOf(caller), {
            id: derivedId('revoked link', linkId),
            area: 'links',
            action: 'Revoked link',
            targetId: linkId,
            targetName: link.fileName,
            after: { 'Created by': link.createdByName },
        });
        await batch.commit();
    });
}
