import type { Frame } from '../../domain/image';
import { invertFrame, sliceFrame } from '../frames';

export interface PrintedLine {
    /** In upper case and without accents. */
    text: string;
    /** As read. It keeps the case and the accents of names. */
    sourceText: string;
    frame: Frame;
    isUpsideDown: boolean;
}

/** A range of characters in a line. */
export interface Span {
    line: PrintedLine;
    start: number;
    end: number;
    frame: Frame;
}

/** In line heights: a value further than this from a label does not belong to it. */
export const MAX_LABEL_DISTANCE = 6;

/** Added where the value is above or left of the label. */
const REVERSED_ORDER_PENALTY = MAX_LABEL_DISTANCE;

export function normalizePrintedText(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .normalize('NFC')
        .toUpperCase();
}

export function createSpan(line: PrintedLine, start: number, end: number): Span {
    return { line, start, end, frame: sliceFrame(line.frame, start, end, line.text.length) };
}

/** Returns how far `value` is from `label`, in line heights. A value follows its label or is below it. */
export function getLabelDistance(label: Span & { followsValue?: boolean }, value: Span): number {
    if (label.followsValue) {
        return label.line === value.line && value.end <= label.start ? (label.start - value.end) / 100 : Infinity;
    }

    if (label.line === value.line) {
        return value.start >= label.end ? (value.start - label.end) / 100 : REVERSED_ORDER_PENALTY + 1;
    }

    const [labelFrame, valueFrame] = label.line.isUpsideDown
        ? [invertFrame(label.frame), invertFrame(value.frame)]
        : [label.frame, value.frame];
    const lineHeight = Math.max(1, (labelFrame.height + valueFrame.height) / 2);
    const rowOffset = (valueFrame.top + valueFrame.height / 2 - labelFrame.top - labelFrame.height / 2) / lineHeight;
    const gapAfter = (valueFrame.left - labelFrame.left - labelFrame.width) / lineHeight;
    const gapBefore = (labelFrame.left - valueFrame.left - valueFrame.width) / lineHeight;

    if (Math.abs(rowOffset) < 0.5) {
        // Forms align their values in a column, which can be far from a short label.
        return gapAfter > gapBefore
            ? 0.5 + Math.max(0, gapAfter) / 4
            : REVERSED_ORDER_PENALTY + 1 + Math.max(0, gapBefore);
    }

    const horizontalGap = Math.max(0, gapAfter, gapBefore);
    // Of two labels above a value, the one that starts in the same column is nearer.
    const columnOffset = Math.abs(valueFrame.left - labelFrame.left) / lineHeight / 100;

    return Math.abs(rowOffset) + horizontalGap + columnOffset + (rowOffset < 0 ? REVERSED_ORDER_PENALTY : 0);
}
