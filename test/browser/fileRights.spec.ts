import { createFolderMaker, restoreEntries, trashEntries } from '@stowgate/client';

import { upload } from '../support/files';
import { button, chooseFromRowMenu, entry, openEntry, openRowMenu, pressInDialog } from './fileSteps';
import { checkScreen, expect, openTab, signIn, test } from './fixtures';

test('check 3: with link creation off there is no Create Link button, and the call gives 403', async ({
    page,
    company,
    stack,
}) => {
    const groupId = await company.addGroup({ name: 'Temps', canCreateLink: false });
    const ann = await company.addUser('ann', { groupId });
    const { fileId } = await upload(ann, ann.myBoxId, 'notes.txt', 'some notes');
    await signIn(page, ann);
    await openRowMenu(page, 'notes.txt');
    await expect(button(page, 'Download')).toBeVisible();
    await expect(button(page, 'Create Link')).toHaveCount(0);
    await button(page, 'Close').click();
    await openEntry(page, 'notes.txt');
    await expect(button(page, 'Download')).toBeVisible();
    await expect(button(page, 'Create Link')).toHaveCount(0);

    const reply = await stack.post('createLink', { fileId }, { idToken: await ann.idToken() });
    expect(reply).toMatchObject({ status: 403, refusal: { code: 'forbidden' } });

    await company.addGroup({ groupId, name: 'Temps', canCreateLink: true });
    await expect(button(page, 'Create Link')).toBeVisible();
});

test('check 8: the view right shows the list, and hides Download and Upload', async ({ page, company }) => {
    const ann = await company.addUser('ann');
    const folderId = await company.addSharedFolder('Finance', [
        [ann, 'view'],
        [company.admin, 'upload'],
    ]);
    await upload(company.admin, folderId, 'budget.pdf', 'figures');
    await signIn(page, ann);
    await openTab(page, 'Shared');
    await expect(entry(page, 'Finance')).toContainText('View only');
    await checkScreen(page, 'files-shared');
    await openEntry(page, 'Finance');

    const forbidden = page.getByRole('button', { name: /^(Download|Upload|New Folder|Create Link|More|Actions for)/ });
    await expect(entry(page, 'budget.pdf')).toContainText('Ada Admin');
    await expect(forbidden).toHaveCount(0);
    await expect(page.getByRole('progressbar', { name: 'Space used' })).toHaveCount(0);
    await openEntry(page, 'budget.pdf');
    await expect(page.getByText('You can see this file, but not open it')).toBeVisible();
    await expect(forbidden).toHaveCount(0);
});

test('an open folder follows rights, group toggles and deletions as they happen', async ({ page, company }) => {
    const bob = await company.addUser('bob');
    const groupId = await company.addGroup({ name: 'Sales', canCreateFolder: false });
    const ann = await company.addUser('ann', { groupId });
    const rootId = await company.addSharedFolder('Deals', [[bob, 'upload']]);
    const grant = (...members) => company.addSharedFolder('Deals', [[bob, 'upload'], ...members], rootId);
    const folderAt = createFolderMaker(bob.client);
    await upload(bob, await folderAt(rootId, ['2027', 'March']), 'offer.txt', 'terms');
    await signIn(page, ann);
    await openTab(page, 'Shared');
    await expect(page.getByText('No folders are shared with you yet')).toBeVisible();

    await grant([ann, 'view'], [groupId, 'upload']);
    for (const name of ['Deals', '2027', 'March']) await openEntry(page, name);
    await expect(page.getByRole('navigation', { name: 'Breadcrumbs' })).toHaveText(/Shared.*Deals.*2027.*March/);
    await expect(button(page, 'Upload')).toBeVisible();
    await expect(button(page, 'New Folder')).toHaveCount(0);
    await company.addGroup({ groupId, name: 'Sales', canCreateFolder: true });
    await expect(button(page, 'New Folder')).toBeVisible();

    await chooseFromRowMenu(page, 'offer.txt', 'Rename');
    await page.getByRole('textbox', { name: 'Name' }).fill('final.txt');
    await grant([ann, 'download']);
    const refreshing = page.waitForRequest((request) => request.postData()?.includes('folderAccess'));
    await pressInDialog(page, 'Rename');
    await expect(page.getByText("You don't have permission to do that")).toBeVisible();
    await refreshing;
    await pressInDialog(page, 'Cancel');
    await expect(button(page, 'Upload')).toHaveCount(0);
    await openRowMenu(page, 'offer.txt');
    const offered = page.getByRole('dialog').getByRole('button').filter({ hasText: /\w/ });
    await expect(offered).toHaveText([/Download/, /Create Link/, /Copy/]);
    await button(page, 'Close').click();

    const year = [{ kind: 'folder' as const, id: await folderAt(rootId, ['2027']) }];
    await trashEntries(bob.client, year);
    await expect(page.getByRole('alert')).toHaveText('This folder has been deleted');
    await restoreEntries(bob.client, year);
    await expect(entry(page, 'offer.txt')).toBeVisible();
    await grant();
    await expect(page.getByRole('alert')).toHaveText('You no longer have access to this folder');
    await expect(entry(page, 'offer.txt')).toHaveCount(0);
    await grant([ann, 'view']);
    await expect(entry(page, 'offer.txt')).toBeVisible();
    await page.reload();
    await openEntry(page, 'offer.txt');
    await expect(page.getByText('Deals / 2027 / March')).toBeVisible();
    await company.addSharedFolder('Closed deals', [], rootId);
    await expect(page.getByRole('alert')).toHaveText(/no longer have access to this file|This file is not available/);
});
