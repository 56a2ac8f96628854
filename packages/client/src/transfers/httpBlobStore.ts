import {
    acceptedResult,
    BLOB_HEADERS,
    BLOB_PATHS,
    checkedChunk,
    CHUNK_BYTES,
    chunkSpans,
    digestOf,
    isRefusedItem,
    joinBytes,
    nothing,
    packParcel,
    rangeLength,
    requireAllChunks,
    resultsOf,
    servedHeadSchema,
    spanRange,
    storedChunkSchema,
    storedDigestsSchema,
    totalRangeLength,
    unpackParcel,
    type BlobStore,
    type Chunk,
    type ChunkHead,
    type ParcelPart,
    type RefusedItem,
    type StoredChunk,
    type StoredDigests,
    type WantedRange,
} from '@stowgate/shared';

import type { CallClient } from '../callClient';
import { createBlobRequests } from './blobRequests';
import type { TransferPlatform } from './types';

export type OutgoingChunk = ParcelPart<ChunkHead>;

/**
 * The `blobs` function. It works on blobs that a call has recorded, and reads a file's bytes only by the ticket of a
 * logged download. Each method is one try.
 */
export interface HttpBlobStore extends BlobStore {
    storedDigests(uploadId: string, signal?: AbortSignal): Promise<StoredDigests>;
    send(chunk: OutgoingChunk, signal?: AbortSignal): Promise<StoredChunk>;
    sendMany(chunks: OutgoingChunk[], signal?: AbortSignal): Promise<(StoredChunk | RefusedItem)[]>;
    /** With the digest that the server states, for the caller to check. */
    receive(wanted: WantedRange, signal?: AbortSignal, onReceived?: (bytes: number) => void): Promise<Chunk>;
    receiveMany(wanted: WantedRange[], signal?: AbortSignal): Promise<(Chunk | RefusedItem)[]>;
}

const sentManySchema = resultsOf(storedChunkSchema);

export function createHttpBlobStore(client: CallClient, platform: TransferPlatform): HttpBlobStore {
    const requests = createBlobRequests(client, platform);

    const store: HttpBlobStore = {
        chunkBytes: CHUNK_BYTES,

        async begin(uploadId, sizeBytes) {
            const json = { uploadId, sizeBytes };
            await requests.forResult({ method: 'POST', path: BLOB_PATHS.upload, json }, nothing);
            return uploadId;
        },

        async putChunk(uploadId, index, bytes) {
            await store.send({ head: { uploadId, index, digest: await digestOf(bytes, platform.sha256) }, bytes });
        },

        storedChunks: async (uploadId) => (await store.storedDigests(uploadId)).chunks.map(({ index }) => index),

        async complete(uploadId) {
            const { sizeBytes, chunks } = await store.storedDigests(uploadId);
            requireAllChunks(sizeBytes, chunks.length);
            return uploadId;
        },

        async get(ref, range) {
            const pieces: Uint8Array[] = [];
            for (const span of chunkSpans(range)) {
                const received = await store.receive({ ref, ...spanRange(span) });
                pieces.push((await checkedChunk(received, platform)).bytes);
            }
            return joinBytes(pieces);
        },

        remove: (uploadId) => client.call('cancelUpload', { items: [{ uploadId }] }),

        storedDigests(uploadId, signal) {
            const headers = { [BLOB_HEADERS.uploadId]: uploadId };
            return requests.forResult({ method: 'GET', path: BLOB_PATHS.upload, headers, signal }, storedDigestsSchema);
        },

        send({ head, bytes }, signal) {
            const headers = {
                [BLOB_HEADERS.uploadId]: head.uploadId,
                [BLOB_HEADERS.index]: `${head.index}`,
                [BLOB_HEADERS.digest]: head.digest,
            };
            const request = { method: 'PUT', path: BLOB_PATHS.chunk, headers, bytes, signal } as const;
            return requests.forResult(request, storedChunkSchema);
        },

        async sendMany(chunks, signal) {
            const bytes = joinBytes(packParcel(chunks));
            const request = { method: 'PUT', path: BLOB_PATHS.batch, bytes, signal } as const;
            return (await requests.forResult(request, sentManySchema)).results;
        },

        async receive(wanted, signal, onReceived) {
            const headers = {
                [BLOB_HEADERS.ref]: wanted.ref,
                [BLOB_HEADERS.start]: `${wanted.start}`,
                [BLOB_HEADERS.end]: `${wanted.end}`,
            };
            const request = { method: 'GET', path: BLOB_PATHS.chunk, headers, signal, onReceived } as const;
            return acceptedResult(chunksIn(await requests.forParcel(request, rangeLength(wanted)))[0]);
        },

        async receiveMany(items, signal) {
            const request = { method: 'POST', path: BLOB_PATHS.batch, json: { items }, signal } as const;
            return chunksIn(await requests.forParcel(request, totalRangeLength(items)));
        },
    };
    return store;
}

function chunksIn(parcel: Uint8Array): (Chunk | RefusedItem)[] {
    return unpackParcel(parcel, servedHeadSchema).map(({ head, bytes }) =>
        isRefusedItem(head) ? head : { digest: head.digest, bytes },
    );
}
