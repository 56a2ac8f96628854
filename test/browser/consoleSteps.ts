import type { Page } from '@playwright/test';

import { entry } from './fileSteps';
import { expect, openTab } from './fixtures';

/** From the tabs of a phone-sized page. */
export async function openConsole(page: Page, section: string) {
    await openTab(page, 'Console');
    await entry(page, section).click();
    await expect(page.getByRole('heading', { name: section, exact: true })).toBeVisible();
}

export const field = (page: Page, name: string) => page.getByLabel(name, { exact: true }).filter({ visible: true });

/** The error under a field. */
export const errorOf = (page: Page, name: string) => field(page, name).locator('../..').getByRole('alert');

/** Covered screens stay in the page, hidden, and hold many of the same words. */
export const shown = (page: Page, text: string | RegExp) =>
    page.getByText(text, { exact: true }).filter({ visible: true });

export async function fillIn(page: Page, values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}
