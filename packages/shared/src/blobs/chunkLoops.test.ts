import { createHash } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fetchInOrder } from './chunkLoops';
import { CHUNK_BYTES } from './chunks';
import { DigestMismatch, digestOf } from './digests';

const sha256 = async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest();
const chunkAt = async (index: number) => ({
    bytes: Uint8Array.of(index),
    digest: await digestOf(Uint8Array.of(index), sha256),
});
const PLAN = { sizeBytes: 8 * CHUNK_BYTES, ahead: 3, sha256, isPassing: () => false, delaysMs: [0, 0] };

test('in whatever order chunks arrive, they are handed over in order, with few held', async () => {
    await fc.assert(
        fc.asyncProperty(fc.scheduler(), fc.nat(8), async (scheduler, firstIndex) => {
            const delivered = [];
            const fetching = fetchInOrder({
                ...PLAN,
                firstIndex,
                fetchChunk(index) {
                    expect(index - firstIndex - delivered.length).toBeLessThan(PLAN.ahead);
                    return scheduler.schedule(chunkAt(index));
                },
                deliver: async ({ bytes }) => void delivered.push(await scheduler.schedule(Promise.resolve(bytes[0]))),
            });
            await scheduler.waitFor(fetching);
            expect(delivered).toEqual([0, 1, 2, 3, 4, 5, 6, 7].slice(firstIndex));
        }),
        { seed: 41 },
    );
});

test('a chunk that never matches its digest ends the loop, after the chunks before it', async () => {
    const [delivered, fetched] = [[], []];
    const fetching = fetchInOrder({
        ...PLAN,
        async fetchChunk(index) {
            fetched.push(index);
            return { ...(await chunkAt(index)), ...(index === 2 && { bytes: Uint8Array.of(99) }) };
        },
        deliver: async (_chunk, index) => void delivered.push(index),
    });
    await expect(fetching).rejects.toThrow(DigestMismatch);
    expect([delivered, fetched.filter((index) => index === 2).length]).toEqual([[0, 1], 3]);
});

test("a stop cuts the wait for a retry short, also with React Native's bare signal", async () => {
    const signal = Object.assign(new EventTarget(), { aborted: false });
    const fetching = fetchInOrder({
        ...PLAN,
        signal,
        delaysMs: [3_600_000],
        isPassing: () => true,
        async fetchChunk() {
            setTimeout(() => Object.assign(signal, { aborted: true }).dispatchEvent(new Event('abort')));
            throw new Error('No network');
        },
        deliver: () => expect.unreachable(),
    });
    await expect(fetching).rejects.toMatchObject({ name: 'AbortError' });
});
