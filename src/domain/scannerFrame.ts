import type { Frame, ImageFile, OcrLine } from './image';
import type { Template } from './template';

/** ISO/IEC 7810 ID-3 and ID-1, and ISO 216. */
const ASPECT_RATIOS = { booklet: 125 / 88, card: 85.6 / 54, sheet: 210 / 297 };
/** The extra height of a crop, and the distance that text must keep from its edges, as fractions of its height. */
const CROP_PADDING = 0.1;
const TEXT_CLEARANCE = 0.05;
const MIN_LINE_COUNT = 3;

/** The width of the scanner's frame divided by its height. */
export function getFrameAspectRatio(template: Template | null): number {
    if (!template) return ASPECT_RATIOS.booklet;
    if (template.mrzFormat === 'TD1' || template.pageCount === 2) return ASPECT_RATIOS.card;
    if (template.hasMrz) return ASPECT_RATIOS.booklet;

    return ['id_card', 'driving_licence'].includes(template.docType) ? ASPECT_RATIOS.card : ASPECT_RATIOS.sheet;
}

/**
 * Returns the full-width band of a camera photo that contains the centred frame, however the preview was scaled. Returns
 * null unless `lines` prove that the document lies inside that band, so a document that ignores the frame is never cut.
 */
export function findDocumentCrop(
    photo: Pick<ImageFile, 'width' | 'height'>,
    frameAspectRatio: number,
    lines: OcrLine[]
): Frame | null {
    const height = Math.round((photo.width / frameAspectRatio) * (1 + CROP_PADDING));
    const top = Math.floor((photo.height - height) / 2);
    const clearance = height * TEXT_CLEARANCE;
    const isTextInside = lines.every(
        ({ frame }) => frame.top >= top + clearance && frame.top + frame.height <= top + height - clearance
    );

    return top > 0 && lines.length >= MIN_LINE_COUNT && isTextInside
        ? { left: 0, top, width: photo.width, height }
        : null;
}
