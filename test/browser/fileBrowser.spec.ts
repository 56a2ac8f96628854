import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page, Route } from '@playwright/test';
import { createFolderMaker } from '@stowgate/client';

import { upload } from '../support/files';
import { button, chooseFromRowMenu, downloadFrom, entry, openEntry, pressInDialog, uploadFiles } from './fileSteps';
import { checkScreen, DESKTOP, expect, openTab, signIn, test } from './fixtures';

const namesListed = (page: Page) =>
    page
        .getByRole('button', { name: /^Actions for / })
        .evaluateAll((menus) =>
            menus
                .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
                .map((menu) => menu.ariaLabel.replace('Actions for ', '')),
        );
const expectListed = (page: Page, names: string[]) => expect.poll(() => namesListed(page)).toEqual(names);

async function enterName(page: Page, name: string) {
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await page.keyboard.press('Enter');
}

test('awkward names are listed unchanged, a clash asks, and an earlier version comes back', async ({
    page,
    company,
}) => {
    const names = [
        '15%off.txt',
        '<b>x.txt',
        'a%20b.txt',
        'Mühle.txt',
        'R&D #2 + notes;v1.pdf',
        'site 🚧.jpg',
        '見積書.pdf',
    ];
    await signIn(page, await company.addUser('ann'));
    await expect(page.getByText('No files yet — upload your first file')).toBeVisible();
    await uploadFiles(page, Object.fromEntries(names.map((name) => [name.normalize('NFD'), 'first'])));
    await expectListed(page, names);
    await expect(entry(page, '15%off.txt')).toContainText(/5 B · \d+ \w+ \d{4}, \d\d:\d\d · Ann/);
    await expect(page.getByText('35 B of 10 GB used')).toBeVisible();
    await checkScreen(page, 'files-my-box');

    await uploadFiles(page, { 'mühle.txt': 'second' });
    await expect(page.getByText('This name is already taken')).toBeVisible();
    await checkScreen(page, 'files-clash');
    await pressInDialog(page, 'Keep both');
    await expect(entry(page, 'mühle (2).txt')).toContainText('6 B');
    await uploadFiles(page, { 'Mühle.txt': 'replacement' });
    await pressInDialog(page, 'Replace');
    await expect(entry(page, 'Mühle.txt')).toContainText('11 B');

    await openEntry(page, 'Mühle.txt');
    const earlier = await downloadFrom(page, () => button(page, 'Download version 1').click());
    expect(earlier.content.toString()).toBe('first');
    await button(page, 'Restore version 1').click();
    const phone = page.viewportSize();
    await page.setViewportSize(DESKTOP);
    await expect(page.getByText('Stowgate', { exact: true })).toBeVisible();
    await pressInDialog(page, 'Restore');
    await page.setViewportSize(phone);
    await expect(button(page, 'Download version 2')).toBeVisible();
    const current = await downloadFrom(page, () => button(page, 'Download').click());
    expect(current.content.toString()).toBe('first');
    await expect(page.getByText(/^Downloaded 5 B/)).toBeVisible();
    await checkScreen(page, 'files-versions');
});

test('a folder is made and filled, and its files are renamed, copied, found, deleted and restored', async ({
    page,
    company,
}) => {
    const ann = await company.addUser('ann');
    await company.addSharedFolder('Finance', [[ann, 'upload']]);
    await company.addSharedFolder('Policies', [[ann, 'download']]);
    await Promise.all(['x.md', 'Plan.md', 'budget.txt'].map((name) => upload(ann, ann.myBoxId, name, 'ten bytes.')));
    await signIn(page, ann);

    await button(page, 'New Folder').click();
    await enterName(page, 'a/b');
    await expect(page.getByText('A name cannot contain "/" or control characters')).toBeVisible();
    await enterName(page, 'Acme Inc.');
    await chooseFromRowMenu(page, 'x.md', 'Rename');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
    await page.keyboard.type('plan\n');
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('already');
    await enterName(page, 'X.md');
    await expectListed(page, ['Acme Inc.', 'budget.txt', 'Plan.md', 'X.md']);

    await button(page, 'More').click();
    await pressInDialog(page, 'Select');
    for (const name of ['Plan.md', 'X.md']) await page.getByRole('checkbox', { name }).click();
    await expect(page.getByText('2 selected')).toBeVisible();
    await checkScreen(page, 'files-selecting');
    await button(page, 'Move').click();
    await expect(button(page, 'Move here')).toBeDisabled();
    await pressInDialog(page, 'Acme Inc.');
    await pressInDialog(page, 'Move here');
    await expectListed(page, ['Acme Inc.', 'budget.txt']);

    await chooseFromRowMenu(page, 'Acme Inc.', 'Copy');
    await expect(entry(page, 'Finance')).toBeVisible();
    await expect(entry(page, 'Policies')).toHaveCount(0);
    await checkScreen(page, 'files-destination');
    await pressInDialog(page, 'Finance');
    await pressInDialog(page, 'Copy here');
    await expect(page.getByText('50 B of 10 GB used')).toBeVisible();

    await button(page, 'Search').click();
    await page.getByRole('searchbox').fill('pla');
    await expect(entry(page, 'Plan.md')).toHaveCount(2);
    await checkScreen(page, 'files-search');
    await page.reload();
    await entry(page, 'Plan.md').filter({ hasText: 'Finance / Acme Inc.' }).click();
    await button(page, 'More').click();
    await pressInDialog(page, 'Delete');
    await expect(page.getByText('Move to Trash?')).toBeVisible();
    await pressInDialog(page, 'Delete');
    await expect(entry(page, 'Plan.md')).toHaveText([/My Box \/ Acme Inc\./]);
    await chooseFromRowMenu(page, 'Plan.md', 'Open its folder');
    await expectListed(page, ['Plan.md', 'X.md']);
    await page.getByRole('link', { name: 'My Box' }).click();

    for (const name of ['Acme Inc.', 'budget.txt']) {
        await chooseFromRowMenu(page, name, 'Delete');
        await pressInDialog(page, 'Delete');
    }
    await expect(page.getByText('10 B of 10 GB used')).toBeVisible();
    await button(page, 'More').click();
    await pressInDialog(page, 'Trash');
    await expectListed(page, ['Acme Inc.', 'budget.txt']);
    await checkScreen(page, 'files-trash');
    await chooseFromRowMenu(page, 'Acme Inc.', 'Restore');
    await expectListed(page, ['budget.txt']);
    await test.step('a failure shows even if its dialog was closed meanwhile', async () => {
        const held = new Promise<Route>((hold) => page.route('**/emptyTrash', hold, { times: 1 }));
        await button(page, 'Empty Trash').click();
        await pressInDialog(page, 'Delete for good');
        await pressInDialog(page, 'Close');
        await (await held).continue({ postData: { data: { rootId: randomUUID(), deletedUpTo: new Date() } } });
        await expect(page.getByRole('alert')).toBeVisible();
    });
    await button(page, 'Empty Trash').click();
    await pressInDialog(page, 'Delete for good');
    await expect(page.getByText('Trash is empty')).toBeVisible();
    await button(page, 'Trash of: My Box').click();
    await pressInDialog(page, 'Finance');
    await chooseFromRowMenu(page, 'Plan.md', 'Restore');
    await button(page, 'Back').click();
    await expectListed(page, ['Acme Inc.']);
    await expect(page.getByText('40 B of 10 GB used')).toBeVisible();
});

test('a dropped folder arrives whole, and its table is paged, sorted and selected', async ({
    page,
    company,
    stack,
}) => {
    const dropped = path.join(stack.dir, randomUUID(), 'Site photos');
    await mkdir(path.join(dropped, 'Empty'), { recursive: true });
    // More than a browser reads from a folder at once, and more than two pages of the list.
    for (let number = 1; number <= 120; number += 1) {
        await writeFile(path.join(dropped, `photo ${number}.txt`), 'x'.repeat(number));
    }
    const ann = await company.addUser('ann');
    await page.setViewportSize(DESKTOP);
    await signIn(page, ann);
    await expect(button(page, 'Upload')).toBeVisible();

    const devTools = await page.context().newCDPSession(page);
    const drag = { x: 800, y: 500, data: { items: [], files: [dropped], dragOperationsMask: 1 } };
    for (const type of ['dragEnter', 'dragOver']) await devTools.send('Input.dispatchDragEvent', { ...drag, type });
    await expect(page.getByText('Drop to upload')).toBeVisible();
    await devTools.send('Input.dispatchDragEvent', { ...drag, type: 'drop' });
    await expect.poll(async () => (await ann.stored()).usedBytes).toBe((120 * 121) / 2);

    await openEntry(page, 'Site photos');
    const firstNames = async () => (await namesListed(page)).slice(0, 3);
    await expect.poll(firstNames).toEqual(['Empty', 'photo 1.txt', 'photo 2.txt']);
    await uploadFiles(page, { 'PHOTO 119.txt': 'clashes with a file on a page that is not loaded' });
    await pressInDialog(page, 'Cancel');
    await page.getByRole('checkbox', { name: 'Select all' }).click();
    await expect(page.getByText('121 selected')).toBeVisible();
    const checkboxCell = page.getByRole('cell', { name: 'Select photo 1.txt' });
    await checkboxCell.click({ position: { x: 20, y: 1 } });
    await button(page, 'Stop selecting').click();
    await expect(page.getByRole('checkbox', { name: 'Select all' })).toBeFocused();

    await button(page, 'Sort by size').click();
    await expect.poll(firstNames).toEqual(['Empty', 'photo 120.txt', 'photo 119.txt']);
    await test.step('a screen reader gets a table, with its order and the place of each row', async () => {
        const table = page.getByRole('table');
        const row = table.getByRole('row').filter({ hasText: 'photo 120.txt' });
        await expect(table.getByRole('columnheader')).toContainText(['', 'Name', 'Size', 'Modified', 'Uploader', '']);
        await expect(table.getByRole('columnheader', { name: 'Size' })).toHaveAttribute('aria-sort', 'descending');
        await expect(row.getByRole('cell')).toContainText(['', 'photo 120.txt', '120 B', '', 'Ann', '']);
        await expect(row).toHaveAttribute('aria-rowindex', '3');
        await expect(entry(row, 'photo 120.txt')).toHaveAccessibleDescription(/^photo 120\.txt 120 B .+ Ann$/);
        await checkScreen(page, 'file-table');
    });
    await page.mouse.move(800, 600);
    await expect(async () => {
        await page.mouse.wheel(0, 3000);
        await expect(entry(page, 'photo 1.txt')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
    await page.getByRole('cell', { name: '1 B', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'photo 1.txt' })).toBeVisible();
    await button(page, 'Back').click();
    await expect(entry(page, 'photo 1.txt')).toBeInViewport();
});

test('the last lists show under the Offline banner, also after a cold start', async ({ page, context, company }) => {
    const ann = await company.addUser('ann');
    const finance = await company.addSharedFolder('Finance', [[ann, 'download']]);
    await upload(ann, await createFolderMaker(ann.client)(ann.myBoxId, ['Plans']), 'roof.pdf', 'drawings');
    await ann.call('requestUpload', {
        items: [{ uploadId: randomUUID(), folderId: ann.myBoxId, name: 'film.mov', sizeBytes: 2_000_000_000 }],
    });
    await signIn(page, ann);
    await expect(page.getByText('2 GB reserved for uploads')).toBeVisible();
    await openEntry(page, 'Plans');
    await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
    await expectListed(page, ['roof.pdf']);

    // The app itself comes from localhost, as on a phone it comes from the device.
    const servers = (url: URL) => url.hostname === '127.0.0.1';
    await context.route(servers, (route) => route.abort());
    await page.goto('/');
    await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
    await openEntry(page, 'Plans');
    await expectListed(page, ['roof.pdf']);
    await expect(button(page, 'Upload')).toBeEnabled();
    await expect(button(page, 'New Folder')).toBeDisabled();
    await checkScreen(page, 'files-offline');
    await openEntry(page, 'roof.pdf');
    await expect(page.getByText('The preview will load when you are back online')).toBeVisible();
    await expect(button(page, 'Create Link')).toBeDisabled();

    await page.goto('/');
    await openTab(page, 'Shared');
    await openEntry(page, 'Finance');
    await expect(page).toHaveURL(new RegExp(finance));
    await expect(page.getByText("Can't reach server, retry")).toBeVisible();
    await context.unroute(servers);
    await expect(page.getByText('This folder is empty')).toBeVisible({ timeout: 60_000 });
});
