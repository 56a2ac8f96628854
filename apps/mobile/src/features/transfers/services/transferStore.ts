import { createObservable, type Observable } from '@stowgate/client';

import { afterEvent, type TransferEvent } from '../domain/transferEvents';
import type { Transfer } from '../model/transfer';
import type { QueueStorage } from './queueStorage';

const PUBLISH_EVERY_MS = 250;

export interface TransferStore {
    /** Lags a little behind `all`, so that a thousand changes cost one render and one write. */
    published: Observable<Transfer[]>;
    /** Uploads that were given up, whose space the server has yet to free. */
    abandonedUploadIds: Set<string>;
    ownsUpload(uploadId: string): boolean;
    all(): Transfer[];
    find(id: string): Transfer | undefined;
    add(transfer: Transfer): void;
    /** Gives the transfer as it is afterwards. */
    apply(id: string, event: TransferEvent): Transfer | undefined;
    remove(id: string): void;
    publish(): void;
    /** Nothing is published or stored after this. */
    close(): void;
}

export function createTransferStore({ restored, save }: QueueStorage): TransferStore {
    const transfers = new Map(restored.transfers.map((transfer) => [transfer.id, transfer]));
    const abandonedUploadIds = new Set(restored.abandonedUploadIds);
    const ownUploadIds = new Set([...abandonedUploadIds, ...restored.transfers.map(({ uploadId }) => uploadId)]);
    const published = createObservable(restored.transfers);
    const all = (): Transfer[] => [...transfers.values()];
    let timer: ReturnType<typeof setTimeout> | undefined;
    let closed = false;

    function publish(): void {
        clearTimeout(timer);
        timer = undefined;
        if (closed) return;
        published.set(all());
        save({ transfers: published.get(), abandonedUploadIds: [...abandonedUploadIds] });
    }

    return {
        published,
        abandonedUploadIds,
        all,
        publish,
        ownsUpload: (uploadId) => ownUploadIds.has(uploadId),
        find: (id) => transfers.get(id),
        add: (transfer) => void transfers.set(transfer.id, transfer),
        remove: (id) => void transfers.delete(id),
        close: () => void (closed = true),
        apply(id, event) {
            const before = transfers.get(id);
            if (!before) return undefined;
            const after = afterEvent(before, event);
            transfers.set(id, after);
            ownUploadIds.add(after.uploadId);
            if (before.uploadId && !after.uploadId && after.state !== 'done') abandonedUploadIds.add(before.uploadId);
            timer ??= setTimeout(publish, PUBLISH_EVERY_MS);
            return after;
        },
    };
}
