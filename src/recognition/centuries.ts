import { type CalendarDate, createCalendarDate } from '../domain/calendarDate';

/** How far after today a two-digit expiry year may lie. */
export const MAX_VALIDITY_YEARS = 50;

export function getYear(date: CalendarDate): number {
    return Number(date.slice(0, 4));
}

export function addYears(date: CalendarDate, yearCount: number): string {
    return `${getYear(date) + yearCount}${date.slice(4)}`;
}

/** Returns the latest date with the `YYMMDD` of `digits` that is not after `maxDate`, or null if it does not exist. */
export function resolveCentury(digits: string, maxDate: CalendarDate): CalendarDate | null {
    const [year, month, day] = [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4, 6)];
    const century = `20${year}-${month}-${day}` <= maxDate ? 20 : 19;

    return /^\d{6}$/.test(digits) ? createCalendarDate(Number(century + year), Number(month), Number(day)) : null;
}

/** Returns `date` as `YYMMDD`. */
export function removeCentury(date: CalendarDate): string {
    return date.slice(2).replace(/-/g, '');
}
