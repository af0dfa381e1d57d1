import { findBest } from '../ranking';
import { countMatches } from '../text';
import { convertToDigits, hasValidCheckDigit, removeDoubledCharacter } from './characters';
import type { MrzDate } from './zone';

/** Six digits and a check digit. */
const DATE_FIELD_LENGTH = 7;

/** The index of the sex field in a TD1 row and in the two-row formats. */
const STANDARD_SEX_INDICES = [7, 20];
const MIN_DIGIT_COUNT = 7;
const DATE_DIGITS = /^(?:\d\d|<<)(?:0[1-9]|1[0-2]|<<)(?:0[1-9]|[12]\d|3[01]|<<)$/;

/** The birth date, the sex and the expiry date, which are adjacent in every ICAO format. */
export interface DateBlock {
    birthDate: MrzDate;
    expiryDate: MrzDate;
    /** The index of the first character of the block, and the index after its last one. */
    start: number;
    end: number;
    score: number;
}

function isValidDateField(field: string): boolean {
    return field.length === DATE_FIELD_LENGTH && DATE_DIGITS.test(field.slice(0, -1)) && hasValidCheckDigit(field);
}

/** Reads a date and its check digit from `text`, or from `field` if that is a repair of it. No digit is replaced. */
export function readDate(text: string, field = convertToDigits(text)): MrzDate {
    return {
        digits: field.slice(0, 6),
        checkDigit: field.charAt(6),
        isValid: isValidDateField(field),
        isRepaired: field !== text.replace(/O/g, '0'),
    };
}

/** `extendedText` is `text` with the next character away from the sex field, for a date with a doubled character. */
function readShiftedDate(text: string, extendedText: string): { date: MrzDate; length: number } {
    const date = readDate(text);
    const field =
        date.isValid && (!date.isRepaired || !/[2-9]/.test(extendedText.replace(text, '')))
            ? null
            : removeDoubledCharacter(extendedText).map(convertToDigits).find(isValidDateField);

    return field ? { date: readDate(extendedText, field), length: extendedText.length } : { date, length: text.length };
}

function scoreDate({ digits, isValid }: MrzDate): number {
    if (digits === '<<<<<<') return Number(isValid);

    return (isValid ? 3 : 0) + (DATE_DIGITS.test(digits) ? 2 : 0);
}

function scoreSex(character: string): number {
    if ('MF'.includes(character)) return 3;

    return /\d/.test(character) ? -2 : 1;
}

/** The score rises with valid dates, a letter for the sex and a standard position, and falls with letters in the dates. */
function readDateBlock(text: string, sexIndex: number): DateBlock {
    const readBefore = (length: number) => text.slice(Math.max(0, sexIndex - length), sexIndex);
    const readAfter = (length: number) => text.slice(sexIndex + 1, sexIndex + 1 + length);
    const birth = readShiftedDate(readBefore(DATE_FIELD_LENGTH), readBefore(DATE_FIELD_LENGTH + 1));
    const expiry = readShiftedDate(readAfter(DATE_FIELD_LENGTH), readAfter(DATE_FIELD_LENGTH + 1));
    const dateScore = scoreDate(birth.date) + scoreDate(expiry.date);
    const positionScore = Math.max(0, ...STANDARD_SEX_INDICES.map((index) => 3 - Math.abs(sexIndex - index)));
    const letterPenalty = countMatches(readBefore(birth.length) + readAfter(expiry.length), /[A-NP-Z?]/g) / 2;

    return {
        birthDate: birth.date,
        expiryDate: expiry.date,
        start: sexIndex - birth.length,
        end: sexIndex + 1 + expiry.length,
        score: dateScore + scoreSex(text.charAt(sexIndex)) + positionScore - letterPenalty,
    };
}

/** Locates the dates by their content, because lost and added characters shift every fixed position. */
export function findDateBlock(text: string): DateBlock | undefined {
    const sexIndices = [...text].flatMap((character, index) => {
        const blockText = text.slice(Math.max(0, index - DATE_FIELD_LENGTH), index + DATE_FIELD_LENGTH + 1);
        const canBeSex = /\D/.test(character) || STANDARD_SEX_INDICES.includes(index);
        const isAfterDate = index >= DATE_FIELD_LENGTH - 1 && /\d/.test(convertToDigits(text.charAt(index - 1)));

        return canBeSex && isAfterDate && countMatches(blockText, /\d/g) >= MIN_DIGIT_COUNT ? [index] : [];
    });

    const blocks = sexIndices.map((index) => readDateBlock(text, index));

    return findBest(blocks, ({ score }) => score);
}
