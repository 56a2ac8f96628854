import {
    checksumOf,
    CHUNK_BYTES,
    chunkCount,
    chunkRange,
    Refusal,
    throwIfStopped,
    type Chunk,
    type Sha256,
} from '@stowgate/shared';

import { locally } from './failures';
import type { Run } from './line';
import type { DownloadSink } from './types';

const REPORT_ARRIVALS_EVERY_MS = 1_000;

/** Stored bytes, and the reference by which the `blobs` function serves them. */
export interface Remote {
    ref: string;
    storageRef: string;
    sizeBytes: number;
    /** Unknown for a blob that is still being written. */
    checksum?: string;
}

export interface Receiving {
    remote: Remote;
    sink: DownloadSink;
    run: Run;
}

/** A sink with its place in the file, which also reports the progress. */
export interface OpenSink {
    nextIndex(): number;
    /** Part of a chunk has come. On a slow line, whole chunks alone would leave the bar still for minutes. */
    arriving(index: number, bytes: number): void;
    deliver(chunk: Chunk, index: number): Promise<void>;
    finish(): Promise<void>;
}

export async function openSink({ remote, sink, run }: Receiving, sha256: Sha256): Promise<OpenSink> {
    const { sizeBytes, storageRef, checksum } = remote;
    let held = await locally(() => sink.open({ sizeBytes, storageRef }));
    if (held > sizeBytes) throw new Refusal('local_failure', 'The part of the file on this device is damaged');
    const digests: string[] = [];
    const arrivals = new Map<number, number>();
    let reported = { bytes: 0, at: 0 };

    function report(bytes: number): void {
        reported = { bytes: Math.max(bytes, reported.bytes), at: Date.now() };
        run.report(reported.bytes, sizeBytes);
    }

    report(held);
    return {
        nextIndex: () => (held === sizeBytes ? chunkCount(sizeBytes) : Math.floor(held / CHUNK_BYTES)),

        arriving(index, bytes) {
            arrivals.set(index, bytes);
            if (Date.now() - reported.at < REPORT_ARRIVALS_EVERY_MS) return;
            const arrived = [...arrivals.values()].reduce((sum, length) => sum + length, held);
            report(Math.min(arrived, sizeBytes - 1));
        },

        async deliver({ bytes, digest }, index) {
            digests.push(digest);
            // Only a whole chunk has a stored digest, so one that was partly written has come again whole.
            const missing = bytes.subarray(held - index * CHUNK_BYTES);
            if (missing.length > 0) await locally(() => sink.write(missing, held));
            held = chunkRange(sizeBytes, index).end;
            arrivals.delete(index);
            report(held);
        },

        async finish() {
            const sawEveryChunk = checksum !== undefined && digests.length === chunkCount(sizeBytes);
            if (sawEveryChunk && (await checksumOf(digests, sha256)) !== checksum) throw new Refusal('damaged');
            throwIfStopped(run.signal);
            await locally(() => sink.finish());
        },
    };
}
