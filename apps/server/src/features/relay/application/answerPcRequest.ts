import { Refusal, requireFileSize, type CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { retryLostRaces } from '../../../infrastructure/contention';
import type { ServerParts } from '../../../parts';
import { newBlob } from '../../blobs/application/newBlob';
import { requireRemoteAccess } from './pcAccess';
import { endSurplusRelayBlobs } from './relayBlobs';

/** Only the PC that was asked may answer, and only once. A file's answer also opens its temporary blob. */
export async function answerPcRequest(
    parts: ServerParts,
    caller: Caller,
    { requestId: id, answer }: CallInput<'answerPcRequest'>,
): Promise<void> {
    requireRemoteAccess(caller);
    const { db } = parts;
    const { companyId, userId: ownerUserId, deviceId } = caller.session;
    await retryLostRaces(async () => {
        const snapshot = await db.relayRequests.doc(id).get();
        const request = snapshot.data();
        if (request?.deviceId !== deviceId) throw new Refusal('not_found', 'Nobody is waiting for that answer');
        if (request.answer) return;

        const { question } = request;
        if (answer.kind !== 'refusal' && answer.kind !== question.kind) {
            throw new Refusal('invalid', 'That does not answer what was asked');
        }
        const batch = db.firestore.batch().update(snapshot.ref, { answer }, { lastUpdateTime: snapshot.updateTime });
        if (answer.kind === 'file' && question.kind === 'file') {
            requireFileSize(answer.sizeBytes);
            const sizeBytes = answer.sizeBytes - question.offset;
            if (sizeBytes < 0) throw new Refusal('source_changed');
            await endSurplusRelayBlobs(parts, ownerUserId);
            const blob = newBlob(parts, { id, companyId, ownerUserId, purpose: 'relay', sizeBytes, upload: null });
            batch.create(db.blobs.doc(id), blob);
        }
        await batch.commit();
    });
}
