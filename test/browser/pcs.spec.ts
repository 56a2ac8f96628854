import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { CHUNK_BYTES, PC_SILENCE_MS } from '@stowgate/shared';

import { PC_NAME, signedInPc, stopAgents } from '../support/agent';
import { checkScreen, expect, openTab, signIn, test } from './fixtures';

const OFFLINE_SINCE = /^PC is offline since \d+ \w+ \d{4}, \d\d:\d\d$/;

test.afterEach(stopAgents);

test('check 12: a PC that was stopped or killed shows offline since when, and cannot be opened', async ({
    page,
    stack,
    company,
}) => {
    await page.clock.install();
    const [pc] = await Promise.all([signedInPc(stack, company.admin), signIn(page, company.admin)]);
    await openTab(page, 'PCs');
    await expect(page.getByText('Install the desktop agent and sign in to add a PC')).toBeVisible();
    await checkScreen(page, 'pcs-empty');

    const openable = page.getByRole('button').filter({ hasText: PC_NAME });
    const serving = await pc.serve('.');
    await expect(openable).toContainText('Online');
    await serving.stop('SIGINT');
    await expect(page.getByText(OFFLINE_SINCE)).toBeVisible();
    await expect(openable).toHaveCount(0);
    await checkScreen(page, 'pcs-offline');

    const doomed = await pc.serve('.');
    await expect(openable).toContainText('Online');
    await doomed.kill();
    await page.clock.fastForward(PC_SILENCE_MS);
    await expect(page.getByText(OFFLINE_SINCE)).toBeVisible();
    await expect(openable).toHaveCount(0);

    await page.getByRole('button', { name: `Remove ${PC_NAME}` }).click();
    await page.getByRole('button', { name: 'Remove', exact: true }).click();
    await expect(page.getByText('Install the desktop agent and sign in to add a PC')).toBeVisible();
});

test('browses a PC and downloads from it, says when it goes away, and retries', async ({ page, stack, company }) => {
    const video = randomBytes(CHUNK_BYTES + 100);
    const [pc] = await Promise.all([signedInPc(stack, company.admin), signIn(page, company.admin)]);
    await pc.write({
        'Work/R&D #2 + 15%/Site visit.mp4': video,
        'Work/R&D #2 + 15%/Drawings/': '',
        'Work/R&D #2 + 15%/Minutes of the quarterly meeting with the steering committee, final.docx': 'minutes',
    });
    const serving = await pc.serve('Work');
    await openTab(page, 'PCs');
    await page.getByRole('button').filter({ hasText: PC_NAME }).click();
    await page.getByRole('button', { name: /^Work/ }).click();
    const folder = page.getByRole('button', { name: /^R&D #2 \+ 15%/ });
    await expect(folder).toBeVisible();

    await serving.kill();
    await folder.click();
    await expect(page.getByRole('alert').filter({ hasText: OFFLINE_SINCE })).toBeVisible({ timeout: 30_000 });
    await checkScreen(page, 'pc-gone');
    await pc.serve('Work');
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText('Read-only · 3 items')).toBeVisible();
    await checkScreen(page, 'pc-folder');

    await page.reload();
    await page.getByRole('searchbox').fill('visit');
    await expect(page.getByText('Read-only · 1 item')).toBeVisible();
    const saving = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Download Site visit.mp4' }).click();
    const saved = await saving;
    expect(saved.suggestedFilename()).toBe('Site visit.mp4');
    expect((await readFile(await saved.path())).equals(video)).toBe(true);

    await page.getByText('Work', { exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Work' })).toBeVisible();
});
