import {
    checkedChunk,
    isRefusal,
    MAX_BATCH_ITEMS,
    Refusal,
    RELAY_PULSE_MS,
    withOwnStop,
    type CallRequest,
    type DownloadPass,
} from '@stowgate/shared';

import type { CallClient } from '../callClient';
import { asRefusal, isPassing } from './failures';
import { batchedCall, createLine, type Run } from './line';
import { localContent } from './localContent';
import type { Remote } from './openSink';
import { createReceiver } from './receiver';
import { createSender, type Content } from './sender';
import { createSlots } from './slots';
import type { DownloadOrigin, DownloadSink, TransferControl, TransferEngine, TransferPlatform } from './types';
import { createUploader } from './uploader';

/** How many a caller should have under way, to keep a full batch of small files at each step. More only hold memory. */
export const FILES_AT_ONCE = { upload: 4 * MAX_BATCH_ITEMS, download: 2 * MAX_BATCH_ITEMS };
/** The rest wait, and so reserve no space and log no download yet. */
const JOBS_AT_ONCE = FILES_AT_ONCE.upload + FILES_AT_ONCE.download;

export function createTransferEngine(client: CallClient, platform: TransferPlatform): TransferEngine {
    const line = createLine(client, platform);
    const inJobSlot = createSlots(JOBS_AT_ONCE);
    const send = createSender(line);
    const upload = createUploader(line, send);
    const receiver = createReceiver(line);
    const requestDownload = batchedCall(line, (items: CallRequest<'requestDownload'>['items']) =>
        client.call('requestDownload', { items }),
    );

    /** A job ends with its session, so that it neither outlasts a lock nor goes on as the next person. */
    function start<Result>(control: TransferControl | undefined, job: (run: Run) => Promise<Result>): Promise<Result> {
        return withOwnStop(control?.signal, async (own) => {
            const { signal } = own;
            let sessionEnd: Refusal | undefined;
            const unsubscribe = client.session.subscribe((session) => {
                if (session.phase === 'signedIn') return;
                sessionEnd = session.reason ?? new Refusal('signed_out');
                own.abort();
            });
            const report: Run['report'] = (done, total) => !signal.aborted && control?.onProgress?.(done, total);
            try {
                return await inJobSlot(() => job({ signal, report }), signal);
            } catch (error) {
                throw sessionEnd ?? (signal.aborted ? new Refusal('cancelled') : asRefusal(error));
            } finally {
                unsubscribe();
            }
        });
    }

    async function open({ downloadId, fileId, versionId }: DownloadOrigin, run: Run): Promise<Remote & DownloadPass> {
        const pass = await requestDownload({ downloadId, fileId, versionId }, run.signal);
        return { ...pass, ref: pass.ticket };
    }

    async function storedContent(origin: DownloadOrigin, run: Run): Promise<Content> {
        const remote = await open(origin, run);
        const fetchChecked: Content['chunk'] = async (index, signal) =>
            checkedChunk(await receiver.fetchChunk(remote, index, signal), platform);
        return {
            sizeBytes: remote.sizeBytes,
            modifiedMs: remote.sourceModifiedMs,
            chunk: (index, signal) => line.retry(() => fetchChecked(index, signal), signal),
            // The server checks the copy against the original's checksum, so no stored chunk is fetched again.
            confirmStored: () => Promise.resolve(),
            checksum: () => Promise.resolve(remote.checksum),
        };
    }

    return {
        upload: (job, control) => start(control, (run) => upload(job, () => localContent(job.source, platform), run)),

        copy: (origin, target, control) =>
            start(control, (run) => upload(target, () => storedContent(origin, run), run)),

        download: (origin, sink, control) =>
            abandonOnFailure(
                sink,
                start(control, async (run) => receiver.receiveWhole({ remote: await open(origin, run), sink, run })),
            ),

        receiveRelay({ blobId, sizeBytes }, sink, control) {
            const remote = { ref: blobId, storageRef: blobId, sizeBytes };
            return abandonOnFailure(
                sink,
                start(control, (run) => receiver.receiveGrowing({ remote, sink, run })),
            );
        },

        sendRelay: ({ blobId, sizeBytes }, source, control) =>
            start(control, async (run) => {
                const content = await localContent(source, platform);
                if (content.sizeBytes !== sizeBytes) throw new Refusal('source_changed');
                const pulse = (): void => void line.store.begin(blobId, sizeBytes).catch(() => undefined);
                const timer = setInterval(pulse, RELAY_PULSE_MS);
                await send({ uploadId: blobId, content, isResumed: false }, run).finally(() => clearInterval(timer));
            }),
    };
}

async function abandonOnFailure(sink: DownloadSink, download: Promise<void>): Promise<void> {
    try {
        await download;
    } catch (error) {
        const isResumable = isPassing(error) || isRefusal(error, 'cancelled', 'network_denied', 'pc_offline');
        // The failure to tell of is the first one.
        await sink.abandon(isResumable).catch(() => undefined);
        throw error;
    }
}
