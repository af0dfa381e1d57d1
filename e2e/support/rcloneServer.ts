import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as baseTest } from '@playwright/test';

import { TEST_WEBDAV_LOGIN } from '../../dev/fakeSyncProviders';

/** Serves a new temporary directory with `rclone serve webdav` on a free loopback port, under a base path. */
async function startRcloneServer() {
    const directory = mkdtempSync(join(tmpdir(), 'validay-webdav-'));
    const { username, password } = TEST_WEBDAV_LOGIN;
    const options = { addr: '127.0.0.1:0', baseurl: '/dav/files', user: username, pass: password, config: '' };
    const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
    const child = spawn('rclone', ['serve', 'webdav', directory, ...flags], { stdio: ['ignore', 'ignore', 'pipe'] });
    let log = '';

    const origin = await new Promise<string>((resolve, reject) => {
        child.on('error', reject).on('exit', () => reject(new Error(`rclone exited: ${log}`)));
        child.stderr.on('data', (data) => {
            const match = (log += data).match(/(http:\/\/127\.0\.0\.1:\d+)\//);

            if (match) resolve(match[1]);
        });
    });

    return {
        directory,
        account: { provider: 'webdav' as const, url: `${origin}/dav/files`, username, password },
        async stop() {
            child.kill();
            await once(child, 'exit');
            rmSync(directory, { recursive: true });
        },
    };
}

export const test = baseTest.extend<{ server: Awaited<ReturnType<typeof startRcloneServer>> }>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern.
    async server({}, runTest) {
        const server = await startRcloneServer();

        await runTest(server);
        await server.stop();
    },
});

export { expect } from '@playwright/test';
