import { captureScreen } from '../support/captureScreen';
import { confirmPages, dragOnPage, stubRecognition } from '../support/exportFlow';
import { expect, openApp, openTab, pressButton, test } from '../support/fixtures';

test('export and share log', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await pressButton(page, 'Mia Rivera’s passport, 20 days');
    await pressButton(page, 'Export PDF');
    await pressButton(page, 'Check 3 pages');
    await captureScreen(page, 'export-review-scanning');
    await expect(page.getByText(/areas covered for you/)).toBeVisible();
    await dragOnPage(page, [0.32, 0.41], [0.56, 0.49]);
    await captureScreen(page, 'export-review');
    await pressButton(page, 'Back');
    await captureScreen(page, 'export-unchecked');
    await confirmPages(page, 3);
    await page.getByRole('switch', { name: /^Watermark/ }).click();
    await page.getByLabel('Who is it for?').fill('Hotel Sol');
    await captureScreen(page, 'export');
    await pressButton(page, /^Pages/);
    await captureScreen(page, 'export-pages');
    await pressButton(page, 'Close');
    await pressButton(page, /^Fields/);
    await page.getByRole('checkbox', { name: /^Date of birth/ }).click();
    await captureScreen(page, 'export-fields');
    await pressButton(page, 'Close');
    await page.getByText(/^Still visible on page/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'export-field-visible');
    await pressButton(page, 'Preview the PDF');
    await captureScreen(page, 'export-preview');
    await pressButton(page, 'Back');
    await page.evaluate(() => {
        const { pdfPrinter } = validayDev.services;
        const { printPdf } = pdfPrinter;
        const gate = new Promise((resolve) => (globalThis.resumePrinting = resolve));

        pdfPrinter.printPdf = (html) => gate.then(() => printPdf(html));
    });
    await pressButton(page, 'Share PDF');
    await captureScreen(page, 'export-progress');
    await page.evaluate(() => globalThis.resumePrinting());
    await expect(page.getByText('Shared, and recorded in your share log')).toBeVisible();
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');
    await page.evaluate(() => {
        validayDev.services.sharing.mode = 'completeWithoutDestination';
        validayDev.simulateAbsence(86_400_000);
    });
    await openTab(page, 'Settings');
    await pressButton(page, /^Add to calendar/);
    await pressButton(page, /^Share log/);
    await expect(page.getByText('Shared, and recorded in your share log')).toBeHidden();
    await captureScreen(page, 'share-log');
});

test('export of an unreadable page', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await stubRecognition(page, []);
    await pressButton(page, 'Tom Rivera’s passport, 140 days');
    await pressButton(page, 'Export PDF');
    await pressButton(page, 'Check 1 page');
    await captureScreen(page, 'export-review-failed');
    await pressButton(page, 'Confirm page');
    await captureScreen(page, 'export-review-uncovered');
});

test('calendar export failure', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await page.evaluate(() => (validayDev.services.sharing.mode = 'fail'));
    await openTab(page, 'Settings');
    await pressButton(page, /^Add to calendar/);
    await captureScreen(page, 'calendar-failed');
});

test('empty share log', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Settings');
    await captureScreen(page, 'calendar-empty');
    await pressButton(page, /^Share log/);
    await captureScreen(page, 'share-log-empty');
});
