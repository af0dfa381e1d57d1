import { createField } from '../confidence';
import { mergeFrames } from '../frames';
import { findBest } from '../ranking';
import { formatTitleCase, splitWords } from '../text';
import type { ExtractedField } from '../types';
import { labelValues } from './labelledValues';
import type { LabelKind } from './labels';
import { findPrintedName } from './nameConfirmation';
import { type AnalyzedLine, maskSpans, type PrintedPage } from './page';
import { createSpan, type Span } from './span';

/** A run of letters with the punctuation of names. */
const NAME_TEXT = /[A-Z\u00c0-\u024f\u3040-\ud7af][A-Z\u00c0-\u024f\u3040-\ud7af ,.'’-]*/g;

const TITLE = /^(?:MR|MRS|MS|MISS|MX|DR)\.? /i;

interface PrintedName extends Span {
    text: string;
}

function findNames(line: AnalyzedLine): PrintedName[] {
    const maskedText = maskSpans(line, line.labels);
    const sourceText = line.sourceText.length === line.text.length ? line.sourceText : line.text;

    if (/\d/.test(maskedText.replace(/^\d(?=\D)/, ''))) return [];

    return [...maskedText.matchAll(NAME_TEXT)].flatMap(({ 0: { length }, index }) => {
        const text = sourceText.slice(index, index + length).trim();
        // Beside a slash, or in lower case, the text is a label in another language.
        const isLabel =
            /\/\s*$/.test(line.text.slice(0, index)) || line.text[index + length] === '/' || /^[a-z]/.test(text);

        return text.length >= 2 && !isLabel ? [{ ...createSpan(line, index, index + length), text }] : [];
    });
}

/** A licence prints the surname directly above the given names, often with an illegible field number. */
function findNameAbove({ frame }: PrintedName, names: PrintedName[]): PrintedName | undefined {
    return findBest(names, (name) => {
        const rise = (frame.top - name.frame.top) / frame.height;
        const isAligned = Math.abs(frame.left - name.frame.left) < 2 * frame.height;

        return isAligned && rise > 0.5 && rise < 2 ? -rise : -Infinity;
    });
}

function formatName(parts: PrintedName[]): string {
    const text = parts
        .map((part) => part.text)
        .join(' ')
        .replace(TITLE, '')
        .replace(/^([^,]+),(.+)$/, parts.length === 1 ? '$2 $1' : '$1 $2')
        // An initial that the engine joined to the previous word.
        .replace(/([A-Z]{3})([A-Z]\.)/g, '$1 $2');

    return formatTitleCase(text.replace(/[\s,]+/g, ' ').trim());
}

/** A name has no format to check, so it is trusted only if the page prints it a second time. */
export function extractPrintedName(page: PrintedPage): ExtractedField | undefined {
    const names = page.lines.flatMap(findNames);
    const labelledNames = labelValues(names, page.labels);
    const findName = (kind: LabelKind) => labelledNames.find((name) => name.kind === kind && name.isAdjacent)?.value;
    // Beside a surname, "Name" labels the given names, and beside given names the surname.
    const givenNames = findName('givenNames') ?? (findName('surname') && findName('fullName'));
    const surname = findName('surname') ?? findName('fullName') ?? (givenNames && findNameAbove(givenNames, names));
    const parts = [givenNames, surname].filter((part) => part !== undefined);

    if (parts.length === 0) return undefined;

    const name = formatName(parts);
    const otherLines = page.lines.filter((line) => !parts.some((part) => part.line === line));
    const isRepeated = parts.length === 2 && findPrintedName(splitWords(name), { lines: otherLines }).isComplete;

    return createField(name, mergeFrames(parts.map(({ frame }) => frame)), isRepeated ? 'sourcesAgree' : 'unconfirmed');
}
