import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { DAY_MS, IMPORT_BATCH_ROWS, userKeys } from '@stowgate/shared';

import { newDevice, signedInClient } from '../support/company';
import { loginEvent, randomEvents, storeEvents } from '../support/events';
import { upload } from '../support/files';
import { checkScreen, DESKTOP, expect, openTab, signIn, test } from './fixtures';

test.use({ viewport: DESKTOP, timezoneId: 'Asia/Tokyo' });

const rowsOf = (page) => page.getByTestId('stowgate.table.row').filter({ visible: true });
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function choose(page, filter, choice) {
    await press(page, new RegExp(`^${filter}: `));
    await page.getByRole('dialog').getByRole('button', { name: choice }).click();
}

async function scrollTo(page, text) {
    await expect(async () => {
        await page.mouse.wheel(0, 3000);
        await expect(page.getByText(text).filter({ visible: true })).toBeInViewport({ timeout: 300 });
    }).toPass();
}

async function savedBy(page, button) {
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
    return readFile(await download.path(), 'utf8');
}

test('check 10: an upload is one row with its name, user, device type, time and size', async ({
    page,
    stack,
    company,
}) => {
    const ann = await company.addUser('ann');
    await signIn(page, company.admin);
    await openTab(page, 'Transfer History');
    await expect(page.getByText('No records in this period')).toBeVisible();

    for (const [index, [type, label]] of [
        ['ios', 'iOS'],
        ['android', 'Android'],
        ['pc', 'PC'],
    ].entries()) {
        const client = await signedInClient(stack, ann.login, newDevice({ type }));
        await upload({ client }, ann.myBoxId, 'report.pdf', Buffer.alloc(2_000_000, type), { onClash: 'replace' });
        await expect(rowsOf(page)).toHaveCount(index + 1);
        await expect(rowsOf(page).filter({ hasText: label })).toHaveText(
            new RegExp(`^report\\.pdfUploadAnn${label}\\d+ \\w+ \\d{4}, \\d\\d:\\d\\d2 MB$`),
        );
    }
    await checkScreen(page, 'audit-transfers');
    await choose(page, 'Direction', 'Download');
    await expect(page.getByText('No records in this period')).toBeVisible();
});

test("Login History filters by user, result and the viewer's days, and exports what it shows", async ({
    page,
    stack,
    company,
}) => {
    const ann = await company.addUser('ann');
    const at = (time, rest = {}) =>
        loginEvent(company.id, new Date(`${time}+09:00`), { userId: ann.id, location: 'Osaka, JP', ...rest });
    await storeEvents(stack, [
        at('2026-02-28T23:59'),
        at('2026-03-01T00:00', { result: 'bad_password' }),
        at('2026-03-31T16:00'),
        at('2026-04-01T00:00'),
        at('2026-03-15T12:00', { userId: company.admin.id, userName: 'Ada Admin', result: 'network_denied' }),
    ]);
    await signIn(page, company.admin);
    await openTab(page, 'Login History');
    await press(page, 'Dates: Any date');
    await page.getByLabel('First day').fill('2026-03-01');
    await page.getByLabel('Last day').fill('2026-03-31');
    await checkScreen(page, 'audit-dates');
    await press(page, 'Apply');
    await expect(rowsOf(page)).toHaveCount(3);
    await checkScreen(page, 'audit-logins');

    await choose(page, 'User', 'Ann');
    await choose(page, 'Result', 'Success');
    await expect(page).toHaveURL(/result=success/);
    await page.reload();
    await expect(rowsOf(page)).toHaveText([/^SuccessAnnPixel 9.*Osaka, JP203\.0\.113\.9.*31 Mar 2026, 16:00$/]);
    const lines = (await savedBy(page, 'Export CSV')).trim().split('\r\n');
    expect(lines).toEqual([
        expect.stringContaining('Time (Asia/Tokyo)'),
        expect.stringMatching(/^"2026-03-31 16:00:00","Success","Ann"/),
    ]);
});

test('a history loads more as it is scrolled', async ({ page, stack, company }) => {
    const events = Array.from({ length: 130 }, (_row, n) =>
        loginEvent(company.id, new Date(Date.now() - (n + 1) * DAY_MS), { userName: `Person ${n}` }),
    );
    await storeEvents(stack, events);
    await signIn(page, company.admin);
    await openTab(page, 'Login History');
    await rowsOf(page).first().hover();
    await scrollTo(page, 'Person 129');
});

test('users beyond the first page are reached by scrolling, and by a search', async ({ page, stack, company }) => {
    const template = await company.admin.stored();
    const users = Array.from({ length: 310 }, (_user, n) => ({ ...template, id: randomUUID(), name: `Person ${n}` }));
    const batch = stack.db.firestore.batch();
    for (const user of users) batch.create(stack.db.users.doc(user.id), { ...user, ...userKeys(user) });
    await batch.commit();
    const signIns = users.map(({ id, name }) => loginEvent(company.id, new Date(), { userId: id, userName: name }));
    await storeEvents(stack, signIns.slice(1));
    await signIn(page, company.admin);

    await openTab(page, 'Dashboard');
    await press(page, 'Active users: 310');
    await page.getByText('Person 1', { exact: true }).hover();
    await expect(page.getByText('Person 0')).toHaveCount(0);
    await scrollTo(page, 'Person 309');

    await openTab(page, 'Users');
    await rowsOf(page).first().hover();
    await scrollTo(page, 'Person 309');

    await openTab(page, 'Login History');
    await press(page, 'User: All users');
    const search = page.getByRole('dialog').getByRole('searchbox');
    await search.fill('pers 307');
    await expect(page.getByRole('dialog').getByRole('button', { name: 'Person 307' })).toBeVisible();
    await search.clear();
    await expect(search).toBeFocused();
    await search.fill('pers 308');
    await page.getByRole('dialog').getByRole('button', { name: 'Person 308' }).click();
    await expect(rowsOf(page)).toHaveText([/Person 308/]);
});

test("each of the dashboard's figures opens the rows behind it", async ({ page, stack, company }) => {
    const ann = await company.addUser('ann');
    await stack.post('signIn', { ...ann.login, password: 'not-it', device: newDevice() });
    await signedInClient(stack, ann.login, newDevice({ type: 'ios', name: 'iPhone 16' }));
    await upload(ann, ann.myBoxId, 'notes.txt', 'hello');
    const end = new Date(Date.now() - DAY_MS);
    await storeEvents(
        stack,
        randomEvents(company.id, { count: 400, userCount: 20, end, spanMs: 28 * DAY_MS, seed: 4 }),
    );
    await signIn(page, company.admin);
    await openTab(page, 'Dashboard');

    const figures = {
        'Failed logins: 1': 1,
        'Wrong password: 1': 1,
        'Sign-ins: 4': 4,
        'iOS: 1': 1,
        'unregistered: 5': 5,
        'Transfers: 1': 1,
    };
    for (const [figure, rowCount] of Object.entries(figures)) {
        await press(page, figure);
        await expect(rowsOf(page)).toHaveCount(rowCount);
        await press(page, 'Back');
    }
    await press(page, 'Active users: 2');
    await expect(page.getByRole('button', { name: /^Sign-ins of/ })).toHaveCount(2);
    await checkScreen(page, 'audit-active-users');
    await press(page, 'Back');
    await page.getByRole('radio', { name: '30 d' }).click();
    await expect(page.getByRole('button', { name: 'Active users: 22' })).toBeVisible();
    await checkScreen(page, 'audit-dashboard');
});

test('an admin revokes a link in Link History, and Activity records it', async ({ page, company }) => {
    const ann = await company.addUser('ann');
    const { fileId } = await upload(ann, ann.myBoxId, 'offer.pdf', 'offer');
    const { url } = await ann.call('createLink', { fileId, maxDownloads: 3 });
    await signIn(page, company.admin);
    await openTab(page, 'Link History');
    await expect(rowsOf(page)).toHaveText([/^offer\.pdfAnn5 B.*0 of 3 downloadsActive/]);
    await checkScreen(page, 'audit-links');
    await press(page, 'Revoke offer.pdf');
    await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
    await expect(rowsOf(page)).toHaveText([/Revoked$/]);
    expect((await fetch(url)).status).toBe(410);

    await openTab(page, 'Activity');
    await expect(rowsOf(page).first()).toBeVisible();
    await checkScreen(page, 'audit-activity');
    await choose(page, 'Area', 'Links');
    await rowsOf(page).filter({ hasText: 'Revoked' }).click();
    await expect(page.getByRole('dialog')).toContainText(/offer\.pdf.*Ada Admin.*127\.0\.0\.1/);
    await checkScreen(page, 'audit-record');
});

test('the access review says who reaches a folder, and why', async ({ page, company }) => {
    const [ann] = [await company.addUser('ann'), await company.addUser('bob')];
    await company.addSharedFolder('Tenders', [
        [await company.staffGroupId(), 'view'],
        [ann, 'upload'],
    ]);
    await company.addSharedFolder('Board', [[company.admin, 'upload']]);
    await signIn(page, company.admin);
    await page.goto(`/console/access/user/${ann.id}`);
    await expect(rowsOf(page)).toHaveText(['TendersUploadUpload by name · View through Staff']);
    await checkScreen(page, 'audit-user-access');
    await rowsOf(page).click();
    await expect(rowsOf(page)).toHaveText([/^AnnUserUpload/, 'BobUserViewView through Staff']);
    await checkScreen(page, 'audit-folder-access');
});

test('an import is tried first, survives a lost reply, and shows generated passwords once', async ({
    page,
    stack,
    company,
}) => {
    await signIn(page, company.admin);
    await page.goto('/console/import');
    const template = await savedBy(page, 'Get template');
    await checkScreen(page, 'import-start');
    const buffer = Buffer.from(`${template}bad,Bad Row,nowhere\r\n`);
    const chooseFile = async () => {
        const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose file')]);
        await chooser.setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
    };
    await chooseFile();
    await expect(page.getByText('Row 4 · E-mail: Enter an e-mail address')).toBeVisible();
    await checkScreen(page, 'import-dry-run');

    stack.front.mishapFor = ({ url, method }) =>
        method === 'POST' && url.endsWith('/importUsers') ? { kind: 'dropReply' } : undefined;
    await press(page, 'Import 2 rows');
    await expect(page.getByText("Can't reach server, retry")).toBeVisible();
    stack.front.mishapFor = () => undefined;
    await press(page, 'Retry');
    await expect(page.getByText('Imported 2 of 2 rows')).toBeVisible();
    await checkScreen(page, 'import-done');

    const [, password] = /"j\.doe".*"(.+)"/.exec(await savedBy(page, 'Save passwords'));
    await expect(page.getByText(password)).toBeVisible();
    const { refusal } = await stack.post('signIn', {
        company: company.code,
        user: 'j.doe',
        password,
        device: newDevice(),
    });
    expect(refusal.code).toBe('password_expired');

    await page.reload();
    await chooseFile();
    await expect(page.getByText('No change: 2')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('closing or leaving an unfinished import asks first, and leaving makes no further users', async ({
    page,
    stack,
    company,
}) => {
    const batches = [];
    await page.route('**/importUsers', (route) => void batches.push(route));
    await signIn(page, company.admin);
    await page.goto('/console/import');
    const rows = Array.from({ length: IMPORT_BATCH_ROWS + 1 }, (_row, n) => `u${n},User ${n},u${n}@acme.example`);
    const buffer = Buffer.from(['User ID,Name,E-mail', ...rows].join('\n'));
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose file')]);
    await chooser.setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
    await press(page, `Import ${rows.length} rows`);
    await expect.poll(() => batches.length).toBe(1);

    const [question] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
    await question.dismiss();
    await press(page, 'Back');
    await expect(page.getByRole('dialog')).toContainText('Stop the import?');
    await press(page, 'Discard');
    await expect(page.getByText(/^Imported/)).toHaveCount(0);

    await Promise.all([page.waitForResponse('**/importUsers'), batches[0].continue()]);
    await openTab(page, 'Dashboard');
    await expect(page.getByRole('button', { name: /^Active users/ })).toBeVisible();
    expect(batches).toHaveLength(1);
    expect((await stack.db.users.where('companyId', '==', company.id).get()).size).toBe(1 + IMPORT_BATCH_ROWS);
});
