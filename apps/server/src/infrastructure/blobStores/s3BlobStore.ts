import type { Readable } from 'node:stream';

import {
    DeleteObjectCommand,
    GetObjectCommand,
    paginateListObjectsV2,
    PutObjectCommand,
    S3Client,
    S3ServiceException,
} from '@aws-sdk/client-s3';
import { Refusal, type BlobStore } from '@stowgate/shared';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';

import { createShelvedBlobStore, storeFull, type ChunkShelf } from './shelvedBlobStore';

const SILENCE_LIMIT_MS = 20_000;
const MAX_SOCKETS = 64;
const DELETES_AT_ONCE = 16;
const FULL_STORE_ERRORS = ['QuotaExceeded', 'InsufficientStorage', 'XMinioStorageFull'];

export interface S3Settings {
    endpoint: string;
    region: string;
    bucket: string;
    accessKeyId: string;
    secretAccessKey: string;
}

export function createS3Client({ endpoint, region, accessKeyId, secretAccessKey }: S3Settings): S3Client {
    return new S3Client({
        endpoint,
        // With these three given, the SDK has nothing to ask of a cloud's metadata address.
        region,
        credentials: { accessKeyId, secretAccessKey },
        defaultsMode: 'legacy',
        forcePathStyle: true,
        // Many stores lack AWS's newer checksums, and the signature already covers the body's SHA-256.
        requestChecksumCalculation: 'WHEN_REQUIRED',
        responseChecksumValidation: 'WHEN_REQUIRED',
        // Waiting for "100 Continue" would add a round trip to every chunk.
        expectContinueHeader: false,
        cacheMiddleware: true,
        requestHandler: {
            connectionTimeout: SILENCE_LIMIT_MS,
            socketTimeout: SILENCE_LIMIT_MS,
            httpAgent: { maxSockets: MAX_SOCKETS },
            httpsAgent: { maxSockets: MAX_SOCKETS },
        },
    });
}

/** Each chunk is the object `<blob id>/<index>`. The store must honour `If-None-Match: *` on a PUT. */
export function createS3BlobStore(settings: S3Settings): BlobStore {
    const shelf = bucketShelf(createS3Client(settings), settings.bucket);
    return createShelvedBlobStore({
        create: (...chunk) => shelf.create(...chunk).catch(refuse),
        list: (blobId) => shelf.list(blobId).catch(refuse),
        read: (...span) => shelf.read(...span).catch(refuse),
        clear: (blobId) => shelf.clear(blobId).catch(refuse),
    });
}

function bucketShelf(client: S3Client, Bucket: string): ChunkShelf {
    async function list(blobId: string): Promise<string[]> {
        const Prefix = `${blobId}/`;
        const names: string[] = [];
        for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
            names.push(...Contents.flatMap(({ Key }) => Key?.slice(Prefix.length) ?? []));
        }
        return names;
    }

    return {
        list,

        async create(blobId, index, Body) {
            try {
                await client.send(new PutObjectCommand({ Bucket, Key: `${blobId}/${index}`, Body, IfNoneMatch: '*' }));
                return true;
            } catch (error) {
                if (isAnswer(error, ['PreconditionFailed'])) return false;
                throw error;
            }
        },

        async read(blobId, index, offset, into) {
            const Range = `bytes=${offset}-${offset + into.length - 1}`;
            try {
                const { Body } = await client.send(new GetObjectCommand({ Bucket, Key: `${blobId}/${index}`, Range }));
                return await fill(into, Body as Readable);
            } catch (error) {
                if (isAnswer(error, ['NoSuchKey', 'InvalidRange'])) return 0;
                throw error;
            }
        },

        // One by one, because stores disagree on the checksum that a bulk delete must carry.
        async clear(blobId) {
            await pLimit(DELETES_AT_ONCE).map(await list(blobId), (name) =>
                client.send(new DeleteObjectCommand({ Bucket, Key: `${blobId}/${name}` })),
            );
        },
    };
}

/** The SDK's own time-outs end with the reply's headers. */
async function fill(into: Uint8Array, body: Readable): Promise<number> {
    const silence = setTimeout(() => body.destroy(new Error('The reply stalled')), SILENCE_LIMIT_MS);
    let length = 0;
    try {
        for await (const piece of body as AsyncIterable<Uint8Array>) {
            into.set(piece, length);
            length += piece.length;
            silence.refresh();
        }
        return length;
    } finally {
        clearTimeout(silence);
    }
}

function isAnswer(error: unknown, codes: string[]): boolean {
    return error instanceof S3ServiceException && codes.includes(error.name);
}

/** A missing bucket or a wrong key is the operator's to mend, and must never look like a missing file. */
function refuse(error: unknown): never {
    logger.error('The blob store failed', { cause: String(error) });
    throw isAnswer(error, FULL_STORE_ERRORS) ? storeFull() : new Refusal('store_unavailable');
}
