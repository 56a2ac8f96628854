import { Command } from 'commander';

import type { ServerParts } from '../parts';
import { addCheck } from './commands/checkCommand';
import { addCreateCompany } from './commands/createCompanyCommand';
import { addRecoverAdmin } from './commands/recoverAdminCommand';
import { addRotateKey } from './commands/rotateKeyCommand';
import { addVerify } from './commands/verifyCommand';
import type { Terminal } from './context';

const COMMANDS = [addCreateCompany, addRecoverAdmin, addCheck, addVerify, addRotateKey];

/** `parseAsync` rejects instead of ending the process, so the entry point decides how to exit. */
export function createOperatorProgram(
    makeParts: () => ServerParts,
    { stdin, stdout, stderr }: Terminal = process,
): Command {
    const program = new Command('operator')
        .description("The operator's commands for a Stowgate server")
        .exitOverride()
        .showHelpAfterError('Add --help to see the options.')
        .configureOutput({ writeOut: (text) => stdout.write(text), writeErr: (text) => stderr.write(text) });
    for (const addCommand of COMMANDS) addCommand(program, { makeParts, stdin, stdout, stderr });
    return program;
}
