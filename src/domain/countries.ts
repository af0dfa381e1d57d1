import countries from './countries.json';

export interface Country {
    /** ISO 3166-1 alpha-2. */
    code: string;
    alpha3Code: string;
    name: string;
}

/** Sorted by name. Bundled because Hermes has no `Intl.DisplayNames`. */
export const COUNTRIES: Country[] = countries;

const NAMES_BY_CODE = new Map(COUNTRIES.map(({ code, name }) => [code, name]));

/** Other names that people search a country by. */
const ALIASES_BY_CODE: Record<string, string[]> = {
    AE: ['UAE', 'Dubai'],
    CZ: ['Czech Republic'],
    GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales'],
    MO: ['Macau'],
    NL: ['Holland'],
    TR: ['Turkey'],
    US: ['USA', 'America'],
};

export function getCountryName(code: string): string {
    return NAMES_BY_CODE.get(code) ?? code;
}

export function getCountrySearchTerms(code: string | null): string[] {
    return code ? [getCountryName(code), code, ...(ALIASES_BY_CODE[code] ?? [])] : [];
}
