import { normalizeSearchText } from '../domain/search';

const NON_ASCII_CHARACTER = /[^ -~]/;

/** Returns the words of `text` in upper case, without accents. An apostrophe does not end a word, as in an MRZ. */
export function splitWords(text: string): string[] {
    return text
        .split(/[\s\d!-&(-/:-@[-`{-~，、：]+/)
        .map((word) => (NON_ASCII_CHARACTER.test(word) ? normalizeSearchText(word) : word.replace(/'/g, '')))
        .filter(Boolean)
        .map((word) => word.toUpperCase());
}

/** Reduces the MRZ transliterations of Ä, Ö, Ø, Ü and Å to one letter. A final E stays: it may be a misread filler. */
export function foldTransliteration(word: string): string {
    return word.replace(/([AOU])E(?!$)/g, '$1').replace(/AA/g, 'A');
}

export function formatTitleCase(name: string): string {
    return name.toLowerCase().replace(/(^|[\s'’-])\S/g, (prefix) => prefix.toUpperCase());
}

function computeDistances(pattern: string, text: string, leadingCost: number): number[] {
    const distances = Array.from({ length: text.length + 1 }, (_, index) => index * leadingCost);

    for (let row = 0; row < pattern.length; row++) {
        let diagonal = row;
        let left = row + 1;

        distances[0] = left;

        for (let column = 0; column < text.length; column++) {
            const above = distances[column + 1] ?? 0;

            left = pattern[row] === text[column] ? diagonal : Math.min(diagonal, above, left) + 1;
            distances[column + 1] = left;
            diagonal = above;
        }
    }

    return distances;
}

/** Tests whether the Levenshtein distance between `first` and `second` is at most `maxDistance`. */
export function isSimilar(first: string, second: string, maxDistance: number): boolean {
    if (Math.abs(first.length - second.length) > maxDistance) return false;

    return (computeDistances(first, second, 1).at(-1) ?? 0) <= maxDistance;
}

/** Tests whether a substring of `text` is within `maxDistance` edits of `pattern`. */
export function includesSimilar(text: string, pattern: string, maxDistance: number): boolean {
    if (text.length < pattern.length - maxDistance) return false;

    return computeDistances(pattern, text, 0).some((distance) => distance <= maxDistance);
}

/** Tests whether `text` has all characters of `pattern` in the same order. */
export function isSubsequence(pattern: string, text: string): boolean {
    let matchCount = 0;

    for (const character of text) {
        if (character === pattern[matchCount]) matchCount++;
    }

    return matchCount === pattern.length;
}

export function countMatches(text: string, globalPattern: RegExp): number {
    return text.match(globalPattern)?.length ?? 0;
}
