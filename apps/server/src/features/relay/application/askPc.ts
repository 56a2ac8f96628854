import { randomUUID } from 'node:crypto';

import {
    isPcOnline,
    PC_ANSWER_WITHIN_MS,
    Refusal,
    type PcAnswer,
    type PcQuestion,
    type PcSession,
    type RelayRequest,
} from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { Ref } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import { openPc } from './pcAccess';

type AnswerTo<Question extends PcQuestion> = Extract<PcAnswer, { kind: Question['kind'] }>;

/** Leaves a request for the PC and waits a bounded time for its answer. The request is gone afterwards. */
export async function askPc<Question extends PcQuestion>(
    parts: ServerParts,
    caller: Caller,
    deviceId: string,
    question: Question,
): Promise<{ id: string; answer: AnswerTo<Question> }> {
    const pc = await openPc(parts, caller, deviceId);
    const createdAt = parts.clock.now();
    if (!isPcOnline(pc, createdAt)) throw pcOffline(pc);

    const id = randomUUID();
    const ref = parts.db.relayRequests.doc(id);
    const { userId, relayChannel } = pc;
    await ref.create({ id, userId, deviceId, relayChannel, question, answer: null, createdAt });
    const answer = await collectAnswer(ref);

    if (!answer) {
        await markSilent(parts, pc);
        throw pcOffline(pc);
    }
    if (answer.kind === 'refusal') throw new Refusal(answer.code, answer.message);
    // `answerPcRequest` takes no answer of another kind.
    return { id, answer: answer as AnswerTo<Question> };
}

/** The time goes as a fact, since only the caller knows which time zone to word it in. */
function pcOffline({ lastSeenAt }: PcSession): Refusal {
    return new Refusal('pc_offline', undefined, { facts: { lastSeenMs: lastSeenAt.getTime() } });
}

function collectAnswer(ref: Ref<RelayRequest>): Promise<PcAnswer | null> {
    let stopListening: () => void;
    let deadline: NodeJS.Timeout;
    return new Promise<PcAnswer | null>((resolve, reject) => {
        // This listener may be what fell silent, so the PC is not blamed before one more look.
        const lookOnceMore = (): void => resolve(ref.get().then((last) => last.data()?.answer ?? null));
        deadline = setTimeout(lookOnceMore, PC_ANSWER_WITHIN_MS);
        stopListening = ref.onSnapshot((snapshot) => {
            const answer = snapshot.data()?.answer;
            if (answer) resolve(answer);
        }, reject);
    }).finally(async () => {
        clearTimeout(deadline);
        // The answer stands even so, and the sweep removes a request that is left behind.
        await ref.delete().catch(() => undefined);
        stopListening();
    });
}

/** Spares the next caller the same wait. An agent that is still there sees this and reports back at once. */
async function markSilent({ db }: ServerParts, asked: PcSession): Promise<void> {
    const ref = db.pcSessions.doc(asked.id);
    await db.firestore.runTransaction(async (transaction) => {
        const pc = (await transaction.get(ref)).data();
        if (pc?.relayChannel === asked.relayChannel) transaction.update(ref, { online: false });
    });
}
