import { randomBytes } from 'node:crypto';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { Mishap } from '@stowgate/dev/stack/front';
import { CHUNK_BYTES, MINUTE_MS } from '@stowgate/shared';

import { share } from '../support/links';
import { button, downloadFrom } from './fileSteps';
import { checkScreen, expect, test } from './fixtures';

const large = randomBytes(3 * CHUNK_BYTES + 1);

const pressDownload = (page: Page) => button(page, 'Download').click();
const chunkOf = ({ url }: { url?: string }) => Number(/\/chunks\/(\d+)/.exec(url)?.[1]);

async function enter(page: Page, password: string) {
    await page.getByLabel('Password').fill(password);
    await pressDownload(page);
}

/** The link page is held to every axe rule, the minor ones too. */
async function checkPage(page: Page, name: string) {
    await checkScreen(page, name);
    expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([]);
}

test('check 5: five wrong passwords block the link for 15 minutes, even with the correct one', async ({
    page,
    stack,
    company,
}) => {
    const link = await share(stack, await company.addUser('ann'), { name: '見積書 🚧.pdf', password: 'right' });
    const waitingTab = await page.context().newPage();
    await waitingTab.goto(link.url);
    await page.goto(link.url);
    await expect(page.getByText(link.name)).toHaveCount(0);

    for (let tries = 1; tries < 5; tries += 1) {
        await enter(page, `wrong ${tries}`);
        await expect(page.getByRole('alert')).toHaveText('Wrong password');
    }
    await expect(button(page, 'Download')).toBeEnabled();
    await checkPage(page, 'link-page-password');
    await enter(page, 'wrong 5');
    await expect(page.getByText('Try again in 15 minutes')).toBeVisible();
    await checkPage(page, 'link-page-blocked');

    stack.clock.set(new Date((await link.stored()).blockedUntil.getTime() - MINUTE_MS));
    await enter(waitingTab, 'right');
    await expect(waitingTab.getByRole('heading')).toHaveText('This link is blocked for now');
    expect((await link.stored()).downloads).toBe(0);

    stack.clock.advance(MINUTE_MS);
    await page.reload();
    expect(await downloadFrom(page, () => enter(page, 'right'))).toEqual({ name: link.name, content: link.bytes });
    await expect(page.getByText(link.name)).toBeVisible();
});

test('a large download that is cut twice and given a wrong chunk arrives unchanged, and counts once', async ({
    page,
    stack,
    company,
}) => {
    const name = 'R&D #2 + a%20b;見積書.bin';
    const link = await share(stack, await company.addUser('ann'), { name, bytes: large, maxDownloads: 1 });
    const cut: Mishap = { kind: 'cutReply', afterBytes: 500_000 };
    const mishaps: Mishap[][] = [[cut], [{ kind: 'answer', status: 200, html: 'Sign in to the hotel Wi-Fi' }], [cut]];
    stack.front.mishapFor = (request) => mishaps[chunkOf(request)]?.shift();

    await page.goto(link.url);
    const saved = await downloadFrom(page, () => button(page, 'Download').dblclick());
    expect([saved.name, saved.content.equals(large), mishaps.flat()]).toEqual([name, true, []]);
    await expect(page.getByRole('status')).toContainText('Download complete');
    await expect.poll(link.stored).toMatchObject({ downloads: 1, deliveries: 1 });
    expect(await link.logRows()).toHaveLength(1);
});

test('a download that is given up shows how far it got, and can start again without counting', async ({
    page,
    stack,
    company,
}) => {
    const link = await share(stack, await company.addUser('ann'), {
        name: 'Site survey.zip',
        bytes: large,
        maxDownloads: 1,
    });
    stack.front.mishapFor = (request) => (chunkOf(request) > 0 ? { kind: 'dropRequest' } : undefined);
    await page.goto(link.url);
    const [download] = await Promise.all([page.waitForEvent('download'), pressDownload(page)]);
    await expect(page.getByText('33% · 8.3 MB of 25.1 MB')).toBeVisible();
    await expect(page.getByRole('status')).toContainText('The connection was lost');
    await checkPage(page, 'link-page-progress');

    await button(page, 'Cancel').click();
    expect(await download.failure()).not.toBe(null);
    await expect.poll(link.receipts).toEqual([{ outcome: 'stopped', percent: 33 }]);

    await page.reload();
    await expect(page.getByRole('heading')).toHaveText('This link has reached its download limit');
    await checkPage(page, 'link-page-unfinished');
    const saved = await downloadFrom(page, () => page.getByRole('link', { name: 'Start it again' }).click());
    expect(saved.content.equals(large)).toBe(true);
    expect(await link.stored()).toMatchObject({ downloads: 1, deliveries: 1 });
});

test('revoking a link fails the download that its page is running', async ({ page, stack, company }) => {
    const ann = await company.addUser('ann');
    const link = await share(stack, ann, { bytes: large.subarray(0, CHUNK_BYTES + 1) });
    stack.front.mishapFor = (request) => (chunkOf(request) > 0 ? { kind: 'dropRequest' } : undefined);
    await page.goto(link.url);
    const [download] = await Promise.all([page.waitForEvent('download'), pressDownload(page)]);
    await ann.call('revokeLink', { linkId: link.linkId });
    stack.front.mishapFor = () => undefined;
    await expect(page.getByRole('status')).toContainText('This link was revoked');
    expect(await download.failure()).not.toBe(null);
});

test('without scripts, a link limited to 1 that is cut at 70% resumes, and counts once', async ({
    newPage,
    stack,
    company,
}) => {
    const shared = { name: '15%off.bin', bytes: large.subarray(0, 5_000_000), password: 'right', maxDownloads: 1 };
    const link = await share(stack, await company.addUser('ann'), shared);
    const cuts: Mishap[] = [{ kind: 'cutReply', afterBytes: 3_500_000 }];
    stack.front.mishapFor = ({ url }) => (url.includes('/grants/') ? cuts.shift() : undefined);

    const page = await newPage({ javaScriptEnabled: false });
    await page.goto(link.url);
    await enter(page, 'wrong');
    await expect(page.getByRole('alert')).toHaveText('Wrong password');
    const saved = await downloadFrom(page, () => enter(page, 'right'));
    expect([saved.name, saved.content.equals(link.bytes), cuts]).toEqual([link.name, true, []]);
    expect(await link.stored()).toMatchObject({ downloads: 1, deliveries: 1 });
});

test('a browser without service workers gets a large file from the plain grant', async ({ page, stack, company }) => {
    const link = await share(stack, await company.addUser('ann'), { bytes: large.subarray(0, CHUNK_BYTES + 1) });
    await page.addInitScript('delete Navigator.prototype.serviceWorker');
    await page.goto(link.url);
    expect((await downloadFrom(page, () => pressDownload(page))).content.equals(link.bytes)).toBe(true);
    await expect(page.getByRole('status')).toContainText('Your download has started');
});
