import { countOf } from '@stowgate/shared';
import type { Command } from 'commander';

import { webAddressSchema } from '../../config/environment';
import { checkDeployment } from '../check/checkDeployment';
import type { OperatorContext } from '../context';
import { parsedBy } from '../options';

export function addCheck(program: Command, { makeParts, stdout }: OperatorContext): void {
    program
        .command('check')
        .description('try a live deployment for what the emulators cannot show')
        .requiredOption('--server <url>', 'the address of the api function', parsedBy(webAddressSchema))
        .action(async ({ server }: { server: string }) => {
            let failures = 0;
            for await (const { name, passed, detail } of checkDeployment(makeParts(), server)) {
                stdout.write(`${passed ? 'ok    ' : 'FAILED'} ${name}: ${detail}\n`);
                if (!passed) failures += 1;
            }
            if (failures > 0) throw new Error(`${countOf(failures, 'check')} failed`);
        });
}
