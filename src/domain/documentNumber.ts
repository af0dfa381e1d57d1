const SEPARATORS = /[\s./#\-\u00ad\u200b-\u2015\u2212]/g;

export const VISIBLE_CHARACTER_COUNT = 4;
export const MASK_CHARACTER = '•';

/** The form that patterns match and that duplicate detection compares. */
export function normalizeDocumentNumber(text: string): string {
    return text.normalize('NFKC').toUpperCase().replace(SEPARATORS, '');
}

export function isValidDocumentNumber(text: string, pattern?: string): boolean {
    const documentNumber = normalizeDocumentNumber(text);

    return documentNumber !== '' && (!pattern || new RegExp(pattern).test(documentNumber));
}

/** Keeps the last 4 characters. A number of 4 or fewer characters is fully masked. */
export function maskDocumentNumber(text: string): string {
    const characters = [...normalizeDocumentNumber(text)];
    const visibleCharacters =
        characters.length > VISIBLE_CHARACTER_COUNT ? characters.slice(-VISIBLE_CHARACTER_COUNT) : [];

    return MASK_CHARACTER.repeat(characters.length - visibleCharacters.length) + visibleCharacters.join('');
}
