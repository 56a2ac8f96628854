import { formatSize, MAX_FILE_BYTES, Refusal, type CallInput, type PcAnswer, type PcQuestion } from '@stowgate/shared';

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
    { requestId: id, answer: given }: CallInput<'answerPcRequest'>,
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
        const answer = withinLimits(question, given);
        const batch = db.firestore.batch().update(snapshot.ref, { answer }, { lastUpdateTime: snapshot.updateTime });
        if (answer.kind === 'file' && question.kind === 'file') {
            await endSurplusRelayBlobs(parts, ownerUserId);
            const sizeBytes = answer.sizeBytes - question.offset;
            const blob = newBlob(parts, { id, companyId, ownerUserId, purpose: 'relay', sizeBytes, upload: null });
            batch.create(db.blobs.doc(id), blob);
        }
        await batch.commit();
    });
}

function withinLimits(question: PcQuestion, answer: PcAnswer): PcAnswer {
    if (answer.kind !== 'refusal' && answer.kind !== question.kind) {
        throw new Refusal('invalid', 'That does not answer what was asked');
    }
    if (answer.kind !== 'file' || question.kind !== 'file') return answer;
    if (answer.sizeBytes > MAX_FILE_BYTES) {
        return { kind: 'refusal', code: 'over_limit', message: `A file can be at most ${formatSize(MAX_FILE_BYTES)}` };
    }
    return answer.sizeBytes < question.offset ? { kind: 'refusal', ...new Refusal('source_changed').details } : answer;
}
