import { MASK_CHARACTER, VISIBLE_CHARACTER_COUNT } from '../documentNumber';
import { normalizeSearchText } from '../search';

/** A part of an identifier is masked if it has this length and digit count. A name inside a licence number is not. */
const MIN_PART_LENGTH = 5;
const MIN_PART_DIGIT_COUNT = 3;
const ASCII_PUNCTUATION = /[!-/:-@[-`{-~]/g;

/** Text that must not be readable. Matching ignores case, accents, full-width forms, spaces and punctuation. */
export interface HiddenText {
    /** Identifiers that keep their last 4 characters. Parts of them are masked too. */
    maskedIdentifiers: string[];
    /** Identifiers that keep no character. */
    omittedIdentifiers?: string[];
    /** Other values, which match as whole words only. */
    omittedPhrases?: string[];
}

interface FoldedText {
    text: string;
    /** For each UTF-16 unit of `text`, the index of its source in `characters`. */
    sourceIndexes: number[];
    characters: string[];
}

function foldText(text: string): string {
    return normalizeSearchText(text).replace(ASCII_PUNCTUATION, '');
}

function indexText(text: string): FoldedText {
    const characters = [...text];
    const foldedCharacters = characters.map(foldText);

    return {
        text: foldedCharacters.join(''),
        sourceIndexes: foldedCharacters.flatMap((folded, index) => Array<number>(folded.length).fill(index)),
        characters,
    };
}

/** Returns the source indexes of each occurrence of `pattern`. */
function findOccurrences({ text, sourceIndexes }: FoldedText, pattern: string): number[][] {
    const occurrences: number[][] = [];

    if (pattern === '') return occurrences;

    for (let start = text.indexOf(pattern); start !== -1; start = text.indexOf(pattern, start + 1)) {
        occurrences.push(sourceIndexes.slice(start, start + pattern.length));
    }

    return occurrences;
}

/** Only Latin letters and digits continue a word, because many other scripts have no spaces. */
function findWholeWords(source: FoldedText, pattern: string): number[] {
    const isWordCharacter = (index: number) => /[a-z\d]/.test(foldText(source.characters[index] ?? ''));

    return findOccurrences(source, pattern)
        .filter((indexes) => !isWordCharacter(Math.min(...indexes) - 1) && !isWordCharacter(Math.max(...indexes) + 1))
        .flat();
}

function findIdentifier(source: FoldedText, identifier: string, visibleCount: number): number[] {
    if (identifier.length <= VISIBLE_CHARACTER_COUNT) return findWholeWords(source, identifier);

    const parts = [{ offset: 0, text: identifier }];

    for (let offset = 0; offset + MIN_PART_LENGTH <= identifier.length; offset++) {
        const text = identifier.slice(offset, offset + MIN_PART_LENGTH);

        if (text.replace(/\D/g, '').length >= MIN_PART_DIGIT_COUNT) parts.push({ offset, text });
    }

    return parts.flatMap(({ offset, text }) =>
        findOccurrences(source, text).flatMap((indexes) => indexes.slice(0, identifier.length - visibleCount - offset))
    );
}

export function maskText(text: string, hiddenText: HiddenText): string {
    const { maskedIdentifiers, omittedIdentifiers = [], omittedPhrases = [] } = hiddenText;
    const source = indexText(text);
    const hiddenIndexes = new Set([
        ...maskedIdentifiers.flatMap((value) => findIdentifier(source, foldText(value), VISIBLE_CHARACTER_COUNT)),
        ...omittedIdentifiers.flatMap((value) => findIdentifier(source, foldText(value), 0)),
        ...omittedPhrases.flatMap((value) => findWholeWords(source, foldText(value))),
    ]);

    return source.characters
        .map((character, index) => (hiddenIndexes.has(index) ? MASK_CHARACTER : character))
        .join('');
}

export function includesPhrase(text: string, phrase: string): boolean {
    return findWholeWords(indexText(text), foldText(phrase)).length > 0;
}
