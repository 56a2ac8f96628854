import { randomUUID, webcrypto } from 'node:crypto';

import {
    createTransferEngine,
    type Client,
    type DownloadOrigin,
    type TransferControl,
    type TransferEngine,
    type TransferPlatform,
    type UploadJob,
} from '@stowgate/client';

interface SignedIn {
    client: Client;
}

export const TEST_PLATFORM: TransferPlatform = {
    chunksInFlight: 4,
    sha256: async (bytes) => new Uint8Array(await webcrypto.subtle.digest('SHA-256', bytes)),
    randomId: randomUUID,
    retryDelaysMs: [10, 20, 40, 80, 160, 320],
};

const engines = new WeakMap<Client, TransferEngine>();

/** One engine a client, so that transfers started together share batches. With `platform`, an engine of its own. */
export function engineFor({ client }: SignedIn, platform?: Partial<TransferPlatform>) {
    if (platform) return createTransferEngine(client, { ...TEST_PLATFORM, ...platform });
    if (!engines.has(client)) engines.set(client, createTransferEngine(client, TEST_PLATFORM));
    return engines.get(client);
}

/** A local file in memory. Setting `bytes` or `modifiedMs` changes it. */
export function memorySource(content: Uint8Array | string, modifiedMs: number | null = null) {
    const source = {
        bytes: typeof content === 'string' ? Buffer.from(content) : content,
        modifiedMs,
        stat: async () => ({ sizeBytes: source.bytes.length, modifiedMs: source.modifiedMs }),
        read: async (offset: number, length: number) => source.bytes.subarray(offset, offset + length),
    };
    return source;
}

/** Keeps what it is given, across tries. `state` tells how the last try left it. */
export function memorySink() {
    let pieces: Uint8Array[] = [];
    let heldRef: string | undefined;
    const heldBytes = () => pieces.reduce((sum, piece) => sum + piece.length, 0);
    const sink = {
        state: 'unopened' as 'unopened' | 'open' | 'finished' | 'kept' | 'discarded',
        bytes: () => Buffer.concat(pieces),
        async open({ storageRef }: { storageRef: string }) {
            if (storageRef !== heldRef) pieces = [];
            heldRef = storageRef;
            sink.state = 'open';
            return heldBytes();
        },
        async write(bytes: Uint8Array, offset: number) {
            if (sink.state !== 'open' || offset !== heldBytes()) throw new Error(`A write out of turn, at ${offset}`);
            pieces.push(bytes);
        },
        async finish() {
            sink.state = 'finished';
        },
        async abandon(resumable: boolean) {
            if (!resumable) pieces = [];
            sink.state = resumable ? 'kept' : 'discarded';
        },
    };
    return sink;
}

export function upload(
    person: SignedIn,
    folderId: string,
    name: string,
    content: Uint8Array | string,
    { signal, onProgress, modifiedMs, ...job }: Partial<UploadJob> & TransferControl & { modifiedMs?: number } = {},
) {
    const source = memorySource(content, modifiedMs);
    return engineFor(person).upload(
        { uploadId: randomUUID(), folderId, name, onClash: 'keepBoth', source, ...job },
        { signal, onProgress },
    );
}

export async function download(
    person: SignedIn,
    fileId: string,
    { signal, onProgress, ...origin }: Partial<DownloadOrigin> & TransferControl = {},
) {
    const sink = memorySink();
    await engineFor(person).download({ downloadId: randomUUID(), fileId, ...origin }, sink, { signal, onProgress });
    return sink.bytes();
}
