import type { TransferEngine } from '@stowgate/client';
import type { ClashChoice } from '@stowgate/shared';
import { useMemo } from 'react';

import { requiredContext } from '../../../app/state/requiredContext';
import type { PickedFile } from '../../../services/localFileTypes';
import type { Job, TransferRequest } from '../model/transfer';
import type { TransferQueue } from '../services/transferQueue';

export const [QueueContext, useQueue] = requiredContext<TransferQueue>('TransferQueue');
const [EngineContext, useEngine] = requiredContext<TransferEngine>('TransferEngine');
export { EngineContext };

interface Named {
    name: string;
    sizeBytes: number;
}

interface Destination {
    folderId: string;
    onClash: ClashChoice;
}

/** Each action only queues, so it works offline. The queue itself tells the user of refusals and of the end. */
export interface Transfers {
    /** For work that needs no place in the queue, such as a preview. */
    engine: TransferEngine;
    upload(items: (Destination & { file: PickedFile })[]): void;
    download(items: (Named & { fileId: string; versionId?: string })[]): void;
    copy(items: (Named & Destination & { fileId: string })[]): void;
    downloadFromPc(item: Named & { deviceId: string; path: string }): void;
}

const requestOf = ({ name, sizeBytes }: Named, job: Job): TransferRequest => ({ name, bytesTotal: sizeBytes, job });

export function useTransfers(): Transfers {
    const { add } = useQueue();
    const engine = useEngine();
    return useMemo(
        () => ({
            engine,
            upload: (items) => add(items.map((item) => requestOf(item.file, { ...item, kind: 'upload' }))),
            download: (items) => add(items.map((item) => requestOf(item, { ...item, kind: 'download' }))),
            copy: (items) => add(items.map((item) => requestOf(item, { ...item, kind: 'copy' }))),
            downloadFromPc: (item) => add([requestOf(item, { ...item, kind: 'pcDownload' })]),
        }),
        [add, engine],
    );
}
