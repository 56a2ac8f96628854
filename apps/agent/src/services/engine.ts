import { createHash, randomUUID } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';

import { createTransferEngine, type CallClient, type TransferEngine, type TransferPlatform } from '@stowgate/client';
import { createChunkBuffers, Refusal } from '@stowgate/shared';

import { systemReason } from '../app/errors';
import { chunkFetch } from './chunkFetch';
import { hashInThread } from './hashInThread';

const buffers = createChunkBuffers();

export const PC_PLATFORM: TransferPlatform = {
    chunksInFlight: 4,
    randomId: randomUUID,
    sha256,
    hashInThread,
    fetch: chunkFetch,
    buffers,
};

export function engineFor(client: CallClient): TransferEngine {
    return createTransferEngine(client, PC_PLATFORM);
}

/** Not Web Crypto, whose copy of a chunk costs this thread as much as hashing it. */
export function sha256(bytes: Uint8Array): Promise<Uint8Array> {
    return Promise.resolve(createHash('sha256').update(bytes).digest());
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
