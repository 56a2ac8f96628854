import { once } from 'node:events';
import http, { type IncomingMessage, type RequestListener, type ServerResponse } from 'node:http';
import { pipeline } from 'node:stream';

import { LOOPBACK, loopbackUrl } from './emulators';

const PRODUCTION_LIMIT_BYTES = 32_000_000;

export const FUNCTION_NAMES = ['api', 'blobs', 'links'] as const;
export type FunctionName = (typeof FUNCTION_NAMES)[number];

/** What a bad network does to one request. */
export type Mishap =
    | { kind: 'dropRequest' }
    | { kind: 'dropReply' }
    | { kind: 'damageRequest' }
    | { kind: 'damageReply' }
    | { kind: 'cutReply'; afterBytes: number }
    | { kind: 'answer'; status: number; html: string };

export interface Front {
    url: string;
    /** Each function's instances, which take requests in turn. May be changed while the front runs, like the rest. */
    targets: Record<FunctionName, string[]>;
    delayMs: number;
    mishapFor: (request: IncomingMessage) => Mishap | undefined;
    stop(): Promise<void>;
}

/** Stands where Google's front end does: it names the caller's address and holds to production's size limits. */
export async function startFront(port: number, targets: Front['targets'], otherwise?: RequestListener): Promise<Front> {
    // Idle sockets are closed here before the functions close them, which would race with the next request.
    const agent = new http.Agent({ keepAlive: true, timeout: 2_000 });
    let turn = 0;

    function forward(request: IncomingMessage, response: ServerResponse): void {
        const [, prefix, rest = ''] = /^\/([^/?]*)(.*)$/.exec(request.url ?? '') ?? [];
        const name = FUNCTION_NAMES.find((candidate) => candidate === prefix);
        if (!name) return otherwise ? otherwise(request, response) : answer(response, 404, 'Not found');
        if (statedLength(request) > PRODUCTION_LIMIT_BYTES) return answer(response, 413, 'Request too large');

        const mishap = front.mishapFor(request);
        if (mishap?.kind === 'dropRequest') return void response.destroy();
        if (mishap?.kind === 'answer') return answer(response, mishap.status, mishap.html);

        const instances = front.targets[name];
        const target = `${instances[(turn += 1) % instances.length]}${rest}`;
        const upstream = http.request(target, { agent, method: request.method, headers: forwardedHeaders(request) });
        upstream.on('response', (reply) => relayReply(reply, response, mishap));
        upstream.on('error', () => (response.headersSent ? response.destroy() : answer(response, 502, 'Bad gateway')));
        response.on('close', () => !response.writableFinished && upstream.destroy());
        if (mishap?.kind === 'damageRequest') damageLastByte(request);
        request.pipe(upstream);
    }

    const server = http.createServer({ requestTimeout: 0, keepAliveTimeout: 600_000 }, (request, response) => {
        if (front.delayMs > 0) setTimeout(forward, front.delayMs, request, response);
        else forward(request, response);
    });
    const front: Front = {
        url: loopbackUrl(port),
        targets,
        delayMs: 0,
        mishapFor: () => undefined,
        async stop() {
            const closed = once(server.close(), 'close');
            server.closeAllConnections();
            agent.destroy();
            await closed;
        },
    };
    await once(server.listen(port, LOOPBACK), 'listening');
    return front;
}

function forwardedHeaders({ headers, socket }: IncomingMessage): http.OutgoingHttpHeaders {
    const { 'x-dev-client-address': pretended, 'x-forwarded-for': claimed, ...rest } = headers;
    return { ...rest, 'x-forwarded-for': [claimed, pretended ?? socket.remoteAddress].filter(Boolean).join(', ') };
}

function relayReply(reply: IncomingMessage, response: ServerResponse, mishap: Mishap | undefined): void {
    if (mishap?.kind === 'dropReply') return void response.destroy();
    if (statedLength(reply) > PRODUCTION_LIMIT_BYTES && response.req.method !== 'HEAD') {
        reply.destroy();
        return answer(response, 500, 'Response too large');
    }
    response.writeHead(reply.statusCode ?? 502, reply.headers);
    if (mishap?.kind === 'damageReply') damageLastByte(reply);
    if (mishap?.kind !== 'cutReply') return void pipeline(reply, response, () => undefined);

    let bytesLeft = mishap.afterBytes;
    reply.on('data', (bytes: Buffer) => {
        reply.pause();
        const cutHere = bytes.length >= bytesLeft;
        response.write(bytes.subarray(0, bytesLeft), () => (cutHere ? response.destroy() : reply.resume()));
        bytesLeft -= bytes.length;
    });
    reply.on('end', () => bytesLeft > 0 && response.end());
    reply.on('error', () => response.destroy());
}

/** Call it before the message is piped on, so that it sees each piece first. */
function damageLastByte(message: IncomingMessage): void {
    let bytesLeft = statedLength(message);
    message.on('data', (bytes: Buffer) => {
        bytesLeft -= bytes.length;
        if (bytesLeft === 0) bytes.writeUInt8(bytes.readUInt8(bytes.length - 1) ^ 1, bytes.length - 1);
    });
}

function statedLength(message: IncomingMessage): number {
    return Number(message.headers['content-length'] ?? 0);
}

function answer(response: ServerResponse, status: number, html: string): void {
    response.writeHead(status, { 'content-type': 'text/html' }).end(html);
}
