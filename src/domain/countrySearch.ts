import { COUNTRIES, getCountrySearchTerms } from './countries';
import { createSearchPredicate, createSearchText, normalizeSearchText } from './search';

const searchTextsByCode = new Map<string, string>();

/** Cached, and computed on first use to keep it out of the launch. */
export function getCountrySearchText(code: string): string {
    const searchText = searchTextsByCode.get(code) ?? `\n${createSearchText(getCountrySearchTerms(code))}\n`;

    searchTextsByCode.set(code, searchText);

    return searchText;
}

/** Matches a country whose whole name, code or alias is `query` or one of its words: "us" excludes Australia. */
export function createExactCountryPredicate(query: string): (code: string) => boolean {
    const terms = [query, ...query.split(/\s+/)].map((term) => `\n${normalizeSearchText(term)}\n`);

    return (code) => terms.some((term) => getCountrySearchText(code).includes(term));
}

/** Returns the matching codes: exact matches, then `pinnedCodes`, then the rest by name. */
export function searchCountries(query: string, pinnedCodes: string[]): string[] {
    const isMatch = createSearchPredicate(query);
    const codes = [...pinnedCodes, ...COUNTRIES.map(({ code }) => code)].filter((code) =>
        isMatch(getCountrySearchText(code))
    );

    return [...new Set([...codes.filter(createExactCountryPredicate(query)), ...codes])];
}
