import type { Page } from '@playwright/test';

import { openTab, pressButton } from './fixtures';

export const LONG_NAME = 'Maria de los Ángeles Fernández-Villaverde Wolfeschlegelstein';

/** Subscribes, then adds a person named `LONG_NAME` to the sample family. */
export async function addFourthPerson(page: Page) {
    await openTab(page, 'People');
    await pressButton(page, 'Add person');
    await pressButton(page, 'Subscribe');
    await page.getByLabel('Name').fill(LONG_NAME);
    await pressButton(page, 'Save');
}
