import { findBest } from '../ranking';
import { isSimilar } from '../text';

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
const TRAILING_FILLER_RUN = /(?:[KLC][KLCS]{3}|EEE|KKK|CCC)[KLCSE]*$|KK$/;

/** A K or an X before a consonant that rarely follows it in a name. */
export const UNLIKELY_SEPARATOR = /K[BCDFGJMPQXZ]|X[BDFGJMQZ]/;

export function endsInPossibleFiller(word: string): boolean {
    return word.endsWith('K') && !NAME_ENDING_IN_K.test(word);
}

function sliceWord(word: NameWord, start: number, end: number): NameWord {
    const removedParts = [word.text.slice(0, start), word.text.slice(end)];
    const isGuessed = word.isGuessed || removedParts.some((part) => /^[LSE]{1,2}$|^E[^E]/.test(part));

    return { text: word.text.slice(start, end), start: word.start + start, end: word.start + end, isGuessed };
}

function isPrinted({ text, isGuessed }: NameWord, { printedWords, printedText }: RepairContext): boolean {
    return text.length > SHORT_WORD_LENGTH && !isGuessed ? printedText.includes(text) : printedWords.includes(text);
}

/** Returns the longest part of `word` that is printed and that only filler lookalikes surround. */
function findPrintedPart(word: NameWord, context: RepairContext): NameWord | undefined {
    const { text } = word;
    const maxStart = Math.min(text.search(context.isClean ? /[^K]|$/ : /[^KLCSE]|$/), MAX_TRIMMED_LENGTH);
    const minEnd = text.search(context.isClean ? /K*$/ : /[KLCSE]*$/);
    const parts: NameWord[] = [];

    for (let start = 0; start <= maxStart; start++) {
        for (let end = Math.max(minEnd, start + 2); end <= text.length; end++) parts.push(sliceWord(word, start, end));
    }

    return findBest(parts, (part) =>
        /[^KLCS]/.test(part.text) && isPrinted(part, context)
            ? part.text.length + 2 * Number(context.printedWords.includes(part.text))
            : -Infinity
    );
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
            const isSeparator = /^[KLCSX]+$/.test(text.slice(index, index + length));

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

    return [sliceWord(word, 0, split.start), sliceWord(word, split.end, text.length)].map((part) => ({
        ...part,
        isGuessed,
    }));
}

/** Removes the letters at the ends of `word` that are more likely fillers than part of a name. */
function trimFillers(word: NameWord, { readsFillerAsK, printedWords }: RepairContext): NameWord {
    const { text } = word;
    const runStart = text.search(TRAILING_FILLER_RUN);
    const hasFinalFiller = /[AEIOU]K$/.test(text) && endsInPossibleFiller(text);
    const end = runStart >= 0 ? runStart : text.length - Number(hasFinalFiller);
    const isPrintedOnset = printedWords.some((printedWord) => printedWord.startsWith(text.slice(0, SHORT_WORD_LENGTH)));
    const hasLeadingFiller = readsFillerAsK && word.start > 0 && text.startsWith('K');
    const start = isPrintedOnset ? 0 : (UNLIKELY_ONSET.exec(text)?.[0].length ?? Number(hasLeadingFiller));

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

/** Returns the words of the name in `word`, a run of letters in which some may be misread fillers. */
export function repairWord(word: NameWord, context: RepairContext): NameWord[] {
    const printedPart = findPrintedPart(word, context);

    if (printedPart) return [printedPart];
    if (context.isClean) return splitAtFillers(word, context) ?? [word];
    if (/^[KLCSX]+$|^E+$|^[KLCSE]{7,}$/.test(word.text)) return [];

    const trimmedWord = trimFillers(word, context);
    const correctedWord = correctSpelling(word, context) ?? correctSpelling(trimmedWord, context);

    if (correctedWord) return [correctedWord];

    const isMisreadWord = scorePrintedMatch(trimmedWord.text, context.printedWords) > 0;
    const parts = isMisreadWord ? undefined : splitAtFillers(trimmedWord, context);

    return parts?.flatMap((part) => repairWord(part, context)) ?? (trimmedWord.text ? [trimmedWord] : []);
}
