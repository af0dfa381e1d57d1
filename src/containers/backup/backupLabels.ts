import { getLocalDate } from '../../domain/calendarDate';
import { formatDate, formatTime } from '../../domain/dateFormat';
import type { Timestamp } from '../../domain/records';

/** `3 Jan 2027` */
export function formatBackupDate(createdAt: Timestamp): string {
    return formatDate(getLocalDate(new Date(createdAt)));
}

/** `3 Jan 2027 at 09:00` */
export function formatBackupTime(createdAt: Timestamp): string {
    return `${formatBackupDate(createdAt)} at ${formatTime(new Date(createdAt))}`;
}
