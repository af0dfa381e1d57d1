import { addMonths } from 'date-fns/addMonths';

/** A date without a time or a time zone, as `YYYY-MM-DD`. String order equals date order. */
export type CalendarDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the number of days from 1970-01-01 to `date`. */
export function getDayNumber(date: CalendarDate): number {
    return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** Returns null if the date does not exist. `month` is one-based. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate | null {
    const date = new Date(Date.UTC(year, month - 1, day));
    const isValid = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;

    return isValid ? date.toISOString().slice(0, 10) : null;
}

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): CalendarDate {
    return new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate())).toISOString().slice(0, 10);
}

/** Returns the instant at which `hour` starts on `date` in the device's time zone. */
export function getLocalInstant(date: CalendarDate, hour: number): Date {
    const utcDate = new Date(date);

    return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate(), hour);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
    return new Date((getDayNumber(date) + dayCount) * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Clamps to the last day of the resulting month: 2027-08-31 plus 6 months is 2028-02-29. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
    return getLocalDate(addMonths(getLocalInstant(date, 12), monthCount));
}
