import type { Page } from '@playwright/test';

import { createSpecimenLines, PASSPORT_SPECIMEN } from '../dev/specimen';
import { ALTERED_PASSPORT_LINES } from '../test/support/alteredSpecimen';
import {
    choosePhotos,
    FAKE_CAMERA_OPTIONS,
    getField,
    renderSpecimenJpeg,
    showToCamera,
    startPassport,
    waitForCameraFrame,
    waitForReview,
} from './support/editor';
import { expect, openApp, openTab, pressButton, test } from './support/fixtures';

const PASSPORT_LINES = createSpecimenLines(PASSPORT_SPECIMEN);

test.use(FAKE_CAMERA_OPTIONS);

async function scanPages(page: Page, pageCount: number) {
    await waitForCameraFrame(page);

    for (let index = 0; index < pageCount; index++) await pressButton(page, index === 0 ? 'Take photo' : 'Add page');

    await pressButton(page, 'Done');
    await waitForReview(page);
}

function getPageTile(page: Page, pageNumber: number) {
    return page.getByRole('button', { name: `Page ${pageNumber}`, exact: true });
}

test('check 3: a clean passport is read without flags, and saved in four taps', async ({ page }) => {
    await showToCamera(page, PASSPORT_LINES);
    await openApp(page);
    await pressButton(page, 'Scan a document');
    await scanPages(page, 1);

    await expect(getField(page, 'Passport number')).toHaveValue('533401372');
    await expect(getField(page, 'Name')).toHaveValue('Mia Rivera');
    await expect(getField(page, 'Expiry date')).toHaveValue('9 Mar 2031');
    await expect(page.getByText('Compare it with the page')).toHaveCount(0);

    await pressButton(page, 'Save');

    await expect(page.getByRole('button', { name: 'Copy Passport number' })).toBeVisible();
});

test('check 4: an altered digit is filled in and highlighted beside its part of the page', async ({ page }) => {
    await showToCamera(page, ALTERED_PASSPORT_LINES);
    await openApp(page);
    await startPassport(page);
    await pressButton(page, /^Camera/);
    await scanPages(page, 1);

    await expect(getField(page, 'Passport number')).toHaveValue('533401872');
    await expect(page.getByText('A check digit doesn’t add up').first()).toBeVisible();
    await expect(page.getByRole('img', { name: 'Passport number on the page' })).toBeVisible();
});

test('check 5: three shots make one document with three pages', async ({ page }) => {
    await showToCamera(page, PASSPORT_LINES);
    await openApp(page);
    await startPassport(page);
    await pressButton(page, /^Camera/);
    await scanPages(page, 3);
    await pressButton(page, 'Save');

    await expect(page.getByRole('button', { name: 'Open page 1 of 3' })).toBeVisible();

    await pressButton(page, 'Back');
    await openTab(page, 'Documents');

    await expect(page.getByRole('button', { name: /^Passport, United Kingdom/ })).toHaveCount(1);
});

test('dragging a thumbnail reorders the pages', async ({ page }) => {
    const jpegs = [
        await renderSpecimenJpeg(page, PASSPORT_LINES),
        await renderSpecimenJpeg(page, PASSPORT_LINES.slice(1)),
    ];

    await openApp(page);
    await startPassport(page);
    await choosePhotos(page, jpegs);
    await waitForReview(page);

    const firstImageUri = await getPageTile(page, 1).locator('img').getAttribute('src');
    const source = await getPageTile(page, 1).boundingBox();
    const target = await getPageTile(page, 2).boundingBox();

    await page.mouse.move(source.x + 40, source.y + 50);
    await page.mouse.down();
    // The drag starts after a long press.
    await page.waitForTimeout(800);
    await page.mouse.move(target.x + 60, target.y + 50, { steps: 20 });
    await page.waitForTimeout(400);
    await page.mouse.up();

    await expect(getPageTile(page, 2).locator('img')).toHaveAttribute('src', firstImageUri);
});

test('a typed draft and the saved document each survive a reload', async ({ page }) => {
    await openApp(page);
    await startPassport(page);
    await pressButton(page, /^Manual/);
    await getField(page, 'Passport number').fill('533 401 372');
    await getField(page, 'Name').fill('Mia Rivera');
    await getField(page, 'Expiry date').fill('9.3.2099');
    await pressButton(page, 'Close');
    await pressButton(page, 'Keep as draft');
    await expect(page.getByText('Passport · Not saved yet')).toBeVisible();
    await openApp(page);
    await pressButton(page, 'Continue');
    await pressButton(page, 'Save');
    await expect(page.getByText('533401372')).toBeVisible();
    await openApp(page);

    await expect(page.getByText('Next: Your passport, 9 Mar 2099')).toBeVisible();
});
