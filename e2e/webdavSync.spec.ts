import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createWebdavStore } from '../src/adapters/cloud/webdavStore';
import { deleteDocument } from '../src/operations/deleteDocument';
import { connectSync } from '../src/sync/connection';
import { runSync } from '../src/sync/runSync';
import { JPEG_SIGNATURE } from '../test/support/fakeImages';
import { BACKUP_KEY, readContent } from '../test/support/testBackups';
import { addDocument, addPerson, setPro, storeTestPage } from '../test/support/testRecords';
import { createTestContext } from '../test/support/testServices';
import { expect, test } from './support/rcloneServer';

async function connectPhone({ account }) {
    const context = await createTestContext();

    context.services.syncProviders.createStore = createWebdavStore;
    await setPro(context);
    await connectSync(context, account, BACKUP_KEY);

    return context;
}

async function syncPhones(...phones) {
    for (const phone of phones) expect((await runSync(phone)).error).toBeNull();
}

/** The first phone saves a passport with two pages, and both phones sync. */
async function syncPassport(server) {
    const [firstPhone, secondPhone] = [await connectPhone(server), await connectPhone(server)];
    const person = await addPerson(firstPhone, { name: 'Mia Rivera' });
    const pages = [await storeTestPage(firstPhone, { width: 100 }), await storeTestPage(firstPhone, { width: 200 })];
    const document = await addDocument(firstPhone, { personId: person.id, pages });

    await syncPhones(firstPhone, secondPhone);

    return { firstPhone, secondPhone, document, recordIds: [person, document, ...pages].map(({ id }) => id) };
}

test('a document and its pages reach the second phone', async ({ server }) => {
    const { firstPhone, secondPhone, recordIds } = await syncPassport(server);
    const content = await readContent(secondPhone);

    expect(Object.keys(content)).toEqual(expect.arrayContaining(recordIds));
    expect(content).toEqual(await readContent(firstPhone));
});

test('a deletion on the second phone erases the pages on the first', async ({ server }) => {
    const { firstPhone, secondPhone, document } = await syncPassport(server);

    await deleteDocument(secondPhone, document.id);
    await syncPhones(secondPhone, firstPhone);

    expect(Object.keys(await readContent(firstPhone))).not.toContain(document.id);
    expect(firstPhone.services.fileStore.files.size).toBe(0);
});

test('the stored names and bytes hold no name, number, record id or JPEG header', async ({ server }) => {
    const { recordIds } = await syncPassport(server);
    const directory = join(server.directory, 'Validay');
    const names = readdirSync(directory);
    const storedBytes = Buffer.concat(
        names.flatMap((name) => [Buffer.from(name), readFileSync(join(directory, name))])
    );
    const secrets = ['Rivera', '533401372', '2031-03-09', 'passport', JPEG_SIGNATURE, ...recordIds];

    expect(names.length).toBeGreaterThanOrEqual(6);
    expect(secrets.filter((secret) => storedBytes.includes(secret))).toEqual([]);
});

test('a sync without changes makes one request', async ({ server }) => {
    const { secondPhone } = await syncPassport(server);
    const originalFetch = globalThis.fetch;
    const methods: string[] = [];

    globalThis.fetch = (url, init) => (methods.push(init.method), originalFetch(url, init));
    await syncPhones(secondPhone).finally(() => (globalThis.fetch = originalFetch));

    expect(methods).toEqual(['PROPFIND']);
});
