import { addCalendarDays, type CalendarDate, getLocalInstant } from './calendarDate';
import type { IdentityDocument, Timestamp } from './records';
import { REMINDER_HOUR } from './reminderPlan';

/** RFC 5545 allows 75 octets in a line; a continuation line spends one on its leading space. */
const MAX_LINE_OCTETS = 74;

export interface ExpiryEvent {
    documentId: string;
    /** Names the person and the document type, never the number. */
    subject: string;
    expiryDate: CalendarDate;
    reminderOffsets: number[];
    createdAt: Timestamp;
    updatedAt: Timestamp;
}

/** The documents that a calendar file of all documents lists. */
export function hasCalendarEvent({ status, expiryDate }: IdentityDocument): boolean {
    return status !== 'archived' && expiryDate !== null;
}

function escapeText(text: string): string {
    return text.replace(/[\\;,]/g, '\\$&').replace(/[\u0000-\u001f\u007f]+/g, ' ');
}

/** Never splits a UTF-8 sequence. */
function foldLine(line: string): string {
    const encoder = new TextEncoder();
    let foldedLine = '';
    let lineOctetCount = 0;

    for (const character of line) {
        const octetCount = character < '\u0080' ? 1 : encoder.encode(character).length;

        if (lineOctetCount + octetCount > MAX_LINE_OCTETS) {
            foldedLine += '\r\n ';
            lineOctetCount = 0;
        }

        foldedLine += character;
        lineOctetCount += octetCount;
    }

    return foldedLine;
}

function formatBasicIso(text: string): string {
    return text.replace(/[-:]|\.\d+/g, '');
}

/** The trigger is relative to the local midnight that starts the all-day event, so it follows the time zone. */
function listAlarmLines(summary: string, offsetDays: number): string[] {
    const trigger = offsetDays === 0 ? `PT${REMINDER_HOUR}H` : `-P${offsetDays - 1}DT${24 - REMINDER_HOUR}H`;

    return ['BEGIN:VALARM', 'ACTION:DISPLAY', `DESCRIPTION:${summary}`, `TRIGGER:${trigger}`, 'END:VALARM'];
}

function listEventLines(event: ExpiryEvent, now: Date): string[] {
    const { documentId, subject, expiryDate, reminderOffsets, createdAt, updatedAt } = event;
    const summary = escapeText(`${subject} expires`);
    const upcomingOffsets = reminderOffsets.filter(
        (offsetDays) => getLocalInstant(addCalendarDays(expiryDate, -offsetDays), REMINDER_HOUR) > now
    );

    return [
        'BEGIN:VEVENT',
        `UID:${escapeText(documentId)}@validay`,
        // A calendar replaces an imported event only with one of a higher sequence number.
        `SEQUENCE:${Math.ceil((Date.parse(updatedAt) - Date.parse(createdAt)) / 1000)}`,
        `DTSTAMP:${formatBasicIso(now.toISOString())}`,
        `DTSTART;VALUE=DATE:${formatBasicIso(expiryDate)}`,
        `DTEND;VALUE=DATE:${formatBasicIso(addCalendarDays(expiryDate, 1))}`,
        `SUMMARY:${summary}`,
        'TRANSP:TRANSPARENT',
        ...upcomingOffsets.flatMap((offsetDays) => listAlarmLines(summary, offsetDays)),
        'END:VEVENT',
    ];
}

/** Returns an iCalendar (RFC 5545) file with an all-day event for each expiry. Alarms before `now` are omitted. */
export function formatCalendarFile(events: ExpiryEvent[], now: Date): string {
    const lines = [
        'BEGIN:VCALENDAR',
        'VERSION:2.0',
        'PRODID:-//Validay//Expiry dates//EN',
        ...events.flatMap((event) => listEventLines(event, now)),
        'END:VCALENDAR',
    ];

    return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
