import { CommanderError, type Command } from 'commander';

/** Runs the process's command line, and turns a failure into one line and an exit code. */
export async function runToExit(program: Command): Promise<void> {
    try {
        await program.parseAsync();
    } catch (error) {
        // Commander has already printed its help or its complaint.
        if (!(error instanceof CommanderError))
            console.error(`error: ${error instanceof Error ? error.message : error}`);
        process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
    }
}
