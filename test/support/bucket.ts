import { CreateBucketCommand, HeadBucketCommand, type S3Client } from '@aws-sdk/client-s3';

export async function ensureBucket(client: S3Client, Bucket: string) {
    await client.send(new HeadBucketCommand({ Bucket })).catch((error) => {
        if (error.name !== 'NotFound') throw error;
        return client.send(new CreateBucketCommand({ Bucket }));
    });
}
