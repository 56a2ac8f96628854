import { createObservable, type Observable } from '@stowgate/client';
import { entryNameSchema, parseOrRefuse, requireFileSize, type ClashChoice } from '@stowgate/shared';
import { randomUUID } from 'expo-crypto';

import { asRefusal } from '../../../app/state/errors';
import { downloadedFiles } from '../../../services/downloadedFiles';
import type { PickedFile } from '../../../services/localFileTypes';
import { pickedFiles } from '../../../services/pickedFiles';
import { identityOf, newTransfer } from '../domain/transferEvents';
import { isActive, isDownload, isFinished, type Transfer, type TransferRequest } from '../model/transfer';
import type { QueueStorage } from './queueStorage';
import { discardLocalCopy, type Carriers } from './runTransfer';
import { createScheduler } from './scheduler';
import { createTransferStore } from './transferStore';

export interface TransferQueue {
    transfers: Observable<Transfer[]>;
    /** The transfer that last arrived or failed. */
    settled: Observable<Transfer | null>;
    /** An upload of a file that had stopped on its way to the same folder goes on instead of starting again. */
    add(requests: TransferRequest[]): void;
    pause(ids: string[]): void;
    /** Also retries. */
    resume(ids: string[]): void;
    cancel(ids: string[]): void;
    clearFinished(): void;
    /** Gives files back to the uploads that lost them. The upload `id` also takes a changed file of its name. */
    supply(id: string, picks: PickedFile[]): void;
    /** Whether an upload that the server lists came from this queue. */
    ownsUpload(uploadId: string): boolean;
    stop(): void;
}

interface UploadJob {
    file: PickedFile;
    folderId: string;
    onClash: ClashChoice;
}

const errandOf = ({ folderId, onClash, file }: UploadJob): string => `${folderId}/${onClash}/${identityOf(file)}`;

export function startTransferQueue(carriers: Carriers, storage: QueueStorage): TransferQueue {
    const store = createTransferStore(storage);
    const settled = createObservable<Transfer | null>(null);
    const scheduler = createScheduler(carriers, store, settled.set);

    /** What the user does shows at once. */
    function command<Args extends unknown[]>(change: (...args: Args) => void): (...args: Args) => void {
        return (...args) => {
            change(...args);
            store.publish();
            scheduler.wake();
        };
    }

    const unfinishedUploads = (): (Transfer & UploadJob)[] =>
        store
            .all()
            .flatMap((transfer) =>
                transfer.job.kind === 'upload' && !isFinished(transfer) ? [{ ...transfer, ...transfer.job }] : [],
            );

    function restore(): void {
        for (const { id } of store.all()) store.apply(id, { type: 'interrupted' });
        const uploads = unfinishedUploads();
        for (const { id, file } of uploads) if (!pickedFiles.isReadable(file)) store.apply(id, { type: 'fileLost' });
        pickedFiles.releaseAllBut(uploads.map(({ file }) => file.id));
        downloadedFiles.removeAllBut(store.all().map(({ id }) => id));
    }

    function add(requests: TransferRequest[]): void {
        const stopped = unfinishedUploads().filter((upload) => !isActive(upload));
        const byErrand = new Map(stopped.map((upload) => [errandOf(upload), upload]));
        for (const request of requests) {
            const { job } = request;
            const earlier = job.kind === 'upload' && byErrand.get(errandOf(job));
            if (!earlier) {
                admit(newTransfer(randomUUID(), request, Date.now()));
                continue;
            }
            byErrand.delete(errandOf(job));
            giveFile(earlier, job.file);
        }
    }

    /** The stated limits are checked here too, so that the refusal does not wait for a connection or a turn. */
    function admit(transfer: Transfer): void {
        store.add(transfer);
        if (isDownload(transfer)) return;
        try {
            requireFileSize(transfer.bytesTotal);
            parseOrRefuse(entryNameSchema, transfer.name);
        } catch (error) {
            settled.set(store.apply(transfer.id, { type: 'refused', refusal: asRefusal(error) }) ?? null);
        }
    }

    function giveFile(upload: Transfer, file: PickedFile): void {
        discardLocalCopy(upload);
        store.apply(upload.id, { type: 'filePicked', file });
    }

    function supply(id: string, picks: PickedFile[]): void {
        const waiting = unfinishedUploads().filter(({ state }) => state === 'needsFile');
        const asking = waiting.find((upload) => upload.id === id);
        const answer = picks.find(({ name }) => name === asking?.name);
        const others = waiting.filter((upload) => !answer || upload !== asking);
        const byIdentity = new Map(others.map((upload) => [identityOf(upload.file), upload]));
        for (const pick of picks) {
            const upload = pick === answer ? asking : byIdentity.get(identityOf(pick));
            byIdentity.delete(identityOf(pick));
            if (upload) giveFile(upload, pick);
            else pickedFiles.release(pick);
        }
    }

    function pause(ids: string[]): void {
        for (const id of ids) {
            store.apply(id, { type: 'paused' });
            scheduler.interrupt(id);
        }
    }

    function cancel(ids: string[]): void {
        for (const id of ids) {
            const transfer = store.apply(id, { type: 'cancelled', atMs: Date.now() });
            scheduler.interrupt(id);
            if (transfer?.state === 'cancelled') discardLocalCopy(transfer);
        }
    }

    function clearFinished(): void {
        for (const transfer of store.all().filter(isFinished)) {
            store.remove(transfer.id);
            discardLocalCopy(transfer);
        }
    }

    command(restore)();
    return {
        transfers: store.published,
        settled,
        add: command(add),
        pause: command(pause),
        resume: command((ids) => ids.forEach((id) => store.apply(id, { type: 'resumed' }))),
        cancel: command(cancel),
        clearFinished: command(clearFinished),
        supply: command(supply),
        ownsUpload: store.ownsUpload,
        stop: scheduler.stop,
    };
}
