import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createWebdavStore } from '../src/adapters/cloud/webdavStore';
import { SYNC_STORE_CONTRACT } from '../test/cloud/syncStoreContract';
import { expect, test } from './support/rcloneServer';

const OBJECT = { id: 'a', bytes: Uint8Array.of(1) };

for (const [title, runCase] of Object.entries(SYNC_STORE_CONTRACT)) {
    test(title, ({ server }) => runCase(() => createWebdavStore(server.account)));
}

test('is not signed in with a wrong password', async ({ server }) => {
    const store = createWebdavStore({ ...server.account, password: 'wrong' });

    expect(await store.signedIn()).toBe(false);
    await expect(store.list(null)).rejects.toMatchObject({ code: 'notSignedIn' });
});

test('is unavailable at a path that does not exist', async ({ server }) => {
    const store = createWebdavStore({ ...server.account, url: `${server.account.url}/missing` });

    await expect(store.signedIn()).rejects.toMatchObject({ code: 'unavailable' });
});

test('works in a directory with a space and an accent, and with a trailing slash', async ({ server }) => {
    mkdirSync(join(server.directory, 'Zoë docs'));

    const store = createWebdavStore({ ...server.account, url: `${server.account.url}/Zoë docs/` });

    await store.put(OBJECT);

    expect((await store.list(null)).ids).toEqual(['a']);
});

test('does not list an interrupted upload or a foreign file', async ({ server }) => {
    mkdirSync(join(server.directory, 'Validay', 'directory'), { recursive: true });
    for (const name of ['a.x1.upload', '.DS_Store', 'b']) writeFileSync(join(server.directory, 'Validay', name), 'x');

    expect((await createWebdavStore(server.account).list(null)).ids).toEqual(['b']);
});

test('wipes only its own directory', async ({ server }) => {
    const store = createWebdavStore(server.account);

    writeFileSync(join(server.directory, 'notes.txt'), 'x');
    await store.put(OBJECT);
    await store.wipe();

    expect(readdirSync(server.directory)).toEqual(['notes.txt']);
});
