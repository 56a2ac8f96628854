import { CreateBucketCommand, HeadBucketCommand, NotFound } from '@aws-sdk/client-s3';
import { createS3Client, type S3Settings } from '@stowgate/server/infrastructure/blobStores/s3BlobStore';

/** The store that the S3 suite and the benchmark try. */
export function s3SettingsFromEnvironment(): S3Settings {
    const { env } = process;
    return {
        endpoint: env.STOWGATE_S3_ENDPOINT || askFor('STOWGATE_S3_ENDPOINT to the address of an S3-protocol store'),
        accessKeyId: env.STOWGATE_S3_ACCESS_KEY_ID || askFor('STOWGATE_S3_ACCESS_KEY_ID'),
        secretAccessKey: env.STOWGATE_S3_SECRET_ACCESS_KEY || askFor('STOWGATE_S3_SECRET_ACCESS_KEY'),
        bucket: env.STOWGATE_S3_BUCKET ?? 'stowgate-test',
        region: env.STOWGATE_S3_REGION ?? 'us-east-1',
    };
}

export async function ensureBucket(settings: S3Settings): Promise<void> {
    const client = createS3Client(settings);
    const Bucket = settings.bucket;
    await client.send(new HeadBucketCommand({ Bucket })).catch((error: unknown) => {
        if (!(error instanceof NotFound)) throw error;
        return client.send(new CreateBucketCommand({ Bucket }));
    });
}

function askFor(setting: string): never {
    throw Object.assign(new Error(`Set ${setting}`), { stack: '' });
}
