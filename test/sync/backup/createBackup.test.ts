import { deleteDocument } from '../../../src/operations/deleteDocument';
import { readContentRevision } from '../../../src/storage/repositories/revisionRepository';
import { readSetting } from '../../../src/storage/repositories/settingRepository';
import { listShareLogEntries } from '../../../src/storage/repositories/shareLogRepository';
import { lastBackupSetting } from '../../../src/storage/settings/backupSettings';
import { getBackupStatus } from '../../../src/sync/backup/backupStatus';
import { createBackup } from '../../../src/sync/backup/createBackup';
import { setCurrentKey } from '../../../src/sync/keys/keyring';
import { JPEG_SIGNATURE } from '../../support/fakeImages';
import { BACKUP_KEY, openBackup, OTHER_KEY, saveBackup } from '../../support/testBackups';
import { addDocument, addPerson, storeTestPage } from '../../support/testRecords';
import { createTestContext } from '../../support/testServices';

async function createPhone() {
    const context = await createTestContext();
    const pages = [await storeTestPage(context), await storeTestPage(context)];
    const document = await addDocument(context, { pages });

    await setCurrentKey(context.services.keyStore, BACKUP_KEY);

    return { context, document, pages, backupFiles: context.services.backupFiles };
}

function readStatus(context, keyId = BACKUP_KEY.keyId) {
    return context.database.read(async (manager) =>
        getBackupStatus(await readSetting(manager, lastBackupSetting), {
            keyId,
            revision: await readContentRevision(manager),
        })
    );
}

async function listKinds(context, bytes: Uint8Array) {
    return (await openBackup(context, bytes)).records.map(({ kind }) => kind);
}

describe('createBackup', () => {
    it('names the file after the local time', async () => {
        const { context, backupFiles } = await createPhone();

        await createBackup(context);

        expect(backupFiles.savedFiles[0].fileName).toBe('Validay-backup-2027-01-10-120000.validay');
    });

    it('writes no name, number, record id or JPEG header in the clear', async () => {
        const { context, document } = await createPhone();
        const bytes = Buffer.from(await saveBackup(context));

        expect(['Rivera', '533401372', document.id, JPEG_SIGNATURE].filter((text) => bytes.includes(text))).toEqual([]);
    });

    it('logs the backup with its destination', async () => {
        const { context } = await createPhone();

        await createBackup(context);

        expect(await context.database.read(listShareLogEntries)).toMatchObject([
            { format: 'backup', destination: 'Downloads' },
        ]);
    });

    it('records nothing when the picker is cancelled', async () => {
        const { context, backupFiles } = await createPhone();

        backupFiles.isLocationPicked = false;

        expect(await createBackup(context)).toBeNull();
        expect(await readStatus(context)).toBe('never');
    });

    it('discards and does not count a file that was not written completely', async () => {
        const { context, backupFiles } = await createPhone();

        backupFiles.freeByteCount = 1000;

        await expect(createBackup(context)).rejects.toThrow('No space left');
        expect(backupFiles).toMatchObject({ savedFiles: [], openFileCount: 0 });
        expect(await context.database.read(listShareLogEntries)).toEqual([]);
        expect(await readStatus(context)).toBe('never');
    });

    it('leaves out deleted records', async () => {
        const { context, document } = await createPhone();

        await deleteDocument(context, document.id);

        expect(await listKinds(context, await saveBackup(context))).toEqual(['person']);
    });

    it('saves the rest and reports a page whose file is damaged', async () => {
        const { context, pages, backupFiles } = await createPhone();

        context.services.fileStore.files.get(pages[0].filePath)[20] ^= 1;

        expect(await createBackup(context)).toMatchObject({ unreadablePageCount: 1 });
        expect(await readStatus(context)).toBe('incomplete');
        expect(await listKinds(context, backupFiles.savedFiles[0].bytes)).toEqual(['person', 'document', 'page']);
    });

    it('does not report a page that is deleted during the backup as damaged', async () => {
        const { context, document } = await createPhone();
        const { readJpeg } = context.pageStore;

        context.pageStore.readJpeg = (...parameters) =>
            deleteDocument(context, document.id).then(() => readJpeg(...parameters));

        expect(await createBackup(context)).toMatchObject({ unreadablePageCount: 0 });
        expect(await readStatus(context)).toBe('outdated');
    });

    it('holds more records than one chunk', async () => {
        const context = await createTestContext();

        for (let index = 0; index < 105; index++) await addDocument(context, { reminderOffsets: [] });

        expect(await listKinds(context, await saveBackup(context))).toHaveLength(106);
    });
});

describe('backup status', () => {
    it('is current after a backup, although the backup adds a log entry', async () => {
        const { context } = await createPhone();

        await createBackup(context);

        expect(await readStatus(context)).toBe('current');
    });

    it('is outdated after an edit under a clock that was set back', async () => {
        const { context } = await createPhone();
        const person = await addPerson(context);

        await createBackup(context);
        context.services.clock.setNow(new Date(2020, 0, 1));
        await addPerson(context, { id: person.id, name: 'Mila' });

        expect(await readStatus(context)).toBe('outdated');
    });

    it('asks for a new backup after the key is replaced', async () => {
        const { context } = await createPhone();

        await createBackup(context);

        expect(await readStatus(context, OTHER_KEY.keyId)).toBe('keyReplaced');
    });
});
