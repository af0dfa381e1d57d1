import { convertToDigits, convertToLetters, getLookalikes } from './characters';

/** Most numbers are up to 3 letters followed by digits. */
const PREFIX_LENGTHS = [1, 2, 3, 0];

export function replaceLetterO(text: string): string {
    return text.replace(/O/g, '0');
}

export function replaceRoundLetters(text: string): string {
    return text.replace(/[ODQ]/g, '0');
}

function listPrefixes(prefix: string): string[] {
    return [prefix, convertToLetters(prefix), convertToLetters(prefix.replace(/0/g, 'D'))];
}

/** Returns the fields that differ from `reading` only in letters taken for digits or fillers, or the reverse. */
export function listLookalikeFields(reading: string): string[] {
    const number = reading.slice(0, -1);
    const checkCharacter = reading.slice(-1);
    const checkDigits = /\d/.test(checkCharacter) ? [checkCharacter] : [...getLookalikes(checkCharacter)];
    const baseNumbers = [
        replaceLetterO(number),
        number,
        replaceLetterO(number).replace(/[<KLCSE]+$/, (run) => '<'.repeat(run.length)),
    ];
    const prefixedNumbers = PREFIX_LENGTHS.flatMap((length) =>
        listPrefixes(number.slice(0, length)).map((prefix) => prefix + convertToDigits(number.slice(length)))
    );
    const substitutedNumbers = [
        ...new Set([replaceLetterO(number), convertToLetters(number.charAt(0)) + convertToDigits(number.slice(1))]),
    ].flatMap((base) =>
        [...number].flatMap((character, index) =>
            [...getLookalikes(character)].map((lookalike) => base.slice(0, index) + lookalike + base.slice(index + 1))
        )
    );

    return checkDigits.flatMap((checkDigit) =>
        [...baseNumbers, ...prefixedNumbers, ...substitutedNumbers].map((variant) => variant + checkDigit)
    );
}

/** Tests whether `reading` differs from `field` only in lookalikes, or else in one letter that stands for a digit. */
export function isLookalike(reading: string, field: string): boolean {
    const differences = [...field]
        .map((character, index) => ({ character, readCharacter: reading.charAt(index) }))
        .filter(({ character, readCharacter }) => character !== readCharacter);

    return differences.every(({ character, readCharacter }) => {
        if (character === '<') return /[KLCSE]/.test(readCharacter);

        const isLetterForDigit = /[A-Z]/.test(readCharacter) && /\d/.test(character);

        return getLookalikes(readCharacter).includes(character) || (isLetterForDigit && differences.length === 1);
    });
}

export function changesDigit(reading: string, field: string): boolean {
    return [...reading].some((character, index) => character !== field[index] && /\d\d/.test(character + field[index]));
}
