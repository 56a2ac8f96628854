import { randomUUID } from 'node:crypto';

import { errorOf, field, fillIn, openConsole, shown } from './consoleSteps';
import { button, entry, pressInDialog } from './fileSteps';
import { checkScreen, DESKTOP, expect, openTab, signIn, test } from './fixtures';

test('an admin sets up an empty company', async ({ page, company, stack }) => {
    const stored = async (collection: string) =>
        (await stack.db[collection].where('companyId', '==', company.id).get()).docs.map((item) => item.data());
    await signIn(page, company.admin);

    await test.step('a group', async () => {
        await openConsole(page, 'Groups');
        await button(page, 'Create the first group').click();
        await fillIn(page, { Name: 'Sales' });
        await page.getByRole('switch', { name: 'Folder creation' }).click();
        await button(page, 'Create group').click();
        await expect(entry(page, 'Sales')).toContainText('0 members · Can create links');
        await checkScreen(page, 'console-groups');
        await button(page, 'Back').click();
    });

    await test.step('an employee, with each mistake named beside its field and nothing typed lost', async () => {
        await openConsole(page, 'Users');
        await button(page, 'New user').click();
        await expect(shown(page, 'Cannot create links, or folders in shared folders')).toBeVisible();
        const typed = { 'User ID': 'Admin', Name: 'Ann Lee', 'E-mail': 'ann@acme.example', 'Quota (GB)': '2.5' };
        await fillIn(page, { ...typed, 'Initial password': 'abc' });
        await button(page, 'Group: No group').click();
        await pressInDialog(page, 'Sales');
        await button(page, 'Create user').click();
        await expect(errorOf(page, 'Initial password')).toHaveText('At least 10 characters');
        await button(page, 'Generate').click();
        await button(page, 'Create user').click();
        await expect(errorOf(page, 'User ID')).toHaveText('That user ID is already in use');
        await expect(field(page, 'User ID')).toBeFocused();
        await checkScreen(page, 'console-new-user');

        await button(page, 'Back').click();
        await pressInDialog(page, 'Keep editing');
        for (const [name, value] of Object.entries(typed)) await expect(field(page, name)).toHaveValue(value);
        await fillIn(page, { 'User ID': 'ann' });
        await button(page, 'Create user').click();
        await expect(entry(page, 'Ann Lee')).toContainText('ann · Sales');
    });

    await test.step('a guest', async () => {
        await button(page, 'New user').click();
        await fillIn(page, { 'User ID': 'gil', Name: 'Gil Guest', 'E-mail': 'gil@partner.example' });
        await button(page, 'Generate').click();
        await page.getByRole('radio', { name: 'Guest' }).click();
        await button(page, 'Create user').click();
        await expect(errorOf(page, 'Last day of access')).toContainText('Choose the last day');
        await fillIn(page, { 'Last day of access': '2099-03-31' });
        await button(page, 'Create user').click();
        await expect(entry(page, 'Gil Guest')).toBeVisible();
        expect(await stored('users')).toEqual(
            expect.arrayContaining([
                expect.objectContaining({ loginId: 'ann', quotaBytes: 2_500_000_000 }),
                expect.objectContaining({ role: 'guest', accessEndsAt: new Date('2099-03-31T23:59:59.999') }),
            ]),
        );
        await button(page, 'Back').click();
    });

    await test.step('a shared folder', async () => {
        await openConsole(page, 'Shared Folders');
        await button(page, 'Create the first shared folder').click();
        await fillIn(page, { Name: 'Contracts' });
        await button(page, 'Add members').click();
        await page.getByRole('checkbox', { name: /Sales/ }).click();
        await page.getByRole('checkbox', { name: /Gil Guest/ }).click();
        await page.getByRole('radio', { name: 'Upload' }).click();
        await checkScreen(page, 'console-add-members');
        await pressInDialog(page, 'Add 2');
        await button(page, 'Right of Gil Guest: Upload').click();
        await pressInDialog(page, 'Download');
        await checkScreen(page, 'console-folder');
        await button(page, 'Create shared folder').click();
        await expect(entry(page, 'Contracts')).toContainText('1 group, 1 user');
        await checkScreen(page, 'console-folders');
        const grants = (await stored('folderAccess')).map(({ principalType, right }) => `${principalType} ${right}`);
        expect(grants.sort()).toEqual(['group upload', 'user download']);
        await button(page, 'Back').click();
    });

    await test.step('the policy', async () => {
        await openConsole(page, 'Security');
        await fillIn(page, { 'Minimum password length': '7', 'Password expiry (days)': '90' });
        await page.getByRole('switch', { name: 'Allow remote PC access' }).click();
        await page.getByRole('switch', { name: 'Block screenshots' }).click();
        await button(page, 'Second factor: Optional').click();
        await pressInDialog(page, 'Required of admins');
        await expect(page.getByText('Require a second factor of admins only?')).toBeVisible();
        await pressInDialog(page, 'Require it');
        await button(page, 'Longest idle time: Each user chooses').click();
        await pressInDialog(page, '1 hour');
        await button(page, 'Save password policy').click();
        await expect(errorOf(page, 'Minimum password length')).toHaveText('Enter a whole number from 8 to 64');
        await fillIn(page, { 'Minimum password length': '12' });
        await button(page, 'Save password policy').click();
        await expect
            .poll(async () => (await stack.db.companies.doc(company.id).get()).data())
            .toMatchObject({
                pwMinLen: 12,
                pwExpiryDays: 90,
                remoteAccess: false,
                blockScreenshots: true,
                secondFactor: 'admins',
                idleMinutes: 60,
            });
    });
});

test('on a desktop an admin finds one of 500 users, edits and removes things, and can do none of it offline', async ({
    page,
    context,
    company,
    stack,
}) => {
    const ann = await company.addUser('ann', {
        name: 'Zoë Annabella Montgomery-Featherstonehaugh of the Northern Office',
    });
    // As version 1.0 stored them.
    const { sortKey: _sortKey, searchKeys: _searchKeys, ...template } = await ann.stored();
    const batch = stack.db.firestore.batch();
    for (let number = 1; number <= 498; number += 1) {
        const id = randomUUID();
        batch.create(stack.db.users.doc(id), {
            ...template,
            id,
            loginId: `p${number}`,
            name: `Person ${number}`,
            email: `p${number}@acme.example`,
        });
    }
    await batch.commit();
    const groupId = await company.addGroup({ name: 'Temps' });
    const folderId = await company.addSharedFolder('Rota', [
        [groupId, 'view'],
        [ann, 'upload'],
    ]);
    await page.setViewportSize(DESKTOP);
    await signIn(page, company.admin);

    await openTab(page, 'Users');
    await expect(shown(page, '500 users')).toBeVisible();
    await checkScreen(page, 'console-users');
    await entry(page, 'Ada Admin').click();
    await button(page, 'Edit').click();
    await page.getByRole('radio', { name: 'User' }).click();
    await button(page, 'Save').click();
    await expect(shown(page, 'You are the only admin. Make someone else an admin first')).toBeVisible();
    await button(page, 'Back').click();
    await pressInDialog(page, 'Discard');
    await button(page, 'Back').click();

    await page.getByRole('searchbox').fill('zoe mont');
    await expect(shown(page, '1 of 500 users')).toBeVisible();
    await entry(page, ann.name).click();
    await button(page, 'Revoke Test PC').click();
    await pressInDialog(page, 'Revoke');
    await expect(button(page, 'Approve Test PC')).toBeVisible();
    await entry(page, 'Reset password').click();
    await pressInDialog(page, 'Generate');
    await checkScreen(page, 'console-reset');
    await pressInDialog(page, 'Reset');
    await expect(shown(page, 'Must be changed at the next sign-in')).toBeVisible();

    await test.step("an edit undoes nothing of another admin's", async () => {
        await button(page, 'Edit').click();
        await page.reload();
        await fillIn(page, { 'Quota (GB)': '20' });
        await company.admin.call('updateUser', { userId: ann.id, email: 'zoe@acme.example' });
        await expect(field(page, 'E-mail')).toHaveValue('zoe@acme.example');
        await field(page, 'Quota (GB)').press('Enter');
        await expect(shown(page, 'User saved')).toBeVisible();
        expect(await ann.stored()).toMatchObject({ quotaBytes: 20_000_000_000, email: 'zoe@acme.example' });

        await openTab(page, 'Shared Folders');
        await entry(page, 'Rota').click();
        await button(page, 'Right of Temps: View').click();
        await pressInDialog(page, 'Upload');
        await company.addSharedFolder('Shifts', [[groupId, 'view']], folderId);
        await expect(field(page, 'Name')).toHaveValue('Shifts');
        await button(page, 'Save').click();
        await expect(page.getByRole('row', { name: 'Shifts' }).getByText('1 group', { exact: true })).toBeVisible();
    });

    await test.step('a removal says what it affects', async () => {
        await openTab(page, 'Groups');
        await entry(page, 'Temps').click();
        await expect(entry(page, 'Shifts')).toContainText('Upload');
        await checkScreen(page, 'console-group');
        await button(page, 'Remove group').click();
        await expect(page.getByRole('dialog')).toContainText('It leaves the member list of Shifts. No file is lost.');
        await pressInDialog(page, 'Remove');
        await entry(page, 'Staff').click();
        await button(page, 'Remove group').click();
        await expect(page.getByRole('dialog')).toContainText('Move its 499 members to another group first');
        await pressInDialog(page, 'Close');
    });

    await context.route(`${stack.serverUrl}/*`, (route) => route.abort());
    await button(page, 'Save').click();
    await expect(shown(page, 'Offline')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
    await expect(button(page, 'Remove group')).toBeDisabled();
    await openTab(page, 'Security');
    await expect(page.getByRole('switch', { name: 'Block screenshots' })).toBeDisabled();
});
