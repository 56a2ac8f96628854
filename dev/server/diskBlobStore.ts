import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BlobStore } from '@stowgate/shared';

export function createDiskBlobStore(dir: string): BlobStore {
    const storedChunks = async (id: string): Promise<number[]> =>
        (await readdir(path.join(dir, id))).map(Number).sort((a, b) => a - b);
    return {
        storedChunks,
        begin: (id) => mkdir(path.join(dir, id), { recursive: true }).then(() => id),
        putChunk: (id, index, bytes) => writeFile(path.join(dir, id, `${index}`), bytes, { flush: true }),
        complete: (id) => Promise.resolve(id),
        async get(id, { start, end }) {
            const chunks = (await storedChunks(id)).map((index) => readFile(path.join(dir, id, `${index}`)));
            return Buffer.concat(await Promise.all(chunks)).subarray(start, end);
        },
        remove: (id) => rm(path.join(dir, id), { recursive: true, force: true }),
    };
}
