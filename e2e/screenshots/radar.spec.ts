import { captureScreen } from '../support/captureScreen';
import { openApp, openTab, pressButton, test } from '../support/fixtures';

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
