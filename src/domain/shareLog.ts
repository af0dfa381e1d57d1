import { addCalendarDays, type CalendarDate, getLocalDate } from './calendarDate';
import { formatDate } from './dateFormat';
import { getNextUpdatedAt, type ShareLogEntry } from './records';

/** The part of an entry that is known before the share sheet opens. */
export type ShareDetails = Omit<ShareLogEntry, 'createdAt' | 'updatedAt' | 'deletedAt' | 'destination'>;

/** What a file contains. Only `format` is needed for a file that covers all documents. */
export type ShareSubject = Pick<ShareDetails, 'format'> & Partial<Omit<ShareDetails, 'id' | 'at'>>;

export function createShareDetails(id: string, now: Date, subject: ShareSubject): ShareDetails {
    return {
        id,
        at: now.toISOString(),
        documentId: null,
        documentTitle: '',
        personName: '',
        pagesIncluded: [],
        fieldsIncluded: [],
        masked: false,
        ...subject,
    };
}

export function createShareLogEntry(details: ShareDetails, destination: string | null, now: Date): ShareLogEntry {
    const updatedAt = getNextUpdatedAt(now);

    return { ...details, destination, createdAt: updatedAt, updatedAt, deletedAt: null };
}

type ShareLogRow = { key: string } & ({ type: 'date'; label: string } | { type: 'entry'; entry: ShareLogEntry });

function formatLogDate(date: CalendarDate, today: CalendarDate): string {
    if (date === today) return 'Today';

    return date === addCalendarDays(today, -1) ? 'Yesterday' : formatDate(date);
}

/** Puts a heading before the first entry of each local date. `entries` must be sorted by time. */
export function listShareLogRows(entries: ShareLogEntry[], today: CalendarDate): ShareLogRow[] {
    const rows: ShareLogRow[] = [];
    let previousDate: CalendarDate | null = null;

    for (const entry of entries) {
        const date = getLocalDate(new Date(entry.at));

        if (date !== previousDate) rows.push({ type: 'date', key: date, label: formatLogDate(date, today) });

        rows.push({ type: 'entry', key: entry.id, entry });
        previousDate = date;
    }

    return rows;
}
