import { waitFor } from '@testing-library/react-native';

import { createDraft, createEditDraft } from '../../src/domain/draft';
import { commitChange } from '../../src/operations/commitChange';
import { erasePage } from '../../src/operations/deleteDocument';
import { commitDraft } from '../../src/operations/draftStorage';
import { storePageImage } from '../../src/operations/storePageImage';
import { listPages } from '../../src/storage/repositories/pageRepository';
import { listPeople } from '../../src/storage/repositories/personRepository';
import { readSetting } from '../../src/storage/repositories/settingRepository';
import { draftSetting } from '../../src/storage/settings/draftSetting';
import { addPhotos, removePage } from '../../src/store/draft/draftPages';
import { chooseDraftTemplate } from '../../src/store/draft/draftRecognition';
import { restoreDraft } from '../../src/store/draft/draftSession';
import { discardDraft, getDraft, persistDraftChanges, useDraftStore } from '../../src/store/draft/draftStore';
import { useErrorStore } from '../../src/store/errorStore';
import { resetSessionStores } from '../../src/store/sessionStore';
import { PASSPORT_LINES } from '../support/editorActions';
import { decodeFakeImage, type FakeImage, writeFakeImage } from '../support/fakeImages';
import { addDocument, storeTestPage } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

let context: Awaited<ReturnType<typeof createTestContext>>;
let stopPersisting: () => void;

beforeEach(async () => {
    resetSessionStores();
    context = await createTestContext();
    stopPersisting = persistDraftChanges(context);
    useDraftStore.setState({ draft: { ...createDraft('new-id', 'add', 'method'), templateId: 'gb-passport' } });
});

afterEach(() => stopPersisting());

const createPhoto = (image: Partial<FakeImage> = {}) => writeFakeImage(context.services.fileStore, image);
const createPhotos = (count: number, image?: Partial<FakeImage>) =>
    Promise.all(Array.from({ length: count }, () => createPhoto(image)));
const readStoredDraft = () => context.database.read((manager) => readSetting(manager, draftSetting));

/** Waits for recognition, then for the database tasks that it queued. */
async function waitUntilIdle() {
    await waitFor(() => expect(getDraft()?.pages.some((page) => page.isRecognitionPending)).toBeFalsy());
    await readStoredDraft();
}

async function addAndRead(photos) {
    await addPhotos(context, photos);
    await waitUntilIdle();
}

async function simulateKill() {
    await readStoredDraft();
    stopPersisting();
    resetSessionStores();
    stopPersisting = persistDraftChanges(context);
}

describe('importing', () => {
    it('downscales twelve 16000 × 12000 photos to 2400 × 1800, one at a time, with progress', async () => {
        const { imageProcessor } = context.services;
        const { downscaleImage } = imageProcessor;
        const progressAtStart: number[][] = [];

        imageProcessor.downscaleImage = (uri, maxEdgePixels) => {
            const { importedCount, importTotalCount, draft } = useDraftStore.getState();

            if (maxEdgePixels === 2400) progressAtStart.push([draft.pages.length, importedCount, importTotalCount]);

            return downscaleImage(uri, maxEdgePixels);
        };

        await addAndRead(await createPhotos(12, { width: 16000, height: 12000 }));

        expect(getDraft().pages.map(({ width, height }) => [width, height])).toEqual(Array(12).fill([2400, 1800]));
        expect(progressAtStart).toEqual(Array.from({ length: 12 }, (_, index) => [index, index, 12]));
    });

    it('names each photo that fails, and keeps the others in order', async () => {
        const uri = await context.services.fileStore.writeTemporaryFile('notes.txt', new Uint8Array([1, 2, 3]));

        await addAndRead([
            await createPhoto({ width: 1001 }),
            { uri, width: 0, height: 0 },
            await createPhoto({ width: 20000, height: 10001 }),
            await createPhoto({ width: 1004 }),
        ]);

        expect(getDraft().pages.map((page) => page.width)).toEqual([1001, 1004]);
        expect(useErrorStore.getState().error).toEqual({
            title: 'Couldn’t add 2 photos',
            message: 'Photo 2: It isn’t a picture that Validay can open.\nPhoto 3: It is larger than 200 megapixels.',
        });
        expect(context.services.fileStore.temporaryFiles.size).toBe(0);
    });

    it('stops at twelve pages and says so', async () => {
        await addAndRead(await createPhotos(13));

        expect(getDraft().pages).toHaveLength(12);
        expect(useErrorStore.getState().error.message).toBe('Photo 13: A document can have up to 12 pages.');
    });

    it('leaves no file when the draft is discarded during the import', async () => {
        const importing = addPhotos(context, await createPhotos(3));

        await Promise.resolve();
        discardDraft();
        await importing;
        await waitUntilIdle();

        expect(context.services.fileStore.files.size).toBe(0);
        expect(context.services.fileStore.temporaryFiles.size).toBe(0);
    });
});

describe('recognition', () => {
    it.each([90, 180, 270])('stores a page that was turned by %i degrees upright', async (rotation) => {
        await addAndRead([await createPhoto({ lines: PASSPORT_LINES, rotation })]);

        const [page] = getDraft().pages;

        expect(decodeFakeImage(await context.pageStore.readJpeg(page.filePath, 'image')).rotation).toBe(0);
        expect(page.ocrText).toContain('533401372');
        expect(await context.pageStore.listFilePaths()).toEqual([page.filePath]);
        expect(context.services.fileStore.temporaryFiles.size).toBe(0);
    });

    it.each([90, 270])('stores a page upright that is readable although turned by %i degrees', async (rotation) => {
        const { fileStore, textRecognizer } = context.services;
        const sidewaysLines = PASSPORT_LINES.map(({ text, frame: { left, top, width, height } }) => ({
            text,
            frame: {
                left: rotation === 90 ? 880 - top - height : top,
                top: rotation === 90 ? left : 1250 - left - width,
                width: height,
                height: width,
            },
        }));

        textRecognizer.recognizeText = async ({ uri }) =>
            decodeFakeImage(await fileStore.readTemporaryFile(uri)).rotation === rotation
                ? sidewaysLines
                : PASSPORT_LINES;
        await addAndRead([await createPhoto({ width: 880, height: 1250, rotation })]);

        expect(decodeFakeImage(await context.pageStore.readJpeg(getDraft().pages[0].filePath, 'image')).rotation).toBe(
            0
        );
    });

    it('crops a camera photo to the band that holds the document', async () => {
        const lines = PASSPORT_LINES.map(({ text, frame }) => ({ text, frame: { ...frame, top: frame.top + 560 } }));

        await addAndRead([{ ...(await createPhoto({ height: 2000, lines })), frameAspectRatio: 1.25 }]);

        expect(getDraft().pages).toMatchObject([{ width: 1250, height: 1100 }]);
        expect(getDraft().scans[0].lines[0].frame.top).toBe(166);
    });

    it('keeps the whole camera photo when text lies outside the frame', async () => {
        await addAndRead([{ ...(await createPhoto({ height: 2000, lines: PASSPORT_LINES })), frameAspectRatio: 1.25 }]);

        expect(getDraft().pages).toMatchObject([{ width: 1250, height: 2000 }]);
    });

    it('keeps the page when the recognizer fails', async () => {
        context.services.textRecognizer.recognizeText = () => Promise.reject(new Error('Model unavailable'));
        await addAndRead([await createPhoto()]);

        expect(getDraft()).toMatchObject({ pages: [{ ocrText: null }], scans: [{ lines: [] }] });
    });

    it('reads the pages again in the script of a newly chosen country', async () => {
        const recognizeText = jest.spyOn(context.services.textRecognizer, 'recognizeText');

        await addAndRead([await createPhoto({ lines: PASSPORT_LINES })]);
        chooseDraftTemplate(context, { templateId: 'jp-passport', country: 'JP' });
        await waitUntilIdle();

        expect(recognizeText.mock.calls.map(([, script]) => script)).toEqual(['latin', 'japanese']);
    });

    it('keeps the text of a removed page until another page has a number', async () => {
        await addAndRead([await createPhoto({ lines: PASSPORT_LINES })]);
        removePage(getDraft().pages[0].id);

        expect(getDraft().scans).toHaveLength(1);

        await addAndRead([await createPhoto({ lines: PASSPORT_LINES })]);

        expect(getDraft().scans.map((scan) => scan.pageId)).toEqual([getDraft().pages[0].id]);
    });
});

describe('launch', () => {
    it('deletes only the page files that neither a document nor the draft references', async () => {
        const savedPage = await storeTestPage(context);

        await addDocument(context, { pages: [savedPage] });
        await addAndRead([await createPhoto()]);
        await storeTestPage(context);
        await simulateKill();
        await restoreDraft(context);

        expect(await context.pageStore.listFilePaths()).toEqual([savedPage.filePath, getDraft().pages[0].filePath]);
    });

    it('keeps a file that a task writes after reading the database, before its row exists', async () => {
        const photo = await createPhoto();
        const { listFiles } = context.services.fileStore;

        context.services.fileStore.purgeTemporaryFiles = async () => {};

        context.services.fileStore.listFiles = async (directory) => {
            await new Promise((resolve) => setImmediate(resolve));

            return listFiles(directory);
        };

        const [, page] = await Promise.all([
            restoreDraft(context),
            context.database.read(listPeople).then(() => storePageImage(context, photo)),
        ]);

        expect(await context.pageStore.listFilePaths()).toEqual([page.filePath]);
    });

    it('imports the selection of an interrupted picker before it purges the cache', async () => {
        await simulateKill();
        context.services.photoPicker.pendingPhotos = [await createPhoto({ lines: PASSPORT_LINES })];
        await createPhoto();
        await restoreDraft(context);
        await waitUntilIdle();

        expect(getDraft()).toMatchObject({ step: 'review', hasChanges: true, scans: [{ lines: PASSPORT_LINES }] });
        expect(context.services.fileStore.temporaryFiles.size).toBe(0);
    });
});

describe('the draft of an edit', () => {
    async function startEdit() {
        const document = await addDocument(context, { pages: [await storeTestPage(context)] });
        const pages = await context.database.read((manager) => listPages(manager, document.id));

        useDraftStore.setState({ draft: createEditDraft(document, pages) });

        return { document, page: pages[0] };
    }

    it('keeps the saved page when it is discarded', async () => {
        const { page } = await startEdit();

        removePage(page.id);
        discardDraft();
        await waitUntilIdle();

        expect(await context.pageStore.listFilePaths()).toEqual([page.filePath]);
    });

    it('is cleared in the transaction that saves it', async () => {
        const { document } = await startEdit();

        await commitDraft(context, getDraft(), document);

        expect(await readStoredDraft()).toBeNull();
    });

    it('does not bring back a page that was deleted meanwhile', async () => {
        const { document, page } = await startEdit();

        await commitChange(context, (change) => erasePage(change, page));
        await commitDraft(context, getDraft(), document);

        expect(await context.database.read((manager) => listPages(manager, document.id))).toEqual([]);
    });
});
