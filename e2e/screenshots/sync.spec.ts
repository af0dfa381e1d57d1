import type { Page } from '@playwright/test';

import { TEST_WEBDAV_LOGIN } from '../../dev/fakeSyncProviders';
import { captureScreen } from '../support/captureScreen';
import { expect, openApp, openTab, pressButton, test } from '../support/fixtures';
import { confirmNewKey } from '../support/recoveryKey';
import { openModifiedSample } from '../support/sampleFamily';

const SYNC_TIMEOUT_MS = 60_000;

async function captureWithHeading(page: Page, heading: string, name: string) {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible({ timeout: SYNC_TIMEOUT_MS });
    await captureScreen(page, name);
}

async function openSyncSetup(page: Page) {
    await openApp(page, { hasSampleFamily: true });
    await page.evaluate(() => validayDev.services.billing.setSubscribed(true));
    await openTab(page, 'Settings');
    await expect(page.getByText('Encrypted, in your own cloud', { exact: true })).toBeVisible();
    await page.getByRole('switch', { name: /^Sync/ }).click();
}

function setCloudMode(page: Page, mode: string) {
    return page.evaluate((newMode) => void (validayDev.services.syncProviders.cloud.mode = newMode), mode);
}

async function captureAfterSync(page: Page, heading: string, name: string) {
    await pressButton(page, 'Sync now');
    await captureWithHeading(page, heading, name);
}

test('sync setup', async ({ page }) => {
    await openSyncSetup(page);
    await captureScreen(page, 'sync-provider');
    await setCloudMode(page, 'notSignedIn');
    await pressButton(page, 'Continue');
    await captureWithHeading(page, 'Not signed in', 'sync-not-signed-in');
    await pressButton(page, 'OK');
    await setCloudMode(page, 'available');
    await page.getByRole('radio', { name: /^WebDAV/ }).click();
    await pressButton(page, 'Continue');
    await page.getByLabel('Server address').fill('http://cloud.example.com');
    await pressButton(page, 'Connect');
    await captureScreen(page, 'sync-webdav-invalid');
    await page.getByLabel('Server address').fill('cloud.example.com/dav');
    await page.getByLabel('Username').fill(TEST_WEBDAV_LOGIN.username);
    await page.getByLabel('Password', { exact: true }).fill('mistyped');
    await pressButton(page, 'Connect');
    await captureWithHeading(page, 'Not signed in', 'sync-webdav-refused');
    await pressButton(page, 'OK');
    await page.getByLabel('Password', { exact: true }).fill(TEST_WEBDAV_LOGIN.password);
    await pressButton(page, 'Connect');
    await captureWithHeading(page, 'Save your recovery key', 'recovery-key-create');
    await confirmNewKey(page, () => captureScreen(page, 'recovery-key-confirm'));
    await captureWithHeading(page, 'Ready to sync', 'sync-ready');
});

test('sync status', async ({ page }) => {
    await openSyncSetup(page);
    await pressButton(page, 'Continue');
    await confirmNewKey(page);
    await page.evaluate(() => {
        const { cloud } = validayDev.services.syncProviders;

        cloud.onRequest = () =>
            cloud.objects.size < 9 ? undefined : new Promise((resolve) => (window.resumeSync = resolve));
    });
    await pressButton(page, 'Start syncing');
    await page.waitForFunction(() => window.resumeSync);
    await expect(page.getByText('Sync is on')).toBeHidden({ timeout: SYNC_TIMEOUT_MS });
    await captureScreen(page, 'sync-progress');
    await setCloudMode(page, 'storageFull');
    await page.evaluate(() => {
        validayDev.services.syncProviders.cloud.onRequest = () => {};

        window.resumeSync();
    });
    await captureAfterSync(page, 'Your cloud storage is full', 'sync-storage-full');
    await setCloudMode(page, 'available');
    await captureAfterSync(page, 'Up to date', 'sync-status');
    await pressButton(page, /^Show recovery key/);
    await captureScreen(page, 'recovery-key-sheet');
    await pressButton(page, 'Close');
    await pressButton(page, /^Turn off sync/);
    await captureScreen(page, 'sync-turn-off');
    await pressButton(page, 'Cancel');
    await page.evaluate(() => validayDev.services.networkStatus.setOnline(false));
    await captureAfterSync(page, 'Can’t reach your cloud', 'sync-offline');
    await page.evaluate(() => {
        const { objects } = validayDev.services.syncProviders.cloud;

        objects.set(`${[...objects.keys()].find((id) => id.includes('-r-'))}0`, new Uint8Array(3));
        validayDev.services.networkStatus.setOnline(true);
    });
    await captureAfterSync(page, 'Some cloud data is damaged', 'sync-damaged');
    await pressButton(page, 'Back');
    await page.getByText('Sync status').scrollIntoViewIfNeeded();
    await captureScreen(page, 'sync-settings');
    await pressButton(page, /^Sync status/);
    await page.evaluate(() => validayDev.services.billing.setSubscribed(false));
    await captureWithHeading(page, 'Sync is paused', 'sync-paused');
    await page.evaluate(async () => {
        await validayDev.services.syncProviders.cloud.wipe();
        validayDev.services.billing.setSubscribed(true);
    });
    await captureWithHeading(page, 'Your cloud copy was erased', 'sync-generation-changed');
    await page.evaluate(() => validayDev.services.syncProviders.cloud.objects.set('store-v1-00-00', new Uint8Array(1)));
    await pressButton(page, 'Sync these documents again');
    await pressButton(page, 'Continue');
    await page.getByRole('textbox', { name: 'Recovery key' }).fill('000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS7');
    await pressButton(page, 'Continue');
    await captureScreen(page, 'recovery-key-enter');
});

test('sync notices', async ({ page }) => {
    await openModifiedSample(page, [
        `UPDATE documents SET replacesId = 'renewed' WHERE id IN
             (SELECT id FROM documents WHERE templateId LIKE '%passport' AND status != 'archived' LIMIT 2)`,
        `INSERT INTO settings SELECT 'restoredPersonIds', json_array(id) FROM people WHERE NOT isSelf LIMIT 1`,
    ]);
    await captureScreen(page, 'sync-notices');
    await pressButton(page, 'Choose which stays');
    await captureScreen(page, 'sync-renewal-conflict');
});
