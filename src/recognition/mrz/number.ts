import type { Assessment } from '../confidence';
import { findBest } from '../ranking';
import { includesSimilar, isSubsequence } from '../text';
import { convertToDigits, hasValidCheckDigit } from './characters';
import { encodeNumberField, SHORT_NUMBER_LENGTH } from './composite';
import { NUMBER_FIELD_LENGTH } from './numberReadings';
import { changesDigit, isLookalike, listLookalikeFields, replaceLetterO, replaceRoundLetters } from './numberVariants';
import type { MrzNumber } from './zone';

const USUAL_NUMBER = /^[A-Z]{0,3}[\d<]+$/;
const MIN_NUMBER_LENGTH = 5;
/** G/6, S/8, L/1 and K/< have the same check digit. This matches such a letter where the other is more likely. */
const UNLIKELY_LETTER = /^.{0,2}\d+[GSL](?:\d+[A-Z]?)?$|\dK+$/;
const EQUIVALENT_DIGITS: Record<string, string> = { G: '6', S: '8', L: '1' };

interface NumberContext {
    /** The template's pattern for the number. */
    pattern: RegExp | null;
    printedNumbers: string[];
    /** True if the zone shows no sign of a misread. */
    isClean: boolean;
}

export interface RepairedNumber {
    value: string;
    /** `value` as encoded, with fillers and its check digit. */
    field: string;
    assessment: Assessment;
}

function getValue(field: string): string {
    return field.slice(0, -1).replace(/[<?]/g, '');
}

/** Issuers disagree on whether the check digit of a long number counts the filler that splits it. */
function isValidField(field: string): boolean {
    const isComplete = field.length > SHORT_NUMBER_LENGTH && getValue(field).length >= MIN_NUMBER_LENGTH;

    return isComplete && (hasValidCheckDigit(field) || hasValidCheckDigit(encodeNumberField(field)));
}

/** Returns the printed numbers that resemble `reading`, encoded with its check digit. */
function listPrintedFields(reading: string, printedNumbers: string[]): string[] {
    const digits = convertToDigits(reading);
    const numberLength = Math.max(reading.length - 1, SHORT_NUMBER_LENGTH);

    return printedNumbers
        .filter(({ length }) => length <= numberLength && length >= getValue(reading).length - 1)
        .filter((number) => includesSimilar(digits, convertToDigits(number), 2))
        .map((number) => number.padEnd(numberLength, '<') + digits.slice(-1));
}

/** Returns the field of the printed number that passes the check digit of `reading` and has the characters it lost. */
function restoreLostCharacters(reading: string, printedNumbers: string[]): string | undefined {
    const digits = convertToDigits(reading.replace(/[<?]/g, ''));
    const isShort = reading.replace(/<+$/, '').length < NUMBER_FIELD_LENGTH;

    if (!isShort || digits.length <= MIN_NUMBER_LENGTH) return undefined;

    return printedNumbers
        .filter(({ length }) => length <= SHORT_NUMBER_LENGTH)
        .map((number) => number.padEnd(SHORT_NUMBER_LENGTH, '<') + digits.slice(-1))
        .find((field) => isValidField(field) && isSubsequence(digits, convertToDigits(field)));
}

function hasUnlikelyLetter(value: string, pattern: RegExp | null): boolean {
    if (!UNLIKELY_LETTER.test(value)) return false;

    const alternative = value
        .replace(/K+$/, '')
        .replace(/[GSL](?=(?:\d+[A-Z]?)?$)/, (letter) => EQUIVALENT_DIGITS[letter] ?? letter);

    return pattern?.test(alternative) ?? true;
}

/** Tests whether a printed number has the shape of `value`, but a letter where `value` has a digit or the reverse. */
function isPrintedDifferently(value: string, printedNumbers: string[]): boolean {
    return printedNumbers
        .filter((number) => number.length >= value.length - 1)
        .filter((number) => convertToDigits(value).includes(convertToDigits(number)))
        .some((number) => !replaceRoundLetters(value).includes(replaceRoundLetters(number)));
}

function fitsPattern(field: string, { pattern }: NumberContext): boolean {
    return pattern?.test(getValue(field)) ?? false;
}

function isSameField(first: string, second: string): boolean {
    return replaceLetterO(first) === replaceLetterO(second);
}

/** Returns the variant of `readings` that passes the check digit and that the other evidence supports best. */
function chooseField(readings: string[], printedFields: string[], context: NumberContext): string | undefined {
    const [reading = ''] = readings;
    const candidates = new Set([
        ...readings.flatMap(listLookalikeFields),
        ...printedFields.filter((field) => readings.some((item) => !changesDigit(item, field))),
    ]);

    return findBest([...candidates].filter(isValidField), (field) => {
        const isPrinted = printedFields.some((printedField) => isSameField(printedField, field));
        const isDictated = fitsPattern(field, context) && !fitsPattern(reading, context);
        const isGuess = replaceRoundLetters(field) !== replaceRoundLetters(reading);

        // One guess in ten passes the check digit by chance, so a clean zone admits none without other support.
        if (isGuess && context.isClean && !isPrinted && !isDictated) return -Infinity;

        // A printed number that the MRZ does not resemble may be a misread that passes by chance.
        const printedScore = readings.some((item) => isLookalike(item, field)) ? 8 : 3;

        return (
            16 * Number(fitsPattern(field, context)) +
            printedScore * Number(isPrinted) +
            4 * Number(!isGuess) +
            2 * Number(USUAL_NUMBER.test(field)) +
            Number(readings.includes(field))
        );
    });
}

function assessField(field: string, readings: string[], printedFields: string[], context: NumberContext): Assessment {
    const { pattern, printedNumbers, isClean } = context;
    const [reading = ''] = readings;
    const value = getValue(field);
    const isPrinted = printedFields.some((printedField) => isSameField(printedField, field));
    const hasValidRival = [reading, ...printedFields].some(
        (rival) => isValidField(rival) && !isSameField(rival, field) && (!pattern || fitsPattern(rival, context))
    );

    if (hasValidRival) return printedFields.length > 0 ? 'sourcesDisagree' : 'unconfirmed';
    if (hasUnlikelyLetter(value, pattern) && !(isPrinted && isClean && isSameField(field, reading)))
        return 'unconfirmed';
    // A misread printed number also passes one time in ten, so it confirms only what the MRZ resembles.
    if (isPrinted) return readings.some((item) => isLookalike(item, field)) ? 'sourcesAgree' : 'sourcesDisagree';
    if (!isSameField(field, reading)) return isValidField(reading) ? 'unconfirmed' : 'checkDigitFailed';
    if (isPrintedDifferently(value, printedNumbers)) return 'sourcesDisagree';

    // Reading O as 0 changes the check digit, and could therefore hide an altered digit.
    return isClean && value === getValue(reading) ? 'cleanMrz' : 'unconfirmed';
}

/** Repairs the number from its check digit, the pattern and the printed text. A digit never becomes another digit. */
export function repairNumber({ readings, hasCheckDigit }: MrzNumber, context: NumberContext): RepairedNumber {
    const { printedNumbers, isClean } = context;
    const [reading = ''] = readings;

    if (!hasCheckDigit) {
        const unprintedAssessment = isClean ? 'cleanMrz' : 'unconfirmed';
        const assessment = printedNumbers.includes(reading) ? 'sourcesAgree' : unprintedAssessment;

        return { value: reading.replace(/[<?]/g, ''), field: reading, assessment };
    }

    const restoredField = restoreLostCharacters(reading, printedNumbers);

    if (restoredField) return { value: getValue(restoredField), field: restoredField, assessment: 'unconfirmed' };

    const printedFields = [...new Set(readings.flatMap((item) => listPrintedFields(item, printedNumbers)))];
    const field = chooseField(readings, printedFields, context);

    if (field)
        return { value: getValue(field), field, assessment: assessField(field, readings, printedFields, context) };

    const fallbackField = reading.slice(0, 2) + replaceLetterO(reading.slice(2));

    return { value: getValue(fallbackField), field: fallbackField, assessment: 'checkDigitFailed' };
}
