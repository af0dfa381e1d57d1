import type { Frame } from '../domain/image';

export function mergeFrames(frames: Frame[]): Frame {
    const left = Math.min(...frames.map((frame) => frame.left));
    const top = Math.min(...frames.map((frame) => frame.top));
    const right = Math.max(...frames.map((frame) => frame.left + frame.width));
    const bottom = Math.max(...frames.map((frame) => frame.top + frame.height));

    return { left, top, width: right - left, height: bottom - top };
}

export function getCenterDistance(first: Frame, second: Frame): number {
    return Math.hypot(
        first.left + first.width / 2 - second.left - second.width / 2,
        first.top + first.height / 2 - second.top - second.height / 2
    );
}

export function isOverlapping(first: Frame, second: Frame): boolean {
    return (
        first.left < second.left + second.width &&
        second.left < first.left + first.width &&
        first.top < second.top + second.height &&
        second.top < first.top + first.height
    );
}

/** Estimates the frame of the characters from `start` to `end` of a horizontal line of `length` characters. */
export function sliceFrame(frame: Frame, start: number, end: number, length: number): Frame {
    const characterWidth = frame.width / length;

    return { ...frame, left: frame.left + start * characterWidth, width: (end - start) * characterWidth };
}

/** Turns `frame` by 180 degrees about the origin. */
export function invertFrame({ left, top, width, height }: Frame): Frame {
    return { left: -left - width, top: -top - height, width, height };
}
