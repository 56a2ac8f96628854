import { Refusal } from '@stowgate/shared';
import type { StreamedDownload } from '@stowgate/shared/streamedDownload';

import { createBrowserSave } from './browserSave';
import type { DownloadedFiles } from './localFileTypes';

interface OpenSave {
    storageRef: string;
    save: StreamedDownload;
    heldBytes: number;
}

/** A paused or interrupted download stays open in the browser, so that it can go on while this page lives. */
const openSaves = new Map<string, OpenSave>();

function remove(id: string): void {
    openSaves.get(id)?.save.abort();
    openSaves.delete(id);
}

function requireOpen(id: string): OpenSave {
    const open = openSaves.get(id);
    if (!open) throw new Refusal('cancelled');
    return open;
}

export const downloadedFiles: DownloadedFiles = {
    sinkFor: ({ id, name }) => ({
        async open({ sizeBytes, storageRef }) {
            if (openSaves.get(id)?.storageRef !== storageRef) {
                remove(id);
                openSaves.set(id, { storageRef, save: createBrowserSave({ name, sizeBytes }), heldBytes: 0 });
            }
            return requireOpen(id).heldBytes;
        },
        async write(bytes, offset) {
            const open = requireOpen(id);
            // A stream cannot take back what it was given, should a resumed download send that again.
            const fresh = bytes.subarray(open.heldBytes - offset);
            await open.save.write(fresh).catch((error: unknown) => {
                remove(id);
                throw error;
            });
            open.heldBytes += fresh.length;
        },
        finish: async () =>
            requireOpen(id)
                .save.close()
                .finally(() => openSaves.delete(id)),
        async abandon(resumable) {
            if (!resumable) remove(id);
        },
    }),
    remove,
    removeAllBut(ids) {
        for (const id of openSaves.keys()) if (!ids.includes(id)) remove(id);
    },
};
