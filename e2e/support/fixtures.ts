import { test as baseTest, expect, type Page } from '@playwright/test';

function hideDeveloperOverlays() {
    const styleSheet = new CSSStyleSheet();

    styleSheet.replaceSync('#dev-controls, .__expo_fast_refresh { display: none !important }');
    document.adoptedStyleSheets = [styleSheet];
}

/** Fails every test in which the page throws or makes a request that leaves the local origin. */
export const test = baseTest.extend({
    async page({ page, baseURL }, runTest) {
        const violations: string[] = [];

        await page.context().route(
            (url) => url.origin !== baseURL,
            (route) => {
                violations.push(`Request to ${route.request().url()}`);

                return route.abort();
            }
        );
        await page.addInitScript(hideDeveloperOverlays);
        page.on('pageerror', (error) => violations.push(`Uncaught ${error.stack}`));
        await runTest(page);
        expect(violations).toEqual([]);
    },
});

export { expect };

/** Opens the preview on Radar. */
export async function openApp(page: Page, { hasSampleFamily = false } = {}) {
    await page.goto(hasSampleFamily ? '/?sample' : '/', { timeout: 0 });
    await expect(page.getByRole('heading', { name: 'Radar' })).toBeVisible();
}

export function pressButton(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string) {
    return page.getByRole('tab', { name }).click();
}
