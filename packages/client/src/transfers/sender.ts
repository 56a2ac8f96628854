import {
    acceptedResult,
    chunkIndexes,
    chunkRange,
    forEachChunk,
    rangeLength,
    unlessStopped,
    type Chunk,
    type StoredChunk,
} from '@stowgate/shared';

import { createBatcher } from './batcher';
import type { OutgoingChunk } from './httpBlobStore';
import { SMALL_FILE_BYTES, type Line, type Run } from './line';
import { createSlots } from './slots';

const SMALL_READS_AT_ONCE = 16;

/** What an upload carries: a local file, or a stored one that is being copied. */
export interface Content {
    sizeBytes: number;
    modifiedMs: number | null;
    chunk(index: number, signal: AbortSignal): Promise<Chunk>;
    /** Refuses as `source_changed` unless the chunk still has the digest with which it was stored. */
    confirmStored(index: number, digest: string): Promise<void>;
    /** Asked once every chunk is stored. Refuses as `source_changed` if the content is no longer what was sent. */
    checksum(digests: string[]): Promise<string>;
}

export interface Sending {
    uploadId: string;
    content: Content;
    isResumed: boolean;
}

interface Sent extends StoredChunk {
    /** Of every chunk. */
    digests: string[];
}

/** Stores the chunks that are missing. */
export type Sender = (sending: Sending, run: Run) => Promise<Sent>;

export function createSender(line: Line): Sender {
    const { store } = line;
    const inReadSlot = createSlots(SMALL_READS_AT_ONCE);

    // A small file is read only once its batch has room in memory.
    const sendInBatch = createBatcher<Sending, Sent>({
        slots: line.window.inRoom,
        bytesOf: ({ content }) => content.sizeBytes,
        run(sendings, signal) {
            const reads = sendings.map((sending) => inReadSlot(() => outgoing(sending, 0, signal), signal));
            const sent = Promise.allSettled(reads).then(async (outcomes) => {
                const chunks = outcomes.flatMap((read) => (read.status === 'fulfilled' ? read.value : []));
                const results = chunks.length > 0 ? await line.inFlight(() => store.sendMany(chunks, signal)) : [];
                return new Map(chunks.map((chunk, position) => [chunk, results[position]]));
            });
            return reads.map(async (read) => {
                const chunk = await read;
                return { ...acceptedResult((await sent).get(chunk)), digests: [chunk.head.digest] };
            });
        },
    });

    async function sendInChunks(sending: Sending, run: Run): Promise<Sent> {
        const { uploadId, content, isResumed } = sending;
        const { sizeBytes } = content;
        const stored = isResumed ? await line.retry(() => store.storedDigests(uploadId, run.signal), run.signal) : null;
        const digests: string[] = [];
        let bytesDone = 0;
        let lastAnswer: StoredChunk = {};

        function count(index: number, digest: string): void {
            digests[index] = digest;
            bytesDone += rangeLength(chunkRange(sizeBytes, index));
        }

        for (const { index, digest } of stored?.chunks ?? []) count(index, digest);
        run.report(bytesDone, sizeBytes);
        await forEachChunk(chunkIndexes(sizeBytes), { ...line.window, signal: run.signal }, async (index, signal) => {
            const storedDigest = digests[index];
            if (storedDigest) return content.confirmStored(index, storedDigest);
            const chunk = await outgoing(sending, index, signal);
            lastAnswer = await line.retry(() => line.inFlight(() => store.send(chunk, signal), signal), signal);
            line.platform.buffers?.giveBack(chunk.bytes);
            count(index, chunk.head.digest);
            run.report(bytesDone, sizeBytes);
        });
        return { ...lastAnswer, digests };
    }

    return async (sending, run) => {
        const { sizeBytes } = sending.content;
        const { signal } = run;
        if (sizeBytes > SMALL_FILE_BYTES) return line.asLargeFile(() => sendInChunks(sending, run), signal);
        run.report(0, sizeBytes);
        if (sizeBytes === 0) return { digests: [] };
        const sent = await line.retry(() => unlessStopped(sendInBatch(sending, signal), signal), signal);
        run.report(sizeBytes, sizeBytes);
        return sent;
    };
}

async function outgoing({ uploadId, content }: Sending, index: number, signal: AbortSignal): Promise<OutgoingChunk> {
    const { bytes, digest } = await content.chunk(index, signal);
    return { head: { uploadId, index, digest }, bytes };
}
