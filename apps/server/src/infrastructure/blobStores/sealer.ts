import { availableParallelism } from 'node:os';
import path from 'node:path';

import { createChunkBuffers } from '@stowgate/shared';
import { Piscina } from 'piscina';

import {
    FRAME_BYTES,
    openFrames,
    sealChunk,
    sealedSize,
    type OpenTask,
    type SealedChunk,
    type SealTask,
} from './sealedChunk';

/** Two threads seal faster than one instance's network delivers, and each more holds its own garbage. */
const MAX_THREADS = 2;
const THREAD_IDLE_MS = 60_000;
/** Below this, the trip to a thread costs more than the work. */
const WORTH_A_THREAD_BYTES = FRAME_BYTES;

/** Hashes, seals and opens off the main thread. A task's bytes are handed over: the caller must not use them again. */
export interface Sealer {
    seal(task: SealTask): Promise<SealedChunk>;
    open(task: OpenTask): Promise<Uint8Array | null>;
    /** Takes a sealed chunk back once it is stored, to seal another into. */
    recycle(sealed: SealedChunk): void;
}

const pools = new Map<string, Piscina>();
/** These never hold plaintext, since a request that the store's client gave up on may still be reading one. */
const sealedBuffers = createChunkBuffers();

/** Every sealer in a process shares one pool, which starts on first use. */
export function sealerIn(assetsDir: string): Sealer {
    function inThread<Result>(name: keyof Sealer, task: SealTask): Promise<Result> {
        const pool = pools.get(assetsDir) ?? startPool(assetsDir);
        pools.set(assetsDir, pool);
        const transferList = [task.bytes.buffer].concat(task.into ?? []) as ArrayBuffer[];
        return pool.run(task, { name, transferList }) as Promise<Result>;
    }
    return {
        async seal(task) {
            const { bytes } = task;
            if (bytes.length < WORTH_A_THREAD_BYTES) return sealChunk(task);
            // The files of a batch are views of one body, which cannot go to a thread with any one of them.
            const sharesBuffer = bytes.length < bytes.buffer.byteLength;
            const into = sealedBuffers.take(sealedSize(bytes.length)).buffer;
            return inThread('seal', { ...task, into, bytes: sharesBuffer ? new Uint8Array(bytes) : bytes });
        },
        open: async (task) => (task.bytes.length < WORTH_A_THREAD_BYTES ? openFrames(task) : inThread('open', task)),
        recycle: ({ bytes }) => sealedBuffers.giveBack(bytes),
    };
}

function startPool(assetsDir: string): Piscina {
    return new Piscina({
        filename: path.join(assetsDir, 'sealing.worker.cjs'),
        minThreads: 0,
        maxThreads: Math.min(availableParallelism(), MAX_THREADS),
        idleTimeout: THREAD_IDLE_MS,
        // A thread that blocks between tasks would not collect its garbage meanwhile.
        atomics: 'disabled',
        recordTiming: false,
    });
}
