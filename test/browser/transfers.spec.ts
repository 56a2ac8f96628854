import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { BYTES_PER_GB, CHUNK_BYTES } from '@stowgate/shared';

import { gateChunks } from '../support/chunkGate';
import { download, upload } from '../support/files';
import { samplePdf } from '../support/samples';
import { button, chooseFromRowMenu, downloadFrom, entry, pressInDialog, uploadFiles } from './fileSteps';
import { checkScreen, expect, signIn, submitSignIn, test } from './fixtures';

const MB = 1_000_000;
const THREE_CHUNKS = randomBytes(2 * CHUNK_BYTES + 1);
const PDF = Buffer.from(await samplePdf(3));

const openTransfers = (page: Page) => page.getByRole('button', { name: /^Transfers: / }).click();
const row = (page: Page, name: string) => page.getByTestId('stowgate.transfers.row').filter({ hasText: name });

/** A number makes a sparse file of that size. */
async function onDisk(name: string, content: Buffer | number) {
    const file = test.info().outputPath(name);
    await writeFile(file, typeof content === 'number' ? '' : content);
    if (typeof content === 'number') await truncate(file, content);
    return file;
}

test('a PDF and a file of several chunks go up, come back unchanged, and reach a stranger by link', async ({
    page,
    company,
    newPage,
}) => {
    const files = { 'report.pdf': PDF, "見積書 15%off a%20b (Ann's) #2.mov": THREE_CHUNKS };
    await signIn(page, await company.addUser('ann'));
    await uploadFiles(page, await Promise.all(Object.entries(files).map(([name, bytes]) => onDisk(name, bytes))));

    for (const [name, bytes] of Object.entries(files)) {
        await expect(entry(page, name)).toBeVisible();
        const saved = await downloadFrom(page, () => chooseFromRowMenu(page, name, 'Download'));
        expect(saved.name).toBe(name);
        expect(saved.content.equals(bytes)).toBe(true);
    }

    await chooseFromRowMenu(page, Object.keys(files)[1], 'Create Link');
    await button(page, 'Create Link').click();
    const stranger = await newPage();
    await stranger.goto(await page.getByTestId('stowgate.createLink.url').innerText());
    const received = await downloadFrom(stranger, () => stranger.getByRole('button', { name: 'Download' }).click());
    expect(received.content.equals(THREE_CHUNKS)).toBe(true);
});

test('check 1: an upload beyond the quota is refused with the free space, and changes nothing', async ({
    page,
    company,
    stack,
}) => {
    const ann = await company.addUser('ann', { quotaBytes: BYTES_PER_GB });
    await stack.db.users.doc(ann.id).update({ usedBytes: 950 * MB });
    const gate = gateChunks(stack, Infinity);
    await signIn(page, ann);

    await uploadFiles(page, [await onDisk('video.mp4', 100 * MB)]);
    await expect(page.getByRole('alert')).toContainText('Not enough space: 50 MB free');
    await uploadFiles(page, [await onDisk('disk.img', 10 * BYTES_PER_GB)]);
    await expect(page.getByRole('alert')).toContainText('A file can be at most 5 GB');

    await openTransfers(page);
    await expect(row(page, 'video.mp4')).toContainText('Not enough space: 50 MB free');
    expect(await ann.stored()).toMatchObject({ usedBytes: 950 * MB, reservedBytes: 0 });
    expect(gate.passed()).toEqual([]);
});

test('check 11: an upload queued offline completes by itself on reconnect', async ({
    page,
    context,
    company,
    stack,
}) => {
    const ann = await company.addUser('ann');
    await signIn(page, ann);
    await expect(page.getByText('No files yet — upload your first file')).toBeVisible();

    await context.setOffline(true);
    await uploadFiles(page, { 'report.pdf': PDF });
    await openTransfers(page);
    await expect(row(page, 'report.pdf')).toContainText('Waiting for a connection');

    await context.setOffline(false);
    await expect(row(page, 'report.pdf')).toContainText('Done');
    const [file] = (await stack.db.files.where('rootId', '==', ann.myBoxId).get()).docs;
    expect((await download(ann, file.id)).equals(PDF)).toBe(true);
});

test('transfers are paused, cancelled and retried, and so is space that another device holds', async ({
    page,
    company,
    stack,
}) => {
    const longName = 'Site survey, north elevation, second visit with the structural engineer.mov';
    const ann = await company.addUser('ann', { quotaBytes: 100 * MB });
    const fromPc = { uploadId: randomUUID(), folderId: ann.myBoxId, name: 'Backup.zip', sizeBytes: 70 * MB };
    await ann.call('requestUpload', { items: [fromPc] });
    const gate = gateChunks(stack);
    await signIn(page, ann);
    await uploadFiles(page, { 'report.pdf': PDF });
    await expect(entry(page, 'report.pdf')).toBeVisible();
    await uploadFiles(page, [await onDisk(longName, CHUNK_BYTES + MB), await onDisk('Drawings.zip', THREE_CHUNKS)]);
    await expect(page.getByText('96.1 MB reserved for uploads')).toBeVisible();
    await checkScreen(page, 'transfers-button');
    await uploadFiles(page, [await onDisk('Budget.xlsx', 4 * MB)]);
    await openTransfers(page);
    await expect(row(page, 'Budget.xlsx')).toContainText('Not enough space');

    await expect(row(page, 'Drawings.zip')).toContainText('8.3 MB of 16.7 MB');
    await button(page, 'Pause Drawings.zip').click();
    await expect(row(page, 'Drawings.zip')).toContainText('Paused');
    await expect(page.getByText('Test PC · 70 MB reserved')).toBeVisible();
    await checkScreen(page, 'transfers');

    await button(page, `Cancel ${longName}`).click();
    await expect(row(page, longName)).toContainText('Cancelled');
    await button(page, 'Cancel Backup.zip').click();
    await pressInDialog(page, 'Cancel upload');
    await expect(page.getByText('Backup.zip')).toHaveCount(0);
    await button(page, 'Retry Budget.xlsx').click();
    await expect(row(page, 'Budget.xlsx')).toContainText('Done');

    gate.open();
    await button(page, 'Resume Drawings.zip').click();
    await expect(row(page, 'Drawings.zip')).toContainText('Done');
    expect(gate.passed()).toEqual([1, 2]);
    expect(await ann.stored()).toMatchObject({
        usedBytes: PDF.length + THREE_CHUNKS.length + 4 * MB,
        reservedBytes: 0,
    });

    await button(page, 'Clear finished').click();
    await expect(page.getByText('No transfers on this device')).toBeVisible();
});

test('a reload asks first, and the upload goes on when its file is picked again', async ({ page, company, stack }) => {
    const file = await onDisk('Survey.mov', THREE_CHUNKS);
    const gate = gateChunks(stack);
    await signIn(page, await company.addUser('ann'));
    await uploadFiles(page, [file]);
    await openTransfers(page);
    await expect(row(page, 'Survey.mov')).toContainText('8.3 MB of 16.7 MB');

    const questions = [];
    page.on('dialog', (dialog) => dialog.accept().then(() => questions.push(dialog.type())));
    await page.reload();
    await expect(row(page, 'Survey.mov')).toContainText('Choose the file again to go on');
    expect(questions).toEqual(['beforeunload']);

    const secondTab = await page.context().newPage();
    await secondTab.goto('/transfers');
    await expect(secondTab.getByText('No transfers on this device')).toBeVisible();
    await secondTab.close();

    gate.open();
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(page, 'Choose Survey.mov again').click(),
    ]);
    await chooser.setFiles(file);
    await expect(row(page, 'Survey.mov')).toContainText('Done');
    expect(gate.passed()).toEqual([1, 2]);
});

test('a large download streams to disk and survives a pause, and one that stops never looks complete', async ({
    page,
    company,
    stack,
}) => {
    const ann = await company.addUser('ann');
    await upload(ann, ann.myBoxId, 'Survey.mov', THREE_CHUNKS);
    const gate = gateChunks(stack);
    const after = async (step: Promise<unknown>) => (await Promise.all([page.waitForEvent('download'), step]))[0];
    const partWay = () => expect(row(page, 'Survey.mov').first()).toContainText('8.3 MB of 16.7 MB');
    page.on('dialog', (dialog) => dialog.accept());
    await signIn(page, ann);

    const cancelled = await after(chooseFromRowMenu(page, 'Survey.mov', 'Download'));
    await openTransfers(page);
    await button(page, 'Cancel Survey.mov').click();
    expect(await cancelled.failure()).not.toBeNull();

    await button(page, 'Back').click();
    const cutOff = await after(chooseFromRowMenu(page, 'Survey.mov', 'Download'));
    const restarted = await after(page.reload());
    expect(await cutOff.failure()).not.toBeNull();

    await openTransfers(page);
    await partWay();
    await button(page, 'Pause Survey.mov').click();
    gate.open();
    await button(page, 'Resume Survey.mov').click();
    expect((await readFile(await restarted.path())).equals(THREE_CHUNKS)).toBe(true);
    expect(gate.passed()).toEqual([1, 2]);
});

test('a lock ends the queue, and the next person finds nothing of it', async ({ page, company, stack }) => {
    const ann = await company.addUser('ann');
    const gate = gateChunks(stack);
    await signIn(page, ann);
    await uploadFiles(page, [await onDisk('Survey.mov', THREE_CHUNKS)]);
    await openTransfers(page);
    await expect(row(page, 'Survey.mov')).toContainText('8.3 MB of 16.7 MB');

    await company.admin.call('lockUser', { userId: ann.id });
    await expect(page.getByText('Account locked by administrator')).toBeVisible();
    gate.open();
    await submitSignIn(page, company.admin.login);
    await expect(page.getByLabel('Company ID')).toHaveCount(0);
    await page.goto('/transfers');
    await expect(page.getByText('No transfers on this device')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Survey.mov');
    expect(gate.passed()).toEqual([]);
});
