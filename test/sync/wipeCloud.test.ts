import { ExpectedError } from '../../src/domain/errors';
import { listDocuments } from '../../src/storage/repositories/documentRepository';
import { connectSync, wipeCloud } from '../../src/sync/connection';
import { runSync } from '../../src/sync/runSync';
import { readSyncState } from '../../src/sync/syncState';
import { createFakeSyncStore } from '../fakeSyncStore';
import { addDocument, setPro } from '../support/testRecords';
import { createConnectedDevice, createDevicePair, syncInOrder, TEST_ACCOUNT, TEST_KEY } from './syncDevices';

async function createSyncedPair(hasChangeFeed = true) {
    const pair = await createDevicePair(createFakeSyncStore({ hasChangeFeed }));

    await addDocument(pair.phone);
    await syncInOrder(pair.phone, pair.tablet);

    return pair;
}

describe('wipeCloud', () => {
    it('erases the cloud and then the credentials, even without Pro', async () => {
        const { cloud, phone } = await createSyncedPair();

        await setPro(phone, false);
        await wipeCloud(phone);

        expect([cloud.objects.size, await phone.services.keyStore.getSecret('syncCredentials')]).toEqual([0, null]);
    });

    it('rejects offline and keeps the credentials for another attempt', async () => {
        const { cloud, phone } = await createSyncedPair();

        phone.services.networkStatus.setOnline(false);
        await expect(wipeCloud(phone)).rejects.toBeInstanceOf(ExpectedError);
        phone.services.networkStatus.setOnline(true);
        await wipeCloud(phone);

        expect(cloud.objects.size).toBe(0);
    });

    it('finishes a wipe that was interrupted after the header was deleted', async () => {
        const { cloud, phone } = await createSyncedPair();

        cloud.onRequest = (request) => (request === 'wipe' ? Promise.reject(new Error('Injected failure')) : undefined);
        await expect(wipeCloud(phone)).rejects.toBeInstanceOf(ExpectedError);

        cloud.onRequest = () => {};

        await runSync(phone);
        await wipeCloud(phone);

        expect(cloud.objects.size).toBe(0);
    });

    it('leaves a store that another device has created since', async () => {
        const { cloud, phone, tablet } = await createSyncedPair();

        await wipeCloud(phone);
        await createConnectedDevice(cloud);
        await wipeCloud(tablet);

        expect(cloud.objects.size).toBe(1);
    });
});

describe.each([true, false])('another device, with hasChangeFeed %s,', (hasChangeFeed) => {
    it('turns sync off after a wipe and keeps its documents', async () => {
        const { phone, tablet } = await createSyncedPair(hasChangeFeed);

        await wipeCloud(phone);
        await runSync(tablet);

        expect(await readSyncState(tablet)).toMatchObject({ enabled: false, lastError: 'generationChanged' });
        expect(await tablet.database.read((manager) => listDocuments(manager))).toHaveLength(1);
    });

    it('uploads nothing to a store with a new generation', async () => {
        const { cloud, phone, tablet } = await createSyncedPair(hasChangeFeed);

        await wipeCloud(phone);
        await createConnectedDevice(cloud);
        await addDocument(tablet);

        expect((await runSync(tablet)).error).toBe('generationChanged');
        expect(cloud.objects.size).toBe(1);
    });

    it('deletes what it uploaded during the wipe', async () => {
        const { cloud, phone, tablet } = await createSyncedPair(hasChangeFeed);

        await addDocument(tablet);

        cloud.onRequest = async (request) => {
            if (request.startsWith('put')) await wipeCloud(phone);
        };

        await runSync(tablet);

        expect(cloud.objects.size).toBe(0);
    });

    it('uploads everything again once its user reconnects', async () => {
        const { cloud, phone, tablet } = await createSyncedPair(hasChangeFeed);

        await wipeCloud(phone);
        await runSync(tablet);
        await connectSync(tablet, TEST_ACCOUNT, TEST_KEY);
        await syncInOrder(tablet);

        expect(cloud.objects.size).toBe(2);
    });
});
