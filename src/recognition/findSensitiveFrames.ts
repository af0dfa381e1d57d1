import { normalizeDocumentNumber } from '../domain/documentNumber';
import type { Frame, OcrLine } from '../domain/image';
import { isOverlapping, mergeFrames } from './frames';
import { TD1_LENGTH, TD2_LENGTH, TD3_LENGTH } from './mrz/characters';
import { includesSimilar } from './text';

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
/** The distance between MRZ rows, in character widths, with a margin. */
const MRZ_ROW_SPACING = 2.7;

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

/**
 * Extends the frame of an MRZ line over the rest of the zone, which the engine may have missed or garbled: along the
 * text to the length of a full row, and across it over the rows before and after.
 */
function extendOverZone({ text, frame }: OcrLine): Frame {
    const { left, top, width, height } = frame;
    const characterCount = text.replace(/\s/g, '').length;
    const characterWidth = Math.max(width, height) / characterCount;
    const isFullRow = [TD1_LENGTH, TD2_LENGTH].includes(characterCount);
    const alongMargin = characterWidth * (1 + (isFullRow ? 0 : Math.max(0, TD3_LENGTH - characterCount)));
    const isCardRow = Math.abs(characterCount - TD1_LENGTH) <= 2 && !/^\d{6}|^[IAC].*\d{3}/.test(text);
    const rowSpacing = characterWidth * MRZ_ROW_SPACING;
    // The name row of a card is the last of three, and the number is in the first.
    const marginBefore = isCardRow ? 2 * rowSpacing : rowSpacing;
    const margins =
        width >= height
            ? { left: alongMargin, right: alongMargin, top: marginBefore, bottom: rowSpacing }
            : { left: marginBefore, right: marginBefore, top: alongMargin, bottom: alongMargin };
    const extendedLeft = Math.max(0, left - margins.left);
    const extendedTop = Math.max(0, top - margins.top);

    return {
        left: extendedLeft,
        top: extendedTop,
        width: left + width + margins.right - extendedLeft,
        height: top + height + margins.bottom - extendedTop,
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

            return mergeFrames([extendOverZone(mrzLine), ...rowFrames]);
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
