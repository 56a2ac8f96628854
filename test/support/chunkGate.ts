import { BLOB_HEADERS, BLOB_PATHS, CHUNK_BYTES } from '@stowgate/shared';

import type { TestStack } from './stack';

/** Lets only each file's first chunks through until it is opened, which holds a transfer part way. */
export function gateChunks({ front }: TestStack, passing = 1) {
    let passed: number[] = [];
    front.mishapFor = ({ url, method, headers }) => {
        if (!url.endsWith(BLOB_PATHS.chunk) || method === 'OPTIONS') return undefined;
        const index = Number(headers[BLOB_HEADERS.index] ?? Number(headers[BLOB_HEADERS.start]) / CHUNK_BYTES);
        if (index >= passing) return { kind: 'dropRequest' };
        passed.push(index);
        return undefined;
    };
    return {
        open() {
            passing = Infinity;
            passed = [];
        },
        /** The chunks that have travelled, in either direction, since the gate was last opened. */
        passed: () => [...new Set(passed)].sort(),
    };
}
