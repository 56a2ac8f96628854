import { randomBytes, randomUUID } from 'node:crypto';

import { createEncryptingBlobStore } from '@stowgate/server/infrastructure/blobStores/encryptingBlobStore';
import { sealerIn } from '@stowgate/server/infrastructure/blobStores/sealer';
import { chunkIndexes, type BlobStore } from '@stowgate/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

/** Gives a store that is ready for the blob `id`. */
type StoreFor = (id: string, sizeBytes: number) => BlobStore | Promise<BlobStore>;

export function encrypting(inner: () => BlobStore, assetsDir: string): StoreFor {
    return (id, sizeBytes) =>
        createEncryptingBlobStore(inner(), sealerIn(assetsDir), { id, sizeBytes, key: randomBytes(32) });
}

/** What every BlobStore must do. */
export function describeBlobStore(name: string, storeFor: StoreFor) {
    async function begun(wholeChunks: number, moreBytes: number) {
        const { chunkBytes } = await storeFor(randomUUID(), 0);
        const id = randomUUID();
        const bytes = randomBytes(wholeChunks * chunkBytes + moreBytes);
        const store = await storeFor(id, bytes.length);
        const uploadId = await store.begin(id, bytes.length);
        // A copy, since a store may take the bytes over.
        const chunk = (index: number) => new Uint8Array(bytes.subarray(index * chunkBytes, (index + 1) * chunkBytes));
        const put = (index: number) => store.putChunk(uploadId, index, chunk(index));
        const readsBack = async (start = 0, end = bytes.length) =>
            bytes.subarray(start, end).equals(await store.get(id, { start, end }));
        return { id, bytes, store, uploadId, put, readsBack };
    }

    async function stored(wholeChunks: number, moreBytes: number) {
        const blob = await begun(wholeChunks, moreBytes);
        await Promise.all(chunkIndexes(blob.bytes.length, blob.store.chunkBytes).map(blob.put));
        expect(await blob.store.complete(blob.uploadId)).toBe(blob.id);
        return blob;
    }

    describe(`the ${name} store`, () => {
        test.each([
            ['no bytes', 0, 0],
            ['one byte', 0, 1],
            ['one byte under a chunk', 1, -1],
            ['exactly a chunk', 1, 0],
            ['one byte over a chunk', 1, 1],
        ])('gives back %s', async (_size, wholeChunks, moreBytes) => {
            expect(await (await stored(wholeChunks, moreBytes)).readsBack()).toBe(true);
        });

        test('gives back any range, across frames and chunks, and none past the end', async () => {
            const { id, bytes, store, readsBack } = await stored(1, 600_000);
            const edges = [0, 256 * 1024, store.chunkBytes, store.chunkBytes + 256 * 1024, bytes.length];
            const reach = fc.oneof(fc.nat(2), fc.nat(400_000));
            await fc.assert(
                fc.asyncProperty(fc.constantFrom(...edges), reach, reach, (edge, before, after) =>
                    readsBack(Math.max(edge - before, 0), Math.min(edge + after, bytes.length)),
                ),
                { seed: 31, numRuns: 25 },
            );
            const pastTheEnd = { start: bytes.length - 5, end: bytes.length + 1 };
            await expect(store.get(id, pastTheEnd)).rejects.toMatchObject({ code: 'not_found' });
        });

        test('takes chunks in any order, tells which it has, and completes only with all of them', async () => {
            const { id, bytes, store, uploadId, put, readsBack } = await begun(1, 10);
            expect(await store.storedChunks(uploadId)).toEqual([]);
            await put(1);
            expect(await store.storedChunks(await store.begin(id, bytes.length))).toEqual([1]);
            await expect(store.complete(uploadId)).rejects.toMatchObject({ code: 'not_ready' });

            await put(0);
            expect(await store.storedChunks(uploadId)).toEqual([0, 1]);
            expect([await store.complete(uploadId), await store.complete(uploadId)]).toEqual([id, id]);
            expect(await readsBack()).toBe(true);
        });

        test('refuses a chunk of the wrong size or place, and stores nothing', async () => {
            const { store, uploadId } = await begun(0, 100);
            for (const [index, length, code] of [
                [0, 99, 'bad_chunk'],
                [0, 101, 'bad_chunk'],
                [1, 100, 'invalid'],
                [-1, 100, 'invalid'],
                [0.5, 100, 'invalid'],
            ] as const) {
                await expect(store.putChunk(uploadId, index, randomBytes(length))).rejects.toMatchObject({ code });
            }
            expect(await store.storedChunks(uploadId)).toEqual([]);
        });

        test('acknowledges a repeated chunk, and refuses other bytes in its place', async () => {
            const { store, uploadId, put, readsBack } = await stored(0, 100);
            await put(0);
            const other = store.putChunk(uploadId, 0, randomBytes(100));
            await expect(other).rejects.toMatchObject({ code: 'source_changed' });
            expect(await readsBack()).toBe(true);
        });

        test('keeps exactly the one of several racing chunks that it acknowledged', async () => {
            const { id, store, uploadId } = await begun(0, 1000);
            const rivals = Array.from({ length: 8 }, () => randomBytes(1000));
            const outcomes = await Promise.allSettled(rivals.map((bytes) => store.putChunk(uploadId, 0, bytes)));
            const acknowledged = rivals.filter((_bytes, nth) => outcomes[nth].status === 'fulfilled');
            expect(acknowledged).toEqual([Buffer.from(await store.get(id, { start: 0, end: 1000 }))]);
        });

        test('removes one blob and no other, also when asked twice', async () => {
            const [removed, kept] = [await stored(0, 100), await stored(0, 100)];
            await removed.store.remove(removed.id);
            await removed.store.remove(removed.id);
            await expect(removed.readsBack()).rejects.toMatchObject({ code: 'not_found' });
            for (const notAnId of ['', '..', `../${kept.id}`]) {
                await expect(removed.store.remove(notAnId)).rejects.toMatchObject({ code: 'invalid' });
            }
            expect(await kept.readsBack()).toBe(true);
        });
    });
}
