import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sweep } from '@stowgate/server/jobs/sweep';
import { MINUTE_MS } from '@stowgate/shared';
import { Option, program } from 'commander';

import { DEMO_LOGINS } from '../demo/people';
import { seedDemo } from '../demo/seedDemo';
import { serveDevApp } from '../stack/devApp';
import { RUNTIMES, startStack, type Stack, type StackOptions } from '../stack/startStack';
import { choosePorts } from './ports';

const SWEEP_INTERVAL_MS = 15 * MINUTE_MS;

const options = program
    .name('npm run dev --')
    .description('Runs the emulators, the server, a demo company and the app.')
    .option('--state <dir>', 'where data is kept between runs', '.dev')
    .option('--no-app', 'run the server alone')
    .addOption(new Option('--runtime <name>', 'what serves the functions').choices(RUNTIMES).default('framework'))
    .parse()
    .opts<{ state: string; app: boolean; runtime: StackOptions['runtime'] }>();

const stateDir = path.resolve(process.env.INIT_CWD ?? '.', options.state);
const stackFile = path.join(stateDir, 'stack.json');
const interruption = new AbortController();
const { signal } = interruption;
const interrupted = once(signal, 'abort');
for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => interruption.abort());

async function announce({ serverUrl, settings }: Stack, appUrl: string | null): Promise<void> {
    const { authUrl, firestoreUrl, projectId, blobDir } = settings;
    const description = { appUrl, serverUrl, authUrl, firestoreUrl, projectId, blobDir, logins: DEMO_LOGINS };
    await writeFile(stackFile, JSON.stringify(description, null, 4));
    console.log(`\nStowgate is ready.\n${appUrl ? `  App     ${appUrl}\n` : ''}  Server  ${serverUrl}\n`);
    console.table(DEMO_LOGINS);
    console.log('Ctrl-C stops everything and keeps the data.');
}

async function run(): Promise<void> {
    await mkdir(stateDir, { recursive: true });
    const ports = await choosePorts(stateDir);
    await rm(stackFile, { force: true });
    console.log('Starting the emulators and the server…');
    const stack = await startStack({ stateDir, ports, signal, runtime: options.runtime, keepData: true });
    const sweeps = setInterval(() => void sweep(stack.parts).catch(console.error), SWEEP_INTERVAL_MS);
    try {
        await seedDemo(stack);
        if (options.app) {
            stack.services.app = await serveDevApp({ port: ports.app, serverUrl: stack.serverUrl, stateDir, signal });
        }
        await announce(stack, options.app ? `http://localhost:${ports.app}` : null);
        const exits = Object.entries(stack.services).map(([name, service]) => service.exited.then(() => name));
        const stopped = await Promise.race([interrupted.then(() => null), ...exits]);
        if (stopped) throw new Error(`The process "${stopped}" ended. See ${path.join(stateDir, 'logs')}`);
        console.log('\nSaving and stopping…');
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
