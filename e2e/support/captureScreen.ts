import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SETTLE_DELAY_MS = 400;

const VARIANTS = [
    { name: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
    { name: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 } },
    { name: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } },
] as const;

/** Writes the current screen to `screenshots/<name>.<variant>.png`, and fails on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string) {
    for (const variant of VARIANTS) {
        await page.emulateMedia({ colorScheme: variant.colorScheme });
        await page.setViewportSize(variant.viewport);
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: `screenshots/${name}.${variant.name}.png` });
    }

    const { violations } = await new AxeBuilder({ page }).analyze();
    const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);

    expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([]);
}
