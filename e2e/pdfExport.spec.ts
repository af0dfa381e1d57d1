import { statSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { createSpecimenLines, createSpecimenSvg, PASSPORT_SPECIMEN, SPECIMEN_SIZE } from '../dev/specimen';
import { choosePhotos, getField, startPassport, waitForReview } from './support/editor';
import { confirmPages, dragOnPage, stubRecognition } from './support/exportFlow';
import { expect, openApp, pressButton, test } from './support/fixtures';
import { readPdfInfo, readPdfText, recognizePdfImages, shareAndPrintPdf } from './support/pdfFile';

/** The sample passport's number is 548812907. Any 4 of its first digits, or an MRZ filler, is a leak. */
const SENSITIVE_TEXT = /5488|4881|8812|<<|GBR/;
const PHOTO_SCALE = 2400 / SPECIMEN_SIZE.width;

async function openSinglePageExport(page: Page) {
    await pressButton(page, 'Tom Rivera’s passport, 140 days');
    await pressButton(page, 'Export PDF');
}

/** A full-size specimen with sensor noise, which makes its JPEG as large as a real photo's. */
async function renderNoisyPhoto(page: Page, svg: string): Promise<Buffer> {
    const dataUrl = await page.evaluate(
        async ({ svg, scale }) => {
            const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });

            await image.decode();

            const size = { width: image.width * scale, height: image.height * scale };
            const canvas = Object.assign(document.createElement('canvas'), size);
            const context = canvas.getContext('2d');

            context.drawImage(image, 0, 0, canvas.width, canvas.height);

            const pixels = context.getImageData(0, 0, canvas.width, canvas.height);

            for (let index = 0; index < pixels.data.length; index += 4) {
                const noise = Math.random() * 60;

                for (let channel = 0; channel < 3; channel++) pixels.data[index + channel] -= noise;
            }

            context.putImageData(pixels, 0, 0);

            return canvas.toDataURL('image/jpeg', 0.9);
        },
        { svg, scale: PHOTO_SCALE }
    );

    return Buffer.from(dataUrl.split(',')[1], 'base64');
}

test('check 8: the masked PDF has the number in neither its text nor its images, unlike the unmasked one', async ({
    page,
}) => {
    await openApp(page, { hasSampleFamily: true });
    await openSinglePageExport(page);
    await confirmPages(page, 1);

    const maskedPath = await shareAndPrintPdf(page, 'masked');
    const maskedImageText = recognizePdfImages(maskedPath);

    expect(readPdfText(maskedPath)).toContain('•••••2907');
    expect(readPdfText(maskedPath) + readPdfInfo(maskedPath).match(/^Title:.*/m)).not.toMatch(SENSITIVE_TEXT);
    expect(maskedImageText).toContain('1984');
    expect(maskedImageText).not.toMatch(SENSITIVE_TEXT);

    await page.getByRole('switch', { name: /^Hide the number/ }).click();

    const unmaskedPath = await shareAndPrintPdf(page, 'unmasked');
    const unmaskedImageText = recognizePdfImages(unmaskedPath);

    expect(readPdfText(unmaskedPath)).toContain('548812907');
    expect(unmaskedImageText).toMatch(/^548812907$/m);
    expect(unmaskedImageText).toContain('5488129076GBR');
});

test('boxes that the user draws, moves and resizes remove their pixels, and a removed box does not', async ({
    page,
}) => {
    await openApp(page, { hasSampleFamily: true });
    await stubRecognition(page, []);
    await openSinglePageExport(page);
    await pressButton(page, 'Check 1 page');
    await expect(page.getByText('Couldn’t read this page')).toBeVisible();

    await dragOnPage(page, [0.68, 0.48], [0.92, 0.56]);
    await dragOnPage(page, [0.8, 0.52], [0.8, 0.22]);
    await dragOnPage(page, [0.02, 0.78], [0.3, 0.86]);
    await dragOnPage(page, [0.3, 0.86], [0.99, 0.98]);
    await dragOnPage(page, [0.32, 0.41], [0.6, 0.49]);
    await pressButton(page, 'Remove');
    await expect(page.getByRole('img', { name: /^Box/ })).toHaveCount(2);
    await pressButton(page, 'Confirm page');

    const imageText = recognizePdfImages(await shareAndPrintPdf(page, 'manual'));

    expect(imageText).toContain('1984');
    expect(imageText).not.toMatch(SENSITIVE_TEXT);
});

test('12 photos export with progress, under 8 MB, and markup in a name prints as text', async ({ page }) => {
    const lines = createSpecimenLines(PASSPORT_SPECIMEN);
    const scaledLines = lines.map(({ text, frame }) => ({
        text,
        frame: Object.fromEntries(Object.entries(frame).map(([key, value]) => [key, value * PHOTO_SCALE])),
    }));
    const photos: Buffer[] = [];

    test.slow();
    await openApp(page);

    // Each photo has its own noise, because Chromium embeds identical images only once.
    while (photos.length < 12) photos.push(await renderNoisyPhoto(page, createSpecimenSvg(lines)));

    await stubRecognition(page, scaledLines);
    await startPassport(page);
    await choosePhotos(page, photos);
    await waitForReview(page);
    await getField(page, 'Name').fill('<img src=x> Zoë Ольга');
    await pressButton(page, 'Save');
    await pressButton(page, 'Export PDF');
    await page.getByRole('switch', { name: /^Watermark/ }).click();
    await getField(page, 'Who is it for?').fill('Hotel Sol');
    await confirmPages(page, 12);

    const [path] = await Promise.all([
        shareAndPrintPdf(page, 'twelve-pages'),
        expect(page.getByText(/^Preparing page \d+ of 12$/)).toBeVisible(),
    ]);

    expect(readPdfText(path)).toContain('<img src=x> Zoë Ольга');
    expect(readPdfInfo(path)).toMatch(/^Pages: +7$/m);
    expect(statSync(path).size).toBeLessThan(8_000_000);
});
