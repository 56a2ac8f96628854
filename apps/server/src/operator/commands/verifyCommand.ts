import { countOf, formatSize } from '@stowgate/shared';
import type { Command } from 'commander';

import type { OperatorContext } from '../context';
import { verify } from '../verify/verify';

export function addVerify(program: Command, { makeParts, stdout }: OperatorContext): void {
    program
        .command('verify')
        .description("read every blob against its digests, and recount every user's space")
        .option('--repair', 'correct the counts of space that are wrong', false)
        .action(async (options: { repair: boolean }) => {
            const { blobCount, byteCount, findings } = await verify(makeParts(), options);
            for (const { path, message, repaired } of findings) {
                stdout.write(`${repaired ? 'REPAIRED' : 'FOUND'} ${path}: ${message}\n`);
            }
            const read = `${countOf(blobCount, 'blob')} (${formatSize(byteCount)})`;
            stdout.write(`Checked ${read}, with ${countOf(findings.length, 'finding')}.\n`);
            const left = findings.filter(({ repaired }) => !repaired).length;
            if (left > 0) throw new Error(`${countOf(left, 'finding')} not repaired`);
        });
}
