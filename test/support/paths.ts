import path from 'node:path';

import { CACHE_DIR, ROOT_DIR } from '@stowgate/dev/stack/paths';

export const SERVER_ASSETS_DIR = path.join(CACHE_DIR, 'test-assets');
export const WEB_BUILD_DIR = path.join(ROOT_DIR, 'dev/app/dist');
