import type { CalendarDate } from '../domain/calendarDate';
import type { Frame, OcrLine } from '../domain/image';

/** A value with a lower confidence is filled in and highlighted for review. */
export const REVIEW_THRESHOLD = 0.6;

export type ReviewReason =
    'checkDigitFailed' | 'patternMismatch' | 'sourcesDisagree' | 'possiblyTruncated' | 'ambiguousDate' | 'unconfirmed';

export interface ExtractedField {
    /** In stored form: a date is a `CalendarDate`, and a name is "Given Names Surname". */
    value: string;
    /** From 0 to 1, derived from check digits, patterns, labels and agreement between sources. */
    confidence: number;
    /** Present exactly when `confidence` is below `REVIEW_THRESHOLD`. */
    reviewReason?: ReviewReason;
    /** The part of the page that the value was read from. */
    frame: Frame;
}

export interface ExtractionInput {
    lines: OcrLine[];
    /**
     * Null when no template has been chosen. `docNumber` is then the number in the MRZ, which is not the main number of
     * every template: extract again with the template of `detectedDocument`.
     */
    templateId: string | null;
    /** Today; it determines the century of two-digit years. */
    referenceDate: CalendarDate;
}

export interface Extraction {
    /** By `FieldDef.key`: `docNumber`, `holderName`, `birthDate`, `issueDate`, `expiryDate` and any extra field. */
    fields: Partial<Record<string, ExtractedField>>;
    /** The template and the issuer that the MRZ indicates; null without an MRZ. */
    detectedDocument: { templateId: string; country: string | null } | null;
}
