import { deleteDocument } from '../../src/operations/deleteDocument';
import { addDocument, storeTestPage } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

describe('deleteDocument', () => {
    let services;

    beforeEach(async () => {
        const context = await createTestContext();
        const page = { ...(await storeTestPage(context)), ocrText: 'RIVERA 533401372' };

        await deleteDocument(context, (await addDocument(context, { pages: [page] })).id);
        services = context.services;
    });

    it.each(['documents', 'pages'])('leaves a tombstone without values in %s', (table) => {
        const rows = services.sqliteDriver.queryRows(`SELECT * FROM ${table}`);

        expect(rows).toEqual([expect.objectContaining({ deletedAt: '2027-01-10T12:00:00.001Z' })]);
        expect(JSON.stringify(rows)).not.toMatch(/533401372|Rivera|passport/i);
    });

    it('deletes the page files', () => {
        expect([...services.fileStore.files.keys()]).toEqual([]);
    });
});
