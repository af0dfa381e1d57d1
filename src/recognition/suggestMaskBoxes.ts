import { getArea, type ImageSize, padFrame } from '../domain/export/geometry';
import type { Frame, OcrLine } from '../domain/image';
import { findSensitiveFrames } from './findSensitiveFrames';
import { isOverlapping, mergeFrames } from './frames';

/** A recognizer's frame can cut the glyphs' edges, and JPEG artefacts trace them a little further. */
const PADDING_FRACTION_OF_LONG_EDGE = 0.008;

/** Merges two overlapping frames if the result is no larger than both together. */
function mergeOverlappingFrames(frames: Frame[]): Frame[] {
    let boxes: Frame[] = [];

    for (const frame of [...frames].sort((first, second) => getArea(second) - getArea(first))) {
        const target = boxes.find(
            (box) => isOverlapping(box, frame) && getArea(mergeFrames([box, frame])) <= getArea(box) + getArea(frame)
        );

        boxes = target ? boxes.map((box) => (box === target ? mergeFrames([box, frame]) : box)) : [...boxes, frame];
    }

    return boxes;
}

/** Returns few, padded boxes on the page that cover the MRZ and `identifiers`, from top to bottom. */
export function suggestMaskBoxes(lines: OcrLine[], identifiers: string[], pageSize: ImageSize): Frame[] {
    const padding = Math.ceil(PADDING_FRACTION_OF_LONG_EDGE * Math.max(pageSize.width, pageSize.height));
    const frames = findSensitiveFrames(lines, identifiers).map((frame) => padFrame(frame, padding, pageSize));

    return mergeOverlappingFrames(frames.filter((frame) => getArea(frame) > 0)).sort(
        (first, second) => first.top - second.top
    );
}
