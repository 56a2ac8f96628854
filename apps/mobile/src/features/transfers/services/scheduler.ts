import { FILES_AT_ONCE } from '@stowgate/client';
import { isRefusal, MAX_BATCH_ITEMS, type Refusal } from '@stowgate/shared';
import { randomUUID } from 'expo-crypto';

import { asRefusal } from '../../../app/state/errors';
import type { TransferEvent } from '../domain/transferEvents';
import { isDownload, type Transfer } from '../model/transfer';
import { discardLocalCopy, runTransfer, type Carriers } from './runTransfer';
import type { TransferStore } from './transferStore';

const SMALL_DOWNLOAD_BYTES = 500_000;
// The engine paces the bytes. It is given many jobs so that it can batch them, and so that a refusal comes at once.
const AT_ONCE = { uploads: FILES_AT_ONCE.upload, smallDownloads: MAX_BATCH_ITEMS, largeDownloads: 2 };
/** How often in a row a transfer may lose its connection, without getting further, while the server answers. */
const MAX_FRUITLESS_TRIES = 3;

type Lane = keyof typeof AT_ONCE;

function laneOf(transfer: Transfer): Lane {
    if (!isDownload(transfer)) return 'uploads';
    const isSmall = transfer.job.kind === 'download' && transfer.bytesTotal <= SMALL_DOWNLOAD_BYTES;
    return isSmall ? 'smallDownloads' : 'largeDownloads';
}

export interface Scheduler {
    /** Starts whatever can start. */
    wake(): void;
    interrupt(id: string): void;
    /** Ends all work, and drops the results that are still to come. The end of the session does the same. */
    stop(): void;
}

/** `onSettled` hears of each transfer that has arrived or failed. */
export function createScheduler(
    carriers: Carriers,
    store: TransferStore,
    onSettled: (transfer: Transfer) => void,
): Scheduler {
    const { connectivity, session, call } = carriers.client;
    const runs = new Map<string, { controller: AbortController; uploadId: string }>();
    const free = { ...AT_ONCE };
    const fruitlessTries = new Map<string, number>();
    let waking = false;
    let releasing = false;
    let stopped = false;
    let signedOut = false;

    function wake(): void {
        if (waking) return;
        waking = true;
        queueMicrotask(() => {
            waking = false;
            if (stopped || !connectivity.get()) return;
            releaseAbandoned();
            startQueued();
        });
    }

    function startQueued(): void {
        const starting = [];
        for (const transfer of store.all()) {
            const lane = laneOf(transfer);
            if (transfer.state !== 'queued' || runs.has(transfer.id) || free[lane] === 0) continue;
            // The space that is being freed may be just what this upload needs.
            if (lane === 'uploads' && releasing) continue;
            const run = { controller: new AbortController(), uploadId: transfer.uploadId ?? randomUUID() };
            if (lane === 'uploads') store.apply(transfer.id, { type: 'uploadNamed', uploadId: run.uploadId });
            runs.set(transfer.id, run);
            free[lane] -= 1;
            starting.push({ transfer, ...run });
        }
        // Stored before the server hears of it, or a restart would send the same file again under another id.
        if (starting.some(({ transfer }) => !isDownload(transfer))) store.publish();
        for (const { transfer, controller, uploadId } of starting) void carry(transfer, uploadId, controller.signal);
    }

    async function carry(transfer: Transfer, uploadId: string, signal: AbortSignal): Promise<void> {
        const report = (event: TransferEvent): void => void store.apply(transfer.id, event);
        const outcome = await runTransfer(carriers, transfer, { uploadId, signal, report }).then(
            (): TransferEvent => ({ type: 'finished', atMs: Date.now() }),
            (error: unknown) =>
                signal.aborted ? ({ type: 'interrupted' } as const) : judge(transfer, asRefusal(error)),
        );
        // What it wrote after the session ended must not outlive the wipe.
        if (signedOut) return discardLocalCopy(transfer);
        if (stopped) return;

        runs.delete(transfer.id);
        free[laneOf(transfer)] += 1;
        wake();
        const settled = store.apply(transfer.id, outcome);
        const isSent = settled?.state === 'done' && !isDownload(settled);
        if (!settled || settled.state === 'cancelled' || isSent) discardLocalCopy(settled ?? transfer);
        if (settled && (settled.state === 'done' || settled.failure)) onSettled(settled);
    }

    async function judge({ id, bytesDone }: Transfer, refusal: Refusal): Promise<TransferEvent> {
        // In the browser's own list of downloads, or on another device.
        if (refusal.code === 'cancelled') return { type: 'cancelled', atMs: Date.now() };
        const tries = (store.find(id)?.bytesDone ?? 0) > bytesDone ? 0 : (fruitlessTries.get(id) ?? 0) + 1;
        fruitlessTries.delete(id);
        if (!isRefusal(refusal, 'unreachable', 'timeout')) return { type: 'refused', refusal };
        await connectivity.check();
        if (!connectivity.get()) return { type: 'interrupted' };
        if (tries >= MAX_FRUITLESS_TRIES) return { type: 'refused', refusal };
        fruitlessTries.set(id, tries);
        return { type: 'interrupted' };
    }

    function releaseAbandoned(): void {
        if (releasing || store.abandonedUploadIds.size === 0) return;
        const inUse = new Set([...runs.values()].map(({ uploadId }) => uploadId));
        const ids = [...store.abandonedUploadIds].filter((id) => !inUse.has(id)).slice(0, MAX_BATCH_ITEMS);
        if (ids.length === 0) return;
        releasing = true;
        const forget = (): void => ids.forEach((id) => store.abandonedUploadIds.delete(id));
        void call('cancelUpload', { items: ids.map((uploadId) => ({ uploadId })) })
            // One that the server would not release is listed as unfinished after the next start.
            .then(forget, () => connectivity.get() && forget())
            .then(() => {
                releasing = false;
                store.publish();
                wake();
            });
    }

    function stop(): void {
        stopped = true;
        for (const unsubscribe of subscriptions) unsubscribe();
        for (const { controller } of runs.values()) controller.abort();
        if (!signedOut) store.publish();
        store.close();
    }

    const subscriptions = [
        connectivity.subscribe(wake),
        session.subscribe(({ phase }) => {
            signedOut = phase === 'signedOut';
            if (signedOut) stop();
        }),
    ];
    return { wake, stop, interrupt: (id) => runs.get(id)?.controller.abort() };
}
