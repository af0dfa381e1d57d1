import { createSpecimenLines, PASSPORT_SPECIMEN } from '../../dev/specimen';
import { createPdfFile } from '../../src/operations/createPdfFile';
import { suggestMaskBoxes } from '../../src/recognition/suggestMaskBoxes';
import { decodeFakeImage } from '../support/fakeImages';
import { addDocument, storeTestPage } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

const LINES = createSpecimenLines(PASSPORT_SPECIMEN);

let context;

beforeEach(async () => {
    context = await createTestContext();
});

async function createInput({ document = {}, options = {}, pageCount = 1, isConfirmed = true } = {}) {
    const page = await storeTestPage(context, { lines: LINES });
    const { id } = await addDocument(context, { pages: [page], ...document });
    const confirmedBoxes = isConfirmed ? suggestMaskBoxes(LINES, ['533401372'], page) : null;

    return {
        documentId: id,
        options: { isMasked: true, omittedFieldKeys: [], watermarkPurpose: null, ...options },
        pages: Array.from({ length: pageCount }, (_, index) => ({ page, pageNumber: index + 1, confirmedBoxes })),
        sheetSize: { width: 595, height: 842 },
        signal: new AbortController().signal,
        onProgress: jest.fn(),
    };
}

async function createHtml(overrides?): Promise<string> {
    return new TextDecoder().decode((await createPdfFile(context, await createInput(overrides))).bytes);
}

function readImageText(html: string): string {
    return [...html.matchAll(/base64,([^"]+)/g)]
        .flatMap(([, base64]) => decodeFakeImage(Buffer.from(base64, 'base64')).lines.map(({ text }) => text))
        .join('\n');
}

describe('createPdfFile', () => {
    it('crops the number and the MRZ out of the images', async () => {
        const imageText = readImageText(await createHtml());

        expect(imageText).toContain('RIVERA');
        expect(imageText).not.toMatch(/533401372|</);
    });

    it('keeps the whole page when masking is off', async () => {
        expect(readImageText(await createHtml({ options: { isMasked: false } }))).toContain('533401372');
    });

    it('rejects an unconfirmed page while masking is on', async () => {
        await expect(createHtml({ isConfirmed: false })).rejects.toThrow('has no confirmedBoxes');
    });

    it('escapes markup in every text', async () => {
        const markup = '<img src=x>';
        const customFields = [{ key: 'note', label: markup, kind: 'text', required: false, role: 'none' }];
        const document = { title: markup, customFields, values: { holderName: markup, note: markup } };

        expect(await createHtml({ document, options: { watermarkPurpose: markup } })).not.toContain('<img');
    });

    it('masks the title in the log entry even when masking is off', async () => {
        const input = await createInput({ document: { title: 'Passport 533401372' }, options: { isMasked: false } });

        expect((await createPdfFile(context, input)).subject).toMatchObject({
            documentTitle: 'Passport •••••1372',
            pagesIncluded: [1],
            fieldsIncluded: ['Passport number', 'Name', 'Expiry date', 'Issued by'],
            masked: false,
        });
    });

    it('reports progress after each page', async () => {
        const input = await createInput({ pageCount: 3 });

        await createPdfFile(context, input);

        expect(input.onProgress.mock.calls.flat()).toEqual([0, 1, 2, 3]);
    });

    it('prints again with smaller images when the file exceeds 8 MB', async () => {
        const { pdfPrinter, fileStore } = context.services;

        jest.spyOn(pdfPrinter, 'printPdf').mockImplementationOnce(() =>
            fileStore.writeTemporaryFile('large.pdf', new Uint8Array(32_000_000))
        );

        expect(await createHtml({ options: { isMasked: false } })).toContain('viewBox="0 0 900 634"');
    });

    it('returns no file once it is aborted', async () => {
        const controller = new AbortController();
        const input = { ...(await createInput()), signal: controller.signal, onProgress: () => controller.abort() };

        expect(await createPdfFile(context, input)).toBeNull();
    });

    it('leaves no temporary file', async () => {
        await createHtml();

        expect(context.services.fileStore.temporaryFiles.size).toBe(0);
    });

    it('names the page that failed and leaves no temporary file', async () => {
        jest.spyOn(context.services.imageProcessor, 'cropImage').mockRejectedValue(new Error('Out of memory'));

        await expect(createHtml()).rejects.toMatchObject({ userMessage: expect.stringMatching(/^Page 1 couldn’t/) });
        expect(context.services.fileStore.temporaryFiles.size).toBe(0);
    });
});
