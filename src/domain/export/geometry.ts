import type { Frame, ImageFile } from '../image';

export type ImageSize = Pick<ImageFile, 'width' | 'height'>;

export interface Edges {
    left: number;
    top: number;
    right: number;
    bottom: number;
}

export function getEdges({ left, top, width, height }: Frame): Edges {
    return { left, top, right: left + width, bottom: top + height };
}

/** Returns the part of `edges` that is inside the image. */
export function clipEdges(edges: Edges, size: ImageSize): Frame {
    const left = Math.max(edges.left, 0);
    const top = Math.max(edges.top, 0);

    return {
        left,
        top,
        width: Math.max(Math.min(edges.right, size.width) - left, 0),
        height: Math.max(Math.min(edges.bottom, size.height) - top, 0),
    };
}

export function padFrame(frame: Frame, padding: number, size: ImageSize): Frame {
    const { left, top, right, bottom } = getEdges(frame);

    return clipEdges(
        { left: left - padding, top: top - padding, right: right + padding, bottom: bottom + padding },
        size
    );
}

export function getArea({ width, height }: Frame): number {
    return width * height;
}

export function containsFrame(outerFrame: Frame, innerFrame: Frame): boolean {
    const outer = getEdges(outerFrame);
    const inner = getEdges(innerFrame);

    return (
        outer.left <= inner.left && outer.top <= inner.top && outer.right >= inner.right && outer.bottom >= inner.bottom
    );
}
