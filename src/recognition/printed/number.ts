import type { Template } from '../../domain/template';
import { type Assessment, createField } from '../confidence';
import { getLookalikes } from '../mrz/characters';
import { findBest } from '../ranking';
import { countMatches } from '../text';
import type { ExtractedField } from '../types';
import { isLegible, labelValues } from './labelledValues';
import type { PrintedNumber, PrintedPage } from './page';

/** A first group of this length is the whole number: what follows is another field. */
const UNGROUPED_LENGTH = 8;
const MIN_UNLABELLED_DIGIT_COUNT = 6;
const MAX_UNLABELLED_LENGTH = 20;

export function getNumberPattern(template: Template | null): RegExp | null {
    const pattern = template?.fields.find(({ role }) => role === 'docNumber')?.pattern;

    return pattern ? new RegExp(pattern) : null;
}

function isUngrouped({ line, start, end }: PrintedNumber): boolean {
    return !line.text.slice(start, end).includes(' ');
}

/** Chooses among the numbers that start at the same character and differ in how many groups they join. */
function chooseGrouping(first: PrintedNumber, page: PrintedPage, pattern: RegExp | null): PrintedNumber {
    const groupings = page.numbers.filter(({ line, start }) => line === first.line && start === first.start);
    const validGroupings = groupings.filter(({ text }) => pattern?.test(text) ?? true);
    const ungrouped = validGroupings.find((number) => isUngrouped(number) && number.text.length >= UNGROUPED_LENGTH);

    return ungrouped ?? validGroupings.at(-1) ?? first;
}

/** Without a label, the number is the largest text that fits the pattern and has enough digits. */
function guessNumber({ numbers, dates }: PrintedPage, pattern: RegExp | null): PrintedNumber | undefined {
    const candidates = numbers.filter(
        (number) =>
            (pattern?.test(number.text) ?? isUngrouped(number)) &&
            number.text.length <= MAX_UNLABELLED_LENGTH &&
            countMatches(number.text, /\d/g) >= MIN_UNLABELLED_DIGIT_COUNT &&
            !dates.some(({ line, start }) => line === number.line && start === number.start)
    );

    return findBest(candidates, ({ frame }) => frame.height);
}

/** Tests whether `pattern` would reject `text` after a lost character, or a letter read as a digit or the reverse. */
function detectsMisreads(pattern: RegExp, text: string): boolean {
    const misreadTexts = [...text].flatMap((character, index) =>
        [...getLookalikes(character)].map((lookalike) => text.slice(0, index) + lookalike + text.slice(index + 1))
    );

    return ![text.slice(0, -1), ...misreadTexts].some((misreadText) => pattern.test(misreadText));
}

function assessNumber(number: PrintedNumber, page: PrintedPage, pattern: RegExp | null): Assessment {
    const { text, line, start } = number;

    // Without a space, the last letter of the label may be the first of the number.
    if (/[A-Z]/.test(line.text.charAt(start - 1))) return 'unconfirmed';
    if (page.numbers.some((other) => other.line !== line && other.text.includes(text))) return 'sourcesAgree';

    return isLegible(number) && pattern && detectsMisreads(pattern, text) ? 'labelled' : 'unconfirmed';
}

export function extractPrintedNumber(page: PrintedPage, template: Template | null): ExtractedField | undefined {
    const pattern = getNumberPattern(template);
    const labelledNumber = labelValues(page.numbers, page.labels).find(({ kind }) => kind === 'number');
    const firstGroup = labelledNumber?.value ?? guessNumber(page, pattern);
    const number = firstGroup && chooseGrouping(firstGroup, page, pattern);

    if (!number) return undefined;

    const assessment = labelledNumber?.isAdjacent ? assessNumber(number, page, pattern) : 'unconfirmed';

    return createField(number.text, number.frame, assessment);
}
