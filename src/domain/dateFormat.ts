import type { CalendarDate } from './calendarDate';
import type { DateOrder } from './dateInput';

/** Formats in the device's locale. A `CalendarDate` parses as midnight UTC, so the formatter uses UTC too. */
function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
    const formatter = new Intl.DateTimeFormat(undefined, { ...options, calendar: 'gregory', timeZone: 'UTC' });

    return (date) => formatter.format(new Date(date));
}

/** `9 Mar 2031` */
export const formatDate = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

/** `Sun 9 Mar` */
export const formatWeekdayDate = createDateFormatter({ weekday: 'short', day: 'numeric', month: 'short' });

/** `Mar 2031` */
export const formatMonthYear = createDateFormatter({ month: 'short', year: 'numeric' });

/** `09:00`, in the device's current time zone. */
export function formatTime(instant: Date): string {
    return instant.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function getDeviceDateOrder(): DateOrder {
    const formatNumericDate = createDateFormatter({ day: '2-digit', month: '2-digit', year: 'numeric' });
    const sampleText = formatNumericDate('2033-11-22');

    if (sampleText.startsWith('2033')) return 'YMD';

    return sampleText.startsWith('11') ? 'MDY' : 'DMY';
}

/** Returns the numeric text that `parseDateInput` reads back as `date` under the same `dateOrder`. */
export function formatDateInput(date: CalendarDate, dateOrder: DateOrder): string {
    const [year, month, day] = date.split('-');

    return { DMY: [day, month, year], MDY: [month, day, year], YMD: [year, month, day] }[dateOrder].join('/');
}
