import type { Locator, Page } from '@playwright/test';

import { expect, openApp, pressButton, test } from './support/fixtures';

async function swipeLeft(page: Page, y: number) {
    await page.mouse.move(330, y);
    await page.mouse.down();
    await page.mouse.move(60, y, { steps: 12 });
    await page.mouse.up();
}

const getWidth = async (locator: Locator) => (await locator.boundingBox()).width;

test.beforeEach(async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await pressButton(page, /^Mia Rivera’s passport/);
    await expect(page.getByLabel('Open page 1 of 3')).toBeInViewport();
});

test('a swipe moves the carousel to the next page without opening the viewer', async ({ page }) => {
    await swipeLeft(page, 180);

    await expect(page.getByLabel('Open page 2 of 3')).toBeInViewport({ ratio: 0.99 });
    await expect(page.getByText('Pinch or double-tap to zoom')).toBeHidden();
});

test('the viewer changes page with a swipe and with its buttons', async ({ page }) => {
    await pressButton(page, 'Open page 1 of 3');
    await expect(page.getByText('Page 1 of 3')).toBeVisible();
    await swipeLeft(page, 420);
    await expect(page.getByText('Page 2 of 3')).toBeVisible();
    await pressButton(page, 'Next page');

    await expect(page.getByText('Page 3 of 3')).toBeVisible();
});

test('a double tap zooms the page in the viewer', async ({ page }) => {
    const pageImage = page.getByRole('img', { name: 'Page 1' }).last();

    await pressButton(page, 'Open page 1 of 3');
    await expect.poll(() => getWidth(pageImage)).toBe(390);
    await page.mouse.dblclick(195, 420, { delay: 30 });

    await expect.poll(() => getWidth(pageImage)).toBeGreaterThan(780);
});
