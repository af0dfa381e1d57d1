import { captureScreen } from '../support/captureScreen';
import { expect, openApp, openTab, pressButton, test } from '../support/fixtures';
import { addFourthPerson, LONG_NAME } from '../support/people';

test('People on a fresh install', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'People');
    await captureScreen(page, 'people-fresh');
    await pressButton(page, /No documents/);
    await captureScreen(page, 'person-me');
    await pressButton(page, 'Back');
    await pressButton(page, 'Add person');
    await pressButton(page, 'Save');
    await captureScreen(page, 'person-form-error');
});

test('People', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await openTab(page, 'People');
    await captureScreen(page, 'people');
    await pressButton(page, /^Mia Rivera Child/);
    await captureScreen(page, 'person');
    await pressButton(page, 'Delete person');
    await captureScreen(page, 'person-delete');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Edit person');
    await captureScreen(page, 'person-form');
});

test('People after a downgrade', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await addFourthPerson(page);
    await expect(page.getByText(`${LONG_NAME} added`)).toBeVisible();
    await expect(page.getByText(`${LONG_NAME} added`)).toBeHidden();
    await page.evaluate(() => validayDev.services.billing.setSubscribed(false));
    await page.getByText('1 person is read-only').scrollIntoViewIfNeeded();
    await captureScreen(page, 'people-read-only');
    await pressButton(page, /^Maria/);
    await captureScreen(page, 'person-read-only');
});
