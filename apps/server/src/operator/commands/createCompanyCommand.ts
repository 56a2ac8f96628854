import { randomBytes } from 'node:crypto';

import { generatePassword } from '@stowgate/shared';
import type { Command } from 'commander';

import { createCompany, newCompanySchema, STARTING_POLICY } from '../../features/admin/application/createCompany';
import type { OperatorContext } from '../context';
import { parsedBy, passwordStdinOption, readPassword } from '../options';
import { printLogin } from '../printLogin';

interface Options {
    company: string;
    name: string;
    admin: string;
    adminName: string;
    adminEmail: string;
    passwordStdin?: boolean;
}

export function addCreateCompany(program: Command, context: OperatorContext): void {
    const { shape } = newCompanySchema;
    program
        .command('create-company')
        .description('create a company with its first admin and nothing else')
        .requiredOption('--company <id>', 'the company ID that people type at sign-in', parsedBy(shape.code))
        .requiredOption('--name <name>', "the company's name", parsedBy(shape.name))
        .requiredOption('--admin <id>', "the first admin's user ID", parsedBy(shape.admin.shape.loginId))
        .requiredOption('--admin-name <name>', "the first admin's name", parsedBy(shape.admin.shape.name))
        .requiredOption('--admin-email <address>', "the first admin's e-mail", parsedBy(shape.admin.shape.email))
        .addOption(passwordStdinOption())
        .action(async ({ company: code, name, admin: loginId, adminName, adminEmail, passwordStdin }: Options) => {
            const password = passwordStdin
                ? await readPassword(context)
                : generatePassword(STARTING_POLICY, randomBytes);
            const admin = { loginId, name: adminName, email: adminEmail, password };
            await createCompany(context.makeParts(), { code, name, admin });
            context.stdout.write(`Created ${name}.\n\n`);
            printLogin(context, { code, loginId, generatedPassword: passwordStdin ? undefined : password });
        });
}
