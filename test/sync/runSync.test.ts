import { deleteDocument } from '../../src/operations/deleteDocument';
import { listAllRecords } from '../../src/storage/repositories/taggedRecordRepository';
import { connectSync, disconnectSync } from '../../src/sync/connection';
import { createEnvelope } from '../../src/sync/format/envelope';
import { runSync } from '../../src/sync/runSync';
import { readSyncState } from '../../src/sync/syncState';
import { createFakeSyncStore } from '../fakeSyncStore';
import { JPEG_SIGNATURE } from '../support/fakeImages';
import { nodeCipher } from '../support/nodeCipher';
import { addDocument, addPerson, setPro, storeTestPage } from '../support/testRecords';
import {
    countPendingChanges,
    createConnectedDevice,
    createDevicePair,
    type Device,
    listObjectIds,
    OTHER_KEY,
    syncInOrder,
    TEST_ACCOUNT,
    TEST_KEY,
} from './syncDevices';

const readRecords = ({ database }: Device) => database.read(listAllRecords);
const readKinds = async (device: Device) => (await readRecords(device)).map(({ kind }) => kind);

async function uploadPassport(cloud = createFakeSyncStore()) {
    const { phone, tablet } = await createDevicePair(cloud);
    const page = await storeTestPage(phone);
    const document = await addDocument(phone, { personId: (await addPerson(phone)).id, pages: [page] });

    await syncInOrder(phone);

    return { cloud, phone, tablet, page, document };
}

describe('runSync', () => {
    it('copies records and both variants of a page to another device', async () => {
        const { phone, tablet, page } = await uploadPassport();
        const readJpegs = ({ pageStore }: Device) =>
            Promise.all([pageStore.readJpeg(page.filePath, 'image'), pageStore.readJpeg(page.filePath, 'thumbnail')]);

        await syncInOrder(tablet);

        expect(await readRecords(tablet)).toEqual(await readRecords(phone));
        expect(await readJpegs(tablet)).toEqual(await readJpegs(phone));
    });

    it('stores no name, number, id, date or JPEG header in the cloud', async () => {
        const { cloud, page, document } = await uploadPassport();
        const storedBytes = Buffer.concat([...cloud.objects].flatMap(([id, bytes]) => [Buffer.from(id), bytes]));
        const secrets = ['Rivera', '533401372', 'passport', '2027-01', document.id, page.id, JPEG_SIGNATURE];

        expect(secrets.filter((secret) => storedBytes.includes(secret))).toEqual([]);
    });

    it('removes the data and the image of a deleted document from the cloud', async () => {
        const { cloud, phone, document } = await uploadPassport();
        const { openObject } = createEnvelope(nodeCipher, TEST_KEY);

        await deleteDocument(phone, document.id);
        await syncInOrder(phone);

        const plaintexts = await Promise.all([...cloud.objects].map(([id, bytes]) => openObject(id, bytes)));

        expect(Buffer.concat(plaintexts).includes('533401372')).toBe(false);
        expect(listObjectIds(cloud, 'image')).toEqual([]);
    });

    it.each([
        [true, ['list', expect.stringMatching(/^getObject store-/)]],
        [false, ['list']],
    ])('downloads no record when nothing changed, with hasChangeFeed %s', async (hasChangeFeed, expectedRequests) => {
        const { cloud, phone } = await uploadPassport(createFakeSyncStore({ hasChangeFeed }));

        cloud.requests.length = 0;
        await syncInOrder(phone);

        expect(cloud.requests).toEqual(expectedRequests);
    });

    it('queues changes while offline and sends them afterwards', async () => {
        const phone = await createConnectedDevice();

        phone.services.networkStatus.setOnline(false);
        await addDocument(phone);
        await addDocument(phone);

        expect([(await runSync(phone)).error, await countPendingChanges(phone)]).toEqual(['offline', 2]);

        phone.services.networkStatus.setOnline(true);

        expect([(await runSync(phone)).error, await countPendingChanges(phone)]).toEqual([null, 0]);
    });

    it('keeps an edit pending if it is made during the upload of the previous version', async () => {
        const { cloud, phone } = await createDevicePair();
        const { id } = await addDocument(phone);

        cloud.onRequest = async (request) => {
            if (request.startsWith('put')) await addDocument(phone, { id, title: 'Edited' });
        };

        await syncInOrder(phone);

        expect(await countPendingChanges(phone)).toBe(1);
    });

    it('still receives changes when the store is full', async () => {
        const { cloud, tablet } = await uploadPassport();

        await addDocument(tablet);
        cloud.mode = 'storageFull';

        expect((await runSync(tablet)).error).toBe('storageFull');
        expect(await readKinds(tablet)).toEqual(['person', 'person', 'document', 'document', 'page']);
    });

    it('stays on after the user is signed out', async () => {
        const { cloud, phone } = await uploadPassport();

        cloud.mode = 'notSignedIn';
        await runSync(phone);

        expect(await readSyncState(phone)).toMatchObject({ enabled: true, lastError: 'notSignedIn' });
    });

    it('makes no request without Pro', async () => {
        const { cloud, phone } = await uploadPassport();

        await setPro(phone, false);
        await addDocument(phone);
        cloud.requests.length = 0;
        await runSync(phone);

        expect(cloud.requests).toEqual([]);
    });

    it('keeps all records when sync is turned off, and uploads none again when it is turned back on', async () => {
        const { cloud, phone } = await uploadPassport();

        await disconnectSync(phone);
        await connectSync(phone, TEST_ACCOUNT, TEST_KEY);
        cloud.requests.length = 0;
        await syncInOrder(phone);

        expect(await readKinds(phone)).toEqual(['person', 'person', 'document', 'page']);
        expect(cloud.requests.filter((request) => request.startsWith('put'))).toEqual([]);
    });

    it('downloads a page again if its local file is missing', async () => {
        const { phone, page } = await uploadPassport();

        await phone.pageStore.deletePages([page.filePath]);
        await syncInOrder(phone);

        expect(await phone.pageStore.listFilePaths()).toEqual([page.filePath]);
    });

    it('makes no further request once it is aborted', async () => {
        const { cloud, tablet } = await uploadPassport();
        const controller = new AbortController();

        cloud.requests.length = 0;
        cloud.onRequest = () => controller.abort();
        await runSync(tablet, { signal: controller.signal });

        expect([cloud.requests, (await readSyncState(tablet)).lastError]).toEqual([['list'], null]);
    });
});

describe('a bad object', () => {
    const replaceByte = (bytes: Uint8Array, index: number, value: number) =>
        bytes.map((byte, byteIndex) => (byteIndex === index ? value : byte));
    const sealText = (key, id: string, text: string) =>
        createEnvelope(nodeCipher, key).sealObject(id, Buffer.from(text));

    /** Uploads a document titled "Bad", replaces its object, then uploads one titled "Good". */
    async function uploadBadObject(corruptObject: (bytes: Uint8Array, id: string, otherBytes: Uint8Array) => unknown) {
        const pair = await createDevicePair();

        await addDocument(pair.phone, { title: 'Bad' });
        await syncInOrder(pair.phone);
        await addDocument(pair.phone, { title: 'Good' });
        await syncInOrder(pair.phone);

        const { objects } = pair.cloud;
        const [badId, goodId] = listObjectIds(pair.cloud, 'record');

        objects.set(badId, (await corruptObject(objects.get(badId), badId, objects.get(goodId))) as Uint8Array);

        return { ...pair, badId };
    }

    async function readTitles(device: Device) {
        return (await readRecords(device))
            .flatMap(({ kind, record }) => (kind === 'document' ? [record.title] : []))
            .sort();
    }

    it.each([
        ['a flipped bit', 'damaged', (bytes) => replaceByte(bytes, 40, bytes[40] ^ 1)],
        ['a missing last byte', 'damaged', (bytes) => bytes.subarray(0, -1)],
        ['only its prefix', 'damaged', (bytes) => bytes.subarray(0, 13)],
        ['no bytes', 'damaged', () => new Uint8Array()],
        ['a lowered format version', 'damaged', (bytes) => replaceByte(bytes, 4, 0)],
        ['the bytes of another object', 'damaged', (_bytes, _id, otherBytes) => otherBytes],
        ['an invalid record', 'damaged', (_, id) => sealText(TEST_KEY, id, '{"content":{"kind":"document"}}')],
        ['another key', 'wrongKey', (_, id) => sealText(OTHER_KEY, id, '{}')],
        ['a newer format version', 'newerVersion', (bytes) => replaceByte(bytes, 4, 2)],
    ])('with %s is refused as %s while the others sync', async (_, expectedError, corruptObject) => {
        const { cloud, tablet, badId } = await uploadBadObject(corruptObject);

        await addDocument(tablet, { title: 'Local' });

        expect((await runSync(tablet)).error).toBe(expectedError);
        expect(await readTitles(tablet)).toEqual(['Good', 'Local']);
        expect([await countPendingChanges(tablet), cloud.objects.has(badId)]).toEqual([0, true]);
    });

    it('is uploaded again by its author after a repair', async () => {
        const { phone, tablet } = await uploadBadObject((bytes) => bytes.subarray(0, 50));

        await runSync(tablet, { shouldDeleteRejected: true });
        await addPerson(phone);
        await syncInOrder(phone, tablet);

        expect(await readTitles(tablet)).toEqual(['Bad', 'Good']);
    });

    it('is never deleted by a repair if it has a newer format version', async () => {
        const { cloud, tablet, badId } = await uploadBadObject((bytes) => replaceByte(bytes, 4, 2));

        await runSync(tablet, { shouldDeleteRejected: true });

        expect(cloud.objects.has(badId)).toBe(true);
    });

    it('leaves no page and no file if it is an image', async () => {
        const { cloud, tablet } = await uploadPassport();
        const [imageId] = listObjectIds(cloud, 'image');

        cloud.objects.set(imageId, cloud.objects.get(imageId).subarray(0, -1));

        expect((await runSync(tablet)).error).toBe('damaged');
        expect([await readKinds(tablet), await tablet.pageStore.listFilePaths()]).toEqual([
            ['person', 'person', 'document'],
            [],
        ]);
    });
});
