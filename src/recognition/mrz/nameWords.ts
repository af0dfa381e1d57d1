import { findBest } from '../ranking';
import { isSimilar, isSubsequence } from '../text';

/** A word of the name field. The gaps between words tell the surname from the given names. */
export interface NameWord {
    text: string;
    /** The index of the word in the field, and the index after it. */
    start: number;
    end: number;
    /** True if the repair removed a letter that often starts or ends a name, or replaced one. */
    isGuessed?: boolean;
}

export interface RepairContext {
    printedWords: string[];
    /** The printed lines without their spaces, which engines drop and add, separated by line feeds. */
    printedText: string;
    /** True if the field has no sign of a misread. Then only the printed name shows a misread filler. */
    isClean: boolean;
    /** True if the field is shorter than its format, so the engine may have lost letters. */
    isShort: boolean;
    /** True if the engine read some of the trailing fillers as K. */
    readsFillerAsK: boolean;
}

const MAX_TRIMMED_LENGTH = 3;
/** A word of up to this length occurs inside other printed words by chance. */
const SHORT_WORD_LENGTH = 3;
/** Given names that end in K. After any other, a K may be the first filler. */
const NAME_ENDING_IN_K =
    /CK$|^(?:EI?RIK|MARK|FRANK|HEND?RIK|DIRK|DEREK|MAREK|JACEK|DOMINIK|FREDE?RIK|PATR[IY]K|MALIK|BURAK|DEEPAK|ASHOK|TAR[EI]K|FARUK|ISAK|KIRK|CLARK|HENK|LUUK)$/;
/** Leading filler lookalikes that form no common start of a name with the next letter. */
const UNLIKELY_ONSET = /^(?:[KLC](?![AEIOUYHRLW])|S(?![AEIOUYHRLWCKMNPTQZV])|[KC](?=[KLC][^AEIOUY]))+/;

/** A final C or K after a letter that rarely precedes it at the end of a name. Isaac and Kovac are exceptions. */
export const UNLIKELY_ENDING = /(?:(?<!ISA|OV|^M)AC|[OS]C|[DGHMPSTZ]K|NNK)$/;
const TRAILING_FILLER_RUN = /(?:[KLC][KLCS]{3}|EEE|KKK|CCC)[KLCSE]*$|KK$|KKKK/;

/** A K or an X before a consonant that rarely follows it in a name. */
export const UNLIKELY_SEPARATOR = /K[BCDFGJMPQXZ]|X[BDFGJMQZ]/;

export function endsInPossibleFiller(word: string): boolean {
    return word.endsWith('K') && !NAME_ENDING_IN_K.test(word);
}

function sliceWord(word: NameWord, start: number, end: number): NameWord {
    const removedParts = [word.text.slice(0, start), word.text.slice(end)];
    const isGuessed = word.isGuessed || removedParts.some((part) => /^[LSEX]{1,2}E?$|^E[^E]/.test(part));

    return { text: word.text.slice(start, end), start: word.start + start, end: word.start + end, isGuessed };
}

function isPrinted({ text, isGuessed }: NameWord, { printedWords, printedText }: RepairContext): boolean {
    return text.length > SHORT_WORD_LENGTH && !isGuessed ? printedText.includes(text) : printedWords.includes(text);
}

/** Returns the longest part of `word` that is printed and that only filler lookalikes surround. */
function findPrintedPart(word: NameWord, context: RepairContext): NameWord | undefined {
    const { text } = word;
    const prefixLength = text.search(context.isClean ? /[^K]|$/ : /[^KLCSEX]|$/);
    // No filler precedes the first word.
    const maxStart = word.start > 0 ? Math.min(prefixLength, MAX_TRIMMED_LENGTH) : 0;
    const minEnd = text.search(context.isClean ? /K*$/ : /[KLCSEX]*$/);
    const parts: NameWord[] = [];

    for (let start = 0; start <= maxStart; start++) {
        for (let end = Math.max(minEnd, start + 2); end <= text.length; end++) parts.push(sliceWord(word, start, end));
    }

    const printedPart = findBest(parts, (part) =>
        /[^KLCS]/.test(part.text) && isPrinted(part, context)
            ? part.text.length + 2 * Number(context.printedWords.includes(part.text))
            : -Infinity
    );
    // If the removed letter fits the name, it is as likely that the printed word lost it.
    const isDoubtfulStart = printedPart?.start !== word.start && !UNLIKELY_ONSET.test(text) && !context.readsFillerAsK;
    const isDoubtfulEnd = printedPart?.end !== word.end && NAME_ENDING_IN_K.test(text);

    return printedPart && (isDoubtfulStart || isDoubtfulEnd) ? { ...printedPart, isGuessed: true } : printedPart;
}

/** Returns 2 for a printed word, 1 for a word that resembles one, and otherwise 0. */
function scorePrintedMatch(text: string, printedWords: string[]): number {
    if (printedWords.includes(text)) return 2;

    const maxDistance = text.length >= 7 ? 2 : 1;

    return Number(text.length > SHORT_WORD_LENGTH && printedWords.some((word) => isSimilar(word, text, maxDistance)));
}

/** Splits `word` at one or two misread fillers, if that gives a printed word or removes an unlikely letter. */
function splitAtFillers(word: NameWord, { printedWords, isClean }: RepairContext): NameWord[] | undefined {
    const { text } = word;
    const splits = [...text].flatMap((_, index) =>
        [2, 1].flatMap((length) => {
            const isInside = index >= 2 && index + length <= text.length - 2;
            const isSeparator = (isClean ? /^[KCX]+$/ : /^[KLCSX]+$/).test(text.slice(index, index + length));

            return isInside && isSeparator ? [{ start: index, end: index + length }] : [];
        })
    );
    const split = findBest(splits, ({ start, end }) => {
        const printedScore =
            scorePrintedMatch(text.slice(0, start), printedWords) + scorePrintedMatch(text.slice(end), printedWords);
        const score = printedScore + Number(!isClean && UNLIKELY_SEPARATOR.test(text.slice(end - 1, end + 1)));

        return score >= (isClean ? 4 : 1) ? score : -Infinity;
    });

    if (!split) return undefined;

    const isGuessed = word.isGuessed || /[LS]/.test(text.slice(split.start, split.end));
    const parts = [sliceWord(word, 0, split.start), sliceWord(word, split.end, text.length)];

    return parts.map((part) => ({ ...part, isGuessed }));
}

/** Removes the letters at the ends of `word` that are more likely fillers than part of a name. */
function trimFillers(word: NameWord, { readsFillerAsK }: RepairContext): NameWord {
    const { text } = word;
    const runStart = text.search(TRAILING_FILLER_RUN);
    // Many surnames end in a vowel and K.
    const isSuspectK = (word.start > 0 || readsFillerAsK) && /[AEIOU]K$/.test(text) && endsInPossibleFiller(text);
    const hasFinalFiller = isSuspectK || UNLIKELY_ENDING.test(text);
    const end = runStart >= 0 ? runStart : text.length - Number(hasFinalFiller);
    const hasLeadingFiller = readsFillerAsK && word.start > 0 && /^K[^LR]/.test(text);
    const start = UNLIKELY_ONSET.exec(text)?.[0].length ?? Number(hasLeadingFiller);

    return sliceWord(word, Math.min(start, end), end);
}

/** Takes the printed spelling where it differs by a typical MRZ misread: a lost or added thin letter, or a misread M. */
function correctSpelling(word: NameWord, { printedWords }: RepairContext): NameWord | undefined {
    const { text } = word;
    const foldMisreads = (spelling: string) => spelling.replace(/[ILT]/g, '').replace(/[NHW]/g, 'M');
    const printedWord = printedWords.find(
        (candidate) =>
            candidate.length > 1 &&
            Math.abs(candidate.length - text.length) <= 1 &&
            foldMisreads(candidate) === foldMisreads(text) &&
            isSimilar(candidate, text, 1) &&
            (candidate.length !== text.length || candidate.split('M').length > text.split('M').length)
    );

    return printedWord ? { ...word, text: printedWord, isGuessed: true } : undefined;
}

/** Takes the printed word of which `word` lacks up to a third of the letters. */
function restoreLostLetters(word: NameWord, { printedWords, isShort }: RepairContext): NameWord | undefined {
    const { text } = word;

    if (!isShort || printedWords.includes(text)) return undefined;

    const printedWord = findBest(printedWords, (candidate) => {
        const lostCount = candidate.length - text.length;
        const isSource = lostCount <= Math.max(1, candidate.length / 3) && isSubsequence(text, candidate);

        return isSource && (text.length > 1 || candidate === `${text}I`) ? -lostCount : -Infinity;
    });
    // Engines often lose an I between two letters of an MRZ, and do not add one to printed text.
    const isGuessed = printedWord?.replace(/\BI\B/g, '') !== text.replace(/\BI\B/g, '');

    return printedWord ? { ...word, text: printedWord, isGuessed } : undefined;
}

/** Returns the words of the name in `word`, a run of letters in which some may be misread fillers. */
export function repairWord(word: NameWord, context: RepairContext): NameWord[] {
    const printedWord = restoreLostLetters(word, context) ?? findPrintedPart(word, context);

    if (printedWord) return [printedWord];
    if (context.isClean) return splitAtFillers(word, context) ?? [word];
    if (/^[KLCSX]+$|^E+$|^[KLCSE]{7,}$/.test(word.text)) return [];

    const trimmedWord = trimFillers(word, context);
    const correctedWord = correctSpelling(word, context) ?? correctSpelling(trimmedWord, context);

    if (correctedWord) return [correctedWord];

    const isMisreadWord = scorePrintedMatch(trimmedWord.text, context.printedWords) > 0;
    const parts = isMisreadWord ? undefined : splitAtFillers(trimmedWord, context);

    return parts?.flatMap((part) => repairWord(part, context)) ?? (trimmedWord.text ? [trimmedWord] : []);
}
