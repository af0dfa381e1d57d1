import { isOverlapping, mergeFrames } from './frames';
import { includesSimilar } from './text';
import { normalizeDocumentNumber } from '../domain/documentNumber';
import type { Frame, OcrLine } from '../domain/image';

/** Characters that OCR confuses. Each group folds to its first character. */
const CONFUSION_GROUPS = ['0ODQU', '1IL|!]', '2Z', '4A', '5S$', '6G', '7T', '8B'];
const FOLDED_CHARACTERS = new Map(CONFUSION_GROUPS.flatMap((group) => [...group].map((item) => [item, group[0]])));
/** The shortest part of an identifier that is covered at the start or the end of a longer line. */
const MIN_EDGE_LENGTH = 3;
/** The shortest part of an identifier that is covered anywhere in a line. */
const MIN_INNER_LENGTH = 5;
const FILLER = /[<>«»‹›]/;
const MRZ_CONTENT = /[<>«»‹›].*[<>«»‹›]|[A-Z0-9]«|[KLC]{6}|\d{6}[MF]\d{6}|^(?=(?:\D*\d){12})[A-Z0-9<]{26,}$/;
const MIN_MRZ_FRAGMENT_LENGTH = 8;
/** The distance between MRZ rows, in line heights, with a margin. */
const MRZ_ROW_SPACING = 2.2;

function foldText(text: string): string {
    return [...normalizeDocumentNumber(text)]
        .map((character) => FOLDED_CHARACTERS.get(character) ?? character)
        .join('')
        .replace(/[!-/:-@[-`{-~]/g, '');
}

function containsIdentifier(text: string, identifier: string): boolean {
    if (text.length >= 2 && identifier.includes(text)) return true;

    for (let index = 0; index + MIN_EDGE_LENGTH <= identifier.length; index++) {
        const innerPart = identifier.slice(index, index + MIN_INNER_LENGTH);

        if (text.startsWith(identifier.slice(index)) || text.endsWith(identifier.slice(0, index + MIN_EDGE_LENGTH))) {
            return true;
        }

        if (innerPart.length === MIN_INNER_LENGTH && text.includes(innerPart)) return true;
    }

    return includesSimilar(text, identifier, Math.floor(identifier.length / 4));
}

function isMrzText(text: string): boolean {
    const compactText = text.replace(/\s/g, '').toUpperCase();

    return compactText.length >= MIN_MRZ_FRAGMENT_LENGTH && MRZ_CONTENT.test(compactText);
}

/** Extends the frame of an MRZ line over the adjacent rows, which the engine may have missed or garbled. */
function extendOverAdjacentRows({ text, frame }: OcrLine): Frame {
    const { left, top, width, height } = frame;
    // The frame of a tilted line is taller than its text, so the character width bounds the line height.
    const lineHeight = Math.min(width, height, (2 * Math.max(width, height)) / text.length);
    const margin = lineHeight * MRZ_ROW_SPACING;
    const [horizontalMargin, verticalMargin] = width >= height ? [lineHeight, margin] : [margin, lineHeight];
    const extendedLeft = Math.max(0, left - horizontalMargin);
    const extendedTop = Math.max(0, top - verticalMargin);

    return {
        left: extendedLeft,
        top: extendedTop,
        width: left + width + horizontalMargin - extendedLeft,
        height: top + height + verticalMargin - extendedTop,
    };
}

function isInSameRow(mrzFrame: Frame, frame: Frame): boolean {
    const alignedFrame =
        mrzFrame.width >= mrzFrame.height ? { ...frame, left: mrzFrame.left } : { ...frame, top: mrzFrame.top };

    return isOverlapping(mrzFrame, alignedFrame);
}

/** Returns one frame for each MRZ line. It spans the other fragments of the row and the gaps between them. */
function findMrzFrames(lines: OcrLine[]): Frame[] {
    return lines
        .filter(({ text }) => isMrzText(text))
        .map((mrzLine) => {
            const rowFrames = lines.map(({ frame }) => frame).filter((frame) => isInSameRow(mrzLine.frame, frame));

            return mergeFrames([extendOverAdjacentRows(mrzLine), ...rowFrames]);
        });
}

/**
 * Returns frames that cover the MRZ and every line with all or part of one of `identifiers`. Matching errs towards
 * covering too much. The frames may overlap, and may extend past the right and bottom edges of the image.
 */
export function findSensitiveFrames(lines: OcrLine[], identifiers: string[]): Frame[] {
    const foldedIdentifiers = identifiers.map(foldText).filter(Boolean);
    const sensitiveLines = lines.filter(({ text }) => {
        const foldedText = foldText(text);

        return FILLER.test(text) || foldedIdentifiers.some((identifier) => containsIdentifier(foldedText, identifier));
    });

    return [...findMrzFrames(lines), ...sensitiveLines.map(({ frame }) => frame)];
}
