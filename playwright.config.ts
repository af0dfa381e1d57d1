import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const port = process.env.PREVIEW_PORT ?? '8081';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
    // The first test waits for the bundle, which takes minutes with a cold cache.
    timeout: 420_000,
    expect: { timeout: 30_000 },
    workers: 1,
    forbidOnly: true,
    reporter: 'list',
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        actionTimeout: 30_000,
        launchOptions: { executablePath: findChromium() },
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
        { name: 'screenshots', testDir: 'e2e/screenshots' },
    ],
    webServer: { command: `npm run dev -- --port ${port}`, url: baseURL, reuseExistingServer: true, timeout: 300_000 },
});
