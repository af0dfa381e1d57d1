import { useFileShare } from './sharing';
import { createCalendarFile } from '../operations/createCalendarFile';

/** Shares the expiry date of `documentId`, or of every current document if it is omitted. */
export function useExportCalendar() {
    return useFileShare(createCalendarFile, 'Couldn’t share the calendar file');
}
