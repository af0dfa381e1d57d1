import { addCalendarMonths, type CalendarDate, getDayNumber, getLocalDate } from './calendarDate';
import type { DocumentType } from './template';

export const EXPIRY_BANDS = ['expired', 'thisWeek', 'thisMonth', 'monthsOut'] as const;
export type ExpiryBand = (typeof EXPIRY_BANDS)[number];

/** The largest number of days left in each band. */
export const BAND_MAX_DAYS: Record<ExpiryBand, number> = { expired: -1, thisWeek: 7, thisMonth: 30, monthsOut: 180 };

export function getDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
    return getDayNumber(endDate) - getDayNumber(startDate);
}

export function getDaysLeft(expiryDate: string, now: Date): number {
    return getDaysBetween(getLocalDate(now), expiryDate);
}

/** Returns null beyond the last band. */
export function getExpiryBand(daysLeft: number): ExpiryBand | null {
    return EXPIRY_BANDS.find((band) => daysLeft <= BAND_MAX_DAYS[band]) ?? null;
}

export function hasSixMonthAdvisory(docType: DocumentType, expiryDate: CalendarDate, today: CalendarDate): boolean {
    return docType === 'passport' && expiryDate >= today && expiryDate < addCalendarMonths(today, 6);
}
