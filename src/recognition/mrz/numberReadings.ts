import { removeDoubledCharacter } from './characters';
import { SHORT_NUMBER_LENGTH } from './composite';

/** The number and its check digit. */
export const NUMBER_FIELD_LENGTH = SHORT_NUMBER_LENGTH + 1;

const MAX_SURPLUS_LENGTH = 3;
const MAX_READING_COUNT = 8;

/** A filler in place of the check digit means that the number continues in `optionalData`. */
export function readLongNumber(field: string, optionalData: string): string | null {
    const continuation = /^[A-Z0-9]+[0-9O]/.exec(optionalData)?.[0];

    return continuation && /^[^<]{9}[<KC]$/.test(field) ? field.slice(0, -1) + continuation : null;
}

/** Returns the number fields that remain of `text` without its doubled characters. */
function listRealignedFields(text: string): string[] {
    if (text.length <= NUMBER_FIELD_LENGTH) return [text];
    if (text.length > NUMBER_FIELD_LENGTH + MAX_SURPLUS_LENGTH) return [];

    const fields = [...new Set(removeDoubledCharacter(text))].flatMap(listRealignedFields);

    return [...new Set(fields)].slice(0, MAX_READING_COUNT);
}

/** `numberEnd` is where the field ends in `rowText` if the nationality after it has no lost or added character. */
export function listNumberReadings(rowText: string, numberEnd: number): string[] {
    const text = rowText.slice(0, numberEnd);
    // The nationality may have a doubled character too.
    const shiftedFields = listRealignedFields(text.slice(0, -1)).filter(({ length }) => length === NUMBER_FIELD_LENGTH);
    const [firstField, lastField] = [rowText.slice(0, NUMBER_FIELD_LENGTH), text.slice(-NUMBER_FIELD_LENGTH)];

    return [...new Set([...listRealignedFields(text), firstField, ...shiftedFields, lastField])];
}
