import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { type Page, test } from '@playwright/test';

import { pressButton } from './fixtures';

function runCommand(command: string, ...args: string[]): string {
    return execFileSync(command, args, {
        encoding: 'utf8',
        stdio: ['ignore', 'pipe', 'ignore'],
        env: { ...process.env, OMP_THREAD_LIMIT: '1' },
    });
}

/** Shares the export, prints the HTML that the preview downloads, and returns the path of the PDF. */
export async function shareAndPrintPdf(page: Page, name: string): Promise<string> {
    const download = page.waitForEvent('download', { timeout: 120_000 });

    await pressButton(page, 'Share PDF');

    const html = readFileSync(await (await download).path(), 'utf8');
    const printer = await page.context().newPage();
    const path = test.info().outputPath(`${name}.pdf`);

    await printer.setContent(html);
    await printer.pdf({ path, preferCSSPageSize: true });
    await printer.close();

    return path;
}

export function readPdfText(path: string): string {
    return runCommand('pdftotext', path, '-');
}

export function readPdfInfo(path: string): string {
    return runCommand('pdfinfo', path);
}

/** Extracts every embedded image and returns their recognized text. */
export function recognizePdfImages(path: string): string {
    runCommand('pdfimages', '-all', path, `${path}-image`);

    return readdirSync(dirname(path))
        .filter((fileName) => fileName.startsWith(`${basename(path)}-image`))
        .map((fileName) => runCommand('tesseract', join(dirname(path), fileName), '-', '--psm', '11'))
        .join('\n');
}
