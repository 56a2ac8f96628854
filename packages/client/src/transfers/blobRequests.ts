import {
    blobRefusalSchema,
    isParcel,
    jsonIn,
    Refusal,
    throwIfStopped,
    unlessStopped,
    withOwnStop,
} from '@stowgate/shared';
import { z } from 'zod';

import type { CallClient } from '../callClient';
import { createStallWatch } from './stallWatch';
import type { TransferPlatform } from './types';

/** Room for a reply's JSON: a full batch of refusals, or the digests of the largest file. */
const REPLY_TEXT_BYTES = 128 * 1024;
const NOT_FOUND = 404;
/** What Google's front end says for a function that is overloaded or being restarted. */
const FRONT_END_STATUSES = [408, 429, 500, 502, 503, 504];

export interface BlobRequest {
    method: 'GET' | 'POST' | 'PUT';
    path: string;
    headers?: Record<string, string>;
    json?: object;
    bytes?: Uint8Array;
    signal?: AbortSignal;
    /** Told how much of the reply has come so far. */
    onReceived?: (bytes: number) => void;
}

/** One try at a request to the `blobs` function. */
export interface BlobRequests {
    forResult<Result>(request: BlobRequest, schema: z.ZodType<Result>): Promise<Result>;
    forParcel(request: BlobRequest, expectedBytes: number): Promise<Uint8Array>;
}

interface Reply {
    status: number;
    body: Uint8Array;
}

const resultSchema = z.object({ result: z.unknown() });

/** A reply is judged by its body, since a portal may send any status and a background session shows none. */
export function createBlobRequests(client: CallClient, platform: TransferPlatform): BlobRequests {
    const { connectivity } = client;
    const watchRequest = createStallWatch(connectivity);

    function exchange(request: BlobRequest, idToken: string, expectedBytes: number): Promise<Reply> {
        throwIfStopped(request.signal);
        const { method, path, json, bytes } = request;
        const headers = {
            ...request.headers,
            ...(json && { 'content-type': 'application/json' }),
            ...(bytes && { 'content-type': 'application/octet-stream' }),
            authorization: `Bearer ${idToken}`,
        };
        const body = json ? JSON.stringify(json) : (bytes as Uint8Array<ArrayBuffer> | undefined);
        const send = platform.fetch ?? fetch;

        return withOwnStop(request.signal, async (own) => {
            const watch = watchRequest(bytes?.length ?? 0, () => own.abort());
            try {
                // Through its cache, Chromium would hold each GET back until the last one to that URL had its reply.
                const init = { method, headers, body, cache: 'no-store', signal: own.signal } as const;
                const response = await send(`${client.config.blobsUrl}${path}`, init);
                watch.heard();
                const roomBytes = expectedBytes + REPLY_TEXT_BYTES;
                const room = platform.buffers?.take(roomBytes) ?? new Uint8Array(roomBytes);
                const received = await bodyOf(response, room, (length) => {
                    watch.heard();
                    request.onReceived?.(length);
                });
                return { status: response.status, body: received };
            } catch {
                throwIfStopped(request.signal);
                await unlessStopped(connectivity.check(), request.signal);
                throw new Refusal('unreachable');
            } finally {
                watch.end();
            }
        });
    }

    async function refusalOfStranger(status: number): Promise<Refusal> {
        if (status === NOT_FOUND || FRONT_END_STATUSES.includes(status)) await connectivity.check();
        else connectivity.report(false);
        return new Refusal(status === NOT_FOUND && connectivity.get() ? 'not_found' : 'unreachable');
    }

    function ask<Result>(
        request: BlobRequest,
        expectedBytes: number,
        resultIn: (body: Uint8Array) => Result | undefined,
    ): Promise<Result> {
        return client.session.authorized(async (idToken) => {
            const { status, body } = await exchange(request, idToken, expectedBytes);
            const result = resultIn(body);
            if (result !== undefined) {
                connectivity.report(true);
                return result;
            }
            const refused = blobRefusalSchema.safeParse(jsonIn(body));
            if (!refused.success) throw await refusalOfStranger(status);
            connectivity.report(true);
            throw Refusal.from(refused.data.refusal);
        });
    }

    return {
        forResult: (request, schema) =>
            ask(request, 0, (body) => schema.safeParse(resultSchema.safeParse(jsonIn(body)).data?.result).data),
        forParcel: (request, expectedBytes) =>
            ask(request, expectedBytes, (body) => (isParcel(body) ? body : undefined)),
    };
}

/** Reads straight into one buffer. What does not fit there is no reply of ours, and is left unread. */
async function bodyOf(response: Response, body: Uint8Array, onGrowth: (length: number) => void): Promise<Uint8Array> {
    if (!response.body) return new Uint8Array(await response.arrayBuffer());
    const reader = response.body.getReader();
    let length = 0;
    for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
        if (length + piece.value.length > body.length) {
            await reader.cancel();
            break;
        }
        body.set(piece.value, length);
        length += piece.value.length;
        onGrowth(length);
    }
    return body.subarray(0, length);
}
