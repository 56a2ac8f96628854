import { randomUUID, subtle } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';

import { createTransferEngine, type Client, type TransferEngine } from '@stowgate/client';
import { Refusal } from '@stowgate/shared';
import { Agent, fetch as undiciFetch, type RequestInit } from 'undici';

import { systemReason } from '../app/errors';

const CHUNKS_IN_FLIGHT = 4;

export function engineFor(client: Client): TransferEngine {
    // Node's own fetch gives up after five minutes, which a chunk may need on a slow line. The engine notices stalls.
    const dispatcher = new Agent({ headersTimeout: 0, bodyTimeout: 0 });
    const patientFetch = (url: string, init: RequestInit): Promise<unknown> =>
        undiciFetch(url, { ...init, dispatcher });
    return createTransferEngine(client, {
        chunksInFlight: CHUNKS_IN_FLIGHT,
        randomId: randomUUID,
        sha256,
        fetch: patientFetch as typeof fetch,
    });
}

/** Runs on Node's thread pool, beside the sending. */
export async function sha256(bytes: Uint8Array): Promise<Uint8Array> {
    return new Uint8Array(await subtle.digest('SHA-256', bytes));
}

/** Gives fewer bytes only where the file ends sooner. */
export async function readRange(file: FileHandle, offset: number, length: number): Promise<Uint8Array> {
    const bytes = Buffer.allocUnsafeSlow(length);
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
