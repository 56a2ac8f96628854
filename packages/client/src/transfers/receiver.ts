import {
    acceptedResult,
    checkedChunk,
    CHUNK_BYTES,
    chunkCount,
    chunkRange,
    fetchInOrder,
    isRefusal,
    Refusal,
    throwIfStopped,
    unlessStopped,
    waitUnlessStopped,
    type Chunk,
} from '@stowgate/shared';

import { createBatcher } from './batcher';
import { locally } from './failures';
import { SMALL_FILE_BYTES, type Line, type Run } from './line';
import { createSlots } from './slots';
import type { DownloadSink } from './types';

const SMALL_WRITES_AT_ONCE = 16;
const FIRST_POLL_MS = 100;
const SLOWEST_POLL_MS = 3_000;

/** Stored bytes, and the reference by which the `blobs` function serves them. */
export interface Remote {
    ref: string;
    storageRef: string;
    sizeBytes: number;
}

interface Receiving {
    remote: Remote;
    sink: DownloadSink;
    run: Run;
}

interface OpenSink {
    nextIndex(): number;
    deliver(chunk: Chunk, index: number): Promise<void>;
    finish(): Promise<void>;
}

export interface Receiver {
    /** One try, with the digest still to be checked. */
    fetchChunk(remote: Remote, index: number, signal: AbortSignal): Promise<Chunk>;
    receiveWhole(receiving: Receiving): Promise<void>;
    /** Waits for each chunk that its sender has yet to store. */
    receiveGrowing(receiving: Receiving): Promise<void>;
}

export function createReceiver(line: Line): Receiver {
    const { store, platform } = line;
    const inWriteSlot = createSlots(SMALL_WRITES_AT_ONCE);

    // A small file's sink is opened only once its bytes are here, so thousands of jobs hold few files open.
    const receiveInBatch = createBatcher<Receiving, void>({
        slots: line.window.inRoom,
        bytesOf: ({ remote }) => remote.sizeBytes,
        run(receivings, signal) {
            const wanted = receivings.map(({ remote }) => ({ ref: remote.ref, start: 0, end: remote.sizeBytes }));
            const received = line.inFlight(() => store.receiveMany(wanted, signal), signal);
            return receivings.map(async (receiving, position) => {
                const stated = acceptedResult((await unlessStopped(received, receiving.run.signal))[position]);
                await inWriteSlot(async () => {
                    const chunk = await checkedChunk(stated, platform.sha256);
                    const sink = await openSink(receiving);
                    await sink.deliver(chunk, 0);
                    await sink.finish();
                }, receiving.run.signal);
            });
        },
    });

    function fetchChunk({ ref, sizeBytes }: Remote, index: number, signal: AbortSignal): Promise<Chunk> {
        return line.inFlight(() => store.receive({ ref, ...chunkRange(sizeBytes, index) }, signal), signal);
    }

    function fetchRest({ remote, run }: Receiving, sink: OpenSink, ahead: number): Promise<void> {
        return fetchInOrder({
            ...line.retryPolicy,
            ...line.window,
            ahead,
            signal: run.signal,
            sizeBytes: remote.sizeBytes,
            firstIndex: sink.nextIndex(),
            sha256: platform.sha256,
            fetchChunk: (index, signal) => fetchChunk(remote, index, signal),
            deliver: sink.deliver,
        });
    }

    return {
        fetchChunk,

        receiveWhole(receiving) {
            const { signal } = receiving.run;
            if (receiving.remote.sizeBytes <= SMALL_FILE_BYTES) {
                return line.retry(() => receiveInBatch(receiving, signal), signal);
            }
            return line.asLargeFile(async () => {
                const sink = await openSink(receiving);
                await fetchRest(receiving, sink, line.window.ahead);
                await sink.finish();
            }, signal);
        },

        async receiveGrowing(receiving) {
            const sink = await openSink(receiving);
            for (let pollMs = FIRST_POLL_MS; ; pollMs = Math.min(pollMs * 1.5, SLOWEST_POLL_MS)) {
                const awaited = sink.nextIndex();
                try {
                    // One at a time, because the sender sets the pace and each early request is paid for in reads.
                    await fetchRest(receiving, sink, 1);
                    return await sink.finish();
                } catch (error) {
                    if (!isRefusal(error, 'not_ready')) throw error;
                }
                if (sink.nextIndex() > awaited) pollMs = FIRST_POLL_MS;
                await waitUnlessStopped(pollMs, receiving.run.signal);
            }
        },
    };
}

async function openSink({ remote, sink, run }: Receiving): Promise<OpenSink> {
    const { sizeBytes, storageRef } = remote;
    let held = await locally(() => sink.open({ sizeBytes, storageRef }));
    if (held > sizeBytes) throw new Refusal('local_failure', 'The part of the file on this device is damaged');
    run.report(held, sizeBytes);
    return {
        nextIndex: () => (held === sizeBytes ? chunkCount(sizeBytes) : Math.floor(held / CHUNK_BYTES)),
        // Only a whole chunk has a stored digest, so one that was partly written comes again whole.
        async deliver({ bytes }, index) {
            const missing = bytes.subarray(held - index * CHUNK_BYTES);
            if (missing.length === 0) return;
            await locally(() => sink.write(missing, held));
            held = chunkRange(sizeBytes, index).end;
            run.report(held, sizeBytes);
        },
        async finish() {
            throwIfStopped(run.signal);
            await locally(() => sink.finish());
        },
    };
}
