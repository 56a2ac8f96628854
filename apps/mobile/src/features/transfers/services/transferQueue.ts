import { createObservable, type Observable } from '@stowgate/client';
import { entryNameSchema, parseOrRefuse, requireFileSize, type ClashChoice } from '@stowgate/shared';
import { randomUUID } from 'expo-crypto';

import { asRefusal } from '../../../app/state/errors';
import { downloadedFiles } from '../../../services/downloadedFiles';
import type { PickedFile } from '../../../services/localFileTypes';
import { pickedFiles } from '../../../services/pickedFiles';
import { isSameFile, newTransfer } from '../domain/transferEvents';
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

    const unfinishedUploads = (): (Transfer & { file: PickedFile; folderId: string; onClash: ClashChoice })[] =>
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
        const stopped = new Set(unfinishedUploads().filter((upload) => !isActive(upload)));
        for (const request of requests) {
            const { job } = request;
            const earlier =
                job.kind === 'upload' &&
                [...stopped].find(
                    ({ folderId, onClash, file }) =>
                        folderId === job.folderId && onClash === job.onClash && isSameFile(file, job.file),
                );
            if (!earlier) {
                admit(newTransfer(randomUUID(), request, Date.now()));
                continue;
            }
            stopped.delete(earlier);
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
        const waiting = new Set(unfinishedUploads().filter(({ state }) => state === 'needsFile'));
        for (const pick of picks) {
            const upload =
                [...waiting].find((candidate) => candidate.id === id && candidate.name === pick.name) ??
                [...waiting].find(({ file }) => isSameFile(file, pick));
            if (!upload) {
                pickedFiles.release(pick);
                continue;
            }
            waiting.delete(upload);
            giveFile(upload, pick);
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
