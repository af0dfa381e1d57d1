import { useMutation } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import { createDraftPage, type Draft, type DraftPage, replaceRotatedPage } from '../../domain/draft';
import { ExpectedError, getUserMessage } from '../../domain/errors';
import type { ImageFile } from '../../domain/image';
import { formatCount } from '../../domain/labels';
import { MAX_PAGE_COUNT } from '../../domain/limits';
import type { OperationContext } from '../../operations/context';
import { releasePageFiles } from '../../operations/draftStorage';
import { importPageImage, storeRotatedPage } from '../../operations/pageImages';
import { showError } from '../errorStore';
import { useOperationContext } from '../session';
import { startRecognition } from './draftRecognition';
import { editDraft, getDraft, updateDraft, useDraftStore } from './draftStore';

export const PAGE_LIMIT_MESSAGE = `A document can have up to ${MAX_PAGE_COUNT} pages.`;

interface Photo extends ImageFile {
    /** Of the scanner's frame. Absent for a photo from the library. */
    frameAspectRatio?: number;
}

/** Keeps the pages in the order in which their photos arrived. */
const importMutex = new Mutex();

/** Includes the photos that are still being imported. */
export function countDraftPages({ draft, importTotalCount, importedCount } = useDraftStore.getState()): number {
    return (draft?.pages.length ?? 0) + importTotalCount - importedCount;
}

function completeImportStep(): void {
    useDraftStore.setState(({ importTotalCount, importedCount }) =>
        importedCount + 1 < importTotalCount
            ? { importedCount: importedCount + 1 }
            : { importedCount: 0, importTotalCount: 0 }
    );
}

async function importPhoto(context: OperationContext, documentId: string | undefined, photo: Photo) {
    const draft = getDraft();

    if (!draft || draft.documentId !== documentId) return;

    if (draft.pages.length >= MAX_PAGE_COUNT) {
        throw new ExpectedError(`Page count has reached ${MAX_PAGE_COUNT}`, PAGE_LIMIT_MESSAGE);
    }

    const { frameAspectRatio = null } = photo;
    const page = { ...createDraftPage(await importPageImage(context, photo), true), frameAspectRatio };

    if (getDraft()?.documentId !== documentId) return releasePageFiles(context, [page.filePath]);

    updateDraft((currentDraft) => ({ ...currentDraft, pages: [...currentDraft.pages, page] }));
}

/** Appends `photos` to the draft one at a time, and deletes their files. A photo that fails does not stop the others. */
export async function importPhotos(context: OperationContext, photos: Photo[]): Promise<void> {
    const documentId = getDraft()?.documentId;
    const failureMessages: string[] = [];

    editDraft((draft) => draft);
    useDraftStore.setState(({ importTotalCount }) => ({ importTotalCount: importTotalCount + photos.length }));

    await importMutex.runExclusive(async () => {
        for (const [index, photo] of photos.entries()) {
            await importPhoto(context, documentId, photo).catch((error: unknown) => {
                const reason = getUserMessage(error, 'Check that your phone has free storage.');

                failureMessages.push(photos.length > 1 ? `Photo ${index + 1}: ${reason}` : reason);
            });
            completeImportStep();
            await context.services.fileStore.deleteTemporaryFile(photo.uri).catch(context.reportError);
        }
    });

    if (failureMessages.length === 0) return;

    showError(
        new ExpectedError(`Failed to import ${failureMessages.length} photos`, failureMessages.join('\n')),
        `Couldn’t add ${formatCount(failureMessages.length, 'photo')}`
    );
}

export async function addPhotos(context: OperationContext, photos: Photo[]): Promise<void> {
    await importPhotos(context, photos);
    startRecognition(context);
}

/** Opens the photo picker. A selection moves the draft to the review step, and is imported in the background. */
async function addLibraryPhotos(context: OperationContext): Promise<boolean> {
    const photos = await context.services.photoPicker.pickPhotos(Math.max(MAX_PAGE_COUNT - countDraftPages(), 1));

    if (photos.length === 0) return false;

    addPhotos(context, photos).catch(context.reportError);
    updateDraft((draft) => ({ ...draft, step: 'review' }));

    return true;
}

/** Its result is false if the user cancelled. */
export function usePickPhotos() {
    const context = useOperationContext();

    return useMutation({
        mutationFn: () => addLibraryPhotos(context),
        onError: (error) => showError(error, 'Couldn’t open your photos'),
    });
}

/** The image of a page id never changes, so the rotated image replaces the page under a new id. */
async function rotatePage(context: OperationContext, page: DraftPage): Promise<void> {
    const rotatedPage = createDraftPage(await storeRotatedPage(context, page), true);

    if (!getDraft()?.pages.some(({ id }) => id === page.id)) return releasePageFiles(context, [rotatedPage.filePath]);

    editDraft((draft) => replaceRotatedPage(draft, page.id, rotatedPage));
    startRecognition(context);
}

export function useRotatePage() {
    const context = useOperationContext();

    return useMutation({
        mutationFn: (page: DraftPage) => rotatePage(context, page),
        onError: (error) => showError(error, 'Couldn’t rotate this page'),
    });
}

export function removePage(pageId: string): void {
    editDraft((draft) => ({ ...draft, pages: draft.pages.filter((page) => page.id !== pageId) }));
}

/** Unlike `removePage`, also discards what was read from the page, including a template that it alone determined. */
export function retakePage(pageId: string): void {
    removePage(pageId);
    updateDraft((draft): Draft => {
        const scans = draft.scans.filter((scan) => scan.pageId !== pageId);
        const isFirstShot = draft.mode === 'scan' && draft.step === 'camera' && scans.length === 0;

        return isFirstShot ? { ...draft, scans, templateId: null, country: null } : { ...draft, scans };
    });
}
