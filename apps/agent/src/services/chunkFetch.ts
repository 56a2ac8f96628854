import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import https from 'node:https';
import { ReadableStream } from 'node:stream/web';

/**
 * As much of `fetch` as the transfer engine uses. Node's own copies every chunk that it sends, and gives up
 * after five minutes, which a chunk may need on a slow line.
 */
export const chunkFetch: typeof fetch = async (address, { method, headers, body, signal } = {}) => {
    const url = new URL(address as string);
    const options = { method, headers: headers as OutgoingHttpHeaders, signal: signal ?? undefined };
    const reply = await new Promise<IncomingMessage>((resolve, reject) => {
        (url.protocol === 'https:' ? https : http).request(url, options, resolve).on('error', reject).end(body);
    });
    return new Response(ReadableStream.from(reply) as BodyInit, { status: reply.statusCode });
};
