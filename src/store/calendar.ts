import { createCalendarFile } from '../operations/createCalendarFile';
import { useFileShare } from './sharing';

/** Shares the expiry date of `documentId`, or of every current document if it is omitted. */
export function useExportCalendar() {
    return useFileShare(createCalendarFile, 'Couldn’t share the calendar file');
}
