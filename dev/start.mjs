// Starts the preview. Arguments go to `expo start`, for example `--port 8090`.
import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import './ocr/buildEngine.mjs';

const expoCli = fileURLToPath(import.meta.resolve('expo/bin/cli'));

spawn(process.execPath, [expoCli, 'start', import.meta.dirname, '--web', '--offline', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', BROWSER: 'none' },
}).on('exit', (exitCode) => process.exit(exitCode));
