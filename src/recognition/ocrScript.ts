import type { OcrScript } from '../domain/image';

const SCRIPTS_BY_COUNTRY: Record<string, OcrScript> = {
    CN: 'chinese',
    HK: 'chinese',
    MO: 'chinese',
    TW: 'chinese',
    IN: 'devanagari',
    JP: 'japanese',
    KR: 'korean',
};

/** Returns the recognizer script for documents that `country` issues. */
export function getOcrScript(country: string | null): OcrScript {
    return SCRIPTS_BY_COUNTRY[country ?? ''] ?? 'latin';
}
