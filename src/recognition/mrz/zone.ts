import type { Frame, OcrLine } from '../../domain/image';
import type { Template } from '../../domain/template';

/** One row of an MRZ, joined from the OCR lines that it was split into. */
export interface MrzRow {
    /** In the MRZ alphabet. */
    text: string;
    frame: Frame;
    lines: OcrLine[];
}

export type CheckResult = 'passed' | 'failed' | 'unavailable';

export interface MrzDate {
    /** `YYMMDD`; an unknown part is `<<`. */
    digits: string;
    /** Null where the date has no check digit of its own. */
    checkDigit: string | null;
    /** True if the date exists and its check digit passes. */
    isValid: boolean;
    /** True if a character was removed, or a letter other than O was read as a digit. */
    isRepaired: boolean;
}

export interface MrzNumber {
    /** The field with its check digit: first as read, then realigned if the row has surplus characters. */
    readings: string[];
    /** False where only the composite check digit, or none, protects the number; `readings` then has no check digit. */
    hasCheckDigit: boolean;
    frame: Frame;
}

export interface MrzName {
    text: string;
    /** The length that `text` has if no character was lost or added; null if the field may omit part of the name. */
    fieldLength: number | null;
    frame: Frame;
}

/** The fields of an MRZ as read, before they are compared with the template and the printed text. */
export interface MrzZone {
    format: NonNullable<Template['mrzFormat']>;
    documentCode: string;
    issuingState: string;
    nationality?: string;
    number?: MrzNumber;
    name?: MrzName;
    birthDate?: MrzDate;
    expiryDate?: MrzDate;
    optionalData?: string;
    /** The row that holds the dates. */
    dataRow: MrzRow;
    rows: MrzRow[];
    /** True if the rows with the number and the dates show no sign of a misread. */
    isClean: boolean;
    /** `numberField` is the repaired number with its check digit. */
    checkComposite(numberField: string): CheckResult;
}
