import { addCalendarMonths, type CalendarDate } from '../calendarDate';
import { formatDateInput } from '../dateFormat';
import { type DateOrder, parseDateInput } from '../dateInput';
import type { IdentityDocument } from '../records';
import type { Template } from '../template';

const MAX_YEARS_AHEAD = 10;

export interface Trip {
    /** ISO 3166-1 alpha-2 code. */
    destination: string;
    arrivalDate: CalendarDate;
    /** The day on which the travellers leave the destination. */
    departureDate: CalendarDate;
    personIds: string[];
}

export interface TemplatedDocument {
    document: IdentityDocument;
    template: Template;
}

export interface TripInput {
    destination: string | undefined;
    arrivalText: string;
    departureText: string;
    personIds: string[];
}

type TripErrors = Partial<Record<keyof TripInput, string>>;

function validateTripDate(date: CalendarDate | null, dateOrder: DateOrder, today: CalendarDate): string | undefined {
    if (!date) return `Enter a date like ${formatDateInput(`${today.slice(0, 4)}-12-25`, dateOrder)}.`;
    if (date < today) return 'Enter today or a later date.';

    return date > addCalendarMonths(today, MAX_YEARS_AHEAD * 12)
        ? `Enter a date within the next ${MAX_YEARS_AHEAD} years.`
        : undefined;
}

/** `trip` is null if there is any error. */
export function parseTripInput(
    { destination, arrivalText, departureText, personIds }: TripInput,
    dateOrder: DateOrder,
    today: CalendarDate
): { trip: Trip | null; errors: TripErrors } {
    const arrivalDate = parseDateInput(arrivalText, dateOrder);
    const departureDate = parseDateInput(departureText, dateOrder);
    const isReversed = arrivalDate && departureDate && departureDate < arrivalDate;
    const errors = {
        destination: destination ? undefined : 'Choose where you’re going.',
        arrivalText: validateTripDate(arrivalDate, dateOrder, today),
        departureText: isReversed
            ? 'You can’t leave before you arrive.'
            : validateTripDate(departureDate, dateOrder, today),
        personIds: personIds.length > 0 ? undefined : 'Choose at least one person.',
    };
    const isValid = destination && arrivalDate && departureDate && !Object.values(errors).some(Boolean);

    return { trip: isValid ? { destination, arrivalDate, departureDate, personIds } : null, errors };
}
