import type { Frame } from '../../domain/image';
import type { Template } from '../../domain/template';
import { getYear } from '../centuries';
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
const STREET_ADDRESS = /^ADDRESS|^.{0,7}\d\D.*(?:STREET|ROAD|AVENUE|DRIVE|LANE|PARADE| (?:ST|RD|AVE|DR|BLVD|WAY)\b)/;
const LICENCE_HEADING = /LICEN[CS]E|PERMIS|DRIV|NUMBER/;
const NAME_KINDS = ['surname', 'givenNames', 'fullName'];

interface PrintedName extends Span {
    text: string;
}

function findNames(line: AnalyzedLine): PrintedName[] {
    const maskedText = maskSpans(line, line.labels);
    const sourceText = line.sourceText.length === line.text.length ? line.sourceText : line.text;
    const hasDigits = /\d/.test(maskedText.replace(/^\d(?=\D)/, ''));

    return [...maskedText.matchAll(NAME_TEXT)].flatMap(({ 0: { length }, index }) => {
        const text = sourceText.slice(index, index + length).trim();
        // Beside a slash, or in lower case, the text is a label in another language.
        const isLabel =
            /\/\s*$/.test(line.text.slice(0, index)) || line.text[index + length] === '/' || /^[a-z]/.test(text);
        // A line with digits holds a name only after its label, where the engine merged it with the next field.
        const isMergedName =
            line.text[index + length - 1] === ' ' &&
            line.labels.some(({ kind, end }) => NAME_KINDS.includes(kind) && end <= index && index - end <= 2);
        const isName = text.length >= 2 && !isLabel && (!hasDigits || isMergedName);

        return isName ? [{ ...createSpan(line, index, index + length), text }] : [];
    });
}

function findNameAbove({ frame }: { frame: Frame }, names: PrintedName[]): PrintedName | undefined {
    return findBest(names, (name) => {
        const rise = (frame.top - name.frame.top) / frame.height;
        const isAligned = Math.abs(frame.left - name.frame.left) < 3 * frame.height;

        return isAligned && rise > 0.5 && rise < 2 ? -rise : -Infinity;
    });
}

/**
 * Returns the given names and the surname of a licence whose field numbers are missing or illegible. They are printed
 * above the address in America and Australia, and above the birth date in Europe.
 */
function findNamesByPosition({ lines, dates }: PrintedPage, names: PrintedName[]): PrintedName[] {
    const candidates = names.filter(({ line }) => !LICENCE_HEADING.test(line.text));
    const earliestDate = findBest(dates, ({ readings: [date] }) => (date ? -getYear(date) : -Infinity));
    const nextLines = [lines.find(({ text }) => STREET_ADDRESS.test(text)), earliestDate?.line];
    const [lowerName] = nextLines.flatMap((line) => (line && findNameAbove(line, candidates)) ?? []);
    const upperName = lowerName && findNameAbove(lowerName, candidates);

    if (!lowerName) return [];

    // Several words above a name are more often the issuer than a surname.
    return upperName && !upperName.text.includes(' ') ? [lowerName, upperName] : [lowerName];
}

/** Returns the lines of the name, the given names first. */
function findNameParts(page: PrintedPage, isLicence: boolean): PrintedName[] {
    const names = page.lines.flatMap(findNames);
    const labelledNames = labelValues(names, page.labels);
    const findName = (kind: LabelKind) => labelledNames.find((name) => name.kind === kind && name.isAdjacent)?.value;
    // Beside a surname, "Name" labels the given names, and beside given names the surname.
    const givenNames = findName('givenNames') ?? (findName('surname') && findName('fullName'));
    const surname = findName('surname') ?? findName('fullName');

    if (!givenNames) {
        const parts = isLicence ? findNamesByPosition(page, names) : [];

        return surname && !parts.includes(surname) ? [surname] : parts;
    }

    // The line above the given names is the surname if its label is illegible, and on a licence a second surname.
    const nameAbove = findNameAbove(givenNames, names);
    const isSurname = !surname || (isLicence && nameAbove && findNameAbove(nameAbove, names) === surname);

    return [givenNames, surname, isSurname ? nameAbove : undefined].filter((part) => part !== undefined);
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
export function extractPrintedName(page: PrintedPage, template: Template | null): ExtractedField | undefined {
    const parts = findNameParts(page, template?.docType === 'driving_licence');

    if (parts.length === 0) return undefined;

    const name = formatName(parts);
    const otherLines = page.lines.filter((line) => !parts.some((part) => part.line === line));
    const isRepeated = parts.length >= 2 && findPrintedName(splitWords(name), { lines: otherLines }).isComplete;

    return createField(name, mergeFrames(parts.map(({ frame }) => frame)), isRepeated ? 'sourcesAgree' : 'unconfirmed');
}
