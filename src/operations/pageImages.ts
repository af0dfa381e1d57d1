import { getLocalDate } from '../domain/calendarDate';
import type { DraftPage } from '../domain/draft';
import { ExpectedError } from '../domain/errors';
import type { ImageFile, OcrLine, OcrScript } from '../domain/image';
import { MAX_PAGE_EDGE_PIXELS, MAX_SOURCE_IMAGE_PIXELS } from '../domain/limits';
import { findUprightRotation } from '../domain/pageOrientation';
import type { PageContent } from '../domain/records';
import { findDocumentCrop } from '../domain/scannerFrame';
import { extractFields } from '../recognition/extractFields';
import type { Extraction } from '../recognition/types';
import type { OperationContext } from './context';
import { storePageImage } from './storePageImage';
import { withPageImageFile } from './withPageImageFile';

const RETRY_ROTATIONS = [90, 270, 180] as const;

export interface PageRecognition {
    /** A newly stored page if the image was rotated or cropped. */
    page: PageContent;
    lines: OcrLine[];
    /** Its frames refer to the image before a crop. */
    extraction: Extraction;
}

async function withTemporaryImage<Result>(
    { services }: OperationContext,
    image: ImageFile,
    task: (image: ImageFile) => Promise<Result>
): Promise<Result> {
    try {
        return await task(image);
    } finally {
        await services.fileStore.deleteTemporaryFile(image.uri);
    }
}

/** Downscales and encrypts a photo. The caller deletes `photo`. */
export async function importPageImage(context: OperationContext, photo: ImageFile): Promise<PageContent> {
    if (photo.width * photo.height > MAX_SOURCE_IMAGE_PIXELS) {
        throw new ExpectedError(
            `Image of ${photo.width} x ${photo.height} pixels exceeds ${MAX_SOURCE_IMAGE_PIXELS} pixels`,
            `It is larger than ${MAX_SOURCE_IMAGE_PIXELS / 1_000_000} megapixels.`
        );
    }

    const image = await context.services.imageProcessor
        .downscaleImage(photo.uri, MAX_PAGE_EDGE_PIXELS)
        .catch((cause: unknown) => {
            throw new ExpectedError('Failed to decode the image', 'It isn’t a picture that Validay can open.', {
                cause,
            });
        });

    return withTemporaryImage(context, image, () => storePageImage(context, image));
}

/** Stores a copy of `page`, turned clockwise, under a new id. */
export function storeRotatedPage(context: OperationContext, page: PageContent): Promise<PageContent> {
    return withPageImageFile(context, page, async ({ uri }) => {
        const image = await context.services.imageProcessor.rotateImage(uri, 90);

        return withTemporaryImage(context, image, () => storePageImage(context, image));
    });
}

/** One doubtful value can be noise from sideways text, so it does not settle the orientation. */
function isUsefulExtraction(extraction: Extraction): boolean {
    return Object.keys(extraction.fields).length > 1 || countTrustedFields(extraction) > 0;
}

function countTrustedFields({ fields }: Extraction): number {
    return Object.values(fields).filter((field) => field && !field.reviewReason).length;
}

/** Returns every rotation if the page yields nothing useful, and otherwise the one that its line frames indicate. */
function listRetryRotations({ lines, extraction }: PageRecognition): readonly (90 | 180 | 270)[] {
    if (!isUsefulExtraction(extraction)) return RETRY_ROTATIONS;

    const degrees = findUprightRotation(lines);

    return degrees ? [degrees] : [];
}

/** Removes the background above and below the document from a camera photo. */
async function cropToDocument(
    context: OperationContext,
    image: ImageFile,
    frameAspectRatio: number | null,
    recognition: PageRecognition
): Promise<PageRecognition> {
    const crop = frameAspectRatio && findDocumentCrop(image, frameAspectRatio, recognition.lines);

    if (!crop) return recognition;

    const croppedImage = await context.services.imageProcessor.cropImage(image.uri, crop);

    return {
        ...recognition,
        page: await withTemporaryImage(context, croppedImage, () => storePageImage(context, croppedImage)),
        lines: recognition.lines.map(({ text, frame }) => ({ text, frame: { ...frame, top: frame.top - crop.top } })),
    };
}

/** Stores the page in another orientation if it is sideways or unreadable, and reads at least as well there. */
export function recognizePage(
    context: OperationContext,
    page: DraftPage,
    { templateId, script }: { templateId: string | null; script: OcrScript }
): Promise<PageRecognition> {
    const { clock, imageProcessor, textRecognizer } = context.services;

    async function recognizeImage(image: ImageFile) {
        const lines = await textRecognizer.recognizeText(image, script);

        return { lines, extraction: extractFields({ lines, templateId, referenceDate: getLocalDate(clock.getNow()) }) };
    }

    async function storeIfUseful(image: ImageFile, minTrustedCount: number): Promise<PageRecognition | null> {
        const result = await recognizeImage(image);

        return isUsefulExtraction(result.extraction) && countTrustedFields(result.extraction) >= minTrustedCount
            ? { ...result, page: await storePageImage(context, image) }
            : null;
    }

    return withPageImageFile(context, page, async (image) => {
        const unrotatedResult = { page, ...(await recognizeImage(image)) };
        const trustedCount = countTrustedFields(unrotatedResult.extraction);

        for (const degrees of page.isOrientationFixed ? [] : listRetryRotations(unrotatedResult)) {
            const rotatedImage = await imageProcessor.rotateImage(image.uri, degrees);
            const rotatedResult = await withTemporaryImage(context, rotatedImage, () =>
                storeIfUseful(rotatedImage, trustedCount)
            );

            if (rotatedResult) return rotatedResult;
        }

        return cropToDocument(context, image, page.frameAspectRatio, unrotatedResult).catch(() => unrotatedResult);
    });
}
