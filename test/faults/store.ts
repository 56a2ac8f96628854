import { mkdir, readdir } from 'node:fs/promises';

import { paginateListObjectsV2 } from '@aws-sdk/client-s3';
import { ensureBucket } from '@stowgate/dev/server/s3Settings';
import { createS3BlobStore, createS3Client } from '@stowgate/server/infrastructure/blobStores/s3BlobStore';
import type { ServerParts } from '@stowgate/server/parts';

const s3 = process.env.STOWGATE_S3_ENDPOINT ? (await import('../support/s3')).S3_SETTINGS : undefined;

export const STORE_NAME = s3?.endpoint ?? 'disk';

export function withChosenStore(parts: ServerParts): ServerParts {
    return s3 ? { ...parts, blobStore: createS3BlobStore(s3) } : parts;
}

/** The blobs that have bytes in the store, whatever the database says. */
export async function blobsInStore(blobDir: string) {
    if (!s3) {
        await mkdir(blobDir, { recursive: true });
        return readdir(blobDir);
    }
    const client = createS3Client(s3);
    await ensureBucket(s3);
    const ids = new Set<string>();
    for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket: s3.bucket })) {
        for (const { Key } of Contents) ids.add(Key.split('/')[0]);
    }
    return [...ids];
}
