import type { Page } from '@playwright/test';
import { DAY_MS } from '@stowgate/shared';

import { newCompany } from '../support/company';
import { loginEvent, storeEvents } from '../support/events';
import { upload } from '../support/files';
import { field, openConsole } from './consoleSteps';
import { button, entry, openRowMenu } from './fileSteps';
import { DESKTOP, expect, openTab, signIn, test } from './fixtures';

const focused = (page: Page) => page.locator(':focus');

async function pressKeys(page: Page, ...keys: string[]) {
    for (const key of keys) await page.keyboard.press(key);
}

test('the focus follows screens and dialogs, and outcomes are announced', async ({ page, company }) => {
    await company.addGroup({ name: 'Temps' });
    await page.setViewportSize(DESKTOP);
    await signIn(page, company.admin);
    await expect(page.getByRole('heading', { name: 'My Box' })).toBeFocused();

    await pressKeys(page, 'Shift+Tab', 'ArrowUp', 'ArrowUp', 'ArrowUp', 'Enter');
    await expect(page.getByRole('tab', { name: 'Groups', selected: true })).toBeFocused();
    await pressKeys(page, 'Tab');
    await expect(button(page, 'New group')).toBeFocused();

    await entry(page, 'Temps').press('Enter');
    await expect(page.getByRole('heading', { name: 'Temps' })).toBeFocused();

    await button(page, 'Remove group').press('Enter');
    await expect(button(page, 'Cancel')).toBeFocused();
    for (const key of ['Tab', 'Shift+Tab']) {
        for (const name of ['Remove', 'Cancel']) {
            await pressKeys(page, key);
            await expect(button(page, name)).toBeFocused();
        }
    }
    await pressKeys(page, 'Escape');
    await expect(button(page, 'Remove group')).toBeFocused();

    await field(page, 'Name').clear();
    await pressKeys(page, 'Enter');
    await expect(focused(page)).toHaveAccessibleDescription('Enter a name');
    await expect(focused(page)).toHaveAttribute('aria-invalid', 'true');

    const regionBefore = await page.locator('[aria-live]').last().elementHandle();
    await page.keyboard.type('Temps\n');
    await expect.poll(() => regionBefore.textContent()).toContain('Group saved');
    await expect(entry(page, 'Temps')).toBeFocused();
});

test('Tab goes through a long list in its order and back, and no window cuts its rows', async ({
    page,
    stack,
    company,
}) => {
    const names = Array.from({ length: 30 }, (_row, number) => `Person ${number}.`);
    await storeEvents(
        stack,
        names.map((userName, age) => loginEvent(company.id, new Date(Date.now() - (age + 1) * DAY_MS), { userName })),
    );
    await page.setViewportSize({ width: 640, height: 360 });
    await signIn(page, company.admin);
    await openConsole(page, 'Login History');

    await entry(page, names[0]).focus();
    for (const [key, order] of [
        ['Tab', names],
        ['Shift+Tab', names.toReversed()],
    ] as const) {
        for (const name of order.slice(1)) {
            await page.getByText(name).waitFor();
            await pressKeys(page, key);
            await expect(focused(page)).toContainText(name);
        }
    }

    for (const width of [1024, 1200]) {
        await page.setViewportSize({ width, height: 600 });
        await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
        await expect(page.getByTestId('stowgate.table.row').first()).toBeVisible({ visible: width === 1200 });
        await expect.poll(() => page.evaluate(findSpoiledText)).toEqual([]);
    }
});

/** Text that is cut short, broken inside a word or off the screen, and fields that a label covers. */
function findSpoiledText() {
    const spoiled: string[] = [];
    const scope = document.querySelector('[role=dialog]') ?? document.body;
    const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
    const isShown = (element: Element) => element.checkVisibility({ visibilityProperty: true });
    const inputs = [...scope.querySelectorAll('input')].filter(isShown).map((input) => input.getBoundingClientRect());
    for (let text = walker.nextNode(); text; text = walker.nextNode()) {
        const holder = text.parentElement;
        if (!isShown(holder)) continue;
        const { left, right, top, bottom } = holder.getBoundingClientRect();
        const isBroken = ({ index, 0: word }: RegExpExecArray) => {
            const range = new Range();
            range.setStart(text, index);
            range.setEnd(text, index + word.length);
            return range.getClientRects().length > 1;
        };
        const faults = {
            cut: holder.scrollWidth > holder.clientWidth + 1 || holder.scrollHeight > holder.clientHeight * 1.3,
            broken: [...text.textContent.matchAll(/(?<!\S)[a-z]{2,12}(?!\S)/gi)].some(isBroken),
            outside: left < 0 || right > innerWidth,
            covering: inputs.some(
                (input) => top < input.bottom && bottom > input.top && left < input.right && right > input.left,
            ),
        };
        for (const [fault, found] of Object.entries(faults)) if (found) spoiled.push(`${fault}: ${text.textContent}`);
    }
    return spoiled;
}

test("with the browser's text at 200%, a small phone cuts and covers nothing", async ({ page, stack }) => {
    const company = await newCompany(stack, 'Harbor & Pine Architects');
    const { admin } = company;
    const name = 'Quarterly_figures.txt';
    await company.addSharedFolder('Company handbook', [[admin, 'download']]);
    await upload(admin, admin.myBoxId, name, 'figures');
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await page.setViewportSize({ width: 360, height: 640 });
    await signIn(page, admin);

    async function expectWhole(words: string) {
        await expect(page.getByText(words, { exact: true }).filter({ visible: true })).toBeVisible();
        await expect.poll(() => page.evaluate(findSpoiledText), words).toEqual([]);
    }

    await expect(page.getByText(name)).toHaveCSS('font-size', '32px');
    await expectWhole(name);
    await openRowMenu(page, name);
    await expectWhole('Rename');
    await button(page, 'Close').click();
    await openTab(page, 'Shared');
    await expectWhole('Can download');
    await button(page, 'Settings').click();
    await expectWhole('Company ID');
    for (const [section, words] of [
        ['Dashboard', 'Failed logins'],
        ['Transfer History', 'Upload'],
        ['Security', 'Approval required'],
    ]) {
        await button(page, 'Back').click();
        await openConsole(page, section);
        await expectWhole(words);
    }

    await test.step('held sideways, the controls leave the list room', async () => {
        await button(page, 'Back').click();
        await openTab(page, 'My Box');
        await page.setViewportSize({ width: 640, height: 360 });
        await entry(page, name).evaluate((row) => row.scrollIntoView());
        await expect(entry(page, name)).toBeInViewport({ ratio: 0.95 });
    });

    await test.step('a wide window gives the side bar and the columns as much more room', async () => {
        await page.setViewportSize({ width: 2560, height: 1440 });
        await expectWhole('Modified');
    });
});
