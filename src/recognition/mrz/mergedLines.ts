import type { OcrLine } from '../../domain/image';
import { sliceFrame } from '../frames';

/** A capitalized word or a date. Misread fillers (`Cccece`) are not a word. */
const PRINTED_WORD = '(?:[A-Z](?![cekxs]+\\b)[a-z]{3,}|\\d\\d[./-]\\d\\d[./-]\\d{2,4})[.:]?';
const PRINTED_PREFIX = new RegExp(`^(?:[^<]* )?${PRINTED_WORD} (?=.{28})`);
const PRINTED_SUFFIX = new RegExp(`(?<=.{28}) ${PRINTED_WORD}(?: [^<]*)?$`);

/** Splits `line` if the engine merged an MRZ row with the printed text beside it. */
export function splitMergedLine(line: OcrLine): OcrLine[] {
    const { text, frame } = line;

    if (!text.includes('<')) return [line];

    const rowStart = PRINTED_PREFIX.exec(text)?.[0].length ?? 0;
    const rowEnd = PRINTED_SUFFIX.exec(text)?.index ?? text.length;
    const sliceLine = (start: number, end: number) =>
        start < end ? [{ text: text.slice(start, end), frame: sliceFrame(frame, start, end, text.length) }] : [];

    return [...sliceLine(0, rowStart), ...sliceLine(rowStart, rowEnd), ...sliceLine(rowEnd, text.length)];
}
