import type { OcrLine } from './image';

/** The fraction of the other lines that must lie on one side of the MRZ. */
const MIN_AGREEMENT = 0.8;

function isMrzLine({ text }: OcrLine): boolean {
    return text.includes('<<');
}

function getCenterX({ frame }: OcrLine): number {
    return frame.left + frame.width / 2;
}

/**
 * Returns the clockwise rotation that turns a sideways page upright, or null if `lines` do not determine one. A frame
 * shows that its text is vertical but not the direction, which follows from the MRZ being at the bottom of its page.
 */
export function findUprightRotation(lines: OcrLine[]): 90 | 270 | null {
    const mrzLine = lines.find(isMrzLine);
    const otherLines = lines.filter((line) => !isMrzLine(line));

    if (!mrzLine || mrzLine.frame.height < 2 * mrzLine.frame.width || otherLines.length === 0) return null;

    const leftFraction = otherLines.filter((line) => getCenterX(line) < getCenterX(mrzLine)).length / otherLines.length;

    if (leftFraction >= MIN_AGREEMENT) return 90;

    return 1 - leftFraction >= MIN_AGREEMENT ? 270 : null;
}
