import type { CalendarDate } from '../../domain/calendarDate';
import { normalizeDocumentNumber } from '../../domain/documentNumber';
import type { OcrLine } from '../../domain/image';
import type { Template } from '../../domain/template';
import { countMatches, splitWords } from '../text';
import { convertEraYears, findDates, type PrintedDate } from './dates';
import { findLabels, type Label } from './labels';
import { createSpan, normalizePrintedText, type PrintedLine, type Span } from './span';

/** A longer line is running text or noise. The limit also bounds the work of the regular expressions. */
const MAX_LINE_LENGTH = 200;
const MIN_NUMBER_LENGTH = 5;
/** A number may have a short prefix and continue in groups: `ZS 000 177`. */
const NUMBER_WORD = /[A-Z\d*][A-Z\d*/-]*/g;
const GROUP_SEPARATOR = /^(?:\.| ?-? ?)$/;
const MAX_GROUP_COUNT = 5;
const LICENCE_LEGEND = /4A\.\D{4,}4B\.\D{4}|^1\.\D{4,}2\.\D{4,}3\.\D{4}/;

export interface PrintedNumber extends Span {
    /** Without separators. */
    text: string;
}

export interface AnalyzedLine extends PrintedLine {
    labels: Label[];
    dates: PrintedDate[];
    /** The words outside the labels. */
    words: string[];
}

/** The text of a page outside its MRZ. */
export interface PrintedPage {
    lines: AnalyzedLine[];
    labels: Label[];
    dates: PrintedDate[];
    /** Every text that can be a document number. Those of one line may overlap. */
    numbers: PrintedNumber[];
    /** The distinct words outside the labels. */
    words: string[];
}

/** Returns the text of `line` with `spans` overwritten, so the other characters keep their indices. */
export function maskSpans(line: PrintedLine, spans: Span[]): string {
    return spans.reduce(
        (text, { start, end }) => text.slice(0, start) + '|'.repeat(end - start) + text.slice(end),
        line.text
    );
}

function findNumbers(line: AnalyzedLine): PrintedNumber[] {
    if (!/\d/.test(line.text)) return [];

    const text = maskSpans(line, [...line.labels, ...line.dates.filter(({ isDoubtful }) => !isDoubtful)]);
    const words = [...text.matchAll(NUMBER_WORD)].map(({ 0: word, index }) => ({
        word,
        index,
        end: index + word.length,
    }));

    return words.flatMap(({ index: start }, wordIndex) => {
        const numbers: PrintedNumber[] = [];
        let previousEnd = start;

        for (const { word, index, end } of words.slice(wordIndex, wordIndex + MAX_GROUP_COUNT)) {
            const isGroup = /\d/.test(word) || word.length <= (index === start ? 3 : 1);

            if (!isGroup || !GROUP_SEPARATOR.test(text.slice(previousEnd, index))) break;

            const number = normalizeDocumentNumber(text.slice(start, end));

            if (number.length >= MIN_NUMBER_LENGTH && countMatches(number, /\d/g) >= 2) {
                numbers.push({ ...createSpan(line, start, end), text: number });
            }

            previousEnd = end;
        }

        return numbers;
    });
}

export function analyzePage(ocrLines: OcrLine[], template: Template | null, referenceDate: CalendarDate): PrintedPage {
    // Engines read single lines of an inverted page, and its MRZ fillers then point the other way.
    const isUpsideDown = ocrLines.some(({ text }) => text.includes('>>>>'));
    const lines = ocrLines
        .filter(({ text }) => text.length <= MAX_LINE_LENGTH && text.trim() !== '')
        .map(({ text: sourceText, frame }) => {
            const text = convertEraYears(normalizePrintedText(sourceText));
            const line: AnalyzedLine = { text, sourceText, frame, isUpsideDown, labels: [], dates: [], words: [] };

            line.dates = findDates(line, template?.printedDateOrder, referenceDate);
            line.labels = findLabels(line, template).filter(
                (label) => !line.dates.some(({ start, end }) => label.start < end && label.end > start)
            );
            line.words = splitWords(maskSpans(line, line.labels));

            return line;
        });

    // The back of a European licence explains the field numbers, and its dates belong to the vehicle categories.
    const hasLegend = template?.docType === 'driving_licence' && lines.some(({ text }) => LICENCE_LEGEND.test(text));
    const fieldLines = hasLegend ? [] : lines;

    return {
        lines: fieldLines,
        labels: fieldLines.flatMap(({ labels }) => labels),
        dates: fieldLines.flatMap(({ dates }) => dates),
        numbers: lines.flatMap(findNumbers),
        words: [...new Set(lines.flatMap(({ words }) => words))],
    };
}
