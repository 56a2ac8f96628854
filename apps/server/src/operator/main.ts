import { CommanderError } from 'commander';

import { createProductionParts } from '../config/productionParts';
import { createOperatorProgram } from './createOperatorProgram';

try {
    await createOperatorProgram(createProductionParts).parseAsync();
} catch (error) {
    // Commander has already printed its help or its complaint.
    if (!(error instanceof CommanderError)) console.error(`error: ${error instanceof Error ? error.message : error}`);
    process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
}
