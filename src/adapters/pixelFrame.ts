import type { Frame, ImageFile } from '../domain/image';

function toPixelIndex(coordinate: number, pixelCount: number): number {
    return Math.min(Math.max(Math.round(coordinate), 0), pixelCount);
}

/** Rounds `frame` to whole pixels and clips it to `image`. A recognizer can report a box that crosses the edge. */
export function toPixelFrame(frame: Frame, image: ImageFile): Frame {
    const left = toPixelIndex(frame.left, image.width);
    const top = toPixelIndex(frame.top, image.height);

    return {
        left,
        top,
        width: toPixelIndex(frame.left + frame.width, image.width) - left,
        height: toPixelIndex(frame.top + frame.height, image.height) - top,
    };
}
