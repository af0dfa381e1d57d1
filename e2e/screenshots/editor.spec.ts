import { ALTERED_PASSPORT_LINES } from '../../test/support/alteredSpecimen';
import { captureScreen } from '../support/captureScreen';
import {
    FAKE_CAMERA_OPTIONS,
    getField,
    RECOGNITION_TIMEOUT_MS,
    showToCamera,
    startPassport,
    waitForCameraFrame,
    waitForReview,
} from '../support/editor';
import { openApp, openTab, pressButton, test } from '../support/fixtures';

test.use(FAKE_CAMERA_OPTIONS);

test('the four steps', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await openTab(page, 'Documents');
    await pressButton(page, 'Add a document');
    await captureScreen(page, 'editor-person');
    await pressButton(page, 'Continue');
    await captureScreen(page, 'editor-template');
    await pressButton(page, 'All countries');
    await captureScreen(page, 'editor-countries');
    await pressButton(page, 'Back');
    await page.getByRole('searchbox').last().fill('residence');
    await captureScreen(page, 'editor-template-search');
    await page.getByRole('searchbox').last().fill('sailing');
    await captureScreen(page, 'editor-template-search-empty');
    await pressButton(page, /^Other \/ custom/);
    await captureScreen(page, 'editor-method');
    await pressButton(page, /^Manual/);
    await captureScreen(page, 'editor-custom');
    await pressButton(page, /^Reminders/);
    await pressButton(page, 'Add a field');
    await page.getByText('Another number of days').scrollIntoViewIfNeeded();
    await captureScreen(page, 'editor-custom-field');
});

test('errors and drafts', async ({ page }) => {
    await openApp(page);
    await startPassport(page);
    await pressButton(page, /^Manual/);
    await getField(page, 'Passport number').fill('12345');
    await pressButton(page, 'Choose from calendar: Expiry date');
    await captureScreen(page, 'editor-calendar');
    await pressButton(page, new Date().toLocaleDateString('en-GB', { month: 'long', year: 'numeric' }));
    await captureScreen(page, 'editor-calendar-years');
    await pressButton(page, 'Close');
    await getField(page, 'Expiry date').fill('31/02/2031');
    await pressButton(page, 'Save');
    await captureScreen(page, 'editor-errors');
    await pressButton(page, 'Close');
    await captureScreen(page, 'editor-leave');
    await pressButton(page, 'Keep as draft');
    await captureScreen(page, 'radar-draft');
    await pressButton(page, 'Scan a document');
    await captureScreen(page, 'editor-draft-conflict');
});

test('scanning', async ({ page }) => {
    await showToCamera(page, ALTERED_PASSPORT_LINES);
    await openApp(page, { hasSampleFamily: true });
    await pressButton(page, 'Scan a document');
    await waitForCameraFrame(page);
    await captureScreen(page, 'camera');
    await pressButton(page, 'Take photo');
    await page.getByText('Some details need a look').waitFor({ timeout: RECOGNITION_TIMEOUT_MS });
    await captureScreen(page, 'camera-page-read');
    await pressButton(page, 'Add page');
    await pressButton(page, 'Done');
    await waitForReview(page);
    await captureScreen(page, 'editor-review');
    await pressButton(page, 'Page 1');
    await captureScreen(page, 'editor-page');
});

test('a scan that is being read, and one without text', async ({ page }) => {
    await showToCamera(page, []);
    await openApp(page);
    await page.evaluate(() => {
        const lines = new Promise((resolve) => (window.finishRecognition = () => resolve([])));

        validayDev.services.textRecognizer.recognizeText = () => lines;
    });
    await pressButton(page, 'Scan a document');
    await waitForCameraFrame(page);
    await pressButton(page, 'Take photo');
    await pressButton(page, 'Done');
    await captureScreen(page, 'editor-reading');
    await page.evaluate(() => window.finishRecognition());
    await pressButton(page, /^Driving licence \(Great/);
    await waitForReview(page);
    await captureScreen(page, 'editor-unread');
});

test('renewal', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await pressButton(page, /^Next needing attention/);
    await pressButton(page, 'Mark renewed');
    await captureScreen(page, 'editor-renew');
});

test('denied camera', async ({ page }) => {
    await page.context().clearPermissions();
    await openApp(page);
    await pressButton(page, 'Scan a document');
    await page.getByText('Camera access is off').waitFor();
    await captureScreen(page, 'camera-denied');
});
