import { checkScreen, DESKTOP, expect, openTab, signIn, test } from './fixtures';

test('a session and its address survive a reload, and Back returns to the last tab', async ({ page, company }) => {
    await page.goto('/');
    await expect(page.getByLabel('Company ID')).toBeVisible();
    await checkScreen(page, 'shell-sign-in');
    await signIn(page, company.admin);
    await expect(page.getByText('No files yet — upload your first file')).toBeVisible();
    await checkScreen(page, 'shell-home');

    await openTab(page, 'Console');
    await expect(page).toHaveURL(/\/console$/);
    await page.goBack();
    await expect(page.getByRole('heading', { name: 'My Box' })).toBeVisible();

    await page.setViewportSize(DESKTOP);
    await page.getByRole('button', { name: 'Settings' }).click();
    await expect(page).toHaveURL(/\/settings$/);
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await openTab(page, 'Console');
    await expect(page.getByRole('heading', { name: 'Console' })).toBeVisible();
});

test('only an admin has the Console tab', async ({ page, company }) => {
    await signIn(page, await company.addUser('ann'));
    await expect(page.getByRole('tab', { name: 'My Box' })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Console' })).toHaveCount(0);
});
