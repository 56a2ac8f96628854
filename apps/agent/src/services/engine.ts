import { createHash, randomUUID, subtle } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';

import { createTransferEngine, type CallClient, type TransferEngine, type TransferPlatform } from '@stowgate/client';
import { CHUNK_BYTES, createChunkBuffers, Refusal } from '@stowgate/shared';

import { systemReason } from '../app/errors';
import { chunkFetch } from './chunkFetch';

const buffers = createChunkBuffers();

export const PC_PLATFORM: TransferPlatform = {
    chunksInFlight: 4,
    randomId: randomUUID,
    sha256,
    fetch: chunkFetch,
    buffers,
};

export function engineFor(client: CallClient): TransferEngine {
    return createTransferEngine(client, PC_PLATFORM);
}

/** Web Crypto works on other threads, but the trip there costs more than hashing a small file does. */
export async function sha256(bytes: Uint8Array): Promise<Uint8Array> {
    if (bytes.length < CHUNK_BYTES) return createHash('sha256').update(bytes).digest();
    return new Uint8Array(await subtle.digest('SHA-256', bytes));
}

/** Gives fewer bytes only where the file ends sooner. */
export async function readRange(file: FileHandle, offset: number, length: number): Promise<Uint8Array> {
    const bytes = buffers.take(length);
    let filled = 0;
    while (filled < length) {
        const { bytesRead } = await file.read(bytes, filled, length - filled, offset + filled);
        if (bytesRead === 0) break;
        filled += bytesRead;
    }
    return bytes.subarray(0, filled);
}

/** For `catch`: a fault of the disk becomes a refusal that names its cause, and no local path. */
export function refuseLocally(error: unknown): never {
    const reason = systemReason(error);
    throw reason ? new Refusal('local_failure', reason) : error;
}
