import { addCalendarDays, getLocalDate, getLocalInstant } from './calendarDate';
import { getDaysBetween } from './expiry';
import type { IdentityDocument } from './records';

export const REMINDER_HOUR = 9;

/** iOS keeps only 64 pending notifications. */
const MAX_SCHEDULED_COUNT = 60;
const RENEWING_OFFSET = 7;
const REFILL_TEXT = 'More documents are coming due. Open Validay to see them and keep your reminders going.';

export type ReminderSource = Pick<IdentityDocument, 'id' | 'status' | 'expiryDate' | 'reminderOffsets'>;

export interface PlannedReminder {
    documentId: string | null;
    fireAt: Date;
    offsetDays: number;
    text: string;
}

interface UpcomingReminder<Source> {
    document: Source;
    offsetDays: number;
    daysFromToday: number;
}

/** The offsets that apply in the document's status. */
export function getEffectiveOffsets({ status, reminderOffsets }: ReminderSource): number[] {
    if (status === 'archived' || reminderOffsets.length === 0) return [];

    return status === 'renewing' ? [RENEWING_OFFSET] : reminderOffsets;
}

/** Returns the reminders after `now`, soonest first. */
function listUpcomingReminders<Source extends ReminderSource>(documents: Source[], now: Date) {
    const today = getLocalDate(now);
    const minDaysFromToday = now.getHours() < REMINDER_HOUR ? 0 : 1;
    const reminders: UpcomingReminder<Source>[] = [];

    for (const document of documents) {
        if (!document.expiryDate) continue;

        const daysLeft = getDaysBetween(today, document.expiryDate);

        for (const offsetDays of getEffectiveOffsets(document)) {
            const daysFromToday = daysLeft - offsetDays;

            if (daysFromToday >= minDaysFromToday) reminders.push({ document, offsetDays, daysFromToday });
        }
    }

    return reminders.sort((left, right) => left.daysFromToday - right.daysFromToday);
}

function getFireTime(daysFromToday: number, now: Date): Date {
    return getLocalInstant(addCalendarDays(getLocalDate(now), daysFromToday), REMINDER_HOUR);
}

function formatReminderText(subject: string, offsetDays: number): string {
    if (offsetDays === 0) return `${subject} expires today.`;

    return offsetDays === 1 ? `${subject} expires tomorrow.` : `${subject} expires in ${offsetDays} days.`;
}

export function getNextReminderTime(document: ReminderSource, now: Date): Date | null {
    const [nextReminder] = listUpcomingReminders([document], now);

    return nextReminder ? getFireTime(nextReminder.daysFromToday, now) : null;
}

/**
 * Plans the soonest reminders. If some are omitted, one more reminder at the time of the first omitted one asks the user
 * to open the app. `getSubject` names the person and the document type; it must not include the number.
 */
export function planReminders<Source extends ReminderSource>(
    documents: Source[],
    now: Date,
    getSubject: (document: Source) => string
): PlannedReminder[] {
    return listUpcomingReminders(documents, now)
        .slice(0, MAX_SCHEDULED_COUNT + 1)
        .map(({ document, offsetDays, daysFromToday }, index) => {
            const fireAt = getFireTime(daysFromToday, now);

            if (index === MAX_SCHEDULED_COUNT) return { documentId: null, fireAt, offsetDays: 0, text: REFILL_TEXT };

            return {
                documentId: document.id,
                fireAt,
                offsetDays,
                text: formatReminderText(getSubject(document), offsetDays),
            };
        });
}
