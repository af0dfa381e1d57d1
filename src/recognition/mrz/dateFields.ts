import type { CalendarDate } from '../../domain/calendarDate';
import { NO_EXPIRY_YEAR } from '../../domain/dateInput';
import { addYears, MAX_VALIDITY_YEARS, removeCentury, resolveCentury } from '../centuries';
import { type Assessment, createField } from '../confidence';
import type { PrintedDate } from '../printed/dates';
import type { ExtractedField } from '../types';
import type { CheckResult, MrzDate, MrzZone } from './zone';

/** How documents that do not expire encode the year 9999. */
const NO_EXPIRY_DIGITS = ['990101', '991231'];
/** A holder who is younger than this at expiry may have been born a century earlier. */
const MIN_AGE_AT_EXPIRY = 2;

interface DateContext {
    zone: MrzZone;
    composite: CheckResult;
    printedDates: PrintedDate[];
    referenceDate: CalendarDate;
}

/** A printed date confirms the digits in any order of day and month, since the check digit settles the order. */
function findPrintedDate({ digits }: MrzDate, printedDates: PrintedDate[]) {
    const matches = printedDates.flatMap(({ readings, hasCentury }) =>
        readings.filter((date) => removeCentury(date) === digits).map((date) => ({ date, hasCentury }))
    );

    return matches.find(({ hasCentury }) => hasCentury) ?? matches[0];
}

function assessDate(date: MrzDate, { zone, composite, printedDates }: DateContext): Assessment {
    if (findPrintedDate(date, printedDates)) return 'sourcesAgree';

    // The composite check digit weights the dates differently, so it detects two errors that cancel out.
    return (composite === 'passed' && (date.checkDigit !== null || zone.isClean)) || (zone.isClean && !date.isRepaired)
        ? 'cleanMrz'
        : 'unconfirmed';
}

export function extractMrzExpiryDate(context: DateContext): ExtractedField | undefined {
    const { zone, printedDates, referenceDate } = context;
    const { expiryDate, dataRow } = zone;

    if (!expiryDate) return undefined;

    if (NO_EXPIRY_DIGITS.includes(expiryDate.digits)) {
        const printedDate = findPrintedDate(expiryDate, printedDates);
        const noExpiryDate = `${NO_EXPIRY_YEAR}-${expiryDate.digits.slice(2, 4)}-${expiryDate.digits.slice(4)}`;

        return printedDate?.hasCentury
            ? createField(printedDate.date, dataRow.frame, 'sourcesAgree')
            : createField(noExpiryDate, dataRow.frame, 'ambiguousDate');
    }

    const date = resolveCentury(expiryDate.digits, addYears(referenceDate, MAX_VALIDITY_YEARS));

    return date ? createField(date, dataRow.frame, assessDate(expiryDate, context)) : undefined;
}

/** The century is the latest in which the birth is before today and before `expiryDate`, unless the page prints it. */
export function extractMrzBirthDate(context: DateContext, expiryDate: CalendarDate | undefined) {
    const { zone, printedDates, referenceDate } = context;
    const { birthDate, dataRow } = zone;
    const date =
        birthDate &&
        resolveCentury(birthDate.digits, expiryDate && expiryDate < referenceDate ? expiryDate : referenceDate);

    if (!date) return undefined;

    const earlierDate = addYears(date, -100);
    const printedDate = findPrintedDate(birthDate, printedDates);

    if (printedDate?.hasCentury && [date, earlierDate].includes(printedDate.date)) {
        return createField(printedDate.date, dataRow.frame, 'sourcesAgree');
    }

    const isInfant = expiryDate !== undefined && date >= '2000' && addYears(date, MIN_AGE_AT_EXPIRY) > expiryDate;

    if (!isInfant) return createField(date, dataRow.frame, assessDate(birthDate, context));

    const wasIssuedBeforeBirth = printedDates.some(({ readings }) => readings.every((reading) => reading < date));

    return createField(wasIssuedBeforeBirth ? earlierDate : date, dataRow.frame, 'ambiguousDate');
}
