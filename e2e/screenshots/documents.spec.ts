import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { openApp, openTab, pressButton, test } from '../support/fixtures';
import { addFourthPerson } from '../support/people';

async function openSampleDocument(page: Page, rowName: RegExp) {
    await openApp(page, { hasSampleFamily: true });
    await openTab(page, 'Documents');
    await pressButton(page, rowName);
}

async function saveDocumentForm(page: Page) {
    await page.getByRole('textbox', { name: 'Passport number' }).fill('559203318');
    await page.getByRole('textbox', { name: /expiry date/i }).fill('30 Jan 2050');
    await pressButton(page, 'Save');
    await page.getByRole('button', { name: 'Export PDF' }).waitFor();
}

test('empty Documents', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Documents');
    await captureScreen(page, 'documents-empty');
    await page.evaluate(() => validayDev.services.reminders.tapNotification('deleted-id'));
    await captureScreen(page, 'detail-deleted');
});

test('Documents', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await openTab(page, 'Documents');
    await captureScreen(page, 'documents');
    await pressButton(page, 'Status');
    await captureScreen(page, 'documents-status-filter');
    await page.getByRole('radio', { name: 'Due soon' }).click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await page.getByRole('searchbox').fill('visa');
    await captureScreen(page, 'documents-no-matches');
});

test('Document detail', async ({ page }) => {
    await openSampleDocument(page, /ending in 1372/);
    await captureScreen(page, 'detail');
    await pressButton(page, 'Open page 1 of 3');
    await captureScreen(page, 'detail-viewer');
    await pressButton(page, 'Close');
    await pressButton(page, 'More actions');
    await captureScreen(page, 'detail-menu');
    await pressButton(page, 'Delete');
    await captureScreen(page, 'detail-delete');
});

test('Document detail states', async ({ page }) => {
    await openSampleDocument(page, /^Driving licence/);
    await captureScreen(page, 'detail-reminders-past');
    await pressButton(page, 'Back');
    await pressButton(page, /^ESTA/);
    await captureScreen(page, 'detail-no-pages');
    await pressButton(page, 'More actions');
    await pressButton(page, /^Archive/);
    await page.getByText('No longer in use').waitFor();
    await captureScreen(page, 'detail-archived');
    await pressButton(page, 'Back');
    await page.evaluate(() => {
        validayDev.services.reminders.currentPermission = 'denied';
        validayDev.simulateAbsence(0);
    });
    await pressButton(page, /^Residence permit, Germany/);
    await captureScreen(page, 'detail-renewing');
});

test('renewal history', async ({ page }) => {
    await openSampleDocument(page, /ending in 1372/);
    await pressButton(page, 'Mark renewed');
    await saveDocumentForm(page);
    await page.getByText('Renewal saved').waitFor({ state: 'hidden' });
    await page.getByRole('button', { name: /^Archived version/ }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'detail-history');
});

test('a read-only document', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await addFourthPerson(page);
    await openTab(page, 'Documents');
    await pressButton(page, 'Add a document');
    await page.getByRole('radio', { name: /^Maria/ }).click();
    await pressButton(page, 'Continue');
    await page
        .getByRole('button', { name: /^Passport/ })
        .first()
        .click();
    await pressButton(page, /^Manual/);
    await saveDocumentForm(page);
    await page.evaluate(() => validayDev.services.billing.setSubscribed(false));
    await page.getByRole('button', { name: 'Upgrade to make changes', exact: true }).waitFor();
    await captureScreen(page, 'detail-read-only');
    await pressButton(page, 'Back');
    await page.getByRole('searchbox').fill('angeles');
    await captureScreen(page, 'documents-long-name');
});
