import type { OperationContext } from './context';
import { storePageImage } from './storePageImage';
import { withPageImageFile } from './withPageImageFile';
import { getLocalDate } from '../domain/calendarDate';
import type { DraftPage } from '../domain/draft';
import { ExpectedError } from '../domain/errors';
import type { ImageFile, OcrLine, OcrScript } from '../domain/image';
import { MAX_PAGE_EDGE_PIXELS, MAX_SOURCE_IMAGE_PIXELS } from '../domain/limits';
import type { PageContent } from '../domain/records';
import { extractFields } from '../recognition/extractFields';
import type { Extraction } from '../recognition/types';

const RETRY_ROTATIONS = [90, 270, 180] as const;

export interface PageRecognition {
    /** A newly stored page if the image had to be rotated. */
    page: PageContent;
    lines: OcrLine[];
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
function isUsefulExtraction({ fields }: Extraction): boolean {
    const values = Object.values(fields);

    return values.length > 1 || values.some((field) => field && !field.reviewReason);
}

/** Tries the other orientations if the page yields nothing useful. */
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

    async function storeIfUseful(image: ImageFile): Promise<PageRecognition | null> {
        const result = await recognizeImage(image);

        return isUsefulExtraction(result.extraction) ? { ...result, page: await storePageImage(context, image) } : null;
    }

    return withPageImageFile(context, page, async (image) => {
        const unrotatedResult = { page, ...(await recognizeImage(image)) };

        if (page.isOrientationFixed || isUsefulExtraction(unrotatedResult.extraction)) return unrotatedResult;

        for (const degrees of RETRY_ROTATIONS) {
            const rotatedImage = await imageProcessor.rotateImage(image.uri, degrees);
            const rotatedResult = await withTemporaryImage(context, rotatedImage, storeIfUseful);

            if (rotatedResult) return rotatedResult;
        }

        return unrotatedResult;
    });
}
