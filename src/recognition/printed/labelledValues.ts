import { findBest } from '../ranking';
import type { Label, LabelKind } from './labels';
import { getLabelDistance, MAX_LABEL_DISTANCE, type Span } from './span';

/** Bounds the work on a page with many lines. A document has fewer labels. */
const MAX_LABEL_COUNT = 60;
/** In pixels. Engines misread digits in lower lines too often to trust a value without a check digit. */
const MIN_LEGIBLE_HEIGHT = 16;

export interface LabelledValue<T extends Span> {
    value: T;
    kind: LabelKind;
    /** True if the value follows the label or is directly below it. */
    isAdjacent: boolean;
    distance: number;
}

/** Gives each of `values` the kind of its nearest label, and returns them from the nearest to the furthest. */
export function labelValues<T extends Span>(values: T[], labels: Label[]): LabelledValue<T>[] {
    const searchedLabels = labels.slice(0, MAX_LABEL_COUNT);

    return values
        .flatMap((value) => {
            const label = findBest(searchedLabels, (item) => -getLabelDistance(item, value));
            const distance = label ? getLabelDistance(label, value) : Infinity;

            return label && distance < 2 * MAX_LABEL_DISTANCE
                ? [{ value, kind: label.kind, distance, isAdjacent: distance < MAX_LABEL_DISTANCE / 2 }]
                : [];
        })
        .sort((first, second) => first.distance - second.distance);
}

export function isLegible({ frame }: Span): boolean {
    return frame.height >= MIN_LEGIBLE_HEIGHT;
}
