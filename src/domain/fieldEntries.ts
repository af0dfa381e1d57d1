import { formatDate } from './dateFormat';
import { getDocumentFields } from './documentValidation';
import type { IdentityDocument } from './records';
import type { FieldDef, Template } from './template';

export interface FieldEntry {
    key: string;
    label: string;
    /** Dates are formatted in the device's locale. */
    text: string;
}

/** `placeOfBirth` gives `Place of birth`. */
function formatKeyAsLabel(key: string): string {
    const words = key.replace(/([a-z])([A-Z\d])/g, '$1 $2').toLowerCase();

    return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Lists the stored values in template order, then those without a field definition, which a newer release wrote. */
export function listFieldEntries({ values, customFields }: IdentityDocument, template: Template): FieldEntry[] {
    const definedFields = getDocumentFields(template, customFields);
    const unknownFields = Object.keys(values)
        .filter((key) => !definedFields.some((field) => field.key === key))
        .map((key): Pick<FieldDef, 'key' | 'label' | 'kind'> => ({ key, label: formatKeyAsLabel(key), kind: 'text' }));

    return [...definedFields, ...unknownFields].flatMap(({ key, label, kind }) => {
        const value = values[key];

        return value ? [{ key, label, text: kind === 'date' ? formatDate(value) : value }] : [];
    });
}
