import { hasErrorCode } from './app/errors';
import { runCommand } from './app/program';
import { flushOutput } from './terminal/output';

// A reader that leaves early, such as `head`, neither stops the work nor changes its exit code.
process.stdout.on('error', (error) => {
    if (!hasErrorCode(error, 'EPIPE')) process.exit(1);
});
process.stderr.on('error', () => undefined);

await runCommand(process.argv.slice(2));
await flushOutput();
// Firebase's connections would hold the process open for up to a minute more.
process.exit();
