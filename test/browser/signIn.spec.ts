import type { Page } from '@playwright/test';
import { DAY_MS, DEVICE_POLL_MS } from '@stowgate/shared';

import { nextCode, turnOnSecondFactor } from '../support/authenticator';
import { PASSWORD } from '../support/company';
import { changePassword, enterCode, home, press } from './account';
import { openConsole } from './consoleSteps';
import { entry, pressInDialog } from './fileSteps';
import { checkScreen, expect, signIn, submitSignIn, test } from './fixtures';

async function startSignIn(page: Page, login) {
    await page.goto('/');
    await submitSignIn(page, login);
}

test('the keyboard alone signs in, and the IDs are remembered', async ({ page, company }) => {
    await page.goto('/');
    for (const [label, text] of [
        ['Company ID', company.code],
        ['User ID', 'Admin '],
        ['Password', 'Wrong-horse-41'],
    ]) {
        await expect(page.getByLabel(label)).toBeFocused();
        await page.keyboard.type(`${text}\n`);
    }
    await expect(page.getByRole('alert')).toHaveText(/Wrong company ID, user ID or password/);
    await checkScreen(page, 'sign-in-refused');
    await page.getByLabel('Password').fill(PASSWORD);
    await page.keyboard.press('Enter');

    await press(page, 'Settings');
    await press(page, 'Sign out');
    await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
    await expect(page.getByLabel('Password')).toHaveValue('');
    await expect(page.getByLabel('Company ID')).toHaveValue(company.code);
    await expect(page.getByLabel('User ID')).toHaveValue('admin');
});

test('one code lasts through Device Pending and an expired password', async ({ page, company, stack }) => {
    const ann = await company.addUser('ann');
    const factor = await turnOnSecondFactor(stack, ann);
    await company.admin.call('setPolicy', { deviceMode: 'approval', pwExpiryDays: 30 });
    stack.clock.advance(30 * DAY_MS);
    await page.clock.install();
    await startSignIn(page, ann.login);

    await enterCode(page, '12345', 'Verify');
    await expect(page.getByRole('alert')).toHaveText('That code is wrong or was already used');
    await checkScreen(page, 'sign-in-code');
    await enterCode(page, factor.nextCode(), 'Verify');
    await expect(page.getByText('Pending', { exact: true })).toBeVisible();
    await checkScreen(page, 'sign-in-device-pending');

    const { docs } = await stack.db.devices.where('userId', '==', ann.id).where('state', '==', 'pending').get();
    await company.admin.call('decideDevices', { deviceIds: [docs[0].id], decision: 'approved' });
    await page.clock.fastForward(DEVICE_POLL_MS);
    await expect(page.getByText('Your password has expired')).toBeVisible();
    await changePassword(page, PASSWORD, 'Another-horse-43');
    await expect(home(page)).toBeVisible();
});

test('after a reset, a user chooses a password, is led through set-up and is told of the reset', async ({
    page,
    newPage,
    company,
    stack,
}) => {
    const ann = await company.addUser('ann');
    await company.admin.call('resetPassword', { userId: ann.id, password: 'Reset-horse-44' });
    await company.admin.call('setPolicy', { secondFactor: 'all' });
    await startSignIn(page, { ...ann.login, password: 'Reset-horse-44' });

    await changePassword(page, 'Reset-horse-4', 'Another-horse-43');
    await expect(page.getByRole('alert')).toHaveText('That is not your current password');
    await checkScreen(page, 'sign-in-new-password');
    await changePassword(page, 'Reset-horse-44', 'Another-horse-43');

    const key = await page.getByTestId('stowgate.secondFactor.key').innerText();
    await checkScreen(page, 'sign-in-set-up');
    await enterCode(page, nextCode(stack, key.replace(/\s/g, '')), 'Turn on');
    const [recoveryCode] = (await page.getByTestId('stowgate.secondFactor.codes').innerText()).split('\n');
    await checkScreen(page, 'sign-in-recovery-codes');
    await press(page, 'I have saved them');
    await expect(home(page)).toBeVisible();

    const other = await newPage();
    await startSignIn(other, { ...ann.login, password: 'Another-horse-43' });
    await press(other, 'I have lost my authenticator');
    await other.getByLabel('Recovery code').fill(recoveryCode);
    await press(other, 'Verify');
    await expect(other.getByText('An administrator reset your password on')).toBeVisible();
    await checkScreen(other, 'sign-in-reset-notice');
    await press(other, 'Continue');
    await expect(home(other)).toBeVisible();
});

test('an admin resets a lost second factor, which signs its user out, is told to them and is logged', async ({
    page,
    newPage,
    company,
    stack,
}) => {
    const ann = await company.addUser('ann');
    const factor = await turnOnSecondFactor(stack, ann);
    const phone = await newPage();
    await startSignIn(phone, ann.login);
    await enterCode(phone, factor.nextCode(), 'Verify');
    await expect(home(phone)).toBeVisible();

    await signIn(page, company.admin);
    await openConsole(page, 'Users');
    await entry(page, 'Ann').click();
    await entry(page, 'Reset second factor').click();
    await pressInDialog(page, 'Reset');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(entry(page, 'Reset second factor')).toHaveCount(0);

    await expect(phone.getByText('An administrator reset your second factor. Sign in again')).toBeVisible();
    await submitSignIn(phone, ann.login);
    await expect(phone.getByText('An administrator reset your second factor on')).toBeVisible();
    await press(phone, 'Continue');
    await expect(home(phone)).toBeVisible();

    const { docs } = await stack.db.auditEvents.where('targetId', '==', ann.id).get();
    const resets = docs.map((event) => event.data()).filter(({ action }) => action === 'Reset second factor');
    expect(resets).toMatchObject([{ actorId: company.admin.id }]);
});
