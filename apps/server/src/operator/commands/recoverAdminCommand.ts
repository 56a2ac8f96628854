import { randomBytes } from 'node:crypto';

import { generatePassword, loginIdSchema } from '@stowgate/shared';
import type { Command } from 'commander';

import { newCompanySchema } from '../../features/admin/application/createCompany';
import { recoverAdmin } from '../../features/admin/application/recoverAdmin';
import type { OperatorContext } from '../context';
import { parsedBy, passwordStdinOption, readPassword } from '../options';
import { printLogin } from '../printLogin';

interface Options {
    company: string;
    admin: string;
    promote: boolean;
    openDevices: boolean;
    openNetworks: boolean;
    passwordStdin?: boolean;
}

export function addRecoverAdmin(program: Command, context: OperatorContext): void {
    const { stdout } = context;
    program
        .command('recover-admin')
        .description('give an admin a new password, and remove their lock and second factor')
        .requiredOption('--company <id>', 'the company ID', parsedBy(newCompanySchema.shape.code))
        .requiredOption('--admin <id>', "the admin's user ID", parsedBy(loginIdSchema))
        .option('--promote', 'make an employee an admin', false)
        .option('--open-devices', "set the company's device mode to open", false)
        .option('--open-networks', "stop enforcing the company's registered networks", false)
        .addOption(passwordStdinOption())
        .action(async ({ company: code, admin: loginId, passwordStdin, ...choices }: Options) => {
            const chosen = passwordStdin ? await readPassword(context) : null;
            const { company, password } = await recoverAdmin(context.makeParts(), {
                ...choices,
                code,
                loginId,
                passwordFor: (policy) => chosen ?? generatePassword(policy, randomBytes),
            });
            stdout.write(`Recovered an admin of ${company.name}.\n\n`);
            printLogin(context, { code, loginId, generatedPassword: chosen ? undefined : password });
            if (company.deviceMode === 'approval') {
                stdout.write('Only an approved device can sign in. If the admin has none, add --open-devices.\n');
            }
            if (company.networkEnforce) {
                stdout.write('Only a registered network can sign in. If the admin is on none, add --open-networks.\n');
            }
        });
}
