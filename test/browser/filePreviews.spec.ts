import { randomBytes } from 'node:crypto';

import { upload } from '../support/files';
import { samplePdf, TINY_PNG } from '../support/samples';
import { button, entry, openEntry } from './fileSteps';
import { checkScreen, expect, signIn, test } from './fixtures';

test('a long PDF is drawn page by page, apart from the app, and logged as one download', async ({
    page,
    company,
    stack,
}) => {
    const ann = await company.addUser('ann');
    await upload(ann, ann.myBoxId, 'handbook.pdf', await samplePdf(200, randomBytes(2_500_000)));
    const viewerLoads: string[] = [];
    page.on('request', (request) => request.url().endsWith('.html') && viewerLoads.push(request.url()));
    await signIn(page, ann);
    await expect(entry(page, 'handbook.pdf')).toBeVisible();
    expect(viewerLoads).toEqual([]);

    await openEntry(page, 'handbook.pdf');
    await expect(page.getByText('Page 1 of 200')).toBeVisible();
    const viewer = page.getByTitle('Preview of handbook.pdf').contentFrame();
    const topOfPage = (number: number) =>
        viewer
            .locator(`[data-page-number="${number}"] canvas`)
            .first()
            .evaluate((canvas: HTMLCanvasElement) => {
                const copy = new OffscreenCanvas(20, 20).getContext('2d');
                copy.drawImage(canvas, 0, 0);
                return [...copy.getImageData(10, 10, 1, 1).data];
            });
    await expect.poll(() => topOfPage(1)).toEqual([0, 0, 255, 255]);
    await expect(viewer.getByText('Chapter 1', { exact: true })).toBeVisible();
    expect(await viewer.locator('body').evaluate(() => window.origin)).toBe('null');
    await checkScreen(page, 'files-pdf');

    await button(page, 'Enlarge preview').click();
    await viewer.locator('.scroller').evaluate((scroller) => scroller.scrollTo(0, scroller.scrollHeight));
    await expect(page.getByText('Page 200 of 200')).toBeVisible();
    await expect.poll(() => topOfPage(200)).toEqual([0, 0, 255, 255]);
    expect(await viewer.locator('canvas').count()).toBeLessThan(15);

    const pageWidth = async () => (await viewer.locator('[data-page-number="200"]').boundingBox()).width;
    const fitted = await pageWidth();
    await button(page, 'Zoom in').click();
    await expect.poll(pageWidth).toBeGreaterThan(fitted * 1.2);

    expect(viewerLoads).toHaveLength(1);
    const { docs } = await stack.db.transferEvents.where('userId', '==', ann.id).get();
    expect(docs.map((row) => row.data().direction).sort()).toEqual(['download', 'upload']);
});

test('an image is drawn, what cannot be says why, and no script in a file runs', async ({ page, company, stack }) => {
    const ann = await company.addUser('ann');
    const script = '<script>console.error("a file ran its script")</script>';
    const svg = `<svg xmlns="http://www.w3.org/2000/svg">${script}</svg>`;
    const refused = [
        ['drawing.svg', svg, 'No preview for this kind of file'],
        ['page.html', script, 'No preview for this kind of file'],
        ['disguised.png', svg, "This image can't be shown here"],
        ['disguised.pdf', script, "This PDF can't be shown here"],
        ['blank.pdf', '', 'This file is empty'],
        ['poster.png', 'x', 'This file is too large to preview'],
    ];
    const uploads = [['photo.png', TINY_PNG], ...refused].map(([name, content]) =>
        upload(ann, ann.myBoxId, name, content),
    );
    const poster = (await Promise.all(uploads)).at(-1);
    await stack.db.files.doc(poster.fileId).update({ sizeBytes: 50_000_001 });
    await signIn(page, ann);

    await openEntry(page, 'photo.png');
    const photo = page.getByAltText('Preview of photo.png');
    await expect(photo).toHaveJSProperty('naturalWidth', 2);
    const fitted = await photo.boundingBox();
    await button(page, 'Zoom in').click();
    await page.mouse.move(100, 300);
    await page.mouse.down();
    await page.mouse.move(300, 300, { steps: 4 });
    await page.mouse.up();
    await expect.poll(() => photo.boundingBox()).toMatchObject({ x: fitted.x, width: fitted.width * 1.25 });
    await checkScreen(page, 'files-image');
    for (const [name, , reason] of refused) {
        await button(page, 'Back').click();
        await openEntry(page, name);
        await expect(page.getByText(reason)).toBeVisible();
    }
});
