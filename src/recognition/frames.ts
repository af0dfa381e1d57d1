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
