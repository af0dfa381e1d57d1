import { formatDate } from '../../src/domain/dateFormat';
import { parseFieldValues } from '../../src/domain/documentValidation';
import { findDocument } from '../../src/storage/repositories/documentRepository';
import { getTemplate } from '../../src/templates/lookup';
import { addDocument, storeTestPage } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

describe('a stored document', () => {
    it('keeps its expiry date when it is entered in Honolulu and saved again in Kiritimati', async () => {
        const context = await createTestContext();

        setTimeZone('Pacific/Honolulu');

        const { id, values } = await addDocument(context, { values: { expiryDate: '2031-03-09' } });

        setTimeZone('Pacific/Kiritimati');

        const shownValues = { ...values, expiryDate: formatDate(values.expiryDate) };
        const parsed = parseFieldValues(getTemplate('gb-passport').fields, shownValues, {
            dateOrder: 'DMY',
            hasExpiry: true,
        });

        await addDocument(context, { id, values: parsed.values });

        expect((await context.database.read((manager) => findDocument(manager, id))).expiryDate).toBe('2031-03-09');
    });

    it('keeps SQL and parameter syntax as text', async () => {
        const context = await createTestContext();
        const title = `'); DROP TABLE documents; -- :id :...list ? $1`;
        const { id } = await addDocument(context, { title });

        expect((await context.database.read((manager) => findDocument(manager, id))).title).toBe(title);
    });
});

describe('a stored page', () => {
    it('has a path that does not depend on the sandbox location', async () => {
        const page = await storeTestPage(await createTestContext());

        expect(page.filePath).toBe(`pages/${page.id}`);
    });

    it('is refused when its file was replaced by the file of another page', async () => {
        const context = await createTestContext();
        const [page, otherPage] = [await storeTestPage(context), await storeTestPage(context)];
        const { files } = context.services.fileStore;

        files.set(page.filePath, files.get(otherPage.filePath));

        await expect(context.pageStore.readJpeg(page.filePath, 'image')).rejects.toThrow(/authenticate/);
    });
});
