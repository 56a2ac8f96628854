import type { Refusal } from '@stowgate/shared';

import type { PickedFile } from '../../../services/localFileTypes';
import { isActive, isFinished, type Transfer, type TransferRequest } from '../model/transfer';

export type TransferEvent =
    | { type: 'paused' | 'resumed' | 'interrupted' | 'fileLost' }
    | { type: 'finished' | 'cancelled'; atMs: number }
    | { type: 'uploadNamed'; uploadId: string }
    | { type: 'progressed'; bytesDone: number; bytesTotal: number; bytesPerSecond: number | null }
    | { type: 'refused'; refusal: Refusal }
    | { type: 'filePicked'; file: PickedFile };

export function newTransfer(id: string, request: TransferRequest, addedMs: number): Transfer {
    const blank = { bytesPerSecond: null, failure: null, uploadId: null, endedMs: null };
    return { ...request, ...blank, id, addedMs, state: 'queued', bytesDone: 0 };
}

/** An event that comes too late, such as a failure after a cancel, changes nothing. */
export function afterEvent(transfer: Transfer, event: TransferEvent): Transfer {
    const settled = { ...transfer, bytesPerSecond: null, failure: null };
    // Even after a cancel: the file did arrive, and the list must not say otherwise.
    if (event.type === 'finished') {
        return { ...settled, state: 'done', bytesDone: transfer.bytesTotal, uploadId: null, endedMs: event.atMs };
    }
    if (isFinished(transfer)) return transfer;

    switch (event.type) {
        case 'uploadNamed':
            return { ...transfer, uploadId: event.uploadId };
        case 'progressed': {
            const { type, ...progress } = event;
            return isActive(transfer) ? { ...transfer, ...progress, state: 'running' } : transfer;
        }
        case 'interrupted':
            return isActive(transfer) ? { ...settled, state: 'queued' } : transfer;
        case 'paused':
            return isActive(transfer) ? { ...settled, state: 'paused' } : transfer;
        case 'resumed':
            return ['paused', 'failed'].includes(transfer.state) ? { ...settled, state: 'queued' } : transfer;
        case 'cancelled':
            return { ...settled, state: 'cancelled', uploadId: null, endedMs: event.atMs };
        case 'fileLost':
            return { ...settled, state: 'needsFile' };
        case 'refused':
            return isActive(transfer) ? refused(settled, event.refusal) : transfer;
        case 'filePicked':
            return withFile(settled, event.file);
    }
}

/** What was sent is kept through any trouble that may pass. Otherwise a retry starts a new upload. */
function refused(transfer: Transfer, refusal: Refusal): Transfer {
    const failed = { ...transfer, failure: refusal.message };
    if (refusal.details.facts?.pickAgain) return { ...failed, state: 'needsFile' };
    const mayPass = refusal.status >= 500 || ['network_denied', 'throttled', 'pc_offline'].includes(refusal.code);
    return { ...failed, state: 'failed', ...(!mayPass && { uploadId: null, bytesDone: 0 }) };
}

function withFile(transfer: Transfer, file: PickedFile): Transfer {
    if (transfer.job.kind !== 'upload') return transfer;
    const isAnother = identityOf(transfer.job.file) !== identityOf(file);
    const anew = isAnother && { uploadId: null, bytesDone: 0, bytesTotal: file.sizeBytes };
    return { ...transfer, ...anew, state: 'queued', job: { ...transfer.job, file } };
}

/** The same for two picks of one file. Without a modified time, two photos of one name and size could still differ. */
export function identityOf({ id, name, sizeBytes, modifiedMs }: PickedFile): string {
    return modifiedMs === null ? id : `${modifiedMs}/${sizeBytes}/${name}`;
}
