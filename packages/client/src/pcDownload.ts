import { isRefusal, Refusal } from '@stowgate/shared';

import type { CallClient } from './callClient';
import type { DownloadSink, RelayBlob, TransferControl, TransferEngine } from './transfers';
import { locally } from './transfers/failures';

export interface PcFile {
    /** Chosen by the caller. Every try under one id is one row in the log. */
    requestId: string;
    deviceId: string;
    path: string;
}

/** Each try has a temporary blob of its own, removed however the try ends, that holds only what the sink lacks. */
export async function downloadFromPc(
    client: CallClient,
    engine: TransferEngine,
    file: PcFile,
    sink: DownloadSink,
    control: TransferControl = {},
): Promise<void> {
    // The sweep removes a blob that could not be ended from here.
    const end = ({ blobId }: RelayBlob): Promise<void> =>
        client.call('endPcDownload', { blobId }).catch(() => undefined);

    let blob = await client.call('requestPcFile', file);
    const { sizeBytes, contentId } = blob;
    try {
        const offset = await locally(() => sink.open({ sizeBytes, storageRef: contentId }));
        if (offset > 0) {
            await end(blob);
            try {
                blob = await client.call('requestPcFile', { ...file, offset });
                if (blob.contentId !== contentId) throw new Refusal('source_changed');
            } catch (error) {
                await sink.abandon(!isRefusal(error, 'source_changed', 'not_found', 'forbidden'));
                throw error;
            }
        }
        await engine.receiveRelay(blob, sinkFrom(sink, offset), {
            signal: control.signal,
            onProgress: (bytesDone) => control.onProgress?.(offset + bytesDone, sizeBytes),
        });
    } finally {
        await end(blob);
    }
}

/** An open sink, seen from `start` onwards. */
function sinkFrom(sink: DownloadSink, start: number): DownloadSink {
    return {
        open: () => Promise.resolve(0),
        write: (bytes, offset) => sink.write(bytes, start + offset),
        finish: () => sink.finish(),
        abandon: (resumable) => sink.abandon(resumable),
    };
}
