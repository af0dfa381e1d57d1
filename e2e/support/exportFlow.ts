import type { Page } from '@playwright/test';

import { pressButton } from './fixtures';

/** Replaces the OCR engine, which takes seconds for each page, with a fixed result. */
export function stubRecognition(page: Page, lines: unknown[]) {
    return page.evaluate((lines) => {
        validayDev.services.textRecognizer.recognizeText = async () => lines;
    }, lines);
}

export async function confirmPages(page: Page, pageCount: number) {
    await pressButton(page, /^Check \d+ pages?$/);

    for (let index = 1; index < pageCount; index++) await pressButton(page, 'Confirm and next');

    await pressButton(page, 'Confirm page');
}

/** Drags between two points of the page under review, given as fractions of its size. */
export async function dragOnPage(page: Page, start: [x: number, y: number], end: [x: number, y: number]) {
    const { x, y, width, height } = await page
        .getByRole('img', { name: /^Page \d+$/ })
        .last()
        .boundingBox();

    await page.mouse.move(x + start[0] * width, y + start[1] * height);
    await page.mouse.down();
    await page.mouse.move(x + end[0] * width, y + end[1] * height, { steps: 8 });
    await page.mouse.up();
}
