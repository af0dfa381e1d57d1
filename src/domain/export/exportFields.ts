import { getCountryName } from '../countries';
import { getDocumentFields } from '../documentValidation';
import { type FieldEntry, listFieldEntries } from '../fieldEntries';
import type { IdentityDocument } from '../records';
import type { FieldDef, Template } from '../template';
import { includesPhrase } from './textMasking';

/** The document's country is offered like a field. The colon keeps its key apart from the templates' keys. */
const COUNTRY_FIELD = { key: 'document:country', label: 'Issued by', kind: 'text', role: 'none' } as const;
/** A value that a newer release wrote has no definition here, and may be an identifier. */
const UNKNOWN_FIELD = { kind: 'text', role: 'none', isIdentifier: true } as const;

/** A single letter, such as the sex, also occurs in unrelated text. */
export const MIN_PHRASE_LENGTH = 2;

/** `text` is not masked. */
export interface ExportField extends FieldEntry, Pick<FieldDef, 'kind' | 'role' | 'isIdentifier'> {
    /** In stored form. */
    value: string;
}

/** Returns the fields that have a value. */
export function listExportFields(document: IdentityDocument, template: Template): ExportField[] {
    const definitions = getDocumentFields(template, document.customFields);
    const fields = listFieldEntries(document, template).map((entry): ExportField => {
        const { kind, role, isIdentifier } = definitions.find(({ key }) => key === entry.key) ?? UNKNOWN_FIELD;

        return {
            ...entry,
            kind,
            role,
            isIdentifier: isIdentifier || role === 'docNumber',
            value: document.values[entry.key] ?? '',
        };
    });
    const countryName = document.country && getCountryName(document.country);

    return countryName ? [...fields, { ...COUNTRY_FIELD, value: countryName, text: countryName }] : fields;
}

export function listIdentifiers(fields: ExportField[]): string[] {
    return fields.filter(({ isIdentifier }) => isIdentifier).map(({ value }) => value);
}

/** The parts of a value that each reveal it: a name is recognizable by one word. */
export function listPhrases({ role, text }: ExportField): string[] {
    return (role === 'holderName' ? text.split(/[\s,]+/) : [text]).filter(({ length }) => length >= MIN_PHRASE_LENGTH);
}

/** Tests whether a recognized line shows the value. A date matches by its day and its year, in any format. */
export function isFieldInLine(field: ExportField, lineText: string): boolean {
    if (field.kind !== 'date') return listPhrases(field).some((phrase) => includesPhrase(lineText, phrase));

    const [year = 0, , day = 0] = field.value.split('-').map(Number);
    const numbers = (lineText.match(/\d+/g) ?? []).map(Number);

    return numbers.includes(day) && (numbers.includes(year) || numbers.includes(year % 100));
}
