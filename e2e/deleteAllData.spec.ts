import { expect, openApp, openTab, pressButton, test } from './support/fixtures';

test('Delete all data leaves only "Me" and no page file, also after a reload', async ({ page }) => {
    const listPageFiles = () => page.evaluate(() => validayDev.services.fileStore.listFiles('pages'));

    await openApp(page, { hasSampleFamily: true });
    expect(await listPageFiles()).toHaveLength(14);

    await openTab(page, 'Settings');
    await pressButton(page, 'Delete all data');
    await pressButton(page, 'Delete everything');
    await expect(page.getByText('No documents yet')).toBeVisible();
    expect(await listPageFiles()).toEqual([]);

    await openApp(page);
    await expect(page.getByText('No documents yet')).toBeVisible();
    await openTab(page, 'People');
    await expect(page.getByText('1 of 3 people on the free plan.')).toBeVisible();
});
