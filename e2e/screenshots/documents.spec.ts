import { captureScreen } from '../support/captureScreen';
import { openApp, pressButton, test } from '../support/fixtures';

test('Document detail', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await pressButton(page, /^Mia Rivera’s passport/);
    await captureScreen(page, 'detail');
    await pressButton(page, 'Open page 1 of 3');
    await captureScreen(page, 'detail-viewer');
    await pressButton(page, 'Close');
    await pressButton(page, 'More actions');
    await captureScreen(page, 'detail-menu');
    await pressButton(page, 'Delete');
    await captureScreen(page, 'detail-delete');
});
