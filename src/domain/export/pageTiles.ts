import type { Frame } from '../image';
import { clipEdges, getArea, getEdges, type ImageSize, padFrame } from './geometry';

/** Rounding boxes to a grid avoids tiles that are one pixel wide. */
const GRID_PIXELS = 4;
/** Adjacent tiles overlap, or a PDF viewer's anti-aliasing would draw a seam between them. */
const OVERLAP_PIXELS = 4;

/** Scales `box`, adds the overlap that the tiles take back, and rounds outwards to the grid. */
function getExcludedFrame(box: Frame, scale: number, size: ImageSize): Frame {
    const { left, top, right, bottom } = getEdges(box);
    const roundDown = (value: number) => Math.floor((value * scale) / GRID_PIXELS) * GRID_PIXELS - OVERLAP_PIXELS;
    const roundUp = (value: number) => Math.ceil((value * scale) / GRID_PIXELS) * GRID_PIXELS + OVERLAP_PIXELS;

    return clipEdges(
        { left: roundDown(left), top: roundDown(top), right: roundUp(right), bottom: roundUp(bottom) },
        size
    );
}

/** Returns the horizontal ranges of the row that starts at `top` that no frame covers. */
function listFreeRanges(frames: Frame[], top: number, imageWidth: number): Pick<Frame, 'left' | 'width'>[] {
    const rowFrames = frames.filter((frame) => frame.top <= top && top < frame.top + frame.height);
    const ranges = [];
    let left = 0;

    for (const frame of rowFrames.sort((first, second) => first.left - second.left)) {
        ranges.push({ left, width: frame.left - left });
        left = Math.max(left, frame.left + frame.width);
    }

    return [...ranges, { left, width: imageWidth - left }].filter(({ width }) => width > 0);
}

/** Partitions the image outside `frames` into rectangles. */
function subtractFrames(size: ImageSize, frames: Frame[]): Frame[] {
    const rowEdges = [...new Set([...frames.flatMap(({ top, height }) => [top, top + height]), size.height])];
    const tiles: Frame[] = [];
    let top = 0;

    for (const bottom of rowEdges.filter((edge) => edge > 0).sort((first, second) => first - second)) {
        for (const range of listFreeRanges(frames, top, size.width)) {
            const tileAbove = tiles.find(
                (tile) => tile.left === range.left && tile.width === range.width && tile.top + tile.height === top
            );

            if (tileAbove) tileAbove.height = bottom - tileAbove.top;
            else tiles.push({ ...range, top, height: bottom - top });
        }

        top = bottom;
    }

    return tiles;
}

/**
 * Plans the crops of an image of `size`, which is a page scaled by `scale`. No tile has a pixel under `pageBoxes`.
 * The returned `boxes` cover every pixel that is in no tile.
 */
export function planTiles(size: ImageSize, pageBoxes: Frame[], scale: number): { tiles: Frame[]; boxes: Frame[] } {
    const frames = pageBoxes.map((box) => getExcludedFrame(box, scale, size)).filter((frame) => getArea(frame) > 0);

    return { tiles: subtractFrames(size, frames).map((tile) => padFrame(tile, OVERLAP_PIXELS, size)), boxes: frames };
}
