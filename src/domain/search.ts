/** Letters that Unicode decomposition does not reduce to ASCII. */
const LETTER_REPLACEMENTS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ı: 'i',
    ħ: 'h',
    ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const IGNORED_CHARACTERS = /[\u0300-\u036f\s\-\u00ad\u200b-\u2015\u2212./'‘’]/g;

/** Removes case, accents, spaces and separators. A query matches when its normal form is a substring of the field's. */
export function normalizeSearchText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_CHARACTERS, '')
        .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Builds the text that `createSearchPredicate` tests. The separator keeps a match from spanning two fields. */
export function createSearchText(fieldValues: (string | null | undefined)[]): string {
    return fieldValues.map((value) => normalizeSearchText(value ?? '')).join('\n');
}

/** Matches when every word of `query` is in the search text, in any order: "passport mia" finds Mia's passport. */
export function createSearchPredicate(query: string): (searchText: string) => boolean {
    const terms = query.split(/\s+/).map(normalizeSearchText);

    return (searchText) => terms.every((term) => searchText.includes(term));
}
