import type { Terminal } from './context';

/** `generatedPassword` is left out when the operator chose the password. */
export function printLogin(
    { stdout }: Terminal,
    { code, loginId, generatedPassword }: { code: string; loginId: string; generatedPassword?: string },
): void {
    stdout.write(`Company ID: ${code}\nUser ID:    ${loginId}\n`);
    if (generatedPassword) stdout.write(`Password:   ${generatedPassword}\n`);
    stdout.write('\nThe password cannot be shown again, and must be changed at the first sign-in.\n');
}
