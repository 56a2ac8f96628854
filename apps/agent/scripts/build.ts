import { fileURLToPath } from 'node:url';

import { bundleAgent } from './bundle';

await bundleAgent(fileURLToPath(new URL('../dist/stowgate.mjs', import.meta.url)));
