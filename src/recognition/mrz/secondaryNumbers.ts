import { createField } from '../confidence';
import type { PrintedPage } from '../printed/page';
import type { ExtractedField } from '../types';
import type { MrzZone } from './zone';

interface SecondaryNumber {
    /** The field that holds the number in the MRZ. */
    fieldKey: string | null;
    /** Finds the main number at the start of the optional data, or as a whole printed number. */
    mainNumberPattern: RegExp;
}

/** The templates whose MRZ number is not their main number. */
export const SECONDARY_NUMBERS: Partial<Record<string, SecondaryNumber>> = {
    'ae-emirates-id': { fieldKey: 'cardNumber', mainNumberPattern: /^784\d{12}/ },
    'es-foreigner-id-card': { fieldKey: 'supportNumber', mainNumberPattern: /^[XYZ]\d{7}[A-Z]/ },
    'es-id-card': { fieldKey: 'supportNumber', mainNumberPattern: /^\d{8}[A-Z]/ },
    'mx-voter-card': { fieldKey: null, mainNumberPattern: /^[A-Z]{6}\d{8}[HM]\d{3}/ },
    'us-visa': { fieldKey: 'passportNumber', mainNumberPattern: /^[A-Z\d]\d{7}$/ },
};

/** `isVerified` is true if the zone is clean and its composite check digit, which covers the optional data, passes. */
export function findMainNumber(
    { mainNumberPattern }: SecondaryNumber,
    mrzNumber: ExtractedField,
    { zone, page, isVerified }: { zone: MrzZone; page: PrintedPage; isVerified: boolean }
): ExtractedField | undefined {
    const value = mainNumberPattern.exec(zone.optionalData?.replace(/O/g, '0') ?? '')?.[0];

    if (value) return createField(value, mrzNumber.frame, isVerified ? 'cleanMrz' : 'unconfirmed');

    const printedNumber = page.numbers.find(
        ({ text }) => text !== mrzNumber.value && mainNumberPattern.exec(text)?.[0] === text
    );

    return printedNumber && createField(printedNumber.text, printedNumber.frame, 'unconfirmed');
}
