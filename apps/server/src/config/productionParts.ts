import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createS3BlobStore } from '../infrastructure/blobStores/s3BlobStore';
import { openDatabase } from '../infrastructure/database';
import { createKeyring } from '../infrastructure/keyring';
import type { ServerParts } from '../parts';
import { readEnvironment } from './environment';

export function createProductionParts(): ServerParts {
    const env = readEnvironment(process.env);
    const app = initializeApp({ projectId: env.GCLOUD_PROJECT });
    return {
        db: openDatabase(getFirestore(app)),
        auth: getAuth(app),
        blobStore: createS3BlobStore({
            endpoint: env.STOWGATE_S3_ENDPOINT,
            region: env.STOWGATE_S3_REGION,
            bucket: env.STOWGATE_S3_BUCKET,
            accessKeyId: env.STOWGATE_S3_ACCESS_KEY_ID,
            secretAccessKey: env.STOWGATE_S3_SECRET_ACCESS_KEY,
        }),
        keys: createKeyring(env.STOWGATE_MASTER_KEYS),
        clock: { now: () => new Date() },
        settings: {
            assetsDir: path.join(import.meta.dirname, 'assets'),
            locationDir: env.STOWGATE_LOCATION_DIR,
            proxyHops: env.STOWGATE_PROXY_HOPS,
            allowedOrigins: env.STOWGATE_ALLOWED_ORIGINS,
            clientConfig: {
                projectId: env.GCLOUD_PROJECT,
                apiKey: env.STOWGATE_WEB_API_KEY,
                blobsUrl: env.STOWGATE_BLOBS_URL,
                linksUrl: env.STOWGATE_LINKS_URL,
                authUrl: env.STOWGATE_AUTH_URL,
                firestoreUrl: env.STOWGATE_FIRESTORE_URL,
            },
        },
    };
}
