import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Login } from '@stowgate/shared';

import { newCompany, type TestCompany } from '../support/company';
import { startTestStack, type TestStack } from '../support/stack';

export { expect };
export const DESKTOP = { width: 1440, height: 900 };

// Chromium's own notes on refused or cut requests, which many journeys cause on purpose.
const BROWSER_NOISE = /Failed to load resource|blocked by CORS policy|net::ERR_/;

interface Fixtures {
    company: TestCompany;
    complaints: string[];
    /** Another browser, with its own storage and so its own device. */
    newPage: (options?: BrowserContextOptions) => Promise<Page>;
}

function collectComplaints(context: BrowserContext, complaints: string[]) {
    context.on('weberror', (error) => complaints.push(String(error.error().stack)));
    context.on('console', (message) => {
        const serious = ['error', 'warning'].includes(message.type());
        if (serious && !BROWSER_NOISE.test(message.text())) complaints.push(message.text());
    });
}

export const test = base.extend<Fixtures, { stack: TestStack }>({
    stack: [
        async ({}, provide) => {
            const stack = await startTestStack();
            await provide(stack);
            await stack.stop();
        },
        { scope: 'worker' },
    ],
    baseURL: ({ stack }, provide) => provide(stack.appUrl),
    async company({ stack }, provide) {
        await provide(await newCompany(stack));
        stack.clock.reset();
        stack.front.delayMs = 0;
        stack.front.mishapFor = () => undefined;
    },
    async complaints({}, provide) {
        const complaints: string[] = [];
        await provide(complaints);
        expect(complaints, 'errors and warnings in the browser console').toEqual([]);
    },
    async context({ context, complaints }, provide) {
        collectComplaints(context, complaints);
        await provide(context);
    },
    async newPage({ browser, complaints }, provide) {
        const contexts: BrowserContext[] = [];
        await provide(async (options) => {
            const context = await browser.newContext(options);
            contexts.push(context);
            collectComplaints(context, complaints);
            return context.newPage();
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
});

export async function submitSignIn(page: Page, login: Login) {
    await page.getByLabel('Company ID').fill(login.company);
    await page.getByLabel('User ID').fill(login.user);
    await page.getByLabel('Password', { exact: true }).fill(login.password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signIn(page: Page, { login }: { login: Login }) {
    await page.goto('/');
    await submitSignIn(page, login);
    await expect(page.getByRole('button', { name: 'Settings', exact: true })).toBeVisible();
}

export async function openTab(page: Page, name: string) {
    await page.getByRole('navigation', { name: 'Main' }).getByRole('tab', { name, exact: true }).click();
}

/** Fails on anything serious that axe finds. With SCREENSHOT_DIR set, also pictures the screen at three sizes. */
export async function checkScreen(page: Page, name: string) {
    // axe cannot enter the PDF viewer's sandboxed frame, and its knocking is a warning in the console.
    const { violations } = await new AxeBuilder({ page }).options({ iframes: false }).setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    const findings = serious.map(
        ({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200)).join(' | ')}`,
    );
    if (process.env.SCREENSHOT_DIR) await picture(page, path.join(process.env.SCREENSHOT_DIR, name));
    expect(findings, `accessibility of ${name}`).toEqual([]);
}

async function picture(page: Page, prefix: string) {
    const original = page.viewportSize();
    for (const size of [{ width: 360, height: 640 }, { width: 390, height: 844 }, DESKTOP]) {
        await page.setViewportSize(size);
        await page.waitForTimeout(400);
        await page.screenshot({ path: `${prefix}-${size.width}.png` });
    }
    await page.setViewportSize(original);
}
