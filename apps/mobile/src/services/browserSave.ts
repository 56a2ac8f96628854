import { CHUNK_BYTES, MINUTE_MS } from '@stowgate/shared';
import { openStreamedDownload, type StreamedDownload } from '@stowgate/shared/streamedDownload';

const WORKER_URL = '/generated/download.worker.js';
// Chromium silently drops downloads beyond ten in a second.
const BETWEEN_SAVES_MS = 125;

let lastSave = Promise.resolve();

/** Saves through the browser's own downloads: up to one chunk from memory, and anything larger as a stream. */
export function createBrowserSave(file: { name: string; mime?: string; sizeBytes?: number }): StreamedDownload {
    const held: Uint8Array[] = [];
    let writtenBytes = 0;
    let stream: StreamedDownload | undefined;
    let aborted = false;
    return {
        async write(bytes) {
            held.push(bytes);
            writtenBytes += bytes.length;
            if ((file.sizeBytes ?? writtenBytes) <= CHUNK_BYTES) return;
            stream ??= await openStreamedDownload(WORKER_URL, file);
            if (aborted) stream.abort();
            for (const piece of held.splice(0)) await stream.write(piece);
        },
        async close() {
            if (stream) return stream.close();
            await nextTurn();
            const type = file.mime ?? 'application/octet-stream';
            if (!aborted) saveBlob(new Blob(held.splice(0) as BlobPart[], { type }), file.name);
        },
        abort() {
            aborted = true;
            stream?.abort();
        },
    };
}

function nextTurn(): Promise<void> {
    const turn = lastSave;
    lastSave = turn.then(() => new Promise((resolve) => setTimeout(resolve, BETWEEN_SAVES_MS)));
    return turn;
}

function saveBlob(blob: Blob, name: string): void {
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
