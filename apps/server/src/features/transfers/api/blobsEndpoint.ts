import {
    acceptedResult,
    batchOf,
    BLOB_HEADERS,
    BLOB_PATHS,
    chunkHeadSchema,
    idSchema,
    isRefusedItem,
    packParcel,
    parseOrRefuse,
    Refusal,
    totalLength,
    unpackParcel,
    uploadStartSchema,
    wantedRangeSchema,
    type Chunk,
    type RefusedItem,
    type ServedHead,
} from '@stowgate/shared';
import cors from 'cors';
import { secondsInDay } from 'date-fns/constants';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';

import { callerAddress } from '../../../api/address';
import { bearerTokenReader } from '../../../api/bearerTokens';
import { checkCaller, type Caller } from '../../../api/caller';
import { refusalFor } from '../../../api/errors';
import { readBuffers } from '../../../infrastructure/blobStores/shelvedBlobStore';
import type { Database } from '../../../infrastructure/database';
import { createReadAhead } from '../../../infrastructure/readAhead';
import type { ServerParts } from '../../../parts';
import { beginUpload } from '../application/beginUpload';
import { listStoredChunks } from '../application/listStoredChunks';
import { serveRanges } from '../application/serveRanges';
import { storeChunks } from '../application/storeChunks';

const wantedRangesSchema = batchOf(wantedRangeSchema);

type Answer = (parts: ServerParts, caller: Caller, request: Request, response: Response) => Promise<void>;

export function blobsEndpoint(server: ServerParts): Express {
    const tokenOf = bearerTokenReader(server.auth);
    const readAhead = createReadAhead(server.db);

    function signedIn(answer: Answer): RequestHandler {
        return async (request, response) => {
            async function serve(db: Database): Promise<void> {
                const parts = { ...server, db };
                const ip = callerAddress(request, parts.settings.proxyHops);
                await answer(parts, await checkCaller(parts, await tokenOf(request), ip, 'member'), request, response);
            }

            response.set({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
            try {
                const transfer = request.path === BLOB_PATHS.chunk && transferOf(request);
                await (transfer ? readAhead(transfer, serve) : serve(server.db));
            } catch (error) {
                const refusal = refusalFor(error, 'blobs');
                response.status(refusal.status).json({ refusal: refusal.details });
            }
        };
    }

    const begin = signedIn(async (parts, caller, request, response) => {
        await beginUpload(parts, caller, parseOrRefuse(uploadStartSchema, request.body));
        response.json({ result: {} });
    });

    const listStored = signedIn(async (parts, caller, request, response) => {
        const uploadId = parseOrRefuse(idSchema, request.get(BLOB_HEADERS.uploadId));
        response.json({ result: await listStoredChunks(parts, caller, uploadId) });
    });

    const putChunk = signedIn(async (parts, caller, request, response) => {
        const head = parseOrRefuse(chunkHeadSchema, {
            uploadId: request.get(BLOB_HEADERS.uploadId),
            index: numberIn(request, BLOB_HEADERS.index),
            digest: request.get(BLOB_HEADERS.digest),
        });
        const [result] = await storeChunks(parts, caller, [{ head, bytes: bytesOf(request) }]);
        response.json({ result: acceptedResult(result) });
    });

    const putBatch = signedIn(async (parts, caller, request, response) => {
        const results = await storeChunks(parts, caller, unpackParcel(bytesOf(request), chunkHeadSchema));
        response.json({ result: { results } });
    });

    const getRange = signedIn(async (parts, caller, request, response) => {
        const wanted = parseOrRefuse(wantedRangeSchema, {
            ref: request.get(BLOB_HEADERS.ref),
            start: numberIn(request, BLOB_HEADERS.start),
            end: numberIn(request, BLOB_HEADERS.end),
        });
        const [result] = await serveRanges(parts, caller, [wanted]);
        sendParcel(response, [acceptedResult(result)]);
    });

    const getBatch = signedIn(async (parts, caller, request, response) => {
        const { items } = parseOrRefuse(wantedRangesSchema, request.body);
        sendParcel(response, await serveRanges(parts, caller, items));
    });

    // The full list in every answer lets one cached preflight cover both directions.
    const allowedHeaders = ['authorization', 'content-type', ...Object.values(BLOB_HEADERS)];
    return express()
        .disable('x-powered-by')
        .disable('etag')
        .use(cors({ origin: server.settings.allowedOrigins, allowedHeaders, maxAge: secondsInDay }))
        .post(BLOB_PATHS.upload, begin)
        .get(BLOB_PATHS.upload, listStored)
        .put(BLOB_PATHS.chunk, putChunk)
        .get(BLOB_PATHS.chunk, getRange)
        .put(BLOB_PATHS.batch, putBatch)
        .post(BLOB_PATHS.batch, getBatch)
        .use(signedIn(() => Promise.reject(new Refusal('not_found', 'There is no such request'))));
}

function transferOf(request: Request): string | undefined {
    return request.get(request.method === 'PUT' ? BLOB_HEADERS.uploadId : BLOB_HEADERS.ref);
}

function numberIn(request: Request, header: string): number | undefined {
    const text = request.get(header) ?? '';
    return /^\d+$/.test(text) ? Number(text) : undefined;
}

function bytesOf(request: Request): Buffer {
    if (Buffer.isBuffer(request.body)) return request.body;
    throw new Refusal('invalid', 'Send the bytes as application/octet-stream');
}

function sendParcel(response: Response, results: (Chunk | RefusedItem)[]): void {
    const pieces = packParcel<ServedHead>(
        results.map((result) =>
            isRefusedItem(result)
                ? { head: result, bytes: new Uint8Array() }
                : { head: { digest: result.digest }, bytes: result.bytes },
        ),
    );
    response.writeHead(200, { 'content-type': 'application/octet-stream', 'content-length': totalLength(pieces) });
    for (const piece of pieces) response.write(piece);
    response.end(() => pieces.forEach(readBuffers.giveBack));
}
