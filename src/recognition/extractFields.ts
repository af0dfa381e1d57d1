import { parse } from 'mrz';

import { mergeFrames } from './frames';
import { formatTitleCase } from './text';
import type { ExtractedField, Extraction, ExtractionInput } from './types';
import { COUNTRIES } from '../domain/countries';
import { getGenericTemplate, listCountryTemplates } from '../templates/lookup';

/** Reads the fields of one page from its OCR lines. */
export function extractFields({ lines, referenceDate }: ExtractionInput): Extraction {
    const mrzLines = lines.filter(({ text }) => /^(?=.*[<\d])(?:[A-Z0-9<]{30}|[A-Z0-9<]{44})$/.test(text));
    const texts = mrzLines.map(({ text }) => text);

    if (!['44,44', '30,30,30'].includes(texts.map(({ length }) => length).join())) {
        return { fields: {}, detectedDocument: null };
    }

    const { details, format } = parse(texts);
    const getValue = (name: string) => details.find(({ field }) => field === name)?.value ?? '';
    const isValid = details.every(({ field, valid }) => valid || !field?.endsWith('CheckDigit'));
    const frame = mergeFrames(mrzLines.map((line) => line.frame));
    const createField = (value: string): ExtractedField =>
        isValid
            ? { value, frame, confidence: 0.9 }
            : { value, frame, confidence: 0.3, reviewReason: 'checkDigitFailed' };
    const createDateField = (digits: string, maxYear: number) =>
        createField(digits.replace(/(..)(..)(..)/, `${2000 + Number(digits.slice(0, 2)) > maxYear ? 19 : 20}$1-$2-$3`));
    const year = Number(referenceDate.slice(0, 4));
    const state = getValue('issuingState') === 'D' ? 'DEU' : getValue('issuingState');
    const country = COUNTRIES.find(({ alpha3Code }) => alpha3Code === state)?.code ?? null;
    const docType = format === 'TD3' ? 'passport' : 'id_card';
    const template =
        (country ? listCountryTemplates(country).find((item) => item.docType === docType) : null) ??
        getGenericTemplate({ docType, isResidencePermit: false });

    return {
        fields: {
            docNumber: createField(getValue('documentNumber')),
            holderName: createField(formatTitleCase(`${getValue('firstName')} ${getValue('lastName')}`.trim())),
            birthDate: createDateField(getValue('birthDate'), year),
            expiryDate: createDateField(getValue('expirationDate'), year + 50),
        },
        detectedDocument: { templateId: template.id, country },
    };
}
