import { acceptedResult, withRetries, type RefusedItem, type RetryPolicy } from '@stowgate/shared';

import type { CallClient } from '../callClient';
import { createBatcher, type Batched } from './batcher';
import { isPassing } from './failures';
import { createHttpBlobStore, type HttpBlobStore } from './httpBlobStore';
import { createLineSlots, createSlots, type Slots } from './slots';
import type { TransferPlatform } from './types';

/** Files up to this size travel many to a request. */
export const SMALL_FILE_BYTES = 1024 * 1024;
const LARGE_FILES_AT_ONCE = 16;
const CALLS_AT_ONCE = 2;

/** What all of an engine's jobs share. */
export interface Line {
    client: CallClient;
    platform: TransferPlatform;
    store: HttpBlobStore;
    /** For a request that carries bytes. */
    inFlight: Slots;
    /** The chunks in memory: those in flight, and those being read, hashed or written meanwhile. */
    window: { ahead: number; inRoom: Slots };
    /** Keeps few files open and part done, however many were started. */
    asLargeFile: Slots;
    retryPolicy: RetryPolicy;
    retry<Result>(attempt: () => Promise<Result>, signal: AbortSignal): Promise<Result>;
}

/** One running transfer. */
export interface Run {
    signal: AbortSignal;
    report(bytesDone: number, bytesTotal: number): void;
}

export function createLine(client: CallClient, platform: TransferPlatform): Line {
    const ahead = platform.chunksInFlight + 1;
    const retryPolicy = { isPassing, delaysMs: platform.retryDelaysMs };
    return {
        client,
        platform,
        retryPolicy,
        store: createHttpBlobStore(client, platform),
        inFlight: createLineSlots(platform.chunksInFlight),
        window: { ahead, inRoom: createSlots(ahead) },
        asLargeFile: createSlots(LARGE_FILES_AT_ONCE),
        retry: (attempt, signal) => withRetries(attempt, { ...retryPolicy, signal }),
    };
}

/** Turns a call that takes many items into one that each job makes for itself. */
export function batchedCall<Item, Result extends object>(
    line: Line,
    call: (items: Item[]) => Promise<{ results: (Result | RefusedItem)[] }>,
    callsAtOnce = CALLS_AT_ONCE,
): Batched<Item, Result> {
    return createBatcher({
        slots: createSlots(callsAtOnce),
        run(items, signal) {
            const reply = line.retry(() => call(items), signal);
            return items.map(async (_item, position) => acceptedResult((await reply).results[position]));
        },
    });
}
