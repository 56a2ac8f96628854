import { chunkSpans, spanRange, type BlobRecord, type ByteRange, type Chunk } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { readRange } from './readRange';

/** A range of any length, in pieces of at most a chunk. The next piece is read while the last is being sent. */
export async function* readBlob(parts: ServerParts, blob: BlobRecord, range: ByteRange): AsyncIterable<Uint8Array> {
    let current: Promise<Chunk> | undefined;
    for (const span of chunkSpans(range)) {
        const next = readRange(parts, blob, spanRange(span));
        // Its failure is thrown in its turn, unless the reader has left by then.
        next.catch(() => undefined);
        if (current) yield (await current).bytes;
        current = next;
    }
    if (current) yield (await current).bytes;
}
