import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@stowgate/shared';

import { nextCode } from '../support/authenticator';
import { newDevice, PASSWORD } from '../support/company';
import { changePassword, enterCode, home, press } from './account';
import { downloadFrom, uploadFiles } from './fileSteps';
import { checkScreen, expect, signIn, test } from './fixtures';

const signInForm = (page: Page) => page.getByRole('button', { name: 'Sign in', exact: true });

/** Only the date jumps, so that no request times out. The app's own checks run before and after it. */
async function idleFor(page: Page, minutes: number) {
    await page.clock.runFor(2_000);
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * MINUTE_MS);
    await page.clock.runFor(2_000);
}

test('check 9: a short password and the previous one are both rejected, with the rule shown', async ({
    page,
    company,
}) => {
    await company.admin.call('setPolicy', { pwMinLen: 10, pwHistory: 3 });
    const ann = await company.addUser('ann');
    await signIn(page, ann);
    await press(page, 'Settings');
    await press(page, /^Change Password/);
    await changePassword(page, PASSWORD, 'Another-horse-43');
    await expect(page.getByText('Password changed')).toBeVisible();
    await expect.poll(() => ann.client.session.get().reason?.message).toBe('Your password was changed. Sign in again');
    const { pwChangedAt } = await ann.stored();

    await press(page, /^Change Password/);
    await changePassword(page, 'Another-horse-43', 'abc');
    await expect(page.getByRole('alert').getByText('At least 10 characters')).toBeVisible();
    await expect(page.getByRole('listitem', { name: 'At least 10 characters: not met' })).toBeVisible();

    await changePassword(page, 'Another-horse-43', PASSWORD);
    await expect(page.getByRole('listitem', { name: 'At least 10 characters: met' })).toBeVisible();
    await expect(page.getByRole('alert').getByText('Must differ from the last 3 passwords')).toBeVisible();
    await checkScreen(page, 'settings-password');
    expect(await ann.stored()).toMatchObject({ pwChangedAt });
});

test('a user turns a second factor on, renews its recovery codes and turns it off', async ({
    page,
    company,
    stack,
}) => {
    await signIn(page, company.admin);
    await page.goto('/settings/second-factor');
    const dialog = page.getByRole('dialog');
    const password = dialog.getByLabel('Password', { exact: true });
    await press(page, 'Set up');
    await password.fill(PASSWORD);
    await press(dialog, 'Continue');
    const secret = (await page.getByTestId('stowgate.secondFactor.key').innerText()).replace(/\s/g, '');
    await enterCode(page, nextCode(stack, secret), 'Turn on');

    const codes = page.getByTestId('stowgate.secondFactor.codes');
    const firstCodes = await codes.innerText();
    const saved = await downloadFrom(page, () => press(page, 'Save as file'));
    expect(String(saved.content)).toBe(`${firstCodes}\n`);
    await press(page, 'I have saved them');
    await expect(page.getByText('10 codes left')).toBeVisible();
    await checkScreen(page, 'settings-second-factor');

    await press(page, /^New recovery codes/);
    await password.fill(PASSWORD);
    await enterCode(dialog, nextCode(stack, secret), 'Make new codes');
    expect(await codes.innerText()).not.toBe(firstCodes);
    await press(page, 'I have saved them');

    await press(page, 'Turn off');
    await password.fill('Wrong-horse-41');
    await enterCode(dialog, nextCode(stack, secret), 'Turn off');
    await expect(dialog.getByRole('alert')).toHaveText('That is not your current password');
    await checkScreen(page, 'settings-second-factor-proof');
    await password.fill(PASSWORD);
    await press(dialog, 'Turn off');
    await expect(page.getByRole('button', { name: 'Set up' })).toBeVisible();
});

test('a user reads their sign-ins, and signs out one device and then all', async ({ page, company, stack }) => {
    const ann = await company.addUser('ann', { name: 'Annabelle Featherstonehaugh-Cholmondeley of Little Snoring' });
    const phone = newDevice({ name: 'Samsung Galaxy Z Fold 6 Enterprise Edition', type: 'android' });
    for (const password of ['Wrong-horse-41', PASSWORD]) {
        await stack.post('signIn', { ...ann.login, password, device: phone }, { from: '81.2.69.160' });
    }
    await signIn(page, ann);
    await press(page, 'Settings');
    await expect(page.getByText('ann@acme.example')).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Space used' })).toBeVisible();
    await checkScreen(page, 'settings');
    await press(page, /^About and credits Version \d/);
    await expect(page.getByText('IP Geolocation by DB-IP')).toBeVisible();
    await checkScreen(page, 'settings-about');
    await press(page, 'Back');

    await press(page, /^Recent Sign-ins/);
    await expect(page.getByText('Wrong password')).toBeVisible();
    await expect(page.getByText('London, United Kingdom · 81.2.69.160')).toHaveCount(2);
    await checkScreen(page, 'settings-sign-ins');
    await press(page, 'Back');

    await press(page, /^My Devices/);
    await press(page, 'Sign out Test PC');
    await press(page.getByRole('dialog'), 'Sign out');
    await expect(page.getByText('Signed out', { exact: true })).toBeVisible();
    await expect.poll(() => ann.client.session.get().reason?.message).toMatch(/signed out from another one/);
    await checkScreen(page, 'settings-devices');

    await press(page, 'Sign out everywhere');
    await press(page.getByRole('dialog'), 'Sign out');
    await expect(signInForm(page)).toBeVisible();
    expect((await stack.db.sessions.where('userId', '==', ann.id).where('endedBy', '==', null).get()).size).toBe(0);
});

test("an idle browser signs out, within the company's limit and never during a transfer", async ({ page, company }) => {
    await company.admin.call('setPolicy', { idleMinutes: 20 });
    await page.clock.install();
    await signIn(page, company.admin);
    await press(page, 'Settings');
    await press(page, 'Sign out when idle for: 20 minutes');
    await expect(page.getByRole('dialog').getByText('Never')).toHaveCount(0);
    await press(page, '5 minutes');
    await press(page, 'Back');

    let letThrough;
    const opened = new Promise((resolve) => (letThrough = resolve));
    await page.route('**/api/completeUpload', (route) => opened.then(() => route.continue()));
    const held = page.waitForRequest('**/api/completeUpload');
    await uploadFiles(page, { 'notes.txt': 'notes' });
    await held;
    await idleFor(page, 6);
    await expect(home(page)).toBeVisible();

    letThrough();
    await expect(page.getByRole('button', { name: 'Transfers: All finished' })).toBeVisible();
    await idleFor(page, 6);
    await expect(page.getByText('Signed out after 5 minutes without activity')).toBeVisible();
});
