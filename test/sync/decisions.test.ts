import { INITIAL_SELF } from '../../src/domain/people';
import { findRenewalConflicts } from '../../src/domain/renewalConflicts';
import { deleteDocument } from '../../src/operations/deleteDocument';
import { deletePerson } from '../../src/operations/deletePerson';
import { resolveRenewalConflict } from '../../src/operations/resolveRenewalConflict';
import { listDocuments } from '../../src/storage/repositories/documentRepository';
import { listPages } from '../../src/storage/repositories/pageRepository';
import { listPeople } from '../../src/storage/repositories/personRepository';
import { readSetting } from '../../src/storage/repositories/settingRepository';
import { restoredPersonIdsSetting } from '../../src/storage/settings/syncSettings';
import { connectSync, inspectAccount } from '../../src/sync/connection';
import { loadKeyring, setCurrentKey } from '../../src/sync/keys/keyring';
import { runSync } from '../../src/sync/runSync';
import { patchSyncState, readSyncState } from '../../src/sync/syncState';
import { createFakeSyncStore } from '../fakeSyncStore';
import { addDocument, addPerson, storeTestPage } from '../support/testRecords';
import {
    countPendingChanges,
    createConnectedDevice,
    createDevice,
    createDevicePair,
    type Device,
    listObjectIds,
    OTHER_KEY,
    syncInOrder,
    TEST_ACCOUNT,
    TEST_KEY,
} from './syncDevices';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const readDocuments = ({ database }: Device) => database.read((manager) => listDocuments(manager));
const readTitles = async (device: Device) => (await readDocuments(device)).map(({ title }) => title).sort();
const readNames = async ({ database }: Device) => (await database.read(listPeople)).map(({ name }) => name);
const readPages = ({ database }: Device) => database.read((manager) => listPages(manager, 'passport'));
const readRestoredIds = ({ database }: Device) =>
    database.read((manager) => readSetting(manager, restoredPersonIdsSetting));

async function readStatuses(device: Device) {
    return Object.fromEntries((await readDocuments(device)).map(({ id, status }) => [id, status]));
}

function savePassport(device: Device, elapsedMs: number, overrides = {}) {
    device.services.clock.advanceTime(elapsedMs);

    return addDocument(device, { id: 'passport', ...overrides });
}

async function createPairWithPassport(cloud = createFakeSyncStore()) {
    const pair = await createDevicePair(cloud);

    await savePassport(pair.phone, 0);
    await syncInOrder(pair.phone, pair.tablet);

    return pair;
}

describe('two recovery keys', () => {
    it('tells a second device which key the store needs', async () => {
        const { cloud } = await createDevicePair();

        expect(await inspectAccount((await createDevice(cloud)).services, TEST_ACCOUNT)).toBe(TEST_KEY.keyId);
    });

    it('refuses another key for a store that holds data, and changes nothing', async () => {
        const { cloud } = await createPairWithPassport();
        const objectsBefore = new Map(cloud.objects);
        const device = await createDevice(cloud);

        await expect(connectSync(device, TEST_ACCOUNT, OTHER_KEY)).rejects.toThrow(`expected ${TEST_KEY.keyId}`);
        expect(cloud.objects).toEqual(objectsBefore);
        expect((await readSyncState(device)).enabled).toBe(false);
    });

    it('keeps the key that joining replaces', async () => {
        const device = await createDevice((await createDevicePair()).cloud);

        await setCurrentKey(device.services.keyStore, OTHER_KEY);
        await connectSync(device, TEST_ACCOUNT, TEST_KEY);

        expect(await loadKeyring(device.services.keyStore)).toEqual([TEST_KEY, OTHER_KEY]);
    });

    it('leaves one store when two devices create it at once', async () => {
        const cloud = createFakeSyncStore();
        const [phone, tablet] = [await createDevice(cloud), await createDevice(cloud)];

        cloud.onRequest = async (request) => {
            if (!request.startsWith('put')) return;

            cloud.onRequest = () => {};

            await connectSync(tablet, TEST_ACCOUNT, OTHER_KEY);
        };

        await expect(connectSync(phone, TEST_ACCOUNT, TEST_KEY)).rejects.toMatchObject({ code: 'unavailable' });
        expect([...cloud.objects.keys()]).toEqual([expect.stringContaining(OTHER_KEY.keyId)]);
    });
});

describe.each([true, false])('listing with hasChangeFeed %s', (hasChangeFeed) => {
    it('delivers an offline edit that is uploaded after later edits', async () => {
        const { phone, tablet } = await createDevicePair(createFakeSyncStore({ hasChangeFeed }));

        await addDocument(phone, { title: 'Made offline' });
        await savePassport(tablet, DAY_MS, { title: 'Made a day later' });
        await syncInOrder(tablet, tablet, phone, tablet);

        expect(await readTitles(tablet)).toEqual(['Made a day later', 'Made offline']);
    });

    it('never treats a missing object as a deletion, and uploads it again', async () => {
        const { cloud, phone, tablet } = await createPairWithPassport(createFakeSyncStore({ hasChangeFeed }));
        const [objectId] = listObjectIds(cloud, 'record');

        cloud.objects.delete(objectId);
        tablet.services.clock.advanceTime(7 * DAY_MS);
        await syncInOrder(tablet, phone);

        expect(await readTitles(tablet)).toEqual(['Passport']);
        expect(listObjectIds(cloud, 'record')).toEqual([objectId]);
    });
});

describe('concurrent uploads', () => {
    it('keeps the newer write when an older one arrives later', async () => {
        const { cloud, phone, tablet } = await createPairWithPassport();

        await savePassport(phone, MINUTE_MS, { title: 'Older' });
        await savePassport(tablet, 2 * MINUTE_MS, { title: 'Newer' });

        cloud.onRequest = async (request) => {
            if (!request.startsWith('put')) return;

            cloud.onRequest = () => {};

            await syncInOrder(tablet);
        };

        await syncInOrder(phone);

        const newDevice = await createConnectedDevice(cloud);

        await syncInOrder(newDevice, phone, tablet);

        expect(await Promise.all([newDevice, phone, tablet].map(readTitles))).toEqual([
            ['Newer'],
            ['Newer'],
            ['Newer'],
        ]);
    });
});

describe('wrong clocks', () => {
    it('lets an edit win over the version it was made from, when the clock is a year behind', async () => {
        const { phone, tablet } = await createPairWithPassport();

        await savePassport(tablet, -365 * DAY_MS, { title: 'Edited' });
        await syncInOrder(tablet, phone);

        expect(await readTitles(phone)).toEqual(['Edited']);
    });

    it('lets a save win over a tombstone that arrived while its form was open', async () => {
        const { phone, tablet } = await createPairWithPassport();

        phone.services.clock.advanceTime(DAY_MS);
        await deleteDocument(phone, 'passport');
        await syncInOrder(phone, tablet);
        await savePassport(tablet, 0, { title: 'Saved afterwards' });
        await syncInOrder(tablet, phone);

        expect(await readTitles(phone)).toEqual(['Saved afterwards']);
    });

    it.each([
        ['a', 'b', 'Tablet'],
        ['b', 'a', 'Phone'],
    ])('breaks a tie between device ids %s and %s by the greater one', async (phoneId, tabletId, expectedTitle) => {
        const { phone, tablet } = await createPairWithPassport();
        const { connection } = await readSyncState(phone);

        await patchSyncState(phone, { connection: { ...connection, deviceId: phoneId } });
        await patchSyncState(tablet, { connection: { ...connection, deviceId: tabletId } });
        await savePassport(phone, MINUTE_MS, { title: 'Phone' });
        await savePassport(tablet, MINUTE_MS, { title: 'Tablet' });
        await syncInOrder(phone, tablet, phone);

        expect([await readTitles(phone), await readTitles(tablet)]).toEqual([[expectedTitle], [expectedTitle]]);
    });
});

describe('pages', () => {
    it('keeps a page when an edit that never saw it wins', async () => {
        const { phone, tablet } = await createPairWithPassport();

        await savePassport(phone, MINUTE_MS, { pages: [await storeTestPage(phone)] });
        await savePassport(tablet, 2 * MINUTE_MS, { title: 'Renamed' });
        await syncInOrder(phone, tablet, phone);

        expect([await readTitles(phone), await readPages(tablet)]).toMatchObject([['Renamed'], [{ order: 0 }]]);
    });

    it('uploads the image before the page record', async () => {
        const { cloud, phone } = await createPairWithPassport();

        await savePassport(phone, MINUTE_MS, { pages: [await storeTestPage(phone)] });
        cloud.requests.length = 0;
        await syncInOrder(phone);

        const uploadTypes = cloud.requests.flatMap((request) => /^put \w+-(\w)-/.exec(request)?.[1] ?? []);

        expect(uploadTypes).toEqual(['r', 'i', 'r']);
    });

    it('holds a page back until its lost image is uploaded again', async () => {
        const { cloud, phone, tablet } = await createPairWithPassport(createFakeSyncStore({ hasChangeFeed: false }));

        await savePassport(phone, MINUTE_MS, { pages: [await storeTestPage(phone)] });
        await syncInOrder(phone);
        cloud.objects.delete(listObjectIds(cloud, 'image')[0]);

        expect(await runSync(tablet)).toEqual({ error: null, shouldRetry: true });
        expect(await readPages(tablet)).toEqual([]);

        await syncInOrder(phone, tablet);

        expect(await readPages(tablet)).toHaveLength(1);
    });

    it('deletes a page that was added before another device deleted its document', async () => {
        const { cloud, phone, tablet } = await createPairWithPassport();

        await savePassport(phone, MINUTE_MS, { pages: [await storeTestPage(phone)] });
        tablet.services.clock.advanceTime(2 * MINUTE_MS);
        await deleteDocument(tablet, 'passport');
        await syncInOrder(phone, tablet, phone);

        expect([await phone.pageStore.listFilePaths(), listObjectIds(cloud, 'image')]).toEqual([[], []]);
    });

    it('keeps a page that arrives before the edit that revives its document', async () => {
        const { cloud, phone, tablet } = await createPairWithPassport();

        await deleteDocument(tablet, 'passport');
        await savePassport(phone, MINUTE_MS, { pages: [await storeTestPage(phone)] });
        await syncInOrder(phone);

        const [documentObjectId] = listObjectIds(cloud, 'record');
        const bytes = cloud.objects.get(documentObjectId);

        cloud.objects.delete(documentObjectId);
        await syncInOrder(tablet);
        await cloud.put({ id: documentObjectId, bytes });
        await syncInOrder(tablet, phone);

        expect([await readPages(phone), await readPages(tablet)]).toMatchObject([[{ order: 0 }], [{ order: 0 }]]);
    });

    it('does not write back a page that was deleted while the form was open', async () => {
        const { phone, tablet } = await createPairWithPassport();
        const page = await storeTestPage(phone);

        await savePassport(phone, MINUTE_MS, { pages: [page] });
        await syncInOrder(phone, tablet);
        await savePassport(tablet, 2 * MINUTE_MS, { removedPageIds: [page.id] });
        await syncInOrder(tablet, phone);
        await savePassport(phone, 2 * MINUTE_MS, { pages: [page] });

        expect(await readPages(phone)).toEqual([]);
    });
});

describe('a deleted person', () => {
    async function deleteMiaOnPhone() {
        const pair = await createDevicePair();

        await addPerson(pair.phone, { id: 'mia' });
        await addDocument(pair.phone, { personId: 'mia', title: 'Known' });
        await syncInOrder(pair.phone, pair.tablet);
        pair.phone.services.clock.advanceTime(MINUTE_MS);
        await deletePerson(pair.phone, 'mia');

        return pair;
    }

    it.each(['phone', 'tablet'])(
        'is restored with a notice by a new document, when the %s syncs first',
        async (first) => {
            const { phone, tablet } = await deleteMiaOnPhone();

            await addDocument(tablet, { personId: 'mia', title: 'New' });
            await syncInOrder(...(first === 'phone' ? [phone] : []), tablet, phone, tablet);

            expect([await readNames(phone), await readNames(tablet)]).toEqual([
                ['Me', 'Mia'],
                ['Me', 'Mia'],
            ]);
            expect([await readTitles(phone), await readTitles(tablet)]).toEqual([['New'], ['New']]);
            expect(await readRestoredIds(phone)).toEqual(['mia']);
        }
    );

    it('stays deleted when the upload of the deletion is interrupted', async () => {
        const { cloud, phone, tablet } = await deleteMiaOnPhone();

        // The tablet syncs between every two of the phone's uploads.
        const syncTabletBeforeUpload = async (request: string) => {
            if (!request.startsWith('put')) return;

            cloud.onRequest = () => {};

            await syncInOrder(tablet);
            cloud.onRequest = syncTabletBeforeUpload;
        };

        cloud.onRequest = syncTabletBeforeUpload;
        await syncInOrder(phone, tablet);

        expect(await readNames(tablet)).toEqual(['Me']);
    });

    it('stays deleted when their documents span several download batches', async () => {
        const { phone, tablet } = await createDevicePair();

        await addPerson(phone, { id: 'mia' });
        for (let index = 0; index < 110; index++) await addDocument(phone, { personId: 'mia' });
        await syncInOrder(phone, tablet);
        await deletePerson(phone, 'mia');
        await syncInOrder(phone, tablet);

        expect(await readNames(tablet)).toEqual(['Me']);
    });
});

describe('renewal', () => {
    it('archives a document with a live successor, even after a later edit', async () => {
        const { phone, tablet } = await createPairWithPassport();

        await addDocument(phone, { id: 'successor', replacesId: 'passport' });
        await savePassport(tablet, MINUTE_MS, { title: 'Edited' });
        await syncInOrder(phone, tablet, phone);

        expect(await readStatuses(phone)).toEqual({ passport: 'archived', successor: 'active' });
        expect(await readTitles(phone)).toEqual(['Edited', 'Passport']);
    });

    it('keeps two successors until the user chooses one', async () => {
        const { phone, tablet } = await createPairWithPassport();

        await addDocument(phone, { id: 'first', replacesId: 'passport' });
        tablet.services.clock.advanceTime(MINUTE_MS);
        await addDocument(tablet, { id: 'second', replacesId: 'passport' });
        await syncInOrder(phone, tablet, phone);

        expect(findRenewalConflicts(await readDocuments(phone))).toMatchObject([[{ id: 'first' }, { id: 'second' }]]);

        await resolveRenewalConflict(phone, 'second');
        await syncInOrder(phone, tablet);

        expect(await readStatuses(tablet)).toEqual({ passport: 'archived', first: 'archived', second: 'active' });
    });
});

describe('an untouched "Me"', () => {
    it('never overwrites an edited one', async () => {
        const { cloud, phone } = await createDevicePair();

        await addPerson(phone, { id: INITIAL_SELF.id, name: 'Ana' });
        await syncInOrder(phone);

        const newDevice = await createConnectedDevice(cloud);

        await savePassport(newDevice, DAY_MS);
        await syncInOrder(newDevice, phone);

        expect([await readNames(phone), await readNames(newDevice)]).toEqual([['Ana'], ['Ana']]);
    });

    it('is not a pending change', async () => {
        expect(await countPendingChanges(await createConnectedDevice())).toBe(0);
    });
});
