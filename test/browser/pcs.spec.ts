import { randomBytes } from 'node:crypto';

import { BLOB_HEADERS, CHUNK_BYTES, PC_SILENCE_MS, RELAY_SILENCE_MS } from '@stowgate/shared';

import { PC_NAME, signedInPc, stopAgents } from '../support/agent';
import { button, downloadFrom } from './fileSteps';
import { checkScreen, expect, openTab, signIn, test } from './fixtures';

const OFFLINE_SINCE = /^PC is offline since \d+ \w+ \d{4}, \d\d:\d\d$/;

// Not the server's time zone, so that a time worded there shows as wrong.
test.use({ timezoneId: 'Pacific/Chatham' });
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
    const doomed = await pc.serve('.');
    await expect(openable).toContainText('Online');
    await doomed.kill();
    await page.clock.fastForward(PC_SILENCE_MS);
    await expect(page.getByText(OFFLINE_SINCE)).toBeVisible();
    await expect(openable).toHaveCount(0);

    // In this order, because the emulator tells no list of the removal of a PC that was last killed.
    await page.clock.setSystemTime(Date.now());
    const serving = await pc.serve('.');
    await expect(openable).toContainText('Online');
    await serving.stop('SIGINT');
    await expect(page.getByText(OFFLINE_SINCE)).toBeVisible();
    await expect(openable).toHaveCount(0);
    await checkScreen(page, 'pcs-offline');

    await page.getByRole('button', { name: `Remove ${PC_NAME}` }).click();
    await page.getByRole('button', { name: 'Remove', exact: true }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByText('Install the desktop agent and sign in to add a PC')).toBeVisible();
});

test('browses a PC and downloads from it, says when it goes away, and retries', async ({ page, stack, company }) => {
    const video = randomBytes(CHUNK_BYTES + 1_000_000);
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
    const gone = page.getByRole('alert').filter({ hasText: OFFLINE_SINCE });
    await expect(gone).toBeVisible({ timeout: 30_000 });
    const [presence] = (await stack.db.pcSessions.where('userId', '==', company.admin.id).get()).docs;
    const lastSeen = await page.evaluate((at) => at.toTimeString().slice(0, 5), presence.data().lastSeenAt);
    await expect(gone).toContainText(lastSeen);
    await checkScreen(page, 'pc-gone');
    const restarted = await pc.serve('Work');
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText('Read-only · 3 items')).toBeVisible();
    await checkScreen(page, 'pc-folder');

    await page.reload();
    await expect(page.getByText('Read-only · 3 items')).toBeVisible();
    await page.getByRole('searchbox').fill('visit');
    await expect(page.getByText('Read-only · 1 item')).toBeVisible();
    const isLastChunk = ({ headers }) => headers[BLOB_HEADERS.index] === '1';
    stack.front.mishapFor = (sent) => (isLastChunk(sent) ? { kind: 'dropRequest' } : undefined);
    const saved = await downloadFrom(page, async () => {
        await button(page, 'Download Site visit.mp4').click();
        await page.getByText('Work', { exact: true }).click();
        await expect(page.getByRole('heading', { name: 'Work' })).toBeVisible();
        await page.getByRole('button', { name: /^Transfers: / }).click();
        const transfer = page.getByTestId('stowgate.transfers.row');
        await expect(transfer).toContainText('8.3 MB of 9.3 MB');

        await restarted.kill();
        stack.clock.advance(RELAY_SILENCE_MS);
        await expect(transfer).toContainText('The PC stopped sending the file');
        stack.clock.reset();
        stack.front.mishapFor = () => undefined;
        await pc.serve('Work');
        await button(page, 'Retry Site visit.mp4').click();
    });
    expect([saved.name, saved.content.equals(video)]).toEqual(['Site visit.mp4', true]);
});
