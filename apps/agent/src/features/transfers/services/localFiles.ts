import { open, stat } from 'node:fs/promises';

import type { UploadSource } from '@stowgate/client';
import { checksumOf, chunkIndexes, chunkRange, digestOf, rangeLength } from '@stowgate/shared';
import pLimit from 'p-limit';

import { readRange, refuseLocally, sha256 } from '../../../services/engine';

const whileOpen = pLimit(32);
const whileHashing = pLimit(2);

/** Holds the file open only while it reads, so that thousands of sources can wait their turn. */
export function fileSource(localPath: string): UploadSource {
    async function read(offset: number, length: number): Promise<Uint8Array> {
        const file = await open(localPath);
        return readRange(file, offset, length).finally(() => file.close());
    }
    return {
        read: (offset, length) => whileOpen(read, offset, length).catch(refuseLocally),
        async stat() {
            const { size, mtimeMs } = await stat(localPath).catch(refuseLocally);
            return { sizeBytes: size, modifiedMs: Math.round(mtimeMs) };
        },
    };
}

/** The checksum that the server would give this file. */
export function localChecksum(localPath: string, sizeBytes: number): Promise<string> {
    const source = fileSource(localPath);
    return whileHashing(async () => {
        const digests: string[] = [];
        for (const index of chunkIndexes(sizeBytes)) {
            const range = chunkRange(sizeBytes, index);
            digests.push(await digestOf(await source.read(range.start, rangeLength(range)), sha256));
        }
        return checksumOf(digests, sha256);
    });
}
