import { DAY_MS } from '@stowgate/shared';

import { upload } from '../support/files';
import { bodyOf, share } from '../support/links';
import { button, downloadFrom, entry, openEntry, pressInDialog } from './fileSteps';
import { checkScreen, DESKTOP, expect, openTab, signIn, test } from './fixtures';

test('check 4: the third download of a link limited to 2 is refused, and the link is exhausted', async ({
    page,
    newPage,
    company,
}) => {
    const ann = await company.addUser('ann');
    const file = { name: 'Offer.txt', content: Buffer.from('Our best offer') };
    await upload(ann, ann.myBoxId, file.name, file.content);
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await signIn(page, ann);
    await openTab(page, 'Links');
    await expect(page.getByText("You haven't shared any links")).toBeVisible();
    await button(page, 'Open My Box').click();

    await openEntry(page, file.name);
    await button(page, 'Create Link').click();
    await expect(page.getByLabel('Expiry in days')).toHaveValue('7');
    await page.getByLabel('Maximum downloads').fill('1000');
    await button(page, 'Create Link').click();
    await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 999');
    await checkScreen(page, 'links-create');
    await page.getByLabel('Maximum downloads').fill('2');
    await button(page, 'Create Link').click();
    await button(page, 'Copy').click();
    await expect(page.getByText('Link copied')).toBeVisible();
    const url = await page.evaluate(() => navigator.clipboard.readText());
    await expect(page.getByText(url)).toBeVisible();
    await checkScreen(page, 'links-result');

    const recipient = await newPage();
    await recipient.goto(url);
    await expect(page.getByText(await recipient.locator('time').innerText(), { exact: true })).toBeVisible();
    await checkScreen(recipient, 'link-page');
    for (const downloadsLeft of ['1', '0']) {
        expect(await downloadFrom(recipient, () => button(recipient, 'Download').dblclick())).toEqual(file);
        await expect(recipient.getByRole('definition').last()).toHaveText(downloadsLeft);
    }
    await button(recipient, 'Download').click();
    await expect(recipient.getByRole('heading')).toHaveText('This link has reached its download limit');

    await button(page, 'Done').click();
    await expect(button(page, 'Download')).toBeVisible();
    await button(page, 'Back').click();
    await openTab(page, 'Links');
    await expect(entry(page, file.name)).toContainText(/2 of 2 downloads.*Exhausted.*Delivered/);

    const adminPage = await newPage({ viewport: DESKTOP });
    await signIn(adminPage, company.admin);
    await openTab(adminPage, 'Link History');
    await expect(adminPage.getByTestId('stowgate.table.row')).toContainText(
        /Offer.txt.*Ann.*2 of 2 downloads.*Exhausted/,
    );
    await adminPage.getByText(file.name).click();
    await expect(adminPage.getByText('Delivered', { exact: true })).toHaveCount(2);
});

test('the sender sees which links no longer serve and how far each download got, and revokes one', async ({
    page,
    stack,
    company,
}) => {
    const ann = await company.addUser('ann');
    stack.clock.advance(-2 * DAY_MS);
    await share(stack, ann, { name: 'Old price list.xlsx', days: 1 });
    stack.clock.reset();
    const trashed = await share(stack, ann, { name: 'Draft.docx' });
    await ann.call('trashEntries', { items: [{ kind: 'file', id: trashed.fileId }] });
    const name = 'Tender_for_the_northern_distribution_centre_final_signed_with_all_annexes_v12.pdf';
    const link = await share(stack, ann, { name, maxDownloads: 5 });
    await bodyOf(fetch(await link.grant()));
    await bodyOf(fetch(await link.grant(), { headers: { range: 'bytes=0-99' } }));

    await signIn(page, ann);
    await openTab(page, 'Links');
    await expect(entry(page, 'Old price list.xlsx').getByText('Expired', { exact: true })).toBeVisible();
    await expect(button(page, 'Revoke Old price list.xlsx')).toHaveCount(0);
    await expect(entry(page, 'Draft.docx')).toContainText('Stopped');
    await checkScreen(page, 'links-list');

    await openEntry(page, name);
    await expect(page.getByText('Delivered', { exact: true })).toBeVisible();
    await expect(page.getByText('Stopped at 10%')).toBeVisible();
    await checkScreen(page, 'links-detail');
    await button(page, `Revoke ${name}`).click();
    await pressInDialog(page, 'Revoke');
    await expect(page.getByText('Link revoked')).toBeVisible();
    await expect(button(page, `Revoke ${name}`)).toHaveCount(0);
    expect((await fetch(link.url)).status).toBe(410);
});
