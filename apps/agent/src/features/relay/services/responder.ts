import { setTimeout as sleep } from 'node:timers/promises';

import type { Client } from '@stowgate/client';
import {
    isRefusal,
    PC_ANSWER_WITHIN_MS,
    Refusal,
    type FileQuestion,
    type PcAnswer,
    type RelayRequest,
} from '@stowgate/shared';

import { reasonOf } from '../../../app/errors';
import { engineFor } from '../../../services/engine';
import { printNote } from '../../../terminal/output';
import type { Drives } from './drives';
import { createFolderPages } from './folderPages';
import { openOfferedFile } from './offeredFile';

const READ_WITHIN_MS = PC_ANSWER_WITHIN_MS - 3_000;

/** Gives the function that answers one request. It never rejects: a fault belongs to that request alone. */
export function createResponder(
    client: Client,
    drives: Drives,
    signal: AbortSignal,
): (request: RelayRequest) => Promise<void> {
    const engine = engineFor(client);
    const pageOf = createFolderPages(drives);
    const answer = (requestId: string, given: PcAnswer): Promise<void> =>
        client.call('answerPcRequest', { requestId, answer: given });

    async function sendFile(id: string, { path, offset }: FileQuestion): Promise<void> {
        const file = await openOfferedFile(drives, path).catch((error: unknown) => decline(id, error));
        const { sizeBytes, modifiedMs } = file;
        try {
            await answer(id, { kind: 'file', sizeBytes, modifiedMs }).catch((error: unknown) => decline(id, error));
            printNote(`Sending ${path}`);
            await engine.sendRelay({ blobId: id, sizeBytes: sizeBytes - offset }, file.sourceFrom(offset), { signal });
        } catch (error) {
            // Tells the other end at once. Where this fails too, it gives up by itself.
            await client.call('endPcDownload', { blobId: id }).catch(() => undefined);
            throw error;
        } finally {
            await file.close();
        }
    }

    async function decline(id: string, error: unknown): Promise<never> {
        const { code, message } = isRefusal(error)
            ? error
            : { code: 'local_failure' as const, message: `The PC could not read that: ${reasonOf(error)}` };
        await answer(id, { kind: 'refusal', code, message });
        throw error;
    }

    return async ({ id, question }) => {
        try {
            if (question.kind === 'file') return await sendFile(id, question);
            const page = await inTime(pageOf(question)).catch((error: unknown) => decline(id, error));
            await answer(id, { kind: 'list', ...page });
        } catch (error) {
            const reason = isRefusal(error, 'pc_offline') ? 'The download was stopped' : reasonOf(error);
            printNote(`Did not send ${question.path}: ${reason}`);
        }
    };
}

/** A network drive that hangs must not make the whole PC look offline. */
function inTime<Result>(reading: Promise<Result>): Promise<Result> {
    const tooLong = new Refusal('timeout', 'The PC took too long to read that folder');
    return Promise.race([reading, sleep(READ_WITHIN_MS).then(() => Promise.reject(tooLong))]);
}
