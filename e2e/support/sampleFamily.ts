import type { Page } from '@playwright/test';

import { openApp } from './fixtures';

/** Opens Radar after running `statements` on the sample family's database. */
export async function openModifiedSample(page: Page, statements: string[]) {
    await openApp(page, { hasSampleFamily: true });
    await page.evaluate(async (sqlStatements) => {
        const connection = await validayDev.services.sqliteDriver.openDatabase(new Uint8Array(32));

        for (const sql of sqlStatements) await connection.runAsync(sql);
    }, statements);
    await openApp(page, { hasSampleFamily: true });
}
