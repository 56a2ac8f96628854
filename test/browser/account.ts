import type { Locator, Page } from '@playwright/test';

export const home = (page: Page) => page.getByRole('navigation', { name: 'Main' });

export const press = (within: Page | Locator, name: string | RegExp) =>
    within.getByRole('button', { name, exact: true }).click();

export async function enterCode(within: Page | Locator, code: string, button: string) {
    await within.getByLabel('Authenticator code').fill(code);
    await press(within, button);
}

export async function changePassword(page: Page, current: string, next: string) {
    await page.getByLabel('Current password', { exact: true }).fill(current);
    await page.getByLabel('New password', { exact: true }).fill(next);
    await page.getByLabel('Repeat new password').fill(next);
    await press(page, 'Change password');
}
