import { setGlobalOptions } from 'firebase-functions/options';

import { readEnvironment, SECRET_NAMES } from './config/environment';
import { createProductionParts } from './config/productionParts';
import { createFunctions } from './createFunctions';

setGlobalOptions({ secrets: SECRET_NAMES });

// Set only where a function is served. Failing there keeps a revision with a missing setting from taking traffic.
if (process.env.FUNCTION_TARGET) readEnvironment(process.env);

export const { api, blobs, links, sweep } = createFunctions(createProductionParts);
