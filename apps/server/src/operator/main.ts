import { createProductionParts } from '../config/productionParts';
import { createOperatorProgram } from './createOperatorProgram';
import { runToExit } from './runToExit';

await runToExit(createOperatorProgram(createProductionParts));
