import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

export const button = (scope: Page | Locator, name: string) => scope.getByRole('button', { name, exact: true });

/** A pressable row that holds this exact text, such as a file's name. */
export function entry(scope: Page | Locator, name: string) {
    const page = 'page' in scope ? scope.page() : scope;
    return scope.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

export const openEntry = (page: Page, name: string) => entry(page, name).click();

export const pressInDialog = (page: Page, name: string) => entry(page.getByRole('dialog'), name).click();

export const openRowMenu = (page: Page, name: string) => button(page, `Actions for ${name}`).click();

export async function chooseFromRowMenu(page: Page, name: string, action: string) {
    await openRowMenu(page, name);
    await pressInDialog(page, action);
}

/** Picks files for the open folder, by their paths or as names with contents. It does not wait for them to arrive. */
export async function uploadFiles(page: Page, files: string[] | Record<string, string | Uint8Array>) {
    const choosing = page.waitForEvent('filechooser');
    await button(page, 'Upload').click();
    const inMemory = ([name, content]) => ({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
    });
    await (await choosing).setFiles(Array.isArray(files) ? files : Object.entries(files).map(inMemory));
}

/** What the browser saves after `start`. */
export async function downloadFrom(page: Page, start: () => Promise<unknown>) {
    const [download] = await Promise.all([page.waitForEvent('download'), start()]);
    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
