import { COUNTRIES } from '../../domain/countries';
import { convertToLetters } from './characters';

const COUNTRIES_BY_STATE = new Map([
    ...COUNTRIES.map(({ alpha3Code, code }) => [alpha3Code, code] as const),
    ['D<<', 'DE'],
    ['RKS', 'XK'],
]);

/** Repairs a three-letter code of an issuing state or a nationality. Germany's is `D<<`. */
export function readState(text: string): string {
    const state = convertToLetters(text);

    return !COUNTRIES_BY_STATE.has(state) && /^[DO][<KLCSE]{2}$/.test(state) ? 'D<<' : state;
}

/** Returns the ISO 3166-1 alpha-2 code, or null for an organization, a specimen or a misread code. */
export function getStateCountry(state: string): string | null {
    return COUNTRIES_BY_STATE.get(state) ?? null;
}
