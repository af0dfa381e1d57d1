import { parse } from 'mrz';

import { convertToDigits, convertToLetters, TD1_LENGTH, TD2_LENGTH, TD3_LENGTH } from './characters';
import type { DateBlock } from './dates';
import type { CheckResult } from './zone';

/** The characters of a number before the rest continues in the optional data. */
export const SHORT_NUMBER_LENGTH = 9;

const TD1_FIRST_OPTIONAL_END = 25;
const PERSONAL_NUMBER_LENGTH = 14;

/** Tests the check digits that span several fields or the personal number. `lines` must have a standard length. */
export function hasValidComposite(lines: string[]): boolean {
    if (lines.some((line) => line.includes('?'))) return false;

    return parse(lines).details.every(
        ({ field, valid }) => valid || (field !== 'compositeCheckDigit' && field !== 'personalNumberCheckDigit')
    );
}

function fitLength(text: string, length: number): string {
    return text.slice(0, length).padEnd(length, '<');
}

/** Returns the number and its check digit as an MRZ encodes them: a long number has a filler after 9 characters. */
export function encodeNumberField(field: string): string {
    const isLong = field.length > SHORT_NUMBER_LENGTH + 1;

    return isLong ? `${field.slice(0, SHORT_NUMBER_LENGTH)}<${field.slice(SHORT_NUMBER_LENGTH)}` : field;
}

function encodeDates({ birthDate, expiryDate }: DateBlock): string {
    const [birthField, expiryField] = [birthDate, expiryDate].map((date) =>
        fitLength(date.digits + date.checkDigit, 7)
    );

    return `${birthField}<${expiryField}`;
}

/** Optional data has no fixed format. It is tried as read, then as digits followed by misread fillers. */
function listOptionalDataVariants(text: string): string[] {
    const trimmedText = text.replace(/[<KLCSE]+$/, '');
    const variants = [text, trimmedText, trimmedText.replace(/O/g, '0'), convertToDigits(trimmedText)];

    return [...new Set(variants.map((variant) => variant.replace(/<+$/, '')))];
}

function checkVariants(lineVariants: string[][], compositeCharacter: string): CheckResult {
    if (lineVariants.some(hasValidComposite)) return 'passed';

    return /\d/.test(compositeCharacter) ? 'failed' : 'unavailable';
}

/**
 * `tail` is the text after the nationality: optional data and the composite check digit. No check digit covers the
 * document code, the states, the sex or the name, so the rows given to the parser have constants there.
 */
export function checkTd1Composite(numberField: string, optionalData: string, dates: DateBlock, tail: string) {
    const checkDigit = convertToDigits(tail.slice(-1));
    const lineVariants = listOptionalDataVariants(optionalData).flatMap((firstOptionalData) =>
        listOptionalDataVariants(tail.slice(0, -1)).map((secondOptionalData) => [
            `I<D<<${fitLength(encodeNumberField(numberField) + firstOptionalData, TD1_FIRST_OPTIONAL_END)}`,
            fitLength(`${encodeDates(dates)}D<<${secondOptionalData}`, TD1_LENGTH - 1) + fitLength(checkDigit, 1),
            fitLength('', TD1_LENGTH),
        ])
    );

    return checkVariants(lineVariants, tail.slice(-1));
}

/** `tail` is the text after the expiry date. It includes the rest of a long number. */
export function checkTwoRowComposite(numberField: string, dates: DateBlock, tail: string, rowLength: number) {
    const isPassport = rowLength === TD3_LENGTH;
    const checkDigitCount = isPassport ? 2 : 1;
    const optionalData = tail.slice(0, -checkDigitCount);
    const checkDigits = fitLength(
        convertToDigits(tail.slice(-checkDigitCount).replace(/^[KLC](?=.)/, '<')),
        checkDigitCount
    );
    const variants = listOptionalDataVariants(optionalData);

    // Chinese passports encode the name as letters in the personal number.
    if (isPassport && /^[A-P0]{12}/.test(optionalData)) {
        const letters = convertToLetters(optionalData);

        variants.push(letters.slice(0, -1) + optionalData.slice(-1), letters);
    }

    const head = `${fitLength(encodeNumberField(numberField), SHORT_NUMBER_LENGTH + 1)}D<<${encodeDates(dates)}`;
    const optionalLength = isPassport ? PERSONAL_NUMBER_LENGTH : TD2_LENGTH - head.length - 1;
    const lineVariants = variants.map((variant) => [
        fitLength(isPassport ? 'P<D' : 'I<D', rowLength),
        head + fitLength(variant, optionalLength) + checkDigits,
    ]);

    return checkVariants(lineVariants, tail.slice(-1));
}
