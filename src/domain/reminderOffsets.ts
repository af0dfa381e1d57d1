import { MAX_REMINDER_OFFSET_COUNT, MAX_REMINDER_OFFSET_DAYS } from './limits';
import type { DocumentType } from './template';

export const DEFAULT_REMINDER_OFFSETS = [180, 90, 30, 7];

/** Added to the default offsets of passports and visas. */
export const LONG_LEAD_OFFSET = 270;

/** Removes duplicates and sorts in descending order. */
export function normalizeReminderOffsets(offsets: number[]): number[] {
    return [...new Set(offsets)].sort((left, right) => right - left);
}

export function getInitialReminderOffsets(docType: DocumentType, defaultOffsets: number[]): number[] {
    const hasLongLead = docType === 'passport' || docType === 'visa';
    const hasCapacity = defaultOffsets.length < MAX_REMINDER_OFFSET_COUNT;

    return normalizeReminderOffsets(
        hasLongLead && hasCapacity ? [LONG_LEAD_OFFSET, ...defaultOffsets] : defaultOffsets
    );
}

/** Returns the message to show, or null if `offsets` is valid. */
export function validateReminderOffsets(offsets: number[]): string | null {
    if (offsets.some((offset) => !Number.isInteger(offset) || offset < 0 || offset > MAX_REMINDER_OFFSET_DAYS)) {
        return `Enter a whole number of days, from 0 to ${MAX_REMINDER_OFFSET_DAYS}.`;
    }

    return offsets.length > MAX_REMINDER_OFFSET_COUNT
        ? `You can have up to ${MAX_REMINDER_OFFSET_COUNT} reminders.`
        : null;
}

/** Drops the longest offset if the list is full. */
export function addExpiryDayOffset(offsets: number[]): number[] {
    return normalizeReminderOffsets([...offsets, 0]).slice(-MAX_REMINDER_OFFSET_COUNT);
}

/** Accepts `45` and `45 days`. Returns NaN for other text, which `validateReminderOffsets` rejects. */
export function parseReminderOffset(text: string): number {
    return Number(/^\s*(\d+)\s*(d|days?)?\s*$/i.exec(text.normalize('NFKC'))?.[1]);
}
