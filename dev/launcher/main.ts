import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sweep } from '@stowgate/server/jobs/sweep';
import { MINUTE_MS } from '@stowgate/shared';
import { Option, program } from 'commander';

import { DEMO_LOGINS } from '../demo/people';
import { seedDemo } from '../demo/seedDemo';
import { serveDevApp } from '../stack/devApp';
import { stateDirAt, USUAL_STATE_DIR } from '../stack/paths';
import { RUNTIMES, startStack, type Stack, type StackOptions } from '../stack/startStack';
import { choosePorts } from './ports';

const SWEEP_INTERVAL_MS = 15 * MINUTE_MS;
const USUAL_FIRST_PORT = 4600;

const options = program
    .name('npm run dev --')
    .description('Runs the emulators, the server, a demo company and the app.')
    .option('--state <dir>', 'where data is kept between runs', USUAL_STATE_DIR)
    .option('--no-app', 'run the server alone')
    .addOption(new Option('--runtime <name>', 'what serves the functions').choices(RUNTIMES).default('framework'))
    .parse()
    .opts<{ state: string; app: boolean; runtime: StackOptions['runtime'] }>();

const stateDir = stateDirAt(options.state);
const stackFile = path.join(stateDir, 'stack.json');
const logsDir = path.join(stateDir, 'logs');
const interruption = new AbortController();
const { signal } = interruption;
const interrupted = once(signal, 'abort').then(() => console.log('\nSaving and stopping…'));
for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => interruption.abort());
// A closed terminal or pipe takes the output with it, which must not end the launcher before it has saved.
for (const output of [process.stdout, process.stderr]) output.on('error', () => undefined);

async function announce({ serverUrl, settings }: Stack, appUrl: string | null): Promise<void> {
    const { authUrl, firestoreUrl, projectId, blobDir } = settings;
    const description = { appUrl, serverUrl, authUrl, firestoreUrl, projectId, blobDir, logins: DEMO_LOGINS };
    // A script that waits for the file must never find half of it.
    await writeFile(`${stackFile}.draft`, JSON.stringify(description, null, 4));
    await rename(`${stackFile}.draft`, stackFile);
    console.log(`\nStowgate is ready.\n${appUrl ? `  App     ${appUrl}\n` : ''}  Server  ${serverUrl}\n`);
    console.table(DEMO_LOGINS);
    console.log('Ctrl-C stops everything and keeps the data.');
}

async function run(): Promise<void> {
    await mkdir(stateDir, { recursive: true });
    // Ports are bound long after they are chosen, so stacks that start together must not look in the same place.
    const firstPort = options.state === USUAL_STATE_DIR ? USUAL_FIRST_PORT : randomInt(20_000, 30_000);
    const ports = await choosePorts(stateDir, firstPort, options.app);
    await rm(stackFile, { force: true });
    console.log('Starting the emulators and the server…');
    const stack = await startStack({ stateDir, ports, signal, runtime: options.runtime, keepData: true });
    const sweeps = setInterval(() => void sweep(stack.parts).catch(console.error), SWEEP_INTERVAL_MS);
    try {
        // Half a demo would pass for a whole one at the next start. So Ctrl-C waits for it, and a failure saves nothing.
        await seedDemo(stack).catch(async (error: unknown) => {
            await stack.services.emulators?.stop('SIGKILL');
            throw new Error(`The demo company was not made (${String(error)}). See ${logsDir}`);
        });
        signal.throwIfAborted();
        if (options.app) {
            console.log('Bundling the app, which takes a minute or two the first time…');
            stack.services.app = await serveDevApp({ port: ports.app, serverUrl: stack.serverUrl, stateDir, signal });
        }
        await announce(stack, options.app ? `http://localhost:${ports.app}` : null);
        const exits = Object.entries(stack.services).map(([name, service]) => service.exited.then(() => name));
        const stopped = await Promise.race([interrupted.then(() => null), ...exits]);
        if (stopped) throw new Error(`The process "${stopped}" ended. See ${logsDir}`);
    } finally {
        clearInterval(sweeps);
        await rm(stackFile, { force: true });
        await stack.stop();
    }
}

try {
    await run();
    process.exit(0);
} catch (error) {
    if (!signal.aborted) console.error(error instanceof Error ? error.message : error);
    process.exit(1);
}
