import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { openApp, openTab, pressButton, test } from '../support/fixtures';

function configureAuthenticator(page: Page, method: string, result: string) {
    return page.evaluate(
        (modes) => {
            Object.assign(validayDev.services.authenticator, modes);
            validayDev.simulateAbsence(90_000);
        },
        { method, result }
    );
}

test('lock', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await page.getByText('Lock Validay?').scrollIntoViewIfNeeded();
    await captureScreen(page, 'lock-offer');
    await pressButton(page, 'Turn on app lock');
    await pressButton(page, 'Approve');
    await page.getByText('Lock Validay?').waitFor({ state: 'hidden' });
    await configureAuthenticator(page, 'face', 'cancelled');
    await captureScreen(page, 'lock');
    await configureAuthenticator(page, 'fingerprint', 'lockedOut');
    await pressButton(page, 'Unlock with fingerprint');
    await captureScreen(page, 'lock-locked-out');
    await configureAuthenticator(page, 'passcode', 'cancelled');
    await pressButton(page, 'Unlock with passcode');
    await captureScreen(page, 'lock-passcode');
    await configureAuthenticator(page, 'none', 'cancelled');
    await captureScreen(page, 'lock-not-enrolled');
});

test('privacy settings', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await configureAuthenticator(page, 'none', 'cancelled');
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: /Needs a passcode/ }).click();
    await captureScreen(page, 'lock-no-passcode');
    await pressButton(page, 'Not now');
    await pressButton(page, 'Delete all data');
    await captureScreen(page, 'delete-all-data');
});

test('recovery', async ({ page }) => {
    await openApp(page);
    await page.evaluate(() => validayDev.services.keyStore.deleteSecret('storageKey'));
    await page.reload();
    await page.addStyleTag({ content: '#dev-controls { display: none !important }' });
    await page.getByText('Can’t open your documents').waitFor();
    await captureScreen(page, 'recovery-missing-key');
    await pressButton(page, 'Restore from a backup');
    await captureScreen(page, 'recovery-confirm');
    await page.evaluate(() => {
        validayDev.services.authenticator.method = 'none';
        validayDev.services.sqliteDriver.deleteDatabase = () => Promise.reject(new Error('Injected failure'));
    });
    await pressButton(page, 'Erase and restore');
    await page.getByText('Deleting didn’t finish').waitFor();
    await captureScreen(page, 'recovery-erase-failed');
});
