import { checksumOf, fetchInOrder, PROGRESS_EVERY_MS, unlessStopped, withRetries, type Sha256 } from '@stowgate/shared';
import { openStreamedDownload, type StreamedDownload } from '@stowgate/shared/streamedDownload';

import type { PageGrant, PageReceipt } from '../protocol';
import { ask, Refused } from './ask';
import { fetchChunk } from './fetchChunk';

const CHUNKS_AHEAD = matchMedia('(pointer: coarse)').matches ? 2 : 4;
/** About an hour in all, since giving up would throw away everything that has been saved. */
const RETRY_DELAYS_MS = Array.from({ length: 600 }, (_delay, tries) => Math.min(250 * 2 ** tries, 8_000));
const PASSING_STATUSES = [429, 503];

export interface StreamWatcher {
    signal: AbortSignal;
    onProgress: (receivedBytes: number) => void;
    onTrouble: () => void;
}

const sha256: Sha256 = async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as BufferSource));

/** Null in a browser that will not stream to disk. No byte of the grant has been spent by then. */
export async function openDisk(
    workerUrl: string,
    { fileName, sizeBytes }: PageGrant,
): Promise<StreamedDownload | null> {
    try {
        const disk = await openStreamedDownload(workerUrl, { name: fileName, sizeBytes });
        await disk.write(new Uint8Array());
        return disk;
    } catch {
        return null;
    }
}

/** Saves the file only if every chunk and the whole match their digests, and tells the sender how far it got. */
export async function streamToDisk(grant: PageGrant, disk: StreamedDownload, watcher: StreamWatcher): Promise<void> {
    const { signal } = watcher;
    const digests: string[] = [];
    const arriving = new Map<number, number>();
    let savedBytes = 0;

    const report = (running: boolean): Promise<void> => sendReceipt(grant, { savedBytes, running });
    const reportLeaving = (): void => void report(false);
    const reporting = setInterval(() => void report(true), PROGRESS_EVERY_MS);
    addEventListener('pagehide', reportLeaving);
    try {
        await fetchInOrder({
            sizeBytes: grant.sizeBytes,
            ahead: CHUNKS_AHEAD,
            delaysMs: RETRY_DELAYS_MS,
            sha256,
            signal,
            isPassing(error) {
                watcher.onTrouble();
                return !(error instanceof Refused) || PASSING_STATUSES.includes(error.status);
            },
            fetchChunk: (index, chunkSignal) =>
                fetchChunk(`${grant.grantPath}/chunks/${index}`, chunkSignal, (bytes) => {
                    arriving.set(index, bytes);
                    watcher.onProgress([...arriving.values()].reduce((sum, more) => sum + more, savedBytes));
                }),
            async deliver({ bytes, digest }, index) {
                digests.push(digest);
                // A browser takes a download for complete once it has the stated length, so the last chunk waits.
                const isLast = savedBytes + bytes.length >= grant.sizeBytes;
                if (isLast && (await checksumOf(digests, sha256)) !== grant.checksum) throw new Error('Wrong checksum');
                await unlessStopped(disk.write(bytes), signal);
                if (isLast) await unlessStopped(disk.close(), signal);
                arriving.delete(index);
                savedBytes += bytes.length;
            },
        });
    } catch (error) {
        disk.abort();
        throw error;
    } finally {
        clearInterval(reporting);
        removeEventListener('pagehide', reportLeaving);
        void report(false);
    }
}

/** A receipt that cannot be sent takes nothing from the recipient, so it never fails the download. */
async function sendReceipt({ grantPath }: PageGrant, receipt: PageReceipt): Promise<void> {
    const request = {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(receipt),
        keepalive: true,
    };
    await withRetries(() => ask(`${grantPath}/receipt`, request), { isPassing: () => !receipt.running }).catch(
        () => undefined,
    );
}
