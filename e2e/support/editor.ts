import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import type { Page } from '@playwright/test';

import { createSpecimenSvg, SPECIMEN_SIZE } from '../../dev/specimen';
import type { OcrLine } from '../../src/domain/image';
import { findChromium } from './findChromium';
import { expect, pressButton } from './fixtures';

const VIDEO_PATH = resolve('build/e2e/camera.mjpeg');

/** A portrait frame in which the specimen lies inside the scanner's brackets. */
const CAMERA_FRAME_SIZE = { width: 1520, height: 2280 };

/** Recognition runs in WebAssembly, and tries four orientations of a page without text. */
export const RECOGNITION_TIMEOUT_MS = 150_000;

/** Options for `test.use`: Chromium's camera plays the file that `showToCamera` writes. */
export const FAKE_CAMERA_OPTIONS = {
    permissions: ['camera'],
    launchOptions: {
        executablePath: findChromium(),
        args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO_PATH}`],
    },
};

export async function renderSpecimenJpeg(page: Page, lines: OcrLine[], size = SPECIMEN_SIZE): Promise<Buffer> {
    const renderer = await page.context().newPage();

    await renderer.setViewportSize(size);
    await renderer.setContent(
        `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: #4a4038">${createSpecimenSvg(lines)}</body>`
    );

    const jpeg = await renderer.screenshot({ type: 'jpeg', quality: 90 });

    await renderer.close();

    return jpeg;
}

/** One JPEG is a valid MJPEG stream. Call it before the camera opens. */
export async function showToCamera(page: Page, lines: OcrLine[]) {
    mkdirSync(dirname(VIDEO_PATH), { recursive: true });
    writeFileSync(VIDEO_PATH, await renderSpecimenJpeg(page, lines, CAMERA_FRAME_SIZE));
}

/** In a browser, expo-camera reports that it is ready before the first frame arrives. */
export async function waitForCameraFrame(page: Page) {
    await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
}

/** Goes from an empty Radar to the choice of a capture method for a British passport. */
export async function startPassport(page: Page) {
    await pressButton(page, 'Add document');
    await pressButton(page, 'Continue');
    await page
        .getByRole('button', { name: /^Passport/ })
        .first()
        .click();
}

export async function choosePhotos(page: Page, jpegs: Buffer[]) {
    const fileChooser = page.waitForEvent('filechooser');

    await pressButton(page, /^Photo library/);
    await (
        await fileChooser
    ).setFiles(jpegs.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

export async function waitForReview(page: Page) {
    await expect(page.getByRole('button', { name: 'Page 1', exact: true })).toBeVisible({
        timeout: RECOGNITION_TIMEOUT_MS,
    });
    await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled({ timeout: RECOGNITION_TIMEOUT_MS });
}

export function getField(page: Page, label: string) {
    return page.getByRole('textbox', { name: label, exact: true });
}
