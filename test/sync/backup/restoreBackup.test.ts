import { INITIAL_SELF } from '../../../src/domain/people';
import { deleteDocument } from '../../../src/operations/deleteDocument';
import { deletePerson } from '../../../src/operations/deletePerson';
import { listDocuments } from '../../../src/storage/repositories/documentRepository';
import { listPages } from '../../../src/storage/repositories/pageRepository';
import { listPeople } from '../../../src/storage/repositories/personRepository';
import { readSetting } from '../../../src/storage/repositories/settingRepository';
import { listShareLogEntries } from '../../../src/storage/repositories/shareLogRepository';
import { lastBackupSetting } from '../../../src/storage/settings/backupSettings';
import { restoreBackup } from '../../../src/sync/backup/restoreBackup';
import { loadKeyring, setCurrentKey } from '../../../src/sync/keys/keyring';
import {
    BACKUP_KEY,
    listOfferedItems,
    openBackup,
    OTHER_KEY,
    readContent,
    restoreBytes,
    saveBackup,
} from '../../support/testBackups';
import { addDocument, addPerson, setPro, storeTestPage } from '../../support/testRecords';
import { createTestContext } from '../../support/testServices';

/** Mia, her passport with two pages, and a backup of them. */
async function createPhone() {
    const context = await createTestContext();
    const person = await addPerson(context);
    const pages = [await storeTestPage(context, { width: 100 }), await storeTestPage(context, { width: 200 })];
    const document = await addDocument(context, { personId: person.id, pages });

    return { context, person, pages, document, bytes: await saveBackup(context) };
}

const readDocuments = (context) => context.database.read(listDocuments);
const readNames = async (context) => (await context.database.read(listPeople)).map(({ name }) => name);
const readLastBackup = (context) => context.database.read((manager) => readSetting(manager, lastBackupSetting));

async function readPageWidths(context, documentId: string) {
    const pages = await context.database.read((manager) => listPages(manager, documentId));

    for (const page of pages) await context.pageStore.readJpeg(page.filePath, 'image');

    return pages.map(({ width }) => width);
}

async function listReminders({ services }) {
    return services.reminders
        .listPending()
        .map(({ docId, fireAt, text }) => `${docId} ${fireAt.toISOString()} ${text}`)
        .sort();
}

describe('restoring on a fresh free install', () => {
    it('gives identical fields, pages and reminders for 4 people and 12 documents', async () => {
        const oldPhone = await createTestContext();
        const newPhone = await createTestContext();
        const people = [await addPerson(oldPhone, { id: INITIAL_SELF.id, name: 'Zoë' })];

        await setPro(oldPhone);
        for (const name of ['Łukasz', '王小明', 'Tom O’Neill']) people.push(await addPerson(oldPhone, { name }));

        for (let index = 0; index < 12; index++) {
            const values = { docNumber: `5334013${index + 10}`, expiryDate: `2031-03-${index + 10}` };
            const pages = [await storeTestPage(oldPhone, { width: 500 + index }), await storeTestPage(oldPhone)];

            await addDocument(oldPhone, { personId: people[index % 4].id, values, pages });
        }

        expect(await restoreBytes(newPhone, await saveBackup(oldPhone))).toEqual({
            personCount: 4,
            documentCount: 12,
            pageCount: 24,
        });
        expect(await readContent(newPhone)).toEqual(await readContent(oldPhone));
        expect(await listReminders(newPhone)).toHaveLength(60);
        expect(await listReminders(newPhone)).toEqual(await listReminders(oldPhone));
    });

    it('carries the share log', async () => {
        const { context } = await createPhone();
        const newPhone = await createTestContext();

        await restoreBytes(newPhone, await saveBackup(context));

        expect(await newPhone.database.read(listShareLogEntries)).toMatchObject([{ format: 'backup' }]);
    });

    it('adopts the key and counts the file as the last backup', async () => {
        const newPhone = await createTestContext();

        await restoreBytes(newPhone, (await createPhone()).bytes);

        expect(await loadKeyring(newPhone.services.keyStore)).toEqual([BACKUP_KEY]);
        expect(await readLastBackup(newPhone)).toMatchObject({ keyId: BACKUP_KEY.keyId });
    });
});

describe('restoring over existing data', () => {
    it('keeps the documents and the current key of the device', async () => {
        const otherPhone = await createTestContext();

        await addDocument(otherPhone);
        await setCurrentKey(otherPhone.services.keyStore, OTHER_KEY);
        await restoreBytes(otherPhone, (await createPhone()).bytes);

        expect(await readDocuments(otherPhone)).toHaveLength(2);
        expect(await loadKeyring(otherPhone.services.keyStore)).toEqual([OTHER_KEY, BACKUP_KEY]);
        expect(await readLastBackup(otherPhone)).toBeNull();
    });

    it('changes nothing when the device already has everything', async () => {
        const { context, bytes } = await createPhone();

        expect(await restoreBytes(context, bytes)).toEqual({ personCount: 0, documentCount: 0, pageCount: 0 });
    });

    it('keeps an edit that is newer than the backup', async () => {
        const { context, document, bytes } = await createPhone();

        await addDocument(context, { ...document, title: 'Edited' });
        await restoreBytes(context, bytes);

        expect(await readDocuments(context)).toMatchObject([{ title: 'Edited' }]);
    });

    it('takes an edit that is newer than the device', async () => {
        const { context, document, bytes } = await createPhone();
        const otherPhone = await createTestContext();

        await restoreBytes(otherPhone, bytes);
        await addDocument(context, { ...document, title: 'Edited' });
        await restoreBytes(otherPhone, await saveBackup(context));

        expect(await readDocuments(otherPhone)).toMatchObject([{ title: 'Edited' }]);
    });

    it('does not delete a document that was deleted before the backup was made', async () => {
        const { context, document, bytes } = await createPhone();
        const otherPhone = await createTestContext();

        await restoreBytes(otherPhone, bytes);
        await deleteDocument(context, document.id);
        await restoreBytes(otherPhone, await saveBackup(context));

        expect(await readPageWidths(otherPhone, document.id)).toEqual([100, 200]);
    });

    it('repairs a damaged page file', async () => {
        const { context, document, pages, bytes } = await createPhone();

        context.services.fileStore.files.delete(pages[0].filePath);
        await restoreBytes(context, bytes);

        expect(await readPageWidths(context, document.id)).toEqual([100, 200]);
    });
});

describe('records deleted since the backup', () => {
    it('stay deleted unless they are selected', async () => {
        const { context, person, bytes } = await createPhone();

        await deletePerson(context, person.id);
        await restoreBytes(context, bytes);

        expect(Object.keys(await readContent(context))).toEqual([INITIAL_SELF.id]);
        expect(context.services.fileStore.files.size).toBe(0);
    });

    it('bring back a document, its pages and its person under new ids', async () => {
        const { context, person, document, pages, bytes } = await createPhone();

        await deletePerson(context, person.id);
        expect(await listOfferedItems(context, bytes)).toMatchObject([{ type: 'document', id: document.id }]);
        await restoreBytes(context, bytes, [document.id]);

        const content = await readContent(context);
        const [restoredDocument] = await readDocuments(context);

        expect([person, document, ...pages].filter(({ id }) => id in content)).toEqual([]);
        expect(content[restoredDocument.personId].name).toBe('Mia');
        expect(await readPageWidths(context, restoredDocument.id)).toEqual([100, 200]);
    });

    it('are neither offered nor duplicated once they are back', async () => {
        const { context, document, bytes } = await createPhone();

        await deleteDocument(context, document.id);
        await restoreBytes(context, bytes, [document.id]);

        expect(await listOfferedItems(context, bytes)).toEqual([]);
        expect(await restoreBytes(context, bytes, [document.id])).toEqual({
            personCount: 0,
            documentCount: 0,
            pageCount: 0,
        });
    });

    it('come back after a second deletion', async () => {
        const { context, bytes, document } = await createPhone();

        for (let round = 0; round < 2; round++) {
            await deleteDocument(context, (await readDocuments(context))[0].id);
            await restoreBytes(context, bytes, [document.id]);
        }

        expect(await readPageWidths(context, (await readDocuments(context))[0].id)).toEqual([100, 200]);
    });

    it('include a page that was removed from a live document', async () => {
        const { context, document, pages, bytes } = await createPhone();

        await addDocument(context, { ...document, pages: [pages[0]], removedPageIds: [pages[1].id] });
        expect(await listOfferedItems(context, bytes)).toMatchObject([
            { type: 'pages', id: document.id, pageCount: 1 },
        ]);
        await restoreBytes(context, bytes, [document.id]);

        expect(await readPageWidths(context, document.id)).toEqual([100, 200]);
    });

    it('include a person whose document moved to someone else, only on request', async () => {
        const { context, person, document, bytes } = await createPhone();

        await addDocument(context, { ...document, personId: INITIAL_SELF.id });
        await deletePerson(context, person.id);
        await restoreBytes(context, bytes);
        expect(await readNames(context)).toEqual(['Me']);
        await restoreBytes(context, bytes, [person.id]);

        expect(await readNames(context)).toEqual(['Me', 'Mia']);
    });

    it('keep the link between a renewed document and its predecessor', async () => {
        const { context, person, document } = await createPhone();
        const successor = await addDocument(context, { personId: person.id, replacesId: document.id });
        const bytes = await saveBackup(context);

        await deletePerson(context, person.id);
        await restoreBytes(context, bytes, [document.id, successor.id]);

        const documents = await readDocuments(context);
        const findByStatus = (status: string) => documents.find((candidate) => candidate.status === status);

        expect(findByStatus('active').replacesId).toBe(findByStatus('archived').id);
    });
});

describe('an interrupted restore', () => {
    it('leaves either nothing or everything, whichever step fails, and can be repeated', async () => {
        const { context: oldPhone, bytes } = await createPhone();
        const expectedContent = await readContent(oldPhone);
        const outcomes = new Set<string>();

        for (let failingStep = 1; !outcomes.has('uninterrupted'); failingStep++) {
            const context = { ...(await createTestContext()), reportError() {} };
            const { sqliteDriver, fileStore, keyStore } = context.services;
            const backup = await openBackup(context, bytes);
            let stepCount = 0;

            function countStep() {
                if (++stepCount === failingStep) throw new Error('Injected failure');
            }

            const withStep =
                (task) =>
                async (...parameters) => (countStep(), task(...parameters));

            sqliteDriver.onStatement = countStep;
            fileStore.writeFile = withStep(fileStore.writeFile);
            keyStore.setSecret = withStep(keyStore.setSecret);

            const isRestored = await restoreBackup(context, backup).then(
                () => true,
                () => false
            );

            outcomes.add(stepCount < failingStep ? 'uninterrupted' : isRestored ? 'everything' : 'nothing');
            stepCount = Infinity;
            expect(await readContent(context)).toEqual(
                isRestored ? expectedContent : { [INITIAL_SELF.id]: INITIAL_SELF }
            );
            expect(fileStore.files.size).toBe(isRestored ? 4 : 0);
            await restoreBackup(context, backup);
            expect(await readContent(context)).toEqual(expectedContent);
        }

        expect([...outcomes]).toEqual(['nothing', 'everything', 'uninterrupted']);
    });
});
