import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

import { PutObjectCommand } from '@aws-sdk/client-s3';
import { ensureBucket } from '@stowgate/dev/server/s3Settings';
import { createS3BlobStore, createS3Client } from '@stowgate/server/infrastructure/blobStores/s3BlobStore';
import { bundleAssets } from '@stowgate/server/scripts/bundle';
import { inGroupsOf } from '@stowgate/shared';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { describeBlobStore, encrypting } from '../support/blobStoreContract';
import { SERVER_ASSETS_DIR } from '../support/paths';
import { S3_SETTINGS as settings } from '../support/s3';

const MORE_THAN_A_PAGE = 1_010;

const Bucket = settings.bucket;
const client = createS3Client(settings);
const bare = createS3BlobStore(settings);
const begun = new Set<string>();
const store = { ...bare, begin: (id: string, sizeBytes: number) => begun.add(id) && bare.begin(id, sizeBytes) };

beforeAll(async () => {
    await bundleAssets(SERVER_ASSETS_DIR);
    await ensureBucket(settings);
});
afterAll(() => Promise.all([...begun].map((id) => bare.remove(id))));

describeBlobStore('S3', () => store);
describeBlobStore(
    'encrypting S3',
    encrypting(() => store, SERVER_ASSETS_DIR),
);

test('lists and removes more objects than one reply holds', async () => {
    const id = randomUUID();
    const uploadId = await store.begin(id, MORE_THAN_A_PAGE * store.chunkBytes);
    const indexes = [...Array(MORE_THAN_A_PAGE).keys()];
    for (const group of inGroupsOf(16, indexes)) {
        await Promise.all(
            group.map((index) => client.send(new PutObjectCommand({ Bucket, Key: `${id}/${index}`, Body: 'x' }))),
        );
    }
    expect(await store.storedChunks(uploadId)).toEqual(indexes);
    await store.remove(id);
    expect(await store.storedChunks(uploadId)).toEqual([]);
});

test('a range that starts past the end of an object is not found', async () => {
    const id = randomUUID();
    await store.putChunk(await store.begin(id, 10), 0, randomBytes(10));
    await expect(store.get(id, { start: 50, end: 60 })).rejects.toMatchObject({ code: 'not_found' });
});

test.each([
    ['a wrong key', { secretAccessKey: 'not-the-secret' }],
    ['a missing bucket', { bucket: `missing-${randomUUID()}` }],
])('%s is an unavailable store, and never a missing file', async (_fault, wrong) => {
    const misconfigured = createS3BlobStore({ ...settings, ...wrong });
    const reading = misconfigured.get(randomUUID(), { start: 0, end: 1 });
    await expect(reading).rejects.toMatchObject({ code: 'store_unavailable' });
    await expect(misconfigured.remove(randomUUID())).rejects.toMatchObject({ code: 'store_unavailable' });
});

test('a store that is full, or hangs up mid-reply, is named as such', async () => {
    const server = http.createServer(async (request, response) => {
        await once(request.resume(), 'end');
        if (request.method === 'PUT') response.writeHead(403).end('<Error><Code>QuotaExceeded</Code></Error>');
        else response.writeHead(206, { 'content-length': 10 }).write('half', () => response.destroy());
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => server.close().closeAllConnections());
    const failing = createS3BlobStore({
        ...settings,
        endpoint: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    });

    const id = randomUUID();
    await expect(failing.putChunk(await failing.begin(id, 10), 0, randomBytes(10))).rejects.toThrow('is full');
    await expect(failing.get(id, { start: 0, end: 10 })).rejects.toMatchObject({ code: 'store_unavailable' });
});
