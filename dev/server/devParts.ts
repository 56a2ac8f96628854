import { createHash } from 'node:crypto';

import { openDatabase } from '@stowgate/server/infrastructure/database';
import { createKeyring } from '@stowgate/server/infrastructure/keyring';
import type { ServerParts } from '@stowgate/server/parts';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { Firestore } from 'firebase-admin/firestore';

import { createDiskBlobStore } from './diskBlobStore';
import { AUTH_PROJECT_ID, devEnvironment, type DevSettings } from './settings';

export const DEV_MASTER_KEY = { id: 'dev', secret: createHash('sha256').update('stowgate-dev-master-key').digest() };

export function createDevParts(settings: DevSettings): ServerParts {
    Object.assign(process.env, devEnvironment(settings));
    const { projectId, frontUrl, authUrl, firestoreUrl, assetsDir } = settings;
    return {
        db: openDatabase(new Firestore({ projectId })),
        auth: getAuth(initializeApp({ projectId: AUTH_PROJECT_ID })),
        blobStore: createDiskBlobStore(settings.blobDir),
        keys: createKeyring([DEV_MASTER_KEY]),
        clock: { now: () => new Date() },
        settings: {
            assetsDir,
            proxyHops: 1,
            allowedOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/],
            clientConfig: {
                projectId,
                authUrl,
                firestoreUrl,
                ...settings.clientRoutes,
                apiKey: 'demo-api-key',
                blobsUrl: `${frontUrl}/blobs`,
                linksUrl: `${frontUrl}/links`,
            },
        },
    };
}
