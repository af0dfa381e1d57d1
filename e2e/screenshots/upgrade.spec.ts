import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { openApp, openTab, pressButton, test } from '../support/fixtures';

function setBillingMode(page: Page, mode: string) {
    return page.evaluate((value) => (validayDev.services.billing.mode = value), mode);
}

test('Upgrade', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Settings');
    await setBillingMode(page, 'unreachable');
    await pressButton(page, /^Validay Pro/);
    await captureScreen(page, 'upgrade-unreachable');
    await setBillingMode(page, 'slow');
    await pressButton(page, 'Try again');
    await captureScreen(page, 'upgrade-loading');
    await page.getByText('£14.99 per year', { exact: true }).waitFor();
    await captureScreen(page, 'upgrade');
    await setBillingMode(page, 'refuse');
    await pressButton(page, 'Subscribe');
    await captureScreen(page, 'upgrade-cancelled');
    await setBillingMode(page, 'pending');
    await pressButton(page, 'Restore purchases');
    await captureScreen(page, 'upgrade-nothing-to-restore');
    await pressButton(page, 'Subscribe');
    await captureScreen(page, 'upgrade-pending');
    await page.evaluate(() => validayDev.services.billing.setSubscribed(true));
    await captureScreen(page, 'upgrade-pro');
    await pressButton(page, 'Done');
    await captureScreen(page, 'settings-pro');
});
