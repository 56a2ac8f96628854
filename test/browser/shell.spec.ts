import { upload } from '../support/files';
import { button, openEntry } from './fileSteps';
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
    await checkScreen(page, 'console-menu');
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

test('on a desktop the keyboard works every kind of control', async ({ page, company }) => {
    await page.setViewportSize(DESKTOP);
    await signIn(page, company.admin);

    await button(page, 'New Folder').press('Space');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(button(page, 'New Folder')).toBeFocused();
    await page.keyboard.press('Enter');
    await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Won\n');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.getByRole('checkbox', { name: 'Select Won' }).press('Space');
    await button(page, 'Stop selecting').press('Enter');
    await openEntry(page, 'Won');
    await page.getByRole('link', { name: 'My Box' }).press('Enter');
    await expect(page.getByRole('heading', { name: 'My Box' })).toBeVisible();

    await page.getByRole('tab', { name: 'Dashboard' }).press('Space');
    await page.getByRole('radio', { name: '30 d' }).press('Space');
    await expect(page.getByRole('radio', { name: '30 d' })).toBeChecked();
    await expect(button(page, 'Back')).toHaveCount(0);
    await page.getByRole('button', { name: /^Sign-ins: / }).press('Enter');
    await expect(button(page, 'Back')).toBeVisible();

    await page.getByRole('tab', { name: 'Groups' }).press('Enter');
    await button(page, 'New group').press('Enter');
    const linkCreation = page.getByRole('switch', { name: 'Link creation' });
    for (const key of ['Space', 'Enter']) {
        const wasOn = await linkCreation.isChecked();
        await linkCreation.press(key);
        await expect(linkCreation).toBeChecked({ checked: !wasOn });
    }
});

test("the browser's Back retraces the side bar, and the app's Back leads up from an address", async ({
    page,
    company,
}) => {
    const heading = (name: string) => page.getByRole('heading', { name, exact: true });
    await page.setViewportSize(DESKTOP);
    await signIn(page, company.admin);
    for (const name of ['Shared', 'Users', 'Groups', 'Security']) {
        await openTab(page, name);
        await expect(page).toHaveURL(new RegExp(`/${name}$`, 'i'));
    }
    await page.getByLabel('Minimum password length').fill('12');
    await openTab(page, 'Users');
    await button(page, 'Discard').click();
    await expect(page).toHaveURL('/console/users');
    for (const name of ['Security', 'Groups', 'Users', 'Shared']) {
        await page.goBack();
        await expect(heading(name)).toBeVisible();
    }

    await page.goto(`/console/users/${company.admin.id}/edit`);
    await expect(heading('Edit user')).toBeVisible();
    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Users');
    await checkScreen(page, 'console-edit-user');
    await button(page, 'Back').click();
    await expect(heading('Users')).toBeVisible();
    await expect(page).toHaveURL('/console/users');
});

test('an address inside a shared folder opens under Shared, and a guest has no tab bar', async ({
    page,
    newPage,
    company,
}) => {
    const [ann, gil] = await Promise.all([company.addUser('ann'), company.addUser('gil', { role: 'guest' })]);
    const folderId = await company.addSharedFolder('Plans', [[ann, 'upload']]);
    const { fileId } = await upload(ann, folderId, 'Roof.txt', 'slate');
    await page.setViewportSize(DESKTOP);
    await signIn(page, ann);

    for (const address of [`/files/${fileId}`, `/folders/${folderId}`]) {
        await page.goto(address);
        await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Shared');
        await expect(page).toHaveURL(address);
    }
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/shared');

    const guest = await newPage();
    await signIn(guest, gil);
    await expect(guest.getByRole('heading', { name: 'Shared' })).toBeVisible();
    await expect(guest.getByRole('tab')).toHaveCount(0);
});

test('only an admin has the Console, even by its address', async ({ page, company }) => {
    await signIn(page, await company.addUser('ann'));
    await page.goto('/console/users');
    await expect(page.getByRole('heading', { name: 'My Box' })).toBeVisible();
    await expect(page).toHaveURL('/');
    await expect(page.getByRole('tab', { name: 'Console' })).toHaveCount(0);
});
