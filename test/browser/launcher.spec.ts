import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { freePort, LOOPBACK } from '@stowgate/dev/stack/emulators';
import { startFront } from '@stowgate/dev/stack/front';
import { ROOT_DIR } from '@stowgate/dev/stack/paths';
import { CHUNK_BYTES, MINUTE_MS } from '@stowgate/shared';

import { samplePdf } from '../support/samples';
import { hostedWebBuild } from '../support/webBuild';
import { button, chooseFromRowMenu, downloadFrom, entry, openEntry, uploadFiles } from './fileSteps';
import { test as base, expect, submitSignIn } from './fixtures';

const RUNTIME = process.env.DEV_RUNTIME ?? 'framework';
// Metro's first bundle takes minutes on a small machine, so the exported build stands in unless it is asked for.
const WITH_METRO = Boolean(process.env.DEV_METRO);

/** What `npm run dev` runs, in a process group of its own, as a terminal gives it. */
function startLauncher(stateDir: string, env = {}) {
    const args = ['--import', 'tsx', 'dev/launcher/main.ts', '--state', stateDir, '--runtime', RUNTIME];
    const child = spawn(process.execPath, WITH_METRO ? args : [...args, '--no-app'], {
        cwd: ROOT_DIR,
        env: { ...process.env, FORCE_COLOR: undefined, ...env },
        detached: true,
    });
    let output = '';
    child.stdout.on('data', (printed) => (output += printed));
    const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[exitCode], errors]) => ({
        exitCode,
        output,
        errors,
    }));
    const hasEnded = () => (child.exitCode ?? child.signalCode) !== null;
    const stackFile = path.join(stateDir, 'stack.json');
    return {
        ended,
        async ready() {
            await expect.poll(() => existsSync(stackFile) || hasEnded(), { timeout: 8 * MINUTE_MS }).toBe(true);
            if (hasEnded()) {
                await cp(path.join(stateDir, 'logs'), base.info().outputPath('logs'), { recursive: true });
                throw new Error((await ended).errors);
            }
            return JSON.parse(await readFile(stackFile, 'utf8'));
        },
        operator: (...args: string[]) =>
            promisify(execFile)('npm', ['run', 'dev:operator', '--', '--state', stateDir, ...args], { cwd: ROOT_DIR }),
        pressCtrlC() {
            // As in `npm run dev | tee log`, where the reader goes first.
            child.stdout.destroy();
            if (!hasEnded()) process.kill(-child.pid, 'SIGINT');
            return ended;
        },
    };
}

const test = base.extend<{ launch: (env?: object) => ReturnType<typeof startLauncher> }>({
    baseURL: ({}, provide) => provide(undefined),
    async launch({}, provide) {
        const stateDir = await mkdtemp(path.join(tmpdir(), 'stowgate-dev-'));
        const started = [];
        await provide((env) => {
            started.push(startLauncher(stateDir, env));
            return started.at(-1);
        });
        await Promise.all(started.map((launcher) => launcher.pressCtrlC()));
        await rm(stateDir, { recursive: true });
    },
});

test('npm run dev: files, a link and the session all outlive Ctrl-C and a restart', async ({
    page,
    newPage,
    launch,
}) => {
    test.setTimeout(15 * MINUTE_MS);
    const files = { 'report.pdf': Buffer.from(await samplePdf(3)), 'Survey.mov': randomBytes(CHUNK_BYTES + 1) };
    for (const [name, bytes] of Object.entries(files)) await writeFile(test.info().outputPath(name), bytes);

    const first = launch();
    const stack = await first.ready();
    expect(Object.keys(stack).join(' ')).toBe('appUrl serverUrl authUrl firestoreUrl projectId blobDir logins');
    expect(await launch().ended).toMatchObject({
        exitCode: 1,
        errors: expect.stringMatching(/^Port \d+ is taken.*\n$/),
    });

    const login = stack.logins.find(({ role }) => role === 'user');
    const host = await startFront(await freePort(), { api: [stack.serverUrl], blobs: [], links: [] }, hostedWebBuild());
    const appUrl = stack.appUrl ?? host.url.replace(LOOPBACK, 'localhost');
    await page.goto(appUrl);
    await submitSignIn(page, login);
    await expect(entry(page, 'Fee proposal.pdf')).toBeVisible();
    await uploadFiles(
        page,
        Object.keys(files).map((name) => test.info().outputPath(name)),
    );
    await expect(entry(page, 'report.pdf')).toBeVisible();
    await chooseFromRowMenu(page, 'Survey.mov', 'Create Link');
    await button(page, 'Create Link').click();
    const link = await page.getByTestId('stowgate.createLink.url').innerText();
    await page.goto('about:blank');
    const recovered = await first.operator('recover-admin', '--company', login.company, '--admin', 'admin');
    expect(recovered.stdout).toContain(`Company ID: ${login.company}`);

    const { exitCode, output } = await first.pressCtrlC();
    expect(exitCode).toBe(0);
    for (const printed of [stack.appUrl ?? stack.serverUrl, login.password]) expect(output).toContain(printed);
    expect(await launch().ready()).toEqual(stack);

    await page.goto(appUrl);
    for (const [name, bytes] of Object.entries(files)) {
        const saved = await downloadFrom(page, () => chooseFromRowMenu(page, name, 'Download'));
        expect(saved.content.equals(bytes)).toBe(true);
    }
    await openEntry(page, 'report.pdf');
    await expect(page.getByText('Page 1 of 3')).toBeVisible();
    // An open page would complain when Metro stops.
    await page.close();
    await host.stop();

    const stranger = await newPage();
    await stranger.goto(link);
    const received = await downloadFrom(stranger, () => button(stranger, 'Download').click());
    expect(received.content.equals(files['Survey.mov'])).toBe(true);
});

test('npm run dev: a missing prerequisite gets one line', async ({ launch }) => {
    expect(await launch({ PATH: '' }).ended).toMatchObject({
        exitCode: 1,
        errors: expect.stringMatching(/^Java was not found.*\n$/),
    });
});
