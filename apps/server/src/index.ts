import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineString } from 'firebase-functions/params';

import { readEnvironment, SECRET_NAMES } from './config/environment';
import { createProductionParts } from './config/productionParts';
import { createFunctions } from './createFunctions';

// Parameters, because a deploy reads these options in a process that is not given the .env file.
setGlobalOptions({
    region: defineString('STOWGATE_REGION', { description: "The functions' region, beside the Firestore database" }),
    maxInstances: defineInt('STOWGATE_MAX_INSTANCES', { default: 10, description: 'For each function' }),
    secrets: SECRET_NAMES,
});

// Set only where a function is served. Failing there keeps a revision with a missing setting from taking traffic.
if (process.env.FUNCTION_TARGET) readEnvironment(process.env);

export const { api, blobs, links, sweep } = createFunctions(createProductionParts);
