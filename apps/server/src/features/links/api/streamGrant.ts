import { once } from 'node:events';
import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { finished } from 'node:stream';

import { rangeLength } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { recheckGrant } from '../application/openGrant';
import { sendMetered, type Shipment } from '../application/sendMetered';
import type { Grant } from '../domain/grant';

const RECHECK_EVERY_MS = 2_000;

interface Reply extends Shipment {
    status: number;
    headers: OutgoingHttpHeaders;
}

/**
 * Sends bytes for as long as the grant lives. The reply states no length, since the platform refuses a large one
 * that does; it is complete only when it ends, and by then the sender's receipt has been written.
 */
export async function streamGrant(
    parts: ServerParts,
    grant: Grant,
    reply: Reply,
    response: ServerResponse,
): Promise<void> {
    const { status, headers, range } = reply;
    if (response.req.method === 'HEAD') {
        return void response.writeHead(status, { ...headers, 'content-length': rangeLength(range) }).end();
    }

    const closed = new AbortController();
    finished(response, () => closed.abort());
    const watch = setInterval(() => recheckGrant(parts, grant).catch(() => response.destroy()), RECHECK_EVERY_MS);
    // The head waits for the first bytes, so that a failure to read them can still be answered with a page.
    const begun = (): ServerResponse => (response.headersSent ? response : response.writeHead(status, headers));
    try {
        await sendMetered(parts, grant, reply, async (bytes) => {
            closed.signal.throwIfAborted();
            if (!begun().write(bytes)) await once(response, 'drain', { signal: closed.signal });
        });
        begun().end();
    } catch (error) {
        if (!closed.signal.aborted) throw error;
    } finally {
        clearInterval(watch);
    }
}
