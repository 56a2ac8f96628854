import { chunkRange, type BlobRecord, type Chunk } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { readRange } from './readRange';

export function readChunk(parts: ServerParts, blob: BlobRecord, index: number): Promise<Chunk> {
    return readRange(parts, blob, chunkRange(blob.sizeBytes, index));
}
