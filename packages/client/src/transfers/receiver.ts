import {
    acceptedResult,
    checkedChunk,
    chunkRange,
    fetchInOrder,
    isRefusal,
    unlessStopped,
    waitUnlessStopped,
    type Chunk,
} from '@stowgate/shared';

import { createBatcher } from './batcher';
import { SMALL_FILE_BYTES, type Line } from './line';
import { openSink, type OpenSink, type Receiving, type Remote } from './openSink';
import { createSlots } from './slots';

const SMALL_WRITES_AT_ONCE = 16;
const FIRST_POLL_MS = 100;
const SLOWEST_POLL_MS = 3_000;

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
                    const chunk = await checkedChunk(stated, platform);
                    const sink = await openSink(receiving, platform.sha256);
                    await sink.deliver(chunk, 0);
                    await sink.finish();
                }, receiving.run.signal);
            });
        },
    });

    function fetchChunk(remote: Remote, index: number, signal: AbortSignal, sink?: OpenSink): Promise<Chunk> {
        const wanted = { ref: remote.ref, ...chunkRange(remote.sizeBytes, index) };
        return line.inFlight(() => store.receive(wanted, signal, (bytes) => sink?.arriving(index, bytes)), signal);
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
            hashInThread: platform.hashInThread,
            fetchChunk: (index, signal) => fetchChunk(remote, index, signal, sink),
            async deliver(chunk, index) {
                await sink.deliver(chunk, index);
                platform.buffers?.giveBack(chunk.bytes);
            },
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
                const sink = await openSink(receiving, platform.sha256);
                await fetchRest(receiving, sink, line.window.ahead);
                await sink.finish();
            }, signal);
        },

        async receiveGrowing(receiving) {
            const sink = await openSink(receiving, platform.sha256);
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
