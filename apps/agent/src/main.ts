import { explain } from './app/errors';
import { createProgram } from './app/program';
import { flushOutput, printNote } from './terminal/output';

// A reader that leaves early, such as `head`, is no reason for a stack trace.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

try {
    await createProgram().parseAsync();
} catch (error) {
    printNote(`stowgate: ${explain(error)}`);
    process.exitCode = 1;
}
await flushOutput();
// Firebase's connections would hold the process open for up to a minute more.
process.exit();
