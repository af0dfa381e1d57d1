import { foldTransliteration } from '../text';
import type { AnalyzedLine } from './page';

/** Returns the `nameWords` that make up `printedWord`: several if the engine dropped spaces, or null if it has more. */
function splitIntoNameWords(printedWord: string, nameWords: string[]): string[] | null {
    if (printedWord === '') return [];

    for (const [index, word] of nameWords.entries()) {
        const spelling = [word, foldTransliteration(word)].find((item) => printedWord.startsWith(item));
        const otherWords =
            spelling && splitIntoNameWords(printedWord.slice(spelling.length), nameWords.slice(index + 1));

        if (otherWords) return [word, ...otherWords];
    }

    return null;
}

/**
 * Finds `nameWords` in `lines`. `isComplete` is true if each is on a line that holds no other word, so the printed name
 * has no part that `nameWords` lacks.
 */
export function findPrintedName(nameWords: string[], { lines }: { lines: AnalyzedLine[] }) {
    const confirmedWords = new Set<string>();
    const completeWords = new Set<string>();
    const initials = new Set(nameWords.map((word) => word.charAt(0)));

    for (const { words, text } of lines) {
        const matches = words.map((word) =>
            initials.has(word.charAt(0)) ? splitIntoNameWords(word, nameWords) : null
        );
        // A single letter is noise, unless it is an initial that the MRZ reading took for a filler.
        const hasOtherWord = words.some((word, index) => !matches[index] && /..|[KLCSE]/.test(word));

        const matchedWords = matches.flatMap((match) => match ?? []);

        // A letter or two alone may be noise or part of a number.
        if (matchedWords.join('').length < (/\d{2}/.test(text) ? 4 : 2)) continue;

        for (const word of matchedWords) {
            confirmedWords.add(word);
            if (!hasOtherWord) completeWords.add(word);
        }
    }

    return { confirmedWords, isComplete: nameWords.every((word) => completeWords.has(word)) };
}
