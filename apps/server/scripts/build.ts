import { rm } from 'node:fs/promises';
import path from 'node:path';

import { bundleServer, SERVER_DIR } from './bundle';

const inServer = (file: string): string => path.join(SERVER_DIR, file);

await rm(inServer('dist/assets'), { recursive: true, force: true });
await bundleServer({ index: inServer('src/index.ts'), operator: inServer('src/operator/main.ts') }, inServer('dist'));
