import type { Page } from '@playwright/test';

import { pressButton } from './fixtures';

/** Reads two groups of the key on screen and types them back. `beforeConfirming` runs on the empty form. */
export async function confirmNewKey(page: Page, beforeConfirming = async () => {}) {
    const groups = new Map<number, string>();

    for (const number of [3, 8]) {
        groups.set(number, (await page.getByLabel(`Group ${number}:`).getAttribute('aria-label')).split(':')[1]);
    }

    await pressButton(page, 'I’ve saved it');
    await beforeConfirming();

    for (const [number, text] of groups) await page.getByLabel(`Group ${number}`).fill(text);

    await pressButton(page, 'Confirm key');
}
