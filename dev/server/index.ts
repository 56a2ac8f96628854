import { createFunctions } from '@stowgate/server/createFunctions';

import { createDevParts } from './devParts';
import { settingsFromEnvironment } from './settings';

export const { api, blobs, links } = createFunctions(() => createDevParts(settingsFromEnvironment()));
