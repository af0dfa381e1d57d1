import { logShare } from '../../src/operations/logShare';
import { logCompletedShare, logInterruptedShares, shareFile } from '../../src/operations/shareFile';
import { listShareLogEntries } from '../../src/storage/repositories/shareLogRepository';
import { createTestContext } from '../support/testServices';

const FILE = { fileName: 'a.pdf', mimeType: 'application/pdf', bytes: new Uint8Array(1), subject: { format: 'pdf' } };

let context;

beforeEach(async () => {
    context = await createTestContext();
});

async function listEntriesAfterRelaunch() {
    await logInterruptedShares(context);

    return context.database.read(listShareLogEntries);
}

describe('shareFile', () => {
    it.each([
        ['complete', 'Mail'],
        ['completeWithoutDestination', null],
    ])('logs one entry in mode %s', async (mode, destination) => {
        context.services.sharing.mode = mode;
        await logCompletedShare(context, await shareFile(context, FILE));

        expect(await listEntriesAfterRelaunch()).toMatchObject([{ format: 'pdf', destination }]);
    });

    it('keeps a shared file for its receiver', async () => {
        await shareFile(context, FILE);

        expect([...context.services.fileStore.temporaryFiles.keys()]).toEqual(['file:///cache/1/a.pdf']);
    });

    it.each(['cancel', 'fail'])('leaves no entry and no file in mode %s', async (mode) => {
        context.services.sharing.mode = mode;
        await Promise.allSettled([shareFile(context, FILE)]);

        expect([await listEntriesAfterRelaunch(), context.services.fileStore.temporaryFiles.size]).toEqual([[], 0]);
    });

    it('logs a share that never reported once, with an unknown destination', async () => {
        await new Promise((onSheetOpened) => {
            context.services.sharing.shareFile = () => new Promise(() => onSheetOpened(null));
            void shareFile(context, FILE);
        });
        await logInterruptedShares(context);

        expect(await listEntriesAfterRelaunch()).toMatchObject([{ format: 'pdf', destination: null }]);
    });

    it('does not open the sheet if the pending share cannot be stored', async () => {
        const database = { ...context.database, transact: () => Promise.reject(new Error('Disk full')) };

        await expect(shareFile({ ...context, database, reportError: jest.fn() }, FILE)).rejects.toMatchObject({
            cause: { message: 'Disk full' },
        });
        expect(context.services.sharing.sharedFiles).toEqual([]);
    });
});

describe('logShare', () => {
    it('logs a backup for all documents', async () => {
        await logShare(context, { format: 'backup', destination: 'Files' });

        expect(await listEntriesAfterRelaunch()).toMatchObject([
            { format: 'backup', documentId: null, destination: 'Files' },
        ]);
    });
});
