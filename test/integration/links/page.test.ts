import { DAY_MS, MINUTE_MS } from '@stowgate/shared';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { newCompany } from '../../support/company';
import { bodyOf, share, verdictOf } from '../../support/links';
import { startTestStack } from '../../support/stack';

const stack = await startTestStack({ instances: 3 });
afterAll(stack.stop);
afterEach(stack.clock.reset);
const company = await newCompany(stack);
const ann = await company.addUser('ann');

const BLOCKED = [429, 'This link is blocked for now'];
const EXHAUSTED = [410, 'This link has reached its download limit'];
const textOf = async (url: string, headers = {}) => (await fetch(url, { headers })).text();
const formOf = async (url: string) => ({ press: /name="press"[^>]* value="(\w+)"/.exec(await textOf(url))[1] });

async function statusCounts(count: number, request: (index: number) => Promise<Response>) {
    const counts = {};
    for (const response of await Promise.all(Array.from({ length: count }, (_item, index) => request(index)))) {
        counts[response.status] = (counts[response.status] ?? 0) + 1;
        await response.arrayBuffer();
    }
    return counts;
}

describe('the page', () => {
    test('names company, sender, file, size, expiry and downloads left, and keeps a name as text', async () => {
        const link = await share(stack, ann, { name: '<b>x<b> & "y".txt', maxDownloads: 3 });
        const page = await textOf(link.url);
        for (const fact of [
            'Acme Ltd',
            'Ann sent you a file',
            '&lt;b&gt;x&lt;b&gt; &amp; &quot;y&quot;.txt',
            '1 KB',
            '>3<',
        ]) {
            expect(page).toContain(fact);
        }
        expect(page).toContain(`${link.expiresAt.toISOString().slice(11, 16)} UTC`);
        expect(page).not.toContain('<b>');
    });

    test('loads only its own assets, sends no referrer, and is not indexed or cached', async () => {
        const response = await fetch((await share(stack, ann)).url);
        expect(Object.fromEntries(response.headers)).toMatchObject({
            'cache-control': expect.stringContaining('no-store'),
            'content-security-policy': expect.stringMatching(/^default-src 'none';(?!.*(unsafe|http|\*))/),
            'referrer-policy': 'no-referrer',
            'x-robots-tag': expect.stringContaining('noindex'),
        });
        const loaded = [...(await response.text()).matchAll(/(?:src|href)="(?!data:)([^"]+)"/g)].map(
            ([, path]) => path,
        );
        expect(loaded).toEqual(['/links/assets/linkPage.css', '/links/assets/linkPage.browser.js']);
        for (const path of loaded) {
            const asset = await fetch(stack.front.url + path);
            expect(asset.status).toBe(200);
            // One careless import would bring the whole schema library to every recipient.
            expect((await bodyOf(asset)).length).toBeLessThan(20_000);
        }
    });

    test('also works behind a proxy that passes its path on, and with a final slash', async () => {
        const { pathname } = new URL((await share(stack, ann)).url);
        for (const path of [pathname, `${pathname}/`, '/links/assets/linkPage.css']) {
            expect((await fetch(stack.front.targets.links[0] + path)).status).toBe(200);
        }
    });

    test.each(['', 'a'.repeat(32), 'short', `grants/${'a'.repeat(32)}`, 'assets/other.js', 'a/b/c'])(
        'says that "%s" is no link',
        async (path) => {
            expect(await verdictOf(fetch(`${stack.front.url}/links/${path}`))).toEqual([
                404,
                'This link does not exist',
            ]);
        },
    );

    test('refuses an address that floods it, and goes on serving others', async () => {
        const from = (address: string) => () =>
            fetch(`${stack.front.targets.links[0]}/x`, { method: 'HEAD', headers: { 'x-forwarded-for': address } });
        for (let round = 0; round < 30; round += 1)
            expect(await statusCounts(20, from('203.0.113.7'))).toEqual({ 404: 20 });
        expect((await from('203.0.113.7')()).status).toBe(429);
        expect((await from('203.0.113.8')()).status).toBe(404);
    });
});

describe('the count', () => {
    test('is 1 after HEAD, a chat preview and a download, which is logged without a user', async () => {
        const link = await share(stack, ann, { maxDownloads: 1 });
        expect((await fetch(link.url, { method: 'HEAD' })).status).toBe(200);
        expect((await fetch(link.url, { headers: { 'user-agent': 'Slackbot-LinkExpanding 1.0' } })).status).toBe(200);
        expect((await link.stored()).downloads).toBe(0);

        expect(await bodyOf(fetch(link.url, { method: 'POST' }))).toEqual(link.bytes);
        expect(await link.stored()).toMatchObject({ downloads: 1, deliveries: 1, state: 'exhausted' });
        expect(await link.logRows()).toMatchObject([{ direction: 'download', userId: null, sizeBytes: 1_000 }]);
        expect(await verdictOf(fetch(link.url))).toEqual(EXHAUSTED);
    });

    test('is 5 after fifty presses at once, on three instances, of a link limited to 5', async () => {
        const link = await share(stack, ann, { maxDownloads: 5 });
        expect(await statusCounts(50, () => link.press())).toEqual({ 303: 5, 410: 45 });
        expect(await link.stored()).toMatchObject({ downloads: 5, state: 'exhausted' });
        expect(await link.logRows()).toHaveLength(5);
        expect(await link.downloads()).toHaveLength(5);
    });

    test('rises once for a double click, even if the first click got the file, and again for a later press', async () => {
        const link = await share(stack, ann, { maxDownloads: 2 });
        const form = await formOf(link.url);
        const [first, second] = await Promise.all([link.grant(form), link.grant(form)]);
        expect(second).toBe(first);
        expect(await bodyOf(fetch(first))).toEqual(link.bytes);
        expect(await bodyOf(fetch(second))).toEqual(link.bytes);
        expect(await link.stored()).toMatchObject({ downloads: 1, deliveries: 1 });

        stack.clock.advance(5_000);
        expect(await link.grant(form)).not.toBe(first);
        expect(await link.logRows()).toHaveLength(2);
    });

    test('is not used up by a press whose reply was lost', async () => {
        const link = await share(stack, ann, { maxDownloads: 1 });
        const form = await formOf(link.url);
        stack.front.mishapFor = () => ({ kind: 'dropReply' });
        await expect(link.press(form)).rejects.toThrow();
        stack.front.mishapFor = () => undefined;

        stack.clock.advance(MINUTE_MS);
        expect(await bodyOf(fetch(await link.grant(form)))).toEqual(link.bytes);
        expect(await verdictOf(link.press(form))).toEqual(EXHAUSTED);
        expect(await link.logRows()).toHaveLength(1);
    });

    test('is not used up by a closed tab: that browser alone is offered its grant until the file has arrived', async () => {
        const link = await share(stack, ann, { maxDownloads: 1 });
        const { headers } = await link.press();
        const grantPath = new URL(headers.get('location')).pathname;
        const [cookie] = headers.get('set-cookie').split(';');
        expect(await textOf(link.url, { cookie })).toContain(grantPath);
        expect(await textOf(link.url)).not.toContain(grantPath);
        await bodyOf(fetch(headers.get('location')));
        expect(await textOf(link.url, { cookie })).not.toContain(grantPath);
    });
});

describe('a password', () => {
    const guess = (link) => (index: number) => link.press({ password: `guess ${index}` });

    test("hides the file's name until the download starts, and is taken exactly as typed", async () => {
        const link = await share(stack, ann, { name: 'layoffs.xlsx', password: ' Mühle+&=1 ' });
        for (const answer of [fetch(link.url), link.press(), link.press({ password: 'Mühle+&=1' })]) {
            const response = await answer;
            expect(JSON.stringify([...response.headers]) + (await response.text())).not.toMatch(/layoffs|grants\//);
        }
        const file = await fetch(await link.grant({ password: ' Mühle+&=1 '.normalize('NFD') }));
        expect(file.headers.get('content-disposition')).toContain('layoffs.xlsx');
    });

    test('wrong five times blocks the link for 15 minutes, even for the right one, but not a grant', async () => {
        const link = await share(stack, ann, { password: 'right' });
        const grant = await link.grant({ password: 'right' });
        expect(await statusCounts(4, guess(link))).toEqual({ 403: 4 });
        stack.clock.advance(9 * MINUTE_MS);
        const fifth = await guess(link)(5);
        expect(Number(fifth.headers.get('retry-after'))).toBeGreaterThan(14 * 60);
        expect(await verdictOf(fifth)).toEqual(BLOCKED);

        stack.clock.advance(14 * MINUTE_MS);
        expect(await verdictOf(link.press({ password: 'right' }))).toEqual(BLOCKED);
        expect(await verdictOf(fetch(link.url))).toEqual(BLOCKED);
        expect(await bodyOf(fetch(grant))).toEqual(link.bytes);
        stack.clock.advance(MINUTE_MS);
        expect((await link.press({ password: 'right' })).status).toBe(303);
    });

    test('that is empty, or was wrong more than 10 minutes ago, is not one of the five', async () => {
        const link = await share(stack, ann, { password: 'right' });
        await statusCounts(4, guess(link));
        expect(await statusCounts(3, () => link.press())).toEqual({ 403: 3 });
        stack.clock.advance(11 * MINUTE_MS);
        expect(await statusCounts(4, guess(link))).toEqual({ 403: 4 });
    });

    test('gets five tries from fifty wrong ones at once, on three instances', async () => {
        const link = await share(stack, ann, { password: 'right' });
        const guessAsScript = (index: number) =>
            fetch(`${link.url}?reply=json`, { method: 'POST', body: new URLSearchParams({ password: `${index}` }) });
        // The fifth try is answered with the block that it causes.
        expect(await statusCounts(50, guessAsScript)).toEqual({ 403: 4, 429: 46 });
        expect(await verdictOf(link.press({ password: 'right' }))).toEqual(BLOCKED);
        expect((await link.stored()).downloads).toBe(0);
    });

    test('that many people get right at once blocks nobody', async () => {
        const link = await share(stack, ann, { password: 'right' });
        expect(await statusCounts(12, () => link.press({ password: 'right' }))).toEqual({ 303: 12 });
    });
});

test('a press checks state, expiry and count before the password, and moves a link past its expiry on', async () => {
    const terms = { password: 'right', maxDownloads: 1, days: 1 };
    const [revoked, used, unused] = await Promise.all([1, 2, 3].map(() => share(stack, ann, terms)));
    await ann.call('revokeLink', { linkId: revoked.linkId });
    await used.press({ password: 'right' });
    expect(await verdictOf(used.press({ password: 'wrong' }))).toEqual(EXHAUSTED);

    stack.clock.advance(DAY_MS);
    expect(await verdictOf(revoked.press({ password: 'wrong' }))).toEqual([410, 'This link was revoked']);
    expect(await verdictOf(unused.press({ password: 'wrong' }))).toEqual([410, 'This link has expired']);
    expect(await unused.stored()).toMatchObject({ state: 'expired', wrongPasswordsAt: [] });
});
