import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import https from 'node:https';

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
    return new Response(piecesOf(reply), { status: reply.statusCode });
};

/** `Readable.toWeb` would copy each piece and pause the socket after it. The engine takes each piece at once. */
function piecesOf(reply: IncomingMessage): ReadableStream<Uint8Array> {
    return new ReadableStream({
        start(stream) {
            reply.on('data', (piece: Buffer) => stream.enqueue(piece));
            reply.on('end', () => stream.close());
            reply.on('error', (error) => stream.error(error));
        },
        cancel: () => void reply.removeAllListeners('data').removeAllListeners('end').destroy(),
    });
}
