import { downloadFromPc, type Client, type TransferEngine } from '@stowgate/client';

import { downloadedFiles } from '../../../services/downloadedFiles';
import { pickedFiles } from '../../../services/pickedFiles';
import { createSpeedMeter } from '../domain/speedMeter';
import type { TransferEvent } from '../domain/transferEvents';
import type { Transfer } from '../model/transfer';

export interface Carriers {
    client: Client;
    engine: TransferEngine;
}

interface Run {
    uploadId: string;
    signal: AbortSignal;
    report: (event: TransferEvent) => void;
}

/** One try, which goes on from wherever the last one stopped. */
export async function runTransfer({ client, engine }: Carriers, transfer: Transfer, run: Run): Promise<unknown> {
    const { id, name, job } = transfer;
    const { uploadId, signal, report } = run;
    const onRestart = (newId: string): void => report({ type: 'uploadNamed', uploadId: newId });
    const speedAt = createSpeedMeter();
    const control = {
        signal,
        onProgress: (bytesDone: number, bytesTotal: number) =>
            report({ type: 'progressed', bytesDone, bytesTotal, bytesPerSecond: speedAt(bytesDone, Date.now()) }),
    };

    switch (job.kind) {
        case 'upload': {
            const { folderId, onClash, file } = job;
            const source = pickedFiles.sourceOf(file);
            return engine.upload({ uploadId, folderId, name, onClash, source, onRestart }, control);
        }
        case 'copy': {
            const { fileId, folderId, onClash } = job;
            return engine.copy({ downloadId: id, fileId }, { uploadId, folderId, name, onClash, onRestart }, control);
        }
        case 'download': {
            const { fileId, versionId } = job;
            return engine.download({ downloadId: id, fileId, versionId }, downloadedFiles.sinkFor(transfer), control);
        }
        case 'pcDownload': {
            const file = { requestId: id, deviceId: job.deviceId, path: job.path };
            return downloadFromPc(client, engine, file, downloadedFiles.sinkFor(transfer), control);
        }
    }
}

/** Removes what the app itself keeps on the device for a transfer. */
export function discardLocalCopy({ id, job }: Transfer): void {
    if (job.kind === 'upload') pickedFiles.release(job.file);
    else downloadedFiles.remove(id);
}
