import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createOperatorProgram } from '@stowgate/server/operator/createOperatorProgram';
import { runToExit } from '@stowgate/server/operator/runToExit';
import type { ServerParts } from '@stowgate/server/parts';
import { bundleAssets } from '@stowgate/server/scripts/bundle';
import { z } from 'zod';

import { createDevParts } from '../server/devParts';
import { CACHE_DIR, stateDirAt, USUAL_STATE_DIR } from '../stack/paths';

const stackSchema = z.object({
    serverUrl: z.url(),
    authUrl: z.url(),
    firestoreUrl: z.url(),
    projectId: z.string(),
    blobDir: z.string(),
});
const assetsDir = path.join(CACHE_DIR, 'operator-assets');

const program = createOperatorProgram(partsOfRunningStack)
    .name('npm run dev:operator --')
    .option('--state <dir>', 'the folder that "npm run dev" was given', USUAL_STATE_DIR);

function partsOfRunningStack(): ServerParts {
    const stackFile = path.join(stateDirAt(program.opts<{ state: string }>().state), 'stack.json');
    if (!existsSync(stackFile)) throw new Error('Start "npm run dev" first, and leave it running');
    const { serverUrl, ...settings } = stackSchema.parse(JSON.parse(readFileSync(stackFile, 'utf8')));
    return createDevParts({ ...settings, frontUrl: new URL(serverUrl).origin, assetsDir });
}

await bundleAssets(assetsDir);
await runToExit(program);
