import { once } from 'node:events';
import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { finished } from 'node:stream';

import { CHUNK_BYTES, rangeLength } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { recheckGrant } from '../application/openGrant';
import { sendMetered, type Shipment } from '../application/sendMetered';
import type { Grant } from '../domain/grant';

const RECHECK_EVERY_MS = 2_000;

interface Reply extends Shipment {
    status: number;
    headers: OutgoingHttpHeaders;
}

/** Sends bytes for as long as the grant lives. */
export async function streamGrant(
    parts: ServerParts,
    grant: Grant,
    reply: Reply,
    response: ServerResponse,
): Promise<void> {
    const length = rangeLength(reply.range);
    const isHead = response.req.method === 'HEAD';
    // Told the length, a browser resumes a cut download by itself. The platform refuses a large reply that states one.
    const headers = { ...reply.headers, ...((isHead || length <= CHUNK_BYTES) && { 'content-length': length }) };
    // The head waits for the first bytes, so that a failure to read them can still be answered with a page.
    const begun = (): ServerResponse => (response.headersSent ? response : response.writeHead(reply.status, headers));
    if (isHead) return void begun().end();

    const closed = new AbortController();
    finished(response, () => closed.abort());
    const watch = setInterval(() => recheckGrant(parts, grant).catch(() => response.destroy()), RECHECK_EVERY_MS);
    let lastSlice: Uint8Array | undefined;
    try {
        await sendMetered(parts, grant, reply, async (slice, isLast) => {
            closed.signal.throwIfAborted();
            // An instance may be frozen once its reply is complete, so the end waits for the sender's receipt.
            if (isLast) lastSlice = slice;
            else if (!begun().write(slice)) await once(response, 'drain', { signal: closed.signal });
        });
        begun().end(lastSlice);
    } catch (error) {
        if (!closed.signal.aborted) throw error;
    } finally {
        clearInterval(watch);
    }
}
