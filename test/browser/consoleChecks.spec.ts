import type { Page } from '@playwright/test';

import { newDevice } from '../support/company';
import { upload } from '../support/files';
import type { TestStack } from '../support/stack';
import { errorOf, field, fillIn, openConsole, shown } from './consoleSteps';
import { button, entry, pressInDialog } from './fileSteps';
import { checkScreen, DESKTOP, expect, signIn, submitSignIn, test } from './fixtures';

const LOCKED = 'Account locked by administrator';
// Only ever written into a header. The location database places it in London.
const PUBLIC_ADDRESS = '81.2.69.142';

async function loginEvents(stack: TestStack, companyId: string, result: string) {
    const { docs } = await stack.db.loginEvents.where('companyId', '==', companyId).get();
    return docs.map((event) => event.data()).filter((event) => event.result === result);
}

function comeFrom(page: Page, stack: TestStack, address: string) {
    return page.route(`${stack.serverUrl}/*`, (route) =>
        route.continue({ headers: { ...route.request().headers(), 'x-dev-client-address': address } }),
    );
}

function cachedLists(page: Page) {
    return page.evaluate(async () => {
        const resultOf = (request: IDBRequest) =>
            new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = (await resultOf(indexedDB.open('stowgate-lists'))) as IDBDatabase;
        return String(await resultOf(database.transaction('lists').objectStore('lists').getAll()));
    });
}

test('check 2: Emergency Lock reaches a signed-in phone, and a new sign-in is logged as locked', async ({
    page,
    newPage,
    company,
    stack,
}) => {
    const ann = await company.addUser('ann');
    const phone = await newPage();
    await signIn(phone, ann);
    await signIn(page, company.admin);
    await openConsole(page, 'Users');
    await entry(page, 'Ann').click();
    await expect(button(page, 'Revoke Test PC')).toBeVisible();
    await checkScreen(page, 'console-user');

    await button(page, 'Emergency Lock').click();
    await expect(page.getByRole('dialog')).toContainText('Ann (ann)');
    expect((await ann.stored()).status).toBe('active');
    await pressInDialog(page, 'Lock');
    await expect(phone.getByText(LOCKED)).toBeVisible();

    await phone.reload();
    await submitSignIn(phone, ann.login);
    await expect.poll(() => loginEvents(stack, company.id, 'locked')).toMatchObject([{ userId: ann.id }]);
    await expect(phone.getByText(LOCKED)).toBeVisible();

    await button(page, 'Unlock').click();
    await pressInDialog(page, 'Unlock');
    await expect(button(page, 'Emergency Lock')).toBeVisible();
    await submitSignIn(phone, ann.login);
    await expect(phone.getByRole('heading', { name: 'My Box' })).toBeVisible();

    await entry(page, 'Login History').click();
    await expect(shown(page, 'Locked')).toHaveCount(1);
});

test('an app that was closed during the lock shows the message, and wipes, when next opened', async ({
    page,
    context,
    company,
}) => {
    const ann = await company.addUser('ann');
    await upload(ann, ann.myBoxId, 'salaries.txt', 'secret');
    await signIn(page, ann);
    await expect(entry(page, 'salaries.txt')).toBeVisible();
    await expect.poll(() => cachedLists(page)).toContain('salaries.txt');
    await page.close();

    await company.admin.call('lockUser', { userId: ann.id });
    const reopened = await context.newPage();
    await reopened.goto('/');
    await expect(reopened.getByText(LOCKED)).toBeVisible();
    await expect.poll(() => cachedLists(reopened)).toBe('');
});

test('check 6: under enforcement a sign-in from another address is refused, and logged with its city', async ({
    page,
    newPage,
    company,
    stack,
}) => {
    const ann = await company.addUser('ann');
    await stack.post('signIn', { ...ann.login, device: ann.device }, { from: PUBLIC_ADDRESS });
    await comeFrom(page, stack, '203.0.113.10');
    await signIn(page, company.admin);
    await openConsole(page, 'Security');

    await button(page, 'Add site').click();
    await fillIn(page, { Name: 'Head office', 'CIDR ranges': '203.0.113.0/24, 203.0.113.300' });
    await button(page, 'Create site').click();
    await expect(errorOf(page, 'CIDR ranges')).toContainText('"203.0.113.300" is not an address');
    await expect(field(page, 'CIDR ranges')).toHaveValue('203.0.113.0/24, 203.0.113.300');
    await expect(button(page, 'Add my address, 203.0.113.10')).toBeVisible();
    await checkScreen(page, 'console-site');
    await fillIn(page, { 'CIDR ranges': '203.0.113.0/24' });
    await button(page, 'Create site').click();

    const enforcement = page.getByRole('switch', { name: 'Enforce registered networks only' });
    await enforcement.click();
    await expect(page.getByRole('dialog')).toContainText('Your address is 203.0.113.10, in Head office.');
    await expect(page.getByRole('dialog')).toContainText(`${PUBLIC_ADDRESS} · London`);
    await checkScreen(page, 'console-preview');
    await pressInDialog(page, 'Enforce');
    await expect(enforcement).toBeChecked();

    const away = await newPage();
    await comeFrom(away, stack, PUBLIC_ADDRESS);
    await away.goto('/');
    await submitSignIn(away, ann.login);
    await expect(away.getByText('Your company does not allow access from this network')).toBeVisible();
    expect(await loginEvents(stack, company.id, 'network_denied')).toMatchObject([
        { loginIdTried: 'ann', ip: PUBLIC_ADDRESS, siteName: null, location: expect.stringContaining('London') },
    ]);

    await button(page, 'Back').click();
    await entry(page, 'Login History').click();
    await page.setViewportSize(DESKTOP);
    const row = page.getByTestId('stowgate.table.row').filter({ hasText: 'Network denied' });
    await expect(row).toContainText(PUBLIC_ADDRESS);
    await expect(row).toContainText('London');
});

test('check 7: a new phone waits on Device Pending, and signs in once an admin approves it', async ({
    page,
    newPage,
    company,
    stack,
}) => {
    const ann = await company.addUser('ann');
    await signIn(page, company.admin);
    await openConsole(page, 'Security');
    await page.getByRole('radio', { name: 'Approval required' }).click();
    await pressInDialog(page, 'Require approval');
    await expect(page.getByRole('radio', { name: 'Approval required' })).toBeChecked();

    const phone = await newPage();
    await phone.goto('/');
    await submitSignIn(phone, ann.login);
    await expect(phone.getByRole('heading', { name: 'Device Pending' })).toBeVisible();
    await expect(shown(page, /^Ann \(ann\)/)).toBeVisible();
    await checkScreen(page, 'console-security');
    await page.getByRole('button', { name: /^Approve / }).click();
    await expect(shown(page, 'No pending requests')).toBeVisible();
    // The phone's own poll may get there before Retry is pressed.
    await expect(async () => {
        if (await button(phone, 'Retry').isVisible()) await button(phone, 'Retry').click({ timeout: 2_000 });
        await expect(phone.getByRole('heading', { name: 'My Box' })).toBeVisible();
    }).toPass();

    await test.step('many requests are decided at once', async () => {
        const devices = ['Galaxy S26', 'Pixel 10', 'Unknown tablet'].map((name) =>
            newDevice({ name, type: 'android' }),
        );
        const ask = async (device) => (await stack.post('signIn', { ...ann.login, device })).status;
        for (const device of devices) await ask(device);
        await button(page, 'Review all 3 requests').click();
        await page.getByRole('checkbox', { name: /Unknown tablet/ }).click();
        await checkScreen(page, 'console-requests');
        await button(page, 'Reject').click();
        await expect(page.getByRole('checkbox')).toHaveCount(2);
        await button(page, 'Select all').click();
        await button(page, 'Approve').click();
        await expect(shown(page, 'No pending requests')).toBeVisible();
        expect([await ask(devices[0]), await ask(devices[1]), await ask(devices[2])]).toEqual([200, 200, 403]);
    });
});
