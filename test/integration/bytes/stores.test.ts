import { randomBytes, randomUUID } from 'node:crypto';
import path from 'node:path';

import { createHttpBlobStore } from '@stowgate/client';
import { createDiskBlobStore } from '@stowgate/dev/server/diskBlobStore';
import { withFaults } from '@stowgate/dev/server/storeFaults';
import { acceptedResult, checksumOf } from '@stowgate/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { describeBlobStore, encrypting } from '../../support/blobStoreContract';
import { newCompany, type Person } from '../../support/company';
import { TEST_PLATFORM } from '../../support/files';
import { SERVER_ASSETS_DIR } from '../../support/paths';
import { startTestStack, type TestStack } from '../../support/stack';
import { reserve, ticketFor } from './support';

let stack: TestStack;
let ann: Person;

beforeAll(async () => {
    stack = await startTestStack();
    ann = await (await newCompany(stack)).addUser('ann');
});
afterAll(() => stack.stop());

const disk = () => createDiskBlobStore(path.join(stack.dir, 'contract'));

describeBlobStore('disk', disk);
describeBlobStore('encrypting', encrypting(disk, SERVER_ASSETS_DIR));

// Over HTTP a call records the blob first, and its bytes are read only as a file, through a logged download.
describeBlobStore('HTTP', async (uploadId, sizeBytes) => {
    const store = createHttpBlobStore(ann.client, TEST_PLATFORM);
    await reserve(ann, sizeBytes, uploadId);
    async function asLoggedDownload() {
        const digests = (await store.storedDigests(uploadId)).chunks.map(({ digest }) => digest);
        const checksum = await checksumOf(digests, TEST_PLATFORM.sha256);
        const { results } = await ann.call('completeUpload', { items: [{ uploadId, checksum }] });
        return ticketFor(ann, acceptedResult(results[0]).fileId);
    }
    let ticket: Promise<string>;
    return { ...store, get: async (_storageRef, range) => store.get(await (ticket ??= asLoggedDownload()), range) };
});

test('the disk store is slow, unreachable, refusing or full on request', async () => {
    const store = withFaults(disk());
    const [id, bytes] = [randomUUID(), randomBytes(10)];
    const uploadId = await store.begin(id, 10);
    for (const [fault, message] of [
        ['unreachable', 'not available'],
        ['refusing', 'refused'],
        ['full', 'is full'],
    ] as const) {
        store.faultFor = () => fault;
        await expect(store.putChunk(uploadId, 0, bytes)).rejects.toThrow(message);
    }
    expect(await store.storedChunks(uploadId)).toEqual([]);

    store.faultFor = () => 'lostReply';
    await expect(store.putChunk(uploadId, 0, bytes)).rejects.toThrow('not available');
    Object.assign(store, { faultFor: () => 'slow', slowMs: 5 });
    expect(await store.get(id, { start: 0, end: 10 })).toEqual(bytes);
});
