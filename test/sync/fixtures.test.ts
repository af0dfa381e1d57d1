import { createDecipheriv, createHmac, hkdfSync } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { SecretName } from '../../src/services/keyStore';
import { listDocuments } from '../../src/storage/repositories/documentRepository';
import { listPages } from '../../src/storage/repositories/pageRepository';
import { listPeople } from '../../src/storage/repositories/personRepository';
import { listShareLogEntries } from '../../src/storage/repositories/shareLogRepository';
import { createFakeSyncStore } from '../fakeSyncStore';
import { decodeFakeImage } from '../support/fakeImages';
import { createTestContext, createTestServices } from '../support/testServices';
import { countPendingChanges, createConnectedDevice, type Device, syncInOrder, TEST_KEY } from './syncDevices';

// The fixtures are files that format version 1 wrote. They never change: every later release must open them.
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/v1');

const EXPECTED_SUMMARY = {
    names: ['Ana Rivera', 'Zoë Rivera'],
    documents: [
        'Dive card D-77 2029-05-01 active',
        'Old passport 107185703 2026-11-02 archived',
        'Passport 533401372 2031-03-09 active',
    ],
    pages: [{ ocrText: 'P<GBRRIVERA<<ZOE', imageWidth: 2400 }],
    destinations: ['Mail'],
};

const readFixture = (path: string) => readFileSync(join(FIXTURE_DIRECTORY, path));

function readFixtureDirectory(directory: string) {
    return readdirSync(join(FIXTURE_DIRECTORY, directory)).map((name) => ({
        name,
        bytes: readFixture(join(directory, name)),
    }));
}

function loadFixtureCloud() {
    const cloud = createFakeSyncStore();

    for (const { name, bytes } of readFixtureDirectory('sync')) cloud.objects.set(name, new Uint8Array(bytes));

    return cloud;
}

async function openFixtureDevice() {
    const services = createTestServices();
    const secrets: Record<SecretName, string> = JSON.parse(String(readFixture('device/secrets.json')));
    const databaseKey = new Uint8Array(Buffer.from(secrets.storageKey, 'hex')).slice(0, 32);
    const connection = await services.sqliteDriver.openDatabase(databaseKey);

    for (const statement of String(readFixture('device/database.sql')).trim().split('\n'))
        await connection.runAsync(statement);
    for (const [name, value] of Object.entries(secrets)) await services.keyStore.setSecret(name as SecretName, value);
    for (const { name, bytes } of readFixtureDirectory('device/pages'))
        services.fileStore.files.set(`pages/${name}`, bytes);

    return createTestContext(services);
}

function summarizeDevice({ database, pageStore }: Device) {
    return database.read(async (manager) => {
        const documents = await listDocuments(manager);
        const pages = await listPages(manager, documents.find(({ title }) => title === 'Passport').id);

        return {
            names: (await listPeople(manager)).map(({ name }) => name),
            documents: documents.map((row) => `${row.title} ${row.docNumber} ${row.expiryDate} ${row.status}`).sort(),
            pages: await Promise.all(
                pages.map(async ({ ocrText, filePath }) => ({
                    ocrText,
                    imageWidth: decodeFakeImage(await pageStore.readJpeg(filePath, 'image')).width,
                }))
            ),
            destinations: (await listShareLogEntries(manager)).map(({ destination }) => destination),
        };
    });
}

describe('format version 1', () => {
    it('opens the database and its page files', async () => {
        expect(await summarizeDevice(await openFixtureDevice())).toEqual(EXPECTED_SUMMARY);
    });

    it('joins the store and reads its records', async () => {
        const device = await createConnectedDevice(loadFixtureCloud());

        await syncInOrder(device);

        expect(await summarizeDevice(device)).toEqual(EXPECTED_SUMMARY);
    });

    it('resumes sync from the database with nothing to upload', async () => {
        const device = await openFixtureDevice();

        device.services.syncProviders.cloud = loadFixtureCloud();
        await syncInOrder(device);

        expect([await countPendingChanges(device), device.services.syncProviders.cloud.objects.size]).toEqual([0, 11]);
    });

    it('can be decrypted and named with node:crypto alone, as docs/formats.md specifies', () => {
        const deriveKey = (purpose: string) =>
            Buffer.from(hkdfSync('sha256', TEST_KEY.secret, '', `validay/v1/${purpose}`, 32));
        const { name, bytes } = readFixtureDirectory('sync').find((file) => file.name.includes('-r-'));
        const decipher = createDecipheriv('aes-256-gcm', deriveKey('sync'), bytes.subarray(13, 25))
            .setAAD(Buffer.concat([bytes.subarray(0, 13), Buffer.from(name)]))
            .setAuthTag(bytes.subarray(-16));
        const { content, deviceId } = JSON.parse(
            String(Buffer.concat([decipher.update(bytes.subarray(25, -16)), decipher.final()]))
        );
        const [syncGenerationId] = name.split('-');
        const digest = createHmac('sha256', deriveKey('sync-names'))
            .update([syncGenerationId, content.kind, content.record.id, content.record.updatedAt, deviceId].join('/'))
            .digest('hex');

        expect(name).toBe(`${syncGenerationId}-r-${digest.slice(0, 32)}`);
    });
});
