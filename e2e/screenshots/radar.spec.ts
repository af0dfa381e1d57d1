import { captureScreen } from '../support/captureScreen';
import { expect, openApp, openTab, pressButton, test } from '../support/fixtures';
import { openModifiedSample } from '../support/sampleFamily';

test('empty Radar', async ({ page }) => {
    await openApp(page);
    await captureScreen(page, 'radar-empty');
});

test('Radar', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await captureScreen(page, 'radar');
    await page.evaluate(() => {
        validayDev.services.reminders.currentPermission = 'denied';
        validayDev.simulateAbsence(15 * 86_400_000);
    });
    await captureScreen(page, 'radar-reminders-off');
});

test('Radar with 40 due documents', async ({ page }) => {
    // The sample has 7 documents, of which 4 are due.
    await openModifiedSample(page, [
        `WITH RECURSIVE copies(n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM copies WHERE n < 35)
        INSERT INTO documents (id, createdAt, updatedAt, personId, templateId, country, title, "values", customFields,
            docNumber, expiryDate, status, reminderOffsets)
        SELECT 'copy-' || n, createdAt, updatedAt, personId, templateId, country, title, "values", customFields,
            docNumber, date('now', (n * n / 7 - 4) || ' days'), 'active', '[]'
        FROM copies JOIN documents ON documents.rowid = n % 7 + 1`,
    ]);
    await expect(page.getByRole('button', { name: /more in Months out$/ })).toBeVisible();
    await captureScreen(page, 'radar-full');
});

test('Radar with nothing due', async ({ page }) => {
    await openModifiedSample(page, [
        `UPDATE documents SET expiryDate = date(expiryDate, '+1 year'), status = 'active'`,
    ]);
    await expect(page.getByText('Nothing due in the next 180 days')).toBeVisible();
    await captureScreen(page, 'radar-nothing-due');
});

test('Settings', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await openTab(page, 'Settings');
    await captureScreen(page, 'settings');
    await pressButton(page, /^Default reminders/);
    await page.getByRole('checkbox', { name: '14 days' }).click();
    await captureScreen(page, 'default-reminders');
    await pressButton(page, 'Save');
    await captureScreen(page, 'default-reminders-scope');
});
