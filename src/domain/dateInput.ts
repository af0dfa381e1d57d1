import { type CalendarDate, createCalendarDate } from './calendarDate';
import { parseMonthName } from './monthNames';

export type DateOrder = 'DMY' | 'MDY' | 'YMD';

/** Documents that do not expire may print this year. */
export const NO_EXPIRY_YEAR = 9999;

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
/** Ordinal suffixes and the prepositions of "9th of March" and "9 de marzo de 2031". */
const IGNORED_WORDS = new Set(['st', 'nd', 'rd', 'th', 'er', 'of', 'de', 'del']);

function createDate(yearText = '', monthText = '', dayText = ''): CalendarDate | null {
    const year = Number(yearText);
    const isSupportedYear = (year >= MIN_YEAR && year <= MAX_YEAR) || year === NO_EXPIRY_YEAR;

    return isSupportedYear ? createCalendarDate(year, Number(monthText), Number(dayText)) : null;
}

function parseNumericDate([first = '', second, third]: string[], dateOrder: DateOrder): CalendarDate | null {
    if (first.length === 4) return createDate(first, second, third);

    const dayFirstDate = createDate(third, second, first);
    const monthFirstDate = createDate(third, first, second);

    if (dateOrder === 'DMY') return dayFirstDate;
    if (dateOrder === 'MDY') return monthFirstDate;

    // A year-first locale does not determine the order of a year-last date.
    const isAmbiguous = dayFirstDate && monthFirstDate && dayFirstDate !== monthFirstDate;

    return isAmbiguous ? null : (dayFirstDate ?? monthFirstDate);
}

function parseCompactDate(digits: string, dateOrder: DateOrder): CalendarDate | null {
    if (digits.length !== 8) return null;

    const yearFirstDate = createDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
    const yearLastDate = parseNumericDate([digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)], dateOrder);

    return yearFirstDate ?? yearLastDate;
}

/** `words` may name the month in two languages, as passports do: `09 MAR/MARS 2031`. */
function parseNamedMonthDate([first = '', second]: string[], words: string[]): CalendarDate | null {
    const [month, ...otherMonths] = words.map(parseMonthName);

    if (!month || otherMonths.some((otherMonth) => otherMonth !== month)) return null;

    return first.length === 4 ? createDate(first, String(month), second) : createDate(second, String(month), first);
}

/**
 * Returns `YYYY-MM-DD`, or null if `text` is not exactly one date. `dateOrder` applies to numeric dates that end in the
 * year. A two-digit year is rejected because its century is ambiguous.
 */
export function parseDateInput(text: string, dateOrder: DateOrder): string | null {
    const normalizedText = text.normalize('NFKC').toLowerCase();
    const numbers: string[] = normalizedText.match(/\d+/g) ?? [];
    const words = (normalizedText.match(/[a-z\u00c0-\u024f]+/g) ?? []).filter((word) => !IGNORED_WORDS.has(word));

    if (words.length > 0) return numbers.length === 2 ? parseNamedMonthDate(numbers, words) : null;
    if (numbers.length === 3) return parseNumericDate(numbers, dateOrder);

    return numbers.length === 1 ? parseCompactDate(numbers.join(''), dateOrder) : null;
}
