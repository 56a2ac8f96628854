import { countOf } from '@stowgate/shared';
import type { Command } from 'commander';

import type { OperatorContext } from '../context';
import { rotateKey } from '../rotation/rotateKey';

export function addRotateKey(program: Command, { makeParts, stdout }: OperatorContext): void {
    program
        .command('rotate-key')
        .description('wrap every stored secret under the first of the master keys')
        .action(async () => {
            const parts = makeParts();
            const { rewrapped, unopened } = await rotateKey(parts);
            for (const { path, keyId } of unopened) {
                stdout.write(`SKIPPED ${path}: the master key "${keyId}" is missing or wrong\n`);
            }
            stdout.write(`Wrapped ${countOf(rewrapped, 'secret')} under the key "${parts.keys.currentId}".\n`);
            if (unopened.length > 0) throw new Error(`${countOf(unopened.length, 'secret')} could not be opened`);
            stdout.write(
                rewrapped > 0
                    ? 'Run this again until it finds none, before you remove an older key.\n'
                    : 'The database needs no other key. Backups made earlier still do.\n',
            );
        });
}
