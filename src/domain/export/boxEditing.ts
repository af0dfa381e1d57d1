import type { Frame } from '../image';
import { clipEdges, containsFrame, getEdges, type ImageSize, padFrame } from './geometry';

/** In page pixels. */
export interface Point {
    x: number;
    y: number;
}

export interface BoxSelection {
    boxes: Frame[];
    selectedIndex: number | null;
}

export interface EditorMetrics {
    pageSize: ImageSize;
    /** The distance, in page pixels, within which a touch hits a box or a corner. */
    touchRadius: number;
}

/** The smallest side of a box, as a fraction of the page's long edge. */
const MIN_SIDE_FRACTION = 0.02;

function clampValue(value: number, min: number, max: number): number {
    return Math.min(Math.max(value, min), max);
}

/** Keeps the size of `box`, and keeps it on the page. */
export function moveBox(box: Frame, offset: Point, pageSize: ImageSize): Frame {
    return {
        ...box,
        left: clampValue(box.left + offset.x, 0, pageSize.width - box.width),
        top: clampValue(box.top + offset.y, 0, pageSize.height - box.height),
    };
}

/** Returns the box between two opposite corners, on the page and of at least the minimum size. */
function createBox(first: Point, second: Point, pageSize: ImageSize): Frame {
    const minSide = MIN_SIDE_FRACTION * Math.max(pageSize.width, pageSize.height);
    const [left, right] = [Math.min(first.x, second.x), Math.max(first.x, second.x)];
    const [top, bottom] = [Math.min(first.y, second.y), Math.max(first.y, second.y)];
    const box = clipEdges({ left, top, right, bottom }, pageSize);
    const width = clampValue(box.width, minSide, pageSize.width);
    const height = clampValue(box.height, minSide, pageSize.height);

    return moveBox({ ...box, width, height }, { x: 0, y: 0 }, pageSize);
}

/** Moves the bottom right corner by `offset`. */
export function resizeBox(box: Frame, offset: Point, pageSize: ImageSize): Frame {
    const { left, top, right, bottom } = getEdges(box);
    const corner = { x: Math.max(left, right + offset.x), y: Math.max(top, bottom + offset.y) };

    return createBox({ x: left, y: top }, corner, pageSize);
}

export function addCenteredBox(boxes: Frame[], { width, height }: ImageSize): BoxSelection {
    // Each new box starts lower, so that it does not hide the previous one.
    const top = height * (0.3 + 0.1 * (boxes.length % 4));
    const box = { left: width * 0.3, top, width: width * 0.4, height: height * 0.09 };

    return { boxes: [...boxes, box], selectedIndex: boxes.length };
}

/** Prefers the topmost box under `point` to a box that is only near it. */
export function findBoxIndex(boxes: Frame[], point: Point, { pageSize, touchRadius }: EditorMetrics): number | null {
    const pointFrame = { left: point.x, top: point.y, width: 0, height: 0 };

    for (const padding of [0, touchRadius / 2]) {
        const index = boxes.map((box) => containsFrame(padFrame(box, padding, pageSize), pointFrame)).lastIndexOf(true);

        if (index !== -1) return index;
    }

    return null;
}

/** Returns null unless `start` is on a handle. The middle of a small box moves it instead. */
function dragCorner(box: Frame, start: Point, offset: Point, { pageSize, touchRadius }: EditorMetrics): Frame | null {
    const { left, top, right, bottom } = getEdges(box);
    const topLeft = { x: left, y: top };
    const bottomRight = { x: right, y: bottom };
    const getDistance = ({ x, y }: Point) => Math.hypot(x - start.x, y - start.y);
    const [corner, anchor] =
        getDistance(topLeft) < getDistance(bottomRight) ? [topLeft, bottomRight] : [bottomRight, topLeft];
    const centerDistance = getDistance({ x: (left + right) / 2, y: (top + bottom) / 2 });

    if (getDistance(corner) > Math.min(touchRadius, centerDistance)) return null;

    return createBox(anchor, { x: corner.x + offset.x, y: corner.y + offset.y }, pageSize);
}

/** A drag resizes the selected box from a handle, moves the box under `start`, or else draws a new box. */
export function applyDrag(selection: BoxSelection, start: Point, offset: Point, metrics: EditorMetrics): BoxSelection {
    const { boxes, selectedIndex } = selection;
    const selectedBox = boxes.find((_, index) => index === selectedIndex);
    const resizedBox = selectedBox && dragCorner(selectedBox, start, offset, metrics);

    if (resizedBox) return { boxes: boxes.map((box) => (box === selectedBox ? resizedBox : box)), selectedIndex };

    const hitIndex = findBoxIndex(boxes, start, metrics);

    if (hitIndex === null) {
        const newBox = createBox(start, { x: start.x + offset.x, y: start.y + offset.y }, metrics.pageSize);

        return { boxes: [...boxes, newBox], selectedIndex: boxes.length };
    }

    return {
        boxes: boxes.map((box, index) => (index === hitIndex ? moveBox(box, offset, metrics.pageSize) : box)),
        selectedIndex: hitIndex,
    };
}
