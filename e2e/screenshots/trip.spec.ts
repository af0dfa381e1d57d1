import type { Page } from '@playwright/test';

import { addCalendarDays, getLocalDate } from '../../src/domain/calendarDate';
import { captureScreen } from '../support/captureScreen';
import { openApp, pressButton, test } from '../support/fixtures';

async function fillTrip(page: Page, countryName: string, daysAhead: number) {
    const arrivalDate = addCalendarDays(getLocalDate(new Date()), daysAhead);

    await pressButton(page, /^Destination/);
    await page.getByRole('searchbox').fill(countryName);
    await pressButton(page, countryName);

    for (const [name, date] of Object.entries({ Arriving: arrivalDate, Leaving: addCalendarDays(arrivalDate, 14) })) {
        const field = page.getByRole('textbox', { name });

        await field.click();
        await field.fill(date);
        await field.blur();
    }
}

test('Trip check', async ({ page }) => {
    await openApp(page, { hasSampleFamily: true });
    await pressButton(page, 'Check a trip');
    await pressButton(page, 'Check passports');
    await captureScreen(page, 'trip-errors');
    await pressButton(page, /^Destination/);
    await captureScreen(page, 'trip-destination');
    await pressButton(page, 'Back');
    await pressButton(page, 'Choose from calendar: Arriving on');
    await captureScreen(page, 'trip-calendar');
    await pressButton(page, 'Close');
    await fillTrip(page, 'France', 60);
    await captureScreen(page, 'trip-form');
    await pressButton(page, 'Check passports');
    await captureScreen(page, 'trip-result');
    await pressButton(page, /^Tom Rivera: Renew first/);
    await pressButton(page, 'Start renewal');
    await pressButton(page, 'Back');
    await pressButton(page, /^Mia Rivera: Renew first/);
    await pressButton(page, 'More actions');
    await pressButton(page, /^Archive/);
    await page.getByText('No longer in use').waitFor();
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await fillTrip(page, 'Morocco', 60);
    await pressButton(page, 'Check passports');
    await page.getByText('Confirm with the destination').scrollIntoViewIfNeeded();
    await captureScreen(page, 'trip-unknown-destination');
    await pressButton(page, 'Back');
    await fillTrip(page, 'Spain', 2);
    await page.getByRole('checkbox', { name: 'Tom Rivera' }).click();
    await page.getByRole('checkbox', { name: 'Mia Rivera' }).click();
    await pressButton(page, 'Check passports');
    await captureScreen(page, 'trip-fine');
});
