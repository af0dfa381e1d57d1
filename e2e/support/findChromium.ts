import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
    const candidates = (process.env.PATH ?? '')
        .split(delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));

    if (!executablePath)
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);

    return executablePath;
}
