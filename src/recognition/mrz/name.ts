import { type Assessment, createField } from '../confidence';
import { extractPrintedName } from '../printed/name';
import { findPrintedName } from '../printed/nameConfirmation';
import type { PrintedPage } from '../printed/page';
import { findBest } from '../ranking';
import { formatTitleCase, isSimilar, isSubsequence, splitWords } from '../text';
import type { ExtractedField } from '../types';
import { convertToLetters } from './characters';
import { endsInPossibleFiller, type NameWord, repairWord, UNLIKELY_ENDING, UNLIKELY_SEPARATOR } from './nameWords';
import type { MrzName } from './zone';

const WELL_FORMED_FIELD = /^(?:[A-Z]+(?:<[A-Z]+)*)?(?:<<[A-Z]+(?:<[A-Z]+)*)?<*$/;
const MISREAD_TRAILING_FILLERS = /(?:<K|<[KLCS]{2,}|[KLCS]{4}|KK|EEE)<*$|KKK/;
/** A field without a double filler, in which the first half of the separator may have been read as K. */
const K_FOR_SEPARATOR = /^[A-Z]+K(?:<[A-Z]+)+<*$/;
const POSSIBLE_GIVEN_NAME_SEPARATOR = /[A-Z]{3}[^CRS]K[A-Z]{4}/;
/** No name follows this many fillers. */
const MAX_GAP_LENGTH = 6;
/** Letters that engines confuse in the MRZ typeface. */
const CONFUSION_GROUPS = [/[MNHW]/g, /[ODQUVY]/g, /[ITLJ]/g, /[EF]/g, /[PRB]/g, /[CG]/g, /[KX]/g];

/** Without a double filler, a lookalike at the end of the first word is the first half of the separator. */
function restoreSeparator(text: string, printedWords: string[]): string {
    const [firstWord = '', secondWord = ''] = text.split('<');
    const hasSeparator = /<[<KLCS]+<?[^<KLCS]|<<[A-Z]*[^<KLCS]/.test(text);

    if (hasSeparator || printedWords.includes(firstWord) || !/[^KLCS]/.test(secondWord)) return text;

    return text.replace(/^([A-Z]+)[KCS]</, '$1<<');
}

/** Adds the two parts of each printed word that the engine fused from two words of `text`, one of them read in full. */
function listPrintedWords(text: string, { words }: PrintedPage): string[] {
    const nameWords = text.match(/[A-Z]+/g) ?? [];

    return words.flatMap((word) => {
        const knownPart = nameWords.find((part) => part.length > 2 && (word.startsWith(part) || word.endsWith(part)));
        const otherPart = word.replace(knownPart ?? word, '');
        const isFused = otherPart.length > 1 && nameWords.some((part) => isSubsequence(part, otherPart));

        return knownPart && isFused ? [word, knownPart, otherPart] : [word];
    });
}

function readWords(text: string, page: PrintedPage, isClean: boolean, isShort: boolean): NameWord[] {
    const context = {
        printedWords: listPrintedWords(text, page),
        printedText: page.lines.map(({ words }) => words.join('')).join('\n'),
        isClean,
        isShort,
        readsFillerAsK: /[<KL]K[<KL]|KK/.test(text),
    };
    const words = [...text.matchAll(/[A-Z]+/g)].flatMap(({ 0: word, index }) =>
        repairWord({ text: word, start: index, end: index + word.length }, context)
    );
    // Misread fillers can lengthen the separator, but a second long gap is the start of the padding.
    const [, paddingWord] = words.filter(({ start }, index) => start - (words[index - 1]?.end ?? 0) >= 2);
    const noiseIndex = words.findIndex((word, index) => {
        const gapLength = word.start - (words[index - 1]?.end ?? 0);
        const isAfterName = paddingWord !== undefined && word.start >= paddingWord.start && gapLength >= 3;

        return (isAfterName || gapLength > MAX_GAP_LENGTH) && !(word.text.length > 3 && page.words.includes(word.text));
    });

    return noiseIndex < 0 ? words : words.slice(0, noiseIndex);
}

/** The given names start after the longest gap. Some issuers write the whole name as the surname. */
function findGivenNameIndex(words: NameWord[]): number {
    const gaps = words.map(({ start }, index) => ({ index, length: start - (words[index - 1]?.end ?? 0) }));

    return findBest(gaps, ({ length }) => (length >= 2 ? length : -Infinity))?.index ?? words.length;
}

function foldConfusions(word: string): string {
    return CONFUSION_GROUPS.reduce((text, group, index) => text.replace(group, String(index)), word);
}

/** Returns `word`, and its parts before and after each letter that may be a filler. */
function listSpellings(word: string): string[] {
    const parts = [...word.matchAll(/[KLCSEX]/g)].flatMap(({ index }) => [word.slice(0, index), word.slice(index + 1)]);

    return [word, ...parts.filter((part) => part.length > 3)];
}

/** Tests whether `word` can be a misread of a printed word: by confused letters, or by one that was lost or added. */
function resemblesPrintedWord(word: string, printedWords: string[]): boolean {
    const foldedWord = foldConfusions(word);

    return printedWords.some((printedWord) => {
        if (word.length < 2 || printedWord.length < Math.max(2, word.length - 1)) return false;

        const foldedPrintedWord = foldConfusions(printedWord);

        if (printedWord.length === word.length) return foldedPrintedWord === foldedWord;

        return isSimilar(printedWord, word, 1) || (word.length > 4 && foldedPrintedWord.includes(foldedWord));
    });
}

/** Returns the labelled printed name if it has all letters of `words` and more, and no fused words. */
function findFullerName(words: string[], page: PrintedPage): ExtractedField | undefined {
    const printedName = extractPrintedName(page, null);
    const printedWords = splitWords(printedName?.value ?? '');
    const [letters, printedLetters] = [words.join(''), printedWords.join('')];
    const isFuller = printedLetters.length > letters.length + 1 && isSubsequence(letters, printedLetters);

    return isFuller && printedWords.length >= words.length ? printedName : undefined;
}

/** `isCleanZone` is false if another row shows that the engine confused characters. */
export function extractMrzName(name: MrzName, page: PrintedPage, isCleanZone: boolean): ExtractedField | undefined {
    const text = convertToLetters(name.text.replace(/\?/g, ''));
    const isClean =
        name.text.length === name.fieldLength &&
        text.length === name.text.length &&
        !K_FOR_SEPARATOR.test(text) &&
        WELL_FORMED_FIELD.test(text) &&
        !MISREAD_TRAILING_FILLERS.test(text);
    const isShort = name.text.length < (name.fieldLength ?? 0);
    const words = readWords(isClean ? text : restoreSeparator(text, page.words), page, isClean, isShort);
    const lastWord = words.at(-1);

    if (!lastWord) return undefined;

    const wordTexts = words.map((word) => word.text);
    const givenNameIndex = findGivenNameIndex(words);
    const [surnames, givenNames] = [wordTexts.slice(0, givenNameIndex), wordTexts.slice(givenNameIndex)];
    const { confirmedWords, isComplete } = findPrintedName(wordTexts, page);
    const unconfirmedWords = wordTexts.filter((word) => !confirmedWords.has(word));
    const unconfirmedSpellings = unconfirmedWords.flatMap(listSpellings);
    const mayBeFiller = (word: string) =>
        UNLIKELY_SEPARATOR.test(word) ||
        UNLIKELY_ENDING.test(word) ||
        (givenNames.indexOf(word) > 0 ? /^[KLCSE]+$/ : /^[KLCSE]$/).test(word) ||
        (givenNames.includes(word) && (endsInPossibleFiller(word) || POSSIBLE_GIVEN_NAME_SEPARATOR.test(word)));

    const getAssessment = (): Assessment => {
        // A name without both parts may have lost one of them or its separator, unless the page prints it so.
        const isPrintedAsOnePart = isClean && page.lines.some((line) => line.words.join('') === wordTexts.join(''));
        const isGuessed = words.some((word) => word.isGuessed);
        const hasAllParts = isPrintedAsOnePart || (surnames.length > 0 && givenNames.length > 0);

        if (isComplete && hasAllParts && !isGuessed) return 'sourcesAgree';
        if (isClean && lastWord.end === text.length) return 'possiblyTruncated';
        if (unconfirmedSpellings.some((word) => resemblesPrintedWord(word, page.words))) return 'sourcesDisagree';

        const isReliable =
            isClean && isCleanZone && givenNames.length > 0 && (text === name.text || unconfirmedWords.length === 0);

        return isReliable && !isGuessed && !unconfirmedWords.some(mayBeFiller) ? 'cleanMrz' : 'unconfirmed';
    };

    const orderedWords = [...givenNames, ...surnames];
    const field = createField(formatTitleCase(orderedWords.join(' ')), name.frame, getAssessment());

    return (isShort && field.reviewReason && findFullerName(orderedWords, page)) || field;
}
