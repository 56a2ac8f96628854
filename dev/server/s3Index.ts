import { createFunctions } from '@stowgate/server/createFunctions';
import { createS3BlobStore } from '@stowgate/server/infrastructure/blobStores/s3BlobStore';

import { createDevParts } from './devParts';
import { s3SettingsFromEnvironment } from './s3Settings';
import { settingsFromEnvironment } from './settings';

export const { api, blobs, links } = createFunctions(() => ({
    ...createDevParts(settingsFromEnvironment()),
    blobStore: createS3BlobStore(s3SettingsFromEnvironment()),
}));
