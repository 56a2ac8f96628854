import { checksumOf, chunkRange, hashedChunk, rangeLength, Refusal, type Chunk, type Hashing } from '@stowgate/shared';

import { locally } from './failures';
import type { Content } from './sender';
import type { UploadSource } from './types';

/** A local file as it is now. Any later change is refused as `source_changed`. */
export async function localContent(source: UploadSource, hashing: Hashing): Promise<Content> {
    const { sizeBytes, modifiedMs } = await locally(() => source.stat());

    async function requireUnchanged(): Promise<void> {
        const now = await locally(() => source.stat());
        if (now.sizeBytes !== sizeBytes || now.modifiedMs !== modifiedMs) throw new Refusal('source_changed');
    }

    async function chunk(index: number): Promise<Chunk> {
        const range = chunkRange(sizeBytes, index);
        const bytes = await locally(() => source.read(range.start, rangeLength(range)));
        if (bytes.length !== rangeLength(range)) throw new Refusal('source_changed');
        // After every read, because a relayed chunk is used as soon as it is stored.
        const [hashed] = await Promise.all([hashedChunk(bytes, hashing), requireUnchanged()]);
        return hashed;
    }

    return {
        sizeBytes,
        modifiedMs,
        chunk,
        // A file can change and keep its size and time.
        async confirmStored(index, digest) {
            if ((await chunk(index)).digest !== digest) throw new Refusal('source_changed');
        },
        async checksum(digests) {
            await requireUnchanged();
            return checksumOf(digests, hashing.sha256);
        },
    };
}
