export const TD1_LENGTH = 30;
export const TD2_LENGTH = 36;
export const TD3_LENGTH = 44;

const CHECK_DIGIT_WEIGHTS = [7, 3, 1];

/** The digits that OCR reads as each letter, the most frequent first. */
const DIGITS_BY_LETTER: Record<string, string> = {
    O: '0',
    D: '0',
    Q: '0',
    U: '0',
    I: '1',
    L: '14',
    Z: '27',
    A: '46',
    S: '589',
    G: '60',
    T: '71',
    B: '86',
};
const LETTERS_BY_DIGIT: Record<string, string> = { 0: 'OD', 1: 'IL', 2: 'Z', 4: 'A', 5: 'S', 6: 'G', 7: 'TZ', 8: 'BS' };

const LETTERS_BY_SYMBOL: Record<string, string> = { $: 'S', '§': 'S', '£': 'E', '¥': 'Y', '×': 'X', '©': 'C' };

function hasStandardLength({ length }: string): boolean {
    return [TD1_LENGTH, TD2_LENGTH, TD3_LENGTH].includes(length);
}

/** Reduces `text` to the MRZ alphabet. An unknown character inside the line keeps its position as `?`. */
export function normalizeMrzText(text: string): string {
    const compactText = text
        .normalize('NFKC')
        // Lower-case lookalikes of the filler become one letter, which the repairs treat as a possible filler.
        .replace(/[<cesx]{2,}/g, (run) => run.replace(/[^<]/g, 'C'))
        .toUpperCase()
        .replace(/[$§£¥×©]/g, (symbol) => LETTERS_BY_SYMBOL[symbol] ?? symbol)
        .replace(/[\s.,'`‘’_-]/g, '')
        .replace(/[‹〈く€¢({]/g, '<')
        .replace(/^[^A-Z0-9<«]+|[^A-Z0-9<«]+$/g, '')
        .replace(/[^A-Z0-9<«]/g, '?');
    // A guillemet stands for two fillers, unless only one gives the row a standard length.
    const [doubledText, singleText] = [compactText.replace(/«/g, '<<'), compactText.replace(/«/g, '<')];

    return hasStandardLength(singleText) && !hasStandardLength(doubledText) ? singleText : doubledText;
}

/** Returns the digits or letters that OCR confuses with `character`. A digit never maps to a digit. */
export function getLookalikes(character: string): string {
    return DIGITS_BY_LETTER[character] ?? LETTERS_BY_DIGIT[character] ?? '';
}

export function convertToDigits(text: string): string {
    return text.replace(/[A-Z]/g, (letter) => DIGITS_BY_LETTER[letter]?.[0] ?? letter);
}

export function convertToLetters(text: string): string {
    return text.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit]?.[0] ?? digit);
}

/** Returns the variants of `text` without one letter that repeats its neighbour: engines read one `8` as `B8`. */
export function removeDoubledCharacter(text: string): string[] {
    const digits = convertToDigits(text);

    return [...text].flatMap((character, index) => {
        const isDoubled = digits[index] === digits[index - 1] || digits[index] === digits[index + 1];

        return isDoubled && /[A-Z<]/.test(character) ? [text.slice(0, index) + text.slice(index + 1)] : [];
    });
}

/** Tests whether the last character of `field` is the ICAO 9303 check digit of the characters before it. */
export function hasValidCheckDigit(field: string): boolean {
    let sum = 0;

    for (let index = 0; index < field.length - 1; index++) {
        const value = field[index] === '<' ? 0 : parseInt(field.charAt(index), 36);

        sum += value * (CHECK_DIGIT_WEIGHTS[index % 3] ?? 0);
    }

    return field.at(-1) === String(sum % 10);
}
