import type { CalendarDate } from './calendarDate';
import { formatDate, formatDateInput } from './dateFormat';
import { type DateOrder, NO_EXPIRY_YEAR, parseDateInput } from './dateInput';
import { isValidDocumentNumber, normalizeDocumentNumber } from './documentNumber';
import { countCharacters, MAX_FIELD_VALUE_LENGTH, MAX_TITLE_LENGTH } from './limits';
import type { IdentityDocument } from './records';
import type { FieldDef, Template } from './template';

export interface FieldError {
    code: 'required' | 'tooLong' | 'invalidDate' | 'invalidNumber' | 'patternMismatch' | 'dateOrder';
    message: string;
}

export interface ParsedFields {
    /** The valid, non-empty values in their stored form. */
    values: Record<string, string>;
    errors: Record<string, FieldError>;
}

interface ParseOptions {
    dateOrder: DateOrder;
    /** False when the user turned on "Does not expire". */
    hasExpiry: boolean;
}

export function getDocumentFields(template: Template, customFields: FieldDef[]): FieldDef[] {
    return [...template.fields, ...customFields];
}

function parseDateField(text: string, dateOrder: DateOrder): string | FieldError {
    const example = formatDateInput('2031-03-25', dateOrder);

    return (
        parseDateInput(text, dateOrder) ?? {
            code: 'invalidDate',
            message: `Enter a real date with a 4-digit year, like ${example} or 25 Mar 2031.`,
        }
    );
}

/** A number with a pattern is stored in normal form. Others keep their separators, which may be significant. */
function parseIdentifierField(field: FieldDef, text: string): string | FieldError {
    if (isValidDocumentNumber(text, field.pattern)) {
        return field.pattern ? normalizeDocumentNumber(text) : text.normalize('NFKC').toUpperCase();
    }

    return field.pattern
        ? { code: 'patternMismatch', message: `This doesn’t match the usual form, like ${field.example}.` }
        : { code: 'invalidNumber', message: 'Enter the letters and digits as printed.' };
}

function parseNumberField(text: string): string | FieldError {
    const digits = text.normalize('NFKC');

    return /^\d[\d .,]*$/.test(digits) ? digits : { code: 'invalidNumber', message: 'Use digits only.' };
}

function parseField(field: FieldDef, text: string, dateOrder: DateOrder): string | FieldError {
    if (text === '') return field.required ? { code: 'required', message: 'This field is required.' } : '';

    if (countCharacters(text) > MAX_FIELD_VALUE_LENGTH) {
        return { code: 'tooLong', message: `Use ${MAX_FIELD_VALUE_LENGTH} characters or fewer.` };
    }

    if (field.kind === 'date') return parseDateField(text, dateOrder);
    if (field.role === 'docNumber') return parseIdentifierField(field, text);

    return field.kind === 'number' ? parseNumberField(text) : text;
}

/** Validates typed values and converts them to their stored form. Stored values parse to themselves. */
export function parseFieldValues(
    fields: FieldDef[],
    typedValues: Record<string, string>,
    { dateOrder, hasExpiry }: ParseOptions
): ParsedFields {
    const values: ParsedFields['values'] = {};
    const errors: ParsedFields['errors'] = {};

    for (const field of fields) {
        if (field.role === 'expiryDate' && !hasExpiry) continue;

        const result = parseField(field, (typedValues[field.key] ?? '').normalize('NFC').trim(), dateOrder);

        if (typeof result !== 'string') errors[field.key] = result;
        else if (result !== '') values[field.key] = result;
    }

    if (values.expiryDate?.startsWith(String(NO_EXPIRY_YEAR))) delete values.expiryDate;

    if (values.issueDate && values.expiryDate && values.expiryDate <= values.issueDate) {
        errors.expiryDate = { code: 'dateOrder', message: 'The expiry date must be after the date of issue.' };
    }

    return { values, errors };
}

type NumberedDocument = Pick<IdentityDocument, 'id' | 'personId' | 'templateId' | 'docNumber' | 'replacesId'>;

/** Finds a document of the same person and type with the same number. A renewal may keep its number. */
export function findDuplicateDocument(
    candidate: NumberedDocument,
    documents: IdentityDocument[],
    getTemplate: (templateId: string) => Template
): IdentityDocument | undefined {
    const documentNumber = normalizeDocumentNumber(candidate.docNumber);

    if (documentNumber === '') return undefined;

    return documents.find(
        (document) =>
            document.personId === candidate.personId &&
            document.id !== candidate.id &&
            document.id !== candidate.replacesId &&
            getTemplate(document.templateId).docType === getTemplate(candidate.templateId).docType &&
            normalizeDocumentNumber(document.docNumber) === documentNumber
    );
}

/** The key of the title's error. No field has this key. */
export const TITLE_KEY = 'title';

interface DocumentFormInput extends ParseOptions {
    title: string;
    fields: FieldDef[];
    values: Record<string, string>;
    /** The expiry date of the document that this one renews. */
    oldExpiryDate: CalendarDate | null;
}

/** Validates the whole form. A value without a field, which a newer release may have stored, is kept as it is. */
export function parseDocumentForm(input: DocumentFormInput): ParsedFields & { title: string } {
    const { fields, oldExpiryDate } = input;
    const { values, errors } = parseFieldValues(fields, input.values, input);
    const title = input.title.normalize('NFC').trim();
    const titleError = validateLabel(title, 'Enter a title.');
    const unknownEntries = Object.entries(input.values).filter(
        ([key, value]) => value !== '' && !fields.some((field) => field.key === key)
    );

    if (titleError) errors[TITLE_KEY] = titleError;

    if (oldExpiryDate && values.expiryDate && values.expiryDate <= oldExpiryDate) {
        const message = `The new expiry date must be after the old one, ${formatDate(oldExpiryDate)}.`;

        errors.expiryDate = { code: 'dateOrder', message };
    }

    return { title, values: { ...Object.fromEntries(unknownEntries), ...values }, errors };
}

/** Validates a trimmed title or custom field label. */
export function validateLabel(label: string, requiredMessage: string): FieldError | null {
    if (label === '') return { code: 'required', message: requiredMessage };

    return countCharacters(label) > MAX_TITLE_LENGTH
        ? { code: 'tooLong', message: `Use ${MAX_TITLE_LENGTH} characters or fewer.` }
        : null;
}
