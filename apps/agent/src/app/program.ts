import { Command, InvalidArgumentError } from 'commander';

import manifest from '../../package.json';
import { printNote } from '../terminal/output';
import { explain } from './errors';

const REMOTE_PATH = 'a path that starts with "/My Box" or "/Shared/<name>"';

export async function runCommand(args: string[]): Promise<void> {
    try {
        await createProgram().parseAsync(args, { from: 'user' });
    } catch (error) {
        printNote(`stowgate: ${explain(error)}`);
        process.exitCode = 1;
    }
}

/** Each command is loaded only when it runs, so that help and mistakes are answered at once. */
function createProgram(): Command {
    const program = new Command('stowgate')
        .description("Your company's files from the command line, backups of this PC, and remote access to it.")
        .version(manifest.version)
        .showHelpAfterError('Add --help to see how it is used.')
        .addHelpText('after', '\nRemote paths start with "/My Box" or "/Shared/<name>".')
        .addHelpText('after', 'Settings are kept in $STOWGATE_HOME, if it is set.')
        .addHelpText('after', examplesText(['login', 'put report.pdf "/My Box/Reports"', 'help backup']));

    const command = (name: string, summary: string, ...examples: string[]): Command =>
        program
            .command(name)
            .description(summary)
            .addHelpText('after', examplesText(examples.map((example) => `${name} ${example}`.trim())));

    command(
        'login',
        'Sign this PC in',
        '',
        '--server https://api.example.com --company acme --user ann',
        '--server https://api.example.com --company acme --user ann --password-stdin < password.txt',
    )
        .option('--server <url>', "the address of your company's Stowgate server")
        .option('--company <id>', 'your company ID')
        .option('--user <id>', 'your user ID')
        .option(
            '--password-stdin',
            'read the password from standard input, and any further answers from its next lines',
        )
        .option('--code <code>', 'a code from your authenticator app, or a recovery code')
        .option('--wait', 'wait for an administrator to approve this PC, even without a terminal')
        .action(lazily(async () => (await import('../features/session/commands/login')).login));

    command('logout', 'Sign this PC out', '').action(
        lazily(async () => (await import('../features/session/commands/logout')).logout),
    );

    command('status', 'Show who is signed in, and the space in use', '', '--json')
        .option('--json', 'print {user, usedBytes, quotaBytes}')
        .action(lazily(async () => (await import('../features/session/commands/status')).status));

    command('ls', 'List a folder', '"/My Box"', '/Shared/Sales --json')
        .argument('[remote]', REMOTE_PATH, '/')
        .option('--json', 'print [{name, kind, sizeBytes}]')
        .action(lazily(async () => (await import('../features/files/commands/ls')).ls));

    command('put', 'Upload files or folders. Run it again to resume', 'report.pdf Photos "/My Box/2027"')
        .usage('[options] <local...> <remote-folder>')
        .argument('<paths...>', 'local files or folders, then the remote folder, which is made if it is missing')
        .option('--replace', 'replace a different file of the same name, instead of keeping both')
        .action(lazily(async () => (await import('../features/transfers/commands/put')).put));

    command('get', 'Download a file or a folder. Run it again to resume', '"/My Box/report.pdf" .', '/Shared/Sales out')
        .argument('<remote>', REMOTE_PATH)
        .argument('<local-folder>', 'where to save it, which is made if it is missing')
        .option('--overwrite', 'replace local files that differ')
        .action(lazily(async () => (await import('../features/transfers/commands/get')).get));

    command('rm', 'Move a file or a folder to Trash', '"/My Box/old report.pdf"')
        .argument('<remote>', REMOTE_PATH)
        .action(lazily(async () => (await import('../features/files/commands/rm')).rm));

    command('link', 'Make a download link for a file, and print its URL', '"/My Box/report.pdf" --max 3 --days 2')
        .argument('<remote>', REMOTE_PATH)
        .option('--max <n>', 'allow 1 to 999 downloads (default: unlimited)', wholeNumber)
        .option('--days <n>', 'expire after 1 to 30 days (default: 7)', wholeNumber)
        .option('--password-stdin', "read the link's password from standard input")
        .action(lazily(async () => (await import('../features/files/commands/link')).link));

    command('backup', "Copy a folder's new and changed files. Never deletes", 'Documents "/My Box/Backup" --watch')
        .argument('<local-folder>', 'the folder whose contents are copied')
        .argument('<remote-folder>', REMOTE_PATH)
        .option('--watch', 'keep running, and copy changes as they happen')
        .action(lazily(async () => (await import('../features/transfers/commands/backup')).backup));

    command('serve', "Let your other devices read this PC's files", '', '--root Documents --root /mnt/projects')
        .option('--root <folder...>', 'offer only these folders (default: your home folder and the data drives)')
        .action(lazily(async () => (await import('../features/relay/commands/serve')).serve));

    return program;
}

function lazily<Args extends unknown[]>(
    load: () => Promise<(...args: Args) => Promise<void>>,
): (...args: Args) => Promise<void> {
    return async (...args) => (await load())(...args);
}

function examplesText(examples: string[]): string {
    return ['\nExamples:', ...examples.map((example) => `  $ stowgate ${example}`)].join('\n');
}

function wholeNumber(text: string): number {
    if (!/^\d+$/.test(text)) throw new InvalidArgumentError('Give a whole number.');
    return Number(text);
}
