import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, openApp, openTab, pressButton, test } from '../support/fixtures';
import { confirmNewKey } from '../support/recoveryKey';

const FIXTURE = readFileSync('test/fixtures/v1/backup.validay');
const KEY_TEXT = readFileSync('test/fixtures/v1/backupKey.txt', 'utf8');

async function pickFile(page: Page, bytes: Uint8Array) {
    const fileChooser = page.waitForEvent('filechooser');

    await pressButton(page, /^Choose (backup|another) file/);
    await (
        await fileChooser
    ).setFiles({ name: 'backup.validay', mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

/** Holds the calls of a cipher method after the first `allowedCallCount` until the returned function is called. */
async function pauseCipher(page: Page, method: 'encrypt' | 'decrypt', allowedCallCount = 14) {
    await page.evaluate(
        ([name, maxCallCount]) => {
            const { cipher } = validayDev.services;
            const original = cipher[name];
            const resumption = new Promise((resolve) => (globalThis.resumeCipher = resolve));
            let callCount = 0;

            cipher[name] = async (...parameters) => (
                ++callCount > maxCallCount && (await resumption),
                original(...parameters)
            );
        },
        [method, allowedCallCount]
    );

    return () => page.evaluate(() => globalThis.resumeCipher());
}

async function deleteDocument(page: Page, name: RegExp) {
    await page.getByRole('button', { name }).last().click();
    await pressButton(page, /^More/);
    await pressButton(page, 'Delete');
    await page.getByRole('heading', { name: /^Delete/ }).waitFor();
    await pressButton(page, 'Delete');
}

test('Backup, and a restore of deleted documents', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await page.getByRole('button', { name: 'Back up', exact: true }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'backup-notice');
    await pressButton(page, 'Back up');
    await captureScreen(page, 'backup-never');
    await pressButton(page, 'Back up now');

    const resumeBackup = await pauseCipher(page, 'encrypt');
    const download = page.waitForEvent('download');

    await confirmNewKey(page);
    await captureScreen(page, 'backup-progress');
    await resumeBackup();

    const bytes = readFileSync(await (await download).path());

    await expect(page.getByText('Your backup is up to date')).toBeVisible();
    await captureScreen(page, 'backup-current');
    await pressButton(page, 'Back');
    await openTab(page, 'Documents');
    await deleteDocument(page, /Driving licence/);
    await deleteDocument(page, /Residence permit/);
    await openTab(page, 'Settings');
    await pressButton(page, /^Backup/);
    await captureScreen(page, 'backup-outdated');
    await pressButton(page, /^Restore from a backup/);

    const resumeRestore = await pauseCipher(page, 'decrypt');

    await pickFile(page, bytes);
    await captureScreen(page, 'restore-progress');
    await resumeRestore();
    await page.getByRole('checkbox', { name: /Driving licence/ }).click();
    await captureScreen(page, 'restore-deleted');
    await pressButton(page, 'Restore');
    await expect(page.getByText('Backup restored')).toBeVisible();
});

test('Restore on a fresh install', async ({ page }) => {
    await openApp(page);
    await pressButton(page, 'Restore from a backup');
    await captureScreen(page, 'restore-start');
    await pickFile(page, Buffer.from('%PDF-1.7'));
    await captureScreen(page, 'restore-not-backup');
    await pickFile(page, FIXTURE.with(8, 2));
    await captureScreen(page, 'restore-newer-version');
    await pickFile(page, FIXTURE.subarray(0, 20));
    await captureScreen(page, 'restore-damaged');
    await pickFile(page, FIXTURE);
    await page.getByRole('textbox', { name: 'Recovery key' }).fill(KEY_TEXT);
    await captureScreen(page, 'restore-key');
    await pressButton(page, 'Continue');
    await captureScreen(page, 'restore-ready');
    await pressButton(page, 'Restore');
    await expect(page.getByText('Backup restored')).toBeVisible();
    await captureScreen(page, 'restore-done');
    await pressButton(page, 'Done');
    await expect(page.getByText('Nothing due in the next 180 days')).toBeVisible();
    await page.evaluate(() =>
        validayDev.services.keyStore.setSecret('recoveryKeys', JSON.stringify(['07'.repeat(16)]))
    );
    await page.reload();
    await openTab(page, 'Settings');
    await pressButton(page, /^Backup/);
    await captureScreen(page, 'backup-key-replaced');
});

test('a restore that exceeds the free tier, then a backup with an unreadable page', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await pressButton(page, 'Back up');
    await pressButton(page, /^Restore from a backup/);
    await pickFile(page, FIXTURE);
    await page.getByRole('textbox', { name: 'Recovery key' }).fill(KEY_TEXT);
    await pressButton(page, 'Continue');

    const resumeRestore = await pauseCipher(page, 'encrypt', 1);

    await pressButton(page, 'Restore');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await page.getByRole('button', { name: 'See details' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'restore-notice');
    await resumeRestore();
    await pressButton(page, 'See details');
    await expect(page.getByText('1 person is read-only')).toBeVisible();
    await captureScreen(page, 'restore-read-only');
    await pressButton(page, 'Done');
    await page.evaluate(() => validayDev.services.fileStore.deleteFile('pages/33333333-3333-4333-8333-333333333331'));
    await pressButton(page, 'Back up');
    await pressButton(page, 'Back up now');
    await expect(page.getByText('Your last backup is missing 1 page')).toBeVisible();
    await captureScreen(page, 'backup-missing-page');
});
