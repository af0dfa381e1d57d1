import type { CalendarDate } from '../../domain/calendarDate';
import { type DateOrder, parseDateInput } from '../../domain/dateInput';
import { parseMonthName } from '../../domain/monthNames';
import { addYears, MAX_VALIDITY_YEARS, resolveCentury } from '../centuries';
import { createSpan, type PrintedLine, type Span } from './span';

export interface PrintedDate extends Span {
    /** The dates that the text can mean: one, unless the order of its parts is unknown. */
    readings: CalendarDate[];
    /** False for a two-digit year, which `readings` places in the latest plausible century. */
    hasCentury: boolean;
    /** True if the text has no separators or needed a repair, so it may be a misread or another number. */
    isDoubtful: boolean;
}

const YEAR = '(?:19\\d\\d|2[01]\\d\\d|9999)';
const SEPARATOR = '(?: ?[./,年月년월-] ?| )';
/** In order of precedence: a later pattern cannot match characters that an earlier one took. */
const DATE_PATTERNS = [
    `(?<!\\d)${YEAR}[/-][A-Z]{3}[/-]\\d\\d(?!\\d)`,
    `(?<!\\d)${YEAR}${SEPARATOR}\\d\\d?${SEPARATOR}\\d\\d?(?![./-]?\\d{3})(?!\\d)`,
    `(?<!\\d|\\d\\d/)\\d\\d?${SEPARATOR}\\d\\d?${SEPARATOR}${YEAR}(?!\\d(?![A-D]))`,
    `\\d\\d?[ ./-]{0,2}(?:\\d\\d?月 ?/? ?)?[A-Z05][A-Z][A-Z /.]{1,18}?[ ./-]{0,2}(?:${YEAR}|\\d\\d(?=\\d\\d[A-Z]{3}|\\D|$))`,
    `[A-Z]{3,9}\\.? \\d\\d?,? ${YEAR}(?!\\d)`,
    `(?<!\\d)\\d\\d([./ -])\\d\\d\\1\\d\\d(?![./-]?\\d)`,
    `(?<![A-Z\\d])(?:\\d\\d[./-]?\\d\\d[./-]?${YEAR}|${YEAR}[./-]?\\d\\d[./-]?\\d\\d|\\d{6})(?![A-Z\\d])`,
].map((pattern) => new RegExp(pattern, 'g'));
/** The year before the first year of each era on Japanese and Taiwanese documents. */
const ERA_OFFSETS: Record<string, number> = { 令和: 2018, 平成: 1988, 昭和: 1925, 民國: 1911 };
const ERA_YEAR = new RegExp(`(${Object.keys(ERA_OFFSETS).join('|')}) ?(\\d{1,3})`, 'g');

/** Replaces the year of an era by the Gregorian year, and removes one that follows a Gregorian year in parentheses. */
export function convertEraYears(text: string): string {
    return text
        .replace(/(\d{4}年) ?\([^)]{2,6}年\)/g, '$1')
        .replace(ERA_YEAR, (_, era: string, year: string) => String((ERA_OFFSETS[era] ?? 0) + Number(year)));
}

/** Passports name the month in two languages, and the engine may fuse or garble one of them. */
function findMonth(text: string): number | null {
    const words =
        text
            .replace(/0(?=[A-Z]{2})/g, 'O')
            .replace(/5(?=EP)/g, 'S')
            .match(/[A-Z]{3,}/g) ?? [];
    // Such a day has two digits, unlike the field number in `1 MARTIN 15 SEX`.
    const isFused = (word: string) => word.length >= 6 && /^\d\d/.test(text);
    const months = new Set(
        words.flatMap((word) => parseMonthName(word) ?? (isFused(word) ? parseMonthName(word.slice(0, 3)) : null) ?? [])
    );

    return months.size === 1 ? ([...months][0] ?? null) : null;
}

/** Returns the three parts of a date as numbers in printed order, except that a named month is always the second. */
function splitDateParts(text: string): string[] | null {
    const numbers: string[] = text.match(/\d+/g) ?? [];

    if (/[A-Z]/.test(text)) {
        const month = findMonth(text);

        return month ? [/\d{4}|\d\d?/.exec(text)?.[0] ?? '', String(month), numbers.at(-1) ?? ''] : null;
    }

    if (numbers.length === 3) return numbers;

    const digits = numbers.join('');
    const compactParts = new RegExp(`^(\\d\\d)(\\d\\d)(${YEAR}|\\d\\d)$|^(${YEAR})(\\d\\d)(\\d\\d)$`).exec(digits);

    return compactParts?.slice(1).filter(Boolean) ?? null;
}

function readDate(parts: string[], dateOrder: DateOrder, maxDate: CalendarDate): CalendarDate | null {
    if (parts.some(({ length }) => length === 4)) return parseDateInput(parts.join('/'), dateOrder);

    const [first = '', second = '', third = ''] = parts.map((part) => part.padStart(2, '0'));
    const digits = { DMY: third + second + first, MDY: third + first + second, YMD: first + second + third }[dateOrder];

    return resolveCentury(digits, maxDate);
}

function listDateOrders(text: string, templateOrder: DateOrder | undefined): DateOrder[] {
    if (/[A-Z]/.test(text)) return ['DMY'];
    if (/^\d{6}$/.test(text)) return ['YMD', 'DMY'];
    if (templateOrder === 'YMD' && /\d{4}$/.test(text)) return ['DMY', 'MDY'];
    if (templateOrder) return [templateOrder];

    // Month-first dates are not written with dots.
    return text.includes('.') ? ['DMY'] : ['DMY', 'MDY'];
}

export function findDates(line: PrintedLine, dateOrder: DateOrder | undefined, referenceDate: CalendarDate) {
    const dates: PrintedDate[] = [];

    if (!/\d.*\d.*\d/.test(line.text)) return dates;

    const maxDate = addYears(referenceDate, MAX_VALIDITY_YEARS);
    let remainingText = line.text;

    for (const pattern of DATE_PATTERNS) {
        remainingText = remainingText.replace(pattern, (text: string, ...groups: unknown[]) => {
            const index = groups.find((group) => typeof group === 'number') ?? 0;
            const parts = splitDateParts(text);
            const readings = parts
                ? listDateOrders(text, dateOrder).flatMap((order) => readDate(parts, order, maxDate) ?? [])
                : [];

            if (!parts || readings.length === 0) return text;

            dates.push({
                ...createSpan(line, index, index + text.length),
                readings: [...new Set(readings)],
                hasCentury: parts.some(({ length }) => length === 4),
                isDoubtful: !/^\d\d?\D+\d+\D+\d+$|^\d{4}\D+\d\d?\D+\d\d?$|^\d+\D*[A-Z]{3}\D*\d+$|^[A-Z]/.test(text),
            });

            return '#'.repeat(text.length);
        });
    }

    return dates.sort((first, second) => first.start - second.start);
}
